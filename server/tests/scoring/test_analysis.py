from datetime import timedelta

import pytest

from gilmoa.scoring.analysis import analyze_track
from tests.fakes import DEFAULT_NOW
from tests.trips.factories import (
    DEFAULT_START_AT,
    build_drive,
    build_hard_brake_drive,
    build_track_points,
    convert_to_track,
)

ACCOUNT_CREATED_AT = DEFAULT_NOW - timedelta(days=10)


def analyze_points(track_points, **options):
    track = convert_to_track(track_points)
    return analyze_track(track, now=DEFAULT_NOW, account_created_at=ACCOUNT_CREATED_AT, **options)


def test_reported_speed_over_200_is_rejected():
    track_points = build_drive(5)
    track_points[100]["speedKmh"] = 200.1

    assert analyze_points(track_points) == "impossibleSpeed"


def test_reported_speed_of_200_is_accepted():
    assert analyze_points(build_track_points([200] * 181)).distance_km == 10


def test_jump_over_1_km_at_an_impossible_speed_is_rejected():
    track_points = build_drive(5)
    track_points[100]["lat"] += 0.01

    assert analyze_points(track_points) == "locationJump"


def test_tunnel_is_not_a_jump():
    track_points = build_drive(5)

    assert analyze_points(track_points[:60] + track_points[240:]).distance_km == 5


def build_jumping_track_points():
    """Return 3 minutes of 999 m jumps, one per second, without reported speeds."""
    return [point | {"speedKmh": None} for point in build_track_points([3596.4] * 181)]


def test_jumps_below_1_km_count_as_at_most_200_kmh():
    assert analyze_points(build_jumping_track_points()).distance_km == 10


def test_counted_time_does_not_raise_the_distance_limit():
    counted_range = (DEFAULT_START_AT, DEFAULT_START_AT + timedelta(seconds=36))

    analysis = analyze_points(build_jumping_track_points(), counted_ranges=[counted_range])

    assert analysis.distance_km == 8


def test_position_that_stalls_and_catches_up_loses_no_distance():
    track_points = build_drive(5)
    for point in track_points[100:110]:
        point["lat"] = track_points[99]["lat"]

    assert analyze_points(track_points).distance_km == 5


@pytest.mark.parametrize("speeds_kmh", [[60] * 120, [14] * 121])
def test_trip_below_2_minutes_or_500_metres_is_rejected(speeds_kmh):
    assert analyze_points(build_track_points(speeds_kmh)) == "tooShort"


def test_trip_at_both_minimums_is_accepted():
    assert analyze_points(build_track_points([15] * 121)).distance_km == 0.5


def test_trip_that_ends_over_10_minutes_from_now_is_rejected():
    start_at = DEFAULT_NOW + timedelta(minutes=5, seconds=1)

    assert analyze_points(build_drive(5, start_at=start_at)) == "inFuture"


def test_trip_that_starts_over_24_hours_before_the_account_is_rejected():
    start_at = ACCOUNT_CREATED_AT - timedelta(hours=24, seconds=1)

    assert analyze_points(build_drive(5, start_at=start_at)) == "beforeAccount"


def test_counted_time_adds_no_distance_or_events():
    counted_range = (DEFAULT_START_AT, DEFAULT_START_AT + timedelta(minutes=3, seconds=30))

    analysis = analyze_points(build_hard_brake_drive(), counted_ranges=[counted_range])

    assert (analysis.distance_km, analysis.overlap_distance_km) == (1.667, 3.333)
    assert analysis.events == []


def test_trip_left_below_a_minimum_is_a_duplicate():
    counted_range = (DEFAULT_START_AT, DEFAULT_START_AT + timedelta(minutes=4))

    assert analyze_points(build_drive(5), counted_ranges=[counted_range]) == "duplicate"
