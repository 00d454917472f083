"""Administration commands: `python -m gilmoa.cli --help`."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import SystemClock
from gilmoa.config import DatabaseSettings, load_settings
from gilmoa.console import operators
from gilmoa.console.errors import FieldError
from gilmoa.database import create_engine, create_session_factory, require_database
from gilmoa.main import create_api
from gilmoa.migration import migrate_database, require_migrated_database
from gilmoa.transit.errors import TransitFileError
from gilmoa.transit.files import read_transit_file
from gilmoa.transit.layers import TransitLevel
from gilmoa.transit.service import replace_import

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def load_database_settings() -> DatabaseSettings:
    settings = load_settings(DatabaseSettings)
    require_database(settings.database_url)
    require_migrated_database(settings.database_url)
    return settings


@asynccontextmanager
async def begin_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    settings = load_settings(DatabaseSettings)
    require_database(settings.database_url)
    migrate_database(settings.database_url)
    typer.echo("The database is up to date.")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document of the API to OUTPUT_PATH."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")


@cli.command()
def import_transit(
    path: Annotated[Path, typer.Argument(exists=True)],
    level: Annotated[TransitLevel | None, typer.Option(help="Required for GeoJSON.")] = None,
) -> None:
    """Import GTFS (zip or directory) or GeoJSON, replacing an import of the same file name."""
    settings = load_database_settings()
    file_name = path.absolute().name
    try:
        layers = read_transit_file(path, level=level)
    except TransitFileError as error:
        raise SystemExit(f"Cannot import {file_name}. {error}") from None

    async def store_layers() -> None:
        async with begin_transaction(settings) as session:
            now = SystemClock().now()
            await replace_import(session, file_name=file_name, layers=layers, now=now)

    asyncio.run(store_layers())
    for layer in layers:
        typer.echo(
            f"Imported {layer.segment_count} line segments and {layer.stop_count} stops"
            f" ({layer.level})."
        )


@cli.command()
def set_operator(username: str) -> None:
    """Create a console operator, or reset their password and end their sessions and lockout."""
    settings = load_database_settings()
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)

    async def store_operator() -> None:
        async with begin_transaction(settings) as session:
            await operators.save_operator(session, username=username, password=password)

    try:
        asyncio.run(store_operator())
    except FieldError as error:
        raise SystemExit(error.message) from None
    typer.echo(f"{username} can sign in to the console.")


@cli.command()
def delete_operator(username: str) -> None:
    """Delete a console operator and end their sessions."""
    settings = load_database_settings()

    async def delete_row() -> bool:
        async with begin_transaction(settings) as session:
            return await operators.delete_operator(session, username=username)

    if not asyncio.run(delete_row()):
        raise SystemExit(f"No operator has the username {username}.")
    typer.echo(f"Deleted {username}.")


if __name__ == "__main__":
    cli()
