"""The state changes of a redemption. Locks are taken in the order user, item, partner code."""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import PointChange, credit_points, debit_points
from gilmoa.rewards.catalog import lock_item
from gilmoa.rewards.coupons import find_redemption
from gilmoa.rewards.errors import (
    CostChangedError,
    ItemUnavailableError,
    RedemptionIdConflictError,
    SoldOutError,
)
from gilmoa.rewards.issuer import CouponIssuer
from gilmoa.rewards.models import CatalogItem, Redemption, RedemptionState
from gilmoa.rewards.schemas import RedemptionRequest
from gilmoa.users.service import lock_user

logger = logging.getLogger(__name__)


async def redeem_item(
    session: AsyncSession,
    request: RedemptionRequest,
    *,
    user_id: UUID,
    issuer: CouponIssuer,
    now: datetime,
) -> Redemption:
    """Deduct the cost and try to issue a code. A repeated `request.id` charges nothing."""
    await lock_user(session, user_id=user_id)
    redemption = await find_redemption(session, user_id=user_id, redemption_id=request.id)
    if redemption is not None and redemption.item_id == request.item_id:
        return redemption

    item = await lock_item(session, item_id=request.item_id)
    if not item.active:
        raise ItemUnavailableError
    if item.stock == 0:
        raise SoldOutError
    if item.cost_points != request.cost_points:
        raise CostChangedError(cost_points=item.cost_points)

    redemption = await _insert_redemption(
        session, redemption_id=request.id, user_id=user_id, item=item, now=now
    )
    item.stock -= 1
    await debit_points(session, _build_point_change(redemption, PointEntryKind.REDEMPTION), now=now)
    await attempt_issue(session, redemption, issuer=issuer, now=now)
    return redemption


async def attempt_issue(
    session: AsyncSession, redemption: Redemption, *, issuer: CouponIssuer, now: datetime
) -> None:
    """Move an unsettled, locked `redemption` to issued, pending or failed."""
    connection = await session.connection()
    try:
        # The savepoint undoes a failed issuer's writes and keeps the transaction usable.
        async with connection.begin_nested():
            code = await issuer.issue_code(connection, item_id=redemption.item_id, now=now)
    except Exception:
        # The whole transaction ended with its connection, so no state can be recorded.
        if connection.invalidated:
            raise
        logger.exception("CouponIssuer failed for redemption_id=%s", redemption.id)
        redemption.state = RedemptionState.FAILED
        return

    if code is None:
        redemption.state = RedemptionState.PENDING
        return
    redemption.state = RedemptionState.ISSUED
    redemption.code = code
    redemption.settled_at = now


async def refund_redemption(
    session: AsyncSession, redemption: Redemption, *, now: datetime
) -> None:
    """Return the points and the stock of an unsettled, locked `redemption`."""
    change = _build_point_change(redemption, PointEntryKind.REDEMPTION_REFUND)
    await credit_points(session, change, now=now)
    item = await lock_item(session, item_id=redemption.item_id)
    item.stock += 1
    redemption.state = RedemptionState.REFUNDED
    redemption.settled_at = now


async def _insert_redemption(
    session: AsyncSession, *, redemption_id: UUID, user_id: UUID, item: CatalogItem, now: datetime
) -> Redemption:
    redemption: Redemption | None = await session.scalar(
        insert(Redemption)
        .values(
            id=redemption_id,
            user_id=user_id,
            item_id=item.id,
            cost_points=item.cost_points,
            state=RedemptionState.PENDING,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Redemption)
    )
    if redemption is None:
        raise RedemptionIdConflictError
    set_committed_value(redemption, "item", item)
    return redemption


def _build_point_change(redemption: Redemption, kind: PointEntryKind) -> PointChange:
    return PointChange(
        user_id=redemption.user_id,
        kind=kind,
        amount=redemption.cost_points,
        idempotency_key=f"{kind}:{redemption.id}",
        ref_id=redemption.id,
        label=redemption.item.title,
    )
