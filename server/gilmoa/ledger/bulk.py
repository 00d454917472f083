"""Credits many users in a constant number of statements."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.database import build_insert_per_user
from gilmoa.ledger.models import PointEntry, PointEntryKind
from gilmoa.users.models import User


async def credit_points_to_users(
    session: AsyncSession,
    *,
    user_ids: Sequence[UUID],
    kind: PointEntryKind,
    amount: int,
    idempotency_key: str,
    ref_id: UUID,
    label: str,
    now: datetime,
) -> Sequence[UUID]:
    """Return the ids of the credited users.

    Deleted users and users who already have an entry with `idempotency_key` are skipped.
    """
    # The same lock mode and order as `lock_user`.
    locked_user_ids = await session.scalars(
        select(User.id)
        .where(User.id == any_(literal(list(user_ids), ARRAY(Uuid()))))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    values = {
        "amount": amount,
        "kind": kind,
        "ref_id": ref_id,
        "label": label,
        "idempotency_key": idempotency_key,
        "created_at": now,
    }
    entries = (
        build_insert_per_user(PointEntry, values, user_ids=locked_user_ids.all())
        .on_conflict_do_nothing()
        .returning(PointEntry.user_id)
        .cte()
    )
    credited_user_ids = await session.scalars(
        update(User)
        .where(User.id == entries.c.user_id)
        .values(points_balance=User.points_balance + amount)
        .returning(User.id)
        .execution_options(synchronize_session=False)
    )
    return credited_user_ids.all()
