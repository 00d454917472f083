import sys

import pytest
from alembic import command

from dev.databases import MAINTENANCE_DATABASE, replace_database_name
from gilmoa.migration import create_alembic_config, require_migrated_database


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_database_without_migrations_exits_with_the_migrate_command(database_url):
    with pytest.raises(SystemExit, match=r"python -m gilmoa\.cli migrate"):
        require_migrated_database(replace_database_name(database_url, MAINTENANCE_DATABASE))
