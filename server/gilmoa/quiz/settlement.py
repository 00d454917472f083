"""Pays the survivors of each completed quiz, or rolls its pool over."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.ledger.bulk import credit_points_to_users
from gilmoa.ledger.models import PointEntryKind
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_users
from gilmoa.quiz.barrier import SETTLEMENT_LOCK_KEY
from gilmoa.quiz.models import Quiz, QuizEntry
from gilmoa.quiz.timeline import QUESTION_COUNT, get_last_completed_date

WINNER_TITLE = LocalizedText(en="You won the quiz!", ko="퀴즈에서 우승했어요!")
WINNER_BODY = LocalizedText(
    en="You got every “{theme}” question right and won {prize_share:,} P.",
    ko="‘{theme}’ 퀴즈를 모두 맞혀 {prize_share:,} P를 받았어요.",
)


async def get_rollover(session: AsyncSession, *, quiz_date: date) -> int:
    """Return the unclaimed pool of the last quiz before `quiz_date`."""
    unclaimed_pool = await session.scalar(
        select(Quiz.unclaimed_pool).where(Quiz.date < quiz_date).order_by(Quiz.date.desc()).limit(1)
    )
    return unclaimed_pool or 0


async def settle_due_quizzes(session: AsyncSession, *, now: datetime) -> None:
    """Settle in date order, so that a rollover passes through several missed days."""
    is_due = Quiz.settled_at.is_(None) & (Quiz.date <= get_last_completed_date(now))
    if not await session.scalar(select(exists().where(is_due))):
        return
    # Waits for other workers, and for API processes that still store on-time answers.
    await session.execute(select(func.pg_advisory_xact_lock(SETTLEMENT_LOCK_KEY)))
    for quiz in await session.scalars(select(Quiz).where(is_due).order_by(Quiz.date)):
        await _settle_quiz(session, quiz, now=now)


async def _settle_quiz(session: AsyncSession, quiz: Quiz, *, now: datetime) -> None:
    total_pool = quiz.prize_pool + await get_rollover(session, quiz_date=quiz.date)
    winner_ids = list(
        await session.scalars(
            select(QuizEntry.user_id).where(
                QuizEntry.quiz_id == quiz.id, QuizEntry.survived_to == QUESTION_COUNT
            )
        )
    )
    quiz.settled_at = now
    quiz.winner_count = len(winner_ids)
    if winner_ids:
        quiz.prize_share = total_pool // len(winner_ids)
    else:
        quiz.unclaimed_pool = total_pool
    if quiz.prize_share > 0:
        await _pay_winners(session, quiz, winner_ids=winner_ids, now=now)


async def _pay_winners(
    session: AsyncSession, quiz: Quiz, *, winner_ids: Sequence[UUID], now: datetime
) -> None:
    idempotency_key = f"quiz:{quiz.id}"
    credited_user_ids = await credit_points_to_users(
        session,
        user_ids=winner_ids,
        kind=PointEntryKind.QUIZ_PRIZE,
        amount=quiz.prize_share,
        idempotency_key=idempotency_key,
        ref_id=quiz.id,
        label=quiz.theme,
        now=now,
    )
    content = NotificationContent(
        kind=NotificationKind.QUIZ,
        title=WINNER_TITLE,
        body=WINNER_BODY.format(theme=quiz.theme, prize_share=quiz.prize_share),
        idempotency_key=idempotency_key,
        target_type=TargetType.POINT_HISTORY,
    )
    await notify_users(session, content, user_ids=credited_user_ids, now=now)
