from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.scoring.mode import TripMode
from gilmoa.trips.models import ParkingSpot, Trip, TripRoute, TripState


async def find_parking_spot(session: AsyncSession, *, user_id: UUID) -> ParkingSpot | None:
    return await session.get(ParkingSpot, user_id)


async def save_parking_spot(session: AsyncSession, *, trip: Trip, route: TripRoute) -> None:
    """Move the pin to the end of `trip`, unless a trip that ended later set it."""
    spot = await find_parking_spot(session, user_id=trip.user_id)
    if spot is not None and spot.saved_at >= trip.end_at:
        return
    spot = spot or ParkingSpot(user_id=trip.user_id)
    spot.trip_id = trip.id
    spot.lat = route.end_lat
    spot.lon = route.end_lon
    spot.saved_at = trip.end_at
    session.add(spot)


async def restore_parking_spot(session: AsyncSession, *, user_id: UUID) -> None:
    """Set the pin from the latest car trip."""
    result = await session.execute(
        select(Trip, TripRoute)
        .join(TripRoute)
        .where(Trip.user_id == user_id, Trip.mode == TripMode.CAR, Trip.state == TripState.SCORED)
        .order_by(Trip.end_at.desc())
        .limit(1)
    )
    row = result.one_or_none()
    if row is not None:
        await save_parking_spot(session, trip=row.Trip, route=row.TripRoute)
