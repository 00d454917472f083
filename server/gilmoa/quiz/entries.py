"""Joining and answering. `now` is the time at which the request arrived."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, Integer, bindparam, cast, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from gilmoa.auth.sessions import SESSION_USER_ID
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

# Built once, because building it costs as much CPU as executing it. Of two concurrent answers,
# the second waits for the row lock and then fails the condition on `answers`.
APPEND_ANSWER = (
    update(QuizEntry)
    .where(
        bindparam("is_open", type_=Boolean),
        QuizEntry.quiz_id == bindparam("answered_quiz_id"),
        QuizQuestion.quiz_id == QuizEntry.quiz_id,
        QuizQuestion.index == bindparam("question_index"),
        QuizEntry.survived_to == QuizQuestion.index,
        func.cardinality(QuizEntry.answers) == QuizQuestion.index,
        Quiz.id == QuizEntry.quiz_id,
        Quiz.date == bindparam("today"),
        Quiz.settled_at.is_(None),
    )
    .values(
        answers=func.array_append(QuizEntry.answers, bindparam("option_index", type_=Integer)),
        survived_to=QuizEntry.survived_to
        + cast(QuizQuestion.answer == bindparam("option_index", type_=Integer), Integer),
    )
    .returning(QuizEntry.answers)
)
APPEND_FOR_USER = APPEND_ANSWER.where(QuizEntry.user_id == bindparam("player_id"))
APPEND_FOR_SESSION = APPEND_ANSWER.where(QuizEntry.user_id == SESSION_USER_ID)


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
    session: AsyncSession, answer: QuizAnswerRequest, *, quiz_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Store a remaining player's first answer to the open question, and ignore any other."""
    parameters = _build_append_parameters(answer, quiz_id=quiz_id, now=now)
    connection = await session.connection()
    await connection.execute(APPEND_FOR_USER, parameters | {"player_id": user_id})


async def append_session_answer(
    engine: AsyncEngine,
    answer: QuizAnswerRequest,
    *,
    quiz_id: UUID,
    session_id: UUID,
    now: datetime,
) -> list[int] | None:
    """Authenticate, append and commit in one round trip.

    Return all of the player's answers, or None if nothing was stored.
    """
    parameters = _build_append_parameters(answer, quiz_id=quiz_id, now=now)
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        answers: list[int] | None = await connection.scalar(
            APPEND_FOR_SESSION, parameters | {"session_id": session_id, "now": now}
        )
    return answers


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


def _build_append_parameters(
    answer: QuizAnswerRequest, *, quiz_id: UUID, now: datetime
) -> dict[str, object]:
    phase = get_phase(now)
    return {
        "answered_quiz_id": quiz_id,
        "question_index": answer.question_index,
        "option_index": answer.option_index,
        "today": phase.quiz_date,
        "is_open": phase.is_question_open(answer.question_index),
    }
