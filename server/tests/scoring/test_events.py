import pytest

from gilmoa.scoring.events import detect_events
from tests.trips.factories import build_track_points, convert_to_track


def detect_types(speeds_kmh, **options):
    track = convert_to_track(build_track_points(speeds_kmh, **options))
    return [event.type for event in detect_events(track)]


@pytest.mark.parametrize(
    ("speeds_kmh", "expected"),
    [
        ([4.9, 16], ["suddenStart"]),
        ([5, 16.1], ["hardAccel"]),
        ([0, 11], []),
        ([21.2, 32.2], []),
        ([60, 46.9], ["hardBrake"]),
        ([60.4, 47.4], []),
    ],
)
def test_speed_change_must_exceed_its_threshold(speeds_kmh, expected):
    assert detect_types(speeds_kmh) == expected


def test_consecutive_qualifying_seconds_are_one_event():
    [event] = detect_events(convert_to_track(build_track_points([80, 80, 65, 45, 30, 30])))

    assert (event.from_speed_kmh, event.to_speed_kmh, event.value) == (80, 30, 20)


def test_brakes_separated_by_a_second_without_braking_are_two_events():
    assert detect_types([80, 60, 60, 40]) == ["hardBrake", "hardBrake"]


def test_sudden_start_is_not_also_a_hard_acceleration():
    assert detect_types([0, 15, 30, 45]) == ["suddenStart"]


@pytest.mark.parametrize(
    ("to_speed_kmh", "interval_s", "expected"),
    [(40, 1.5, ["hardBrake"]), (41, 1.5, []), (0, 1.6, []), (50, 0.5, [])],
)
def test_change_is_rated_per_second_up_to_an_interval_of_1_5_seconds(
    to_speed_kmh, interval_s, expected
):
    assert detect_types([60, to_speed_kmh], interval_s=interval_s) == expected


def test_unknown_speed_is_not_a_hard_brake():
    track_points = build_track_points([60, 60, 60])
    track_points[1]["speedKmh"] = None

    assert detect_events(convert_to_track(track_points)) == []


@pytest.mark.parametrize(("duration_s", "expected_count"), [(59, 0), (60, 1), (179, 2)])
def test_speeding_is_one_event_per_full_minute(duration_s, expected_count):
    assert detect_types([111] * (duration_s + 1)) == ["speeding"] * expected_count


def test_speeding_time_accumulates_across_slower_stretches():
    assert detect_types([112] * 31 + [110] * 100 + [112] * 31) == ["speeding"]


def test_time_without_signal_is_not_speeding():
    assert detect_types([120, 120], interval_s=300) == []
