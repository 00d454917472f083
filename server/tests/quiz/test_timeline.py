from datetime import date, datetime

import pytest

from gilmoa.quiz.timeline import get_last_completed_date, get_phase


def parse_seoul_time(time_of_day):
    return datetime.fromisoformat(f"2027-01-11T{time_of_day}+09:00")


@pytest.mark.parametrize(
    ("time_of_day", "expected"),
    [
        ("00:00:00", ("lobby", 0, 0)),
        ("12:29:59.999", ("lobby", 0, 0)),
        ("12:30:00", ("question", 1, 0)),
        ("12:30:10.999", ("question", 1, 0)),
        ("12:30:11", ("reveal", 1, 1)),
        ("12:31:00", ("question", 5, 4)),
        ("12:32:26", ("reveal", 10, 10)),
        ("12:32:30", ("ended", 10, 10)),
    ],
)
def test_get_phase_follows_the_schedule(time_of_day, expected):
    phase = get_phase(parse_seoul_time(time_of_day))

    assert (phase.name, phase.opened_count, phase.revealed_count) == expected


@pytest.mark.parametrize(
    ("time_of_day", "expected_date"),
    [("12:32:25.999", date(2027, 1, 10)), ("12:32:26", date(2027, 1, 11))],
)
def test_quiz_is_completed_at_the_last_reveal(time_of_day, expected_date):
    assert get_last_completed_date(parse_seoul_time(time_of_day)) == expected_date
