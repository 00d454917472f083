from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base, UserId


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (CheckConstraint("start_at < end_at", name="start_before_end"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    description: Mapped[str]
    start_at: Mapped[datetime]
    # Exclusive.
    end_at: Mapped[datetime] = mapped_column(index=True)
    reward_points: Mapped[int]
    # In the format of gilmoa.events.rule.
    rule: Mapped[str]
    announced_at: Mapped[datetime | None]


class EventClaim(Base):
    __tablename__ = "event_claims"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True, index=True)
    # The amount paid, which a later edit of the event does not change.
    reward_points: Mapped[int]
    claimed_at: Mapped[datetime]
