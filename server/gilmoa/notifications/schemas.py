from datetime import datetime
from uuid import UUID

from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.schemas import ApiModel


class NotificationTarget(ApiModel):
    type: TargetType
    id: UUID | None


class NotificationResponse(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    target: NotificationTarget
    is_read: bool
    created_at: datetime


class AlertList(ApiModel):
    """Every notification that may raise an alert now, oldest first. Also the socket's message."""

    items: list[NotificationResponse]


class UnreadCount(ApiModel):
    unread_count: int


class NotificationPreferences(ApiModel):
    is_event_news_enabled: bool
