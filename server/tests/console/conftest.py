import pytest

from gilmoa.console.models import Operator
from gilmoa.console.operators import create_session, save_operator
from gilmoa.console.security import SESSION_COOKIE
from tests.console.factories import PASSWORD, ConsoleClient


@pytest.fixture
async def visitor(app, transaction):
    """A browser that is not signed in. The operator `mina` exists."""
    async with transaction() as session:
        await save_operator(session, username="mina", password=PASSWORD)
    return ConsoleClient(app)


@pytest.fixture
async def console(app, transaction, clock):
    """A signed-in browser, without the cost of hashing a password."""
    async with transaction() as session:
        operator = Operator(username="joon", password_hash="")
        session.add(operator)
        await session.flush()
        token = create_session(session, operator_id=operator.id, now=clock.now())
    client = ConsoleClient(app)
    client.cookies.set(SESSION_COOKIE, token, domain="test.local", path="/console")
    return client
