"""Receives a trip's batches and scores the trip.

Every write to a user's trips holds the user's lock, so concurrent requests run one by one.
"""

import asyncio
from collections import Counter
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import get_seoul_date
from gilmoa.scoring.analysis import RejectionReason, TrackAnalysis, analyze_track
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.points import calculate_trip_points
from gilmoa.scoring.rounding import round_half_up
from gilmoa.scoring.track import Track
from gilmoa.transit.service import load_transit_network
from gilmoa.trips.allowance import get_day_allowance, list_counted_ranges
from gilmoa.trips.drawing import create_trip_route
from gilmoa.trips.errors import (
    MissingBatchError,
    TripDeletedError,
    TripNotFoundError,
    TripTooLongError,
)
from gilmoa.trips.mode import detect_mode
from gilmoa.trips.models import DrivingEvent, Trip, TripState
from gilmoa.trips.parking import save_parking_spot
from gilmoa.trips.schemas import MAX_TRIP_POINT_COUNT, FinishTripRequest, TrackBatchRequest
from gilmoa.trips.scores import apply_mode, award_trip_points
from gilmoa.trips.service import is_trip_deleted, lock_trip
from gilmoa.trips.standing import get_standing
from gilmoa.trips.tracks import insert_batch, join_batches, list_batches
from gilmoa.users.service import lock_user

# A faulty sensor can yield an event per track point. Later events still count toward the scores.
MAX_STORED_EVENT_COUNT = 500


async def store_batch(
    session: AsyncSession, *, user_id: UUID, trip_id: UUID, batch: TrackBatchRequest, now: datetime
) -> None:
    """Ignore a batch that is already stored, or whose trip is finished or deleted."""
    await lock_user(session, user_id=user_id)
    trip = await lock_trip(session, user_id=user_id, trip_id=trip_id)
    if trip is None:
        if await is_trip_deleted(session, user_id=user_id, trip_id=trip_id):
            return
        trip = await _create_trip(session, user_id=user_id, trip_id=trip_id, now=now)
    if trip.state is not TripState.UPLOADING:
        return

    trip.uploaded_at = now
    if await insert_batch(session, trip_id=trip_id, batch=batch):
        trip.track_point_count += len(batch.track_points)
    if trip.track_point_count > MAX_TRIP_POINT_COUNT:
        raise TripTooLongError(limit=MAX_TRIP_POINT_COUNT)


async def finish_trip(
    session: AsyncSession,
    *,
    user_id: UUID,
    trip_id: UUID,
    request: FinishTripRequest,
    now: datetime,
) -> Trip:
    """Score or reject the trip. A trip that is already finished is returned unchanged."""
    user = await lock_user(session, user_id=user_id)
    trip = await lock_trip(session, user_id=user_id, trip_id=trip_id)
    if trip is None:
        if await is_trip_deleted(session, user_id=user_id, trip_id=trip_id):
            raise TripDeletedError
        # An abandoned upload was removed, and the phone resends it after this error.
        raise MissingBatchError
    if trip.state is not TripState.UPLOADING:
        return trip

    track = await _load_track(session, trip_id=trip_id, batch_count=request.batch_count)
    counted_ranges = await list_counted_ranges(
        session, user_id=user_id, start_at=track.start_at, end_at=track.end_at
    )
    analysis = await asyncio.to_thread(
        analyze_track,
        track,
        now=now,
        account_created_at=user.created_at,
        counted_ranges=counted_ranges,
    )
    route = await asyncio.to_thread(create_trip_route, track, trip_id=trip_id)
    session.add(route)
    trip.uploaded_at = now
    trip.start_at = track.start_at
    trip.end_at = track.end_at
    trip.duration_s = round_half_up((track.end_at - track.start_at).total_seconds())

    if isinstance(analysis, RejectionReason):
        trip.state = TripState.REJECTED
        trip.rejection_reason = analysis
        return trip

    network = await load_transit_network(session)
    mode = await asyncio.to_thread(
        detect_mode, track, network=network, is_cycling_dominant=request.is_cycling_dominant
    )
    await _score_trip(session, trip=trip, analysis=analysis, mode=mode, now=now)
    if mode is TripMode.CAR:
        await save_parking_spot(session, trip=trip, route=route)
    return trip


async def _create_trip(
    session: AsyncSession, *, user_id: UUID, trip_id: UUID, now: datetime
) -> Trip:
    trip: Trip | None = await session.scalar(
        insert(Trip)
        .values(id=trip_id, user_id=user_id, uploaded_at=now, start_at=now, end_at=now)
        .on_conflict_do_nothing()
        .returning(Trip)
    )
    if trip is None:
        # Another user has just created a trip with this id.
        raise TripNotFoundError
    return trip


async def _load_track(session: AsyncSession, *, trip_id: UUID, batch_count: int) -> Track:
    batches = await list_batches(session, trip_id=trip_id)
    if not {batch.batch_index for batch in batches}.issuperset(range(batch_count)):
        raise MissingBatchError
    return await asyncio.to_thread(join_batches, batches)


async def _score_trip(
    session: AsyncSession, *, trip: Trip, analysis: TrackAnalysis, mode: TripMode, now: datetime
) -> None:
    # Both are read before the trip has a distance, so that it does not count toward them.
    standing = await get_standing(session, user_id=trip.user_id, at=trip.start_at)
    allowance = await get_day_allowance(
        session, user_id=trip.user_id, day=get_seoul_date(trip.start_at)
    )

    trip.state = TripState.SCORED
    trip.distance_km = analysis.distance_km
    trip.overlap_distance_km = analysis.overlap_distance_km
    trip.bonus_grade = standing.grade
    trip.detected_event_counts = Counter(event.type for event in analysis.events)
    apply_mode(trip, mode=mode)
    session.add_all(
        DrivingEvent(trip_id=trip.id, **asdict(event))
        for event in analysis.events[:MAX_STORED_EVENT_COUNT]
    )
    points = calculate_trip_points(
        distance_km=trip.distance_km, grade=standing.grade, allowance=allowance
    )
    await award_trip_points(session, trip=trip, points=points, now=now)
