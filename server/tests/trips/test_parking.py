from datetime import timedelta

import pytest

from tests.trips.factories import (
    DEFAULT_START_AT,
    build_drive,
    build_track_points,
    patch_mode,
    upload_trip,
)


async def get_spot(account):
    return (await account.client.get("/parking")).json()["spot"]


async def upload_drive(account, *, hour):
    start_at = DEFAULT_START_AT + timedelta(hours=hour)
    return (await upload_trip(account, build_drive(5, start_at=start_at)))["id"]


async def test_car_trip_sets_the_pin_at_its_end(account):
    trip = await upload_trip(account, build_drive(5))

    assert await get_spot(account) == {
        "tripId": trip["id"],
        "lat": pytest.approx(37.611466),
        "lon": 126.978,
        "savedAt": "2027-01-10T22:05:00Z",
    }


@pytest.mark.parametrize("hours", [(0, 1), (1, 0)])
async def test_latest_car_trip_wins_in_any_upload_order(account, hours):
    trip_ids = {hour: await upload_drive(account, hour=hour) for hour in hours}

    assert (await get_spot(account))["tripId"] == trip_ids[1]


async def test_bicycle_ride_sets_no_pin(account):
    await upload_trip(account, build_track_points([20] * 600), is_cycling_dominant=True)

    assert await get_spot(account) is None


async def test_rejected_trip_sets_no_pin(account):
    await upload_trip(account, build_drive(1))

    assert await get_spot(account) is None


async def test_mode_change_does_not_move_the_pin(account):
    await upload_drive(account, hour=0)
    trip_id = await upload_drive(account, hour=1)

    await patch_mode(account, trip_id, "transit")

    assert (await get_spot(account))["tripId"] == trip_id


async def test_deleting_the_trip_of_the_pin_restores_the_previous_car_trip(account):
    car_trip_id, bus_trip_id, last_trip_id = [await upload_drive(account, hour=h) for h in range(3)]
    await patch_mode(account, bus_trip_id, "transit")

    await account.client.delete(f"/trips/{last_trip_id}")

    assert (await get_spot(account))["tripId"] == car_trip_id


async def test_deleting_the_only_car_trip_removes_the_pin(account):
    await account.client.delete(f"/trips/{await upload_drive(account, hour=0)}")

    assert await get_spot(account) is None
