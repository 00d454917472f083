import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from gilmoa.events.errors import InvalidPeriodError, InvalidRuleError
from gilmoa.events.jobs import announce_started_events
from gilmoa.events.management import count_claims, update_event
from gilmoa.notifications.models import Notification
from tests.events.factories import END_AT, START_AT, build_event_fields, claim_reward, fetch_event

DAY = timedelta(days=1)


async def test_concurrent_claims_pay_once(account, create_event):
    event_id = await create_event(rule="check_in", reward_points=300)

    responses = await asyncio.gather(*(claim_reward(account, event_id) for _ in range(10)))

    assert {response.json()["status"] for response in responses} == {"claimed"}
    assert await account.get_balance() == 300


@pytest.mark.parametrize(
    ("rule", "now", "expected_code"),
    [
        ("check_in", START_AT - timedelta(seconds=1), "event_not_started"),
        ("check_in", END_AT, "event_ended"),
        ("trip_count:1", START_AT, "event_incomplete"),
        ("trip_count:1", END_AT, "event_ended"),
    ],
)
async def test_refused_claim_pays_nothing(account, create_event, clock, rule, now, expected_code):
    event_id = await create_event(rule=rule)
    clock.set_time(now)

    response = await claim_reward(account, event_id)

    assert (response.json()["code"], await account.get_balance()) == (expected_code, 0)


async def test_claimed_event_shows_the_paid_reward_after_an_edit(
    account, create_event, transaction
):
    event_id = await create_event(reward_points=300)
    await claim_reward(account, event_id)

    async with transaction() as session:
        await update_event(session, build_event_fields(reward_points=900), event_id=event_id)

    assert (await fetch_event(account, event_id))["rewardPoints"] == 300


async def test_count_claims_counts_users(create_account, create_event, transaction):
    event_id = await create_event()
    for _ in range(2):
        await claim_reward(await create_account(), event_id)

    async with transaction() as session:
        assert await count_claims(session, event_id=event_id) == 2


async def test_list_is_ordered_by_status(account, create_event):
    await create_event(start_at=START_AT - DAY, end_at=START_AT)
    await claim_reward(account, await create_event())
    await create_event(start_at=END_AT, end_at=END_AT + DAY)
    await create_event(rule="trip_count:1")
    await create_event()

    events = (await account.client.get("/events")).json()["items"]

    statuses = [event["status"] for event in events]
    assert statuses == ["claimable", "inProgress", "upcoming", "claimed", "ended"]


async def test_list_omits_events_more_than_7_days_away(account, create_event, clock):
    await create_event(start_at=clock.now() - 9 * DAY, end_at=clock.now() - 8 * DAY)
    await create_event(start_at=clock.now() + 8 * DAY, end_at=clock.now() + 9 * DAY)

    assert (await account.client.get("/events")).json()["items"] == []


@pytest.mark.parametrize(
    "rule",
    ["trip_count", "trip_count:0", "trip_count:-1", "check_in:2", "steps:5", "distance_km:1.5"],
)
async def test_create_event_refuses_a_malformed_rule(create_event, rule):
    with pytest.raises(InvalidRuleError):
        await create_event(rule=rule)


async def test_create_event_refuses_an_empty_period(create_event):
    with pytest.raises(InvalidPeriodError):
        await create_event(start_at=START_AT, end_at=START_AT)


async def test_only_a_running_event_is_announced_and_only_once(
    context, create_event, clock, transaction
):
    await create_event(title="Running")
    await create_event(title="Upcoming", start_at=END_AT, end_at=END_AT + DAY)
    await create_event(title="Ended", start_at=START_AT - DAY, end_at=START_AT)

    await asyncio.gather(*(announce_started_events(context, clock.now()) for _ in range(3)))

    async with transaction() as session:
        assert list(await session.scalars(select(Notification.title_en))) == ["New event: Running"]
