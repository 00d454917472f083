from datetime import timedelta

from gilmoa.users.models import Grade

SCORE_WINDOW = timedelta(days=30)
QUALIFYING_CAR_DISTANCE_KM = 50
# Best grade first.
MIN_SAFETY_SCORE_BY_GRADE = {Grade.A: 90, Grade.B: 80, Grade.C: 70, Grade.D: 0}


def calculate_grade(*, safety_score: int | None, lifetime_car_distance_km: float) -> Grade:
    """`safety_score` is the average over SCORE_WINDOW, or None without a car trip in it."""
    if safety_score is None or lifetime_car_distance_km < QUALIFYING_CAR_DISTANCE_KM:
        return Grade.D
    return next(
        grade for grade, min_score in MIN_SAFETY_SCORE_BY_GRADE.items() if safety_score >= min_score
    )
