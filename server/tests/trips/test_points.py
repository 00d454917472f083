from datetime import datetime, timedelta

from gilmoa.clock import SEOUL
from gilmoa.ledger.service import debit_points
from tests.factories import build_point_change
from tests.trips.factories import (
    DEFAULT_START_AT,
    build_drive,
    build_track_points,
    insert_scored_trip,
    upload_trip,
)

EARLIER_TODAY = DEFAULT_START_AT - timedelta(hours=4)
YESTERDAY = DEFAULT_START_AT - timedelta(days=1)


def build_long_drive(distance_km, *, start_at):
    return build_track_points([60] * (distance_km * 6 + 1), start_at=start_at, interval_s=10)


async def test_grade_a_doubles_the_base(account, transaction):
    async with transaction() as session:
        await insert_scored_trip(session, account.id, start_at=YESTERDAY, distance_km=50)

    trip = await upload_trip(account, build_drive(18))

    assert (trip["pointsBreakdown"]["base"], trip["pointsBreakdown"]["gradeBonus"]) == (18, 18)
    assert await account.get_balance() == 36


async def test_trip_that_earns_a_grade_is_paid_at_the_previous_grade(account):
    trip = await upload_trip(account, build_long_drive(60, start_at=EARLIER_TODAY))

    assert (trip["pointsBreakdown"]["grade"], trip["pointsAwarded"]) == ("D", 80)


async def test_grade_bonus_ends_after_30_days_without_driving(account, transaction):
    start_at = DEFAULT_START_AT - timedelta(days=30, seconds=1)
    async with transaction() as session:
        await insert_scored_trip(session, account.id, start_at=start_at, distance_km=50)

    assert (await upload_trip(account, build_drive(5)))["pointsAwarded"] == 5


async def test_trip_past_the_daily_cap_says_that_its_base_is_capped(account):
    await upload_trip(account, build_long_drive(97, start_at=EARLIER_TODAY))

    breakdown = (await upload_trip(account, build_drive(5)))["pointsBreakdown"]

    assert (breakdown["base"], breakdown["isBaseCapped"]) == (3, True)


async def test_trip_across_midnight_uses_the_allowance_of_its_first_day(account):
    start_at = datetime(2027, 1, 10, 23, 30, tzinfo=SEOUL)
    await upload_trip(account, build_long_drive(100, start_at=start_at))

    assert (await upload_trip(account, build_drive(5)))["pointsBreakdown"]["base"] == 5


async def test_repeated_deletion_reverses_the_points_once(create_account):
    account = await create_account(points=100)
    trip = await upload_trip(account, build_drive(5))

    responses = [await account.client.delete(f"/trips/{trip['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await account.get_balance() == 100


async def test_reversal_stops_at_a_balance_of_zero(account, transaction, clock):
    trip = await upload_trip(account, build_drive(5))
    async with transaction() as session:
        await debit_points(session, build_point_change(account.id, 3), now=clock.now())

    await account.client.delete(f"/trips/{trip['id']}")

    assert await account.get_balance() == 0


async def test_deletion_restores_neither_the_cap_nor_the_distance_of_the_day(account):
    trip = await upload_trip(account, build_long_drive(97, start_at=EARLIER_TODAY))
    await account.client.delete(f"/trips/{trip['id']}")

    breakdown = (await upload_trip(account, build_drive(5)))["pointsBreakdown"]

    assert (breakdown["base"], breakdown["distanceBonus"]) == (3, 20)


async def test_deleted_trip_uploaded_under_a_new_id_is_a_duplicate(account):
    trip = await upload_trip(account, build_drive(5))
    await account.client.delete(f"/trips/{trip['id']}")

    assert (await upload_trip(account, build_drive(5)))["rejectionReason"] == "duplicate"


async def test_partly_overlapping_trip_is_paid_for_its_remainder(account):
    await upload_trip(account, build_drive(5))

    trip = await upload_trip(account, build_drive(8))

    assert (trip["distanceKm"], trip["overlapDistanceKm"], trip["pointsAwarded"]) == (3, 5, 3)


async def test_rejected_trip_does_not_block_the_same_drive_from_another_phone(account):
    await upload_trip(account, build_track_points([250] * 300))

    assert (await upload_trip(account, build_drive(5)))["pointsAwarded"] == 5
