import asyncio

import pytest

FRIEND_PHONE = "+821077770001"


@pytest.fixture
def verify_code(client, sms_sender):
    def verify(invite_code, phone=FRIEND_PHONE):
        body = {"phone": phone, "code": sms_sender.find_last_code(phone), "inviteCode": invite_code}
        return client.post("/auth/sms/verify", json=body)

    return verify


@pytest.fixture
def sign_in(client, verify_code):
    async def request_and_verify_code(invite_code, phone=FRIEND_PHONE):
        await client.post("/auth/sms/request", json={"phone": phone})
        return (await verify_code(invite_code, phone)).json()

    return request_and_verify_code


async def test_valid_code_pays_both_users(account, sign_in):
    result = await sign_in(account.invite_code)

    assert (await account.get_balance(), result["user"]["pointsBalance"]) == (1000, 1000)


async def test_sign_up_reports_the_paid_bonus(account, sign_in):
    result = await sign_in(account.invite_code)

    assert result["inviteResult"] == {"status": "paid", "bonusPoints": 1000}


async def test_code_ignores_case_and_spaces(account, sign_in):
    code = account.invite_code.lower()

    result = await sign_in(f" {code[:4]} {code[4:]}\n")

    assert result["user"]["invitedBy"] == str(account.id)


@pytest.mark.parametrize("invite_code", [None, "", "  "])
async def test_blank_code_signs_up_without_invite(sign_in, invite_code):
    result = await sign_in(invite_code)

    assert (result["user"]["pointsBalance"], result["inviteResult"]) == (0, None)


@pytest.mark.parametrize("invite_code", ["UNKNOWN0", "A\x00", "%", "초대코드"])
async def test_unknown_code_is_refused(sign_in, invite_code):
    assert (await sign_in(invite_code))["code"] == "invalid_invite_code"


async def test_unknown_code_keeps_sms_code_and_bonus_usable(account, sign_in, verify_code):
    await sign_in("UNKNOWN0")

    response = await verify_code(account.invite_code)

    assert response.json()["inviteResult"]["status"] == "paid"


async def test_existing_account_earns_nothing_from_a_code(account, create_account, sign_in):
    await create_account(phone=FRIEND_PHONE)

    result = await sign_in(account.invite_code)

    assert result["inviteResult"] == {"status": "existingAccount", "bonusPoints": 0}
    assert (await account.get_balance(), result["user"]["pointsBalance"]) == (0, 0)


async def test_own_code_earns_nothing(account, sign_in):
    await sign_in(account.invite_code, account.phone)

    assert await account.get_balance() == 0


async def delete_account(client, sign_in_result):
    await client.delete("/me", headers={"Authorization": f"Bearer {sign_in_result['token']}"})


async def test_phone_of_deleted_account_pays_neither_user(account, client, sign_in):
    await delete_account(client, await sign_in(None))

    result = await sign_in(account.invite_code)

    assert result["inviteResult"] == {"status": "phoneUsedBefore", "bonusPoints": 0}
    assert (await account.get_balance(), result["user"]["pointsBalance"]) == (0, 0)


async def test_code_of_deleted_account_is_refused(account, sign_in):
    await account.client.delete("/me")

    assert (await sign_in(account.invite_code))["code"] == "invalid_invite_code"


async def test_deleted_friend_leaves_the_list_and_the_bonus_stays(account, client, sign_in):
    await delete_account(client, await sign_in(account.invite_code))

    overview = (await account.client.get("/invites")).json()

    assert (overview["items"], overview["friendCount"], overview["earnedPoints"]) == ([], 0, 1000)
    assert await account.get_balance() == 1000


async def test_concurrent_sign_ups_each_pay_the_inviter(account, sign_in):
    await asyncio.gather(
        *(sign_in(account.invite_code, f"+8210777700{index:02}") for index in range(10))
    )

    assert await account.get_balance() == 10_000


async def test_inviter_is_notified(account, sign_in):
    nickname = (await sign_in(account.invite_code))["user"]["nickname"]

    [notification] = (await account.client.get("/notifications")).json()["items"]
    assert notification["body"] == f"{nickname} used your code. You both got 1,000 P."


async def test_overview_lists_friends_without_their_phone_numbers(account, sign_in):
    nickname = (await sign_in(account.invite_code))["user"]["nickname"]

    overview = (await account.client.get("/invites")).json()

    [friend] = overview["items"]
    assert sorted(friend) == ["bonusPoints", "id", "joinedAt", "nickname"]
    assert (friend["nickname"], friend["bonusPoints"]) == (nickname, 1000)


async def test_overview_totals_cover_all_pages(account, sign_in):
    await sign_in(account.invite_code, "+821077770001")
    await sign_in(account.invite_code, "+821077770002")

    overview = (await account.client.get("/invites?limit=1")).json()

    assert (len(overview["items"]), overview["friendCount"], overview["earnedPoints"]) == (
        1,
        2,
        2000,
    )
