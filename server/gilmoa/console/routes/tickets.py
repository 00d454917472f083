from uuid import uuid4

from fastapi import APIRouter, Response

from gilmoa.console.forms import ConsoleForm
from gilmoa.console.pages import ConsolePage
from gilmoa.console.queries import load_users
from gilmoa.dependencies import PathId
from gilmoa.pagination import PageQuery
from gilmoa.support import service
from gilmoa.support.models import TicketStatus
from gilmoa.support.schemas import Diagnostics, ReplyRequest
from gilmoa.users.models import User

router = APIRouter(prefix="/tickets")


@router.get("")
async def list_tickets(
    page: ConsolePage, page_request: PageQuery, status: TicketStatus = TicketStatus.OPEN
) -> Response:
    tickets, next_cursor = await service.list_tickets(
        page.session, page_request=page_request, status=status
    )
    users = await load_users(page.session, [ticket.user_id for ticket in tickets])
    return page.render(
        "tickets.html", tickets=tickets, users=users, status=status, next_cursor=next_cursor
    )


@router.get("/{id}")
async def show_ticket(ticket_id: PathId, page: ConsolePage) -> Response:
    ticket = await service.get_ticket(page.session, ticket_id=ticket_id)
    return page.render(
        "ticket.html",
        ticket=ticket,
        user=await page.session.get_one(User, ticket.user_id),
        diagnostics=Diagnostics.model_validate(ticket.diagnostics),
    )


@router.post("/{id}")
async def reply_to_ticket(ticket_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors():
        reply = ReplyRequest(id=uuid4(), body=form.get_text("body"))
        await service.reply_to_ticket(page.session, reply, ticket_id=ticket_id, now=page.now)
        return await form.commit(f"/tickets/{ticket_id}", "Reply sent.")
    return await show_ticket(ticket_id, page)
