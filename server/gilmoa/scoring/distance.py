"""Distance without stationary drift, and without the time that other trips already cover."""

from collections.abc import Sequence
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from gilmoa.scoring.track import (
    KMH_PER_MPS,
    BoolArray,
    FloatArray,
    Track,
    calculate_distances_m,
)

STATIONARY_SPEED_KMH = 3
# Above this speed, the positions overrule a reported standstill.
CONTRADICTING_SPEED_KMH = 10
# Long enough that GPS jitter averages out to less than STATIONARY_SPEED_KMH.
DISPLACEMENT_WINDOW_S = 20

TimeRange = tuple[datetime, datetime]


def remove_drift(track: Track) -> Track:
    """Drop the stationary track points, so that a stop adds only its net displacement."""
    return track.select_points(mask_moving_points(track))


def mask_moving_points(track: Track) -> BoolArray:
    """Return True for each track point in motion, and for the ends of the track and its gaps."""
    net_speeds_kmh = _estimate_net_speeds_kmh(track)
    speeds_kmh = np.where(np.isnan(track.speeds_kmh), net_speeds_kmh, track.speeds_kmh)
    is_moving = (speeds_kmh >= STATIONARY_SPEED_KMH) | (net_speeds_kmh > CONTRADICTING_SPEED_KMH)
    is_moving[[0, -1]] = True
    is_moving[:-1] |= track.gap_mask
    is_moving[1:] |= track.gap_mask
    return is_moving


def calculate_distance_km(track: Track, *, excluded_ranges: Sequence[TimeRange] = ()) -> float:
    """Return the distance to the metre. A gap counts as a straight line."""
    moving_track = remove_drift(track)
    excluded_s = calculate_overlaps_s(moving_track, excluded_ranges)
    counted_fractions = (1 - excluded_s / moving_track.segment_durations_s).clip(0, 1)
    return round(float(moving_track.segment_distances_m @ counted_fractions) / 1000, 3)


def calculate_overlaps_s(track: Track, time_ranges: Sequence[TimeRange]) -> FloatArray:
    """Return the seconds of each segment that lie in at least one of `time_ranges`."""
    overlaps_s = np.zeros(len(track) - 1)
    covered_until_s = -np.inf
    for start_at, end_at in sorted(time_ranges):
        start_s = max(start_at.timestamp(), covered_until_s)
        covered_until_s = max(end_at.timestamp(), covered_until_s)
        overlaps_s += np.diff(track.times_s.clip(start_s, covered_until_s))
    return overlaps_s.round(3)


def mask_time_ranges(track: Track, time_ranges: Sequence[TimeRange]) -> BoolArray:
    """Return True for each track point inside one of `time_ranges`."""
    mask = np.zeros(len(track), dtype=bool)
    for start_at, end_at in time_ranges:
        mask |= (track.times_s >= start_at.timestamp()) & (track.times_s <= end_at.timestamp())
    return mask


def _estimate_net_speeds_kmh(track: Track) -> FloatArray:
    """Return the lower of the net speeds before and after each track point.

    One of the two is near zero throughout a stop, including its first and last seconds.
    """
    times_s = track.times_s
    earlier_indices = np.searchsorted(times_s, times_s - DISPLACEMENT_WINDOW_S, side="right") - 1
    later_indices = np.searchsorted(times_s, times_s + DISPLACEMENT_WINDOW_S)
    return np.minimum(
        _calculate_speeds_to_kmh(track, earlier_indices.clip(min=0)),
        _calculate_speeds_to_kmh(track, later_indices.clip(max=len(track) - 1)),
    )


def _calculate_speeds_to_kmh(track: Track, indices: NDArray[np.intp]) -> FloatArray:
    distances_m = calculate_distances_m(
        track.lats, track.lons, track.lats[indices], track.lons[indices]
    )
    durations_s: FloatArray = np.abs(track.times_s[indices] - track.times_s).clip(min=1)
    return distances_m / durations_s * KMH_PER_MPS
