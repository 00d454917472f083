from dataclasses import replace

import numpy as np
import pytest

from gilmoa.transit.layers import TransitLevel, build_layer
from gilmoa.transit.network import TransitNetwork
from tests.transit.factories import build_gap_track, build_line_layer, build_track, get_position

ORIGINS = {"equator": (103.8, 1.3), "helsinki": (24.9, 60.2), "santiago": (-70.7, -33.4)}


@pytest.mark.parametrize("origin", ORIGINS.values(), ids=ORIGINS)
@pytest.mark.parametrize(("east_m", "expected_share"), [(48, 1), (52, 0)])
def test_match_radius_is_50_m_at_any_latitude(origin, east_m, expected_share):
    network = TransitNetwork([build_line_layer(origin=origin)])

    share = network.calculate_transit_share(build_track(east_m=east_m, origin=origin))

    assert share == expected_share


@pytest.mark.parametrize(("line_length_m", "expected"), [(555, True), (545, False)])
def test_track_is_transit_from_60_percent_of_its_distance(line_length_m, expected):
    network = TransitNetwork([build_line_layer(length_m=line_length_m)])

    assert network.is_transit_track(build_track()) is expected


def test_stop_matches_the_distance_within_50_m_of_it():
    layer = build_layer(level=TransitLevel.SURFACE, lines=[], stops=[get_position(0, 500)])

    assert TransitNetwork([layer]).calculate_transit_share(build_track()) == 0.1


def test_segments_without_distance_do_not_count():
    network = TransitNetwork([build_line_layer(length_m=500)])
    track = replace(build_track(), segment_distances_m=np.repeat([10.0, 0.0], 50))

    assert network.calculate_transit_share(track) == 1


@pytest.mark.parametrize(("interval_s", "expected_share"), [(1, 0), (2.4, 0), (2.6, 1)])
def test_underground_line_counts_below_40_percent_fix_coverage(interval_s, expected_share):
    network = TransitNetwork([build_line_layer(level=TransitLevel.UNDERGROUND)])

    assert network.calculate_transit_share(build_track(interval_s=interval_s)) == expected_share


@pytest.mark.parametrize(("end_east_m", "expected_share"), [(290, 1), (310, 0)])
def test_gap_counts_when_both_ends_are_within_300_m_of_a_line(end_east_m, expected_share):
    network = TransitNetwork([build_line_layer(level=TransitLevel.UNDERGROUND)])

    share = network.calculate_transit_share(build_gap_track(end_east_m=end_east_m))

    assert share == expected_share


def test_gap_between_two_stops_without_a_line_does_not_count():
    stops = [get_position(0, 0), get_position(0, 1000)]
    network = TransitNetwork([build_layer(level=TransitLevel.SURFACE, lines=[], stops=stops)])

    assert network.calculate_transit_share(build_gap_track(end_east_m=0)) == 0


def test_empty_network_matches_nothing():
    assert TransitNetwork([]).calculate_transit_share(build_track()) == 0


def test_track_without_distance_matches_nothing():
    network = TransitNetwork([build_line_layer()])

    assert network.calculate_transit_share(build_track(length_m=0)) == 0
