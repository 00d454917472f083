from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gilmoa.database import Base, UserId
from gilmoa.users.models import User


class Invitation(Base):
    """A sign-up with an invite code."""

    __tablename__ = "invitations"
    __table_args__ = (Index(None, "inviter_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    inviter_id: Mapped[UserId]
    # Null after the friend has deleted their account; the inviter keeps the bonus.
    friend_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    # Paid to each side; 0 for a previously used phone number.
    bonus_points: Mapped[int]
    created_at: Mapped[datetime]

    friend: Mapped[User] = relationship(foreign_keys=[friend_id], lazy="raise")


class UsedPhone(Base):
    """The keyed hash of a number that has had an account. It outlives the account."""

    __tablename__ = "used_phones"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
