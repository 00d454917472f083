from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings

from dev.app import DevSettings
from dev.databases import (
    connect_to_maintenance_database,
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.fakes import RecordingSmsSender
from gilmoa.context import Dependencies
from gilmoa.main import create_app
from gilmoa.metadata import metadata
from gilmoa.migration import migrate_database
from gilmoa.rewards.issuer import PartnerCodeIssuer
from tests.factories import AccountFactory
from tests.fakes import FixedClock

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_sessionstart():
    """Report an unreachable PostgreSQL once, instead of as an error in every test."""
    try:
        connect_to_maintenance_database(get_database_url()).close()
    except SystemExit as error:
        raise pytest.UsageError(error.code) from None


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(get_database_url(), f"gilmoa_test_{uuid4().hex}")
    create_database_if_missing(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url,
        # Four pytest workers must fit in the default max_connections of 100.
        database_pool_size=10,
        media_directory=tmp_path / "media",
        sms_hourly_limit_per_address=60,
    )


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def sms_sender():
    return RecordingSmsSender()


@pytest.fixture
def coupon_issuer():
    return PartnerCodeIssuer()


@pytest.fixture
def dependencies(clock, coupon_issuer, sms_sender):
    return Dependencies(clock=clock, coupon_issuer=coupon_issuer, sms_sender=sms_sender)


@pytest.fixture
async def app(settings, dependencies):
    """The production app on an empty database."""
    app = create_app(settings, dependencies)
    async with app.router.lifespan_context(app):
        async with app.state.context.engine.begin() as connection:
            for table in reversed(metadata.sorted_tables):
                await connection.execute(table.delete())
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def transaction(context):
    """Use as `async with transaction() as session:`; it commits at the end of the block."""
    return context.session_factory.begin


@pytest.fixture
async def client(app):
    """An API client without a token."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
def create_account(app):
    return AccountFactory(app)


@pytest.fixture
async def account(create_account):
    return await create_account()
