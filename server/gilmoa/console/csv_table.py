"""Reads a table from a CSV file as spreadsheets save it."""

import csv
import re
import unicodedata
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from io import StringIO
from itertools import count, islice

import charset_normalizer

from gilmoa.console.errors import CsvError, MissingHeaderError

# In order of preference.
ENCODINGS = ["utf_8", "utf_16", "cp949"]
DELIMITERS = ",;\t"
HEADER_SEARCH_ROW_COUNT = 20
# Exporters write ="0012" to make Excel keep the leading zeros.
TEXT_FORMULA_PATTERN = re.compile(r'^="(.*)"$')

# Maps a column's name to the other headers that are accepted for it.
Columns = Mapping[str, Collection[str]]


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet numbers it, from 1 and counting blank rows.
    number: int
    cells: dict[str, str]

    def get_text(self, column: str) -> str:
        """Return the cell as a spreadsheet shows it."""
        return TEXT_FORMULA_PATTERN.sub(r"\1", self.cells[column])


def read_table(content: bytes, columns: Columns) -> Iterator[TableRow]:
    """Return the non-blank rows below the header. Columns that are not in `columns` are ignored."""
    text = _decode_content(content)
    column_by_header = {
        normalize_label(header): column
        for column, aliases in columns.items()
        for header in (column, *aliases)
    }

    def name_columns(cells: Sequence[str]) -> list[str | None]:
        return [column_by_header.get(normalize_label(cell)) for cell in cells]

    headers = [
        (delimiter, row_number, cells)
        for delimiter in DELIMITERS
        for row_number, cells in _list_leading_rows(text, delimiter)
        if set(name_columns(cells)) >= set(columns)
    ]
    if not headers:
        raise MissingHeaderError(columns)
    # The right delimiter splits the header into the most cells.
    delimiter, header_number, header_cells = max(headers, key=lambda header: len(header[2]))
    column_names = name_columns(header_cells)
    for column in columns:
        if column_names.count(column) > 1:
            raise CsvError(f"There is more than one “{column}” column.", row_number=header_number)

    def iterate_body_rows() -> Iterator[TableRow]:
        for row_number, cells in islice(_iterate_rows(text, delimiter), header_number, None):
            # Joined files repeat their header.
            if not any(cells) or name_columns(cells) == column_names:
                continue
            if any(cells[len(column_names) :]):
                raise CsvError("It has more cells than the header.", row_number=row_number)
            cell_by_column = dict(zip(column_names, cells, strict=False))
            yield TableRow(row_number, {name: cell_by_column.get(name, "") for name in columns})

    return iterate_body_rows()


def read_single_column(content: bytes, column: str) -> Iterator[TableRow]:
    """Yield every non-blank row of a file that has no header and one cell per row."""
    # With only one cell per row, it does not matter which delimiter pads it.
    text = re.sub(f"[{DELIMITERS}]", ",", _decode_content(content))
    for row_number, cells in _iterate_rows(text, ","):
        filled_cells = [cell for cell in cells if cell]
        if len(filled_cells) > 1:
            cause = f"It has several cells. Add a header row that names the “{column}” column."
            raise CsvError(cause, row_number=row_number)
        if filled_cells:
            yield TableRow(row_number, {column: filled_cells[0]})


def normalize_label(label: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", label)).casefold()


def _decode_content(content: bytes) -> str:
    # Random codes look like noise to the library, so its noise threshold is disabled.
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=float("inf"), preemptive_behaviour=False
    )
    # Its own ranking can read the accented letters of UTF-8 as Hangul in CP949.
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise CsvError("The file isn't CSV text in UTF-8, UTF-16 or CP949. Save it as “CSV UTF-8”.")
    return str(match)


def _list_leading_rows(text: str, delimiter: str) -> list[tuple[int, list[str]]]:
    # A wrong delimiter misplaces quotes, which is not a fault of the file.
    rows = _iterate_rows(text, delimiter, is_strict=False)
    return list(islice((row for row in rows if any(row[1])), HEADER_SEARCH_ROW_COUNT))


def _iterate_rows(
    text: str, delimiter: str, *, is_strict: bool = True
) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    for row_number in count(1):
        try:
            cells = next(reader, None)
        except csv.Error:
            cause = "A quotation mark is misplaced or a cell is too long."
            raise CsvError(cause, row_number=row_number) from None
        if cells is None:
            return
        yield row_number, [cell.strip() for cell in cells]
