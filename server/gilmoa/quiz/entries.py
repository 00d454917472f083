"""A user's entry in a quiz. `now` is the time at which the request arrived."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_date
from gilmoa.errors import NotFoundError
from gilmoa.quiz.errors import EntryClosedError, EntryNotOpenError
from gilmoa.quiz.models import Quiz, QuizEntry
from gilmoa.quiz.timeline import get_entry_close_time


async def find_answers(session: AsyncSession, *, quiz_id: UUID, user_id: UUID) -> list[int] | None:
    """Return the user's answers, or None if the user has not joined."""
    return await session.scalar(
        select(QuizEntry.answers).where(QuizEntry.quiz_id == quiz_id, QuizEntry.user_id == user_id)
    )


async def join_quiz(
    session: AsyncSession, *, quiz_id: UUID, user_id: UUID, now: datetime
) -> list[int]:
    """Create the user's entry unless it exists, and return its answers."""
    answers = await find_answers(session, quiz_id=quiz_id, user_id=user_id)
    if answers is not None:
        return answers

    quiz_date = await session.scalar(select(Quiz.date).where(Quiz.id == quiz_id))
    if quiz_date is None:
        raise NotFoundError
    if quiz_date > get_seoul_date(now):
        raise EntryNotOpenError
    if now >= get_entry_close_time(quiz_date):
        raise EntryClosedError
    await session.execute(
        insert(QuizEntry).values(quiz_id=quiz_id, user_id=user_id).on_conflict_do_nothing()
    )
    return []
