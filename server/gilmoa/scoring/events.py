"""Detects driving events in the reported speeds."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

import numpy as np

from gilmoa.scoring.track import GAP_MIN_DURATION_S, BoolArray, Track

MAX_COMPARISON_INTERVAL_S = 1.5
HARD_ACCEL_KMH_PER_S = 11
HARD_BRAKE_KMH_PER_S = 13
SUDDEN_START_MAX_SPEED_KMH = 5
SPEEDING_KMH = 110
SPEEDING_EVENT_DURATION_S = 60


class EventType(StrEnum):
    SUDDEN_START = "suddenStart"
    HARD_ACCEL = "hardAccel"
    HARD_BRAKE = "hardBrake"
    SPEEDING = "speeding"


@dataclass(frozen=True, kw_only=True)
class DetectedEvent:
    type: EventType
    t: datetime
    lat: float
    lon: float
    # The peak change in km/h per second; for speeding, the peak speed in km/h.
    value: float
    from_speed_kmh: float
    to_speed_kmh: float


def detect_events(track: Track) -> list[DetectedEvent]:
    """Return the events in time order."""
    known_track = track.select_points(~np.isnan(track.speeds_kmh))
    events = [*_detect_speed_changes(known_track), *_detect_speeding(known_track)]
    return sorted(events, key=lambda event: event.t)


def find_runs(segment_mask: BoolArray) -> list[tuple[int, int]]:
    """Return the first and last track point index of each run of True segments."""
    edges = np.flatnonzero(np.diff(segment_mask, prepend=False, append=False)).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def _detect_speed_changes(track: Track) -> list[DetectedEvent]:
    durations_s = track.segment_durations_s
    # Rounding keeps a change of exactly the threshold, such as 60.1 to 47.1, from exceeding it.
    rates = (np.diff(track.speeds_kmh) / durations_s.clip(min=1)).round(3)
    rates[durations_s > MAX_COMPARISON_INTERVAL_S] = 0

    events = []
    for first, last in find_runs(rates > HARD_ACCEL_KMH_PER_S):
        is_start = track.speeds_kmh[first] < SUDDEN_START_MAX_SPEED_KMH
        event_type = EventType.SUDDEN_START if is_start else EventType.HARD_ACCEL
        events.append(_create_event(track, event_type, first, last, rates[first:last].max()))
    for first, last in find_runs(rates < -HARD_BRAKE_KMH_PER_S):
        peak_rate = -rates[first:last].min()
        events.append(_create_event(track, EventType.HARD_BRAKE, first, last, peak_rate))
    return events


def _detect_speeding(track: Track) -> list[DetectedEvent]:
    is_fast = track.speeds_kmh > SPEEDING_KMH
    durations_s = track.segment_durations_s
    # The speed between two track points is unknown if they are far apart in time.
    is_speeding = is_fast[:-1] & is_fast[1:] & (durations_s <= GAP_MIN_DURATION_S)
    event_counts = np.cumsum(durations_s * is_speeding).round(3) // SPEEDING_EVENT_DURATION_S

    events = []
    first = 0
    for last in (np.flatnonzero(np.diff(event_counts, prepend=0)) + 1).tolist():
        peak_speed_kmh = track.speeds_kmh[first : last + 1].max()
        events.append(_create_event(track, EventType.SPEEDING, last, last, peak_speed_kmh))
        first = last
    return events


def _create_event(
    track: Track, event_type: EventType, first_index: int, last_index: int, value: float
) -> DetectedEvent:
    return DetectedEvent(
        type=event_type,
        t=track.get_time(last_index),
        lat=float(track.lats[last_index]),
        lon=float(track.lons[last_index]),
        value=round(float(value), 1),
        from_speed_kmh=round(float(track.speeds_kmh[first_index]), 1),
        to_speed_kmh=round(float(track.speeds_kmh[last_index]), 1),
    )
