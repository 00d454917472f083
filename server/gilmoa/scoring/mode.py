from enum import StrEnum

import numpy as np

from gilmoa.scoring.track import Track

MAX_CYCLING_SPEED_KMH = 35
CYCLING_SPEED_PERCENTILE = 95


class TripMode(StrEnum):
    CAR = "car"
    TRANSIT = "transit"
    OTHER = "other"


def is_bicycle_ride(track: Track, *, is_cycling_dominant: bool) -> bool:
    """`track` needs at least two track points."""
    if not is_cycling_dominant:
        return False
    reported_speeds_kmh = track.speeds_kmh[~np.isnan(track.speeds_kmh)]
    speeds_kmh = reported_speeds_kmh if reported_speeds_kmh.size else track.segment_speeds_kmh
    return bool(np.percentile(speeds_kmh, CYCLING_SPEED_PERCENTILE) < MAX_CYCLING_SPEED_KMH)
