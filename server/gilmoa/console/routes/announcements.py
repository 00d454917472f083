from uuid import uuid4

from fastapi import APIRouter, Response

from gilmoa.console.errors import FieldError
from gilmoa.console.forms import ConsoleForm
from gilmoa.console.pages import ConsolePage
from gilmoa.console.queries import list_unfinished_events
from gilmoa.events.management import get_event
from gilmoa.notifications import announcements
from gilmoa.pagination import PageQuery

router = APIRouter(prefix="/announcements")


@router.get("")
async def list_announcements(page: ConsolePage, page_request: PageQuery) -> Response:
    items, next_cursor = await announcements.list_announcements(
        page.session, page_request=page_request
    )
    return page.render("announcements.html", announcements=items, next_cursor=next_cursor)


@router.get("/new")
async def show_new_announcement(page: ConsolePage) -> Response:
    events = await list_unfinished_events(page.session, now=page.now)
    event_titles = {"": "The inbox"} | {str(event.id): event.title for event in events}
    return page.render("announcement.html", event_titles=event_titles)


@router.post("/new")
async def send_announcement(page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors():
        announcement = announcements.Announcement.model_validate(
            {
                **form.get_texts("title_en", "title_ko", "body_en", "body_ko", "is_event_news"),
                "id": uuid4(),
                "event_id": form.get_text("event_id") or None,
            }
        )
        if announcement.event_id is not None:
            if not announcement.is_event_news:
                raise FieldError("event_id", "Only event news can open an event.")
            await get_event(page.session, event_id=announcement.event_id)
        if not form.is_checked("is_confirmed"):
            raise FieldError("is_confirmed", "Confirm this to send the announcement.")
        await announcements.send_announcement(page.session, announcement, now=page.now)
        return await form.commit("/announcements", "Announcement sent to every user.")
    return await show_new_announcement(page)
