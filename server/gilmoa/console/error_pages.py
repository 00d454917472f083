"""Renders the console's errors as pages and redirects, where the API would send JSON."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from gilmoa.console.errors import (
    InvalidCsrfTokenError,
    RepeatedSubmissionError,
    SignInRequiredError,
)
from gilmoa.console.forms import MAX_FILE_MB
from gilmoa.console.rendering import create_redirect, render_template
from gilmoa.errors import (
    BodyTooLargeError,
    DomainError,
    InternalError,
    NotFoundError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

EXPIRED_FORM_MESSAGE = (
    "This form has expired, so nothing was changed. Go back, reload the page and send it again. "
    "The console needs cookies and an HTTPS address."
)
BODY_TOO_LARGE_MESSAGE = (
    f"Nothing was changed. A file can be up to {MAX_FILE_MB} MB. Go back and choose a smaller one."
)


def render_error_page(status_code: int, message: str) -> Response:
    variables = {"title": HTTPStatus(status_code).phrase.capitalize(), "message": message}
    return render_template("error.html", variables, status_code=status_code)


def render_domain_error_page(error: DomainError) -> Response:
    return render_error_page(error.status_code, error.message.render("en", **error.values))


def add_error_pages(app: FastAPI) -> None:
    @app.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(_request: Request, _error: Exception) -> Response:
        return create_redirect("/sign-in")

    @app.exception_handler(RepeatedSubmissionError)
    async def repeat_redirect(_request: Request, error: RepeatedSubmissionError) -> Response:
        return create_redirect(error.redirect_path, notice=error.notice)

    @app.exception_handler(InvalidCsrfTokenError)
    async def show_expired_form(_request: Request, _error: Exception) -> Response:
        return render_error_page(HTTPStatus.FORBIDDEN, EXPIRED_FORM_MESSAGE)

    @app.exception_handler(BodyTooLargeError)
    async def show_file_limit(_request: Request, error: BodyTooLargeError) -> Response:
        return render_error_page(error.status_code, BODY_TOO_LARGE_MESSAGE)

    @app.exception_handler(DomainError)
    async def show_domain_error(_request: Request, error: DomainError) -> Response:
        return render_domain_error_page(error)

    # FastAPI validates only the path and the query, so a failure is a broken link.
    @app.exception_handler(RequestValidationError)
    async def show_broken_link(_request: Request, _error: Exception) -> Response:
        return render_domain_error_page(NotFoundError())

    @app.exception_handler(HTTPException)
    async def show_http_error(_request: Request, error: HTTPException) -> Response:
        return render_error_page(error.status_code, "Check the address, or start again.")

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def show_database_error(_request: Request, error: Exception) -> Response:
        logger.error("Database unavailable", exc_info=error)
        return render_domain_error_page(ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def show_unexpected_error(_request: Request, _error: Exception) -> Response:
        return render_domain_error_page(InternalError())
