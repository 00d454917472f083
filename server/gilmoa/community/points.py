"""Points for posts and comments. A caller that changes points holds the author's `lock_user`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.community.models import Comment, Content, Post
from gilmoa.ledger.models import PointEntry, PointEntryKind
from gilmoa.ledger.service import PointChange, credit_points, find_entry, reverse_points


@dataclass(frozen=True, kw_only=True)
class PointRule:
    points: int
    daily_limit: int
    award_kind: PointEntryKind
    reversal_kind: PointEntryKind
    restoration_kind: PointEntryKind


POINT_RULES: dict[type[Content], PointRule] = {
    Post: PointRule(
        points=10,
        daily_limit=3,
        award_kind=PointEntryKind.POST,
        reversal_kind=PointEntryKind.POST_REVERSAL,
        restoration_kind=PointEntryKind.POST_RESTORATION,
    ),
    Comment: PointRule(
        points=2,
        daily_limit=10,
        award_kind=PointEntryKind.COMMENT,
        reversal_kind=PointEntryKind.COMMENT_REVERSAL,
        restoration_kind=PointEntryKind.COMMENT_RESTORATION,
    ),
}


@dataclass(frozen=True)
class Allowance:
    next_points: int
    remaining_count: int
    daily_limit: int


async def get_allowance(
    session: AsyncSession, content_class: type[Content], *, user_id: UUID, now: datetime
) -> Allowance:
    """Count awards in the append-only ledger, so that deleting content restores no allowance."""
    rule = POINT_RULES[content_class]
    day_start = get_seoul_day_start(get_seoul_date(now))
    result = await session.execute(
        select(func.count()).where(
            PointEntry.user_id == user_id,
            PointEntry.kind == rule.award_kind,
            PointEntry.created_at >= day_start,
            PointEntry.created_at < day_start + timedelta(days=1),
        )
    )
    remaining_count = max(rule.daily_limit - result.scalar_one(), 0)
    return Allowance(rule.points if remaining_count else 0, remaining_count, rule.daily_limit)


async def award_content_points(session: AsyncSession, content: Content, *, now: datetime) -> None:
    kind = POINT_RULES[type(content)].award_kind
    key = f"{kind}:{content.id}"
    # The entry exists if the id belonged to content that was paid for and then deleted.
    if await find_entry(session, user_id=content.user_id, idempotency_key=key):
        return
    allowance = await get_allowance(session, type(content), user_id=content.user_id, now=now)
    if allowance.next_points:
        await credit_points(
            session, _build_change(content, kind, allowance.next_points, key), now=now
        )
        content.points_awarded = allowance.next_points


async def reverse_content_points(
    session: AsyncSession, content: Content, *, action_id: UUID, now: datetime
) -> None:
    if content.points_awarded:
        kind = POINT_RULES[type(content)].reversal_kind
        change = _build_change(content, kind, content.points_awarded, f"{kind}:{action_id}")
        await reverse_points(session, change, now=now)


async def restore_content_points(
    session: AsyncSession, content: Content, *, action_id: UUID, now: datetime
) -> None:
    """Pay back what the reversal with `action_id` recovered, which the balance may have capped."""
    rule = POINT_RULES[type(content)]
    reversal = await find_entry(
        session, user_id=content.user_id, idempotency_key=f"{rule.reversal_kind}:{action_id}"
    )
    if reversal is not None and reversal.amount:
        kind = rule.restoration_kind
        change = _build_change(content, kind, -reversal.amount, f"{kind}:{action_id}")
        await credit_points(session, change, now=now)


def _build_change(
    content: Content, kind: PointEntryKind, amount: int, idempotency_key: str
) -> PointChange:
    return PointChange(
        user_id=content.user_id,
        kind=kind,
        amount=amount,
        idempotency_key=idempotency_key,
        ref_id=content.get_post_id(),
    )
