from datetime import datetime

from gilmoa.context import AppContext
from gilmoa.quiz.settlement import settle_due_quizzes


async def settle_quizzes(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await settle_due_quizzes(session, now=now)
