"""Finds the type of driving event that lowered the 30-day safety score most."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.reports.schemas import CostliestHabit
from gilmoa.reports.totals import EVENT_COUNT_COLUMNS
from gilmoa.scoring.events import EventType
from gilmoa.scoring.grade import SCORE_WINDOW, calculate_grade
from gilmoa.scoring.rounding import round_half_up
from gilmoa.scoring.scores import calculate_safety_score
from gilmoa.trips.models import Trip
from gilmoa.trips.standing import Standing


@dataclass(frozen=True)
class Drive:
    distance_km: float
    safety_score: int
    event_counts: dict[EventType, int]

    def calculate_score_without(self, event_type: EventType) -> int:
        if not self.event_counts[event_type]:
            return self.safety_score
        return calculate_safety_score(
            event_counts=self.event_counts | {event_type: 0}, distance_km=self.distance_km
        )


async def find_costliest_habit(
    session: AsyncSession, *, user_id: UUID, standing: Standing, now: datetime
) -> CostliestHabit | None:
    """Each drive is scored again without the habit, because clamping makes penalties nonlinear."""
    drives = await _list_recent_drives(session, user_id=user_id, now=now)
    event_counts = {
        event_type: sum(drive.event_counts[event_type] for drive in drives)
        for event_type in EventType
    }
    averages = {
        event_type: _calculate_average_without(drives, event_type)
        for event_type, count in event_counts.items()
        if count
    }
    if not averages:
        return None
    habit = max(averages, key=lambda event_type: (averages[event_type], event_counts[event_type]))
    safety_score = round_half_up(averages[habit])
    return CostliestHabit(
        type=habit,
        event_count=event_counts[habit],
        safety_score_without=safety_score,
        grade_without=calculate_grade(
            safety_score=safety_score, lifetime_car_distance_km=standing.qualifying_distance_km
        ),
    )


async def _list_recent_drives(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[Drive]:
    # Only car trips have a safety score. A condition on `mode` would let the planner choose
    # ix_trips_by_car and read the user's whole history.
    rows = await session.execute(
        select(Trip.distance_km, Trip.safety_score, *EVENT_COUNT_COLUMNS.values()).where(
            Trip.user_id == user_id,
            Trip.start_at >= now - SCORE_WINDOW,
            Trip.start_at < now,
        )
    )
    return [
        Drive(distance_km, safety_score, dict(zip(EVENT_COUNT_COLUMNS, counts, strict=True)))
        for distance_km, safety_score, *counts in rows
        if safety_score is not None
    ]


def _calculate_average_without(drives: Sequence[Drive], event_type: EventType) -> float:
    weighted_sum = sum(
        drive.calculate_score_without(event_type) * drive.distance_km for drive in drives
    )
    return weighted_sum / sum(drive.distance_km for drive in drives)
