"""The lines and stops of one level, in WGS 84 degrees."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

import numpy as np
import shapely
from numpy.typing import ArrayLike

from gilmoa.transit.errors import TransitFileError

# About 1 m, so that the same track in two routes has equal coordinates.
COORDINATE_DECIMALS = 5


class TransitLevel(StrEnum):
    SURFACE = "surface"
    UNDERGROUND = "underground"


@dataclass(frozen=True, kw_only=True)
class TransitLayer:
    level: TransitLevel
    # Two-point lines: short bounding boxes keep the spatial index selective.
    segments: shapely.MultiLineString
    stops: shapely.MultiPoint

    @property
    def segment_count(self) -> int:
        return len(self.segments.geoms)

    @property
    def stop_count(self) -> int:
        return len(self.stops.geoms)


def validate_position(*, lon: float, lat: float, source: str) -> None:
    # Exports write (0, 0) for an unknown position, which would stretch a line across the globe.
    if not (-180 <= lon <= 180 and -90 <= lat <= 90) or lon == lat == 0:
        raise TransitFileError(
            f"{source}: longitude {lon}, latitude {lat} is not a valid WGS 84 position."
            " Check the coordinate order and the reference system."
        )


def build_layer(
    *, level: TransitLevel, lines: Iterable[ArrayLike], stops: ArrayLike
) -> TransitLayer:
    """Deduplicate `lines` and `stops`, whose positions are (longitude, latitude)."""
    segments = set()
    for line in lines:
        positions = _round_positions(line)
        # Sorting the ends makes both directions of a track the same segment.
        segments |= {(min(ends), max(ends)) for ends in pairwise(positions) if ends[0] != ends[1]}
    return TransitLayer(
        level=level,
        segments=shapely.multilinestrings(np.reshape(sorted(segments), (-1, 2, 2))),
        stops=shapely.multipoints(np.reshape(sorted(set(_round_positions(stops))), (-1, 2))),
    )


def _round_positions(positions: ArrayLike) -> list[tuple[float, float]]:
    rounded_positions = np.asarray(positions).round(COORDINATE_DECIMALS)
    return [(lon, lat) for lon, lat in rounded_positions.tolist()]
