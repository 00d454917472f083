import asyncio

import pytest

from gilmoa.ledger.errors import InsufficientPointsError
from gilmoa.ledger.service import credit_points, debit_points, reverse_points
from tests.factories import build_point_change


@pytest.fixture
def apply_change(transaction, clock):
    async def apply(operation, change):
        async with transaction() as session:
            return await operation(session, change, now=clock.now())

    return apply


async def test_concurrent_credits_with_one_idempotency_key_pay_once(account, apply_change):
    change = build_point_change(account.id, 100)

    await asyncio.gather(*(apply_change(credit_points, change) for _ in range(10)))

    assert await account.get_balance() == 100


async def test_debit_above_the_balance_is_refused(create_account, apply_change):
    account = await create_account(points=99)

    with pytest.raises(InsufficientPointsError):
        await apply_change(debit_points, build_point_change(account.id, 100))


async def test_concurrent_debits_never_overdraw(create_account, apply_change):
    account = await create_account(points=250)

    await asyncio.gather(
        *(apply_change(debit_points, build_point_change(account.id, 100)) for _ in range(10)),
        return_exceptions=True,
    )

    assert await account.get_balance() == 50


async def test_capped_reversal_records_the_recovered_amount(create_account, apply_change):
    account = await create_account(points=30)

    entry = await apply_change(reverse_points, build_point_change(account.id, 100))

    assert (entry.amount, await account.get_balance()) == (-30, 0)
