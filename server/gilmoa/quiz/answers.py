"""Stores answers, which all players send within the same seconds.

The statements are built once, because building one costs as much CPU as executing it.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, Integer, Uuid, bindparam, cast, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from gilmoa.auth.sessions import SESSION_USER_ID
from gilmoa.errors import NotFoundError
from gilmoa.quiz.errors import (
    AnswerTooLateError,
    EliminatedError,
    EntryClosedError,
    QuestionNotOpenError,
)
from gilmoa.quiz.models import Quiz, QuizEntry, QuizQuestion
from gilmoa.quiz.schemas import QuizAnswerRequest
from gilmoa.quiz.timeline import get_open_time, get_phase
from gilmoa.users.errors import UnauthenticatedError

ANSWERED_QUIZ_ID = bindparam("answered_quiz_id", type_=Uuid)
PLAYER_ID = bindparam("player_id", type_=Uuid)
OPTION_INDEX = bindparam("option_index", type_=Integer)
IS_QUESTION_OPEN = (
    bindparam("is_open_today", type_=Boolean)
    & (Quiz.id == ANSWERED_QUIZ_ID)
    & (Quiz.date == bindparam("today"))
    & Quiz.settled_at.is_(None)
)

# Of two concurrent answers, the second waits for the row lock and then fails the condition on
# `answers`.
APPEND_ANSWER = (
    update(QuizEntry)
    .where(
        IS_QUESTION_OPEN,
        QuizQuestion.quiz_id == Quiz.id,
        QuizQuestion.index == bindparam("question_index"),
        QuizEntry.quiz_id == Quiz.id,
        QuizEntry.survived_to == QuizQuestion.index,
        func.cardinality(QuizEntry.answers) == QuizQuestion.index,
    )
    .values(
        answers=func.array_append(QuizEntry.answers, OPTION_INDEX),
        survived_to=QuizEntry.survived_to + cast(QuizQuestion.answer == OPTION_INDEX, Integer),
    )
    .returning(QuizEntry.answers)
)
APPEND_FOR_SESSION = APPEND_ANSWER.where(QuizEntry.user_id == SESSION_USER_ID)
APPEND_FOR_PLAYER = APPEND_ANSWER.where(QuizEntry.user_id == PLAYER_ID)
INSERT_ENTRY = (
    insert(QuizEntry)
    .from_select(["quiz_id", "user_id"], select(Quiz.id, PLAYER_ID).where(IS_QUESTION_OPEN))
    .on_conflict_do_nothing()
)
SELECT_PLAYER_ID = select(SESSION_USER_ID)
SELECT_ENTRY = (
    select(Quiz.date, QuizEntry.answers, QuizEntry.survived_to)
    .outerjoin(QuizEntry, (QuizEntry.quiz_id == Quiz.id) & (QuizEntry.user_id == PLAYER_ID))
    .where(Quiz.id == ANSWERED_QUIZ_ID)
)


async def submit_answer(
    autocommit_engine: AsyncEngine,
    answer: QuizAnswerRequest,
    *,
    quiz_id: UUID,
    session_id: UUID,
    now: datetime,
) -> list[int]:
    """Return the player's answers, or raise the reason why `answer` does not count.

    `now` is the arrival time. An answer to the first question also joins. A repeated answer
    changes nothing.
    """
    parameters = _build_parameters(answer, quiz_id=quiz_id, now=now) | {"session_id": session_id}
    async with autocommit_engine.connect() as connection:
        # The usual answer is authenticated, stored and committed in this one round trip.
        answers: list[int] | None = await connection.scalar(APPEND_FOR_SESSION, parameters)
        if answers is not None:
            return answers

        user_id = await connection.scalar(SELECT_PLAYER_ID, parameters)
        if user_id is None:
            raise UnauthenticatedError
        if answer.question_index == 0:
            await connection.execute(INSERT_ENTRY, parameters | {"player_id": user_id})
            await append_answer(connection, answer, quiz_id=quiz_id, user_id=user_id, now=now)
        return await _get_stored_answers(
            connection, answer, quiz_id=quiz_id, user_id=user_id, now=now
        )


async def append_answer(
    connection: AsyncConnection,
    answer: QuizAnswerRequest,
    *,
    quiz_id: UUID,
    user_id: UUID,
    now: datetime,
) -> None:
    """Store a remaining player's first answer to the open question, and ignore any other."""
    parameters = _build_parameters(answer, quiz_id=quiz_id, now=now) | {"player_id": user_id}
    await connection.execute(APPEND_FOR_PLAYER, parameters)


async def _get_stored_answers(
    connection: AsyncConnection,
    answer: QuizAnswerRequest,
    *,
    quiz_id: UUID,
    user_id: UUID,
    now: datetime,
) -> list[int]:
    """Return the player's answers if one is for `answer.question_index`, or raise why none is."""
    rows = await connection.execute(
        SELECT_ENTRY, {"answered_quiz_id": quiz_id, "player_id": user_id}
    )
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError
    quiz_date, answers, survived_to = row
    if now < get_open_time(quiz_date, answer.question_index):
        raise QuestionNotOpenError
    if answers is None:
        raise EntryClosedError
    if len(answers) > answer.question_index:
        return answers
    # `survived_to` covers only earlier questions here, and those are revealed.
    raise AnswerTooLateError if survived_to == answer.question_index else EliminatedError


def _build_parameters(
    answer: QuizAnswerRequest, *, quiz_id: UUID, now: datetime
) -> dict[str, object]:
    phase = get_phase(now)
    return {
        "answered_quiz_id": quiz_id,
        "question_index": answer.question_index,
        "option_index": answer.option_index,
        "now": now,
        "today": phase.quiz_date,
        "is_open_today": phase.is_question_open(answer.question_index),
    }
