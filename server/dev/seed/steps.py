"""Fills an empty database with sample data, through the production services."""

from collections.abc import Awaitable, Callable

from sqlalchemy import exists, select

from dev.seed.community import seed_community
from dev.seed.console import seed_operator
from dev.seed.context import SeedContext
from dev.seed.events import seed_events
from dev.seed.invites import seed_invites
from dev.seed.notifications import seed_notifications
from dev.seed.quiz import seed_quizzes
from dev.seed.rewards import seed_rewards
from dev.seed.support import seed_support
from dev.seed.traffic import seed_traffic
from dev.seed.transit import seed_transit
from dev.seed.trips.history import seed_trips
from dev.seed.users import seed_users
from gilmoa.context import AppContext
from gilmoa.users.models import User

# In dependency order: the transit network before trips, earning before spending.
SEED_STEPS: list[Callable[[SeedContext], Awaitable[None]]] = [
    seed_transit,
    seed_trips,
    seed_traffic,
    seed_invites,
    seed_support,
    seed_notifications,
    seed_quizzes,
    seed_community,
    seed_events,
    seed_rewards,
    seed_operator,
]


async def seed_database(context: AppContext) -> None:
    now = context.dependencies.clock.now()
    async with context.session_factory.begin() as session:
        if await session.scalar(select(exists(User.id))):
            return
        seed_context = SeedContext(context, session, await seed_users(session, now=now), now)
        for seed_step in SEED_STEPS:
            await seed_step(seed_context)
