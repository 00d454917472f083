"""Gives each request an id, and logs its route, status and duration."""

import logging
import re
import time
from http import HTTPStatus
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, get_contextvars

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9A-Za-z-]{8,64}")


def get_request_id(scope: Scope) -> str:
    """Reuse the id that a proxy assigned, so that its log and ours can be joined."""
    forwarded_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else uuid4().hex


def get_request_id_headers() -> dict[str, str]:
    """For the response to an unexpected error, which Starlette sends outside all middleware."""
    return {REQUEST_ID_HEADER: get_contextvars().get("request_id", "")}


def get_route_template(scope: Scope) -> str | None:
    """The `root_path` of a mounted app keeps its routes apart from the API's."""
    path = getattr(scope.get("route"), "path", None)
    return None if path is None else f"{scope.get('root_path', '')}{path}"


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = get_request_id(scope)
        bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR.value

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # The template, because a path or query can contain what a client typed.
                "route": get_route_template(scope),
                "status": status,
                "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("request", extra=fields)
