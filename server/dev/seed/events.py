"""Events in every status. The past check-ins pay for the commuter's sample coupons."""

from dataclasses import dataclass
from datetime import timedelta

from dev.seed.context import SeedContext
from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.events.management import create_event
from gilmoa.events.schemas import EventFields
from gilmoa.events.service import claim_event

CLAIM_DELAY = timedelta(hours=12, minutes=48)


@dataclass(frozen=True)
class SampleEvent:
    title: str
    description: str
    rule: str
    reward_points: int
    # Offsets from today in days. The end is exclusive.
    days: tuple[int, int]
    is_claimed: bool = False


SAMPLE_EVENTS = [
    SampleEvent(
        "Launch gift",
        "Gilmoa is new, and you are one of the first. Here is a head start.",
        rule="check_in",
        reward_points=3_000,
        days=(-45, -30),
        is_claimed=True,
    ),
    SampleEvent(
        "One million km together",
        "Gilmoa members have logged a million kilometres. Thank you for yours.",
        rule="check_in",
        reward_points=2_000,
        days=(-22, -15),
        is_claimed=True,
    ),
    SampleEvent(
        "Tyre check day",
        "Soft tyres use more fuel and take longer to stop. Check yours, then check in.",
        rule="check_in",
        reward_points=500,
        days=(-4, -2),
        is_claimed=True,
    ),
    SampleEvent(
        "Weekend explorer",
        "Go somewhere new, by car, bus or train.",
        rule="distance_km:300",
        reward_points=400,
        days=(-5, -3),
    ),
    SampleEvent(
        "Transit week",
        "Leave the car at home. A bus or subway ride emits about a fifth of the CO₂ of a drive.",
        rule="transit_trip_count:10",
        reward_points=300,
        days=(-6, 5),
    ),
    SampleEvent(
        "Smooth driver",
        "Pull away gently, leave room ahead and brake early. Your passengers will notice.",
        rule="safe_trip_count:5",
        reward_points=500,
        days=(-14, 14),
    ),
    SampleEvent(
        "The long way round",
        "Every kilometre counts, however you travel.",
        rule="distance_km:1000",
        reward_points=1_000,
        days=(-20, 40),
    ),
    SampleEvent(
        "Say hello",
        "No trips needed for this one. Check in and the points are yours.",
        rule="check_in",
        reward_points=50,
        days=(-1, 30),
    ),
    SampleEvent(
        "Commute streak",
        "There and back, five days running. Any mode counts.",
        rule="trip_count:10",
        reward_points=200,
        days=(3, 10),
    ),
]


async def seed_events(seed: SeedContext) -> None:
    today_start = get_seoul_day_start(get_seoul_date(seed.now))
    for sample in SAMPLE_EVENTS:
        start_at, end_at = (today_start + timedelta(days=offset) for offset in sample.days)
        fields = EventFields.model_validate(vars(sample) | {"start_at": start_at, "end_at": end_at})
        event = await create_event(seed.session, fields)
        if sample.is_claimed:
            await claim_event(
                seed.session,
                event_id=event.id,
                user_id=seed.users.commuter.id,
                now=start_at + CLAIM_DELAY,
            )
