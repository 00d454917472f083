"""The quiz's resources and background tasks in an API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, FastAPI
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.requests import HTTPConnection

from gilmoa.clock import Clock
from gilmoa.context import AppContext
from gilmoa.database import create_autocommit_engine
from gilmoa.quiz.barrier import SettlementBarrier
from gilmoa.quiz.feed import QuizFeed

logger = logging.getLogger(__name__)

# The tasks poll the clock instead of sleeping until the next phase, because a clock can jump.
POLL_INTERVAL_S = 0.05
ERROR_RETRY_DELAY_S = 1.0
ANSWER_POOL_SIZE = 10


@dataclass(frozen=True)
class QuizRuntime:
    clock: Clock
    # A pool of its own, so that answers and the load of the next phase do not queue together.
    answer_engine: AsyncEngine
    feed: QuizFeed
    barrier: SettlementBarrier


async def get_runtime(connection: HTTPConnection) -> QuizRuntime:
    runtime: QuizRuntime = connection.app.state.quiz_runtime
    return runtime


Runtime = Annotated[QuizRuntime, Depends(get_runtime)]


@asynccontextmanager
async def run_quiz_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    runtime = QuizRuntime(
        clock=context.dependencies.clock,
        answer_engine=create_autocommit_engine(context.settings, pool_size=ANSWER_POOL_SIZE),
        feed=QuizFeed(context),
        barrier=SettlementBarrier(context),
    )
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
        await runtime.answer_engine.dispose()


async def _repeat_forever(step: Callable[[], Awaitable[None]]) -> None:
    while True:
        try:
            await step()
        except Exception:
            logger.exception("Quiz task %s failed and will be retried", step.__name__)
            await asyncio.sleep(ERROR_RETRY_DELAY_S)
        await asyncio.sleep(POLL_INTERVAL_S)
