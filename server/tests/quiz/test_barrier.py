import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import text

from gilmoa.quiz.jobs import settle_quizzes

LOCK_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database"
    " WHERE locktype = 'advisory' AND granted = :is_granted AND datname = current_database()"
)


@pytest.fixture
def barrier(app):
    return app.state.quiz_runtime.barrier


async def wait_for_lock(context, *, is_granted):
    async with asyncio.timeout(20), context.engine.connect() as connection:
        while not await connection.scalar(LOCK_COUNT_QUERY, {"is_granted": is_granted}):  # noqa: ASYNC110
            await asyncio.sleep(0.01)


async def wait_for_pending_answer(barrier):
    async with asyncio.timeout(20):
        while not barrier.pending_answers:  # noqa: ASYNC110
            await asyncio.sleep(0.01)


async def test_settlement_waits_for_an_on_time_answer_without_a_connection(
    app, barrier, quiz, account, worker_context, clock
):
    engine = app.state.quiz_runtime.answer_engine
    await quiz.answer_correctly([account], question_count=9)
    quiz.set_elapsed(145.999)
    await wait_for_lock(worker_context, is_granted=True)

    async with AsyncExitStack() as pool_connections:
        while engine.pool.checkedout() < engine.pool.size():
            await pool_connections.enter_async_context(engine.connect())
        answering = asyncio.create_task(quiz.answer(account, 9))
        await wait_for_pending_answer(barrier)
        quiz.set_elapsed(200)
        settling = asyncio.create_task(settle_quizzes(worker_context, clock.now()))
        await wait_for_lock(worker_context, is_granted=False)
    await asyncio.gather(answering, settling)

    assert await account.get_balance() == 1000


async def test_frozen_process_does_not_block_settlement(
    barrier, quiz, account, worker_context, monkeypatch
):
    monkeypatch.setattr("gilmoa.quiz.barrier.MAX_HOLD_DURATION", "1s")

    with barrier.track_answer():
        await quiz.answer_correctly([account], question_count=9)
        quiz.set_elapsed(135)
        await wait_for_lock(worker_context, is_granted=True)
        await quiz.answer(account, 9)
        await asyncio.wait_for(quiz.finish(), timeout=20)

    assert await account.get_balance() == 1000
