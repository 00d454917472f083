"""A trip's track points as NumPy arrays. A segment joins two consecutive track points."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_M = 6_371_008.8
KMH_PER_MPS = 3.6
GAP_MIN_DURATION_S = 30
GAP_MIN_DISTANCE_M = 300

FloatArray = NDArray[np.float64]
BoolArray = NDArray[np.bool_]


def calculate_distances_m(
    from_lats: FloatArray, from_lons: FloatArray, to_lats: FloatArray, to_lons: FloatArray
) -> FloatArray:
    """Return the great-circle distances by the haversine formula."""
    lat_term = np.sin(np.radians(to_lats - from_lats) / 2) ** 2
    lon_term = np.sin(np.radians(to_lons - from_lons) / 2) ** 2
    haversine = lat_term + np.cos(np.radians(from_lats)) * np.cos(np.radians(to_lats)) * lon_term
    distances_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(haversine.clip(0, 1)))
    return distances_m


@dataclass(frozen=True, kw_only=True)
class Track:
    """At least one track point, in strictly ascending time. An unknown value is NaN."""

    # Seconds since the Unix epoch.
    times_s: FloatArray
    lats: FloatArray
    lons: FloatArray
    speeds_kmh: FloatArray
    accuracies_m: FloatArray

    def __len__(self) -> int:
        return len(self.times_s)

    def get_time(self, index: int) -> datetime:
        return datetime.fromtimestamp(round(float(self.times_s[index]), 3), UTC)

    def select_points(self, mask: BoolArray) -> "Track":
        return Track(
            times_s=self.times_s[mask],
            lats=self.lats[mask],
            lons=self.lons[mask],
            speeds_kmh=self.speeds_kmh[mask],
            accuracies_m=self.accuracies_m[mask],
        )

    @property
    def start_at(self) -> datetime:
        return self.get_time(0)

    @property
    def end_at(self) -> datetime:
        return self.get_time(-1)

    @cached_property
    def segment_durations_s(self) -> FloatArray:
        # Rounding to milliseconds removes the floating-point error of epoch seconds.
        return np.diff(self.times_s).round(3)

    @cached_property
    def segment_distances_m(self) -> FloatArray:
        return calculate_distances_m(self.lats[:-1], self.lons[:-1], self.lats[1:], self.lons[1:])

    @cached_property
    def segment_speeds_kmh(self) -> FloatArray:
        """The speeds that the positions imply, as opposed to the reported `speeds_kmh`."""
        return self.segment_distances_m / self.segment_durations_s * KMH_PER_MPS

    @cached_property
    def gap_mask(self) -> BoolArray:
        """True for each segment that was travelled without signal."""
        is_long = self.segment_durations_s > GAP_MIN_DURATION_S
        return is_long & (self.segment_distances_m > GAP_MIN_DISTANCE_M)


def create_track(
    *,
    times_s: ArrayLike,
    lats: ArrayLike,
    lons: ArrayLike,
    speeds_kmh: ArrayLike,
    accuracies_m: ArrayLike,
) -> Track:
    """Sort by time and keep the first track point of each millisecond. None becomes NaN."""
    unique_times_s, indices = np.unique(np.asarray(times_s, float).round(3), return_index=True)
    return Track(
        times_s=unique_times_s,
        lats=np.asarray(lats, float)[indices],
        lons=np.asarray(lons, float)[indices],
        speeds_kmh=np.asarray(speeds_kmh, float)[indices],
        accuracies_m=np.asarray(accuracies_m, float)[indices],
    )
