"""Scores replayed trips for `npm run evaluate`, with the server's rules and no database.

Reads a JSON array of trips from stdin and prints one assessment per trip. The arguments are
GeoJSON files, which are imported as surface lines.
"""

import sys
from pathlib import Path

import numpy as np
from pydantic import TypeAdapter

from gilmoa.schemas import ApiModel
from gilmoa.scoring.analysis import RejectionReason, analyze_track
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.track import create_track
from gilmoa.transit.geojson import read_geojson
from gilmoa.transit.layers import TransitLevel
from gilmoa.transit.network import TransitNetwork
from gilmoa.trips.mode import detect_mode
from gilmoa.trips.schemas import TrackPoint


class ReplayedTrip(ApiModel):
    is_cycling_dominant: bool
    track_points: list[TrackPoint]


class Assessment(ApiModel):
    is_rejected: bool
    scored_distance_km: float
    mode: TripMode


def assess_trip(trip: ReplayedTrip, *, network: TransitNetwork) -> Assessment:
    track = create_track(
        times_s=[point.t.timestamp() for point in trip.track_points],
        lats=[point.lat for point in trip.track_points],
        lons=[point.lon for point in trip.track_points],
        speeds_kmh=np.array([point.speed_kmh for point in trip.track_points], float),
        accuracies_m=np.array([point.accuracy_m for point in trip.track_points], float),
    )
    analysis = analyze_track(track, now=track.end_at, account_created_at=track.start_at)
    return Assessment(
        is_rejected=isinstance(analysis, RejectionReason),
        scored_distance_km=0 if isinstance(analysis, RejectionReason) else analysis.distance_km,
        mode=detect_mode(track, network=network, is_cycling_dominant=trip.is_cycling_dominant),
    )


def main() -> None:
    layers = [read_geojson(Path(path), level=TransitLevel.SURFACE) for path in sys.argv[1:]]
    network = TransitNetwork(layers)
    trips = TypeAdapter(list[ReplayedTrip]).validate_json(sys.stdin.buffer.read())
    assessments = [assess_trip(trip, network=network) for trip in trips]
    sys.stdout.buffer.write(TypeAdapter(list[Assessment]).dump_json(assessments, by_alias=True))


if __name__ == "__main__":
    main()
