from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from gilmoa.config import Settings
from gilmoa.invites.errors import InvalidInviteCodeError
from gilmoa.invites.models import Invitation, UsedPhone
from gilmoa.invites.schemas import InvitedFriend, InviteOverview, InviteResult
from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import PointChange, credit_points
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_user
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.users.models import User
from gilmoa.users.phone import hash_phone

INVITE_BONUS_POINTS = 1000
EXISTING_ACCOUNT_RESULT = InviteResult(status="existingAccount", bonus_points=0)

FRIEND_JOINED_TITLE = LocalizedText(en="A friend joined Gilmoa", ko="친구가 길모아에 가입했어요")
FRIEND_JOINED_BODY = LocalizedText(
    en="{nickname} used your code. You both got {points:,} P.",
    ko="{nickname}님이 내 초대 코드로 가입해 두 사람 모두 {points:,} P를 받았어요.",
)


async def record_used_phone(session: AsyncSession, *, phone: str, settings: Settings) -> bool:
    """Store the hash of `phone`, and return whether this is its first use."""
    inserted_hash = await session.scalar(
        insert(UsedPhone)
        .values(phone_hash=hash_phone(phone, settings=settings))
        .on_conflict_do_nothing()
        .returning(UsedPhone.phone_hash)
    )
    return inserted_hash is not None


async def apply_invite_rules(
    session: AsyncSession,
    *,
    new_user: User,
    invite_code: str | None,
    settings: Settings,
    now: datetime,
) -> InviteResult | None:
    """Run once for every new account. An unknown `invite_code` raises InvalidInviteCodeError."""
    is_new_phone = await record_used_phone(session, phone=new_user.phone, settings=settings)
    if not invite_code:
        return None
    inviter = await _lock_inviter(session, invite_code=invite_code)
    new_user.invited_by = inviter.id
    invitation = Invitation(
        inviter_id=inviter.id,
        friend_id=new_user.id,
        bonus_points=INVITE_BONUS_POINTS if is_new_phone else 0,
        created_at=now,
    )
    session.add(invitation)
    await session.flush()
    if not is_new_phone:
        return InviteResult(status="phoneUsedBefore", bonus_points=0)
    await _pay_bonus(session, invitation, friend=new_user, now=now)
    return InviteResult(status="paid", bonus_points=invitation.bonus_points)


async def get_invite_overview(
    session: AsyncSession, *, user: User, page_request: PageRequest
) -> InviteOverview:
    totals = await session.execute(
        select(
            func.count(Invitation.friend_id), func.coalesce(func.sum(Invitation.bonus_points), 0)
        ).where(Invitation.inviter_id == user.id)
    )
    friend_count, earned_points = totals.one()
    invitations, next_cursor = await fetch_page(
        session,
        select(Invitation)
        .options(joinedload(Invitation.friend, innerjoin=True))
        .where(Invitation.inviter_id == user.id),
        order_by=(Invitation.created_at, Invitation.id),
        page_request=page_request,
    )
    return InviteOverview(
        code=user.invite_code,
        bonus_points=INVITE_BONUS_POINTS,
        friend_count=friend_count,
        earned_points=earned_points,
        items=[
            InvitedFriend(
                id=invitation.id,
                nickname=invitation.friend.nickname,
                bonus_points=invitation.bonus_points,
                joined_at=invitation.created_at,
            )
            for invitation in invitations
        ],
        next_cursor=next_cursor,
    )


async def _lock_inviter(session: AsyncSession, *, invite_code: str) -> User:
    # Also keeps NUL, which PostgreSQL cannot compare, out of the query.
    if not invite_code.isalnum():
        raise InvalidInviteCodeError
    inviter = await session.scalar(
        select(User).where(User.invite_code == invite_code).with_for_update(key_share=True)
    )
    if inviter is None:
        raise InvalidInviteCodeError
    return inviter


async def _pay_bonus(
    session: AsyncSession, invitation: Invitation, *, friend: User, now: datetime
) -> None:
    # Not a user id, which would stay in the other side's ledger after an account deletion.
    idempotency_key = f"invite:{invitation.id}"
    points = invitation.bonus_points
    for user_id, kind in (
        (invitation.inviter_id, PointEntryKind.INVITER_BONUS),
        (friend.id, PointEntryKind.INVITEE_BONUS),
    ):
        change = PointChange(
            user_id=user_id, kind=kind, amount=points, idempotency_key=idempotency_key
        )
        await credit_points(session, change, now=now)
    content = NotificationContent(
        kind=NotificationKind.INVITE,
        title=FRIEND_JOINED_TITLE,
        body=FRIEND_JOINED_BODY.format(nickname=friend.nickname, points=points),
        target_type=TargetType.INVITE,
        actor_id=friend.id,
        idempotency_key=idempotency_key,
    )
    await notify_user(session, content, user_id=invitation.inviter_id, now=now)
