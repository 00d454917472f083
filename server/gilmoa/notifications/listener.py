"""The one LISTEN connection of a process, shared by all of its sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg

from gilmoa.database import CONNECT_TIMEOUT_S
from gilmoa.notifications.service import ALL_USERS_PAYLOAD, NOTIFY_CHANNEL

logger = logging.getLogger(__name__)

APPLICATION_NAME = "gilmoa-notification-listener"
RECONNECT_DELAY_S = 1.0
# The connection never writes, so only TCP keepalives detect a failover without a reset.
KEEPALIVE_INTERVAL_S = 10


class NotificationListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_user_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)
        self._task: asyncio.Task[None] | None = None

    @contextmanager
    def subscribe(self, user_id: str) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever `user_id` may have a new notification."""
        if self._task is None:
            self._task = asyncio.create_task(self._listen_with_reconnect())
        event = asyncio.Event()
        events = self._events_by_user_id[user_id]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[user_id]

    async def close(self) -> None:
        if self._task is not None:
            self._task.cancel()
            await asyncio.wait([self._task])

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_S,
            keepalives_idle=KEEPALIVE_INTERVAL_S,
            keepalives_interval=KEEPALIVE_INTERVAL_S,
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            # PostgreSQL does not replay what was sent while no connection was listening.
            self._set_events(ALL_USERS_PAYLOAD)
            async for notify in connection.notifies():
                self._set_events(notify.payload)

    def _set_events(self, payload: str) -> None:
        user_ids = list(self._events_by_user_id) if payload == ALL_USERS_PAYLOAD else [payload]
        for user_id in user_ids:
            for event in self._events_by_user_id.get(user_id, ()):
                event.set()
