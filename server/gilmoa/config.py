"""Settings, read from environment variables of the same name in upper case."""

from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    # The quiz's settlement barrier holds one connection while requests need another.
    database_pool_size: int = Field(default=20, ge=2)


class Settings(DatabaseSettings):
    session_secret: Secret
    # Changing it makes every phone number count as new for the invite bonus.
    phone_hash_secret: Secret
    media_directory: Path
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    # Comma-separated addresses or networks whose X-Forwarded-For and -Proto are believed.
    trusted_proxies: str = ""
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    # Mobile carriers put many subscribers behind one address.
    sms_hourly_limit_per_address: int = Field(default=60, ge=1)

    @field_validator("trusted_proxies")
    @classmethod
    def validate_trusted_proxies(cls, value: str) -> str:
        """uvicorn ignores a malformed entry, which would put all users under one rate limit."""
        for entry in value.split(",") if value else []:
            ip_network(entry.strip())
        return value


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    sms_gateway_domain: str


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
