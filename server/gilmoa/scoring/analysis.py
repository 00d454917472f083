"""Validates a track and measures the part of it that counts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from gilmoa.scoring.distance import (
    TimeRange,
    calculate_distance_km,
    calculate_overlaps_s,
    mask_time_ranges,
)
from gilmoa.scoring.events import DetectedEvent, detect_events
from gilmoa.scoring.track import KMH_PER_MPS, Track

MAX_SPEED_KMH = 200
MAX_JUMP_M = 1000
MIN_DISTANCE_KM = 0.5
MIN_DURATION_S = 120
MAX_CLOCK_SKEW = timedelta(minutes=10)
MAX_AGE_BEFORE_ACCOUNT = timedelta(hours=24)


class RejectionReason(StrEnum):
    IMPOSSIBLE_SPEED = "impossibleSpeed"
    LOCATION_JUMP = "locationJump"
    IN_FUTURE = "inFuture"
    BEFORE_ACCOUNT = "beforeAccount"
    TOO_SHORT = "tooShort"
    DUPLICATE = "duplicate"


@dataclass(frozen=True, kw_only=True)
class TrackAnalysis:
    distance_km: float
    # Travelled during another trip of the same user, and therefore not in `distance_km`.
    overlap_distance_km: float
    events: list[DetectedEvent]


def analyze_track(
    track: Track,
    *,
    now: datetime,
    account_created_at: datetime,
    counted_ranges: Sequence[TimeRange] = (),
) -> TrackAnalysis | RejectionReason:
    """`counted_ranges` are the times of the user's scored and deleted trips."""
    if (track.speeds_kmh > MAX_SPEED_KMH).any():
        return RejectionReason.IMPOSSIBLE_SPEED
    is_far = track.segment_distances_m > MAX_JUMP_M
    if (track.segment_speeds_kmh[is_far] > MAX_SPEED_KMH).any():
        return RejectionReason.LOCATION_JUMP
    if track.end_at > now + MAX_CLOCK_SKEW:
        return RejectionReason.IN_FUTURE
    if track.start_at < account_created_at - MAX_AGE_BEFORE_ACCOUNT:
        return RejectionReason.BEFORE_ACCOUNT

    full_duration_s = (track.end_at - track.start_at).total_seconds()
    full_distance_km = _cap_distance_km(calculate_distance_km(track), duration_s=full_duration_s)
    if _is_below_minimum(distance_km=full_distance_km, duration_s=full_duration_s):
        return RejectionReason.TOO_SHORT

    duration_s = full_duration_s - float(calculate_overlaps_s(track, counted_ranges).sum())
    distance_km = _cap_distance_km(
        calculate_distance_km(track, excluded_ranges=counted_ranges), duration_s=duration_s
    )
    if _is_below_minimum(distance_km=distance_km, duration_s=duration_s):
        return RejectionReason.DUPLICATE

    return TrackAnalysis(
        distance_km=distance_km,
        overlap_distance_km=round(full_distance_km - distance_km, 3),
        events=detect_events(track.select_points(~mask_time_ranges(track, counted_ranges))),
    )


def _cap_distance_km(distance_km: float, *, duration_s: float) -> float:
    """Limit the mean speed to MAX_SPEED_KMH, because a jump within MAX_JUMP_M rejects nothing.

    The limit is not applied per segment: a real receiver repeats a position and then catches up.
    """
    return min(distance_km, round(MAX_SPEED_KMH / KMH_PER_MPS * duration_s / 1000, 3))


def _is_below_minimum(*, distance_km: float, duration_s: float) -> bool:
    return distance_km < MIN_DISTANCE_KM or duration_s < MIN_DURATION_S
