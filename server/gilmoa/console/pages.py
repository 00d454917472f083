"""The dependency of every page that needs a signed-in operator."""

from collections.abc import AsyncIterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from http import HTTPStatus
from typing import Annotated
from urllib.parse import unquote

from fastapi import Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.config import Settings
from gilmoa.console.errors import SignInRequiredError
from gilmoa.console.operators import find_session_username
from gilmoa.console.rendering import NOTICE_COOKIE, render_template
from gilmoa.console.security import delete_cookie, derive_csrf_token, get_session_token
from gilmoa.dependencies import Context, Now


@dataclass
class PageContext:
    request: Request
    # Only `PostedForm.commit` commits it.
    session: AsyncSession
    settings: Settings
    now: datetime
    username: str
    # What the operator typed and why it was refused, by input name.
    posted_values: dict[str, str] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)

    def render(
        self,
        template_name: str,
        *,
        initial_values: Mapping[str, object] | None = None,
        **variables: object,
    ) -> Response:
        """`initial_values` fill the inputs that the operator has not posted."""
        notice = unquote(self.request.cookies.get(NOTICE_COOKIE, ""))
        session_token = get_session_token(self.request)
        common_variables = {
            "csrf_token": derive_csrf_token(session_token, settings=self.settings),
            "errors": self.errors,
            "notice": notice,
            "now": self.now,
            "url": self.request.url,
            "username": self.username,
            "values": {**(initial_values or {}), **self.posted_values},
        }
        status = HTTPStatus.UNPROCESSABLE_ENTITY if self.errors else HTTPStatus.OK
        response = render_template(template_name, common_variables | variables, status_code=status)
        if notice:
            delete_cookie(response, NOTICE_COOKIE)
        return response


async def authenticate_operator(
    request: Request, context: Context, now: Now
) -> AsyncIterator[PageContext]:
    async with context.session_factory() as session:
        username = await find_session_username(session, token=get_session_token(request), now=now)
        if username is None:
            raise SignInRequiredError
        yield PageContext(request, session, context.settings, now, username)


REQUIRE_OPERATOR = Depends(authenticate_operator, scope="function")
ConsolePage = Annotated[PageContext, REQUIRE_OPERATOR]
