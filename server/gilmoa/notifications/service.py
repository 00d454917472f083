"""Creates notifications. Sockets receive one when the caller's transaction commits."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.database import build_insert_per_user
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import Notification, NotificationKind, TargetType

# The payload on this PostgreSQL channel is a user id, or ALL_USERS_PAYLOAD.
NOTIFY_CHANNEL = "notifications"
ALL_USERS_PAYLOAD = "*"


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """`title` and `body` are stored verbatim: fill templates with `LocalizedText.format`.

    A repeated `idempotency_key` for the same recipient creates nothing. Set `actor_id` when the
    text names or quotes another user.
    """

    kind: NotificationKind
    title: LocalizedText
    body: LocalizedText
    idempotency_key: str
    target_type: TargetType = TargetType.INBOX
    target_id: UUID | None = None
    actor_id: UUID | None = None


async def notify_user(
    session: AsyncSession, content: NotificationContent, *, user_id: UUID, now: datetime
) -> None:
    await _create_notifications(session, content, user_ids=[user_id], now=now)


async def notify_users(
    session: AsyncSession, content: NotificationContent, *, user_ids: Sequence[UUID], now: datetime
) -> None:
    await _create_notifications(session, content, user_ids=user_ids, now=now)


async def notify_all_users(
    session: AsyncSession, content: NotificationContent, *, now: datetime
) -> None:
    await _create_notifications(session, content, user_ids=[None], now=now)


async def _create_notifications(
    session: AsyncSession,
    content: NotificationContent,
    *,
    user_ids: Sequence[UUID | None],
    now: datetime,
) -> None:
    values = {
        "actor_id": content.actor_id,
        "kind": content.kind,
        "title_en": content.title.en,
        "title_ko": content.title.ko,
        "body_en": content.body.en,
        "body_ko": content.body.ko,
        "target_type": content.target_type,
        "target_id": content.target_id,
        "idempotency_key": content.idempotency_key,
        "created_at": now,
    }
    created = (
        build_insert_per_user(Notification, values, user_ids=user_ids)
        .on_conflict_do_nothing()
        .returning(Notification.user_id)
        .cte()
    )
    payload = func.coalesce(cast(created.c.user_id, Text), ALL_USERS_PAYLOAD)
    await session.execute(select(func.pg_notify(NOTIFY_CHANNEL, payload)))
