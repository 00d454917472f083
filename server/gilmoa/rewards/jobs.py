"""Settles redemptions that got no code at once. Each is handled in a transaction of its own."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.context import AppContext
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_user
from gilmoa.rewards.coupons import select_redemptions
from gilmoa.rewards.models import ISSUE_TIMEOUT, Redemption, RedemptionState
from gilmoa.rewards.redemption import attempt_issue, refund_redemption
from gilmoa.users.models import User

ISSUED_TITLE = LocalizedText(en="Your coupon is ready", ko="쿠폰이 도착했어요")
ISSUED_BODY = LocalizedText(
    en="The code for {title} is in My coupons.", ko="내 쿠폰에서 {title} 코드를 확인하세요."
)
REFUNDED_TITLE = LocalizedText(en="Your points are back", ko="포인트를 돌려드렸어요")
REFUNDED_BODY = LocalizedText(
    en="We couldn't issue {title} within 24 hours, so we refunded {cost_points:,} P.",
    ko="{title} 쿠폰을 24시간 안에 발급하지 못해 {cost_points:,} P를 돌려드렸어요.",
)


async def retry_unsettled_redemptions(context: AppContext, now: datetime) -> None:
    issuer = context.dependencies.coupon_issuer
    item_ids_without_codes: set[UUID] = set()
    for candidate in await _list_unsettled(context, Redemption.created_at > now - ISSUE_TIMEOUT):
        if candidate.item_id in item_ids_without_codes:
            continue
        async with context.session_factory.begin() as session:
            redemption = await _lock_if_unsettled(session, redemption_id=candidate.id)
            if redemption is None:
                continue
            await attempt_issue(session, redemption, issuer=issuer, now=now)
            if redemption.state == RedemptionState.PENDING:
                item_ids_without_codes.add(redemption.item_id)
            elif redemption.state == RedemptionState.ISSUED:
                await _notify_owner(session, redemption, ISSUED_TITLE, ISSUED_BODY, now=now)


async def refund_expired_redemptions(context: AppContext, now: datetime) -> None:
    for candidate in await _list_unsettled(context, Redemption.created_at <= now - ISSUE_TIMEOUT):
        async with context.session_factory.begin() as session:
            redemption = await _lock_if_unsettled(session, redemption_id=candidate.id)
            if redemption is None:
                continue
            await refund_redemption(session, redemption, now=now)
            await _notify_owner(session, redemption, REFUNDED_TITLE, REFUNDED_BODY, now=now)


async def _list_unsettled(
    context: AppContext, condition: ColumnElement[bool]
) -> Sequence[Redemption]:
    async with context.session_factory() as session:
        redemptions = await session.scalars(
            select(Redemption)
            .where(Redemption.settled_at.is_(None), condition)
            .order_by(Redemption.created_at)
        )
        return redemptions.all()


async def _lock_if_unsettled(session: AsyncSession, *, redemption_id: UUID) -> Redemption | None:
    """Lock the redemption and its user. A row that is locked already waits for the next run."""
    return await session.scalar(
        select_redemptions()
        .join(User, User.id == Redemption.user_id)
        .where(Redemption.id == redemption_id, Redemption.settled_at.is_(None))
        .with_for_update(of=(User, Redemption), key_share=True, skip_locked=True)
    )


async def _notify_owner(
    session: AsyncSession,
    redemption: Redemption,
    title: LocalizedText,
    body: LocalizedText,
    *,
    now: datetime,
) -> None:
    content = NotificationContent(
        kind=NotificationKind.COUPON,
        title=title,
        body=body.format(title=redemption.item.title, cost_points=redemption.cost_points),
        idempotency_key=f"redemption:{redemption.id}",
        target_type=TargetType.COUPON,
        target_id=redemption.id,
    )
    await notify_user(session, content, user_id=redemption.user_id, now=now)
