"""Reads the lines and points of a GeoJSON file."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import shapely
from shapely.errors import ShapelyError
from shapely.geometry import shape

from gilmoa.transit.errors import TransitFileError
from gilmoa.transit.layers import TransitLayer, TransitLevel, build_layer, validate_position


def read_geojson(path: Path, *, level: TransitLevel) -> TransitLayer:
    lines = []
    stops = []
    for number, feature in enumerate(_read_features(path), start=1):
        source = f"Feature {number}"
        for part in _iterate_parts(_parse_geometry(feature, source=source)):
            positions = shapely.get_coordinates(part).tolist()
            for lon, lat in positions:
                validate_position(lon=lon, lat=lat, source=source)
            if isinstance(part, shapely.LineString):
                lines.append(positions)
            elif isinstance(part, shapely.Point):
                stops.extend(positions)
            else:
                raise TransitFileError(f"{source} is a {part.geom_type}; expected lines or points.")
    return build_layer(level=level, lines=lines, stops=stops)


def _read_features(path: Path) -> list[Any]:
    try:
        document = json.loads(path.read_bytes())
    except ValueError as error:
        raise TransitFileError(f"The file is neither a zip nor UTF-8 JSON: {error}.") from None
    match document:
        case {"type": "FeatureCollection", "features": list(features)}:
            return features
        case {"type": "Feature"}:
            return [document]
    raise TransitFileError("The JSON document is not a GeoJSON FeatureCollection or Feature.")


def _parse_geometry(feature: Any, *, source: str) -> shapely.Geometry:
    try:
        geometry = feature["geometry"]
        return shapely.GeometryCollection() if geometry is None else shape(geometry)
    except (ShapelyError, AttributeError, LookupError, TypeError, ValueError) as error:
        raise TransitFileError(f"{source} has an invalid geometry: {error!r}.") from None


def _iterate_parts(geometry: shapely.Geometry) -> Iterator[shapely.Geometry]:
    if isinstance(geometry, shapely.geometry.base.BaseMultipartGeometry):
        for part in geometry.geoms:
            yield from _iterate_parts(part)
    else:
        yield geometry
