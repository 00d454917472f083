import asyncio

import pytest
from typer.testing import CliRunner

from gilmoa.cli import cli
from gilmoa.transit.service import has_transit_network, load_transit_network
from tests.transit.factories import build_line_geometry, build_track, write_geojson

MATCHING_LINE = build_line_geometry([127, 37.5], [127, 37.6])
DISTANT_LINE = build_line_geometry([129, 35.1], [129, 35.2])


@pytest.fixture
def import_line(app, database_url, tmp_path):
    async def run_command(file_name, geometry):
        path = write_geojson(tmp_path / file_name, geometry)
        arguments = ["import-transit", str(path), "--level", "surface"]
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
        )

    return run_command


@pytest.fixture
def load_network(transaction):
    async def load_in_transaction():
        async with transaction() as session:
            return await load_transit_network(session)

    return load_in_transaction


async def test_import_reports_what_it_stored(import_line):
    result = await import_line("bus.geojson", MATCHING_LINE)

    assert result.output == "Imported 1 line segments and 0 stops (surface).\n"


async def test_import_takes_effect_in_a_process_that_cached_the_network(import_line, load_network):
    await load_network()

    await import_line("bus.geojson", MATCHING_LINE)

    assert (await load_network()).is_transit_track(build_track())


async def test_unchanged_network_is_not_rebuilt(import_line, load_network):
    await import_line("bus.geojson", MATCHING_LINE)

    assert await load_network() is await load_network()


async def test_import_replaces_the_same_file_name(import_line, load_network):
    await import_line("bus.geojson", MATCHING_LINE)
    await load_network()

    await import_line("bus.geojson", DISTANT_LINE)

    assert not (await load_network()).is_transit_track(build_track())


async def test_import_keeps_other_file_names(import_line, load_network):
    await import_line("seoul.geojson", MATCHING_LINE)

    await import_line("busan.geojson", DISTANT_LINE)

    assert (await load_network()).is_transit_track(build_track())


async def test_invalid_file_fails_and_keeps_the_earlier_import(import_line, load_network):
    await import_line("bus.geojson", MATCHING_LINE)

    result = await import_line("bus.geojson", None)

    assert result.exit_code == 1
    assert result.output == "Cannot import bus.geojson. The file contains no lines and no stops.\n"
    assert (await load_network()).is_transit_track(build_track())


async def test_network_exists_only_after_an_import(import_line, transaction):
    async with transaction() as session:
        assert not await has_transit_network(session)
        await import_line("bus.geojson", MATCHING_LINE)
        assert await has_transit_network(session)
