"""Finds, changes and deletes a user's trips. Another user's trip is reported as not found."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.scoring.mode import TripMode
from gilmoa.trips.errors import ModeChangeExpiredError, TripNotFoundError, TripNotScoredError
from gilmoa.trips.models import DeletedTrip, Trip, TripState
from gilmoa.trips.parking import find_parking_spot, restore_parking_spot
from gilmoa.trips.scores import apply_mode, reverse_trip_points
from gilmoa.users.service import lock_user

MODE_CHANGE_PERIOD = timedelta(days=7)


async def get_finished_trip(session: AsyncSession, *, user_id: UUID, trip_id: UUID) -> Trip:
    trip = await session.get(Trip, trip_id)
    if trip is None or trip.user_id != user_id or trip.state is TripState.UPLOADING:
        raise TripNotFoundError
    return trip


async def lock_trip(session: AsyncSession, *, user_id: UUID, trip_id: UUID) -> Trip | None:
    """Lock the trip against the job that removes abandoned uploads."""
    trip = await session.get(Trip, trip_id, with_for_update=True, populate_existing=True)
    if trip is not None and trip.user_id != user_id:
        raise TripNotFoundError
    return trip


async def is_trip_deleted(session: AsyncSession, *, user_id: UUID, trip_id: UUID) -> bool:
    deleted_trip = await session.get(DeletedTrip, trip_id)
    if deleted_trip is not None and deleted_trip.user_id != user_id:
        raise TripNotFoundError
    return deleted_trip is not None


def get_mode_change_deadline(trip: Trip) -> datetime:
    return trip.end_at + MODE_CHANGE_PERIOD


async def change_trip_mode(
    session: AsyncSession, *, user_id: UUID, trip_id: UUID, mode: TripMode, now: datetime
) -> Trip:
    """Recompute the scores. The points and the parking spot do not change."""
    await lock_user(session, user_id=user_id)
    trip = await get_finished_trip(session, user_id=user_id, trip_id=trip_id)
    if trip.state is not TripState.SCORED:
        raise TripNotScoredError
    if now > get_mode_change_deadline(trip):
        raise ModeChangeExpiredError(day_count=MODE_CHANGE_PERIOD.days)
    apply_mode(trip, mode=mode)
    return trip


async def delete_trip(
    session: AsyncSession, *, user_id: UUID, trip_id: UUID, now: datetime
) -> None:
    """Delete the trip with its route data and reverse its points. Repeating it is harmless."""
    await lock_user(session, user_id=user_id)
    trip = await lock_trip(session, user_id=user_id, trip_id=trip_id)
    if trip is None:
        if await is_trip_deleted(session, user_id=user_id, trip_id=trip_id):
            return
        raise TripNotFoundError

    await reverse_trip_points(session, trip=trip, now=now)
    session.add(
        DeletedTrip(
            id=trip.id,
            user_id=user_id,
            start_at=trip.start_at,
            end_at=trip.end_at,
            distance_km=trip.distance_km,
            base_points=trip.base_points,
        )
    )
    spot = await find_parking_spot(session, user_id=user_id)
    await session.delete(trip)
    if spot is not None and spot.trip_id == trip_id:
        # The cascade deletes the row, which the session must not serve from its cache.
        session.expunge(spot)
        await restore_parking_spot(session, user_id=user_id)
