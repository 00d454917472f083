"""The schedule of a quiz, as pure functions of its date and the clock."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Literal

from gilmoa.clock import SEOUL, get_seoul_date, get_seoul_day_start

START_TIME = time(12, 30)
QUESTION_COUNT = 10
LAST_QUESTION_INDEX = QUESTION_COUNT - 1
OPTION_COUNT = 4
QUESTION_INTERVAL = timedelta(seconds=15)
ANSWER_DURATION = timedelta(seconds=10)
NETWORK_GRACE = timedelta(seconds=1)

PhaseName = Literal["lobby", "question", "reveal", "ended"]


@dataclass(frozen=True)
class Phase:
    name: PhaseName
    quiz_date: date
    opened_count: int
    revealed_count: int
    ends_at: datetime

    def is_question_open(self, question_index: int) -> bool:
        return self.name == "question" and self.opened_count == question_index + 1


def get_start_time(quiz_date: date) -> datetime:
    return datetime.combine(quiz_date, START_TIME, tzinfo=SEOUL)


def get_open_time(quiz_date: date, question_index: int) -> datetime:
    return get_start_time(quiz_date) + question_index * QUESTION_INTERVAL


def get_reveal_time(quiz_date: date, question_index: int) -> datetime:
    """Return the instant from which an answer is late and the right one is public."""
    return get_open_time(quiz_date, question_index) + ANSWER_DURATION + NETWORK_GRACE


def get_entry_close_time(quiz_date: date) -> datetime:
    return get_reveal_time(quiz_date, 0)


def get_phase(now: datetime) -> Phase:
    """Return the phase of the quiz dated on the Seoul day of `now`."""
    today = get_seoul_date(now)
    start_time = get_start_time(today)
    if now < start_time:
        return Phase("lobby", today, 0, 0, start_time)

    index = (now - start_time) // QUESTION_INTERVAL
    if index > LAST_QUESTION_INDEX:
        midnight = get_seoul_day_start(today + timedelta(days=1))
        return Phase("ended", today, QUESTION_COUNT, QUESTION_COUNT, midnight)

    reveal_time = get_reveal_time(today, index)
    if now < reveal_time:
        return Phase("question", today, index + 1, index, reveal_time)
    return Phase("reveal", today, index + 1, index + 1, get_open_time(today, index + 1))


def get_last_completed_date(now: datetime) -> date:
    """Return the latest date whose quiz has revealed all of its answers at `now`."""
    phase = get_phase(now)
    is_complete = phase.revealed_count == QUESTION_COUNT
    return phase.quiz_date if is_complete else phase.quiz_date - timedelta(days=1)
