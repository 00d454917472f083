"""Splits a track into grid cells and hours of the week. No I/O."""

from typing import NamedTuple

import numpy as np

from gilmoa.clock import SECONDS_PER_HOUR, SEOUL
from gilmoa.scoring.distance import remove_drift
from gilmoa.scoring.track import FloatArray, Track

# About 220 m by 180 m in Korea.
CELL_SIZE_DEGREES = 0.002
# The ends of a trip reveal homes and workplaces.
TRIMMED_DISTANCE_M = 500
HOURS_PER_DAY = 24
HOURS_PER_WEEK = 7 * HOURS_PER_DAY


class CellVisit(NamedTuple):
    lat_index: int
    lon_index: int
    hour_of_week: int
    distance_m: float
    duration_s: float


def get_cell_center(index: int) -> float:
    """Return the latitude of a `lat_index`, or the longitude of a `lon_index`."""
    return round((index + 0.5) * CELL_SIZE_DEGREES, 6)


def list_cell_visits(track: Track) -> list[CellVisit]:
    """Each segment counts where and when it starts. Gaps and both ends of the trip do not."""
    track = remove_drift(track)
    offsets_m = np.concatenate([[0], np.cumsum(track.segment_distances_m)])
    is_inner = (offsets_m >= TRIMMED_DISTANCE_M) & (offsets_m <= offsets_m[-1] - TRIMMED_DISTANCE_M)
    is_counted = is_inner[:-1] & is_inner[1:] & ~track.gap_mask

    point_keys = np.column_stack(
        [
            track.lats // CELL_SIZE_DEGREES,
            track.lons // CELL_SIZE_DEGREES,
            _calculate_hours_of_week(track),
        ]
    ).astype(int)
    keys, key_indexes = np.unique(point_keys[:-1][is_counted], axis=0, return_inverse=True)
    distances_m = np.bincount(key_indexes, track.segment_distances_m[is_counted])
    durations_s = np.bincount(key_indexes, track.segment_durations_s[is_counted])
    return [
        CellVisit(lat_index, lon_index, hour_of_week, distance_m, duration_s)
        for (lat_index, lon_index, hour_of_week), distance_m, duration_s in zip(
            keys.tolist(), distances_m.tolist(), durations_s.tolist(), strict=True
        )
    ]


def _calculate_hours_of_week(track: Track) -> FloatArray:
    start_at = track.start_at.astimezone(SEOUL)
    # Seoul is a whole number of hours ahead of UTC all year, so their hours begin together.
    epoch_hours = track.times_s // SECONDS_PER_HOUR
    start_hour = start_at.weekday() * HOURS_PER_DAY + start_at.hour
    hours: FloatArray = (start_hour + epoch_hours - epoch_hours[0]) % HOURS_PER_WEEK
    return hours
