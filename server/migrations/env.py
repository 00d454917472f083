from alembic import context
from sqlalchemy import NullPool, create_engine

from gilmoa.config import DatabaseSettings, load_settings
from gilmoa.database import ROUTE_DATA_SCHEMA, get_driver_url
from gilmoa.metadata import metadata


def is_managed_name(name: str | None, object_type: str, parent_names: object) -> bool:
    return object_type != "schema" or name in (None, ROUTE_DATA_SCHEMA)


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        include_schemas=True,
        include_name=is_managed_name,
    )
    with context.begin_transaction():
        context.run_migrations()
