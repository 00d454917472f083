"""The 30-day scores and the grade. They are derived on every read, so they are never stale."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from gilmoa.scoring.analysis import MIN_DISTANCE_KM
from gilmoa.scoring.grade import QUALIFYING_CAR_DISTANCE_KM, SCORE_WINDOW, calculate_grade
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.rounding import round_half_up
from gilmoa.trips.models import Trip, TripState
from gilmoa.users.models import Grade, User

# Any this many car trips reach the qualifying distance, so no more need to be read.
QUALIFYING_TRIP_COUNT = ceil(QUALIFYING_CAR_DISTANCE_KM / MIN_DISTANCE_KM)


@dataclass(frozen=True, kw_only=True)
class Standing:
    grade: Grade
    # None without a car trip in the window.
    safety_score: int | None
    # None without a trip in the window.
    eco_score: int | None
    # Lifetime car distance, up to QUALIFYING_CAR_DISTANCE_KM.
    qualifying_distance_km: float


def average_by_distance(score: InstrumentedAttribute[int | None]) -> ColumnElement[float | None]:
    """Build the distance-weighted average of `score` over the trips that have one."""
    weighted_sum: ColumnElement[float | None] = func.sum(score * Trip.distance_km)
    return weighted_sum / func.sum(Trip.distance_km).filter(score.is_not(None))


def _build_standing_query() -> Select[UUID, float | None, float | None, float]:
    is_earlier_trip = (
        (Trip.user_id == User.id)
        & (Trip.state == TripState.SCORED)
        & (Trip.start_at < bindparam("at"))
    )
    averages = (
        select(
            average_by_distance(Trip.safety_score).label("safety"),
            average_by_distance(Trip.eco_score).label("eco"),
        )
        .where(is_earlier_trip, Trip.start_at >= bindparam("window_start"))
        .lateral()
    )
    car_trips = (
        select(Trip.distance_km)
        .where(is_earlier_trip, Trip.mode == TripMode.CAR)
        .order_by(Trip.end_at)
        .limit(QUALIFYING_TRIP_COUNT)
        .correlate(User)
        .subquery()
    )
    car_distance_km = select(func.coalesce(func.sum(car_trips.c.distance_km), 0.0))
    return (
        select(User.id, averages.c.safety, averages.c.eco, car_distance_km.scalar_subquery())
        .join_from(User, averages, true())
        .where(User.id.in_(bindparam("user_ids", expanding=True)))
    )


STANDING_QUERY = _build_standing_query()


async def get_standings(
    session: AsyncSession, *, user_ids: Sequence[UUID], at: datetime
) -> dict[UUID, Standing]:
    """Return each user's standing from the trips that started before `at`."""
    rows = await session.execute(
        STANDING_QUERY, {"user_ids": user_ids, "at": at, "window_start": at - SCORE_WINDOW}
    )
    return {
        user_id: _create_standing(safety=safety, eco=eco, car_distance_km=round(distance_km, 3))
        for user_id, safety, eco, distance_km in rows
    }


async def get_standing(session: AsyncSession, *, user_id: UUID, at: datetime) -> Standing:
    return (await get_standings(session, user_ids=[user_id], at=at))[user_id]


def _create_standing(
    *, safety: float | None, eco: float | None, car_distance_km: float
) -> Standing:
    safety_score = None if safety is None else round_half_up(safety)
    return Standing(
        grade=calculate_grade(safety_score=safety_score, lifetime_car_distance_km=car_distance_km),
        safety_score=safety_score,
        eco_score=None if eco is None else round_half_up(eco),
        qualifying_distance_km=min(car_distance_km, QUALIFYING_CAR_DISTANCE_KM),
    )
