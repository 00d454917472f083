"""The clock is at Monday, 11 January 2027, 10:00 in Seoul."""

from gilmoa.trips.jobs import write_score_snapshots
from tests.trips.factories import build_drive, upload_trip


async def get_grade(account):
    return (await account.client.get("/grade")).raise_for_status().json()


async def test_new_user_progresses_towards_the_first_50_km(account, add_trip):
    await add_trip("2027-01-10T08:00", 18.5)

    assert (await get_grade(account))["standing"] == {
        "grade": "D",
        "bonusPercent": 0,
        "safetyScore": 100,
        "ecoScore": 0,
        "qualifyingDistanceKm": 18.5,
        "requiredDistanceKm": 50,
    }


async def test_levels_list_each_threshold_and_bonus(account):
    assert (await get_grade(account))["levels"] == [
        {"grade": "A", "minSafetyScore": 90, "bonusPercent": 100},
        {"grade": "B", "minSafetyScore": 80, "bonusPercent": 50},
        {"grade": "C", "minSafetyScore": 70, "bonusPercent": 20},
        {"grade": "D", "minSafetyScore": 0, "bonusPercent": 0},
    ]


async def test_grade_follows_a_mode_change(account):
    trip = await upload_trip(account, build_drive(60))

    await account.client.patch(f"/trips/{trip['id']}/mode", json={"mode": "transit"})

    standing = (await get_grade(account))["standing"]
    assert (standing["grade"], standing["safetyScore"], standing["ecoScore"]) == ("D", None, 79)


async def test_grade_follows_a_deletion(account, add_trip):
    await add_trip("2027-01-09T08:00", 50)
    harsh_trip = await add_trip("2027-01-10T08:00", 10, event_types=["hardBrake"] * 20)
    assert (await get_grade(account))["standing"]["grade"] == "B"

    await account.client.delete(f"/trips/{harsh_trip.id}")

    assert (await get_grade(account))["standing"]["grade"] == "A"


async def test_grade_and_habit_lapse_after_30_days_without_driving(account, add_trip, clock):
    await add_trip("2027-01-10T08:00", 60, event_types=["hardBrake"])

    clock.advance(days=30)

    details = await get_grade(account)
    assert (details["standing"]["grade"], details["costliestHabit"]) == ("D", None)


async def test_trend_has_the_snapshots_and_then_the_current_scores(
    account, add_trip, context, clock
):
    await add_trip("2027-01-09T08:00", 10, event_types=["hardBrake"] * 5)
    await add_trip("2027-01-11T08:00", 10)
    await write_score_snapshots(context, clock.now())

    trend = (await get_grade(account))["trend"]

    assert (trend[0]["date"], trend[-1]["date"]) == ("2026-12-13", "2027-01-11")
    assert [day["safetyScore"] for day in trend] == [None] * 27 + [80, 80, 90]


async def test_trend_has_no_gap_before_the_job_writes_the_snapshot_of_yesterday(account, add_trip):
    await add_trip("2027-01-10T08:00", 10, event_types=["hardBrake"] * 5)
    await add_trip("2027-01-11T08:00", 10)

    trend = (await get_grade(account))["trend"]

    assert [day["safetyScore"] for day in trend[-2:]] == [80, 90]


async def test_costliest_habit_is_chosen_by_cost_and_not_by_count(account, add_trip):
    await add_trip("2027-01-10T08:00", 50, event_types=["hardBrake"] * 10 + ["speeding"] * 20)

    details = await get_grade(account)

    assert details["standing"]["safetyScore"] == 88
    assert details["costliestHabit"] == {
        "type": "hardBrake",
        "eventCount": 10,
        "safetyScoreWithout": 96,
        "gradeWithout": "A",
    }


async def test_score_without_the_habit_respects_the_clamp_of_each_trip(account, add_trip):
    await add_trip("2027-01-09T08:00", 10, event_types=["hardBrake"] * 40 + ["hardAccel"] * 10)
    await add_trip("2027-01-10T08:00", 30)

    # (70 × 10 + 100 × 30) / 40.
    assert (await get_grade(account))["costliestHabit"]["safetyScoreWithout"] == 93


async def test_driver_without_events_has_no_costliest_habit(account, add_trip):
    await add_trip("2027-01-10T08:00", 60)

    assert (await get_grade(account))["costliestHabit"] is None
