"""The source of coupon codes."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gilmoa.rewards.models import PartnerCode


class CouponIssuer(Protocol):
    async def issue_code(
        self, connection: AsyncConnection, *, item_id: UUID, now: datetime
    ) -> str | None:
        """Return an unused code for `item_id`, or None if there is none yet.

        `connection` is inside the redemption's transaction, so its writes commit with it.
        """


class PartnerCodeIssuer:
    """Issues the codes that operators uploaded, in upload order."""

    async def issue_code(
        self, connection: AsyncConnection, *, item_id: UUID, now: datetime
    ) -> str | None:
        free_code_id = (
            select(PartnerCode.id)
            .where(PartnerCode.item_id == item_id, PartnerCode.issued_at.is_(None))
            .order_by(PartnerCode.id)
            .limit(1)
            .with_for_update(skip_locked=True)
            .scalar_subquery()
        )
        return await connection.scalar(
            update(PartnerCode)
            .where(PartnerCode.id == free_code_id)
            .values(issued_at=now)
            .returning(PartnerCode.code)
        )
