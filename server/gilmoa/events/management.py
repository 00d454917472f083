"""Creating and editing events, for operators."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.errors import NotFoundError
from gilmoa.events.errors import InvalidPeriodError
from gilmoa.events.models import Event, EventClaim
from gilmoa.events.rule import parse_rule
from gilmoa.events.schemas import EventFields
from gilmoa.pagination import PageRequest, fetch_page


async def get_event(session: AsyncSession, *, event_id: UUID) -> Event:
    event = await session.get(Event, event_id)
    if event is None:
        raise NotFoundError
    return event


async def list_all_events(
    session: AsyncSession, *, page_request: PageRequest
) -> tuple[Sequence[Event], str | None]:
    return await fetch_page(
        session, select(Event), order_by=(Event.end_at, Event.id), page_request=page_request
    )


async def count_claims(session: AsyncSession, *, event_id: UUID) -> int:
    statement = select(func.count()).where(EventClaim.event_id == event_id)
    return (await session.execute(statement)).scalar_one()


async def create_event(session: AsyncSession, fields: EventFields) -> Event:
    _validate_fields(fields)
    event = Event(**fields.model_dump())
    session.add(event)
    await session.flush()
    return event


async def update_event(session: AsyncSession, fields: EventFields, *, event_id: UUID) -> Event:
    """Rewards that were already claimed stay as paid."""
    _validate_fields(fields)
    event = await get_event(session, event_id=event_id)
    for name, value in fields:
        setattr(event, name, value)
    return event


def _validate_fields(fields: EventFields) -> None:
    parse_rule(fields.rule)
    if fields.end_at <= fields.start_at:
        raise InvalidPeriodError
