"""The production app with stand-ins, the /dev routes and the jobs in one process."""

from datetime import datetime
from pathlib import Path
from types import FrameType

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.clock_storage import load_clock_offset
from dev.databases import DEFAULT_DATABASE_URL
from dev.fakes import AdjustableClock, RecordingSmsSender, SwitchableCouponIssuer
from dev.jobs import DEV_JOBS
from dev.router import create_dev_router
from dev.seed.console import OPERATOR_PASSWORD, OPERATOR_USERNAME
from dev.seed.steps import seed_database
from dev.seed.users import COMMUTER_PHONE, EMPTY_ACCOUNT_PHONE
from gilmoa.config import Secret, Settings
from gilmoa.context import AppContext, Dependencies
from gilmoa.main import SHUTDOWN_TIMEOUT_S, create_app
from gilmoa.worker import create_scheduler


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    session_secret: Secret = SecretStr("development-only-session-secret-value")
    phone_hash_secret: Secret = SecretStr("development-only-phone-hash-secret-value")
    media_directory: Path = Path(__file__).parent.parent / ".media"
    sms_hourly_limit_per_address: int = 10_000


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Shut down gracefully, however many signals arrive.

        One Ctrl-C arrives from the terminal and again from each parent process that forwards it,
        and uvicorn aborts with a traceback on the second SIGINT.
        """
        self.should_exit = True


def create_dev_app(settings: Settings, clock: AdjustableClock) -> FastAPI:
    sms_sender = RecordingSmsSender()
    coupon_issuer = SwitchableCouponIssuer()
    dependencies = Dependencies(clock=clock, coupon_issuer=coupon_issuer, sms_sender=sms_sender)
    app = create_app(settings, dependencies)
    app.include_router(
        create_dev_router(clock=clock, coupon_issuer=coupon_issuer, sms_sender=sms_sender)
    )
    # The browser preview is served from another port of the same machine.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


async def serve_dev_app(settings: Settings, *, start_time: datetime | None = None) -> None:
    clock = AdjustableClock()
    app = create_dev_app(settings, clock)
    context: AppContext = app.state.context
    async with context.session_factory.begin() as session:
        clock.offset = await load_clock_offset(session)
    if start_time is not None:
        clock.set_time(start_time)
    await seed_database(context)
    create_scheduler(context, DEV_JOBS).start()

    print_startup_message(settings)
    config = uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )
    await DevServer(config).serve()


def print_startup_message(settings: Settings) -> None:
    api_url = f"http://{settings.host}:{settings.port}"
    lines = [
        f"API: {api_url}",
        f"Test logins: {COMMUTER_PHONE} (a month of trips), {EMPTY_ACCOUNT_PHONE} (empty)",
        f"Sign-in code: shown in the app's dev panel and at {api_url}/dev/sms/PHONE",
        f"Operator console: {api_url}/console/ ({OPERATOR_USERNAME} / {OPERATOR_PASSWORD})",
    ]
    print("\n".join(lines), flush=True)
