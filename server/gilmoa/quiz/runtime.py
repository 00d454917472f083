"""The quiz's background tasks in an API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, FastAPI
from starlette.requests import HTTPConnection

from gilmoa.quiz.barrier import SettlementBarrier
from gilmoa.quiz.feed import QuizFeed

logger = logging.getLogger(__name__)

# The tasks poll the clock instead of sleeping until the next phase, because a clock can jump.
POLL_INTERVAL_S = 0.05
ERROR_RETRY_DELAY_S = 1.0


@dataclass(frozen=True)
class QuizRuntime:
    feed: QuizFeed
    barrier: SettlementBarrier


async def get_runtime(connection: HTTPConnection) -> QuizRuntime:
    runtime: QuizRuntime = connection.app.state.quiz_runtime
    return runtime


Runtime = Annotated[QuizRuntime, Depends(get_runtime)]


@asynccontextmanager
async def run_quiz_tasks(app: FastAPI) -> AsyncIterator[None]:
    runtime = QuizRuntime(QuizFeed(app.state.context), SettlementBarrier(app.state.context))
    app.state.quiz_runtime = runtime
    tasks = [
        asyncio.create_task(_repeat_forever(step))
        for step in (runtime.feed.publish_changes, runtime.barrier.hold_during_last_round)
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


async def _repeat_forever(step: Callable[[], Awaitable[None]]) -> None:
    while True:
        try:
            await step()
        except Exception:
            logger.exception("Quiz task %s failed and will be retried", step.__name__)
            await asyncio.sleep(ERROR_RETRY_DELAY_S)
        await asyncio.sleep(POLL_INTERVAL_S)
