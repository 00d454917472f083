"""Decides whether a track followed the transit network. No I/O."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from gilmoa.scoring.track import EARTH_RADIUS_M, BoolArray, FloatArray
from gilmoa.transit.layers import TransitLayer, TransitLevel

MIN_TRANSIT_SHARE = 0.6
MATCH_RADIUS_M = 50
GAP_END_RADIUS_M = 300
# Roads run above subway lines, so those count only for tracks that mostly had no signal.
MAX_UNDERGROUND_FIX_COVERAGE = 0.4
# Evenly spaced samples resolve the share to 0.1% at a cost independent of the track's length.
SAMPLE_COUNT = 1000

MERCATOR_MAX_LAT = 85


@dataclass(frozen=True, kw_only=True)
class TransitTrack:
    """The n usable fixes of a trip in time order, and the n - 1 segments between them."""

    times_s: FloatArray
    lats: FloatArray
    lons: FloatArray
    # Zero for a segment that adds no distance to the trip.
    segment_distances_m: FloatArray
    is_gap: BoolArray


class TransitNetwork:
    def __init__(self, layers: Sequence[TransitLayer]) -> None:
        self._indexes = {
            level: _LevelIndex([layer for layer in layers if layer.level == level])
            for level in TransitLevel
        }

    def is_transit_track(self, track: TransitTrack) -> bool:
        return self.calculate_transit_share(track) >= MIN_TRANSIT_SHARE

    def calculate_transit_share(self, track: TransitTrack) -> float:
        """Return the share of the track's distance that lies on the network, from 0 to 1."""
        if not track.segment_distances_m.any():
            return 0.0
        indexes = [self._indexes[TransitLevel.SURFACE]]
        if _calculate_fix_coverage(track.times_s) < MAX_UNDERGROUND_FIX_COVERAGE:
            indexes.append(self._indexes[TransitLevel.UNDERGROUND])
        line_trees = [index.segments for index in indexes]
        stop_trees = [index.stops for index in indexes]

        positions = np.column_stack([track.lons, track.lats])
        segment_indexes, samples = _sample_positions(positions, track.segment_distances_m)
        is_in_gap = track.is_gap[segment_indexes]
        is_sample_near = _is_within(line_trees + stop_trees, samples[~is_in_gap], MATCH_RADIUS_M)

        gap_indexes, gap_sample_counts = np.unique(segment_indexes[is_in_gap], return_counts=True)
        is_start_near = _is_within(line_trees, positions[gap_indexes], GAP_END_RADIUS_M)
        is_end_near = _is_within(line_trees, positions[gap_indexes + 1], GAP_END_RADIUS_M)

        matched_count = is_sample_near.sum() + gap_sample_counts[is_start_near & is_end_near].sum()
        return int(matched_count) / SAMPLE_COUNT


class _LevelIndex:
    def __init__(self, layers: Sequence[TransitLayer]) -> None:
        self.segments = _build_tree([layer.segments for layer in layers])
        self.stops = _build_tree([layer.stops for layer in layers])


def _build_tree(collections: Sequence[shapely.Geometry]) -> shapely.STRtree:
    return shapely.STRtree(shapely.get_parts(shapely.transform(collections, _project_to_mercator)))


def _project_to_mercator(positions: FloatArray) -> FloatArray:
    """Mercator is conformal: around any position, one scale factor converts it to metres."""
    lons = np.radians(positions[:, 0])
    return EARTH_RADIUS_M * np.column_stack([lons, np.arcsinh(np.tan(_clip_lats(positions)))])


def _clip_lats(positions: FloatArray) -> FloatArray:
    """Return the latitudes in radians, inside the range where Mercator is finite."""
    return np.radians(np.clip(positions[:, 1], -MERCATOR_MAX_LAT, MERCATOR_MAX_LAT))


def _is_within(
    trees: Sequence[shapely.STRtree], positions: FloatArray, radius_m: float
) -> BoolArray:
    projected_points = shapely.points(_project_to_mercator(positions))
    projected_radii = radius_m / np.cos(_clip_lats(positions))
    is_near = np.zeros(len(positions), dtype=np.bool_)
    for tree in trees:
        position_indexes, _ = tree.query(projected_points, "dwithin", distance=projected_radii)
        is_near[position_indexes] = True
    return is_near


def _calculate_fix_coverage(times_s: FloatArray) -> float:
    """Return the share of the track's seconds that have a fix."""
    seconds = np.unique(np.floor(times_s))
    return len(seconds) / float(seconds[-1] - seconds[0] + 1)


def _sample_positions(
    positions: FloatArray, segment_distances_m: FloatArray
) -> tuple[NDArray[np.intp], FloatArray]:
    """Return the segment index and the position of each sample, evenly spaced by distance."""
    segment_ends_m = np.cumsum(segment_distances_m)
    offsets_m = (np.arange(SAMPLE_COUNT) + 0.5) / SAMPLE_COUNT * segment_ends_m[-1]
    indexes = np.searchsorted(segment_ends_m, offsets_m)
    remaining_shares = (segment_ends_m[indexes] - offsets_m) / segment_distances_m[indexes]
    starts, ends = positions[indexes], positions[indexes + 1]
    return indexes, ends + (starts - ends) * remaining_shares[:, np.newaxis]
