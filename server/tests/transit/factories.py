import json
import math

import numpy as np

from gilmoa.transit.layers import TransitLevel, build_layer
from gilmoa.transit.network import TransitTrack

METRES_PER_DEGREE = 111_195
SEOUL_ORIGIN = (127.0, 37.5)

GTFS_TABLES = {
    "routes.txt": "route_id,route_type\nbus,3\nsubway,1\n",
    "trips.txt": "route_id,trip_id,shape_id\nbus,bus-1,\nsubway,subway-1,\n",
    "stops.txt": (
        "stop_id,stop_name,stop_lat,stop_lon\n"
        "a,강남,37.5,127.0\nb,역삼,37.5,127.01\nc,선릉,37.5,127.02\nd,삼성,37.6,127.0\n"
    ),
    "stop_times.txt": (
        "trip_id,stop_id,stop_sequence\n"
        "bus-1,c,10\nbus-1,a,1\nbus-1,b,2\nsubway-1,a,1\nsubway-1,d,2\n"
    ),
}


def get_position(east_m, north_m, origin=SEOUL_ORIGIN):
    lon, lat = origin
    metres_per_lon_degree = METRES_PER_DEGREE * math.cos(math.radians(lat))
    return lon + east_m / metres_per_lon_degree, lat + north_m / METRES_PER_DEGREE


def build_line_layer(*, length_m=1000, level=TransitLevel.SURFACE, origin=SEOUL_ORIGIN):
    """A line that runs north from the origin."""
    return build_layer(level=level, lines=[[origin, get_position(0, length_m, origin)]], stops=[])


def build_track(*, east_m=0, length_m=1000, interval_s=1, origin=SEOUL_ORIGIN):
    """101 fixes that run north, `east_m` beside the origin."""
    lons, lats = np.transpose(
        [get_position(east_m, north_m, origin) for north_m in np.linspace(0, length_m, 101)]
    )
    return TransitTrack(
        times_s=np.arange(101.0) * interval_s,
        lats=lats,
        lons=lons,
        segment_distances_m=np.full(100, length_m / 100),
        is_gap=np.full(100, False),
    )


def build_gap_track(*, end_east_m):
    """One gap from the origin to 1 km north of it."""
    lons, lats = np.transpose([SEOUL_ORIGIN, get_position(end_east_m, 1000)])
    return TransitTrack(
        times_s=np.array([0.0, 120.0]),
        lats=lats,
        lons=lons,
        segment_distances_m=np.array([1000.0]),
        is_gap=np.array([True]),
    )


def write_gtfs(directory, overrides=None, *, encoding="utf-8"):
    """An override of None omits that table."""
    directory.mkdir(parents=True, exist_ok=True)
    for name, text in (GTFS_TABLES | (overrides or {})).items():
        if text is not None:
            (directory / name).write_text(text, encoding=encoding)
    return directory


def write_geojson(path, *geometries, encoding="utf-8"):
    features = [{"type": "Feature", "geometry": geometry} for geometry in geometries]
    document = {"type": "FeatureCollection", "features": features}
    path.write_text(json.dumps(document), encoding=encoding)
    return path


def build_line_geometry(*positions):
    return {"type": "LineString", "coordinates": positions}
