from datetime import timedelta

import pytest

from gilmoa.transit.service import replace_import
from tests.transit.factories import build_line_layer
from tests.trips.factories import (
    DEFAULT_START_AT,
    START_LAT,
    START_LON,
    build_drive,
    build_hard_brake_drive,
    build_track_points,
    patch_mode,
    upload_trip,
)


@pytest.fixture
async def bus_line(transaction, clock):
    layer = build_line_layer(length_m=5000, origin=(START_LON, START_LAT))
    async with transaction() as session:
        await replace_import(session, file_name="bus", layers=[layer], now=clock.now())


@pytest.mark.usefixtures("bus_line")
async def test_trip_along_a_transit_line_is_transit(account):
    trip = await upload_trip(account, build_hard_brake_drive())

    assert (trip["mode"], trip["safetyScore"], trip["events"]) == ("transit", None, [])


@pytest.mark.usefixtures("bus_line")
async def test_bicycle_ride_along_a_transit_line_is_other(account):
    trip = await upload_trip(account, build_track_points([20] * 600), is_cycling_dominant=True)

    assert trip["mode"] == "other"


async def test_cycling_activity_at_car_speed_is_a_car_trip(account):
    assert (await upload_trip(account, build_drive(5), is_cycling_dominant=True))["mode"] == "car"


async def test_change_to_transit_recomputes_co2_and_removes_events(account):
    trip = await upload_trip(account, build_hard_brake_drive())

    changed = (await patch_mode(account, trip["id"], "transit")).json()

    assert (changed["co2G"], changed["savedCo2G"], changed["ecoScore"]) == (200, 760, 79)
    assert (changed["safetyScore"], changed["events"]) == (None, [])


async def test_change_back_to_car_restores_the_trip(account):
    trip = await upload_trip(account, build_hard_brake_drive())
    await patch_mode(account, trip["id"], "other")

    assert (await patch_mode(account, trip["id"], "car")).json() == trip


async def test_mode_change_keeps_the_points(account):
    trip = await upload_trip(account, build_drive(5))

    await patch_mode(account, trip["id"], "other")

    assert await account.get_balance() == 5


@pytest.mark.parametrize(("extra_s", "expected_status"), [(0, 200), (1, 409)])
async def test_mode_can_change_until_168_hours_after_the_end(
    account, clock, extra_s, expected_status
):
    trip = await upload_trip(account, build_drive(5))
    clock.set_time(DEFAULT_START_AT + timedelta(hours=168, minutes=5, seconds=extra_s))

    assert (await patch_mode(account, trip["id"], "transit")).status_code == expected_status


async def test_mode_of_a_rejected_trip_cannot_change(account):
    trip = await upload_trip(account, build_drive(1))

    assert (await patch_mode(account, trip["id"], "transit")).json()["code"] == "trip_not_scored"


async def test_change_back_to_car_scores_the_events_past_the_500_stored(account):
    trip = await upload_trip(account, build_track_points([60, 40] * 500 + [60]))
    await patch_mode(account, trip["id"], "transit")

    response = await patch_mode(account, trip["id"], "car")

    assert response.json()["harshDrivingCo2G"] == 38_400
