"""The distance and time that a user has already been paid for. Deleting a trip frees neither."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Subquery, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_day_start
from gilmoa.scoring.distance import TimeRange
from gilmoa.scoring.points import DayAllowance
from gilmoa.trips.models import DeletedTrip, Trip


async def get_day_allowance(session: AsyncSession, *, user_id: UUID, day: date) -> DayAllowance:
    trips = _select_counted_trips(user_id)
    result = await session.execute(
        select(func.sum(trips.c.distance_km), func.sum(trips.c.base_points)).where(
            trips.c.start_at >= get_seoul_day_start(day),
            trips.c.start_at < get_seoul_day_start(day + timedelta(days=1)),
        )
    )
    distance_km, base_points = result.one()
    return DayAllowance(distance_km=round(distance_km or 0, 3), base_points=base_points or 0)


async def list_counted_ranges(
    session: AsyncSession, *, user_id: UUID, start_at: datetime, end_at: datetime
) -> list[TimeRange]:
    """Return the time ranges of the counted trips that overlap `start_at` to `end_at`."""
    trips = _select_counted_trips(user_id)
    rows = await session.execute(
        select(trips.c.start_at, trips.c.end_at).where(
            trips.c.end_at > start_at, trips.c.start_at < end_at
        )
    )
    return [(row.start_at, row.end_at) for row in rows]


def _select_counted_trips(user_id: UUID) -> Subquery:
    """Select the trips that were scored, which are those with a distance."""
    return union_all(
        *(
            select(table.start_at, table.end_at, table.distance_km, table.base_points).where(
                table.user_id == user_id, table.distance_km > 0
            )
            for table in (Trip, DeletedTrip)
        )
    ).subquery()
