from uuid import uuid4

import pytest

from gilmoa.ledger.bulk import credit_points_to_users
from gilmoa.ledger.models import PointEntryKind


@pytest.fixture
def credit_prize(transaction, clock):
    async def credit(user_ids):
        async with transaction() as session:
            return await credit_points_to_users(
                session,
                user_ids=user_ids,
                kind=PointEntryKind.QUIZ_PRIZE,
                amount=70,
                idempotency_key="prize",
                ref_id=uuid4(),
                label="Road safety",
                now=clock.now(),
            )

    return credit


async def test_bulk_credit_adds_to_each_balance(credit_prize, create_account):
    accounts = [await create_account(points=5), await create_account()]

    await credit_prize([account.id for account in accounts])

    assert [await account.get_balance() for account in accounts] == [75, 70]


async def test_repeated_bulk_credit_pays_once(credit_prize, account):
    await credit_prize([account.id])

    await credit_prize([account.id])

    assert await account.get_balance() == 70


async def test_bulk_credit_skips_a_deleted_user(credit_prize, account):
    assert await credit_prize([uuid4(), account.id]) == [account.id]
