"""The public state of one API process, shared by its HTTP requests and its sockets."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.context import AppContext
from gilmoa.quiz.schemas import QuizSocketMessage, QuizState
from gilmoa.quiz.state import load_state
from gilmoa.quiz.timeline import get_phase

# Within a phase the state changes through joins, edits, late commits and settlement.
STATE_MAX_AGE = timedelta(seconds=2)


@dataclass(frozen=True)
class CachedState:
    state: QuizState
    loaded_at: datetime

    def is_fresh(self, now: datetime) -> bool:
        return self.loaded_at <= now < min(self.loaded_at + STATE_MAX_AGE, self.state.phase_ends_at)


class QuizFeed:
    def __init__(self, context: AppContext) -> None:
        self._session_factory = context.session_factory
        self._clock = context.dependencies.clock
        self._cache: CachedState | None = None
        self._load_lock = asyncio.Lock()
        self._subscriber_count = 0
        self._published_state: QuizState | None = None
        self._published_message = ""
        self._published = asyncio.Event()

    async def get_state(self, session: AsyncSession) -> QuizState:
        """Return the current state. Concurrent callers share one load."""
        state = self._find_fresh_state()
        if state is not None:
            return state
        # The holder of the lock must not wait for a connection that a queued caller holds.
        await session.connection()
        async with self._load_lock:
            state = self._find_fresh_state()
            if state is None:
                now = self._clock.now()
                state = await load_state(session, get_phase(now))
                self._cache = CachedState(state, now)
            return state

    async def publish_changes(self) -> None:
        if self._subscriber_count == 0:
            return
        state = await self._get_state_in_new_session()
        if state != self._published_state:
            self._published_state = state
            self._published_message = self._serialize_state(state)
            self._published.set()
            self._published = asyncio.Event()

    async def stream_messages(self, send_text: Callable[[str], Awaitable[None]]) -> None:
        """Send the current state, then each change. A slow client skips to the latest state."""
        self._subscriber_count += 1
        try:
            published = self._published
            await send_text(self._serialize_state(await self._get_state_in_new_session()))
            while True:
                await published.wait()
                published = self._published
                await send_text(self._published_message)
        finally:
            self._subscriber_count -= 1

    def _find_fresh_state(self) -> QuizState | None:
        if self._cache is not None and self._cache.is_fresh(self._clock.now()):
            return self._cache.state
        return None

    async def _get_state_in_new_session(self) -> QuizState:
        async with self._session_factory() as session:
            return await self.get_state(session)

    def _serialize_state(self, state: QuizState) -> str:
        message = QuizSocketMessage(server_time=self._clock.now(), state=state)
        return message.model_dump_json(by_alias=True)
