"""One drive per member on the same road and hour, so that the traffic export has rows."""

from datetime import timedelta
from random import Random

from dev.seed.context import SeedContext
from dev.seed.trips.history import RANDOM_SEED, PlannedTrip, upload_planned_trip
from dev.seed.trips.routes import ERRAND_TO_OLYMPIC_PARK
from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.traffic.jobs import rebuild_traffic


async def seed_traffic(context: SeedContext) -> None:
    random = Random(RANDOM_SEED)
    today = get_seoul_date(context.now)
    start_at = get_seoul_day_start(today - timedelta(days=1)) + timedelta(hours=8)
    trip = PlannedTrip(ERRAND_TO_OLYMPIC_PARK, start_at)
    for member in context.users.members:
        await upload_planned_trip(context, trip, user_id=member.id, random=random)
    await rebuild_traffic(context.session, today=today)
