from uuid import UUID

import pytest

from tests.community.factories import create_post


@pytest.fixture
async def author(create_account):
    return await create_account(nickname="Haneul")


@pytest.fixture
async def post(author):
    return await create_post(author)


@pytest.fixture
def moderate(transaction, clock):
    """Run `hide_content` or `unhide_content` on a post or comment as the API returned it."""

    async def run_action(action, content_class, content):
        async with transaction() as session:
            await action(session, content_class, content_id=UUID(content["id"]), now=clock.now())

    return run_action
