"""Stand-ins for the system clock and the SMS gateway."""

import re
from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """System time plus an offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, instant: datetime) -> None:
        self.offset = instant - datetime.now(UTC)


class RecordingSmsSender:
    def __init__(self) -> None:
        self.last_text_by_phone: dict[str, str] = {}

    async def send_sms(self, *, phone: str, text: str) -> None:
        self.last_text_by_phone[phone] = text

    def find_last_code(self, phone: str) -> str | None:
        match = re.search(r"\d{6}", self.last_text_by_phone.get(phone, ""))
        return match[0] if match else None
