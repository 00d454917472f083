"""Refusals of the console, whose pages are in English only."""

from collections.abc import Iterable


class FieldError(Exception):
    """A refusal whose `message` is shown beside the input named `field`."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message)
        self.field = field
        self.message = message


class CsvError(FieldError):
    def __init__(self, cause: str, *, row_number: int | None = None) -> None:
        location = "" if row_number is None else f"Row {row_number}: "
        super().__init__("csv_file", f"{location}{cause} Nothing was imported.")


class MissingHeaderError(CsvError):
    def __init__(self, columns: Iterable[str]) -> None:
        super().__init__(f"The file has no header row. Add one with: {', '.join(columns)}.")


class SignInRequiredError(Exception):
    pass


class InvalidCsrfTokenError(Exception):
    pass


class RepeatedSubmissionError(Exception):
    def __init__(self, *, redirect_path: str, notice: str) -> None:
        super().__init__(redirect_path)
        self.redirect_path = redirect_path
        self.notice = notice
