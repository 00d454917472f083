from datetime import UTC, datetime, timedelta

from gilmoa.clock import SEOUL

# A Monday.
DEFAULT_NOW = datetime(2027, 1, 11, 10, 0, tzinfo=SEOUL)


class FixedClock:
    def __init__(self):
        self.set_time(DEFAULT_NOW)

    def now(self):
        return self._now

    def set_time(self, instant):
        self._now = instant.astimezone(UTC)

    def advance(self, **duration):
        self._now += timedelta(**duration)
