"""What an operator does with quizzes. A quiz is locked from its start time."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from gilmoa.errors import NotFoundError
from gilmoa.quiz.errors import DateTakenError, QuizLockedError, StartTimePassedError
from gilmoa.quiz.models import Quiz, QuizEntry, QuizQuestion
from gilmoa.quiz.schemas import QuizDraft
from gilmoa.quiz.timeline import get_start_time


def has_started(quiz_date: date, *, now: datetime) -> bool:
    return now >= get_start_time(quiz_date)


async def find_quiz_by_date(session: AsyncSession, *, quiz_date: date) -> Quiz | None:
    return await session.scalar(
        select(Quiz).where(Quiz.date == quiz_date).options(selectinload(Quiz.questions))
    )


async def get_quiz(session: AsyncSession, *, quiz_id: UUID) -> Quiz:
    quiz = await session.scalar(
        select(Quiz).where(Quiz.id == quiz_id).options(selectinload(Quiz.questions))
    )
    if quiz is None:
        raise NotFoundError
    return quiz


async def list_quizzes(session: AsyncSession, *, first_date: date, limit: int) -> Sequence[Quiz]:
    """Return the quizzes from `first_date` in date order, without their questions."""
    quizzes = await session.scalars(
        select(Quiz).where(Quiz.date >= first_date).order_by(Quiz.date).limit(limit)
    )
    return quizzes.all()


async def schedule_quiz(session: AsyncSession, draft: QuizDraft, *, now: datetime) -> Quiz:
    quiz = Quiz()
    await _save_draft(session, quiz, draft, now=now)
    return quiz


async def update_quiz(
    session: AsyncSession, draft: QuizDraft, *, quiz_id: UUID, now: datetime
) -> Quiz:
    """Replace the quiz's content. A change of date removes its entries."""
    quiz = await _get_editable_quiz(session, quiz_id=quiz_id, now=now)
    is_date_changed = draft.date != quiz.date
    await _save_draft(session, quiz, draft, now=now)
    if is_date_changed:
        await session.execute(delete(QuizEntry).where(QuizEntry.quiz_id == quiz_id))
    return quiz


async def delete_quiz(session: AsyncSession, *, quiz_id: UUID, now: datetime) -> None:
    await session.delete(await _get_editable_quiz(session, quiz_id=quiz_id, now=now))
    await session.flush()


async def _get_editable_quiz(session: AsyncSession, *, quiz_id: UUID, now: datetime) -> Quiz:
    quiz = await get_quiz(session, quiz_id=quiz_id)
    if has_started(quiz.date, now=now):
        raise QuizLockedError
    return quiz


async def _save_draft(
    session: AsyncSession, quiz: Quiz, draft: QuizDraft, *, now: datetime
) -> None:
    if has_started(draft.date, now=now):
        raise StartTimePassedError(date=draft.date)
    try:
        # The savepoint keeps the caller's transaction usable after a duplicate date.
        async with session.begin_nested():
            quiz.date = draft.date
            quiz.theme = draft.theme
            quiz.prize_pool = draft.prize_pool
            quiz.questions = [
                QuizQuestion(index=index, **question.model_dump())
                for index, question in enumerate(draft.questions)
            ]
            session.add(quiz)
    except IntegrityError:
        raise DateTakenError(date=draft.date) from None
