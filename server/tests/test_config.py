import pytest

from dev.app import DevSettings
from gilmoa.config import DatabaseSettings, load_settings
from gilmoa.database import require_database
from gilmoa.production import require_media_directory


def test_missing_setting_exits_with_its_variable_name(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match=r"^Invalid settings\. DATABASE_URL: Field required$"):
        load_settings(DatabaseSettings)


@pytest.mark.parametrize("value", ["proxy.internal", "10.0.0.1/8", "10.0.0.1 10.0.0.2", "*"])
def test_malformed_trusted_proxy_exits_with_its_variable_name(monkeypatch, value):
    monkeypatch.setenv("TRUSTED_PROXIES", value)

    with pytest.raises(SystemExit, match=r"^Invalid settings\. TRUSTED_PROXIES: "):
        load_settings(DevSettings)


def test_trusted_proxies_accepts_addresses_and_networks(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "192.0.2.1, 10.0.0.0/8,::1")

    assert load_settings(DevSettings).trusted_proxies == "192.0.2.1, 10.0.0.0/8,::1"


def test_unreachable_database_exits_with_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL at DATABASE_URL: .*\Z"):
        require_database(f"postgresql:///gilmoa?host={tmp_path}")


def test_unwritable_media_directory_exits_with_its_variable_name(tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(SystemExit, match=r"^Cannot write to MEDIA_DIRECTORY: Not a directory$"):
        require_media_directory(tmp_path / "file" / "media")
