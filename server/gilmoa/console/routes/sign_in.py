from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from gilmoa.config import Settings
from gilmoa.console import operators, security
from gilmoa.console.errors import FieldError
from gilmoa.console.forms import ConsoleForm
from gilmoa.console.pages import ConsolePage
from gilmoa.console.rendering import create_redirect, render_template
from gilmoa.dependencies import Context, Now

router = APIRouter()

FormText = Annotated[str, Form()]


@router.get("/sign-in")
async def show_sign_in(request: Request, context: Context) -> Response:
    return _render_sign_in(request, context.settings, username="", errors={})


@router.post("/sign-in")
async def sign_in(
    request: Request,
    context: Context,
    now: Now,
    csrf_token: FormText = "",
    username: FormText = "",
    password: FormText = "",
) -> Response:
    security.verify_csrf_token(request, csrf_token, settings=context.settings)
    try:
        token = await operators.sign_in_operator(
            context.session_factory, username=username, password=password, now=now
        )
    except FieldError as error:
        errors = {error.field: error.message}
        return _render_sign_in(request, context.settings, username=username, errors=errors)
    response = create_redirect("/")
    security.set_cookie(response, security.SESSION_COOKIE, token)
    return response


@router.post("/sign-out")
async def sign_out(page: ConsolePage, form: ConsoleForm) -> Response:
    await operators.revoke_session(page.session, token=security.get_session_token(page.request))
    response = await form.commit("/sign-in", notice="")
    security.delete_cookie(response, security.SESSION_COOKIE)
    return response


def _render_sign_in(
    request: Request, settings: Settings, *, username: str, errors: dict[str, str]
) -> Response:
    token = security.get_session_token(request) or operators.generate_token()
    variables = {
        "csrf_token": security.derive_csrf_token(token, settings=settings),
        "values": {"username": username},
        "errors": errors,
    }
    status = HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK
    response = render_template("sign_in.html", variables, status_code=status)
    security.set_cookie(response, security.SESSION_COOKIE, token)
    return response
