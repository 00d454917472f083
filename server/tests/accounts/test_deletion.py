import pytest
from sqlalchemy import text

from gilmoa.metadata import metadata
from gilmoa.users.phone import hash_phone
from tests.community.factories import create_comment, create_post, reload_post
from tests.media.factories import encode_image, list_media_files
from tests.rewards.factories import get_stock, insert_item

LIST_TABLES = text("""
    SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
""")
# A redemption lowers the stock and marks a partner code as issued; neither row names the user.
INVENTORY_TABLES = {"public.catalog_items", "public.partner_codes"}


@pytest.fixture
def dump_database(transaction):
    """Return every row of every table in the database, as (table name, row text)."""

    async def dump_rows():
        async with transaction() as session:
            return {
                (table_name, row)
                for table_name in await session.scalars(LIST_TABLES)
                for row in await session.scalars(
                    text(f"SELECT CAST(t.* AS text) FROM {table_name} t")
                )
            }

    return dump_rows


def references_users(table):
    """Whether `table` has a chain of foreign keys to the users table."""
    parents = {key.column.table for key in table.foreign_keys} - {table}
    return table.name == "users" or any(references_users(parent) for parent in parents)


@pytest.fixture
def sign_up(client, sms_sender):
    async def verify_phone(phone, invite_code):
        await client.post("/auth/sms/request", json={"phone": phone})
        body = {"phone": phone, "code": sms_sender.find_last_code(phone), "inviteCode": invite_code}
        return (await client.post("/auth/sms/verify", json=body)).raise_for_status().json()

    return verify_phone


async def test_feature_fixture_fills_every_table_that_references_users(
    create_account, use_every_feature, dump_database
):
    rows_before = await dump_database()

    await use_every_feature(await create_account(points=5000))

    filled_tables = {name.split(".")[1] for name, _ in await dump_database() - rows_before}
    user_tables = {table.name for table in metadata.sorted_tables if references_users(table)}
    # An invitation involves a second new account, and has its own test below.
    assert user_tables - filled_tables == {"invitations"}


async def test_deletion_leaves_only_the_phone_hash(
    create_account, use_every_feature, dump_database, settings
):
    rows_before = await dump_database()
    account = await create_account(points=5000)
    await use_every_feature(account)

    await account.client.delete("/me")

    changed_rows = await dump_database() ^ rows_before
    assert [row for row in changed_rows if row[0] not in INVENTORY_TABLES] == [
        ("public.used_phones", f"({hash_phone(account.phone, settings=settings)})")
    ]


async def test_deletion_leaves_no_trace_in_rows_of_inviter_and_friend(
    account, client, sign_up, dump_database
):
    result = await sign_up("+821077770001", account.invite_code)
    user = result["user"]
    headers = {"Authorization": f"Bearer {result['token']}"}
    await sign_up("+821077770002", user["inviteCode"])

    await client.delete("/me", headers=headers)

    identifiers = [user["id"], user["phone"], user["inviteCode"]]
    rows = await dump_database()
    assert [row for row in rows if any(value in row[1] for value in identifiers)] == []
    assert "public.notifications" not in {table_name for table_name, _ in rows}


async def test_deletion_empties_the_media_directory(account, settings):
    await create_post(account, photos=[encode_image()])
    assert list_media_files(settings) != []

    await account.client.delete("/me")

    assert list(settings.media_directory.glob("users/*")) == []


async def test_deletion_keeps_photos_of_other_users(account, create_account, settings):
    await create_post(await create_account(), photos=[encode_image()])
    files_before = list_media_files(settings)

    await account.client.delete("/me")

    assert list_media_files(settings) == files_before


async def test_token_is_refused_after_deletion(account):
    await account.client.delete("/me")

    assert (await account.client.get("/me")).status_code == 401


async def test_deletion_lowers_counts_on_other_users_posts(account, create_account):
    author = await create_account()
    post = await create_post(author)
    await create_comment(account, post)
    await account.client.put(f"/posts/{post['id']}/like")

    await account.client.delete("/me")

    post = await reload_post(author, post)
    assert (post["likeCount"], post["commentCount"]) == (0, 0)


async def test_deletion_returns_stock_of_unissued_coupon(create_account, context):
    account = await create_account(points=5000)
    item = await insert_item(context, stock=1)
    (await item.redeem(account)).raise_for_status()

    await account.client.delete("/me")

    assert await get_stock(await create_account()) == 1
