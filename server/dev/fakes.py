"""Stand-ins for the system clock, the SMS gateway and the coupon issuer."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from gilmoa.rewards.issuer import PartnerCodeIssuer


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


class SwitchableCouponIssuer(PartnerCodeIssuer):
    """Issues the uploaded codes, or raises while `is_failing` is set."""

    def __init__(self) -> None:
        self.is_failing = False

    async def issue_code(
        self, connection: AsyncConnection, *, item_id: UUID, now: datetime
    ) -> str | None:
        if self.is_failing:
            raise RuntimeError("PUT /dev/coupon-issuer has set isFailing to true")
        return await super().issue_code(connection, item_id=item_id, now=now)
