import shutil
import zipfile
from pathlib import Path

import pytest

from gilmoa.transit.errors import TransitFileError
from gilmoa.transit.files import read_transit_file
from gilmoa.transit.layers import TransitLevel
from tests.transit.factories import build_line_geometry, write_geojson, write_gtfs

EXPECTED_GTFS_LINES = {
    "surface": "MULTILINESTRING ((127 37.5, 127.01 37.5), (127.01 37.5, 127.02 37.5))",
    "underground": "MULTILINESTRING ((127 37.5, 127 37.6))",
}
LINE = build_line_geometry([127, 37.5], [127, 37.6])


def read_lines(path):
    return {layer.level: layer.segments.wkt for layer in read_transit_file(path)}


def read_surface_layer(path):
    [layer] = read_transit_file(path, level=TransitLevel.SURFACE)
    return layer


def test_gtfs_without_shapes_joins_stops_in_sequence_order(tmp_path):
    assert read_lines(write_gtfs(tmp_path)) == EXPECTED_GTFS_LINES


def test_gtfs_stops_take_the_level_of_each_route_that_serves_them(tmp_path):
    layers = read_transit_file(write_gtfs(tmp_path))

    assert {layer.level: layer.stop_count for layer in layers} == {"surface": 3, "underground": 2}


def test_gtfs_shape_replaces_the_straight_line(tmp_path):
    tables = {
        "trips.txt": "route_id,trip_id,shape_id\nbus,bus-1,\nsubway,subway-1,curve\n",
        "shapes.txt": "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\n"
        "curve,37.5,127,1\ncurve,37.6,127,3\ncurve,37.55,127.1,2\n",
    }

    assert read_lines(write_gtfs(tmp_path, tables))["underground"] == (
        "MULTILINESTRING ((127 37.5, 127.1 37.55), (127 37.6, 127.1 37.55))"
    )


@pytest.mark.parametrize("subdirectory", ["", "export/gtfs"])
def test_gtfs_zip_is_read_at_any_depth(tmp_path, subdirectory):
    write_gtfs(tmp_path / "content" / subdirectory)
    archive = shutil.make_archive(tmp_path / "feed", "zip", tmp_path / "content")

    assert read_lines(Path(archive)) == EXPECTED_GTFS_LINES


@pytest.mark.parametrize("encoding", ["utf-8-sig", "cp949"])
def test_gtfs_saved_on_windows_gives_the_same_lines(tmp_path, encoding):
    assert read_lines(write_gtfs(tmp_path, encoding=encoding)) == EXPECTED_GTFS_LINES


@pytest.mark.parametrize(
    ("name", "text", "expected_message"),
    [
        ("stops.txt", None, "found 0 files named stops.txt"),
        ("trips.txt", None, "has no trips.txt"),
        ("routes.txt", "route_id;route_type\nbus;3", "routes.txt has no column route_id"),
        ("routes.txt", "route_id,route_type\nbus,Bus", "routes.txt, line 2: route_type is 'Bus'"),
        ("routes.txt", "route_id,route_type\nbus,3", "trips.txt, line 3: route_id 'subway' is not"),
        ("routes.txt", 'route_id,route_type\n"bus,3', "routes.txt, line 2: unexpected end of data"),
        ("stops.txt", "stop_id,stop_lat,stop_lon\nc,127,37.5", "line 2: longitude 37.5, latitude"),
        ("stops.txt", "stop_id,stop_lat,stop_lon\nc,0,0", "line 2: longitude 0.0, latitude 0.0"),
        ("stops.txt", "stop_id,stop_lat,stop_lon\nc,37,5,127", "line 2: the row has more values"),
    ],
)
def test_invalid_gtfs_names_the_cause(tmp_path, name, text, expected_message):
    with pytest.raises(TransitFileError, match=expected_message):
        read_transit_file(write_gtfs(tmp_path, {name: text}))


def test_gtfs_integer_written_with_a_decimal_point_is_read(tmp_path):
    tables = {"routes.txt": "route_id,route_type\nbus,3.0\nsubway,1.0\n"}

    assert read_lines(write_gtfs(tmp_path, tables)) == EXPECTED_GTFS_LINES


def test_zip_with_unsupported_compression_is_refused(tmp_path):
    deflate64_method = 9
    with zipfile.ZipFile(tmp_path / "feed.zip", "w") as archive:
        for table_name in ["stops.txt", "routes.txt"]:
            archive.writestr(table_name, "")
            archive.getinfo(table_name).compress_type = deflate64_method

    with pytest.raises(TransitFileError, match="compression method is not supported"):
        read_transit_file(tmp_path / "feed.zip")


def test_truncated_zip_is_refused(tmp_path):
    (tmp_path / "feed.zip").write_bytes(b"PK\x03\x04")

    with pytest.raises(TransitFileError, match="not a zip file"):
        read_transit_file(tmp_path / "feed.zip")


def test_gtfs_refuses_a_level(tmp_path):
    with pytest.raises(TransitFileError, match="Omit --level"):
        read_surface_layer(write_gtfs(tmp_path))


def test_geojson_requires_a_level(tmp_path):
    with pytest.raises(TransitFileError, match="needs --level"):
        read_transit_file(write_geojson(tmp_path / "lines.geojson", LINE))


def test_geojson_keeps_one_copy_of_a_line_in_both_directions(tmp_path):
    reverse_line = build_line_geometry([127, 37.6], [127.000001, 37.5])
    path = write_geojson(tmp_path / "lines.geojson", LINE, LINE, reverse_line)

    assert read_surface_layer(path).segments.wkt == "MULTILINESTRING ((127 37.5, 127 37.6))"


def test_geojson_reads_nested_geometries_with_elevation(tmp_path):
    stops = {"type": "MultiPoint", "coordinates": [[127, 37.5, 12], [127, 37.6, 30]]}
    collection = {"type": "GeometryCollection", "geometries": [stops, LINE]}

    layer = read_surface_layer(write_geojson(tmp_path / "lines.geojson", collection, None))

    assert (layer.segment_count, layer.stop_count) == (1, 2)


def test_geojson_with_a_byte_order_mark_is_read(tmp_path):
    path = write_geojson(tmp_path / "lines.geojson", LINE, encoding="utf-8-sig")

    assert read_surface_layer(path).segment_count == 1


@pytest.mark.parametrize(
    ("geometry", "expected_message"),
    [
        (None, "no lines and no stops"),
        (build_line_geometry([127, 37.5]), "Feature 1 has an invalid geometry"),
        ({"type": "Point", "coordinates": [37.5, 127]}, "Check the coordinate order"),
        ({"type": "Polygon", "coordinates": [[[1, 1], [1, 2], [2, 2]]]}, "Feature 1 is a Polygon"),
    ],
)
def test_invalid_geojson_names_the_cause(tmp_path, geometry, expected_message):
    with pytest.raises(TransitFileError, match=expected_message):
        read_surface_layer(write_geojson(tmp_path / "lines.geojson", geometry))
