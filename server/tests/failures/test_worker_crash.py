"""The worker is killed after it has credited points, and a new worker repeats the job."""

import pytest

from tests.failures.invariants import list_item_values
from tests.failures.locks import block_table
from tests.failures.processes import run_process
from tests.failures.waiting import wait_until
from tests.fakes import DEFAULT_NOW
from tests.rewards.factories import get_stock, insert_item


@pytest.fixture
def kill_worker_before_commit(context, environment):
    """Both jobs notify the user as the last step of their transaction."""

    async def kill():
        async with (
            block_table(context.engine, "notifications") as wait_for_blocked_transaction,
            run_process("worker", environment) as process,
        ):
            await wait_for_blocked_transaction()
            process.kill()

    return kill


async def run_worker_until_notification(environment, account):
    async with run_process("worker", environment):
        return await wait_until(lambda: list_item_values(account, "/notifications", "title"))


async def test_quiz_is_paid_once_after_a_kill(
    create_account, play_past_quiz, environment, kill_worker_before_commit
):
    winners = [await create_account(), await create_account()]
    await play_past_quiz(winners)

    await kill_worker_before_commit()
    balances_after_kill = [await winner.get_balance() for winner in winners]
    titles = await run_worker_until_notification(environment, winners[0])

    assert balances_after_kill == [0, 0]
    assert [await winner.get_balance() for winner in winners] == [500, 500]
    assert titles == ["You won the quiz!"]


async def test_redemption_is_refunded_once_after_a_kill(
    account, context, clock, environment, kill_worker_before_commit
):
    clock.advance(hours=-25)
    item_without_codes = await insert_item(context, stock=10)
    await item_without_codes.redeem(account)
    clock.set_time(DEFAULT_NOW)

    await kill_worker_before_commit()
    balance_after_kill = await account.get_balance()
    titles = await run_worker_until_notification(environment, account)

    assert (balance_after_kill, await account.get_balance()) == (2000, 5000)
    assert await list_item_values(account, "/redemptions", "state") == ["refunded"]
    assert await get_stock(account) == 10
    assert titles == ["Your points are back"]
