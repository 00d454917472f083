"""The app factory and the production entry point of the API: `python -m gilmoa.main`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from gilmoa.body_limit import BodyLimitMiddleware
from gilmoa.community.schemas import MAX_POST_REQUEST_MB
from gilmoa.config import Settings
from gilmoa.console.app import create_console_app
from gilmoa.console.forms import MAX_UPLOAD_REQUEST_MB
from gilmoa.console.security import CONSOLE_PATH
from gilmoa.context import Dependencies, create_context
from gilmoa.error_handlers import ErrorBody, add_error_handlers
from gilmoa.production import prepare_production_process
from gilmoa.request_log import RequestLogMiddleware
from gilmoa.routers import ROUTERS

SHUTDOWN_TIMEOUT_S = 20
# Longer than the usual 60 s of a load balancer, which would otherwise reuse a closed connection.
KEEP_ALIVE_TIMEOUT_S = 75
# Clients send nothing but their token over a socket.
MAX_SOCKET_MESSAGE_BYTES = 4096
UPLOAD_LIMITS_MB = {
    "/posts": MAX_POST_REQUEST_MB,
    f"{CONSOLE_PATH}/catalog*": MAX_UPLOAD_REQUEST_MB,
    f"{CONSOLE_PATH}/quizzes*": MAX_UPLOAD_REQUEST_MB,
}


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.context.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without a context, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Gilmoa API",
        version="1.0.0",
        openapi_url=None,
        lifespan=manage_resources,
        responses={"4XX": {"model": ErrorBody, "description": "Refused request"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(BodyLimitMiddleware, upload_limits_mb=UPLOAD_LIMITS_MB)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount(CONSOLE_PATH, create_console_app(app.state))
    return app


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, dependencies)
    return app


def serve_app(settings: Settings, dependencies: Dependencies) -> None:
    app = create_app(settings, dependencies)
    # Otherwise each full garbage collection pauses all requests to scan the imported modules.
    gc.freeze()
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Socket messages are small, and compression keeps zlib buffers for every connection.
        ws_per_message_deflate=False,
    )


def main() -> None:
    settings, dependencies = prepare_production_process()
    serve_app(settings, dependencies)


if __name__ == "__main__":
    main()
