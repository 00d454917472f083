"""Operator accounts, their password check with its lockout, and their sessions."""

import asyncio
import re
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.console.errors import FieldError
from gilmoa.console.models import Operator, OperatorSession, SignInCounter
from gilmoa.database import SessionFactory

USERNAME_PATTERN = re.compile(r"[a-z0-9._@-]{3,64}")
MIN_PASSWORD_LENGTH = 12
MAX_ATTEMPT_COUNT = 5
LOCKOUT_MINUTES = 15
LOCKOUT_DURATION = timedelta(minutes=LOCKOUT_MINUTES)
SESSION_LIFETIME = timedelta(hours=12)

WRONG_CREDENTIALS_MESSAGE = "That username or password isn't right."
LOCKOUT_MESSAGE = f"Too many wrong attempts. Sign-in is locked for {LOCKOUT_MINUTES} minutes."

_hasher = PasswordHasher()
# One Argon2 hash takes 64 MB, so the worker count bounds the memory that sign-ins can use.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


def parse_username(text: str) -> str:
    username = text.strip().lower()
    if not USERNAME_PATTERN.fullmatch(username):
        raise FieldError("username", "A username is 3 to 64 Latin letters, digits or . _ @ -")
    return username


async def save_operator(session: AsyncSession, *, username: str, password: str) -> None:
    """Create the operator, or replace their password and end their sessions and lockout."""
    username = parse_username(username)
    if len(password) < MIN_PASSWORD_LENGTH:
        raise FieldError("password", f"A password needs {MIN_PASSWORD_LENGTH} characters or more.")
    password_hash = await asyncio.to_thread(_hasher.hash, password)
    await delete_operator(session, username=username)
    await _reset_attempts(session, username=username)
    session.add(Operator(username=username, password_hash=password_hash))


async def delete_operator(session: AsyncSession, *, username: str) -> bool:
    """Delete the operator with their sessions, and return whether `username` existed."""
    statement = delete(Operator).where(Operator.username == username.lower())
    operator_id = await session.scalar(statement.returning(Operator.id))
    return operator_id is not None


async def sign_in_operator(
    session_factory: SessionFactory, *, username: str, password: str, now: datetime
) -> str:
    """Return the token of a new session, or raise a FieldError."""
    username = parse_username(username)
    # The attempt commits before the slow check, so parallel guesses cannot pass the limit.
    async with session_factory.begin() as session:
        attempt_count = await _count_attempt(session, username=username, now=now)
        operator = await session.scalar(select(Operator).where(Operator.username == username))
    if attempt_count is None:
        raise FieldError("password", LOCKOUT_MESSAGE)

    is_match = await asyncio.get_running_loop().run_in_executor(
        _executor, _verify_password, operator, password
    )
    if operator is None or not is_match:
        is_locked = attempt_count == MAX_ATTEMPT_COUNT
        raise FieldError("password", LOCKOUT_MESSAGE if is_locked else WRONG_CREDENTIALS_MESSAGE)

    async with session_factory.begin() as session:
        await _reset_attempts(session, username=username)
        return create_session(session, operator_id=operator.id, now=now)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def create_session(session: AsyncSession, *, operator_id: UUID, now: datetime) -> str:
    token = generate_token()
    session.add(
        OperatorSession(
            token_hash=_hash_token(token),
            operator_id=operator_id,
            expires_at=now + SESSION_LIFETIME,
        )
    )
    return token


async def find_session_username(session: AsyncSession, *, token: str, now: datetime) -> str | None:
    return await session.scalar(
        select(Operator.username)
        .join(OperatorSession)
        .where(OperatorSession.token_hash == _hash_token(token), OperatorSession.expires_at > now)
    )


async def revoke_session(session: AsyncSession, *, token: str) -> None:
    await session.execute(
        delete(OperatorSession).where(OperatorSession.token_hash == _hash_token(token))
    )


def _hash_token(token: str) -> bytes:
    return sha256(token.encode()).digest()


def _verify_password(operator: Operator | None, password: str) -> bool:
    if operator is None:
        # An unknown username takes as long as a wrong password.
        _hasher.hash(password)
        return False
    try:
        return _hasher.verify(operator.password_hash, password)
    except VerifyMismatchError:
        return False


async def _count_attempt(session: AsyncSession, *, username: str, now: datetime) -> int | None:
    """Return the number of consecutive attempts including this one, or None while locked."""
    is_expired = SignInCounter.last_attempt_at <= now - LOCKOUT_DURATION
    return await session.scalar(
        insert(SignInCounter)
        .values(username=username, attempt_count=1, last_attempt_at=now)
        .on_conflict_do_update(
            index_elements=[SignInCounter.username],
            set_={
                "attempt_count": case((is_expired, 1), else_=SignInCounter.attempt_count + 1),
                "last_attempt_at": now,
            },
            where=is_expired | (SignInCounter.attempt_count < MAX_ATTEMPT_COUNT),
        )
        .returning(SignInCounter.attempt_count)
    )


async def _reset_attempts(session: AsyncSession, *, username: str) -> None:
    await session.execute(delete(SignInCounter).where(SignInCounter.username == username))
