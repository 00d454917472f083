import asyncio
from datetime import datetime, timedelta

import pytest

from gilmoa.traffic.jobs import aggregate_traffic
from gilmoa.traffic.service import TrafficRow, stream_traffic_batches
from tests.trips.factories import build_track_points, upload_trip

TUESDAY_MORNING = datetime.fromisoformat("2027-01-05T08:10+09:00")


async def upload_drive(account, *, start_at=TUESDAY_MORNING, speed_kmh=36, interval_s=3):
    """A 1.2 km drive, whose middle lies in one cell."""
    track_points = build_track_points(
        [speed_kmh] * 41, start_at=start_at, interval_s=interval_s, lon=126.9785
    )
    for track_point in track_points:
        track_point["lat"] -= 0.001
    return await upload_trip(account, track_points)


@pytest.fixture
async def four_drivers(create_account):
    accounts = [await create_account() for _ in range(4)]
    for account in accounts:
        await upload_drive(account)
    return accounts


@pytest.fixture
def aggregate_and_export(context, clock, transaction, four_drivers):
    async def run_job_and_list_rows():
        await aggregate_traffic(context, clock.now())
        async with transaction() as session:
            return [row async for rows in stream_traffic_batches(session) for row in rows]

    return run_job_and_list_rows


async def test_five_users_give_the_mean_speed_of_a_cell_and_hour(account, aggregate_and_export):
    await upload_drive(account, speed_kmh=18, interval_s=6)

    # 5 × 180 m in 4 × 18 s + 36 s.
    assert await aggregate_and_export() == [TrafficRow(37.571, 126.979, 2, 8, 30.0, 5)]


async def test_five_trips_of_four_users_give_nothing(four_drivers, aggregate_and_export):
    await upload_drive(four_drivers[0], start_at=TUESDAY_MORNING + timedelta(minutes=20))

    assert await aggregate_and_export() == []


@pytest.mark.parametrize("offset", [timedelta(hours=1), timedelta(weeks=-4)])
async def test_trip_of_another_hour_or_before_the_window_does_not_count(
    account, aggregate_and_export, offset
):
    await upload_drive(account, start_at=TUESDAY_MORNING + offset)

    assert await aggregate_and_export() == []


async def test_transit_trip_does_not_count(account, aggregate_and_export):
    trip = await upload_drive(account)

    await account.client.patch(f"/trips/{trip['id']}/mode", json={"mode": "transit"})

    assert await aggregate_and_export() == []


async def test_concurrent_and_repeated_runs_give_the_same_rows(
    account, aggregate_and_export, clock
):
    await upload_drive(account)

    results = await asyncio.gather(aggregate_and_export(), aggregate_and_export())
    clock.advance(days=1)
    results.append(await aggregate_and_export())

    assert results == [[TrafficRow(37.571, 126.979, 2, 8, 36.0, 5)]] * 3


async def test_deleted_trip_leaves_the_data_on_the_next_day(account, aggregate_and_export, clock):
    trip = await upload_drive(account)
    await aggregate_and_export()

    await account.client.delete(f"/trips/{trip['id']}")
    clock.advance(days=1)

    assert await aggregate_and_export() == []
