"""Refuses an oversized request without reading its whole body."""

from fnmatch import fnmatchcase

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gilmoa.errors import BodyTooLargeError

BYTES_PER_MB = 1024 * 1024
DEFAULT_BODY_LIMIT_MB = 1


class BodyLimitMiddleware:
    """`upload_limits_mb` maps an fnmatch pattern of a path to its limit for multipart bodies."""

    def __init__(self, app: ASGIApp, *, upload_limits_mb: dict[str, int]) -> None:
        self._app = app
        self._upload_limits_mb = upload_limits_mb

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        limit_mb = self._get_limit_mb(path=scope["path"], headers=headers)
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > limit_mb * BYTES_PER_MB:
                raise BodyTooLargeError(limit_mb=limit_mb)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_mb * BYTES_PER_MB:
                raise BodyTooLargeError(limit_mb=limit_mb)
            return message

        await self._app(scope, receive_within_limit, send)

    def _get_limit_mb(self, *, path: str, headers: Headers) -> int:
        if headers.get("content-type", "").startswith("multipart/form-data"):
            for path_pattern, limit_mb in self._upload_limits_mb.items():
                if fnmatchcase(path, path_pattern):
                    return limit_mb
        return DEFAULT_BODY_LIMIT_MB
