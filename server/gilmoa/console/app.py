"""The operator console: an app of its own, which the API mounts at CONSOLE_PATH."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.datastructures import State

from gilmoa.console.error_pages import add_error_pages
from gilmoa.console.pages import REQUIRE_OPERATOR
from gilmoa.console.routes import (
    announcements,
    catalog,
    events,
    moderation,
    overview,
    quizzes,
    sign_in,
    tickets,
    traffic,
)
from gilmoa.console.security import SecurityHeadersMiddleware

PROTECTED_ROUTERS = [
    announcements.router,
    catalog.router,
    events.router,
    moderation.router,
    overview.router,
    quizzes.router,
    tickets.router,
    traffic.router,
]


def create_console_app(state: State) -> FastAPI:
    """`state` is that of the API, which holds the AppContext."""
    app = FastAPI(openapi_url=None)
    app.state = state
    app.add_middleware(SecurityHeadersMiddleware)
    add_error_pages(app)
    app.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    app.include_router(sign_in.router)
    for router in PROTECTED_ROUTERS:
        app.include_router(router, dependencies=[REQUIRE_OPERATOR])
    return app
