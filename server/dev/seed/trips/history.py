"""A month of the commuter's trips, uploaded and scored like a phone's."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from dev.seed.context import SeedContext
from dev.seed.trips.routes import (
    BUS_TO_SINSA,
    COMMUTE_TO_YEOUIDO,
    ERRAND_TO_OLYMPIC_PARK,
    OUTING_TO_YANGPYEONG,
    RIVERSIDE_BICYCLE_RIDE,
    SUBWAY_TO_GANGNAM,
    Route,
)
from dev.seed.trips.simulation import simulate_track_points
from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.scoring.events import EventType
from gilmoa.trips.jobs import write_snapshot_batch
from gilmoa.trips.schemas import MAX_BATCH_POINT_COUNT, FinishTripRequest, TrackBatchRequest
from gilmoa.trips.upload import finish_trip, store_batch

DAY_COUNT = 30
RANDOM_SEED = 7
UPLOAD_DELAY = timedelta(minutes=3)
GPS_FAULT_DAYS_AGO = 2
GPS_FAULT_OFFSET_DEGREES = 0.02

# The outbound and return hour of each round trip, Monday first. All end before 20:30.
DRIVING_DAY = [(COMMUTE_TO_YEOUIDO, 8.0, 18.5)]
TRANSIT_DAY = [(SUBWAY_TO_GANGNAM, 8.3, 19.0), (BUS_TO_SINSA, 12.0, 13.2)]
WEEKLY_PLAN = [
    DRIVING_DAY,
    TRANSIT_DAY,
    DRIVING_DAY,
    TRANSIT_DAY[:1],
    DRIVING_DAY,
    [(OUTING_TO_YANGPYEONG, 9.5, 16.5)],
    [(RIVERSIDE_BICYCLE_RIDE, 9.0, 10.5), (ERRAND_TO_OLYMPIC_PARK, 15.0, 17.0)],
]
CAR_ROUTES = [COMMUTE_TO_YEOUIDO, ERRAND_TO_OLYMPIC_PARK, OUTING_TO_YANGPYEONG]
EVENT_CHOICES = [EventType.HARD_BRAKE, EventType.HARD_ACCEL]


@dataclass(frozen=True)
class PlannedTrip:
    route: Route
    start_at: datetime
    events: tuple[EventType, ...] = ()
    has_gps_fault: bool = False


async def seed_trips(context: SeedContext) -> None:
    random = Random(RANDOM_SEED)
    today = get_seoul_date(context.now)
    user_id = context.users.commuter.id
    for days_ago in range(DAY_COUNT, 0, -1):
        day = today - timedelta(days=days_ago)
        for trip in _plan_day(day, days_ago=days_ago, random=random):
            await upload_planned_trip(context, trip, user_id=user_id, random=random)
        await write_snapshot_batch(context.session, day=day, after_user_id=UUID(int=0))
    for trip in _plan_recent_trips(context.now):
        await upload_planned_trip(context, trip, user_id=user_id, random=random)


def _plan_day(day: date, *, days_ago: int, random: Random) -> list[PlannedTrip]:
    # The commuter's driving improves over the month, which gives the reports a trend.
    max_event_count = 2 + days_ago // 8
    trips = []
    for route, *hours in WEEKLY_PLAN[day.weekday()]:
        for directed_route, hour in zip([route, route.reverse_direction()], hours, strict=True):
            start_at = get_seoul_day_start(day) + timedelta(hours=hour + random.random() / 2)
            event_count = random.randint(0, max_event_count) if route in CAR_ROUTES else 0
            events = tuple(random.choices(EVENT_CHOICES, k=event_count))
            trips.append(PlannedTrip(directed_route, start_at, events))
    if days_ago == GPS_FAULT_DAYS_AGO:
        start_at = get_seoul_day_start(day) + timedelta(hours=21)
        trips.append(PlannedTrip(ERRAND_TO_OLYMPIC_PARK, start_at, has_gps_fault=True))
    return sorted(trips, key=lambda trip: trip.start_at)


def _plan_recent_trips(now: datetime) -> Iterator[PlannedTrip]:
    """These are relative to `now`, so that they are in the past at any time of day."""
    yield PlannedTrip(BUS_TO_SINSA.reverse_direction(), now - timedelta(minutes=205))
    yield PlannedTrip(SUBWAY_TO_GANGNAM.reverse_direction(), now - timedelta(minutes=160))
    yield PlannedTrip(COMMUTE_TO_YEOUIDO, now - timedelta(minutes=75), tuple(EVENT_CHOICES))


async def upload_planned_trip(
    context: SeedContext, trip: PlannedTrip, *, user_id: UUID, random: Random
) -> None:
    track_points = simulate_track_points(
        trip.route, start_at=trip.start_at, events=trip.events, random=random
    )
    if trip.has_gps_fault:
        for track_point in track_points[len(track_points) // 2 :]:
            track_point.lat += GPS_FAULT_OFFSET_DEGREES

    session, trip_id = context.session, uuid4()
    now = track_points[-1].t + UPLOAD_DELAY
    batch_starts = range(0, len(track_points), MAX_BATCH_POINT_COUNT)
    for batch_index, start in enumerate(batch_starts):
        batch = TrackBatchRequest(
            batch_index=batch_index,
            track_points=track_points[start : start + MAX_BATCH_POINT_COUNT],
        )
        await store_batch(session, user_id=user_id, trip_id=trip_id, batch=batch, now=now)
    request = FinishTripRequest(
        batch_count=len(batch_starts), is_cycling_dominant=trip.route.is_bicycle
    )
    await finish_trip(session, user_id=user_id, trip_id=trip_id, request=request, now=now)
