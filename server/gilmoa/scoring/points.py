"""The reward points of one trip."""

from dataclasses import dataclass

from gilmoa.scoring.rounding import round_half_up
from gilmoa.users.models import Grade

BASE_POINTS_PER_KM = 1
DAILY_BASE_POINTS_CAP = 100
GRADE_BONUS_PERCENT = {Grade.A: 100, Grade.B: 50, Grade.C: 20, Grade.D: 0}
DISTANCE_BONUS_POINTS = 20
DISTANCE_BONUS_STEP_KM = 50


@dataclass(frozen=True, kw_only=True)
class DayAllowance:
    """What the trips of one day have used so far, deleted trips included."""

    distance_km: float = 0
    base_points: int = 0

    @property
    def remaining_base_points(self) -> int:
        return DAILY_BASE_POINTS_CAP - self.base_points

    @property
    def next_bonus_distance_km(self) -> int:
        """The day's total distance at which the next distance bonus is paid."""
        return (_count_bonus_steps(self.distance_km) + 1) * DISTANCE_BONUS_STEP_KM


@dataclass(frozen=True, kw_only=True)
class TripPoints:
    base: int
    grade_bonus: int
    distance_bonus: int


def calculate_uncapped_base_points(distance_km: float) -> int:
    return round_half_up(distance_km * BASE_POINTS_PER_KM)


def calculate_trip_points(
    *, distance_km: float, grade: Grade, allowance: DayAllowance
) -> TripPoints:
    base = min(calculate_uncapped_base_points(distance_km), allowance.remaining_base_points)
    previous_step_count = _count_bonus_steps(allowance.distance_km)
    step_count = _count_bonus_steps(allowance.distance_km + distance_km)
    return TripPoints(
        base=base,
        grade_bonus=base * GRADE_BONUS_PERCENT[grade] // 100,
        distance_bonus=(step_count - previous_step_count) * DISTANCE_BONUS_POINTS,
    )


def _count_bonus_steps(distance_km: float) -> int:
    return int(round(distance_km, 3) // DISTANCE_BONUS_STEP_KM)
