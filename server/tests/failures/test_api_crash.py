"""The API is killed after it has written ledger entries, and the phone retries on another one."""

import asyncio
from uuid import uuid4

import pytest
from httpx2 import TransportError

from tests.failures.invariants import list_item_values
from tests.failures.locks import block_table
from tests.failures.processes import connect_account, run_process
from tests.rewards.factories import get_stock
from tests.trips.factories import build_drive, post_batch, post_finish


@pytest.fixture
def kill_api_during(context, environment, account):
    async def kill_during(send_request, *, table_name):
        async with (
            run_process("api", environment) as process,
            block_table(context.engine, table_name) as wait_for_blocked_transaction,
        ):
            request = asyncio.create_task(send_request(connect_account(account, process.port)))
            await wait_for_blocked_transaction()
            process.kill()
        with pytest.raises(TransportError):
            await request

    return kill_during


async def test_finish_is_paid_once_after_a_kill(account, kill_api_during):
    trip_id = str(uuid4())
    await post_batch(account, trip_id, build_drive(5))

    await kill_api_during(lambda sender: post_finish(sender, trip_id), table_name="parking_spots")
    balance_after_kill = await account.get_balance()
    response = await post_finish(account, trip_id)

    assert (response.json()["state"], response.json()["pointsAwarded"]) == ("scored", 5)
    assert (balance_after_kill, await account.get_balance()) == (5000, 5005)
    assert await list_item_values(account, "/trips", "id") == [trip_id]


async def test_redemption_is_charged_once_after_a_kill(account, item, kill_api_during):
    redemption_id = str(uuid4())

    await kill_api_during(
        lambda sender: item.redeem(sender, id=redemption_id), table_name="partner_codes"
    )
    balance_after_kill = await account.get_balance()
    await item.redeem(account, id=redemption_id)

    assert (balance_after_kill, await account.get_balance()) == (5000, 2000)
    assert await list_item_values(account, "/redemptions", "code") == ["CODE-1"]
    assert await get_stock(account) == 9
