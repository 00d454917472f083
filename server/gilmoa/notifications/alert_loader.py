"""Loads the alerts of all waiting sockets together, because an announcement wakes every one."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from gilmoa.context import AppContext
from gilmoa.notifications.alerts import AlertsBySessionId, list_alerts_by_session_id
from gilmoa.notifications.models import Notification
from gilmoa.users.errors import UnauthenticatedError

MAX_BATCH_SIZE = 500


@dataclass(frozen=True)
class Batch:
    session_ids: list[UUID]
    task: asyncio.Task[AlertsBySessionId]


class AlertLoader:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        # Batches run one at a time, so sockets use at most one connection of the pool.
        self._query_lock = asyncio.Lock()
        self._open_batch: Batch | None = None

    async def load_alerts(self, session_id: UUID) -> list[Notification]:
        """Raise UnauthenticatedError if `session_id` was revoked or has expired."""
        batch = self._open_batch
        if batch is None or len(batch.session_ids) == MAX_BATCH_SIZE:
            session_ids: list[UUID] = []
            batch = Batch(session_ids, asyncio.create_task(self._load_batch(session_ids)))
            self._open_batch = batch
        batch.session_ids.append(session_id)
        # The disconnect of one socket must not cancel the query of the others.
        alerts_by_session_id = await asyncio.shield(batch.task)
        if session_id not in alerts_by_session_id:
            raise UnauthenticatedError
        return alerts_by_session_id[session_id]

    async def close(self) -> None:
        """Wait for the queued batches, which outlive their sockets."""
        async with self._query_lock:
            pass

    async def _load_batch(self, session_ids: list[UUID]) -> AlertsBySessionId:
        async with self._query_lock, self._context.session_factory() as session:
            # A later request can follow a commit that this query would not see.
            self._open_batch = None
            now = self._context.dependencies.clock.now()
            return await list_alerts_by_session_id(session, session_ids=session_ids, now=now)
