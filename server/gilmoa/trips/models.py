import datetime as dt
from datetime import datetime
from enum import StrEnum
from typing import Annotated, TypedDict
from uuid import UUID

from sqlalchemy import ARRAY, REAL, BigInteger, ForeignKey, Index, Integer, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import ROUTE_DATA_SCHEMA, Base, UserId
from gilmoa.scoring.analysis import RejectionReason
from gilmoa.scoring.events import EventType
from gilmoa.scoring.mode import TripMode
from gilmoa.users.models import Grade

TripId = Annotated[UUID, mapped_column(ForeignKey("trips.id", ondelete="CASCADE"))]
# Latitude and longitude.
Position = tuple[float, float]


class TripState(StrEnum):
    UPLOADING = "uploading"
    SCORED = "scored"
    REJECTED = "rejected"


class Trip(Base):
    """A trip's figures, without any location. They are zero or null unless it is scored."""

    __tablename__ = "trips"
    __table_args__ = (
        Index(None, "user_id", "start_at", "id"),
        # Partial, so that the planner cannot choose them for a range of `start_at`, where it
        # would read all of the user's trips.
        Index("ix_trips_counted", "user_id", "end_at", postgresql_where=text("distance_km > 0")),
        Index("ix_trips_by_car", "user_id", "end_at", postgresql_where=text("mode = 'car'")),
        Index("ix_trips_uploading", "uploaded_at", postgresql_where=text("state = 'uploading'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    state: Mapped[TripState] = mapped_column(default=TripState.UPLOADING)
    rejection_reason: Mapped[RejectionReason | None]
    mode: Mapped[TripMode] = mapped_column(default=TripMode.CAR)
    # The time of the latest batch, and after that of the finish request.
    uploaded_at: Mapped[datetime]
    track_point_count: Mapped[int] = mapped_column(default=0)

    # Both hold the time of the first upload until the trip is finished.
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # A rejected track can span more seconds than 32 bits hold.
    duration_s: Mapped[int] = mapped_column(BigInteger, default=0)
    distance_km: Mapped[float] = mapped_column(default=0)
    # Travelled during another trip of the same user, and therefore not in `distance_km`.
    overlap_distance_km: Mapped[float] = mapped_column(default=0)

    # Of every detected event and for every mode, so that a mode change reads no route data.
    detected_event_counts: Mapped[dict[EventType, int]] = mapped_column(JSONB, server_default="{}")
    # The counts are zero and `safety_score` is null unless `mode` is car.
    sudden_start_count: Mapped[int] = mapped_column(default=0)
    hard_accel_count: Mapped[int] = mapped_column(default=0)
    hard_brake_count: Mapped[int] = mapped_column(default=0)
    speeding_count: Mapped[int] = mapped_column(default=0)
    safety_score: Mapped[int | None]
    eco_score: Mapped[int | None]
    co2_g: Mapped[int] = mapped_column(default=0)
    # The part of `co2_g` that driving events added.
    harsh_driving_co2_g: Mapped[int] = mapped_column(default=0)

    base_points: Mapped[int] = mapped_column(default=0)
    grade_bonus_points: Mapped[int] = mapped_column(default=0)
    distance_bonus_points: Mapped[int] = mapped_column(default=0)
    points_awarded: Mapped[int] = mapped_column(default=0)
    # The grade held before the trip, which set `grade_bonus_points`.
    bonus_grade: Mapped[Grade] = mapped_column(default=Grade.D)


class DeletedTrip(Base):
    """Keeps a deleted trip from being paid again and from restoring the day's allowance."""

    __tablename__ = "deleted_trips"
    __table_args__ = (Index(None, "user_id", "start_at"), Index(None, "user_id", "end_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # Both are zero if the trip was not scored.
    distance_km: Mapped[float]
    base_points: Mapped[int]


class TrackBatch(Base):
    """One uploaded batch, with an array element per track point. See `trips.tracks`."""

    __tablename__ = "track_batches"
    __table_args__ = ({"schema": ROUTE_DATA_SCHEMA},)

    trip_id: Mapped[TripId] = mapped_column(primary_key=True)
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    # Milliseconds since the Unix epoch.
    times_ms: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    # Degrees times 10^7, which is precise to 1 cm in half the size of a double.
    lats_e7: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    lons_e7: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    speeds_kmh: Mapped[list[float | None]] = mapped_column(ARRAY(REAL))
    accuracies_m: Mapped[list[float | None]] = mapped_column(ARRAY(REAL))


class StoredSegment(TypedDict):
    positions: list[Position]
    is_gap: bool


class TripRoute(Base):
    """What screens draw of a finished trip, so that reading a trip never loads its track."""

    __tablename__ = "trip_routes"
    __table_args__ = ({"schema": ROUTE_DATA_SCHEMA},)

    trip_id: Mapped[TripId] = mapped_column(primary_key=True)
    thumbnail: Mapped[list[Position]] = mapped_column(JSONB)
    segments: Mapped[list[StoredSegment]] = mapped_column(JSONB)
    # Mean speeds over equal intervals from the start to the end of the trip.
    speeds_kmh: Mapped[list[float]] = mapped_column(ARRAY(REAL))
    top_speed_kmh: Mapped[float]
    end_lat: Mapped[float]
    end_lon: Mapped[float]


class DrivingEvent(Base):
    """Stored for every mode, because the mode can change. It is shown only for a car trip."""

    __tablename__ = "driving_events"
    __table_args__ = ({"schema": ROUTE_DATA_SCHEMA},)

    trip_id: Mapped[TripId] = mapped_column(primary_key=True)
    t: Mapped[datetime] = mapped_column(primary_key=True)
    type: Mapped[EventType] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    # The peak change in km/h per second; for speeding, the peak speed in km/h.
    value: Mapped[float]
    from_speed_kmh: Mapped[float]
    to_speed_kmh: Mapped[float]


class ParkingSpot(Base):
    __tablename__ = "parking_spots"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    trip_id: Mapped[TripId] = mapped_column(index=True)
    lat: Mapped[float]
    lon: Mapped[float]
    # The end of the trip.
    saved_at: Mapped[datetime]


class ScoreSnapshot(Base):
    """A user's standing at the end of a Seoul day. A score is null without a trip to average."""

    __tablename__ = "score_snapshots"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    safety_30d: Mapped[int | None]
    eco_30d: Mapped[int | None]
    grade: Mapped[Grade]
