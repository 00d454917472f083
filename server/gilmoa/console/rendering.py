"""Turns templates and results into responses."""

import csv
from collections.abc import Iterable, Mapping
from datetime import date, datetime
from http import HTTPStatus
from io import StringIO
from pathlib import Path
from urllib.parse import quote
from uuid import uuid4

from fastapi.responses import HTMLResponse, RedirectResponse, Response
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from gilmoa.clock import SEOUL
from gilmoa.console.security import CONSOLE_PATH, set_cookie

# Carries a confirmation across the redirect that follows a form.
NOTICE_COOKIE = "gilmoa_console_notice"
# Excel reads a file without it as CP949.
BYTE_ORDER_MARK = "\ufeff"


def format_date(day: date) -> str:
    return f"{day:%a, %b} {day.day}, {day.year}"


def format_time(instant: datetime) -> str:
    seoul_time = instant.astimezone(SEOUL)
    return f"{seoul_time:%b} {seoul_time.day}, {seoul_time:%Y, %H:%M}"


def format_number(number: int) -> str:
    return f"{number:,}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


_environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters.update(
    date=format_date, time=format_time, number=format_number, quantity=format_count
)
_environment.globals.update(root=CONSOLE_PATH, generate_id=uuid4)


def render_template(
    template_name: str, variables: Mapping[str, object], *, status_code: int = HTTPStatus.OK
) -> HTMLResponse:
    return HTMLResponse(_environment.get_template(template_name).render(variables), status_code)


def create_redirect(path: str, *, notice: str = "") -> RedirectResponse:
    """`path` is relative to the console."""
    response = RedirectResponse(f"{CONSOLE_PATH}{path}", HTTPStatus.SEE_OTHER)
    if notice:
        set_cookie(response, NOTICE_COOKIE, quote(notice))
    return response


def format_csv_row(cells: Iterable[str | float]) -> str:
    """`cells` must not contain users' text, which a spreadsheet could run as a formula."""
    output = StringIO()
    csv.writer(output).writerow(cells)
    return output.getvalue()


def build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Content-Type": "text/csv; charset=utf-8",
    }


def create_csv_template(file_name: str, *, header: Iterable[str]) -> Response:
    """The template has no example row, which could be imported by mistake."""
    content = BYTE_ORDER_MARK + format_csv_row(header)
    return Response(content, headers=build_download_headers(file_name))
