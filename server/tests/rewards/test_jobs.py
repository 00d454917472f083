import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from gilmoa.notifications.models import Notification
from gilmoa.rewards.jobs import refund_expired_redemptions, retry_unsettled_redemptions
from tests.rewards.factories import get_coupons, get_stock


@pytest.fixture
def run_retry(context, clock):
    return lambda **age: retry_unsettled_redemptions(context, clock.now() + timedelta(**age))


@pytest.fixture
def run_refund(context, clock):
    return lambda **age: refund_expired_redemptions(context, clock.now() + timedelta(**age))


@pytest.fixture
async def pending_item(account, create_item):
    """An item of 3,000 P with a stock of 10 that `account` redeemed without getting a code."""
    item = await create_item(cost_points=3000, stock=10, codes=[])
    await item.redeem(account)
    return item


async def get_outcome(account):
    (coupon,) = await get_coupons(account)
    return coupon["state"], coupon["code"], await account.get_balance()


async def list_notification_bodies(transaction):
    async with transaction() as session:
        return list(await session.scalars(select(Notification.body_en)))


async def test_retry_issues_a_code_uploaded_later(account, pending_item, upload_codes, run_retry):
    await upload_codes(pending_item, ["CODE-1"])

    await run_retry(hours=23, minutes=59)

    assert await get_outcome(account) == ("issued", "CODE-1", 2000)


async def test_retry_issues_the_code_that_a_failed_attempt_took(
    account, create_item, coupon_issuer, run_retry
):
    coupon_issuer.fail()
    await (await create_item(codes=["CODE-1"])).redeem(account)
    coupon_issuer.recover()

    await run_retry(minutes=1)

    assert await get_outcome(account) == ("issued", "CODE-1", 2000)


async def test_retry_serves_the_oldest_redemption_first(
    account, pending_item, create_account, upload_codes, run_retry, clock
):
    clock.advance(minutes=1)
    await pending_item.redeem(await create_account(points=3000))
    await upload_codes(pending_item, ["CODE-1"])

    await run_retry(minutes=1)

    assert await get_outcome(account) == ("issued", "CODE-1", 2000)


async def test_retry_issues_nothing_after_24_hours(account, pending_item, upload_codes, run_retry):
    await upload_codes(pending_item, ["CODE-1"])

    await run_retry(hours=24)

    assert await get_outcome(account) == ("pending", None, 2000)


async def test_delayed_issue_notifies_the_user(pending_item, upload_codes, run_retry, transaction):
    await upload_codes(pending_item, ["CODE-1"])

    await run_retry(minutes=1)

    assert await list_notification_bodies(transaction) == [
        "The code for Iced americano is in My coupons."
    ]


async def test_refund_waits_for_24_hours(account, pending_item, run_refund):
    await run_refund(hours=23, minutes=59, seconds=59)

    assert await get_outcome(account) == ("pending", None, 2000)


async def test_concurrent_refunds_restore_points_and_stock_once(account, pending_item, run_refund):
    await asyncio.gather(*(run_refund(hours=24) for _ in range(5)))

    assert await get_outcome(account) == ("refunded", None, 5000)
    assert await get_stock(account) == 10


async def test_refund_notifies_the_user(pending_item, run_refund, transaction):
    await run_refund(hours=24)

    assert await list_notification_bodies(transaction) == [
        "We couldn't issue Iced americano within 24 hours, so we refunded 3,000 P."
    ]


async def test_refunded_redemption_is_not_issued_by_a_slower_clock(
    account, pending_item, upload_codes, run_refund, run_retry
):
    await run_refund(hours=24)
    await upload_codes(pending_item, ["CODE-1"])

    await run_retry(hours=23)

    assert await get_outcome(account) == ("refunded", None, 5000)


async def test_refund_during_an_issue_refunds_nothing(
    account, pending_item, upload_codes, coupon_issuer, run_refund, run_retry
):
    await upload_codes(pending_item, ["CODE-1"])
    coupon_issuer.after_issue = lambda _connection: run_refund(hours=24)

    await run_retry(hours=23)
    await run_refund(hours=25)

    assert await get_outcome(account) == ("issued", "CODE-1", 2000)


async def test_refund_racing_an_issue_does_exactly_one_of_the_two(
    create_account, create_item, upload_codes, run_refund, run_retry
):
    accounts = [await create_account(points=3000) for _ in range(20)]
    item = await create_item(cost_points=3000, stock=20, codes=[])
    for account in accounts:
        await item.redeem(account)
    await upload_codes(item, [f"CODE-{index}" for index in range(20)])

    await asyncio.gather(run_retry(hours=23), run_refund(hours=24))

    outcomes = [await get_outcome(account) for account in accounts]
    assert {(state, balance) for state, _, balance in outcomes} <= {
        ("issued", 0),
        ("refunded", 3000),
    }
    assert await get_stock(accounts[0]) == sum(state == "refunded" for state, _, _ in outcomes)
