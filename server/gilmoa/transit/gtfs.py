"""Reads the lines and stops of a GTFS feed."""

from collections import defaultdict
from dataclasses import dataclass
from importlib.resources.abc import Traversable

from gilmoa.transit.gtfs_tables import Position, find_feed_directory, read_table
from gilmoa.transit.layers import TransitLayer, TransitLevel, build_layer

# Subway, and its equivalents among the extended route types.
UNDERGROUND_ROUTE_TYPES = {1, 401, 402}

Line = tuple[Position, ...]
SequencedPositions = dict[str, list[tuple[float, Position]]]


@dataclass(frozen=True)
class GtfsTrip:
    level: TransitLevel
    shape_id: str


def read_gtfs(root: Traversable) -> list[TransitLayer]:
    """Return one layer per level. A trip without a shape runs straight from stop to stop."""
    feed = find_feed_directory(root)
    trips = _read_trips(feed)
    shapes = _read_shapes(feed)
    stop_sequences = _read_stop_sequences(feed, trips=trips)

    layers = []
    for level in TransitLevel:
        patterns = {
            (trip.shape_id, stop_sequences.get(trip_id, ()))
            for trip_id, trip in trips.items()
            if trip.level == level
        }
        lines = {shapes.get(shape_id, stops) for shape_id, stops in patterns}
        served_stops = [stop for _, stops in patterns for stop in stops]
        layers.append(build_layer(level=level, lines=lines, stops=served_stops))
    return layers


def _read_trips(feed: Traversable) -> dict[str, GtfsTrip]:
    route_levels = {
        row.get_text("route_id"): _get_level(row.parse_number("route_type"))
        for row in read_table(feed / "routes.txt", "route_id", "route_type")
    }
    return {
        row.get_text("trip_id"): GtfsTrip(
            row.resolve_reference("route_id", route_levels), row.get_text("shape_id")
        )
        for row in read_table(feed / "trips.txt", "route_id", "trip_id")
    }


def _get_level(route_type: float) -> TransitLevel:
    is_underground = route_type in UNDERGROUND_ROUTE_TYPES
    return TransitLevel.UNDERGROUND if is_underground else TransitLevel.SURFACE


def _read_shapes(feed: Traversable) -> dict[str, Line]:
    table = feed / "shapes.txt"
    if not table.is_file():
        return {}
    positions: SequencedPositions = defaultdict(list)
    for row in read_table(table, "shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"):
        positions[row.get_text("shape_id")].append(
            (row.parse_number("shape_pt_sequence"), row.parse_position("shape_pt"))
        )
    return _sort_into_lines(positions)


def _read_stop_sequences(feed: Traversable, *, trips: dict[str, GtfsTrip]) -> dict[str, Line]:
    # Coordinates are optional for stop types that no trip serves, so rows are parsed on first use.
    stop_rows = {
        row.get_text("stop_id"): row
        for row in read_table(feed / "stops.txt", "stop_id", "stop_lat", "stop_lon")
    }
    stop_positions: dict[str, Position] = {}
    positions: SequencedPositions = defaultdict(list)
    for row in read_table(feed / "stop_times.txt", "trip_id", "stop_id", "stop_sequence"):
        row.resolve_reference("trip_id", trips)
        stop_id = row.get_text("stop_id")
        # A demand-responsive stop time names a zone instead of a stop.
        if not stop_id:
            continue
        if stop_id not in stop_positions:
            stop_row = row.resolve_reference("stop_id", stop_rows)
            stop_positions[stop_id] = stop_row.parse_position("stop")
        positions[row.get_text("trip_id")].append(
            (row.parse_number("stop_sequence"), stop_positions[stop_id])
        )
    return _sort_into_lines(positions)


def _sort_into_lines(positions: SequencedPositions) -> dict[str, Line]:
    return {
        line_id: tuple(position for _, position in sorted(entries))
        for line_id, entries in positions.items()
    }
