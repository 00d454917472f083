from gilmoa.scoring.distance import mask_moving_points
from gilmoa.scoring.mode import TripMode, is_bicycle_ride
from gilmoa.scoring.track import Track
from gilmoa.transit.network import TransitNetwork, TransitTrack


def detect_mode(track: Track, *, network: TransitNetwork, is_cycling_dominant: bool) -> TripMode:
    # Bicycles come first, because they share roads with buses.
    if is_bicycle_ride(track, is_cycling_dominant=is_cycling_dominant):
        return TripMode.OTHER
    is_moving = mask_moving_points(track)
    transit_track = TransitTrack(
        times_s=track.times_s,
        lats=track.lats,
        lons=track.lons,
        segment_distances_m=track.segment_distances_m * (is_moving[:-1] & is_moving[1:]),
        is_gap=track.gap_mask,
    )
    return TripMode.TRANSIT if network.is_transit_track(transit_track) else TripMode.CAR
