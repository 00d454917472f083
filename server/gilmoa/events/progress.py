"""Measures a user's progress from the scored trips that start inside each event."""

import math
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.events.models import Event
from gilmoa.events.rule import RuleKind
from gilmoa.scoring.mode import TripMode
from gilmoa.trips.models import Trip, TripState

MIN_SAFE_TRIP_SCORE = 90

AGGREGATE_BY_RULE_KIND = {
    RuleKind.TRIP_COUNT: func.count(),
    RuleKind.TRANSIT_TRIP_COUNT: func.count().filter(Trip.mode == TripMode.TRANSIT),
    RuleKind.DISTANCE_KM: func.sum(Trip.distance_km),
    RuleKind.SAFE_TRIP_COUNT: func.count().filter(Trip.safety_score >= MIN_SAFE_TRIP_SCORE),
}


async def measure_trip_progress(
    session: AsyncSession, *, user_id: UUID, event_ids: Sequence[UUID]
) -> dict[UUID, float]:
    """Return the progress in the unit of each event's rule."""
    rule_kind = func.split_part(Event.rule, ":", 1)
    # A subquery per event reads only that event's period, where a join reads all of the trips.
    progress = select(case(AGGREGATE_BY_RULE_KIND, value=rule_kind, else_=0)).where(
        Trip.user_id == user_id,
        Trip.state == TripState.SCORED,
        Trip.start_at >= Event.start_at,
        Trip.start_at < Event.end_at,
    )
    rows = await session.execute(
        select(Event.id, func.coalesce(progress.scalar_subquery(), 0)).where(
            Event.id.in_(event_ids)
        )
    )
    return {event_id: _floor_to_tenths(total) for event_id, total in rows}


def _floor_to_tenths(total: float) -> float:
    """49.96 km must not read as 50 km, but a sum of 49.999999999 from float error must."""
    return math.floor(round(total * 10, 6)) / 10
