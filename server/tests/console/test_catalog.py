import asyncio

import pytest

from tests.console.factories import get_error, get_notice, get_value
from tests.media.factories import encode_image
from tests.rewards.factories import get_stock, insert_item

ITEM_VALUES = {
    "title": "Car wash",
    "partner_name": "Bubble Bay",
    "description": "Any branch.",
    "kind": "coupon",
    "cost_points": "4,000",
    "active": "true",
}


@pytest.fixture
async def item(context):
    return await insert_item(context, stock=1, codes=["USED-1"])


@pytest.fixture
def item_path(item):
    return f"/catalog/{item.id}"


async def list_items(account):
    return (await account.client.get("/rewards")).json()["items"]


async def test_concurrent_double_submit_adds_one_item(console, account):
    form = await console.fill_form(ITEM_VALUES)

    responses = await asyncio.gather(*(console.post("/catalog/new", data=form) for _ in range(2)))

    (item,) = await list_items(account)
    assert {response.url.path for response in responses} == {f"/console/catalog/{item['id']}"}


async def test_double_submit_changes_the_stock_once(console, account, item_path):
    form = await console.fill_form({"stock_change": "+5"})

    for _ in range(2):
        await console.post(f"{item_path}/stock", data=form)

    assert await get_stock(account) == 6


async def test_same_change_from_a_new_form_applies_again(console, account, item_path):
    for _ in range(2):
        await console.submit(f"{item_path}/stock", {"stock_change": "5"})

    assert await get_stock(account) == 11


async def test_stock_cannot_become_negative(console, item_path):
    response = await console.submit(f"{item_path}/stock", {"stock_change": "-2"})

    assert get_error(response, "stock_change").startswith("The stock is 1 and must stay between 0")


async def test_deactivated_item_leaves_the_app(console, account, item_path):
    await console.submit(item_path, ITEM_VALUES | {"active": "false"})

    assert await list_items(account) == []


async def test_refused_edit_keeps_the_typed_title(console, item_path):
    response = await console.submit(item_path, ITEM_VALUES | {"cost_points": "free"})

    assert (response.status_code, get_value(response, "title")) == (422, "Car wash")


async def test_uploaded_image_is_served(console, account, item_path):
    await console.submit(f"{item_path}/image", image=encode_image())

    (item,) = await list_items(account)
    assert (await account.client.get(item["imagePath"])).headers["content-type"] == "image/jpeg"


async def test_invalid_image_is_refused_beside_its_field(console, item_path):
    response = await console.submit(f"{item_path}/image", image=b"text")

    assert get_error(response, "image").startswith("That photo is damaged")


@pytest.mark.parametrize(("should_raise_stock", "expected_stock"), [("true", 3), ("false", 1)])
async def test_code_upload_can_raise_the_stock(
    console, account, item_path, should_raise_stock, expected_stock
):
    values = {"should_raise_stock": should_raise_stock}

    await console.submit(f"{item_path}/codes", values, csv_file=b"code\n0001\n0002")

    assert await get_stock(account) == expected_stock


async def test_raised_stock_leaves_codes_for_pending_redemptions(console, context, create_account):
    item = await insert_item(context, stock=1)
    account = await create_account(points=3000)
    await item.redeem(account)

    await console.submit(
        f"/catalog/{item.id}/codes", {"should_raise_stock": "true"}, csv_file=b"code\n0001\n0002"
    )

    assert await get_stock(account) == 1


@pytest.mark.parametrize(
    ("code", "expected_cause"),
    [("USED-1", "“USED-1” was already uploaded."), ("=1+1", "“=1+1” is not a code of 4 to 32")],
)
async def test_refused_upload_names_the_row(console, item_path, code, expected_cause):
    response = await console.submit(f"{item_path}/codes", csv_file=f"code\n0001\n\n{code}".encode())

    assert get_error(response, "csv_file").startswith(f"Row 4: {expected_cause}")


async def test_refused_upload_imports_nothing(console, item_path):
    await console.submit(f"{item_path}/codes", csv_file=b"code\n0001\nUSED-1")

    response = await console.submit(f"{item_path}/codes", csv_file=b"code\n0001")

    assert get_notice(response) == "1 code imported."


async def test_list_without_a_header_is_imported_when_the_operator_says_so(console, item_path):
    values = {"is_first_row_code": "true"}

    response = await console.submit(f"{item_path}/codes", values, csv_file=b"0001\n0002")

    assert get_notice(response) == "2 codes imported."


async def test_upload_without_a_file_asks_for_one(console, item_path):
    assert get_error(await console.submit(f"{item_path}/codes"), "csv_file") == "Choose a file."


async def test_upload_over_the_default_body_limit_is_accepted(console, item_path):
    content = b"code,note\n" + b"".join(b"C-%04d,%s\n" % (n, b"x" * 1000) for n in range(2000))

    response = await console.submit(f"{item_path}/codes", csv_file=content)

    assert get_notice(response) == "2,000 codes imported."


async def test_upload_over_10_mb_is_refused_beside_its_field(console, item_path):
    response = await console.submit(f"{item_path}/codes", csv_file=b"x" * (10 * 1024 * 1024 + 1))

    assert get_error(response, "csv_file") == "The file is over the limit of 10 MB."


async def test_request_over_40_mb_gets_a_page_with_the_file_limit(console, item_path):
    response = await console.submit(f"{item_path}/codes", csv_file=b"x" * (40 * 1024 * 1024))

    assert (response.status_code, "A file can be up to 10 MB." in response.text) == (413, True)
