"""A track whose points are each valid is scored or rejected, however implausible it is."""

from datetime import UTC, datetime, timedelta

from hypothesis import example, given
from hypothesis import strategies as st

from tests.contract.rollback import roll_back_requests
from tests.contract.strategies import configure_examples
from tests.trips.factories import DEFAULT_START_AT, START_LAT, START_LON, upload_trip

FIRST_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
LAST_INSTANT = datetime(2199, 12, 31, 23, 59, 59, 999_999, tzinfo=UTC)
READ_PATHS = ["/trips", "/home", "/reports", "/grade", "/parking"]

NEARBY_INSTANTS = st.integers(-3600, 3600).map(lambda s: DEFAULT_START_AT + timedelta(seconds=s))
DISTANT_INSTANTS = st.sampled_from(
    [FIRST_INSTANT, LAST_INSTANT, DEFAULT_START_AT - timedelta(days=300)]
)
SENSOR_VALUES = st.none() | st.floats(0, 200) | st.floats(0, 10_000_000)


def build_track_point(instant, lat=START_LAT, lon=START_LON, speed_kmh=None, accuracy_m=None):
    position = {"t": instant.isoformat(), "lat": lat, "lon": lon}
    return position | {"speedKmh": speed_kmh, "accuracyM": accuracy_m}


PLAUSIBLE_POINTS = st.builds(
    build_track_point,
    NEARBY_INSTANTS,
    lat=st.floats(START_LAT, START_LAT + 0.01),
    speed_kmh=st.none() | st.floats(0, 200),
    accuracy_m=SENSOR_VALUES,
)
EXTREME_POINTS = st.builds(
    build_track_point,
    NEARBY_INSTANTS | DISTANT_INSTANTS,
    st.floats(-90, 90),
    st.floats(-180, 180),
    SENSOR_VALUES,
    SENSOR_VALUES,
)


@configure_examples(25)
@given(st.lists(PLAUSIBLE_POINTS | EXTREME_POINTS, min_size=1, max_size=6))
@example([build_track_point(FIRST_INSTANT), build_track_point(LAST_INSTANT)])
@example([build_track_point(LAST_INSTANT)])
@example(
    [
        build_track_point(DEFAULT_START_AT - timedelta(days=300), lat=-90, lon=-180),
        build_track_point(DEFAULT_START_AT, lat=90, lon=180),
    ]
)
@example(
    [
        build_track_point(DEFAULT_START_AT, lon=179.99),
        build_track_point(DEFAULT_START_AT + timedelta(minutes=5), lon=-179.99),
    ]
)
async def test_extreme_track_is_finished_and_readable(context, account, track_points):
    async with roll_back_requests(context):
        trip = await upload_trip(account, track_points)
        responses = [await account.client.get(path) for path in READ_PATHS]

    assert trip["state"] in ("scored", "rejected")
    assert [response.status_code for response in responses] == [200] * 5
