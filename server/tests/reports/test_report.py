"""The clock is at Monday, 11 January 2027, 10:00 in Seoul."""

from datetime import datetime

import pytest

from tests.trips.factories import build_drive, build_track_points, upload_trip

LAST_WEEK = {"range": "week", "startDate": "2027-01-04"}


async def get_report(account, **params):
    return (await account.client.get("/reports", params=params)).raise_for_status().json()


def get_distances_by_date(report):
    return {day["date"]: day["distanceKm"] for day in report["days"] if day["tripCount"]}


def get_dates(summary):
    return summary["startDate"], summary["endDate"]


@pytest.fixture
async def mixed_week(account, add_trip):
    """60 km by car (safety 95 and 100), 30 km by transit and 10 km by bicycle."""
    await add_trip("2027-01-04T08:00", 20, event_types=["hardBrake", "hardBrake", "suddenStart"])
    await add_trip("2027-01-04T18:00", 30, mode="transit")
    await add_trip("2027-01-06T08:00", 40)
    await add_trip("2027-01-10T15:00", 10, mode="other")


@pytest.mark.usefixtures("mixed_week")
class TestMixedWeek:
    async def test_distance_is_summed_by_mode(self, account):
        summary = (await get_report(account, **LAST_WEEK))["current"]

        assert (summary["tripCount"], summary["distanceKm"]) == (4, 100)
        assert summary["distanceKmByMode"] == {"car": 60, "transit": 30, "other": 10}

    async def test_scores_are_weighted_by_distance(self, account):
        summary = (await get_report(account, **LAST_WEEK))["current"]

        # (95 × 20 + 100 × 40) / 60 and (79 × 30 + 100 × 10) / 100.
        assert (summary["safetyScore"], summary["ecoScore"]) == (98, 34)

    async def test_day_without_a_matching_trip_has_no_score(self, account):
        days = (await get_report(account, **LAST_WEEK))["days"]

        assert [day["safetyScore"] for day in days] == [95, None, 100, None, None, None, None]
        assert [day["ecoScore"] for day in days] == [47, None, 0, None, None, None, 100]

    async def test_event_rates_are_per_100_km_of_car_trips(self, account):
        summary = (await get_report(account, **LAST_WEEK))["current"]

        assert summary["events"] == [
            {"type": "suddenStart", "count": 1, "rate": 1.7},
            {"type": "hardAccel", "count": 0, "rate": 0},
            {"type": "hardBrake", "count": 2, "rate": 3.3},
            {"type": "speeding", "count": 0, "rate": 0},
        ]

    async def test_co2_is_compared_with_driving_everything(self, account):
        carbon = (await get_report(account, **LAST_WEEK))["current"]["carbon"]

        # 192 × 20 × 1.03 + 192 × 40 + 40 × 30.
        assert carbon["co2G"] == 12_835
        assert carbon["allByCarCo2G"] == 19_200
        assert carbon["savedCo2G"] == 6_365
        assert carbon["harshDrivingCo2G"] == 115

    async def test_co2_is_listed_by_mode(self, account):
        carbon = (await get_report(account, **LAST_WEEK))["current"]["carbon"]

        assert carbon["modes"] == [
            {"mode": "car", "distanceKm": 60, "co2G": 11_635, "co2GPerKm": 192, "ecoScore": 0},
            {"mode": "transit", "distanceKm": 30, "co2G": 1_200, "co2GPerKm": 40, "ecoScore": 79},
            {"mode": "other", "distanceKm": 10, "co2G": 0, "co2GPerKm": 0, "ecoScore": 100},
        ]

    async def test_week_is_the_previous_period_of_the_next_week(self, account):
        last_week = await get_report(account, **LAST_WEEK)

        assert (await get_report(account, range="week"))["previous"] == last_week["current"]

    async def test_other_user_sees_none_of_it(self, create_account):
        report = await get_report(await create_account(), **LAST_WEEK)

        assert report["current"]["tripCount"] == 0


async def test_car_only_user_gets_a_transit_suggestion(account, add_trip):
    await add_trip("2027-01-04T08:00", 100)

    summary = (await get_report(account, **LAST_WEEK))["current"]

    assert summary["ecoScore"] == 0
    assert summary["carbon"]["suggestion"] == {"distanceKm": 20, "savedCo2G": 3040, "ecoScore": 16}


async def test_rounding_of_car_trips_is_not_a_saving(account, add_trip):
    await add_trip("2027-01-04T08:00", 1.002)
    await add_trip("2027-01-05T08:00", 1.002)

    assert (await get_report(account, **LAST_WEEK))["current"]["carbon"]["savedCo2G"] == 0


async def test_transit_only_user_has_no_event_rates_or_suggestion(account, add_trip):
    await add_trip("2027-01-04T08:00", 10, mode="transit")

    summary = (await get_report(account, **LAST_WEEK))["current"]

    assert [event["rate"] for event in summary["events"]] == [None] * 4
    assert summary["carbon"]["suggestion"] is None


async def test_trip_over_midnight_belongs_to_its_start_day(account, add_trip):
    await add_trip("2027-01-10T23:50", 12)

    report = await get_report(account, range="week")

    assert (report["previous"]["distanceKm"], report["current"]["distanceKm"]) == (12, 0)


async def test_month_changes_at_midnight_in_seoul(account, add_trip):
    await add_trip("2026-12-31T23:59", 7)
    await add_trip("2027-01-01T00:00", 5)

    report = await get_report(account, range="month")

    assert report["previous"]["distanceKm"] == 7
    assert get_distances_by_date(report) == {"2027-01-01": 5}


async def test_trip_from_another_time_zone_counts_on_its_seoul_day(account):
    start_at = datetime.fromisoformat("2027-01-05T08:00-08:00")
    await upload_trip(account, build_drive(5, start_at=start_at))

    assert get_distances_by_date(await get_report(account, **LAST_WEEK)) == {"2027-01-06": 5}


async def test_deleted_trip_is_excluded(account, add_trip):
    await add_trip("2027-01-04T08:00", 20)
    trip = await add_trip("2027-01-05T08:00", 30)

    await account.client.delete(f"/trips/{trip.id}")

    assert get_distances_by_date(await get_report(account, **LAST_WEEK)) == {"2027-01-04": 20}


async def test_rejected_trip_is_excluded(account):
    await upload_trip(account, build_track_points([250] * 180))

    assert (await get_report(account, range="week"))["current"]["tripCount"] == 0


@pytest.mark.parametrize(
    ("params", "expected_current", "expected_previous"),
    [
        ({}, ("2027-01-11", "2027-01-17"), ("2027-01-04", "2027-01-10")),
        (
            {"range": "week", "startDate": "2027-01-03"},
            ("2026-12-28", "2027-01-03"),
            ("2026-12-21", "2026-12-27"),
        ),
        (
            {"range": "month", "startDate": "2024-03-31"},
            ("2024-03-01", "2024-03-31"),
            ("2024-02-01", "2024-02-29"),
        ),
        (
            {"range": "custom", "startDate": "2027-01-02", "endDate": "2027-01-04"},
            ("2027-01-02", "2027-01-04"),
            ("2026-12-30", "2027-01-01"),
        ),
    ],
)
async def test_range_selects_the_periods(account, params, expected_current, expected_previous):
    report = await get_report(account, **params)

    assert get_dates(report["current"]) == expected_current
    assert get_dates(report["previous"]) == expected_previous


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("range=year", "invalid_request"),
        ("range=week&startDate=2027-02-30", "invalid_request"),
        ("range=month&startDate=0001-01-01", "invalid_request"),
        ("range=month&startDate=9999-12-31", "invalid_request"),
        ("range=week&endDate=2027-01-12", "invalid_range"),
        ("range=custom&startDate=2027-01-04", "invalid_range"),
        ("range=custom&startDate=2027-01-04&endDate=2027-01-03", "invalid_range"),
        ("range=custom&startDate=2026-10-01&endDate=2027-01-01", "range_too_long"),
    ],
)
async def test_invalid_range_is_refused(account, query, expected_code):
    response = await account.client.get(f"/reports?{query}")

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_custom_range_can_cover_92_days(account):
    report = await get_report(account, range="custom", startDate="2026-10-01", endDate="2026-12-31")

    assert len(report["days"]) == 92
