"""Finds and reads the CSV tables of a GTFS feed, in a directory or a zip."""

import csv
import io
import math
from collections.abc import Iterator, Mapping
from contextlib import suppress
from dataclasses import dataclass
from importlib.resources.abc import Traversable
from typing import TypeVar

from gilmoa.transit.errors import TransitFileError
from gilmoa.transit.layers import validate_position

Position = tuple[float, float]
ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class GtfsRow:
    # The file name and line number, for error messages.
    source: str
    values: dict[str, str]

    def get_text(self, column: str) -> str:
        return self.values.get(column, "").strip()

    def parse_number(self, column: str) -> float:
        """Integer columns are read as floats too, because some exports write 1 as 1.0."""
        text = self.get_text(column)
        with suppress(ValueError):
            if math.isfinite(number := float(text)):
                return number
        raise TransitFileError(f"{self.source}: {column} is {text!r}; expected a number.")

    def parse_position(self, column_prefix: str) -> Position:
        lon = self.parse_number(f"{column_prefix}_lon")
        lat = self.parse_number(f"{column_prefix}_lat")
        validate_position(lon=lon, lat=lat, source=self.source)
        return lon, lat

    def resolve_reference(self, column: str, targets: Mapping[str, ValueT]) -> ValueT:
        key = self.get_text(column)
        if key not in targets:
            raise TransitFileError(f"{self.source}: {column} {key!r} is not defined in the feed.")
        return targets[key]


def find_feed_directory(root: Traversable) -> Traversable:
    directories = list(_iterate_feed_directories(root))
    if len(directories) != 1:
        raise TransitFileError(
            f"Expected one GTFS feed, but found {len(directories)} files named stops.txt."
        )
    return directories[0]


def _iterate_feed_directories(directory: Traversable) -> Iterator[Traversable]:
    if (directory / "stops.txt").is_file():
        yield directory
        return
    for child in directory.iterdir():
        if child.is_dir():
            yield from _iterate_feed_directories(child)


def read_table(table: Traversable, *required_columns: str) -> Iterator[GtfsRow]:
    if not table.is_file():
        raise TransitFileError(f"The GTFS feed has no {table.name}.")
    # Only ids and numbers are used, so stop names in another encoding do no harm.
    with io.TextIOWrapper(table.open("rb"), "utf-8-sig", "surrogateescape", newline="") as file:
        reader = csv.reader(file, skipinitialspace=True, strict=True)
        rows = (cells for cells in reader if "".join(cells).strip())
        try:
            columns = [cell.strip().lower() for cell in next(rows, [])]
            if missing_columns := [name for name in required_columns if name not in columns]:
                raise TransitFileError(
                    f"The first row of {table.name} has no column {', '.join(missing_columns)}."
                    " GTFS tables are comma-separated UTF-8 with the header first."
                )
            for cells in rows:
                source = f"{table.name}, line {reader.line_num}"
                if "".join(cells[len(columns) :]).strip():
                    raise TransitFileError(f"{source}: the row has more values than the header.")
                yield GtfsRow(source, dict(zip(columns, cells, strict=False)))
        except csv.Error as error:
            raise TransitFileError(f"{table.name}, line {reader.line_num}: {error}.") from None
