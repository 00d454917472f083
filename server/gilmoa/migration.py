"""Runs the Alembic migrations from Python."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from gilmoa.database import get_driver_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def require_migrated_database(database_url: str) -> None:
    """Exit with one line if a migration is pending. A schema from a newer release is accepted."""
    with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    if current_revision in {script.down_revision for script in scripts.walk_revisions()}:
        raise SystemExit("The database has pending migrations. Run: python -m gilmoa.cli migrate")
