from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.trips.standing import get_standing
from gilmoa.users.models import User
from gilmoa.users.schemas import UserResponse


async def build_user_response(session: AsyncSession, *, user: User, now: datetime) -> UserResponse:
    """The grade is not stored, because it changes as trips leave the 30-day window."""
    standing = await get_standing(session, user_id=user.id, at=now)
    return UserResponse(
        id=user.id,
        phone=user.phone,
        nickname=user.nickname,
        invite_code=user.invite_code,
        invited_by=user.invited_by,
        grade=standing.grade,
        points_balance=user.points_balance,
        created_at=user.created_at,
    )
