"""A phone that was offline for a week uploads four 20 km drives per day."""

import asyncio
from datetime import timedelta
from uuid import uuid4

from tests.failures.invariants import list_item_values
from tests.failures.processes import connect_account
from tests.fakes import DEFAULT_NOW
from tests.trips.factories import build_drive, post_batch, post_finish

START_TIMES = [
    DEFAULT_NOW - timedelta(days=days_ago) + timedelta(hours=2 * index)
    for days_ago in range(7, 0, -1)
    for index in range(4)
]


async def upload_drive(account, trip_id, start_at):
    track_points = build_drive(20, start_at=start_at)
    await post_batch(account, trip_id, track_points[:1000])
    await post_batch(account, trip_id, track_points[1000:], batch_index=1)
    return (await post_finish(account, trip_id, batch_count=2)).raise_for_status().json()


async def test_backlog_in_order_earns_what_daily_uploads_would(create_account, api_process):
    phone = connect_account(await create_account(), api_process.port)

    trips = [await upload_drive(phone, uuid4(), start_at) for start_at in START_TIMES]

    # 20 P per trip and 20 P per day for passing 50 km. Grade A, from the fourth trip, doubles it.
    assert [trip["pointsAwarded"] for trip in trips] == [20, 20, 40, 40] + [40, 40, 60, 40] * 6
    assert await phone.get_balance() == 1200


async def test_concurrent_backlog_stores_and_pays_each_trip_once(create_account, api_process):
    phone = connect_account(await create_account(), api_process.port)
    uploads = [(str(uuid4()), start_at) for start_at in START_TIMES]

    trips = await asyncio.gather(*(upload_drive(phone, *upload) for upload in uploads))

    trip_ids = [trip_id for trip_id, _start_at in uploads]
    assert await list_item_values(phone, "/trips", "id") == trip_ids
    assert sum(trip["pointsBreakdown"]["base"] for trip in trips) == 560
    assert sum(trip["pointsBreakdown"]["distanceBonus"] for trip in trips) == 140
    assert (await phone.client.get("/parking")).json()["spot"]["tripId"] == trip_ids[-1]
