"""The cookies, the CSRF token and the response headers of the console."""

import hmac

from fastapi import Request, Response
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gilmoa.config import Settings
from gilmoa.console.errors import InvalidCsrfTokenError

CONSOLE_PATH = "/console"
# Before sign-in it holds a random token without a session, which binds the sign-in form.
SESSION_COOKIE = "gilmoa_console_session"

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                is_static = scope["path"].startswith(f"{CONSOLE_PATH}/static/")
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS)
                headers["Cache-Control"] = "no-cache" if is_static else "no-store"
            await send(message)

        await self._app(scope, receive, send_with_headers)


def set_cookie(response: Response, name: str, value: str) -> None:
    """Chromium and Firefox also accept a Secure cookie over HTTP from a loopback address."""
    response.set_cookie(name, value, path=CONSOLE_PATH, secure=True, httponly=True, samesite="lax")


def delete_cookie(response: Response, name: str) -> None:
    response.delete_cookie(name, path=CONSOLE_PATH, secure=True, httponly=True)


def get_session_token(request: Request) -> str:
    return request.cookies.get(SESSION_COOKIE, "")


def derive_csrf_token(session_token: str, *, settings: Settings) -> str:
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"console-csrf:{session_token}".encode(), "sha256").hexdigest()


def verify_csrf_token(request: Request, csrf_token: str, *, settings: Settings) -> None:
    session_token = get_session_token(request)
    expected_token = derive_csrf_token(session_token, settings=settings)
    if not session_token or not hmac.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise InvalidCsrfTokenError
