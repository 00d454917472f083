"""What an entry point constructs and passes to routes and jobs."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from gilmoa.auth.sms import SmsSender
from gilmoa.clock import Clock
from gilmoa.config import Settings
from gilmoa.database import SessionFactory, create_engine, create_session_factory
from gilmoa.rewards.issuer import CouponIssuer


@dataclass(frozen=True)
class Dependencies:
    """The parts that differ between production, development and tests."""

    clock: Clock
    coupon_issuer: CouponIssuer
    sms_sender: SmsSender


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    dependencies: Dependencies
    engine: AsyncEngine
    session_factory: SessionFactory


def create_context(settings: Settings, dependencies: Dependencies) -> AppContext:
    engine = create_engine(settings)
    return AppContext(settings, dependencies, engine, create_session_factory(engine))
