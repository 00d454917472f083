"""Simulates the track points that a phone records along a route."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from random import Random

import numpy as np

from dev.seed.trips.routes import Route
from gilmoa.scoring.events import EventType
from gilmoa.scoring.track import KMH_PER_MPS, calculate_distances_m
from gilmoa.trips.schemas import TrackPoint

GENTLE_RATE_KMH_PER_S = 4
STOP_DURATION_RANGE_S = (20, 70)
CRUISE_FACTOR_RANGE = (0.65, 1.15)
# Traffic makes the speed swing around the cruise speed by this share, over this period.
SPEED_SWING = 0.06
SPEED_SWING_PERIOD_S = 70
CREEP_SPEED_KMH = 4
SPEED_CHANGE_KMH_BY_EVENT = {EventType.HARD_BRAKE: -16, EventType.HARD_ACCEL: 13}


def simulate_track_points(
    route: Route, *, start_at: datetime, events: Sequence[EventType], random: Random
) -> list[TrackPoint]:
    """`events` may contain hard brakes and hard accelerations, each on a leg of its own."""
    lats, lons = np.transpose(route.positions)
    leg_distances_m = calculate_distances_m(lats[:-1], lons[:-1], lats[1:], lons[1:])
    position_offsets_m = np.cumulative_sum(leg_distances_m, include_initial=True)
    speeds_kmh = _simulate_speeds_kmh(route, position_offsets_m.tolist(), events, random)

    offsets_m = np.cumsum(speeds_kmh) / KMH_PER_MPS
    samples = zip(
        speeds_kmh,
        np.interp(offsets_m, position_offsets_m, lats).tolist(),
        np.interp(offsets_m, position_offsets_m, lons).tolist(),
        strict=True,
    )
    return [
        TrackPoint(
            t=start_at + timedelta(seconds=second),
            lat=lat,
            lon=lon,
            speed_kmh=speed_kmh,
            accuracy_m=35 if route.is_underground else 6,
        )
        for second, (speed_kmh, lat, lon) in enumerate(samples)
        # An underground train has signal only at its stations.
        if speed_kmh == 0 or not route.is_underground
    ]


def _simulate_speeds_kmh(
    route: Route, position_offsets_m: list[float], events: Sequence[EventType], random: Random
) -> list[float]:
    """Return one speed per second."""
    legs = list(pairwise(position_offsets_m))
    event_by_leg = dict(zip(random.sample(legs, len(events)), events, strict=True))
    speeds_kmh = [0.0]
    offset_m = 0.0
    for leg in legs:
        start_m, end_m = leg
        event = event_by_leg.get(leg)
        ends_with_stop = leg == legs[-1] or random.random() < route.stop_probability
        cruise_speed_kmh = route.cruise_speed_kmh * random.uniform(*CRUISE_FACTOR_RANGE)
        while offset_m < end_m:
            swing = SPEED_SWING * math.sin(math.tau * len(speeds_kmh) / SPEED_SWING_PERIOD_S)
            target_kmh = cruise_speed_kmh * (1 + swing)
            if ends_with_stop:
                target_kmh = min(target_kmh, _calculate_approach_speed_kmh(end_m - offset_m))
            change_kmh = target_kmh - speeds_kmh[-1]
            change_kmh = min(max(change_kmh, -GENTLE_RATE_KMH_PER_S), GENTLE_RATE_KMH_PER_S)
            if event is not None and offset_m > (start_m + end_m) / 2:
                change_kmh = SPEED_CHANGE_KMH_BY_EVENT[event]
                event = None
            speeds_kmh.append(speeds_kmh[-1] + change_kmh)
            offset_m += speeds_kmh[-1] / KMH_PER_MPS
        if ends_with_stop:
            speeds_kmh += [0.0] * (1 if leg == legs[-1] else random.randint(*STOP_DURATION_RANGE_S))
    return speeds_kmh


def _calculate_approach_speed_kmh(remaining_m: float) -> float:
    """Return the speed from which half the gentle rate stops the vehicle in `remaining_m`."""
    return max(math.sqrt(GENTLE_RATE_KMH_PER_S * KMH_PER_MPS * remaining_m), CREEP_SPEED_KMH)
