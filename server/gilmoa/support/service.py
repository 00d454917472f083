from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.errors import InvalidFieldError, NotFoundError
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_user
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.support.errors import TicketLimitError
from gilmoa.support.models import SupportReply, SupportTicket, TicketStatus
from gilmoa.support.schemas import ReplyRequest, TicketRequest
from gilmoa.users.service import lock_user

DAILY_TICKET_LIMIT = 10

REPLY_TITLE = LocalizedText(en="Support has replied", ko="문의에 답변이 도착했어요")
# The reply itself stays off the lock screen.
REPLY_BODY = LocalizedText(en="Tap to read our answer.", ko="눌러서 답변을 확인해 보세요.")

SELECT_TICKETS = select(SupportTicket).options(selectinload(SupportTicket.replies))


async def create_ticket(
    session: AsyncSession, request: TicketRequest, *, user_id: UUID, now: datetime
) -> SupportTicket:
    """Repeating `request.id` returns the first ticket."""
    await lock_user(session, user_id=user_id)
    ticket = await session.scalar(SELECT_TICKETS.where(SupportTicket.id == request.id))
    if ticket is not None:
        if ticket.user_id != user_id:
            raise InvalidFieldError(field="id")
        return ticket

    await _check_daily_limit(session, user_id=user_id, now=now)
    ticket = SupportTicket(
        id=request.id,
        user_id=user_id,
        body=request.body,
        diagnostics=request.diagnostics.model_dump(mode="json"),
        status=TicketStatus.OPEN,
        created_at=now,
        replies=[],
    )
    session.add(ticket)
    await session.flush()
    return ticket


async def get_ticket(session: AsyncSession, *, ticket_id: UUID) -> SupportTicket:
    ticket = await session.scalar(SELECT_TICKETS.where(SupportTicket.id == ticket_id))
    if ticket is None:
        raise NotFoundError
    return ticket


async def list_tickets(
    session: AsyncSession,
    *,
    page_request: PageRequest,
    user_id: UUID | None = None,
    status: TicketStatus | None = None,
) -> tuple[Sequence[SupportTicket], str | None]:
    """Return one page, newest first. A filter that is None matches every ticket."""
    statement = SELECT_TICKETS
    if user_id is not None:
        statement = statement.where(SupportTicket.user_id == user_id)
    if status is not None:
        statement = statement.where(SupportTicket.status == status)
    return await fetch_page(
        session,
        statement,
        order_by=(SupportTicket.created_at, SupportTicket.id),
        page_request=page_request,
    )


async def reply_to_ticket(
    session: AsyncSession, reply: ReplyRequest, *, ticket_id: UUID, now: datetime
) -> None:
    """Add an operator's reply and notify the user. Repeating `reply.id` changes nothing."""
    ticket = await get_ticket(session, ticket_id=ticket_id)
    await session.execute(
        insert(SupportReply)
        .values(id=reply.id, ticket_id=ticket.id, body=reply.body, created_at=now)
        .on_conflict_do_nothing()
    )
    ticket.status = TicketStatus.ANSWERED
    content = NotificationContent(
        kind=NotificationKind.SUPPORT,
        title=REPLY_TITLE,
        body=REPLY_BODY,
        target_type=TargetType.SUPPORT_TICKET,
        target_id=ticket.id,
        idempotency_key=f"support-reply:{reply.id}",
    )
    await notify_user(session, content, user_id=ticket.user_id, now=now)
    await session.refresh(ticket, ["replies"])


async def _check_daily_limit(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    ticket_count = await session.scalar(
        select(func.count()).where(
            SupportTicket.user_id == user_id,
            SupportTicket.created_at >= get_seoul_day_start(get_seoul_date(now)),
        )
    )
    if (ticket_count or 0) >= DAILY_TICKET_LIMIT:
        raise TicketLimitError(limit=DAILY_TICKET_LIMIT)
