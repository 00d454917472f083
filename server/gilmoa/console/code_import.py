"""Imports partner codes from a CSV file."""

import asyncio
import re
import unicodedata
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.console.csv_table import Columns, TableRow, normalize_label, read_table
from gilmoa.console.errors import CsvError
from gilmoa.rewards.errors import DuplicatePartnerCodeError, InvalidPartnerCodeError
from gilmoa.rewards.partner_codes import add_partner_codes

CODE_COLUMNS: Columns = {
    "code": ["codes", "coupon code", "partner code", "코드", "쿠폰 코드", "쿠폰 번호", "핀 번호"]
}
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Exporters write ="0012" to make Excel keep the leading zeros.
TEXT_FORMULA_PATTERN = re.compile(r'^="(.*)"$')
# These would pass as codes.
SUMMARY_LABELS = {"total", "totals", "subtotal"}


def parse_codes(content: bytes) -> dict[str, int]:
    """Return the row number of each code, in file order."""
    row_number_by_code: dict[str, int] = {}
    for row in read_table(content, CODE_COLUMNS):
        code = _parse_code(row)
        if code in row_number_by_code:
            cause = f"“{code}” is a duplicate of row {row_number_by_code[code]}."
            raise CsvError(cause, row_number=row.number)
        row_number_by_code[code] = row.number
    if not row_number_by_code:
        raise CsvError("The file has no rows below its header.")
    return row_number_by_code


async def import_codes(session: AsyncSession, content: bytes, *, item_id: UUID) -> int:
    """Add every code of the file and return their number, or add none and raise a CsvError."""
    row_number_by_code = await asyncio.to_thread(parse_codes, content)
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


def _parse_code(row: TableRow) -> str:
    code = TEXT_FORMULA_PATTERN.sub(r"\1", unicodedata.normalize("NFKC", row.cells["code"]))
    if not code:
        raise CsvError("The code is empty.", row_number=row.number)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(code):
        raise CsvError(
            f"A spreadsheet turned the code into the number {code} and dropped digits. "
            "Format the column as text and paste the original codes again.",
            row_number=row.number,
        )
    if normalize_label(code) in SUMMARY_LABELS:
        raise CsvError(f"“{code}” is a summary, not a code. Delete the row.", row_number=row.number)
    return code
