"""Renders every error as `{code, message}` in the language of the request."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from gilmoa.errors import (
    DomainError,
    InternalError,
    InvalidFieldError,
    LimitExceededError,
    NotFoundError,
    ServiceUnavailableError,
)
from gilmoa.localization import LocalizedText, get_request_language
from gilmoa.request_log import get_request_id_headers
from gilmoa.schemas import ApiModel

logger = logging.getLogger(__name__)

MALFORMED_REQUEST_MESSAGE = LocalizedText(
    en="We couldn't process that request.", ko="요청을 처리할 수 없어요."
)


class ErrorBody(ApiModel):
    code: str
    message: str


def render_domain_error(request: Request, error: DomainError) -> JSONResponse:
    message = error.message.render(get_request_language(request), **error.values)
    return JSONResponse({"code": error.code, "message": message}, error.status_code)


def convert_validation_error(error: RequestValidationError) -> DomainError:
    issue = error.errors()[0]
    field = ".".join(str(part) for part in issue["loc"][1:]) or issue["loc"][0]
    if issue["type"] == "json_invalid":
        return InvalidFieldError(field="body")
    constraints = issue.get("ctx", {})
    limit = constraints.get("max_length", constraints.get("le"))
    if isinstance(limit, int | float):
        return LimitExceededError(field=field, limit=f"{limit:,}")
    return InvalidFieldError(field=field)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        return render_domain_error(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return render_domain_error(request, convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads the body in an HTTPException.
        if isinstance(error.__cause__, DomainError):
            return render_domain_error(request, error.__cause__)
        if error.status_code == HTTPStatus.NOT_FOUND:
            return render_domain_error(request, NotFoundError())
        code = HTTPStatus(error.status_code).name.lower()
        message = MALFORMED_REQUEST_MESSAGE.render(get_request_language(request))
        return JSONResponse({"code": code, "message": message}, error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable", exc_info=error)
        return render_domain_error(request, ServiceUnavailableError())

    # Starlette raises the error again after this response, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        response = render_domain_error(request, InternalError())
        response.headers.update(get_request_id_headers())
        return response
