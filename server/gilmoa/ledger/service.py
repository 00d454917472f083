"""The only writer of ledger entries and balances.

Each function takes a positive `amount` and returns the entry. Repeating a call with the same
`idempotency_key` returns the first entry and changes nothing.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.ledger.errors import InsufficientPointsError
from gilmoa.ledger.models import PointEntry, PointEntryKind
from gilmoa.users.service import lock_user


@dataclass(frozen=True, kw_only=True)
class PointChange:
    user_id: UUID
    kind: PointEntryKind
    amount: int
    idempotency_key: str
    ref_id: UUID | None = None
    label: str | None = None


async def credit_points(session: AsyncSession, change: PointChange, *, now: datetime) -> PointEntry:
    return await _append_entry(session, change, signed_amount=change.amount, now=now)


async def debit_points(session: AsyncSession, change: PointChange, *, now: datetime) -> PointEntry:
    """Raise InsufficientPointsError if the balance is below the amount."""
    return await _append_entry(session, change, signed_amount=-change.amount, now=now)


async def reverse_points(
    session: AsyncSession, change: PointChange, *, now: datetime
) -> PointEntry:
    """Take back at most the balance. The entry records the amount actually recovered."""
    user = await lock_user(session, user_id=change.user_id)
    recovered_amount = min(change.amount, user.points_balance)
    return await _append_entry(session, change, signed_amount=-recovered_amount, now=now)


async def find_entry(
    session: AsyncSession, *, user_id: UUID, idempotency_key: str
) -> PointEntry | None:
    return await session.scalar(
        select(PointEntry).where(
            PointEntry.user_id == user_id, PointEntry.idempotency_key == idempotency_key
        )
    )


async def _append_entry(
    session: AsyncSession, change: PointChange, *, signed_amount: int, now: datetime
) -> PointEntry:
    user = await lock_user(session, user_id=change.user_id)
    entry = await find_entry(session, user_id=user.id, idempotency_key=change.idempotency_key)
    if entry is not None:
        return entry

    new_balance = user.points_balance + signed_amount
    if new_balance < 0:
        raise InsufficientPointsError(missing_points=-new_balance)
    user.points_balance = new_balance
    entry = PointEntry(
        user_id=user.id,
        amount=signed_amount,
        kind=change.kind,
        ref_id=change.ref_id,
        label=change.label,
        idempotency_key=change.idempotency_key,
        created_at=now,
    )
    session.add(entry)
    await session.flush()
    return entry
