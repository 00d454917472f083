"""The grade screen: the standing, its trend and what would raise it."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.reports.habits import find_costliest_habit
from gilmoa.reports.periods import create_period_ending
from gilmoa.reports.schemas import GradeLevel, GradeResponse, GradeStanding, TrendDay
from gilmoa.scoring.grade import MIN_SAFETY_SCORE_BY_GRADE, QUALIFYING_CAR_DISTANCE_KM, SCORE_WINDOW
from gilmoa.scoring.points import GRADE_BONUS_PERCENT
from gilmoa.trips.models import ScoreSnapshot
from gilmoa.trips.standing import Standing, get_standing

GRADE_LEVELS = [
    GradeLevel(grade=grade, min_safety_score=min_score, bonus_percent=GRADE_BONUS_PERCENT[grade])
    for grade, min_score in MIN_SAFETY_SCORE_BY_GRADE.items()
]


async def build_grade_details(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> GradeResponse:
    standing = await get_standing(session, user_id=user_id, at=now)
    today = get_seoul_date(now)
    return GradeResponse(
        standing=build_grade_standing(standing),
        levels=GRADE_LEVELS,
        trend=await _load_trend(session, user_id=user_id, standing=standing, today=today),
        costliest_habit=await find_costliest_habit(
            session, user_id=user_id, standing=standing, now=now
        ),
    )


def build_grade_standing(standing: Standing) -> GradeStanding:
    return GradeStanding(
        grade=standing.grade,
        bonus_percent=GRADE_BONUS_PERCENT[standing.grade],
        safety_score=standing.safety_score,
        eco_score=standing.eco_score,
        qualifying_distance_km=standing.qualifying_distance_km,
        required_distance_km=QUALIFYING_CAR_DISTANCE_KM,
    )


async def _load_trend(
    session: AsyncSession, *, user_id: UUID, standing: Standing, today: date
) -> list[TrendDay]:
    """Today has no snapshot yet, so it shows the current `standing`."""
    period = create_period_ending(today, day_count=SCORE_WINDOW.days)
    rows = await session.execute(
        select(ScoreSnapshot.date, ScoreSnapshot.safety_30d, ScoreSnapshot.eco_30d).where(
            ScoreSnapshot.user_id == user_id, ScoreSnapshot.date >= period.start_date
        )
    )
    scores = {day: (safety_score, eco_score) for day, safety_score, eco_score in rows}
    scores[today] = (standing.safety_score, standing.eco_score)
    yesterday = today - timedelta(days=1)
    # The hourly job writes yesterday's snapshot up to an hour after midnight.
    if yesterday not in scores:
        midnight = get_seoul_day_start(today)
        midnight_standing = await get_standing(session, user_id=user_id, at=midnight)
        scores[yesterday] = (midnight_standing.safety_score, midnight_standing.eco_score)

    trend = []
    for day in period.list_dates():
        safety_score, eco_score = scores.get(day, (None, None))
        trend.append(TrendDay(date=day, safety_score=safety_score, eco_score=eco_score))
    return trend
