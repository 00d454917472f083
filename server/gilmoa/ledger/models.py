from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base, UserId


class PointReason(StrEnum):
    TRIP = "trip"
    BONUS = "bonus"
    QUIZ = "quiz"
    COMMUNITY = "community"
    INVITE = "invite"
    EVENT = "event"
    REDEEM = "redeem"
    REVERSAL = "reversal"


class PointEntryKind(StrEnum):
    """Refines the reason, so that the app can word an entry and link to its source."""

    TRIP_BASE = "tripBase"
    GRADE_BONUS = "gradeBonus"
    DISTANCE_BONUS = "distanceBonus"
    TRIP_REVERSAL = "tripReversal"
    QUIZ_PRIZE = "quizPrize"
    POST = "post"
    POST_REVERSAL = "postReversal"
    POST_RESTORATION = "postRestoration"
    COMMENT = "comment"
    COMMENT_REVERSAL = "commentReversal"
    COMMENT_RESTORATION = "commentRestoration"
    INVITER_BONUS = "inviterBonus"
    INVITEE_BONUS = "inviteeBonus"
    EVENT_REWARD = "eventReward"
    REDEMPTION = "redemption"
    REDEMPTION_REFUND = "redemptionRefund"


REASON_BY_KIND = {
    PointEntryKind.TRIP_BASE: PointReason.TRIP,
    PointEntryKind.GRADE_BONUS: PointReason.BONUS,
    PointEntryKind.DISTANCE_BONUS: PointReason.BONUS,
    PointEntryKind.TRIP_REVERSAL: PointReason.REVERSAL,
    PointEntryKind.QUIZ_PRIZE: PointReason.QUIZ,
    PointEntryKind.POST: PointReason.COMMUNITY,
    PointEntryKind.POST_REVERSAL: PointReason.REVERSAL,
    PointEntryKind.POST_RESTORATION: PointReason.COMMUNITY,
    PointEntryKind.COMMENT: PointReason.COMMUNITY,
    PointEntryKind.COMMENT_REVERSAL: PointReason.REVERSAL,
    PointEntryKind.COMMENT_RESTORATION: PointReason.COMMUNITY,
    PointEntryKind.INVITER_BONUS: PointReason.INVITE,
    PointEntryKind.INVITEE_BONUS: PointReason.INVITE,
    PointEntryKind.EVENT_REWARD: PointReason.EVENT,
    PointEntryKind.REDEMPTION: PointReason.REDEEM,
    PointEntryKind.REDEMPTION_REFUND: PointReason.REVERSAL,
}


class PointEntry(Base):
    """An append-only ledger row."""

    __tablename__ = "point_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "created_at", "id"),
        # Debits are rare, so listing them would otherwise scan all of a user's entries.
        Index(
            "ix_point_entries_debits",
            "user_id",
            "created_at",
            "id",
            postgresql_where=text("amount <= 0"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    amount: Mapped[int]
    kind: Mapped[PointEntryKind]
    # The source: a trip, quiz, post (also for comments), event or redemption. Null for invites.
    ref_id: Mapped[UUID | None]
    # The title of the item, event or quiz when the entry was written.
    label: Mapped[str | None]
    idempotency_key: Mapped[str]
    created_at: Mapped[datetime]

    @property
    def reason(self) -> PointReason:
        return REASON_BY_KIND[self.kind]
