import pytest

from gilmoa.config import DatabaseSettings, load_settings
from gilmoa.database import require_database


def test_missing_setting_exits_with_its_variable_name(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match=r"^Invalid settings\. DATABASE_URL: Field required$"):
        load_settings(DatabaseSettings)


def test_unreachable_database_exits_with_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL at DATABASE_URL: .*\Z"):
        require_database(f"postgresql:///gilmoa?host={tmp_path}")
