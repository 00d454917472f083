from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from gilmoa.trips.models import DrivingEvent, TrackBatch, TripRoute
from tests.trips.factories import (
    DEFAULT_START_AT,
    build_drive,
    build_hard_brake_drive,
    build_track_points,
    patch_mode,
    post_batch,
    post_finish,
    upload_trip,
)


async def list_trips(account, **params):
    return (await account.client.get("/trips", params=params)).json()


async def upload_drives(account, *, hours_ago):
    start_times = [DEFAULT_START_AT - timedelta(hours=hours) for hours in hours_ago]
    return [await upload_trip(account, build_drive(5, start_at=t)) for t in start_times]


async def test_list_omits_a_trip_that_is_still_uploading(account):
    await post_batch(account, uuid4(), build_drive(5))

    assert await list_trips(account) == {"items": [], "nextCursor": None, "days": []}


async def test_list_pages_from_the_newest_trip(account):
    trips = await upload_drives(account, hours_ago=[1, 0, 2])

    first_page = await list_trips(account, limit=2)
    second_page = await list_trips(account, limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [trips[1]["id"], trips[0]["id"], trips[2]["id"]]


async def test_day_totals_include_the_trips_of_later_pages(account):
    await upload_drives(account, hours_ago=[0, 8, 9])

    assert (await list_trips(account, limit=2))["days"] == [
        {"date": "2027-01-11", "distanceKm": 5, "pointsAwarded": 5},
        {"date": "2027-01-10", "distanceKm": 10, "pointsAwarded": 10},
    ]


async def test_list_gives_a_thumbnail_from_the_start_to_the_end(account):
    await upload_trip(account, build_drive(5))

    [item] = (await list_trips(account))["items"]

    assert [item["thumbnail"][index][0] for index in (0, -1)] == [37.5665, 37.61147]


async def test_list_gives_the_reason_of_a_rejected_trip(account):
    await upload_trip(account, build_drive(1))

    [item] = (await list_trips(account))["items"]

    assert (item["state"], item["rejectionReason"]) == ("rejected", "tooShort")


async def test_detail_says_what_each_event_cost(account):
    trip = await upload_trip(account, build_hard_brake_drive())

    detail = (await account.client.get(f"/trips/{trip['id']}")).json()

    [event] = detail["events"]
    assert (event["type"], event["fromSpeedKmh"], event["toSpeedKmh"]) == ("hardBrake", 60, 40)
    assert (event["penalty"], detail["safetyScore"]) == (4, 96)


async def test_detail_lists_at_most_500_events_but_scores_all(account):
    trip = await upload_trip(account, build_track_points([60, 40] * 500 + [60]))

    assert (len(trip["events"]), trip["harshDrivingCo2G"]) == (500, 38_400)


async def test_detail_route_is_simplified_and_marks_gaps(account):
    track_points = build_drive(5)

    trip = await upload_trip(account, track_points[:60] + track_points[240:])

    segments = [(len(segment["coordinates"]), segment["isGap"]) for segment in trip["route"]]
    assert segments == [(2, False), (2, True), (2, False)]


async def test_detail_gives_the_speeds_of_the_trip(account):
    trip = await upload_trip(account, build_hard_brake_drive())

    assert (trip["speedsKmh"][0], trip["speedsKmh"][-1]) == (60, 40)
    assert (trip["averageSpeedKmh"], trip["topSpeedKmh"]) == (50, 60)


@pytest.mark.parametrize("table", [TrackBatch, TripRoute, DrivingEvent])
async def test_deletion_removes_the_route_data(account, transaction, table):
    trip = await upload_trip(account, build_hard_brake_drive())

    await account.client.delete(f"/trips/{trip['id']}")

    async with transaction() as session:
        assert await session.scalar(select(func.count()).select_from(table)) == 0


@pytest.mark.parametrize("state", ["uploading", "scored", "deleted"])
async def test_trip_of_another_user_is_not_found_by_any_route(account, create_account, state):
    trip_id, other_account = uuid4(), await create_account()
    await post_batch(account, trip_id, build_drive(5))
    if state != "uploading":
        await post_finish(account, trip_id)
    if state == "deleted":
        await account.client.delete(f"/trips/{trip_id}")

    responses = [
        await other_account.client.get(f"/trips/{trip_id}"),
        await post_batch(other_account, trip_id, build_drive(5), batch_index=1),
        await post_finish(other_account, trip_id),
        await patch_mode(other_account, trip_id, "other"),
        await other_account.client.delete(f"/trips/{trip_id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 5


async def test_list_omits_the_trips_of_another_user(account, create_account):
    await upload_trip(account, build_drive(5))

    assert (await list_trips(await create_account()))["items"] == []
