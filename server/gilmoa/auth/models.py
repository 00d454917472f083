from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base, UserId


class PhoneVerification(Base):
    """The current SMS code of a number, and its wrong-code count across codes."""

    __tablename__ = "phone_verifications"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime]
    wrong_code_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class SmsRequest(Base):
    """One requested code, kept for the rate limits."""

    __tablename__ = "sms_requests"
    __table_args__ = (
        Index(None, "phone_hash", "created_at"),
        Index(None, "address_hash", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone_hash: Mapped[str]
    address_hash: Mapped[str]
    created_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    last_used_at: Mapped[datetime]
