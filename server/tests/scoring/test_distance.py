from datetime import timedelta
from random import Random

import pytest

from gilmoa.scoring.distance import calculate_distance_km
from tests.trips.factories import (
    DEFAULT_START_AT,
    METRES_PER_DEGREE,
    build_drive,
    build_track_points,
    convert_to_track,
)


def build_drive_with_drifting_stop(stop_speed_kmh):
    """Return 2 km of driving around a 5-minute stop whose positions jitter by up to 5 m."""
    random = Random(1)
    track_points = build_track_points([60] * 61 + [0] * 300 + [60] * 60)
    for point in track_points[61:361]:
        point["lat"] += random.uniform(-5, 5) / METRES_PER_DEGREE
        point["speedKmh"] = stop_speed_kmh
    return convert_to_track(track_points)


def build_range(start_minute, end_minute):
    return tuple(DEFAULT_START_AT + timedelta(minutes=m) for m in (start_minute, end_minute))


@pytest.mark.parametrize("stop_speed_kmh", [0, 2.9, None])
def test_stationary_drift_adds_no_distance(stop_speed_kmh):
    track = build_drive_with_drifting_stop(stop_speed_kmh)

    assert calculate_distance_km(track) == pytest.approx(2, abs=0.02)


def test_gap_between_two_standstills_counts_as_a_straight_line():
    track_points = build_track_points([0] * 30 + [60] * 120 + [0] * 30)

    track = convert_to_track(track_points[:30] + track_points[150:])

    assert calculate_distance_km(track) == 2


@pytest.mark.parametrize(
    ("speed_kmh", "interval_s", "expected"), [(60, 31, True), (60, 30, False), (15, 60, False)]
)
def test_gap_is_longer_than_30_seconds_and_300_metres(speed_kmh, interval_s, expected):
    track = convert_to_track(build_track_points([speed_kmh] * 2, interval_s=interval_s))

    assert track.gap_mask.tolist() == [expected]


def test_unordered_and_repeated_track_points_give_the_same_distance():
    track_points = build_drive(5)

    assert calculate_distance_km(convert_to_track(track_points[::-1] + track_points)) == 5


def test_overlapping_excluded_ranges_are_subtracted_once():
    track = convert_to_track(build_drive(10))
    ranges = [build_range(3, 6), build_range(1, 4), build_range(2, 3)]

    assert calculate_distance_km(track, excluded_ranges=ranges) == 5


def test_excluded_range_inside_a_gap_removes_its_share_of_the_gap():
    track = convert_to_track(build_track_points([60, 60], interval_s=600))

    assert calculate_distance_km(track, excluded_ranges=[build_range(2, 5)]) == 7
