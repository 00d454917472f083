"""The development entry point: `python -m dev`."""

import asyncio
from contextlib import suppress

from dev.app import DevSettings, serve_dev_app
from dev.databases import create_database_if_missing
from gilmoa.config import load_settings
from gilmoa.migration import migrate_database

settings = load_settings(DevSettings)
create_database_if_missing(settings.database_url)
migrate_database(settings.database_url)
with suppress(KeyboardInterrupt):
    asyncio.run(serve_dev_app(settings))
