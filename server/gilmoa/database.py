"""The declarative base and the connection to PostgreSQL."""

import enum
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Annotated
from uuid import UUID

import psycopg
from sqlalchemy import (
    URL,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    Uuid,
    func,
    literal,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

from gilmoa.config import DatabaseSettings

ROUTE_DATA_SCHEMA = "route_data"
CONNECT_TIMEOUT_S = 5
UNCHECKED_CONNECTION_MAX_AGE_S = 300

SessionFactory = async_sessionmaker[AsyncSession]

# Account deletion relies on the cascade. Index every such column, alone or as a prefix.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
    }


def build_insert_per_user(
    model: type[Base], values: Mapping[str, object], *, user_ids: Sequence[UUID | None]
) -> Insert:
    """Return one INSERT of a row per element of `user_ids`, each with a new `id` and `values`."""
    columns = model.__table__.c
    rows = select(
        func.gen_random_uuid(),
        func.unnest(literal(list(user_ids), ARRAY(Uuid()))),
        *(literal(value, columns[name].type) for name, value in values.items()),
    )
    return insert(model).from_select(["id", "user_id", *values], rows)


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # After a restart of PostgreSQL, each pooled connection would fail a request without the ping.
    return _create_engine(settings, pool_size=settings.database_pool_size, pool_pre_ping=True)


def create_autocommit_engine(settings: DatabaseSettings, *, pool_size: int) -> AsyncEngine:
    """Return an engine on which a statement takes one round trip: no ping, BEGIN or COMMIT.

    A statement fails if PostgreSQL has restarted recently, so the client must retry.
    """
    return _create_engine(
        settings,
        pool_size=pool_size,
        pool_recycle=UNCHECKED_CONNECTION_MAX_AGE_S,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )


def _create_engine(settings: DatabaseSettings, **options: object) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(settings.database_url),
        max_overflow=0,
        # Statement parameters contain phone numbers and coordinates, which logs must not.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "options": "-c timezone=UTC",
            # The generic plan of a prepared statement ignores partial indexes and assumes an
            # average user, so it can read the whole history of an active one.
            "prepare_threshold": None,
        },
        **options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def require_database(database_url: str) -> None:
    """Exit with one line if no connection to `database_url` can be opened."""
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_S).close()
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {cause}") from None
