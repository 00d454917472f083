from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Now, PathId, Transaction
from gilmoa.events import service
from gilmoa.events.schemas import EventResponse
from gilmoa.pagination import Page

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(user: CurrentUser, session: Transaction, now: Now) -> Page[EventResponse]:
    """The current events are one page."""
    events = await service.list_user_events(session, user_id=user.id, now=now)
    return Page(items=events, next_cursor=None)


@router.get("/{id}")
async def get_event(
    event_id: PathId, user: CurrentUser, session: Transaction, now: Now
) -> EventResponse:
    return await service.get_user_event(session, event_id=event_id, user_id=user.id, now=now)


@router.post("/{id}/claim")
async def claim_event(
    event_id: PathId, user: CurrentUser, session: Transaction, now: Now
) -> EventResponse:
    return await service.claim_event(session, event_id=event_id, user_id=user.id, now=now)
