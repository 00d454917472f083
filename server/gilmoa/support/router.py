from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Now, PathId, Transaction
from gilmoa.errors import NotFoundError
from gilmoa.pagination import Page, PageQuery
from gilmoa.support import service
from gilmoa.support.schemas import TicketRequest, TicketResponse

router = APIRouter(prefix="/support", tags=["support"])


@router.post("", status_code=201)
async def create_ticket(
    body: TicketRequest, user: CurrentUser, session: Transaction, now: Now
) -> TicketResponse:
    ticket = await service.create_ticket(session, body, user_id=user.id, now=now)
    return TicketResponse.model_validate(ticket)


@router.get("")
async def list_tickets(
    user: CurrentUser, session: Transaction, page_request: PageQuery
) -> Page[TicketResponse]:
    tickets, next_cursor = await service.list_tickets(
        session, user_id=user.id, page_request=page_request
    )
    items = [TicketResponse.model_validate(ticket) for ticket in tickets]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{id}")
async def get_ticket(ticket_id: PathId, user: CurrentUser, session: Transaction) -> TicketResponse:
    ticket = await service.get_ticket(session, ticket_id=ticket_id)
    if ticket.user_id != user.id:
        raise NotFoundError
    return TicketResponse.model_validate(ticket)
