from functools import partial

import pytest
from sqlalchemy import text

from gilmoa.rewards.issuer import PartnerCodeIssuer
from gilmoa.rewards.partner_codes import add_partner_codes
from tests.rewards.factories import insert_item


class InterruptibleIssuer(PartnerCodeIssuer):
    """Runs `after_issue` between taking a code and returning it."""

    after_issue = None

    async def issue_code(self, connection, *, item_id, now):
        code = await super().issue_code(connection, item_id=item_id, now=now)
        if self.after_issue is not None:
            await self.after_issue(connection)
        return code

    def fail(self):
        self.after_issue = lambda connection: connection.execute(text("SELECT 1 / 0"))

    def recover(self):
        self.after_issue = None


@pytest.fixture
def coupon_issuer():
    return InterruptibleIssuer()


@pytest.fixture
def create_item(context):
    return partial(insert_item, context)


@pytest.fixture
def upload_codes(transaction):
    async def upload(item, codes):
        async with transaction() as session:
            await add_partner_codes(session, item_id=item.id, codes=codes)

    return upload


@pytest.fixture
async def account(create_account):
    return await create_account(points=5000)
