"""The figures of the Home screen."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_date
from gilmoa.ledger.models import PointEntry, PointEntryKind
from gilmoa.reports.grade import build_grade_standing
from gilmoa.reports.periods import Period
from gilmoa.reports.schemas import DailyProgress, HomeResponse
from gilmoa.scoring.points import (
    DAILY_BASE_POINTS_CAP,
    DISTANCE_BONUS_POINTS,
    DISTANCE_BONUS_STEP_KM,
)
from gilmoa.trips.allowance import get_day_allowance
from gilmoa.trips.standing import get_standing
from gilmoa.users.models import User

SPENDING_KINDS = [PointEntryKind.REDEMPTION, PointEntryKind.REDEMPTION_REFUND]


async def build_home_summary(session: AsyncSession, *, user: User, now: datetime) -> HomeResponse:
    today = get_seoul_date(now)
    allowance = await get_day_allowance(session, user_id=user.id, day=today)
    return HomeResponse(
        points_balance=user.points_balance,
        today=DailyProgress(
            date=today,
            earned_points=await _sum_earned_points(session, user_id=user.id, day=today),
            base_points=allowance.base_points,
            base_points_cap=DAILY_BASE_POINTS_CAP,
            bonus_remaining_km=round(allowance.next_bonus_distance_km - allowance.distance_km, 3),
            bonus_step_km=DISTANCE_BONUS_STEP_KM,
            bonus_points=DISTANCE_BONUS_POINTS,
        ),
        standing=build_grade_standing(await get_standing(session, user_id=user.id, at=now)),
    )


async def _sum_earned_points(session: AsyncSession, *, user_id: UUID, day: date) -> int:
    """Return the credits of `day` less its reversals, and at least 0."""
    period = Period(day, day)
    net_points = await session.scalar(
        select(func.sum(PointEntry.amount)).where(
            PointEntry.user_id == user_id,
            PointEntry.created_at >= period.start_at,
            PointEntry.created_at < period.end_at,
            PointEntry.kind.not_in(SPENDING_KINDS),
        )
    )
    return max(net_points or 0, 0)
