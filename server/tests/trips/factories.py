"""Synthetic tracks, which head north from Seoul City Hall, and scored trips."""

import math
from collections import Counter
from datetime import datetime, timedelta
from uuid import uuid4

from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.track import EARTH_RADIUS_M, create_track
from gilmoa.trips.models import Trip, TripState
from gilmoa.trips.scores import apply_mode
from tests.fakes import DEFAULT_NOW

START_LAT = 37.5665
START_LON = 126.978
DEFAULT_START_AT = DEFAULT_NOW - timedelta(hours=3)
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)


def build_track_points(speeds_kmh, *, start_at=DEFAULT_START_AT, interval_s=1, lon=START_LON):
    """Return one API track point per speed. Each is reached from the previous at its speed."""
    track_points = []
    offset_m = 0
    for index, speed_kmh in enumerate(speeds_kmh):
        if index:
            offset_m += speed_kmh / 3.6 * interval_s
        track_points.append(
            {
                "t": (start_at + timedelta(seconds=index * interval_s)).isoformat(),
                "lat": START_LAT + offset_m / METRES_PER_DEGREE,
                "lon": lon,
                "speedKmh": speed_kmh,
                "accuracyM": 5,
            }
        )
    return track_points


def build_drive(distance_km, **options):
    """Return a drive without events at 60 km/h, which takes one minute per km."""
    return build_track_points([60] * (round(distance_km * 60) + 1), **options)


def build_hard_brake_drive(**options):
    """Return a 5 km drive whose speed drops once from 60 to 40 km/h within a second."""
    return build_track_points([60] * 181 + [40] * 180, **options)


def convert_to_track(track_points):
    return create_track(
        times_s=[datetime.fromisoformat(point["t"]).timestamp() for point in track_points],
        lats=[point["lat"] for point in track_points],
        lons=[point["lon"] for point in track_points],
        speeds_kmh=[point["speedKmh"] for point in track_points],
        accuracies_m=[point["accuracyM"] for point in track_points],
    )


async def post_batch(account, trip_id, track_points, *, batch_index=0):
    body = {"batchIndex": batch_index, "trackPoints": track_points}
    return await account.client.post(f"/trips/{trip_id}/points", json=body)


async def post_finish(account, trip_id, *, batch_count=1, is_cycling_dominant=False):
    body = {"batchCount": batch_count, "isCyclingDominant": is_cycling_dominant}
    return await account.client.post(f"/trips/{trip_id}/finish", json=body)


async def patch_mode(account, trip_id, mode):
    return await account.client.patch(f"/trips/{trip_id}/mode", json={"mode": mode})


async def upload_trip(account, track_points, *, is_cycling_dominant=False):
    """Upload and finish a trip through the API, and return the response body."""
    trip_id = uuid4()
    batches = [track_points[index : index + 1000] for index in range(0, len(track_points), 1000)]
    for batch_index, batch in enumerate(batches):
        (await post_batch(account, trip_id, batch, batch_index=batch_index)).raise_for_status()
    response = await post_finish(
        account, trip_id, batch_count=len(batches), is_cycling_dominant=is_cycling_dominant
    )
    return response.raise_for_status().json()


async def insert_scored_trip(
    session,
    user_id,
    *,
    start_at=DEFAULT_START_AT,
    distance_km=10,
    mode=TripMode.CAR,
    event_types=(),
    **overrides,
):
    """Insert a 20-minute trip without route data or ledger entries. `overrides` set columns."""
    end_at = start_at + timedelta(minutes=20)
    trip = Trip(
        id=uuid4(),
        user_id=user_id,
        state=TripState.SCORED,
        uploaded_at=end_at,
        start_at=start_at,
        end_at=end_at,
        duration_s=1200,
        distance_km=distance_km,
        detected_event_counts=Counter(event_types),
    )
    apply_mode(trip, mode=TripMode(mode))
    for column, value in overrides.items():
        setattr(trip, column, value)
    session.add(trip)
    await session.flush()
    return trip
