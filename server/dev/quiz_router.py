"""Starts a quiz at any time of day."""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from dev.clock_control import move_clock
from dev.fakes import AdjustableClock
from dev.seed.quiz import ensure_sample_quiz, join_sample_players, localize_sample_quiz
from gilmoa.clock import get_seoul_date
from gilmoa.dependencies import Context, Now
from gilmoa.localization import Language
from gilmoa.quiz.scheduling import has_started
from gilmoa.quiz.timeline import get_start_time
from gilmoa.schemas import ApiModel


class QuizStartRequest(ApiModel):
    lead_time_s: int = Field(default=10, ge=1, le=3600)
    has_sample_players: bool = True
    language: Language = "en"


class QuizStartResponse(ApiModel):
    now: datetime
    quiz_id: UUID
    starts_at: datetime
    answers: list[int]


def create_quiz_router(*, clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/quiz")

    @router.post("/start")
    async def start_quiz(body: QuizStartRequest, now: Now, context: Context) -> QuizStartResponse:
        """Move the clock to `leadTimeS` before the next 12:30."""
        quiz_date = get_seoul_date(now)
        if has_started(quiz_date, now=now):
            quiz_date += timedelta(days=1)
        starts_at = get_start_time(quiz_date)
        lobby_time = starts_at - timedelta(seconds=body.lead_time_s)

        async with context.session_factory.begin() as session:
            quiz = await ensure_sample_quiz(session, quiz_date=quiz_date)
            await localize_sample_quiz(session, quiz, language=body.language, now=lobby_time)
            if body.has_sample_players:
                await join_sample_players(session, quiz_id=quiz.id, now=lobby_time)
        await move_clock(context, clock, instant=lobby_time)
        return QuizStartResponse(
            now=clock.now(),
            quiz_id=quiz.id,
            starts_at=starts_at,
            answers=[question.answer for question in quiz.questions],
        )

    return router
