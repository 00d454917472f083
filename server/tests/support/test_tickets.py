import asyncio
from uuid import UUID, uuid4

import pytest

from gilmoa.pagination import PageRequest
from gilmoa.support.models import TicketStatus
from gilmoa.support.schemas import ReplyRequest
from gilmoa.support.service import list_tickets, reply_to_ticket
from tests.support.factories import DIAGNOSTICS, send_ticket


async def list_bodies(account):
    return [ticket["body"] for ticket in (await account.client.get("/support")).json()["items"]]


@pytest.fixture
async def ticket_id(account):
    return (await send_ticket(account)).json()["id"]


@pytest.fixture
def reply(transaction, clock, ticket_id):
    async def send_reply(reply_id=None):
        request = ReplyRequest(id=reply_id or uuid4(), body="Please allow location.")
        async with transaction() as session:
            await reply_to_ticket(session, request, ticket_id=UUID(ticket_id), now=clock.now())

    return send_reply


async def test_new_ticket_is_open_and_keeps_its_diagnostics(account, ticket_id):
    ticket = (await account.client.get(f"/support/{ticket_id}")).json()

    assert (ticket["status"], ticket["diagnostics"], ticket["replies"]) == ("open", DIAGNOSTICS, [])


async def test_concurrent_retries_create_one_ticket(account):
    request_id = str(uuid4())

    responses = await asyncio.gather(
        *(send_ticket(account, id=request_id, body="Help") for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert await list_bodies(account) == ["Help"]


async def test_list_omits_tickets_of_other_users(create_account, ticket_id):
    assert await list_bodies(await create_account()) == []


async def test_ticket_of_another_user_is_not_found(create_account, ticket_id):
    response = await (await create_account()).client.get(f"/support/{ticket_id}")

    assert response.status_code == 404


async def test_id_of_another_users_ticket_is_refused(create_account, ticket_id):
    assert (await send_ticket(await create_account(), id=ticket_id)).status_code == 422


@pytest.mark.parametrize("body", ["", "  \n", "a\x00", "a" * 4001])
async def test_invalid_body_is_refused(account, body):
    assert (await send_ticket(account, body=body)).status_code == 422


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": 37.5},
        {"token": "secret"},
        {"trackingState": "37.5,127.0"},
        {"unsentTripCount": -1},
        {"unsentTripCount": 10**30},
        {"lastFixAt": "2027-01-11T10:00:00"},
        {"appVersion": "1" * 33},
        {"osVersion": "18\x00"},
    ],
)
async def test_diagnostics_outside_the_schema_are_refused(account, overrides):
    assert (await send_ticket(account, diagnostics=DIAGNOSTICS | overrides)).status_code == 422


async def test_eleventh_ticket_of_a_day_is_refused(account):
    for _ in range(10):
        await send_ticket(account)

    assert (await send_ticket(account)).json()["code"] == "ticket_limit_reached"


async def test_reply_answers_the_ticket(account, reply):
    await reply()

    [ticket] = (await account.client.get("/support")).json()["items"]
    assert ticket["status"] == "answered"
    assert [item["body"] for item in ticket["replies"]] == ["Please allow location."]


async def test_reply_notifies_the_user(account, ticket_id, reply):
    await reply()

    [notification] = (await account.client.get("/notifications")).json()["items"]
    assert notification["target"] == {"type": "supportTicket", "id": ticket_id}


async def test_repeated_reply_is_stored_once(account, ticket_id, reply):
    reply_id = uuid4()

    await reply(reply_id)
    await reply(reply_id)

    assert len((await account.client.get(f"/support/{ticket_id}")).json()["replies"]) == 1


async def test_open_filter_omits_answered_tickets(account, reply, transaction):
    await reply()
    await send_ticket(account, body="Unanswered")

    async with transaction() as session:
        tickets, _ = await list_tickets(
            session, status=TicketStatus.OPEN, page_request=PageRequest()
        )

    assert [ticket.body for ticket in tickets] == ["Unanswered"]
