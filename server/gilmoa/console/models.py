from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class OperatorSession(Base):
    __tablename__ = "operator_sessions"

    # The SHA-256 of the cookie, so that a copy of the database signs nobody in.
    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    operator_id: Mapped[UUID] = mapped_column(
        ForeignKey("operators.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInCounter(Base):
    """Exists for unknown usernames too, so that a lockout does not reveal which are in use."""

    __tablename__ = "operator_sign_in_counters"

    username: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    last_attempt_at: Mapped[datetime]


class FormSubmission(Base):
    """An accepted form and its response, which a repeated submission receives again."""

    __tablename__ = "console_form_submissions"

    digest: Mapped[bytes] = mapped_column(primary_key=True)
    redirect_path: Mapped[str] = mapped_column(default="/")
    notice: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
