import html
import re
from uuid import uuid4

from httpx2 import ASGITransport, AsyncClient

PASSWORD = "correct horse battery"
QUESTION_HEADER = "question,option_a,option_b,option_c,option_d,answer"


class ConsoleClient(AsyncClient):
    """A browser. Paths are relative to /console."""

    def __init__(self, app):
        super().__init__(
            transport=ASGITransport(app), base_url="https://test/console", follow_redirects=True
        )

    async def fill_form(self, values=()):
        """Return `values` with the hidden inputs of a newly rendered form."""
        csrf_token = get_value(await self.get("/sign-in"), "csrf_token")
        return {"csrf_token": csrf_token, "form_id": str(uuid4()), **dict(values)}

    async def submit(self, path, values=(), **files):
        uploads = {name: ("upload", content) for name, content in files.items()}
        return await self.post(path, data=await self.fill_form(values), files=uploads or None)

    async def sign_in(self, *, username="mina", password=PASSWORD):
        return await self.submit("/sign-in", {"username": username, "password": password})


def find_text(response, pattern):
    match = re.search(pattern, response.text)
    return html.unescape(match[1]) if match else None


def get_value(response, name):
    return find_text(response, rf'name="{name}"[^>]* value="([^"]*)"')


def get_error(response, name):
    return find_text(response, rf'class="error" id="{name}-note">([^<]*)')


def get_notice(response):
    return find_text(response, r'role="status">([^<]*)')


def get_heading(response):
    return find_text(response, r"<h1>([^<]*)")


def build_quiz_values(**overrides):
    values = {"date": "2027-01-12", "theme": "Road signs", "prize_pool": "5,000"}
    for index in range(10):
        values[f"questions.{index}.text"] = f"Question {index}?"
        values[f"questions.{index}.answer"] = "2"
        for option_index in range(4):
            values[f"questions.{index}.options.{option_index}"] = f"Option {option_index}"
    return values | overrides


def build_question_csv(first_row="Which light means stop?,Green,Red,Blue,White,B", *, row_count=10):
    rows = [f"Question {index}?,North,East,South,West,A" for index in range(1, row_count)]
    return "\r\n".join([QUESTION_HEADER, first_row, *rows]).encode()
