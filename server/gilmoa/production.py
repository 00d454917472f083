"""The dependencies of the production API and worker."""

from gilmoa.auth.sms import SmtpSmsSender
from gilmoa.clock import SystemClock
from gilmoa.config import SmtpSettings, load_settings
from gilmoa.context import Dependencies


def create_production_dependencies() -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        sms_sender=SmtpSmsSender(load_settings(SmtpSettings)),
    )
