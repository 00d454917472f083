"""Sums a user's scored trips in SQL. A trip belongs to the Seoul day on which it started."""

from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import Date, Executable, RowMapping, bindparam, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import SEOUL
from gilmoa.reports.periods import Period
from gilmoa.scoring.events import EventType
from gilmoa.scoring.mode import TripMode
from gilmoa.trips.models import Trip, TripState
from gilmoa.trips.standing import average_by_distance

EVENT_COUNT_COLUMNS = {
    EventType.SUDDEN_START: Trip.sudden_start_count,
    EventType.HARD_ACCEL: Trip.hard_accel_count,
    EventType.HARD_BRAKE: Trip.hard_brake_count,
    EventType.SPEEDING: Trip.speeding_count,
}


@dataclass(frozen=True, kw_only=True)
class TripTotals:
    """The defaults are the totals of no trips."""

    trip_count: int = 0
    distances_km: dict[TripMode, float] = field(default_factory=lambda: dict.fromkeys(TripMode, 0))
    co2_g: dict[TripMode, int] = field(default_factory=lambda: dict.fromkeys(TripMode, 0))
    event_counts: dict[EventType, int] = field(default_factory=lambda: dict.fromkeys(EventType, 0))
    harsh_driving_co2_g: int = 0
    safety_average: float | None = None
    eco_average: float | None = None

    @property
    def distance_km(self) -> float:
        return round(sum(self.distances_km.values()), 3)


@dataclass(frozen=True)
class PeriodTotals:
    overall: TripTotals
    # Only the days that have a trip.
    by_date: dict[date, TripTotals]


def _build_totals_query() -> Executable:
    time_zone = literal(SEOUL.key, literal_execute=True)
    trip_date = cast(func.timezone(time_zone, Trip.start_at), Date)
    return (
        select(
            trip_date.label("date"),
            func.count().label("trip_count"),
            func.sum(Trip.harsh_driving_co2_g).label("harsh_driving_co2_g"),
            average_by_distance(Trip.safety_score).label("safety_average"),
            average_by_distance(Trip.eco_score).label("eco_average"),
            *(
                func.sum(column).filter(Trip.mode == mode).label(f"{mode}_{column.key}")
                for mode in TripMode
                for column in (Trip.distance_km, Trip.co2_g)
            ),
            *(func.sum(column).label(column.key) for column in EVENT_COUNT_COLUMNS.values()),
        )
        .where(
            Trip.user_id == bindparam("user_id"),
            Trip.state == TripState.SCORED,
            Trip.start_at >= bindparam("start_at"),
            Trip.start_at < bindparam("end_at"),
        )
        # ROLLUP adds the row of the whole period, whose date is null.
        .group_by(func.rollup(trip_date))
    )


TOTALS_QUERY = _build_totals_query()


async def sum_trips(session: AsyncSession, *, user_id: UUID, period: Period) -> PeriodTotals:
    result = await session.execute(
        TOTALS_QUERY, {"user_id": user_id, "start_at": period.start_at, "end_at": period.end_at}
    )
    totals = {row["date"]: _read_totals(row) for row in result.mappings() if row["trip_count"]}
    return PeriodTotals(overall=totals.pop(None, TripTotals()), by_date=totals)


def _read_totals(row: RowMapping) -> TripTotals:
    return TripTotals(
        trip_count=row["trip_count"],
        distances_km={mode: round(row[f"{mode}_distance_km"] or 0, 3) for mode in TripMode},
        co2_g={mode: row[f"{mode}_co2_g"] or 0 for mode in TripMode},
        event_counts={
            event_type: row[column.key] for event_type, column in EVENT_COUNT_COLUMNS.items()
        },
        harsh_driving_co2_g=row["harsh_driving_co2_g"],
        safety_average=row["safety_average"],
        eco_average=row["eco_average"],
    )
