from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, Response

from gilmoa.clock import SEOUL
from gilmoa.console.errors import FieldError
from gilmoa.console.forms import ConsoleForm, PostedForm
from gilmoa.console.pages import ConsolePage, PageContext
from gilmoa.dependencies import PathId
from gilmoa.errors import DomainError
from gilmoa.events import management
from gilmoa.events.errors import InvalidPeriodError, InvalidRuleError
from gilmoa.events.rule import RuleKind, parse_rule
from gilmoa.events.schemas import EventFields
from gilmoa.pagination import PageQuery

router = APIRouter(prefix="/events")

# The value of a datetime-local input has no offset.
SEOUL_OFFSET = "+09:00"
FIELD_BY_ERROR: dict[type[DomainError], str] = {InvalidPeriodError: "end_at"}
RULE_LABELS = {
    RuleKind.CHECK_IN: "Check in",
    RuleKind.TRIP_COUNT: "Trips",
    RuleKind.TRANSIT_TRIP_COUNT: "Transit trips",
    RuleKind.SAFE_TRIP_COUNT: "Safe trips",
    RuleKind.DISTANCE_KM: "Kilometres",
}


@router.get("")
async def list_events(page: ConsolePage, page_request: PageQuery) -> Response:
    events, next_cursor = await management.list_all_events(page.session, page_request=page_request)
    return page.render(
        "events.html",
        events=[(event, parse_rule(event.rule)) for event in events],
        next_cursor=next_cursor,
        rule_labels=RULE_LABELS,
    )


@router.get("/new")
async def show_new_event(page: ConsolePage) -> Response:
    return page.render("event.html", event=None, rule_labels=RULE_LABELS)


@router.post("/new")
async def create_event(page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors(FIELD_BY_ERROR):
        await management.create_event(page.session, _parse_fields(form))
        return await form.commit("/events", "Event created.")
    return await show_new_event(page)


@router.get("/{id}")
async def show_event(event_id: PathId, page: ConsolePage) -> Response:
    return await _render_event(page, event_id=event_id)


@router.post("/{id}")
async def update_event(event_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors(FIELD_BY_ERROR):
        await management.update_event(page.session, _parse_fields(form), event_id=event_id)
        return await form.commit("/events", "Event saved.")
    return await _render_event(page, event_id=event_id)


async def _render_event(page: PageContext, *, event_id: UUID) -> Response:
    event = await management.get_event(page.session, event_id=event_id)
    rule = parse_rule(event.rule)
    initial_values = EventFields.model_validate(event).model_dump() | {
        "start_at": _format_input_time(event.start_at),
        "end_at": _format_input_time(event.end_at),
        "rule_kind": rule.kind,
        "rule_target": "" if rule.kind == RuleKind.CHECK_IN else rule.target,
    }
    return page.render(
        "event.html",
        initial_values=initial_values,
        event=event,
        claim_count=await management.count_claims(page.session, event_id=event_id),
        rule_labels=RULE_LABELS,
    )


def _format_input_time(instant: datetime) -> str:
    return f"{instant.astimezone(SEOUL):%Y-%m-%dT%H:%M}"


def _parse_fields(form: PostedForm) -> EventFields:
    rule = form.get_text("rule_kind")
    if rule != RuleKind.CHECK_IN:
        rule = f"{rule}:{form.get_number_text('rule_target')}"
    fields = EventFields.model_validate(
        {
            **form.get_texts("title", "description"),
            "start_at": form.get_text("start_at") + SEOUL_OFFSET,
            "end_at": form.get_text("end_at") + SEOUL_OFFSET,
            "reward_points": form.get_number_text("reward_points"),
            "rule": rule,
        }
    )
    try:
        parse_rule(fields.rule)
    except InvalidRuleError:
        raise FieldError("rule_target", "Enter a whole number from 1 to 99,999.") from None
    return fields
