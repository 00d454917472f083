import datetime as dt
from typing import Annotated

from pydantic import Field

from gilmoa.reports.periods import ReportRange
from gilmoa.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP, ApiModel
from gilmoa.scoring.events import EventType
from gilmoa.scoring.mode import TripMode
from gilmoa.users.models import Grade

BoundedDate = Annotated[dt.date, Field(ge=MIN_TIMESTAMP.date(), lt=MAX_TIMESTAMP.date())]


class ReportQuery(ApiModel):
    range: ReportRange = ReportRange.WEEK
    start_date: BoundedDate | None = Field(
        default=None,
        description="The first day of a custom range, or any day of the week or month."
        " A week or month defaults to the current one.",
    )
    end_date: BoundedDate | None = Field(
        default=None, description="The last day of a custom range."
    )


class DistanceByMode(ApiModel):
    car: float
    transit: float
    other: float


class TravelTotals(ApiModel):
    trip_count: int
    distance_km: float
    distance_km_by_mode: DistanceByMode
    # Null without a car trip.
    safety_score: int | None
    # Null without a trip.
    eco_score: int | None


class ReportDay(TravelTotals):
    date: dt.date


class EventRate(ApiModel):
    type: EventType
    count: int
    # Per 100 km of car trips; null without one.
    rate: float | None


class ModeEmissions(ApiModel):
    mode: TripMode
    distance_km: float
    co2_g: int
    # The last two are those of any trip of this mode without driving events.
    co2_g_per_km: int
    eco_score: int


class TransitSuggestion(ApiModel):
    """The effect of taking transit for `distance_km` of the period's car distance."""

    distance_km: float
    saved_co2_g: int
    eco_score: int


class CarbonSummary(ApiModel):
    co2_g: int
    all_by_car_co2_g: int
    saved_co2_g: int
    harsh_driving_co2_g: int
    modes: list[ModeEmissions]
    suggestion: TransitSuggestion | None


class PeriodSummary(TravelTotals):
    start_date: dt.date
    end_date: dt.date
    events: list[EventRate]
    carbon: CarbonSummary


class ReportResponse(ApiModel):
    range: ReportRange
    current: PeriodSummary
    previous: PeriodSummary
    days: list[ReportDay]


class GradeStanding(ApiModel):
    grade: Grade
    bonus_percent: int
    safety_score: int | None
    eco_score: int | None
    # Lifetime car distance, up to `required_distance_km`.
    qualifying_distance_km: float
    required_distance_km: int


class GradeLevel(ApiModel):
    grade: Grade
    min_safety_score: int
    bonus_percent: int


class TrendDay(ApiModel):
    date: dt.date
    safety_score: int | None
    eco_score: int | None


class CostliestHabit(ApiModel):
    type: EventType
    event_count: int
    safety_score_without: int
    grade_without: Grade


class GradeResponse(ApiModel):
    standing: GradeStanding
    # Best grade first.
    levels: list[GradeLevel]
    # Oldest first; the last day is today.
    trend: list[TrendDay]
    costliest_habit: CostliestHabit | None


class DailyProgress(ApiModel):
    date: dt.date
    earned_points: int
    base_points: int
    base_points_cap: int
    bonus_remaining_km: float
    bonus_step_km: int
    bonus_points: int


class HomeResponse(ApiModel):
    points_balance: int
    today: DailyProgress
    standing: GradeStanding
