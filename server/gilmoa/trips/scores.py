"""Writes the results of the scoring formulas to a trip and to the ledger."""

from collections import Counter
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import PointChange, credit_points, reverse_points
from gilmoa.scoring.events import EventType
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.points import TripPoints
from gilmoa.scoring.scores import calculate_emissions, calculate_safety_score
from gilmoa.trips.models import Trip


def apply_mode(trip: Trip, *, mode: TripMode) -> None:
    """Set `mode` and every figure that depends on it, from the distance and the detected events."""
    is_car = mode is TripMode.CAR
    counts = Counter(trip.detected_event_counts if is_car else {})
    emissions = calculate_emissions(
        mode=mode, distance_km=trip.distance_km, event_count=counts.total()
    )
    trip.mode = mode
    trip.sudden_start_count = counts[EventType.SUDDEN_START]
    trip.hard_accel_count = counts[EventType.HARD_ACCEL]
    trip.hard_brake_count = counts[EventType.HARD_BRAKE]
    trip.speeding_count = counts[EventType.SPEEDING]
    trip.safety_score = (
        calculate_safety_score(event_counts=counts, distance_km=trip.distance_km)
        if is_car
        else None
    )
    trip.eco_score = emissions.eco_score
    trip.co2_g = emissions.co2_g
    trip.harsh_driving_co2_g = emissions.harsh_driving_co2_g


async def award_trip_points(
    session: AsyncSession, *, trip: Trip, points: TripPoints, now: datetime
) -> None:
    amounts = {
        PointEntryKind.TRIP_BASE: points.base,
        PointEntryKind.GRADE_BONUS: points.grade_bonus,
        PointEntryKind.DISTANCE_BONUS: points.distance_bonus,
    }
    trip.base_points = points.base
    trip.grade_bonus_points = points.grade_bonus
    trip.distance_bonus_points = points.distance_bonus
    trip.points_awarded = sum(amounts.values())
    for kind, amount in amounts.items():
        if amount:
            await credit_points(session, _create_change(trip, kind, amount), now=now)


async def reverse_trip_points(session: AsyncSession, *, trip: Trip, now: datetime) -> None:
    if trip.points_awarded:
        change = _create_change(trip, PointEntryKind.TRIP_REVERSAL, trip.points_awarded)
        await reverse_points(session, change, now=now)


def _create_change(trip: Trip, kind: PointEntryKind, amount: int) -> PointChange:
    return PointChange(
        user_id=trip.user_id,
        kind=kind,
        amount=amount,
        idempotency_key=f"{kind}:{trip.id}",
        ref_id=trip.id,
    )
