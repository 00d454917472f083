"""The startup that the production API and worker share."""

from pathlib import Path
from tempfile import TemporaryFile

from gilmoa.auth.sms import SmtpSmsSender
from gilmoa.clock import SystemClock
from gilmoa.config import Settings, SmtpSettings, load_settings
from gilmoa.context import Dependencies
from gilmoa.database import require_database
from gilmoa.log_format import configure_logging
from gilmoa.migration import require_migrated_database
from gilmoa.rewards.issuer import PartnerCodeIssuer


def create_production_dependencies() -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        coupon_issuer=PartnerCodeIssuer(),
        sms_sender=SmtpSmsSender(load_settings(SmtpSettings)),
    )


def require_media_directory(directory: Path) -> None:
    """Create `directory` if it is missing, and exit with one line if it is not writable."""
    try:
        directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError as error:
        raise SystemExit(f"Cannot write to MEDIA_DIRECTORY: {error.strerror}") from None


def prepare_production_process() -> tuple[Settings, Dependencies]:
    """Exit with one line if a setting is missing, or the database or the media is not usable."""
    settings = load_settings(Settings)
    dependencies = create_production_dependencies()
    require_database(settings.database_url)
    require_migrated_database(settings.database_url)
    require_media_directory(settings.media_directory)
    configure_logging(settings.log_level)
    return settings, dependencies
