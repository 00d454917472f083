"""Reduces a track to the route, thumbnail and speed series that screens draw."""

from uuid import UUID

import numpy as np
import shapely

from gilmoa.scoring.distance import remove_drift
from gilmoa.scoring.events import find_runs
from gilmoa.scoring.track import EARTH_RADIUS_M, FloatArray, Track
from gilmoa.trips.models import Position, StoredSegment, TripRoute

THUMBNAIL_POSITION_COUNT = 24
SPEED_INTERVAL_COUNT = 90
MIN_TOLERANCE_M = 4
# The tolerance grows with the length of the route, which bounds the size of the response.
TOLERANCE_PER_ROUTE_LENGTH = 1 / 4000
# About 1 m.
POSITION_DECIMALS = 5


def create_trip_route(track: Track, *, trip_id: UUID) -> TripRoute:
    moving_track = remove_drift(track)
    speeds_kmh = resample_speeds_kmh(track)
    reported_speeds_kmh = track.speeds_kmh[~np.isnan(track.speeds_kmh)]
    return TripRoute(
        trip_id=trip_id,
        thumbnail=create_thumbnail(moving_track),
        segments=simplify_route(moving_track),
        speeds_kmh=speeds_kmh,
        top_speed_kmh=round(float(reported_speeds_kmh.max(initial=max(speeds_kmh, default=0))), 1),
        end_lat=float(track.lats[-1]),
        end_lon=float(track.lons[-1]),
    )


def create_thumbnail(track: Track) -> list[Position]:
    """Return positions at equal distances along the route."""
    offsets_m = np.cumulative_sum(track.segment_distances_m, include_initial=True)
    sample_offsets_m = np.linspace(0, offsets_m[-1], THUMBNAIL_POSITION_COUNT)
    lats = np.interp(sample_offsets_m, offsets_m, track.lats)
    lons = np.interp(sample_offsets_m, offsets_m, track.lons)
    return _round_positions(np.column_stack([lats, lons]))


def simplify_route(track: Track) -> list[StoredSegment]:
    """Split the route where gaps begin and end, and simplify each part."""
    length_m = track.segment_distances_m.sum()
    tolerance_m = max(MIN_TOLERANCE_M, length_m * TOLERANCE_PER_ROUTE_LENGTH)
    tolerance_degrees = np.degrees(tolerance_m / EARTH_RADIUS_M)
    positions = np.column_stack([track.lats, track.lons])

    segments: list[StoredSegment] = []
    for first, last in sorted(find_runs(track.gap_mask) + find_runs(~track.gap_mask)):
        line = shapely.linestrings(positions[first : last + 1])
        simplified_line = shapely.simplify(line, tolerance_degrees, preserve_topology=False)
        segments.append(
            {
                "positions": _round_positions(shapely.get_coordinates(simplified_line)),
                "is_gap": bool(track.gap_mask[first]),
            }
        )
    return segments


def resample_speeds_kmh(track: Track) -> list[float]:
    """Return the mean speed of equal intervals. Positions fill in for gaps and unknown speeds."""
    if len(track) == 1:
        return []
    reported_speeds_kmh = (track.speeds_kmh[:-1] + track.speeds_kmh[1:]) / 2
    is_unknown = np.isnan(reported_speeds_kmh) | track.gap_mask
    speeds_kmh = np.where(is_unknown, track.segment_speeds_kmh, reported_speeds_kmh)

    elapsed_s = np.cumulative_sum(track.segment_durations_s, include_initial=True)
    integrals = np.cumulative_sum(speeds_kmh * track.segment_durations_s, include_initial=True)
    edges_s = np.linspace(0, elapsed_s[-1], SPEED_INTERVAL_COUNT + 1)
    means_kmh = np.diff(np.interp(edges_s, elapsed_s, integrals)) / np.diff(edges_s)
    return [round(mean_kmh, 1) for mean_kmh in means_kmh.tolist()]


def _round_positions(positions: FloatArray) -> list[Position]:
    return [(lat, lon) for lat, lon in positions.round(POSITION_DECIMALS).tolist()]
