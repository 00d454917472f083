import asyncio
from datetime import date, timedelta

from sqlalchemy import select

from gilmoa.trips.jobs import write_score_snapshots
from gilmoa.trips.models import ScoreSnapshot
from gilmoa.trips.standing import Standing, get_standing
from tests.fakes import DEFAULT_NOW
from tests.trips.factories import build_drive, insert_scored_trip, patch_mode, upload_trip


async def get_grade(account):
    return (await account.client.get("/me")).json()["grade"]


async def list_snapshots(transaction):
    async with transaction() as session:
        snapshots = await session.scalars(select(ScoreSnapshot).order_by(ScoreSnapshot.date))
        return [(row.date, row.safety_30d, row.eco_30d, row.grade) for row in snapshots]


async def test_scores_are_weighted_by_distance(account, transaction):
    async with transaction() as session:
        await insert_scored_trip(session, account.id, distance_km=45, safety_score=90)
        await insert_scored_trip(session, account.id, distance_km=15, safety_score=60)
        await insert_scored_trip(session, account.id, distance_km=40, mode="transit")

        standing = await get_standing(session, user_id=account.id, at=DEFAULT_NOW)

    assert standing == Standing(grade="B", safety_score=83, eco_score=32, qualifying_distance_km=50)


async def test_old_trips_count_toward_the_first_50_km_but_not_the_average(account, transaction):
    start_at = DEFAULT_NOW - timedelta(days=200)
    async with transaction() as session:
        await insert_scored_trip(
            session, account.id, start_at=start_at, distance_km=49, safety_score=0
        )
        await insert_scored_trip(session, account.id, distance_km=1)

    assert await get_grade(account) == "A"


async def test_grade_ignores_the_trips_of_other_users(account, create_account, transaction):
    other_account = await create_account()
    async with transaction() as session:
        await insert_scored_trip(session, other_account.id, distance_km=50)
        await insert_scored_trip(session, account.id, distance_km=1)

    assert await get_grade(account) == "D"


async def test_grade_falls_to_d_after_30_days_without_any_job(account, transaction, clock):
    async with transaction() as session:
        await insert_scored_trip(session, account.id, distance_km=50)
    clock.advance(days=29)
    assert await get_grade(account) == "A"

    clock.advance(days=1)

    assert await get_grade(account) == "D"


async def test_grade_follows_a_mode_change(account):
    trip = await upload_trip(account, build_drive(50))
    assert await get_grade(account) == "A"

    await patch_mode(account, trip["id"], "transit")

    assert await get_grade(account) == "D"


async def test_grade_follows_a_deletion(account):
    trip = await upload_trip(account, build_drive(50))

    await account.client.delete(f"/trips/{trip['id']}")

    assert await get_grade(account) == "D"


async def test_snapshot_job_fills_each_ended_day_since_sign_up(
    create_account, transaction, context
):
    account = await create_account(age=timedelta(days=2))
    async with transaction() as session:
        start_at = DEFAULT_NOW - timedelta(days=1)
        await insert_scored_trip(session, account.id, start_at=start_at, distance_km=50)

    await write_score_snapshots(context, DEFAULT_NOW)

    assert await list_snapshots(transaction) == [
        (date(2027, 1, 9), None, None, "D"),
        (date(2027, 1, 10), 100, 0, "A"),
    ]


async def test_concurrent_snapshot_jobs_write_each_day_once(account, transaction, context):
    await asyncio.gather(*(write_score_snapshots(context, DEFAULT_NOW) for _ in range(3)))

    assert len(await list_snapshots(transaction)) == 7
