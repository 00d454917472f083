"""Sample quizzes for today and tomorrow, and the sample members who play them."""

import json
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.context import SeedContext
from dev.seed.users import MEMBER_PHONES
from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.context import AppContext
from gilmoa.localization import Language
from gilmoa.quiz.answers import append_answer
from gilmoa.quiz.entries import join_quiz
from gilmoa.quiz.models import Quiz
from gilmoa.quiz.scheduling import find_quiz_by_date, schedule_quiz, update_quiz
from gilmoa.quiz.schemas import QuizAnswerRequest, QuizDraft
from gilmoa.quiz.timeline import OPTION_COUNT, get_phase
from gilmoa.users.models import User
from gilmoa.users.phone import normalize_phone

SAMPLES_BY_LANGUAGE = json.loads(Path(__file__).with_name("quizzes.json").read_bytes())
SAMPLE_PRIZE_POOL = 50_000
# The index of the question that each sample member gets wrong. The other members win.
MISTAKE_INDEX_BY_MEMBER_INDEX = {0: 1, 1: 3, 2: 4, 3: 7}


def build_sample_draft(quiz_date: date, language: Language) -> QuizDraft:
    samples = SAMPLES_BY_LANGUAGE[language]
    sample = samples[quiz_date.toordinal() % len(samples)]
    return QuizDraft(date=quiz_date, prize_pool=SAMPLE_PRIZE_POOL, **sample)


async def ensure_sample_quiz(session: AsyncSession, *, quiz_date: date) -> Quiz:
    # The scheduler and a clock change can run this at the same time.
    await session.execute(select(func.pg_advisory_xact_lock(quiz_date.toordinal())))
    quiz = await find_quiz_by_date(session, quiz_date=quiz_date)
    # Backdated, so that today also has a quiz when the server first starts after 12:30.
    return quiz or await schedule_quiz(
        session, build_sample_draft(quiz_date, "en"), now=get_seoul_day_start(quiz_date)
    )


async def localize_sample_quiz(
    session: AsyncSession, quiz: Quiz, *, language: Language, now: datetime
) -> None:
    """Replace the English sample with the one in `language`. An operator's quiz is kept."""
    if language != "en" and quiz.theme == build_sample_draft(quiz.date, "en").theme:
        draft = build_sample_draft(quiz.date, language)
        await update_quiz(session, draft, quiz_id=quiz.id, now=now)


async def seed_quizzes(context: SeedContext) -> None:
    await _ensure_current_quizzes(context.session, now=context.now)


async def schedule_sample_quizzes(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await _ensure_current_quizzes(session, now=now)


async def join_sample_players(session: AsyncSession, *, quiz_id: UUID, now: datetime) -> None:
    for user_id in await _list_member_ids(session):
        await join_quiz(session, quiz_id=quiz_id, user_id=user_id, now=now)


async def answer_as_sample_players(context: AppContext, now: datetime) -> None:
    """Answer the open question for each sample member who joined and is still in."""
    phase = get_phase(now)
    if phase.name != "question":
        return
    async with context.session_factory.begin() as session:
        quiz = await ensure_sample_quiz(session, quiz_date=phase.quiz_date)
        question = quiz.questions[phase.opened_count - 1]
        connection = await session.connection()
        for member_index, user_id in enumerate(await _list_member_ids(session)):
            is_mistake = MISTAKE_INDEX_BY_MEMBER_INDEX.get(member_index) == question.index
            answer = QuizAnswerRequest(
                question_index=question.index,
                option_index=(question.answer + is_mistake) % OPTION_COUNT,
            )
            await append_answer(connection, answer, quiz_id=quiz.id, user_id=user_id, now=now)


async def _ensure_current_quizzes(session: AsyncSession, *, now: datetime) -> None:
    today = get_seoul_date(now)
    for quiz_date in (today, today + timedelta(days=1)):
        await ensure_sample_quiz(session, quiz_date=quiz_date)


async def _list_member_ids(session: AsyncSession) -> Sequence[UUID]:
    phones = [normalize_phone(phone) for phone in MEMBER_PHONES]
    user_ids = await session.scalars(
        select(User.id).where(User.phone.in_(phones)).order_by(User.phone)
    )
    return user_ids.all()
