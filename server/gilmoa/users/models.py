from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base


class Grade(StrEnum):
    A = "A"
    B = "B"
    C = "C"
    D = "D"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("points_balance >= 0", name="points_balance_not_negative"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str] = mapped_column(unique=True)
    nickname: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    invited_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The sum of the user's ledger entries. Only gilmoa.ledger changes it.
    points_balance: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
