"""Joining and answering. `now` is the time at which the request arrived."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, ScalarSelect, cast, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_date
from gilmoa.quiz.errors import (
    AnswerTooLateError,
    EliminatedError,
    EntryClosedError,
    EntryNotOpenError,
    QuestionNotOpenError,
)
from gilmoa.quiz.models import Quiz, QuizEntry, QuizQuestion
from gilmoa.quiz.scheduling import get_quiz
from gilmoa.quiz.schemas import QuizAnswerRequest
from gilmoa.quiz.timeline import get_entry_close_time, get_open_time, get_phase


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

    quiz = await get_quiz(session, quiz_id=quiz_id)
    if quiz.date > get_seoul_date(now):
        raise EntryNotOpenError
    if now >= get_entry_close_time(quiz.date):
        raise EntryClosedError
    await session.execute(
        insert(QuizEntry).values(quiz_id=quiz_id, user_id=user_id).on_conflict_do_nothing()
    )
    return []


async def append_answer(
    session: AsyncSession,
    answer: QuizAnswerRequest,
    *,
    quiz_id: UUID,
    user_id: UUID | ScalarSelect[UUID],
    now: datetime,
) -> list[int] | None:
    """Store a remaining player's first answer to the open question, in one statement.

    Return all of the player's answers, or None if nothing was stored. Of two concurrent calls,
    the second waits for the row lock and then fails the condition on `answers`.
    """
    phase = get_phase(now)
    if not phase.is_question_open(answer.question_index):
        return None
    is_right = QuizQuestion.answer == answer.option_index
    return await session.scalar(
        update(QuizEntry)
        .where(
            QuizEntry.quiz_id == quiz_id,
            QuizEntry.user_id == user_id,
            QuizEntry.survived_to == answer.question_index,
            func.cardinality(QuizEntry.answers) == answer.question_index,
            QuizQuestion.quiz_id == QuizEntry.quiz_id,
            QuizQuestion.index == answer.question_index,
            Quiz.id == QuizEntry.quiz_id,
            Quiz.date == phase.quiz_date,
            Quiz.settled_at.is_(None),
        )
        .values(
            answers=func.array_append(QuizEntry.answers, answer.option_index),
            survived_to=QuizEntry.survived_to + cast(is_right, Integer),
        )
        .returning(QuizEntry.answers)
        .execution_options(synchronize_session=False)
    )


async def submit_answer(
    session: AsyncSession, answer: QuizAnswerRequest, *, quiz_id: UUID, user_id: UUID, now: datetime
) -> list[int]:
    """Return the user's answers, or raise the reason why `answer` does not count.

    An answer to the first question also joins. A repeated answer changes nothing.
    """
    quiz = await get_quiz(session, quiz_id=quiz_id)
    if now < get_open_time(quiz.date, answer.question_index):
        raise QuestionNotOpenError

    await join_quiz(session, quiz_id=quiz_id, user_id=user_id, now=now)
    await append_answer(session, answer, quiz_id=quiz_id, user_id=user_id, now=now)
    answers = await find_answers(session, quiz_id=quiz_id, user_id=user_id) or []
    if len(answers) > answer.question_index:
        return answers

    # Every earlier question is revealed by now, so the reason discloses nothing.
    earlier_answers = [question.answer for question in quiz.questions[: answer.question_index]]
    raise AnswerTooLateError if answers == earlier_answers else EliminatedError
