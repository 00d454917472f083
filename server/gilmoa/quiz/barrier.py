"""Delays settlement until this API process has stored every answer that arrived in time.

Such an answer can still be waiting for a database connection after the last reveal. Each API
process therefore holds the settlement lock in shared mode over the last questions, and until
its pending answers have committed. PostgreSQL releases the lock of a process that dies.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from sqlalchemy import func, select

from gilmoa.context import AppContext
from gilmoa.quiz.timeline import LAST_QUESTION_INDEX, get_phase

# An arbitrary PostgreSQL advisory lock key, unique within Gilmoa.
SETTLEMENT_LOCK_KEY = 1230
RELEASE_POLL_INTERVAL_S = 0.05


class SettlementBarrier:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self.pending_answer_count = 0
        self.is_held = False

    @contextmanager
    def track_answer(self, arrival_time: datetime) -> Iterator[None]:
        """Count an answer as pending. One that arrives after the last reveal delays nothing."""
        increment = int(_is_last_round(arrival_time))
        self.pending_answer_count += increment
        try:
            yield
        finally:
            self.pending_answer_count -= increment

    async def hold_while_needed(self) -> None:
        if not self._is_needed():
            return
        async with self._context.engine.begin() as connection:
            await connection.execute(select(func.pg_advisory_xact_lock_shared(SETTLEMENT_LOCK_KEY)))
            self.is_held = True
            try:
                # An event cannot replace the poll: the condition depends on the injected clock.
                while self._is_needed():  # noqa: ASYNC110
                    await asyncio.sleep(RELEASE_POLL_INTERVAL_S)
            finally:
                self.is_held = False

    def _is_needed(self) -> bool:
        now = self._context.dependencies.clock.now()
        return self.pending_answer_count > 0 or _is_last_round(now)


def _is_last_round(instant: datetime) -> bool:
    """Return True from the reveal before the last question until the last reveal."""
    return get_phase(instant).revealed_count == LAST_QUESTION_INDEX
