import asyncio
from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import delete

from gilmoa.users.models import User
from tests.rewards.factories import get_coupons, get_stock


async def test_redemption_deducts_the_cost(account, create_item):
    item = await create_item(cost_points=3000, codes=["CODE-1"])

    await item.redeem(account)

    assert await account.get_balance() == 2000


async def test_redemption_issues_codes_in_upload_order(account, create_item):
    item = await create_item(cost_points=100, codes=["0009", "0001"])

    responses = [await item.redeem(account), await item.redeem(account)]

    assert [response.json()["code"] for response in responses] == ["0009", "0001"]


async def test_redemption_reduces_the_stock(account, create_item):
    item = await create_item(stock=10, codes=["CODE-1"])

    await item.redeem(account)

    assert await get_stock(account) == 9


async def test_redemption_without_a_free_code_is_pending(account, create_item):
    item = await create_item(codes=[])

    redemption = (await item.redeem(account)).json()

    assert (redemption["state"], redemption["code"]) == ("pending", None)
    assert redemption["refundDueAt"] == "2027-01-12T01:00:00Z"


async def test_issuer_error_sets_the_state_to_failed(account, create_item, coupon_issuer):
    item = await create_item(codes=["CODE-1"])
    coupon_issuer.fail()

    await item.redeem(account)

    assert [coupon["state"] for coupon in await get_coupons(account)] == ["failed"]


@pytest.mark.parametrize(
    ("item_fields", "body_overrides", "expected_code"),
    [
        ({"cost_points": 5001}, {}, "insufficient_points"),
        ({"stock": 0}, {}, "sold_out"),
        ({"active": False}, {}, "item_unavailable"),
        ({"cost_points": 3000}, {"costPoints": 2500}, "cost_changed"),
        ({}, {"itemId": "00000000-0000-4000-8000-000000000000"}, "not_found"),
        ({}, {"costPoints": 10**30}, "limit_exceeded"),
    ],
)
async def test_refused_redemption_changes_nothing(
    account, create_item, item_fields, body_overrides, expected_code
):
    item = await create_item(codes=["CODE-1"], **item_fields)

    response = await item.redeem(account, **body_overrides)

    assert response.json()["code"] == expected_code
    assert (await account.get_balance(), await get_coupons(account)) == (5000, [])


async def test_50_concurrent_redemptions_of_the_last_item_issue_one_code(
    create_account, create_item
):
    accounts = [await create_account(points=3000) for _ in range(50)]
    item = await create_item(stock=1, codes=["CODE-1", "CODE-2"])

    responses = await asyncio.gather(*(item.redeem(account) for account in accounts))

    assert Counter(response.json()["code"] for response in responses) == {
        "CODE-1": 1,
        "sold_out": 49,
    }
    assert Counter([await account.get_balance() for account in accounts]) == {0: 1, 3000: 49}


async def test_concurrent_redemptions_of_different_items_never_overdraw(account, create_item):
    items = [await create_item(cost_points=1500) for _ in range(20)]

    responses = await asyncio.gather(*(item.redeem(account) for item in items))

    assert Counter(response.status_code for response in responses) == {200: 3, 409: 17}
    assert await account.get_balance() == 500


async def test_retry_after_a_timeout_charges_once(account, create_item):
    item = await create_item(cost_points=1000, codes=["CODE-1", "CODE-2"])
    redemption_id = str(uuid4())

    # The requests overlap, as a retry does with a first attempt that is still being processed.
    responses = await asyncio.gather(*(item.redeem(account, id=redemption_id) for _ in range(5)))

    assert {response.json()["code"] for response in responses} == {"CODE-1"}
    assert await account.get_balance() == 4000


async def test_retry_returns_the_code_although_the_item_sold_out(account, create_item):
    item = await create_item(stock=1, codes=["CODE-1"])
    redemption_id = str(uuid4())
    await item.redeem(account, id=redemption_id)

    response = await item.redeem(account, id=redemption_id)

    assert response.json()["code"] == "CODE-1"


async def test_id_of_another_users_redemption_is_refused(account, create_account, create_item):
    item = await create_item(codes=["CODE-1", "CODE-2"])
    redemption_id = (await item.redeem(account)).json()["id"]
    other_account = await create_account(points=5000)

    response = await item.redeem(other_account, id=redemption_id)

    assert response.json()["code"] == "redemption_id_conflict"


async def test_id_of_a_redemption_of_another_item_is_refused(account, create_item):
    first_item, second_item = await create_item(cost_points=1), await create_item(cost_points=1)
    redemption_id = (await first_item.redeem(account)).json()["id"]

    response = await second_item.redeem(account, id=redemption_id)

    assert response.json()["code"] == "redemption_id_conflict"


async def test_code_of_a_deleted_account_is_not_issued_again(
    account, create_account, create_item, transaction
):
    item = await create_item(codes=["CODE-1"])
    await item.redeem(account)
    async with transaction() as session:
        await session.execute(delete(User).where(User.id == account.id))

    response = await item.redeem(await create_account(points=3000))

    assert response.json()["state"] == "pending"
