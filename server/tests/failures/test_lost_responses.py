"""The API commits, the connection is cut before the response arrives, and the phone retries."""

from uuid import uuid4

import pytest
from httpx2 import TransportError
from sqlalchemy import func, select

from gilmoa.events.management import create_event
from gilmoa.metadata import metadata
from gilmoa.quiz.scheduling import schedule_quiz
from tests.community.factories import create_post, send_comment, send_post
from tests.events.factories import build_event_fields, claim_reward
from tests.failures.processes import connect_account
from tests.failures.proxy import run_api_proxy
from tests.media.factories import encode_image, list_media_files
from tests.quiz.factories import build_draft
from tests.support.factories import send_ticket
from tests.trips.factories import build_drive, post_batch, post_finish, upload_trip

PHONE = "+821077770001"


@pytest.fixture
async def proxy(api_process):
    async with run_api_proxy(api_process.port) as proxy:
        yield proxy


@pytest.fixture
def phone(account, proxy):
    """`account`, connected through the proxy."""
    return connect_account(account, proxy.port)


@pytest.fixture
def retry_after_lost_response(proxy, context, settings):
    """Return the response to the retry. Only the first attempt may change the stored data."""

    async def read_stored_data():
        async with context.engine.connect() as connection:
            rows_by_table = {
                table.name: set(await connection.scalars(select(func.concat(table.table_valued()))))
                for table in metadata.sorted_tables
            }
        return rows_by_table, set(list_media_files(settings))

    async def retry(send_request):
        initial_data = await read_stored_data()
        proxy.is_dropping_responses = True
        with pytest.raises(TransportError):
            await send_request()
        proxy.is_dropping_responses = False
        committed_data = await read_stored_data()

        response = await send_request()

        assert committed_data != initial_data
        assert await read_stored_data() == committed_data
        return response

    return retry


async def test_track_batch_is_stored_once(phone, retry_after_lost_response):
    trip_id = uuid4()

    response = await retry_after_lost_response(lambda: post_batch(phone, trip_id, build_drive(5)))

    assert response.status_code == 204


async def test_trip_is_paid_once(phone, retry_after_lost_response):
    trip_id = uuid4()
    await post_batch(phone, trip_id, build_drive(5))

    response = await retry_after_lost_response(lambda: post_finish(phone, trip_id))

    assert (response.json()["pointsAwarded"], await phone.get_balance()) == (5, 5005)


async def test_deleted_trip_is_reversed_once(phone, retry_after_lost_response):
    trip = await upload_trip(phone, build_drive(5))

    response = await retry_after_lost_response(lambda: phone.client.delete(f"/trips/{trip['id']}"))

    assert (response.status_code, await phone.get_balance()) == (204, 5000)


async def test_redemption_returns_its_first_code(phone, item, retry_after_lost_response):
    redemption_id = str(uuid4())

    response = await retry_after_lost_response(lambda: item.redeem(phone, id=redemption_id))

    assert (response.json()["code"], await phone.get_balance()) == ("CODE-1", 2000)


async def test_post_and_its_photo_are_stored_once(phone, retry_after_lost_response):
    post_id = str(uuid4())

    response = await retry_after_lost_response(
        lambda: send_post(phone, id=post_id, photos=[encode_image()])
    )

    (photo,) = response.json()["photos"]
    assert (await phone.client.get(photo["url"])).status_code == 200


async def test_comment_is_stored_once(phone, create_account, retry_after_lost_response):
    post = await create_post(await create_account())
    comment_id = str(uuid4())

    response = await retry_after_lost_response(lambda: send_comment(phone, post, id=comment_id))

    assert response.json()["id"] == comment_id


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/posts/{post_id}/like", None),
        ("POST", "/posts/{post_id}/reports", {"reason": "spam"}),
        ("POST", "/comments/{comment_id}/reports", {"reason": "spam"}),
        ("PUT", "/blocks/{author_id}", None),
    ],
)
async def test_reaction_is_stored_once(
    phone, create_account, retry_after_lost_response, method, path, body
):
    author = await create_account()
    post = await create_post(author)
    comment = (await send_comment(author, post)).json()
    url = path.format(post_id=post["id"], comment_id=comment["id"], author_id=author.id)

    response = await retry_after_lost_response(lambda: phone.client.request(method, url, json=body))

    assert response.status_code == 204


async def test_ticket_is_stored_once(phone, retry_after_lost_response):
    ticket_id = str(uuid4())

    response = await retry_after_lost_response(lambda: send_ticket(phone, id=ticket_id))

    assert response.json()["id"] == ticket_id


async def test_event_reward_is_paid_once(phone, transaction, retry_after_lost_response):
    async with transaction() as session:
        event = await create_event(session, build_event_fields(reward_points=300))

    response = await retry_after_lost_response(lambda: claim_reward(phone, event.id))

    assert (response.status_code, await phone.get_balance()) == (200, 5300)


async def test_quiz_is_joined_once(phone, transaction, clock, retry_after_lost_response):
    async with transaction() as session:
        quiz = await schedule_quiz(session, build_draft(), now=clock.now())

    response = await retry_after_lost_response(lambda: phone.client.post(f"/quiz/{quiz.id}/join"))

    assert response.json() == {"answers": []}


async def test_sms_is_sent_once(phone, smtp_server, retry_after_lost_response):
    response = await retry_after_lost_response(
        lambda: phone.client.post("/auth/sms/request", json={"phone": PHONE})
    )

    assert (response.json()["code"], len(smtp_server.messages)) == ("resend_too_soon", 1)


async def test_invite_is_paid_once_and_the_sms_code_stays_single_use(
    phone, smtp_server, retry_after_lost_response
):
    await phone.client.post("/auth/sms/request", json={"phone": PHONE})
    body = {"phone": PHONE, "code": smtp_server.get_last_code(), "inviteCode": phone.invite_code}

    response = await retry_after_lost_response(
        lambda: phone.client.post("/auth/sms/verify", json=body)
    )

    assert (response.json()["code"], await phone.get_balance()) == ("code_expired", 6000)
