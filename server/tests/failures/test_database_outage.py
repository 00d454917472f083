"""A restart of PostgreSQL as its clients see it: connections are cut, then refused, then served."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.failures.invariants import list_item_values
from tests.failures.load import BusyPhone
from tests.failures.locks import block_table, fetch_value
from tests.failures.processes import (
    POOL_SIZE,
    build_environment,
    connect_account,
    create_client,
    run_process,
)
from tests.failures.proxy import replace_database_address, run_database_proxy
from tests.failures.waiting import wait_until
from tests.rewards.factories import get_stock, insert_item

COUNT_BLOCKED_BACKENDS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture(scope="module")
async def proxy(database_url):
    async with run_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def environment(settings, shared_smtp_server, proxy):
    proxied_url = replace_database_address(settings.database_url, port=proxy.port)
    environment = build_environment(settings, smtp_port=shared_smtp_server.port)
    return environment | {"DATABASE_URL": proxied_url}


@pytest.fixture
def remote_account(account, api_process):
    return connect_account(account, api_process.port)


async def fill_connection_pool(engine, account):
    async def is_pool_full():
        return await fetch_value(engine, COUNT_BLOCKED_BACKENDS) == POOL_SIZE

    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE users"))
        requests = asyncio.gather(*(account.client.get("/me") for _ in range(POOL_SIZE)))
        await wait_until(is_pool_full)
    await requests


async def wait_for_progress(phones):
    """Wait until each phone has completed another trip and redemption."""
    counts = {phone: len(phone.redemption_ids) for phone in phones}
    await wait_until(lambda: all(len(phone.redemption_ids) > counts[phone] for phone in phones))


async def test_request_during_an_outage_gets_a_503(proxy, remote_account):
    with proxy.simulate_outage():
        response = await remote_account.client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_process_is_healthy_but_not_ready_during_an_outage(proxy, api_process):
    client = create_client(api_process.port)

    with proxy.simulate_outage():
        statuses = [(await client.get(path)).status_code for path in ("/health", "/ready")]

    assert statuses == [200, 503]


async def test_no_request_fails_on_a_stale_pooled_connection(context, proxy, remote_account):
    await fill_connection_pool(context.engine, remote_account)

    proxy.cut_connections()
    responses = await asyncio.gather(*(remote_account.client.get("/me") for _ in range(POOL_SIZE)))

    assert [response.status_code for response in responses] == [200] * POOL_SIZE


async def test_connection_lost_while_issuing_a_code_gets_a_503(
    context, proxy, remote_account, item
):
    redemption_id = str(uuid4())

    async with block_table(context.engine, "partner_codes") as wait_for_blocked_transaction:
        request = asyncio.create_task(item.redeem(remote_account, id=redemption_id))
        await wait_for_blocked_transaction()
        proxy.cut_connections()
        response = await request
    await item.redeem(remote_account, id=redemption_id)

    assert response.status_code == 503
    assert await list_item_values(remote_account, "/redemptions", "code") == ["CODE-1"]


async def test_outages_under_load_lose_and_double_nothing(
    context, create_account, proxy, api_process
):
    codes = [f"CODE-{index}" for index in range(1000)]
    item = await insert_item(context, stock=1000, codes=codes, cost_points=1)
    accounts = [await create_account(points=1000) for _ in range(POOL_SIZE + 2)]
    phones = [BusyPhone(connect_account(account, api_process.port), item) for account in accounts]
    stop_requested = asyncio.Event()

    async with asyncio.TaskGroup() as tasks:
        for phone in phones:
            tasks.create_task(phone.run(stop_requested))
        for _ in range(3):
            await wait_for_progress(phones)
            with proxy.simulate_outage():
                await wait_until(lambda: proxy.refused_count >= 2 * len(phones))
        stop_requested.set()

    for phone in phones:
        redemption_ids = await list_item_values(phone.account, "/redemptions", "id")
        assert sorted(redemption_ids) == sorted(phone.redemption_ids)
        assert await list_item_values(phone.account, "/trips", "id") == phone.trip_ids[::-1]
        assert set(await list_item_values(phone.account, "/trips", "state")) == {"scored"}
        assert set(await list_item_values(phone.account, "/redemptions", "state")) == {"issued"}
    assert await get_stock(accounts[0]) == 1000 - sum(len(phone.redemption_ids) for phone in phones)


async def test_worker_settles_a_quiz_that_ended_during_an_outage(
    create_account, play_past_quiz, environment, proxy
):
    first_winner, second_winner = await create_account(), await create_account()
    await play_past_quiz([first_winner], days_ago=2)

    async with run_process("worker", environment):
        await wait_until(first_winner.get_balance)
        with proxy.simulate_outage():
            await play_past_quiz([second_winner], days_ago=1)
            await wait_until(lambda: proxy.refused_count)
        await wait_until(second_winner.get_balance)

    assert [await first_winner.get_balance(), await second_winner.get_balance()] == [1000, 1000]
