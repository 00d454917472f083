import asyncio
import json
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from gilmoa.trips.jobs import delete_abandoned_uploads
from gilmoa.trips.models import TrackBatch, Trip
from tests.trips.factories import build_drive, post_batch, post_finish, upload_trip


async def test_finish_scores_a_drive_and_pays_its_points(account):
    trip = await upload_trip(account, build_drive(5))

    assert (trip["state"], trip["mode"]) == ("scored", "car")
    assert (trip["distanceKm"], trip["durationS"]) == (5, 300)
    assert (trip["safetyScore"], trip["co2G"], trip["pointsAwarded"]) == (100, 960, 5)
    assert await account.get_balance() == 5


async def test_batches_can_arrive_in_any_order(account):
    trip_id, track_points = uuid4(), build_drive(5)
    await post_batch(account, trip_id, track_points[150:], batch_index=1)
    await post_batch(account, trip_id, track_points[:150], batch_index=0)

    response = await post_finish(account, trip_id, batch_count=2)

    assert response.json()["distanceKm"] == 5


async def test_repeated_batch_keeps_the_stored_track_points(account):
    trip_id = uuid4()
    await post_batch(account, trip_id, build_drive(5))

    response = await post_batch(account, trip_id, build_drive(9))

    assert response.status_code == 204
    assert (await post_finish(account, trip_id)).json()["distanceKm"] == 5


async def test_finish_returns_409_while_a_batch_is_missing(account):
    trip_id = uuid4()
    await post_batch(account, trip_id, build_drive(5), batch_index=1)

    response = await post_finish(account, trip_id, batch_count=2)

    assert (response.status_code, response.json()["code"]) == (409, "missing_batch")


async def test_concurrent_uploads_of_one_trip_pay_once(account):
    trip_id = uuid4()

    async def upload():
        await post_batch(account, trip_id, build_drive(5))
        return await post_finish(account, trip_id)

    responses = await asyncio.gather(*(upload() for _ in range(5)))

    assert [response.json()["pointsAwarded"] for response in responses] == [5] * 5
    assert await account.get_balance() == 5


async def test_concurrent_uploads_from_two_phones_pay_once(account):
    trips = await asyncio.gather(*(upload_trip(account, build_drive(5)) for _ in range(2)))

    assert {trip["rejectionReason"] for trip in trips} == {None, "duplicate"}
    assert await account.get_balance() == 5


async def test_retry_after_scoring_returns_the_same_trip(account):
    trip = await upload_trip(account, build_drive(5))

    batch_response = await post_batch(account, trip["id"], build_drive(9), batch_index=1)
    finish_response = await post_finish(account, trip["id"], batch_count=2)

    assert batch_response.status_code == 204
    assert finish_response.json() == trip


async def test_retry_after_deletion_does_not_restore_the_trip(account):
    trip = await upload_trip(account, build_drive(5))
    await account.client.delete(f"/trips/{trip['id']}")

    batch_response = await post_batch(account, trip["id"], build_drive(5))
    finish_response = await post_finish(account, trip["id"])

    assert (batch_response.status_code, finish_response.status_code) == (204, 410)
    assert await account.get_balance() == 0


@pytest.mark.parametrize(
    "malformed_fields",
    [
        {"lat": 91},
        {"lat": "north"},
        {"lat": True},
        {"lat": float("nan")},
        {"lon": -181},
        {"lon": None},
        {"speedKmh": -1},
        {"speedKmh": float("inf")},
        {"accuracyM": 1e300},
        {"t": "2027-01-11T07:00:00"},
        {"t": "0001-01-01T00:00:00+09:00"},
        {"t": "yesterday\x00"},
    ],
)
async def test_malformed_batch_is_refused_and_stored_batches_remain(account, malformed_fields):
    trip_id, track_points = uuid4(), build_drive(5)
    await post_batch(account, trip_id, track_points)

    response = await account.client.post(
        f"/trips/{trip_id}/points",
        content=json.dumps({"batchIndex": 1, "trackPoints": [track_points[0] | malformed_fields]}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert (await post_finish(account, trip_id)).json()["distanceKm"] == 5


@pytest.mark.parametrize("value", [None, 0, 1e-60])
async def test_track_without_usable_speeds_is_measured_by_its_positions(account, value):
    track_points = [point | {"speedKmh": value, "accuracyM": value} for point in build_drive(5)]

    trip = await upload_trip(account, track_points)

    assert trip["distanceKm"] == 5


async def test_batch_over_1000_track_points_names_the_limit(account):
    response = await post_batch(account, uuid4(), build_drive(17))

    assert response.status_code == 422
    assert "1,000" in response.json()["message"]


async def test_batch_past_100000_track_points_is_refused_and_not_stored(account, transaction):
    trip_id = uuid4()
    await post_batch(account, trip_id, build_drive(5))
    async with transaction() as session:
        await session.execute(update(Trip).values(track_point_count=99_900))

    response = await post_batch(account, trip_id, build_drive(5), batch_index=1)

    assert (response.status_code, response.json()["code"]) == (422, "trip_too_long")
    async with transaction() as session:
        assert await session.scalar(select(func.count()).select_from(TrackBatch)) == 1


async def test_single_track_point_is_rejected_as_too_short(account):
    trip = await upload_trip(account, build_drive(5)[:1])

    assert (trip["state"], trip["rejectionReason"]) == ("rejected", "tooShort")


async def test_track_that_spans_two_centuries_is_rejected(account):
    [track_point] = build_drive(0)
    times = ["2000-01-02T00:00:00Z", "2199-12-31T00:00:00Z"]

    trip = await upload_trip(account, [track_point | {"t": t} for t in times])

    assert trip["rejectionReason"] == "inFuture"


async def test_phone_can_resend_an_upload_that_was_removed_as_abandoned(account, context, clock):
    trip_id = uuid4()
    await post_batch(account, trip_id, build_drive(5))
    clock.advance(days=8)
    await delete_abandoned_uploads(context, clock.now())

    assert (await post_finish(account, trip_id)).status_code == 409
    await post_batch(account, trip_id, build_drive(5))
    assert (await post_finish(account, trip_id)).json()["state"] == "scored"


async def test_cleanup_keeps_finished_trips_and_recent_uploads(account, context, clock):
    trip = await upload_trip(account, build_drive(5))
    clock.advance(days=8)
    recent_trip_id = uuid4()
    await post_batch(account, recent_trip_id, build_drive(5))

    await delete_abandoned_uploads(context, clock.now())

    assert (await account.client.get(f"/trips/{trip['id']}")).status_code == 200
    assert (await post_finish(account, recent_trip_id)).status_code == 200
