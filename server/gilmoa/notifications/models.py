from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base, UserId


class NotificationKind(StrEnum):
    ANNOUNCEMENT = "announcement"
    COMMUNITY = "community"
    COUPON = "coupon"
    # Advertising: it raises an alert only after an opt-in, and not during the quiet hours.
    EVENT = "event"
    INVITE = "invite"
    QUIZ = "quiz"
    SUPPORT = "support"


class TargetType(StrEnum):
    """The screen that a tap opens."""

    INBOX = "inbox"
    INVITE = "invite"
    POINT_HISTORY = "pointHistory"
    QUIZ = "quiz"
    # The following types need the id of their subject; that of a coupon is the redemption's.
    COUPON = "coupon"
    EVENT = "event"
    POST = "post"
    SUPPORT_TICKET = "supportTicket"


class Notification(Base):
    """A message to one user or, when `user_id` is null, to every user registered at the time."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(
            "uq_notifications_announcement_key",
            "idempotency_key",
            unique=True,
            postgresql_where=text("user_id IS NULL"),
        ),
        Index(None, "user_id", "created_at", "id"),
        # For the retention job. With a B-tree, the planner reads all users' rows to sort an inbox.
        Index("ix_notifications_age", "created_at", postgresql_using="brin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The other user whom the text names or quotes. Deleting their account deletes the message.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    title_en: Mapped[str]
    title_ko: Mapped[str]
    body_en: Mapped[str]
    body_ko: Mapped[str]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID | None]
    idempotency_key: Mapped[str]
    created_at: Mapped[datetime]


class NotificationRead(Base):
    __tablename__ = "notification_reads"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class EventNewsConsent(Base):
    """Exists while the user is opted in to alerts of the kind `event`."""

    __tablename__ = "event_news_consents"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
