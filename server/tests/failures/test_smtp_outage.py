import asyncio
import socket

import pytest

from gilmoa.auth import sms
from gilmoa.auth.errors import SmsDeliveryError
from gilmoa.config import SmtpSettings
from tests.community.factories import create_post
from tests.failures.loopback import LOOPBACK_HOST
from tests.failures.processes import connect_account, create_client
from tests.failures.waiting import wait_until
from tests.media.factories import encode_image
from tests.trips.factories import build_drive, upload_trip

PHONE = "+821077770001"


@pytest.fixture
def remote_client(api_process):
    return create_client(api_process.port)


async def request_code(client, phone=PHONE):
    return await client.post("/auth/sms/request", json={"phone": phone})


def create_sender(smtp_port):
    settings = SmtpSettings(
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_sender="sms@gilmoa.test",
        sms_gateway_domain="gateway.test",
    )
    return sms.SmtpSmsSender(settings)


@pytest.mark.parametrize("greeting", [b"", b"421 Not available\r\n", b"\xff\x00 not SMTP\r\n"])
async def test_failed_delivery_gets_a_503(remote_client, smtp_server, greeting):
    smtp_server.greeting = greeting

    response = await request_code(remote_client)

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


async def test_failed_deliveries_do_not_delay_a_later_sign_in(remote_client, smtp_server):
    smtp_server.greeting = b""
    for _ in range(6):
        await request_code(remote_client)
    smtp_server.reset()

    await request_code(remote_client)
    body = {"phone": PHONE, "code": smtp_server.get_last_code()}
    response = await remote_client.post("/auth/sms/verify", json=body)

    assert response.json()["user"]["phone"] == PHONE


async def test_stalled_deliveries_block_no_other_route(
    remote_client, smtp_server, api_process, account, item
):
    remote_account = connect_account(account, api_process.port)
    smtp_server.is_responsive.clear()
    # More than the process has database connections, SMTP connections or default threads.
    phones = [f"+82107777{index:04}" for index in range(40)]
    code_requests = asyncio.gather(*(request_code(remote_client, phone) for phone in phones))
    await wait_until(lambda: smtp_server.connection_count == sms.MAX_SMTP_CONNECTIONS)

    trip = await upload_trip(remote_account, build_drive(5))
    coupon = (await item.redeem(remote_account)).json()
    post = await create_post(remote_account, photos=[encode_image()])
    smtp_server.is_responsive.set()

    assert (trip["state"], coupon["code"], len(post["photos"])) == ("scored", "CODE-1", 1)
    assert [response.status_code for response in await code_requests] == [200] * 40


async def test_stalled_delivery_times_out(smtp_server, monkeypatch):
    monkeypatch.setattr(sms, "SMTP_TIMEOUT_S", 0.1)
    smtp_server.is_responsive.clear()

    with pytest.raises(SmsDeliveryError):
        await create_sender(smtp_server.port).send_sms(phone=PHONE, text="123456")


async def test_refused_connection_is_a_delivery_error():
    with socket.socket() as closed_socket:
        closed_socket.bind((LOOPBACK_HOST, 0))

        with pytest.raises(SmsDeliveryError):
            await create_sender(closed_socket.getsockname()[1]).send_sms(phone=PHONE, text="123456")
