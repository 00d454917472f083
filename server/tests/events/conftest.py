import pytest

from gilmoa.events.management import create_event as store_event
from tests.events.factories import build_event_fields


@pytest.fixture
def create_event(transaction):
    async def create(**overrides):
        async with transaction() as session:
            return (await store_event(session, build_event_fields(**overrides))).id

    return create
