import math

from hypothesis import given
from hypothesis import strategies as st

from gilmoa.scoring.track import create_track
from gilmoa.trips.drawing import create_trip_route, resample_speeds_kmh
from tests.trips.factories import build_track_points, convert_to_track

track_points = st.tuples(
    st.floats(1.8e9, 1.8e9 + 86_400),
    st.floats(-90, 90),
    st.floats(-180, 180),
    st.none() | st.floats(0, 1e7),
)


@given(st.lists(track_points, min_size=1, max_size=30))
def test_any_accepted_track_has_a_finite_route(points):
    times_s, lats, lons, speeds_kmh = zip(*points, strict=True)
    track = create_track(
        times_s=times_s, lats=lats, lons=lons, speeds_kmh=speeds_kmh, accuracies_m=speeds_kmh
    )

    route = create_trip_route(track, trip_id=None)

    positions = route.thumbnail + [p for segment in route.segments for p in segment["positions"]]
    values = [route.top_speed_kmh, *route.speeds_kmh, *(v for p in positions for v in p)]
    assert all(math.isfinite(value) for value in values)


def test_speed_series_shows_the_mean_speed_of_a_gap_between_two_stations():
    points = build_track_points([0] + [45] * 120)
    points[-1]["speedKmh"] = 0

    assert set(resample_speeds_kmh(convert_to_track([points[0], points[-1]]))) == {45}
