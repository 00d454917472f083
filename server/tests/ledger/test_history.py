import pytest

from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import credit_points, debit_points
from tests.factories import build_point_change


@pytest.fixture
async def account(create_account, transaction, clock):
    """An account whose entries are +500, +20 and -300, from oldest to newest."""
    account = await create_account(points=500)
    async with transaction() as session:
        await credit_points(session, build_point_change(account.id, 20), now=clock.now())
        clock.advance(minutes=1)
        change = build_point_change(account.id, 300, kind=PointEntryKind.REDEMPTION, label="Tea")
        await debit_points(session, change, now=clock.now())
    return account


async def get_page(account, **params):
    return (await account.client.get("/ledger", params=params)).json()


def list_amounts(page):
    return [entry["amount"] for entry in page["items"]]


async def test_history_is_paged_from_newest_to_oldest(account):
    first_page = await get_page(account, limit=2)
    second_page = await get_page(account, limit=2, cursor=first_page["nextCursor"])

    assert (list_amounts(first_page), list_amounts(second_page)) == ([-300, 20], [500])


async def test_entry_has_its_reason_kind_and_label(account):
    entry = (await get_page(account))["items"][0]

    assert (entry["reason"], entry["kind"], entry["label"]) == ("redeem", "redemption", "Tea")


@pytest.mark.parametrize(("direction", "expected"), [("credit", [20, 500]), ("debit", [-300])])
async def test_history_filters_by_direction(account, direction, expected):
    assert list_amounts(await get_page(account, direction=direction)) == expected


async def test_history_omits_entries_of_other_users(account, create_account):
    assert list_amounts(await get_page(await create_account())) == []
