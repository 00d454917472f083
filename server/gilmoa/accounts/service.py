"""Account deletion, which spans every domain."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.auth.sms_codes import delete_phone_records
from gilmoa.config import Settings
from gilmoa.invites.service import record_used_phone
from gilmoa.media.storage import delete_user_media
from gilmoa.rewards.coupons import select_redemptions
from gilmoa.rewards.models import Redemption
from gilmoa.rewards.redemption import refund_redemption
from gilmoa.users.models import User
from gilmoa.users.service import lock_user


async def delete_account(
    session: AsyncSession, *, user_id: UUID, settings: Settings, now: datetime
) -> None:
    """Delete everything of the user except the keyed hash of their phone number."""
    user = await lock_user(session, user_id=user_id)
    await _release_reserved_stock(session, user_id=user_id, now=now)
    await record_used_phone(session, phone=user.phone, settings=settings)
    await delete_phone_records(session, phone=user.phone, settings=settings)
    # Every row of the user references this one with ON DELETE CASCADE.
    await session.execute(delete(User).where(User.id == user_id))
    # Before the commit: if it fails, the account still exists and the user can try again.
    await delete_user_media(settings, user_id=user_id)


async def _release_reserved_stock(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    unsettled_redemptions = await session.scalars(
        select_redemptions()
        .where(Redemption.user_id == user_id, Redemption.settled_at.is_(None))
        # A fixed order of item locks keeps concurrent deletions from deadlocking.
        .order_by(Redemption.item_id)
    )
    for redemption in unsettled_redemptions:
        await refund_redemption(session, redemption, now=now)
