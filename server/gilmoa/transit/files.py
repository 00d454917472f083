"""Reads a transit network file of any supported format, without a database."""

import zipfile
import zlib
from pathlib import Path

from gilmoa.transit.errors import TransitFileError
from gilmoa.transit.geojson import read_geojson
from gilmoa.transit.gtfs import read_gtfs
from gilmoa.transit.layers import TransitLayer, TransitLevel


def read_transit_file(path: Path, *, level: TransitLevel | None = None) -> list[TransitLayer]:
    """Return the non-empty layers at `path`. `level` is required for GeoJSON only."""
    try:
        layers = _read_layers(path, level=level)
    # zipfile raises RuntimeError for an encrypted entry or an unsupported compression method.
    except (OSError, RuntimeError, zipfile.BadZipFile, zlib.error) as error:
        raise TransitFileError(f"The file cannot be read: {error}.") from None
    layers = [layer for layer in layers if layer.segment_count or layer.stop_count]
    if not layers:
        raise TransitFileError("The file contains no lines and no stops.")
    return layers


def _read_layers(path: Path, *, level: TransitLevel | None) -> list[TransitLayer]:
    is_gtfs = path.is_dir() or path.suffix.lower() == ".zip" or zipfile.is_zipfile(path)
    if not is_gtfs:
        if level is None:
            raise TransitFileError("GeoJSON needs --level surface or --level underground.")
        return [read_geojson(path, level=level)]
    if level is not None:
        raise TransitFileError("Omit --level for GTFS: route_type gives the level of each route.")
    if path.is_dir():
        return read_gtfs(path)
    with zipfile.ZipFile(path) as archive:
        return read_gtfs(zipfile.Path(archive))
