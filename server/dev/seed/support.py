from datetime import timedelta
from uuid import uuid4

from dev.seed.context import SeedContext
from gilmoa.support.schemas import Diagnostics, ReplyRequest, TicketRequest
from gilmoa.support.service import create_ticket, reply_to_ticket

DIAGNOSTICS = Diagnostics(
    location_permission="whenInUse",
    motion_permission="granted",
    notification_permission="granted",
    is_location_service_enabled=True,
    tracking_state="off",
    last_fix_at=None,
    unsent_trip_count=0,
    is_online=True,
    app_version="1.0.0",
    os_name="ios",
    os_version="18.2",
)
ANSWERED_TICKET_BODY = "My drive to work on Tuesday morning isn't in my trip list."
REPLY_BODY = (
    "Sorry about the missing trip. Location was set to “While using the app”, so Gilmoa couldn't "
    "record in the background. Choose “Always” in Settings and your next drive will be logged."
)
OPEN_TICKET_BODY = "지하철로 출근했는데 자동차로 기록됐어요. 어떻게 바꾸나요?"


async def seed_support(context: SeedContext) -> None:
    session, users, now = context.session, context.users, context.now
    ticket = await create_ticket(
        session,
        TicketRequest(id=uuid4(), body=ANSWERED_TICKET_BODY, diagnostics=DIAGNOSTICS),
        user_id=users.commuter.id,
        now=now - timedelta(days=5),
    )
    reply = ReplyRequest(id=uuid4(), body=REPLY_BODY)
    await reply_to_ticket(session, reply, ticket_id=ticket.id, now=now - timedelta(days=4))
    await create_ticket(
        session,
        TicketRequest(id=uuid4(), body=OPEN_TICKET_BODY, diagnostics=DIAGNOSTICS),
        user_id=users.members[3].id,
        now=now - timedelta(hours=3),
    )
