"""Events as one user sees them, and claiming their rewards."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.events.errors import EventEndedError, EventIncompleteError, EventNotStartedError
from gilmoa.events.management import get_event
from gilmoa.events.models import Event, EventClaim
from gilmoa.events.progress import measure_trip_progress
from gilmoa.events.rule import RuleKind, parse_rule
from gilmoa.events.schemas import EventResponse, EventStatus
from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import PointChange, credit_points
from gilmoa.users.service import lock_user

# A trip that starts in an event's last minutes is scored after the event has ended.
CLAIM_GRACE_PERIOD = timedelta(days=7)
PREVIEW_PERIOD = timedelta(days=7)

REFUSAL_BY_STATUS = {
    EventStatus.UPCOMING: EventNotStartedError,
    EventStatus.IN_PROGRESS: EventIncompleteError,
    EventStatus.ENDED: EventEndedError,
}


async def list_user_events(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[EventResponse]:
    """Return the current events in the order of EventStatus, then by ascending end."""
    events = await session.scalars(
        select(Event)
        .where(Event.start_at <= now + PREVIEW_PERIOD, Event.end_at > now - CLAIM_GRACE_PERIOD)
        .order_by(Event.end_at, Event.id)
    )
    responses = await _describe_events(session, events.all(), user_id=user_id, now=now)
    return sorted(responses, key=lambda response: list(EventStatus).index(response.status))


async def get_user_event(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, now: datetime
) -> EventResponse:
    event = await get_event(session, event_id=event_id)
    (response,) = await _describe_events(session, [event], user_id=user_id, now=now)
    return response


async def claim_event(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, now: datetime
) -> EventResponse:
    """Pay the reward. A repeated claim succeeds and pays nothing."""
    await lock_user(session, user_id=user_id)
    event = await get_user_event(session, event_id=event_id, user_id=user_id, now=now)
    if event.status == EventStatus.CLAIMED:
        return event
    if event.status != EventStatus.CLAIMABLE:
        raise REFUSAL_BY_STATUS[event.status]

    session.add(
        EventClaim(
            user_id=user_id, event_id=event_id, reward_points=event.reward_points, claimed_at=now
        )
    )
    change = PointChange(
        user_id=user_id,
        kind=PointEntryKind.EVENT_REWARD,
        amount=event.reward_points,
        idempotency_key=f"event:{event_id}",
        ref_id=event_id,
        label=event.title,
    )
    await credit_points(session, change, now=now)
    return await get_user_event(session, event_id=event_id, user_id=user_id, now=now)


async def _describe_events(
    session: AsyncSession, events: Sequence[Event], *, user_id: UUID, now: datetime
) -> list[EventResponse]:
    event_ids = [event.id for event in events]
    progress_by_event_id = await measure_trip_progress(
        session, user_id=user_id, event_ids=event_ids
    )
    claims = await session.scalars(
        select(EventClaim).where(EventClaim.user_id == user_id, EventClaim.event_id.in_(event_ids))
    )
    claim_by_event_id = {claim.event_id: claim for claim in claims}
    return [
        _describe_event(
            event,
            progress=progress_by_event_id[event.id],
            claim=claim_by_event_id.get(event.id),
            now=now,
        )
        for event in events
    ]


def _describe_event(
    event: Event, *, progress: float, claim: EventClaim | None, now: datetime
) -> EventResponse:
    rule = parse_rule(event.rule)
    is_check_in = rule.kind == RuleKind.CHECK_IN
    claim_end_at = event.end_at if is_check_in else event.end_at + CLAIM_GRACE_PERIOD

    if claim is not None:
        status = EventStatus.CLAIMED
    elif now < event.start_at:
        status = EventStatus.UPCOMING
    elif (is_check_in or progress >= rule.target) and now < claim_end_at:
        status = EventStatus.CLAIMABLE
    elif now < event.end_at:
        status = EventStatus.IN_PROGRESS
    else:
        status = EventStatus.ENDED

    return EventResponse(
        id=event.id,
        title=event.title,
        description=event.description,
        start_at=event.start_at,
        end_at=event.end_at,
        claim_end_at=claim_end_at,
        reward_points=claim.reward_points if claim else event.reward_points,
        rule_kind=rule.kind,
        target=rule.target,
        progress=rule.target if claim else min(progress, rule.target),
        status=status,
    )
