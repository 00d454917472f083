from datetime import datetime

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.transit import seed_transit
from dev.seed.trips.history import seed_trips
from dev.seed.users import seed_users
from gilmoa.clock import SEOUL
from gilmoa.trips.models import Trip


async def test_seed_at_midnight_creates_separate_past_trips_of_every_kind(context, transaction):
    now = datetime(2027, 1, 13, tzinfo=SEOUL)
    async with transaction() as session:
        seed_context = SeedContext(context, session, await seed_users(session, now=now), now)
        await seed_transit(seed_context)

        await seed_trips(seed_context)

        trips = (await session.scalars(select(Trip))).all()
    assert {trip.mode for trip in trips} == {"car", "transit", "other"}
    assert [trip.rejection_reason for trip in trips if trip.state != "scored"] == ["locationJump"]
    assert all(trip.end_at < now and trip.overlap_distance_km == 0 for trip in trips)
