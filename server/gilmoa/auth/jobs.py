from datetime import datetime, timedelta

from sqlalchemy import delete

from gilmoa.auth.models import PhoneVerification, SmsRequest, UserSession
from gilmoa.auth.sessions import SESSION_IDLE_TIMEOUT
from gilmoa.auth.sms_codes import RATE_LIMIT_WINDOW
from gilmoa.context import AppContext

# Longer than the lockout, which starts at the latest when the code expires.
VERIFICATION_RETENTION = timedelta(days=1)


async def delete_expired_auth_records(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(SmsRequest).where(SmsRequest.created_at < now - RATE_LIMIT_WINDOW)
        )
        await session.execute(
            delete(PhoneVerification).where(
                PhoneVerification.code_expires_at < now - VERIFICATION_RETENTION
            )
        )
        await session.execute(
            delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT)
        )
