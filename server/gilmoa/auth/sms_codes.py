"""Issues and checks the 6-digit sign-in codes."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.auth.errors import (
    CodeExpiredError,
    PhoneLockedError,
    ResendTooSoonError,
    SmsRateLimitError,
    WrongCodeError,
)
from gilmoa.auth.models import PhoneVerification, SmsRequest
from gilmoa.config import Settings
from gilmoa.errors import DomainError
from gilmoa.users.phone import hash_phone

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
MAX_WRONG_CODES = 5
LOCKOUT_DURATION = timedelta(minutes=15)
RESEND_INTERVAL = timedelta(seconds=30)
RATE_LIMIT_WINDOW = timedelta(hours=1)
SMS_HOURLY_LIMIT_PER_PHONE = 5


async def issue_code(
    session: AsyncSession, *, phone: str, client_address: str, settings: Settings, now: datetime
) -> str:
    """Replace the code of `phone` and return the new one. The wrong-code count is kept."""
    phone_hash = hash_phone(phone, settings=settings)
    address_hash = _hash_value(client_address, settings=settings)
    await session.execute(
        insert(PhoneVerification)
        .values(phone_hash=phone_hash, code_expires_at=now)
        .on_conflict_do_nothing()
    )
    verification = await session.get_one(PhoneVerification, phone_hash, with_for_update=True)
    if lockout_error := _get_lockout_error(verification, now=now):
        raise lockout_error
    await _check_phone_rate_limit(session, phone_hash=phone_hash, now=now)
    await _check_address_rate_limit(session, address_hash=address_hash, settings=settings, now=now)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    verification.code_hash = _hash_value(phone + code, settings=settings)
    verification.code_expires_at = now + CODE_LIFETIME
    session.add(SmsRequest(phone_hash=phone_hash, address_hash=address_hash, created_at=now))
    return code


async def discard_sms_request(
    session: AsyncSession, *, phone: str, requested_at: datetime, settings: Settings
) -> None:
    """Keep a code that was never delivered from counting against the rate limits."""
    await session.execute(
        delete(SmsRequest).where(
            SmsRequest.phone_hash == hash_phone(phone, settings=settings),
            SmsRequest.created_at == requested_at,
        )
    )


async def delete_phone_records(session: AsyncSession, *, phone: str, settings: Settings) -> None:
    phone_hash = hash_phone(phone, settings=settings)
    await session.execute(
        delete(PhoneVerification).where(PhoneVerification.phone_hash == phone_hash)
    )
    await session.execute(delete(SmsRequest).where(SmsRequest.phone_hash == phone_hash))


async def consume_code(
    session: AsyncSession, *, phone: str, code: str, settings: Settings, now: datetime
) -> DomainError | None:
    """Return the refusal instead of raising it, so that the wrong-code count is committed."""
    phone_hash = hash_phone(phone, settings=settings)
    verification = await session.get(PhoneVerification, phone_hash, with_for_update=True)
    if verification is None:
        return CodeExpiredError()
    if lockout_error := _get_lockout_error(verification, now=now):
        return lockout_error
    if verification.code_hash is None or now > verification.code_expires_at:
        return CodeExpiredError()
    code_hash = _hash_value(phone + code, settings=settings)
    if not hmac.compare_digest(code_hash, verification.code_hash):
        return _record_wrong_code(verification, now=now)
    verification.code_hash = None
    verification.wrong_code_count = 0
    return None


def _record_wrong_code(verification: PhoneVerification, *, now: datetime) -> DomainError:
    verification.wrong_code_count += 1
    if verification.wrong_code_count < MAX_WRONG_CODES:
        return WrongCodeError(remaining_attempts=MAX_WRONG_CODES - verification.wrong_code_count)
    verification.code_hash = None
    verification.wrong_code_count = 0
    verification.locked_until = now + LOCKOUT_DURATION
    return PhoneLockedError(wait_minutes=LOCKOUT_DURATION // timedelta(minutes=1))


def _get_lockout_error(verification: PhoneVerification, *, now: datetime) -> DomainError | None:
    if verification.locked_until is None or verification.locked_until <= now:
        return None
    remaining_time = verification.locked_until - now
    return PhoneLockedError(wait_minutes=math.ceil(remaining_time / timedelta(minutes=1)))


async def _check_phone_rate_limit(session: AsyncSession, *, phone_hash: str, now: datetime) -> None:
    request_times = (
        await session.scalars(
            select(SmsRequest.created_at).where(
                SmsRequest.phone_hash == phone_hash,
                SmsRequest.created_at > now - RATE_LIMIT_WINDOW,
            )
        )
    ).all()
    if len(request_times) >= SMS_HOURLY_LIMIT_PER_PHONE:
        raise SmsRateLimitError
    if request_times and (resend_at := max(request_times) + RESEND_INTERVAL) > now:
        raise ResendTooSoonError(wait_s=math.ceil((resend_at - now).total_seconds()))


async def _check_address_rate_limit(
    session: AsyncSession, *, address_hash: str, settings: Settings, now: datetime
) -> None:
    # Concurrent requests for different numbers share no row that could be locked.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(address_hash))))
    request_count = await session.scalar(
        select(func.count()).where(
            SmsRequest.address_hash == address_hash,
            SmsRequest.created_at > now - RATE_LIMIT_WINDOW,
        )
    )
    if (request_count or 0) >= settings.sms_hourly_limit_per_address:
        raise SmsRateLimitError


def _hash_value(value: str, *, settings: Settings) -> str:
    key = settings.session_secret.get_secret_value()
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()
