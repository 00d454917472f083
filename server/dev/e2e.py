"""Servers for the end-to-end tests. Each test gets a copy of one seeded template database."""

import asyncio
import shutil
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import typer

from dev.app import DevSettings, create_dev_app, serve_dev_app
from dev.databases import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.fakes import AdjustableClock
from dev.seed.steps import seed_database
from gilmoa.clock import SEOUL
from gilmoa.context import AppContext
from gilmoa.migration import migrate_database

# A Thursday morning, so that results do not depend on when the tests run.
START_TIME = datetime(2027, 1, 14, 10, 48, tzinfo=SEOUL)

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def get_sibling_url(database_name: str) -> str:
    return replace_database_name(get_database_url(), database_name)


@cli.command()
def create_template(template_name: str, media_directory: Path) -> None:
    settings = DevSettings(
        database_url=get_sibling_url(template_name), media_directory=media_directory
    )
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    clock = AdjustableClock()
    clock.set_time(START_TIME)
    asyncio.run(seed_template(create_dev_app(settings, clock).state.context))


async def seed_template(context: AppContext) -> None:
    await seed_database(context)
    await context.engine.dispose()


@cli.command("create-empty")
def create_empty_database(database_name: str) -> None:
    """Print the URL of the new database."""
    create_database_if_missing(get_sibling_url(database_name))
    print(get_sibling_url(database_name))


@cli.command("drop")
def drop_named_database(database_name: str) -> None:
    drop_database(get_sibling_url(database_name))


@cli.command()
def serve_copy(template_name: str, media_directory: Path) -> None:
    """Serve a copy of the template on PORT until SIGINT, then delete the copy."""
    database_url = get_sibling_url(f"gilmoa_e2e_{uuid4().hex}")
    create_database_if_missing(database_url, template_name=template_name)
    try:
        with TemporaryDirectory() as directory:
            shutil.copytree(media_directory, directory, dirs_exist_ok=True)
            settings = DevSettings(database_url=database_url, media_directory=Path(directory))
            asyncio.run(serve_dev_app(settings, start_time=START_TIME))
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    cli()
