from datetime import timedelta

import pytest

from tests.events.factories import END_AT, START_AT, claim_reward, fetch_event
from tests.trips.factories import insert_scored_trip


@pytest.fixture
def insert_trip(account, transaction):
    async def insert(*, start_at=START_AT, **overrides):
        async with transaction() as session:
            await insert_scored_trip(session, account.id, start_at=start_at, **overrides)

    return insert


@pytest.mark.parametrize(
    ("rule", "expected_progress"),
    [
        ("trip_count:99", 5),
        ("transit_trip_count:99", 2),
        ("distance_km:99", 42.5),
        ("safe_trip_count:99", 1),
        ("trip_count:3", 3),
    ],
)
async def test_progress_follows_the_rule(
    account, create_event, insert_trip, rule, expected_progress
):
    event_id = await create_event(rule=rule)
    await insert_trip(mode="car", safety_score=90)
    await insert_trip(mode="car", safety_score=89)
    await insert_trip(mode="transit")
    await insert_trip(mode="transit")
    await insert_trip(mode="other", distance_km=2.5)

    assert (await fetch_event(account, event_id))["progress"] == expected_progress


@pytest.mark.parametrize(
    ("trip_values", "expected_progress"),
    [
        ({"start_at": START_AT - timedelta(seconds=1)}, 0),
        ({"start_at": START_AT}, 1),
        ({"start_at": END_AT - timedelta(seconds=1)}, 1),
        ({"start_at": END_AT}, 0),
        ({"state": "rejected"}, 0),
        ({"state": "uploading"}, 0),
    ],
)
async def test_only_a_scored_trip_that_starts_inside_the_event_counts(
    account, create_event, insert_trip, trip_values, expected_progress
):
    event_id = await create_event(rule="trip_count:5")
    await insert_trip(**trip_values)

    assert (await fetch_event(account, event_id))["progress"] == expected_progress


async def test_trip_of_another_user_does_not_count(create_account, create_event, insert_trip):
    event_id = await create_event(rule="trip_count:5")
    await insert_trip()

    assert (await fetch_event(await create_account(), event_id))["progress"] == 0


@pytest.mark.parametrize(
    ("distances_km", "expected"),
    [([7.96], (7.9, "inProgress")), ([0.7, 0.6, 1.9, 4.8], (8, "claimable"))],
)
async def test_distance_is_rounded_down(account, create_event, insert_trip, distances_km, expected):
    event_id = await create_event(rule="distance_km:8")
    for distance_km in distances_km:
        await insert_trip(distance_km=distance_km)

    event = await fetch_event(account, event_id)

    assert (event["progress"], event["status"]) == expected


@pytest.mark.parametrize(
    ("delay", "expected_balance"), [(timedelta(days=7, seconds=-1), 300), (timedelta(days=7), 0)]
)
async def test_reached_goal_can_be_claimed_for_7_days_after_the_end(
    account, create_event, insert_trip, clock, delay, expected_balance
):
    event_id = await create_event(rule="trip_count:1", reward_points=300)
    await insert_trip()
    clock.set_time(END_AT + delay)

    await claim_reward(account, event_id)

    assert await account.get_balance() == expected_balance
