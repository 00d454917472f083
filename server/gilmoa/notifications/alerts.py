"""The recent unread notifications that may raise an alert. The phone skips ids that it has shown.

A cursor would lose a notification that commits after a newer one, and event news that the quiet
hours held back.
"""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.auth.models import UserSession
from gilmoa.auth.sessions import SESSION_IDLE_TIMEOUT
from gilmoa.clock import SEOUL
from gilmoa.localization import Language
from gilmoa.notifications.inbox import build_response, is_unread_by
from gilmoa.notifications.models import EventNewsConsent, Notification, NotificationKind
from gilmoa.notifications.schemas import AlertList
from gilmoa.users.models import User

QUIET_HOURS_START = time(21)
QUIET_HOURS_END = time(8)
MAX_ALERT_AGE = timedelta(days=3)
MAX_ALERT_COUNT = 20

AlertsBySessionId = dict[UUID, list[Notification]]


async def list_alerts(
    session: AsyncSession, *, user: User, language: Language, now: datetime
) -> AlertList:
    alerts = await session.scalars(_select_alerts(user, now=now))
    return build_alert_list(alerts.all(), language)


async def list_alerts_by_session_id(
    session: AsyncSession, *, session_ids: Sequence[UUID], now: datetime
) -> AlertsBySessionId:
    """Return each session's alerts, newest first. Revoked and expired sessions are absent."""
    alert_ids = _select_alerts(User, now=now).with_only_columns(Notification.id).correlate(User)
    result = await session.execute(
        select(UserSession.id, func.array(alert_ids.scalar_subquery()))
        .join(User)
        .where(
            UserSession.id.in_(session_ids), UserSession.last_used_at >= now - SESSION_IDLE_TIMEOUT
        )
    )
    rows = result.all()
    # An announcement is loaded once, however many sessions list it.
    distinct_ids = {alert_id for _, ids in rows for alert_id in ids}
    alerts = await session.scalars(select(Notification).where(Notification.id.in_(distinct_ids)))
    alert_by_id = {alert.id: alert for alert in alerts}
    # An account deletion can remove a notification between the two statements.
    return {
        session_id: [alert_by_id[alert_id] for alert_id in ids if alert_id in alert_by_id]
        for session_id, ids in rows
    }


def build_alert_list(newest_first: Sequence[Notification], language: Language) -> AlertList:
    items = [build_response(alert, language, is_read=False) for alert in reversed(newest_first)]
    return AlertList(items=items)


def _is_in_quiet_hours(now: datetime) -> bool:
    return not QUIET_HOURS_END <= now.astimezone(SEOUL).time() < QUIET_HOURS_START


def _select_alerts(user: User | type[User], *, now: datetime) -> Select[Notification]:
    is_allowed = Notification.kind != NotificationKind.EVENT
    if not _is_in_quiet_hours(now):
        has_consent = exists().where(
            EventNewsConsent.user_id == user.id,
            EventNewsConsent.created_at <= Notification.created_at,
        )
        is_allowed |= has_consent.correlate_except(EventNewsConsent)
    return (
        select(Notification)
        .where(is_unread_by(user), is_allowed, Notification.created_at > now - MAX_ALERT_AGE)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(MAX_ALERT_COUNT)
    )
