"""The Seoul calendar days that a report covers."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum

from gilmoa.clock import get_seoul_day_start
from gilmoa.reports.errors import InvalidRangeError, RangeTooLongError

MAX_CUSTOM_DAY_COUNT = 92


class ReportRange(StrEnum):
    WEEK = "week"
    MONTH = "month"
    CUSTOM = "custom"


@dataclass(frozen=True)
class Period:
    start_date: date
    # Inclusive.
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def start_at(self) -> datetime:
        return get_seoul_day_start(self.start_date)

    @property
    def end_at(self) -> datetime:
        """The first instant after the period."""
        return get_seoul_day_start(self.end_date + timedelta(days=1))

    def list_dates(self) -> list[date]:
        return [self.start_date + timedelta(days=index) for index in range(self.day_count)]


def create_period_ending(end_date: date, *, day_count: int) -> Period:
    return Period(end_date - timedelta(days=day_count - 1), end_date)


def resolve_period(
    report_range: ReportRange, *, start_date: date | None, end_date: date | None, today: date
) -> Period:
    """A week or month is the one that contains `start_date`, which defaults to `today`."""
    if report_range is ReportRange.CUSTOM:
        return _create_custom_period(start_date, end_date)
    period = _get_calendar_period(report_range, start_date or today)
    if end_date not in (None, period.end_date):
        raise InvalidRangeError
    return period


def get_previous_period(report_range: ReportRange, period: Period) -> Period:
    previous_day = period.start_date - timedelta(days=1)
    if report_range is ReportRange.CUSTOM:
        return create_period_ending(previous_day, day_count=period.day_count)
    return _get_calendar_period(report_range, previous_day)


def _get_calendar_period(report_range: ReportRange, day: date) -> Period:
    if report_range is ReportRange.WEEK:
        monday = day - timedelta(days=day.weekday())
        return Period(monday, monday + timedelta(days=6))
    _, last_day = monthrange(day.year, day.month)
    return Period(day.replace(day=1), day.replace(day=last_day))


def _create_custom_period(start_date: date | None, end_date: date | None) -> Period:
    if start_date is None or end_date is None or end_date < start_date:
        raise InvalidRangeError
    period = Period(start_date, end_date)
    if period.day_count > MAX_CUSTOM_DAY_COUNT:
        raise RangeTooLongError(limit=MAX_CUSTOM_DAY_COUNT)
    return period
