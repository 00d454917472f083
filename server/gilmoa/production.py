"""The dependencies of the production API and worker."""

from gilmoa.auth.sms import SmtpSmsSender
from gilmoa.clock import SystemClock
from gilmoa.config import SmtpSettings, load_settings
from gilmoa.context import Dependencies
from gilmoa.rewards.issuer import PartnerCodeIssuer


def create_production_dependencies() -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        coupon_issuer=PartnerCodeIssuer(),
        sms_sender=SmtpSmsSender(load_settings(SmtpSettings)),
    )
