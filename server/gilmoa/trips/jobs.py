from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.context import AppContext
from gilmoa.trips.models import ScoreSnapshot, Trip, TripState
from gilmoa.trips.standing import get_standings
from gilmoa.users.models import User

# The phone keeps a trip until it is scored, and resends every batch after a 409.
ABANDONED_UPLOAD_RETENTION = timedelta(days=7)
# A worker outage of up to this many days leaves no day without snapshots.
SNAPSHOT_BACKFILL_DAY_COUNT = 7
SNAPSHOT_BATCH_SIZE = 1_000


async def delete_abandoned_uploads(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(Trip).where(
                Trip.state == TripState.UPLOADING,
                Trip.uploaded_at < now - ABANDONED_UPLOAD_RETENTION,
            )
        )


async def write_score_snapshots(context: AppContext, now: datetime) -> None:
    """Write the missing snapshots of the days that have ended, one transaction per batch."""
    for days_ago in range(SNAPSHOT_BACKFILL_DAY_COUNT, 0, -1):
        day = get_seoul_date(now) - timedelta(days=days_ago)
        last_user_id: UUID | None = UUID(int=0)
        while last_user_id is not None:
            async with context.session_factory.begin() as session:
                last_user_id = await write_snapshot_batch(
                    session, day=day, after_user_id=last_user_id
                )


async def write_snapshot_batch(
    session: AsyncSession, *, day: date, after_user_id: UUID
) -> UUID | None:
    """Return the last user id of the batch, or None if no later user lacks a snapshot."""
    day_end = get_seoul_day_start(day + timedelta(days=1))
    # OFFSET 0 keeps this one index lookup per user. The statistics do not know a new `day`, so as
    # a join the planner would compare every user with every snapshot of that day.
    has_snapshot = (
        select(ScoreSnapshot.date)
        .where(ScoreSnapshot.user_id == User.id, ScoreSnapshot.date == day)
        .offset(0)
        .exists()
    )
    result = await session.scalars(
        select(User.id)
        .where(User.id > after_user_id, User.created_at < day_end, ~has_snapshot)
        .order_by(User.id)
        .limit(SNAPSHOT_BATCH_SIZE)
        # FOR KEY SHARE delays an account deletion until the insert has committed.
        .with_for_update(read=True, key_share=True)
    )
    user_ids = result.all()
    if not user_ids:
        return None

    standings = await get_standings(session, user_ids=user_ids, at=day_end)
    snapshots = [
        {
            "user_id": user_id,
            "date": day,
            "safety_30d": standings[user_id].safety_score,
            "eco_30d": standings[user_id].eco_score,
            "grade": standings[user_id].grade,
        }
        for user_id in user_ids
    ]
    await session.execute(insert(ScoreSnapshot).values(snapshots).on_conflict_do_nothing())
    return user_ids[-1]
