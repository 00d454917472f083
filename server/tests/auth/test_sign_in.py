import asyncio

import pytest

from gilmoa.auth.errors import SmsDeliveryError

PHONE = "+821012345678"
WRONG_CODE = "wrong"


@pytest.fixture
def request_code(client):
    return lambda phone=PHONE: client.post("/auth/sms/request", json={"phone": phone})


@pytest.fixture
def verify_code(client, sms_sender):
    def verify(code=None):
        body = {"phone": PHONE, "code": code or sms_sender.find_last_code(PHONE)}
        return client.post("/auth/sms/verify", json=body)

    return verify


@pytest.fixture
async def locked_phone(request_code, verify_code):
    await request_code()
    for _ in range(5):
        await verify_code(WRONG_CODE)


async def test_new_account_has_no_points_and_grade_d(request_code, verify_code):
    await request_code("010-1234-5678")

    user = (await verify_code()).json()["user"]

    assert (user["phone"], user["pointsBalance"], user["grade"]) == (PHONE, 0, "D")


async def test_known_phone_signs_in_to_its_account(create_account, request_code, verify_code):
    account = await create_account(phone=PHONE)
    await request_code()

    assert (await verify_code()).json()["user"]["id"] == str(account.id)


async def test_code_is_single_use(request_code, verify_code):
    await request_code()

    responses = await asyncio.gather(verify_code(), verify_code())

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(300, 200), (301, 400)])
async def test_code_is_valid_for_five_minutes(
    request_code, verify_code, clock, elapsed_s, expected_status
):
    await request_code()
    clock.advance(seconds=elapsed_s)

    assert (await verify_code()).status_code == expected_status


@pytest.mark.usefixtures("locked_phone")
async def test_five_wrong_codes_lock_out_the_right_code(verify_code):
    assert (await verify_code()).json() == {
        "code": "phone_locked",
        "message": "Too many wrong codes. Try again in 15 min.",
    }


@pytest.mark.usefixtures("locked_phone")
@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(899, 429), (900, 200)])
async def test_lockout_lasts_fifteen_minutes(request_code, clock, elapsed_s, expected_status):
    clock.advance(seconds=elapsed_s)

    assert (await request_code()).status_code == expected_status


async def test_new_code_keeps_the_wrong_code_count(request_code, verify_code, clock):
    await request_code()
    for _ in range(4):
        await verify_code(WRONG_CODE)
    clock.advance(seconds=30)
    await request_code()

    assert (await verify_code(WRONG_CODE)).json()["code"] == "phone_locked"


async def test_resend_within_thirty_seconds_is_refused(request_code, clock):
    await request_code()
    clock.advance(seconds=29)

    assert (await request_code()).json()["code"] == "resend_too_soon"


async def test_sixth_code_for_a_phone_in_an_hour_is_refused(request_code, clock):
    for _ in range(5):
        await request_code()
        clock.advance(minutes=1)

    assert (await request_code()).json()["code"] == "sms_rate_limited"


async def test_one_address_gets_sixty_codes_an_hour(request_code):
    responses = await asyncio.gather(*(request_code(f"0107777{index:04}") for index in range(65)))

    assert sum(response.is_success for response in responses) == 60


async def test_undelivered_code_does_not_delay_the_next_request(
    request_code, sms_sender, monkeypatch
):
    async def fail_delivery(**_):
        raise SmsDeliveryError

    with monkeypatch.context() as patch:
        patch.setattr(sms_sender, "send_sms", fail_delivery)
        failed_response = await request_code()

    assert (failed_response.status_code, (await request_code()).status_code) == (503, 200)
