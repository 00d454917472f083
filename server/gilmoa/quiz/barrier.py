"""Delays settlement until this API process has stored every answer that arrived in time.

Such an answer can still be waiting for a database connection after the last reveal. Settlement
takes the lock exclusively, so it starts once every API process has released its shared hold.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select

from gilmoa.context import AppContext
from gilmoa.quiz.timeline import LAST_QUESTION_INDEX, get_phase

# An arbitrary PostgreSQL advisory lock key, unique within Gilmoa.
SETTLEMENT_LOCK_KEY = 1230
# Frees the lock of a frozen or unreachable process. It exceeds the last round (15 s) plus the
# pool timeout (30 s).
MAX_HOLD_DURATION = "60s"
CLOCK_POLL_INTERVAL_S = 0.05


class SettlementBarrier:
    def __init__(self, context: AppContext) -> None:
        self._engine = context.engine
        self._clock = context.dependencies.clock
        self.pending_answers: set[asyncio.Event] = set()

    @contextmanager
    def track_answer(self) -> Iterator[None]:
        finished = asyncio.Event()
        self.pending_answers.add(finished)
        try:
            yield
        finally:
            self.pending_answers.remove(finished)
            finished.set()

    async def hold_during_last_round(self) -> None:
        if not self._is_last_round():
            return
        async with self._engine.begin() as connection:
            await connection.execute(
                select(
                    func.set_config("idle_in_transaction_session_timeout", MAX_HOLD_DURATION, True),
                    func.pg_advisory_xact_lock_shared(SETTLEMENT_LOCK_KEY),
                )
            )
            while self._is_last_round():  # noqa: ASYNC110
                await asyncio.sleep(CLOCK_POLL_INTERVAL_S)
            # A copy, because an answer that arrives from here on is late and delays nothing.
            for finished in self.pending_answers.copy():
                await finished.wait()

    def _is_last_round(self) -> bool:
        """Return True from the reveal before the last question until the last reveal."""
        return get_phase(self._clock.now()).revealed_count == LAST_QUESTION_INDEX
