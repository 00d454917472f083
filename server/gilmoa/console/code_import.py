"""Imports partner codes from a CSV file."""

import asyncio
import re
import unicodedata
from collections.abc import Iterable, Iterator
from itertools import islice
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.console.csv_table import (
    Columns,
    TableRow,
    normalize_label,
    read_single_column,
    read_table,
)
from gilmoa.console.errors import CsvError, MissingHeaderError
from gilmoa.rewards.errors import DuplicatePartnerCodeError, InvalidPartnerCodeError
from gilmoa.rewards.partner_codes import add_partner_codes

CODE_COLUMNS: Columns = {
    "code": ["codes", "coupon code", "partner code", "코드", "쿠폰 코드", "쿠폰 번호", "핀 번호"]
}
# Bounds an import to seconds, well within the timeout of a proxy.
MAX_CODE_COUNT = 100_000
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Excel keeps 15 digits of a number and replaces the rest with zeros.
LONG_NUMBER_PATTERN = re.compile(r"[1-9]\d{14}(?P<excess_digits>\d+)")
# Five intact codes of 16 random digits all end in zero once in 100,000 files.
MIN_ROUNDED_CODE_COUNT = 5
# These would pass as codes.
SUMMARY_LABELS = {"total", "totals", "subtotal"}
FORMAT_AS_TEXT_ADVICE = "Format the column as text and paste the original codes again."
MISSING_HEADER_CAUSE = (
    "The file has no header “code”. If it is one column of codes with no title, "
    "tick “The first row is already a code” and choose it again. Otherwise add that header."
)


def parse_codes(content: bytes, *, is_first_row_code: bool = False) -> dict[str, int]:
    """Return the row number of each code, in file order."""
    row_number_by_code: dict[str, int] = {}
    rows = list(
        islice(_read_rows(content, is_first_row_code=is_first_row_code), MAX_CODE_COUNT + 1)
    )
    if len(rows) > MAX_CODE_COUNT:
        cause = f"A file can have {MAX_CODE_COUNT:,} codes. Move the rest to another file."
        raise CsvError(cause, row_number=rows[-1].number)
    _reject_rounded_numbers(rows)
    for row in rows:
        code = _parse_code(row)
        if code in row_number_by_code:
            cause = f"“{code}” is a duplicate of row {row_number_by_code[code]}."
            raise CsvError(cause, row_number=row.number)
        row_number_by_code[code] = row.number
    if not row_number_by_code:
        raise CsvError("The file has no codes.")
    return row_number_by_code


async def import_codes(
    session: AsyncSession, content: bytes, *, item_id: UUID, is_first_row_code: bool
) -> int:
    """Add every code of the file and return their number, or add none and raise a CsvError."""
    row_number_by_code = await asyncio.to_thread(
        parse_codes, content, is_first_row_code=is_first_row_code
    )
    try:
        await add_partner_codes(session, item_id=item_id, codes=list(row_number_by_code))
    except (DuplicatePartnerCodeError, InvalidPartnerCodeError) as error:
        code = str(error.values["partner_code"])
        if isinstance(error, DuplicatePartnerCodeError):
            cause = f"“{code}” was already uploaded."
        else:
            cause = error.message.render("en", **error.values)
        raise CsvError(cause, row_number=row_number_by_code[code]) from None
    return len(row_number_by_code)


def _read_rows(content: bytes, *, is_first_row_code: bool) -> Iterator[TableRow]:
    """A title such as 20270114 looks like a code, so only the operator can rule one out."""
    try:
        return read_table(content, CODE_COLUMNS)
    except MissingHeaderError:
        if not is_first_row_code:
            raise CsvError(MISSING_HEADER_CAUSE) from None
        return read_single_column(content, "code")


def _reject_rounded_numbers(rows: Iterable[TableRow]) -> None:
    """A code written as ="…" was never a number, so it is exempt."""
    rounded_rows = []
    for row in rows:
        if match := LONG_NUMBER_PATTERN.fullmatch(row.cells["code"]):
            if match["excess_digits"].strip("0"):
                return
            rounded_rows.append(row)
    if len(rounded_rows) >= MIN_ROUNDED_CODE_COUNT:
        raise CsvError(
            "Every long code has only zeros after its 15th digit, so a spreadsheet dropped digits. "
            f"{FORMAT_AS_TEXT_ADVICE}",
            row_number=rounded_rows[0].number,
        )


def _parse_code(row: TableRow) -> str:
    code = unicodedata.normalize("NFKC", row.get_text("code"))
    if not code:
        raise CsvError("The code is empty.", row_number=row.number)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(code):
        raise CsvError(
            f"A spreadsheet turned the code into the number {code} and dropped digits. "
            f"{FORMAT_AS_TEXT_ADVICE}",
            row_number=row.number,
        )
    if normalize_label(code) in SUMMARY_LABELS:
        raise CsvError(f"“{code}” is a summary, not a code. Delete the row.", row_number=row.number)
    return code
