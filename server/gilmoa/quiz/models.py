import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Integer, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gilmoa.database import Base, UserId


class Quiz(Base):
    __tablename__ = "quizzes"
    __table_args__ = (
        Index("ix_quizzes_unsettled_date", "date", postgresql_where=text("settled_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    date: Mapped[dt.date] = mapped_column(unique=True)
    theme: Mapped[str]
    # The operator's amount, without the rollover.
    prize_pool: Mapped[int]

    # Settlement writes the remaining columns.
    settled_at: Mapped[dt.datetime | None]
    winner_count: Mapped[int] = mapped_column(default=0)
    prize_share: Mapped[int] = mapped_column(default=0)
    # The whole pool if nobody survived. It is the rollover of the next quiz by date.
    unclaimed_pool: Mapped[int] = mapped_column(default=0)

    questions: Mapped[list["QuizQuestion"]] = relationship(
        order_by="QuizQuestion.index",
        lazy="raise",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )


class QuizQuestion(Base):
    __tablename__ = "quiz_questions"

    quiz_id: Mapped[UUID] = mapped_column(
        ForeignKey("quizzes.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The index of the right option.
    answer: Mapped[int]


class QuizEntry(Base):
    __tablename__ = "quiz_entries"

    quiz_id: Mapped[UUID] = mapped_column(
        ForeignKey("quizzes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # The chosen option of each answered question, in order.
    answers: Mapped[list[int]] = mapped_column(ARRAY(Integer, zero_indexes=True), default=list)
    # The number of right answers. It includes the open question, so no response may expose it.
    survived_to: Mapped[int] = mapped_column(default=0)
