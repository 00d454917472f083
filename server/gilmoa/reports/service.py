"""The report of a week, a month or a custom range."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.reports.carbon import build_carbon_summary
from gilmoa.reports.periods import Period, get_previous_period, resolve_period
from gilmoa.reports.schemas import (
    DistanceByMode,
    EventRate,
    PeriodSummary,
    ReportDay,
    ReportQuery,
    ReportResponse,
    TravelTotals,
)
from gilmoa.reports.totals import TripTotals, sum_trips
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.rounding import round_half_up

EVENT_RATE_DISTANCE_KM = 100


async def build_report(
    session: AsyncSession, *, user_id: UUID, query: ReportQuery, today: date
) -> ReportResponse:
    period = resolve_period(
        query.range, start_date=query.start_date, end_date=query.end_date, today=today
    )
    previous_period = get_previous_period(query.range, period)
    totals = await sum_trips(session, user_id=user_id, period=period)
    previous_totals = await sum_trips(session, user_id=user_id, period=previous_period)
    return ReportResponse(
        range=query.range,
        current=_build_period_summary(period, totals.overall),
        previous=_build_period_summary(previous_period, previous_totals.overall),
        days=[
            ReportDay(date=day, **dict(_build_travel_totals(totals.by_date.get(day, TripTotals()))))
            for day in period.list_dates()
        ],
    )


def _build_period_summary(period: Period, totals: TripTotals) -> PeriodSummary:
    return PeriodSummary(
        start_date=period.start_date,
        end_date=period.end_date,
        events=_calculate_event_rates(totals),
        carbon=build_carbon_summary(totals),
        **dict(_build_travel_totals(totals)),
    )


def _build_travel_totals(totals: TripTotals) -> TravelTotals:
    return TravelTotals(
        trip_count=totals.trip_count,
        distance_km=totals.distance_km,
        distance_km_by_mode=DistanceByMode.model_validate(totals.distances_km),
        safety_score=_round_score(totals.safety_average),
        eco_score=_round_score(totals.eco_average),
    )


def _round_score(average: float | None) -> int | None:
    return None if average is None else round_half_up(average)


def _calculate_event_rates(totals: TripTotals) -> list[EventRate]:
    car_distance_km = totals.distances_km[TripMode.CAR]

    def calculate_rate(count: int) -> float | None:
        if not car_distance_km:
            return None
        return round_half_up(10 * count * EVENT_RATE_DISTANCE_KM / car_distance_km) / 10

    return [
        EventRate(type=event_type, count=count, rate=calculate_rate(count))
        for event_type, count in totals.event_counts.items()
    ]
