from datetime import datetime

import pytest

from gilmoa.traffic.cells import list_cell_visits
from tests.trips.factories import build_track_points, convert_to_track


def list_visits(track_points):
    return list_cell_visits(convert_to_track(track_points))


def test_first_and_last_500_m_are_dropped():
    # 100 segments of 30 m, of which those from 510 m to 2,490 m remain.
    visits = list_visits(build_track_points([36] * 101, interval_s=3))

    assert sum(visit.distance_m for visit in visits) == pytest.approx(1980)


def test_trip_under_1_km_has_no_visits():
    assert list_visits(build_track_points([36] * 100)) == []


def test_gap_is_dropped():
    track_points = build_track_points([36] * 101, interval_s=3)

    visits = list_visits(track_points[:41] + track_points[60:])

    assert sum(visit.distance_m for visit in visits) == pytest.approx(1380)


def test_waiting_in_traffic_counts_as_time():
    visits = list_visits(build_track_points([36] * 51 + [0] * 20 + [36] * 50, interval_s=3))

    assert sum(visit.duration_s for visit in visits) == 258


def test_hour_of_week_restarts_on_monday_in_seoul():
    start_at = datetime.fromisoformat("2027-01-10T23:57+09:00")

    visits = list_visits(build_track_points([36] * 361, start_at=start_at))

    assert {visit.hour_of_week for visit in visits} == {167, 0}
