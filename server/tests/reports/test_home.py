from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import credit_points, debit_points
from tests.factories import build_point_change
from tests.trips.factories import build_drive, upload_trip


async def get_home(account):
    return (await account.client.get("/home")).raise_for_status().json()


async def test_new_account_has_no_points_and_grade_d(account):
    home = await get_home(account)

    assert (home["pointsBalance"], home["standing"]["grade"]) == (0, "D")


async def test_trip_advances_the_daily_cap_and_the_distance_bonus(account):
    await upload_trip(account, build_drive(36))

    assert (await get_home(account))["today"] == {
        "date": "2027-01-11",
        "earnedPoints": 36,
        "basePoints": 36,
        "basePointsCap": 100,
        "bonusRemainingKm": 14,
        "bonusStepKm": 50,
        "bonusPoints": 20,
    }


async def test_deleted_trip_loses_its_points_but_keeps_the_used_allowance(account):
    trip = await upload_trip(account, build_drive(5))

    await account.client.delete(f"/trips/{trip['id']}")

    today = (await get_home(account))["today"]
    assert (today["earnedPoints"], today["basePoints"], today["bonusRemainingKm"]) == (0, 5, 45)


async def test_progress_restarts_at_midnight_in_seoul(account, clock):
    await upload_trip(account, build_drive(5))

    clock.advance(hours=14)

    today = (await get_home(account))["today"]
    assert (today["earnedPoints"], today["basePoints"], today["bonusRemainingKm"]) == (0, 0, 50)


async def test_reversal_of_an_earlier_day_does_not_make_today_negative(account, clock):
    trip = await upload_trip(account, build_drive(5))
    clock.advance(days=1)

    await account.client.delete(f"/trips/{trip['id']}")

    assert (await get_home(account))["today"]["earnedPoints"] == 0


async def test_spending_does_not_lower_the_points_earned_today(account, transaction, clock):
    redemption = build_point_change(account.id, 200, kind=PointEntryKind.REDEMPTION)
    async with transaction() as session:
        await credit_points(session, build_point_change(account.id, 300), now=clock.now())
        await debit_points(session, redemption, now=clock.now())

    home = await get_home(account)

    assert (home["today"]["earnedPoints"], home["pointsBalance"]) == (300, 100)
