"""Builds the public state. Nothing here depends on the answers to an open question."""

from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.quiz.models import Quiz, QuizEntry, QuizQuestion
from gilmoa.quiz.scheduling import find_quiz_by_date, list_quizzes
from gilmoa.quiz.schemas import (
    QuizQuestionResponse,
    QuizResponse,
    QuizResultResponse,
    QuizState,
    QuizSummaryResponse,
)
from gilmoa.quiz.settlement import get_rollover
from gilmoa.quiz.timeline import (
    ANSWER_DURATION,
    OPTION_COUNT,
    QUESTION_COUNT,
    Phase,
    get_open_time,
    get_start_time,
)

# The app schedules a reminder for each.
UPCOMING_QUIZ_LIMIT = 14


@dataclass(frozen=True)
class Tally:
    player_count: int
    # Keyed by (question index, option index), for revealed questions only.
    answer_counts: Counter[tuple[int, int]]


async def load_state(session: AsyncSession, phase: Phase) -> QuizState:
    quiz = await find_quiz_by_date(session, quiz_date=phase.quiz_date)
    tomorrow = phase.quiz_date + timedelta(days=1)
    upcoming_quizzes = await list_quizzes(session, first_date=tomorrow, limit=UPCOMING_QUIZ_LIMIT)
    next_rollover = await get_rollover(session, quiz_date=tomorrow)
    return QuizState(
        quiz=await _load_quiz_response(session, quiz, phase) if quiz else None,
        upcoming_quizzes=[
            _build_summary(upcoming_quiz, rollover=next_rollover if index == 0 else 0)
            for index, upcoming_quiz in enumerate(upcoming_quizzes)
        ],
        phase_ends_at=phase.ends_at,
    )


async def _load_quiz_response(session: AsyncSession, quiz: Quiz, phase: Phase) -> QuizResponse:
    rollover = await get_rollover(session, quiz_date=quiz.date)
    tally = await _load_tally(session, quiz_id=quiz.id, revealed_count=phase.revealed_count)
    revealed_answers = [question.answer for question in quiz.questions[: phase.revealed_count]]
    opened_questions = [
        _build_question(question, tally, phase) for question in quiz.questions[: phase.opened_count]
    ]

    remaining_count = tally.player_count
    if revealed_answers:
        remaining_count = tally.answer_counts[phase.revealed_count - 1, revealed_answers[-1]]

    result = None
    if phase.name == "ended" and quiz.settled_at is not None:
        result = QuizResultResponse(
            winner_count=quiz.winner_count, prize_share=quiz.prize_share, questions=opened_questions
        )

    return QuizResponse(
        **_build_summary(quiz, rollover=rollover).model_dump(),
        phase=phase.name,
        question_count=QUESTION_COUNT,
        player_count=tally.player_count,
        remaining_count=remaining_count,
        revealed_answers=revealed_answers,
        question=opened_questions[-1] if phase.name in ("question", "reveal") else None,
        result=result,
    )


async def _load_tally(session: AsyncSession, *, quiz_id: UUID, revealed_count: int) -> Tally:
    # An entry ends at its first wrong answer, so there are at most 41 distinct arrays.
    rows = await session.execute(
        select(QuizEntry.answers, func.count())
        .where(QuizEntry.quiz_id == quiz_id)
        .group_by(QuizEntry.answers)
    )
    player_count = 0
    answer_counts: Counter[tuple[int, int]] = Counter()
    for answers, entry_count in rows:
        player_count += entry_count
        for question_index, option_index in enumerate(answers[:revealed_count]):
            answer_counts[question_index, option_index] += entry_count
    return Tally(player_count, answer_counts)


def _build_summary(quiz: Quiz, *, rollover: int) -> QuizSummaryResponse:
    return QuizSummaryResponse(
        id=quiz.id,
        theme=quiz.theme,
        starts_at=get_start_time(quiz.date),
        ends_at=get_open_time(quiz.date, QUESTION_COUNT),
        prize_pool=quiz.prize_pool + rollover,
        rollover=rollover,
    )


def _build_question(question: QuizQuestion, tally: Tally, phase: Phase) -> QuizQuestionResponse:
    opens_at = get_open_time(phase.quiz_date, question.index)
    answer_counts = [tally.answer_counts[question.index, option] for option in range(OPTION_COUNT)]
    return QuizQuestionResponse(
        index=question.index,
        text=question.text,
        options=question.options,
        opens_at=opens_at,
        closes_at=opens_at + ANSWER_DURATION,
        answer_counts=answer_counts if question.index < phase.revealed_count else None,
    )
