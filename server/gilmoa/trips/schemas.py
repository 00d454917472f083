from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gilmoa.pagination import Page
from gilmoa.schemas import ApiModel, Timestamp
from gilmoa.scoring.analysis import RejectionReason
from gilmoa.scoring.events import EventType
from gilmoa.scoring.mode import TripMode
from gilmoa.trips.models import Position, TripState
from gilmoa.users.models import Grade

MAX_BATCH_POINT_COUNT = 1_000
MAX_TRIP_POINT_COUNT = 100_000
# Far above any real reading: an implausible speed rejects the trip instead of refusing the batch.
MAX_SENSOR_VALUE = 10_000_000

SensorValue = Annotated[float, Field(strict=True, ge=0, le=MAX_SENSOR_VALUE)]


class TrackPoint(ApiModel):
    t: Timestamp
    lat: Annotated[float, Field(strict=True, ge=-90, le=90)]
    lon: Annotated[float, Field(strict=True, ge=-180, le=180)]
    speed_kmh: SensorValue | None = None
    accuracy_m: SensorValue | None = None


class TrackBatchRequest(ApiModel):
    batch_index: Annotated[int, Field(strict=True, ge=0, le=MAX_TRIP_POINT_COUNT - 1)]
    track_points: Annotated[list[TrackPoint], Field(min_length=1, max_length=MAX_BATCH_POINT_COUNT)]


class FinishTripRequest(ApiModel):
    batch_count: Annotated[int, Field(strict=True, ge=1, le=MAX_TRIP_POINT_COUNT)]
    is_cycling_dominant: bool = False


class ModeChangeRequest(ApiModel):
    mode: TripMode


# Not a model: a route has hundreds, and they need no validation.
@dataclass(slots=True)
class Coordinate:
    lat: float
    lon: float


class TripResponse(ApiModel):
    id: UUID
    state: TripState
    rejection_reason: RejectionReason | None
    mode: TripMode
    start_at: datetime
    end_at: datetime
    distance_km: float
    duration_s: int
    safety_score: int | None
    eco_score: int | None
    co2_g: int
    points_awarded: int


class TripListItem(TripResponse):
    thumbnail: Annotated[list[Position], Field(description="Pairs of latitude and longitude.")]


class TripDayTotals(ApiModel):
    date: date
    distance_km: float
    points_awarded: int


class TripPage(Page[TripListItem]):
    days: Annotated[
        list[TripDayTotals],
        Field(description="Totals of each whole day that has an item on this page."),
    ]


class RouteSegment(ApiModel):
    coordinates: list[Coordinate]
    is_gap: bool


class DrivingEventResponse(ApiModel):
    type: EventType
    t: datetime
    lat: float
    lon: float
    value: Annotated[
        float, Field(description="Peak change in km/h per second; for speeding, peak km/h.")
    ]
    from_speed_kmh: float
    to_speed_kmh: float
    penalty: Annotated[float, Field(description="Subtracted from the safety score.")]


class PointsBreakdown(ApiModel):
    base: int
    is_base_capped: bool
    daily_base_cap: int
    grade: Annotated[Grade, Field(description="The grade held before the trip.")]
    grade_bonus: int
    grade_bonus_percent: int
    distance_bonus: int
    distance_bonus_step_km: int


class TripDetailResponse(TripResponse):
    route: list[RouteSegment]
    end_coordinate: Coordinate
    speeds_kmh: Annotated[
        list[float], Field(description="Mean speeds over equal intervals from startAt to endAt.")
    ]
    average_speed_kmh: float
    top_speed_kmh: float
    overlap_distance_km: Annotated[
        float, Field(description="Already counted in another trip, and not in distanceKm.")
    ]
    harsh_driving_co2_g: int
    saved_co2_g: Annotated[int, Field(description="Compared with driving the same distance.")]
    events: list[DrivingEventResponse]
    points_breakdown: PointsBreakdown
    mode_editable_until: datetime


class ParkingSpotResponse(ApiModel):
    trip_id: UUID
    lat: float
    lon: float
    saved_at: datetime


class ParkingResponse(ApiModel):
    spot: ParkingSpotResponse | None
