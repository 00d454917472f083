"""Administration commands: `python -m gilmoa.cli --help`."""

import json
from pathlib import Path

import typer

from gilmoa.config import DatabaseSettings, load_settings
from gilmoa.database import require_database
from gilmoa.main import create_api
from gilmoa.migration import migrate_database

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def load_database_settings() -> DatabaseSettings:
    settings = load_settings(DatabaseSettings)
    require_database(settings.database_url)
    return settings


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(load_database_settings().database_url)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document of the API to OUTPUT_PATH."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
