"""The dependency of every POST: its CSRF check, its transaction and its errors."""

import json
import re
import unicodedata
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from hashlib import sha256
from typing import Annotated

from fastapi import Depends, Response
from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from starlette.datastructures import UploadFile

from gilmoa.body_limit import BYTES_PER_MB
from gilmoa.console.errors import FieldError, RepeatedSubmissionError
from gilmoa.console.models import FormSubmission
from gilmoa.console.pages import ConsolePage, PageContext
from gilmoa.console.rendering import create_redirect
from gilmoa.console.security import verify_csrf_token
from gilmoa.console.validation import describe_validation_error
from gilmoa.errors import DomainError

MAX_FILE_MB = 10
# Above MAX_FILE_MB, so that most oversized files are refused beside their input, with the other
# inputs kept. A larger request is not read and gets an error page.
MAX_UPLOAD_REQUEST_MB = 40
GROUPED_NUMBER_PATTERN = re.compile(r"[+-]?\d{1,3}(,\d{3})+")


@dataclass(frozen=True)
class PostedForm:
    page: PageContext
    files: dict[str, UploadFile]
    submission: FormSubmission

    def get_text(self, name: str) -> str:
        return self.page.posted_values.get(name, "")

    def get_texts(self, *names: str) -> dict[str, str]:
        return {name: self.get_text(name) for name in names}

    def get_number_text(self, name: str) -> str:
        """Return the input with ASCII digits and no thousands separators, for Pydantic to parse."""
        text = unicodedata.normalize("NFKC", self.get_text(name)).strip()
        return text.replace(",", "") if GROUPED_NUMBER_PATTERN.fullmatch(text) else text

    def is_checked(self, name: str) -> bool:
        return self.get_text(name) == "true"

    def get_file(self, name: str) -> UploadFile:
        if name not in self.files:
            raise FieldError(name, "Choose a file.")
        file = self.files[name]
        if (file.size or 0) > MAX_FILE_MB * BYTES_PER_MB:
            raise FieldError(name, f"The file is over the limit of {MAX_FILE_MB} MB.")
        return file

    @asynccontextmanager
    async def capture_errors(
        self, field_by_error: Mapping[type[DomainError], str] | None = None
    ) -> AsyncIterator[None]:
        """On a refusal, roll back, fill `page.errors` and continue after the block.

        A DomainError that is not in `field_by_error` propagates to the error page.
        """
        field_by_error = field_by_error or {}
        try:
            yield
        except ValidationError as error:
            self.page.errors |= describe_validation_error(error)
        except FieldError as error:
            self.page.errors[error.field] = error.message
        except DomainError as error:
            if type(error) not in field_by_error:
                raise
            message = error.message.render("en", **error.values)
            self.page.errors[field_by_error[type(error)]] = message
        if self.page.errors:
            await self.page.session.rollback()

    async def commit(self, redirect_path: str, notice: str) -> Response:
        self.submission.redirect_path = redirect_path
        self.submission.notice = notice
        await self.page.session.commit()
        return create_redirect(redirect_path, notice=notice)


async def read_posted_form(page: ConsolePage) -> AsyncIterator[PostedForm]:
    async with page.request.form() as form_data:
        files = {}
        for name, value in form_data.items():
            if isinstance(value, str):
                page.posted_values[name] = value
            elif value.filename:
                files[name] = value
        csrf_token = page.posted_values.get("csrf_token", "")
        verify_csrf_token(page.request, csrf_token, settings=page.settings)
        yield PostedForm(page, files, await _claim_submission(page, files))


async def _claim_submission(page: PageContext, files: Mapping[str, UploadFile]) -> FormSubmission:
    """Raise RepeatedSubmissionError if the same form was accepted with the same content.

    Each rendered form has its own `form_id` input. The INSERT of a concurrent repeat waits until
    the first submission commits or rolls back.
    """
    file_summaries = [(file.filename, file.size) for file in files.values()]
    content = json.dumps([page.request.url.path, page.posted_values, file_summaries])
    digest = sha256(content.encode()).digest()
    submission: FormSubmission | None = await page.session.scalar(
        insert(FormSubmission)
        .values(digest=digest, created_at=page.now)
        .on_conflict_do_nothing()
        .returning(FormSubmission)
    )
    if submission is None:
        accepted = await page.session.get_one(FormSubmission, digest)
        raise RepeatedSubmissionError(redirect_path=accepted.redirect_path, notice=accepted.notice)
    return submission


ConsoleForm = Annotated[PostedForm, Depends(read_posted_form, scope="function")]
