"""Stops reading a post's multipart body as soon as the request is certain to be refused.

FastAPI reads a whole form before it runs any dependency or validation.
"""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartParser

from gilmoa.auth.dependencies import get_session_id, read_bearer_credentials
from gilmoa.body_limit import BYTES_PER_MB
from gilmoa.community.schemas import MAX_PHOTO_COUNT
from gilmoa.dependencies import get_context
from gilmoa.errors import LimitExceededError
from gilmoa.media.errors import ImageFileTooLargeError
from gilmoa.media.images import MAX_IMAGE_FILE_MB

MAX_PART_BYTES = MAX_IMAGE_FILE_MB * BYTES_PER_MB


class PhotoFormParser(MultiPartParser):
    _part_size_bytes = 0

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        self._part_size_bytes += end - start
        if self._part_size_bytes > MAX_PART_BYTES:
            raise ImageFileTooLargeError(limit_mb=MAX_IMAGE_FILE_MB)
        super().on_part_data(data, start, end)

    def on_part_end(self) -> None:
        super().on_part_end()
        self._part_size_bytes = 0
        if sum(isinstance(value, UploadFile) for _name, value in self.items) > MAX_PHOTO_COUNT:
            raise LimitExceededError(field="photos", limit=MAX_PHOTO_COUNT)


class PhotoUploadRequest(Request):
    # FastAPI only awaits the result, which Starlette also makes a context manager.
    async def form(self) -> FormData:  # type: ignore[override]
        if not self.headers.get("content-type", "").startswith("multipart/form-data"):
            return await super().form()
        parser = PhotoFormParser(self.headers, self.stream(), max_part_size=MAX_PART_BYTES)
        return await parser.parse()


class PhotoUploadRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            # Checks the signature only, so that a slow upload holds no database connection.
            await get_session_id(await read_bearer_credentials(request), await get_context(request))
            return await handle_request(PhotoUploadRequest(request.scope, request.receive))

        return handle_upload
