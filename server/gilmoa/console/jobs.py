from datetime import datetime

from sqlalchemy import delete

from gilmoa.console.models import FormSubmission, OperatorSession, SignInCounter
from gilmoa.console.operators import LOCKOUT_DURATION, SESSION_LIFETIME
from gilmoa.context import AppContext


async def delete_expired_console_records(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(OperatorSession).where(OperatorSession.expires_at < now))
        await session.execute(
            delete(SignInCounter).where(SignInCounter.last_attempt_at < now - LOCKOUT_DURATION)
        )
        # A form cannot be repeated after its session, because its CSRF token expires with it.
        await session.execute(
            delete(FormSubmission).where(FormSubmission.created_at < now - SESSION_LIFETIME)
        )
