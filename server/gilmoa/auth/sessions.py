"""Revocable sessions. A token is a signed session id; the row decides whether it is valid."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.auth.models import UserSession
from gilmoa.config import Settings
from gilmoa.users.errors import UnauthenticatedError
from gilmoa.users.models import User

TOKEN_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 10_000
SESSION_IDLE_TIMEOUT = timedelta(days=180)
# Limits the write of `last_used_at` to one request a day.
SESSION_TOUCH_INTERVAL = timedelta(days=1)

# Authenticates within another statement, which binds `session_id` and `now`. Null if signed out.
SESSION_USER_ID = (
    select(UserSession.user_id)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.last_used_at + SESSION_IDLE_TIMEOUT >= bindparam("now"),
    )
    .scalar_subquery()
)


def encode_token(session_id: UUID, *, settings: Settings) -> str:
    key = settings.session_secret.get_secret_value()
    return jwt.encode({"sid": str(session_id)}, key, TOKEN_ALGORITHM)


def decode_token(token: str, *, settings: Settings) -> UUID:
    return _verify_token(token, settings.session_secret.get_secret_value())


# A token has no expiry, so the result depends only on the arguments. Refusals are not cached.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str, key: str) -> UUID:
    try:
        return UUID(jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})["sid"])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None


async def create_session_token(
    session: AsyncSession, *, user_id: UUID, settings: Settings, now: datetime
) -> str:
    user_session = UserSession(user_id=user_id, last_used_at=now)
    session.add(user_session)
    await session.flush()
    return encode_token(user_session.id, settings=settings)


async def authenticate_session(session: AsyncSession, *, session_id: UUID, now: datetime) -> User:
    result = await session.execute(
        select(User, UserSession.last_used_at).join(UserSession).where(UserSession.id == session_id)
    )
    row = result.one_or_none()
    if row is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError
    user, last_used_at = row
    if now - last_used_at > SESSION_TOUCH_INTERVAL:
        await session.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
    return user


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
