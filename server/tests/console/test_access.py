import asyncio
import re
from uuid import uuid4

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from dev.databases import MAINTENANCE_DATABASE, replace_database_name
from gilmoa.cli import cli
from gilmoa.console.app import PROTECTED_ROUTERS
from gilmoa.console.jobs import delete_expired_console_records
from gilmoa.console.models import Operator, OperatorSession
from tests.console.factories import get_error, get_heading, get_value

WRONG_MESSAGE = "That username or password isn't right."
LOCKOUT_MESSAGE = "Too many wrong attempts. Sign-in is locked for 15 minutes."


def list_paths(method):
    return [
        re.sub(r"{\w+}", str(uuid4()), route.path.replace("{content_type}", "posts"))
        for router in PROTECTED_ROUTERS
        for route in router.routes
        if method in route.methods
    ]


async def fail_sign_in(visitor, *, attempt_count, username="mina"):
    return await asyncio.gather(
        *(visitor.sign_in(username=username, password="wrong") for _ in range(attempt_count))
    )


@pytest.fixture
def run_command(database_url):
    async def invoke_cli(*arguments, password="", url=database_url):
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            arguments,
            input=f"{password}\n{password}\n",
            env={"DATABASE_URL": url},
        )

    return invoke_cli


async def test_sign_in_ignores_the_case_of_the_username(visitor):
    assert get_heading(await visitor.sign_in(username=" Mina ")) == "Overview"


async def test_sign_in_replaces_the_cookie(visitor):
    await visitor.get("/sign-in")
    anonymous_token = visitor.cookies["gilmoa_console_session"]

    await visitor.sign_in()

    assert visitor.cookies["gilmoa_console_session"] != anonymous_token


async def test_session_cookie_is_restricted(visitor):
    cookie = (await visitor.sign_in()).history[0].headers["set-cookie"]

    assert cookie.split("; ")[1:] == ["HttpOnly", "Path=/console", "SameSite=lax", "Secure"]


async def test_password_is_stored_as_an_argon2_hash(visitor, transaction):
    async with transaction() as session:
        assert (await session.scalar(select(Operator.password_hash))).startswith("$argon2id$")


@pytest.mark.parametrize("username", ["mina", "nobody"])
async def test_wrong_credentials_keep_only_the_username(visitor, username):
    response = await visitor.sign_in(username=username, password="wrong")

    assert get_error(response, "password") == WRONG_MESSAGE
    assert (get_value(response, "username"), get_value(response, "password")) == (username, "")


@pytest.mark.parametrize("username", ["mina", "nobody"])
async def test_five_wrong_passwords_lock_the_username(visitor, username):
    await visitor.get("/sign-in")
    await fail_sign_in(visitor, attempt_count=5, username=username)

    assert get_error(await visitor.sign_in(username=username), "password") == LOCKOUT_MESSAGE


async def test_lockout_ends_after_15_minutes(visitor, clock):
    await visitor.get("/sign-in")
    await fail_sign_in(visitor, attempt_count=5)
    clock.advance(minutes=14)
    await visitor.sign_in()
    clock.advance(minutes=1)

    assert get_heading(await visitor.sign_in()) == "Overview"


async def test_session_expires_after_12_hours(console, clock):
    clock.advance(hours=12)

    assert get_heading(await console.get("/")) == "Sign in"


async def test_job_deletes_an_expired_session(console, context, clock, transaction):
    clock.advance(hours=13)

    await delete_expired_console_records(context, clock.now())

    async with transaction() as session:
        assert await session.scalar(select(func.count()).select_from(OperatorSession)) == 0


async def test_sign_out_revokes_the_session_on_the_server(console):
    cookie = f"gilmoa_console_session={console.cookies['gilmoa_console_session']}"

    await console.submit("/sign-out")

    response = await console.get("/", headers={"Cookie": cookie}, follow_redirects=False)
    assert response.headers["location"] == "/console/sign-in"


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_app_token_opens_no_route(account, method):
    headers = {"Cookie": f"gilmoa_console_session={account.token}"}

    responses = [
        await account.client.request(method, f"/console{path}", headers=headers)
        for path in list_paths(method)
    ]

    assert {response.headers.get("location") for response in responses} == {"/console/sign-in"}


async def test_every_post_needs_the_csrf_token(console):
    paths = [*list_paths("POST"), "/sign-in", "/sign-out"]

    responses = [await console.post(path, data={"csrf_token": "틀림"}) for path in paths]

    assert {response.status_code for response in responses} == {403}


async def test_csrf_token_of_another_browser_is_refused(console, visitor):
    response = await console.post("/sign-out", data=await visitor.fill_form())

    assert response.status_code == 403


async def test_pages_allow_no_script(console):
    policy = (await console.get("/")).headers["content-security-policy"]

    assert policy.startswith("default-src 'none';")
    assert "script" not in policy


async def test_pages_are_not_cached(console):
    assert (await console.get("/")).headers["cache-control"] == "no-store"


async def test_openapi_document_has_no_console_route(app):
    assert [path for path in app.openapi()["paths"] if "console" in path] == []


async def test_set_operator_creates_a_login(visitor, run_command):
    await run_command("set-operator", "hana", password="a long new password")

    response = await visitor.sign_in(username="hana", password="a long new password")
    assert get_heading(response) == "Overview"


async def test_set_operator_refuses_a_short_password(visitor, run_command):
    result = await run_command("set-operator", "hana", password="short")

    assert "A password needs 12 characters or more." in result.output


@pytest.mark.parametrize("command", ["set-operator", "delete-operator"])
async def test_command_ends_the_operators_sessions(console, run_command, command):
    await run_command(command, "joon", password="a long new password")

    assert get_heading(await console.get("/")) == "Sign in"


async def test_command_before_the_migrations_names_the_migrate_command(database_url, run_command):
    url = replace_database_name(database_url, MAINTENANCE_DATABASE)

    result = await run_command("delete-operator", "mina", url=url)

    assert "Run: python -m gilmoa.cli migrate" in result.output
