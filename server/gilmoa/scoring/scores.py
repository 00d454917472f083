"""The safety score, CO₂ and eco score of one trip."""

from collections.abc import Mapping
from dataclasses import dataclass

from gilmoa.scoring.events import EventType
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.rounding import round_half_up

MAX_SCORE = 100
EVENT_WEIGHTS = {
    EventType.SUDDEN_START: 3,
    EventType.HARD_ACCEL: 3,
    EventType.HARD_BRAKE: 4,
    EventType.SPEEDING: 1,
}
# Events are rated per this distance.
REFERENCE_DISTANCE_KM = 10
CO2_G_PER_KM = {TripMode.CAR: 192, TripMode.TRANSIT: 40, TripMode.OTHER: 0}
CO2_INCREASE_PER_EVENT_RATE = 0.02

EventCounts = Mapping[EventType, int]


@dataclass(frozen=True, kw_only=True)
class Emissions:
    co2_g: int
    # The part of `co2_g` that driving events added.
    harsh_driving_co2_g: int
    eco_score: int


def calculate_event_penalty(event_type: EventType, *, distance_km: float) -> float:
    """Return what one event subtracts from the safety score of a trip of `distance_km`."""
    return (
        EVENT_WEIGHTS[event_type] * REFERENCE_DISTANCE_KM / max(distance_km, REFERENCE_DISTANCE_KM)
    )


def calculate_safety_score(*, event_counts: EventCounts, distance_km: float) -> int:
    penalty = sum(
        count * calculate_event_penalty(event_type, distance_km=distance_km)
        for event_type, count in event_counts.items()
    )
    return _clamp_score(MAX_SCORE - penalty)


def calculate_emissions(*, mode: TripMode, distance_km: float, event_count: int) -> Emissions:
    """`distance_km` must be positive, and `event_count` 0 unless `mode` is car."""
    base_co2_g = CO2_G_PER_KM[mode] * distance_km
    event_rate = event_count * REFERENCE_DISTANCE_KM / distance_km
    harsh_driving_co2_g = base_co2_g * CO2_INCREASE_PER_EVENT_RATE * event_rate
    co2_g = base_co2_g + harsh_driving_co2_g
    car_co2_g = CO2_G_PER_KM[TripMode.CAR] * distance_km
    return Emissions(
        co2_g=round_half_up(co2_g),
        harsh_driving_co2_g=round_half_up(harsh_driving_co2_g),
        eco_score=_clamp_score(MAX_SCORE * (1 - co2_g / car_co2_g)),
    )


def calculate_car_co2_g(distance_km: float) -> int:
    """Return the CO₂ of driving `distance_km` without events."""
    return round_half_up(CO2_G_PER_KM[TripMode.CAR] * distance_km)


def calculate_saved_co2_g(*, distance_km: float, co2_g: int) -> int:
    """Return the saving against driving `distance_km` without events, or 0 if there is none."""
    return max(calculate_car_co2_g(distance_km) - co2_g, 0)


def _clamp_score(score: float) -> int:
    return round_half_up(min(max(score, 0), MAX_SCORE))
