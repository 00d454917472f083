import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.localization import Language, LocalizedText
from gilmoa.users.errors import UnauthenticatedError
from gilmoa.users.models import User

# Omits 0, O, 1, I and L, which are easily confused.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8
DEFAULT_NICKNAME = LocalizedText(en="Rider {number}", ko="길동무 {number}")


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def generate_nickname(language: Language) -> str:
    return DEFAULT_NICKNAME.render(language, number=100 + secrets.randbelow(900))


async def create_user(session: AsyncSession, *, phone: str, nickname: str, now: datetime) -> User:
    user = User(phone=phone, nickname=nickname, invite_code=generate_invite_code(), created_at=now)
    session.add(user)
    await session.flush()
    return user


async def find_user_by_phone(session: AsyncSession, *, phone: str) -> User | None:
    return await session.scalar(select(User).where(User.phone == phone))


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Reload the user and serialize changes to their points and allowances until commit.

    Take this lock before any other row lock, and for several users in ascending id order.
    """
    user = await session.scalar(
        select(User)
        .where(User.id == user_id)
        # FOR NO KEY UPDATE does not block inserts of rows that reference the user.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise UnauthenticatedError
    return user
