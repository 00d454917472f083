"""The source of every domain timestamp, and the Seoul calendar that defines a day."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

SEOUL = ZoneInfo("Asia/Seoul")
SECONDS_PER_HOUR = 3600


class Clock(Protocol):
    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_seoul_date(instant: datetime) -> date:
    return instant.astimezone(SEOUL).date()


def get_seoul_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, tzinfo=SEOUL)
