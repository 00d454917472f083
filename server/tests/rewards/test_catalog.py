from io import BytesIO

import pytest
from PIL import Image

from gilmoa.media.images import process_image
from gilmoa.rewards.catalog import adjust_stock, replace_item_image, update_item
from gilmoa.rewards.coupons import count_unsettled_redemptions_by_item
from gilmoa.rewards.errors import (
    DuplicatePartnerCodeError,
    InvalidPartnerCodeError,
    StockOutOfRangeError,
)
from gilmoa.rewards.partner_codes import add_partner_codes, count_free_codes_by_item
from tests.rewards.factories import build_item_fields, get_coupons, get_stock


@pytest.fixture
def upload_image(transaction, settings):
    async def upload(item):
        file = BytesIO()
        Image.new("RGB", (30, 20)).save(file, "PNG")
        async with transaction() as session:
            image = await process_image(file)
            stored = await replace_item_image(session, image, item_id=item.id, settings=settings)
        return stored.image_path

    return upload


async def test_catalog_lists_active_items_by_cost_with_sold_out_items_last(account, create_item):
    await create_item(title="Sold out", cost_points=100, stock=0)
    await create_item(title="Expensive", cost_points=9000)
    await create_item(title="Inactive", active=False)
    await create_item(title="Cheap", cost_points=500)

    items = (await account.client.get("/rewards")).json()["items"]

    assert [item["title"] for item in items] == ["Cheap", "Expensive", "Sold out"]


async def test_coupon_keeps_the_paid_cost_after_an_edit(account, create_item, transaction):
    item = await create_item(cost_points=3000)
    await item.redeem(account)

    async with transaction() as session:
        await update_item(session, build_item_fields(cost_points=4000), item_id=item.id)

    assert (await get_coupons(account))[0]["costPoints"] == 3000


async def test_adjust_stock_adds_to_the_current_stock(account, create_item, transaction):
    item = await create_item(stock=10)
    await item.redeem(account)

    async with transaction() as session:
        await adjust_stock(session, item_id=item.id, stock_change=5)

    assert await get_stock(account) == 14


async def test_adjust_stock_refuses_a_negative_result(create_item, transaction):
    item = await create_item(stock=2)

    async with transaction() as session:
        with pytest.raises(StockOutOfRangeError):
            await adjust_stock(session, item_id=item.id, stock_change=-3)


async def test_item_image_is_served_without_a_token(client, create_item, upload_image):
    image_path = await upload_image(await create_item())

    response = await client.get(image_path)

    assert Image.open(BytesIO(response.content)).size == (30, 20)


async def test_replaced_item_image_is_deleted(client, create_item, upload_image):
    item = await create_item()
    first_image_path = await upload_image(item)

    await upload_image(item)

    assert (await client.get(first_image_path)).status_code == 404


@pytest.mark.parametrize("duplicate_code", ["NEW-1", "OLD-1"])
async def test_upload_with_a_duplicate_code_adds_nothing(create_item, transaction, duplicate_code):
    other_item, item = await create_item(codes=["OLD-1"]), await create_item()

    async with transaction() as session:
        with pytest.raises(DuplicatePartnerCodeError) as raised:
            await add_partner_codes(session, item_id=item.id, codes=["NEW-1", duplicate_code])

        assert raised.value.values == {"partner_code": duplicate_code, "index": 1}
        assert await count_free_codes_by_item(session) == {other_item.id: 1}


@pytest.mark.parametrize("code", ["8.8E+12", "쿠폰번호", "123", "1" * 33, "1234\n", "12\x0034"])
async def test_upload_refuses_a_malformed_code(create_item, upload_codes, code):
    item = await create_item()

    with pytest.raises(InvalidPartnerCodeError):
        await upload_codes(item, [code])


async def test_unsettled_count_omits_issued_redemptions(account, create_item, transaction):
    item = await create_item(cost_points=100, codes=["CODE-1"])
    for _ in range(3):
        await item.redeem(account)

    async with transaction() as session:
        assert await count_unsettled_redemptions_by_item(session) == {item.id: 2}
