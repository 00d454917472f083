"""The `account` and `client` fixtures still call the in-process app, which shares the database.

Tests use them to arrange and to inspect, and `connect_account` to reach a real process.
"""

from datetime import timedelta

import pytest

from dev.app import DevSettings
from gilmoa.quiz.scheduling import schedule_quiz
from tests.failures.invariants import list_violated_rules
from tests.failures.processes import build_environment, run_process
from tests.failures.smtp_server import run_smtp_server
from tests.fakes import DEFAULT_NOW
from tests.quiz.factories import TODAY, QuizDriver, build_draft
from tests.rewards.factories import insert_item


@pytest.fixture(autouse=True)
async def assert_invariants(context):
    yield
    assert await list_violated_rules(context.engine) == []


@pytest.fixture(scope="module")
def settings(database_url, tmp_path_factory):
    return DevSettings(database_url=database_url, media_directory=tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="module")
async def shared_smtp_server():
    async with run_smtp_server() as smtp_server:
        yield smtp_server


@pytest.fixture
def smtp_server(shared_smtp_server):
    yield shared_smtp_server
    shared_smtp_server.reset()


@pytest.fixture(scope="module")
def environment(settings, shared_smtp_server):
    return build_environment(settings, smtp_port=shared_smtp_server.port)


@pytest.fixture(scope="module")
async def api_process(environment):
    """Shared by the tests of a module, which must not kill it."""
    async with run_process("api", environment) as process:
        yield process


@pytest.fixture
async def account(create_account):
    return await create_account(points=5000)


@pytest.fixture
async def item(context):
    """It costs 3,000 P."""
    return await insert_item(context, stock=10, codes=["CODE-1", "CODE-2"])


@pytest.fixture
def play_past_quiz(context, transaction, clock):
    """Leave an unsettled quiz with a pool of 1,000 P, which `winners` have all survived."""

    async def play(winners, *, days_ago=1):
        draft = build_draft(date=TODAY - timedelta(days=days_ago))
        async with transaction() as session:
            quiz = await schedule_quiz(session, draft, now=DEFAULT_NOW - timedelta(days=days_ago))
        await QuizDriver(quiz.id, quiz.date, context).answer_correctly(winners)
        clock.set_time(DEFAULT_NOW)

    return play
