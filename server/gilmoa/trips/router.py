from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Now, PathId, Transaction
from gilmoa.pagination import PageQuery
from gilmoa.trips import service, upload
from gilmoa.trips.parking import find_parking_spot
from gilmoa.trips.responses import build_trip_detail, build_trip_page
from gilmoa.trips.schemas import (
    FinishTripRequest,
    ModeChangeRequest,
    ParkingResponse,
    TrackBatchRequest,
    TripDetailResponse,
    TripPage,
)

router = APIRouter(tags=["trips"])


@router.post("/trips/{id}/points", status_code=204)
async def upload_track_batch(
    trip_id: PathId, body: TrackBatchRequest, user: CurrentUser, session: Transaction, now: Now
) -> None:
    await upload.store_batch(session, user_id=user.id, trip_id=trip_id, batch=body, now=now)


@router.post("/trips/{id}/finish")
async def finish_trip(
    trip_id: PathId, body: FinishTripRequest, user: CurrentUser, session: Transaction, now: Now
) -> TripDetailResponse:
    trip = await upload.finish_trip(
        session, user_id=user.id, trip_id=trip_id, request=body, now=now
    )
    return await build_trip_detail(session, trip=trip)


@router.get("/trips")
async def list_trips(page_request: PageQuery, user: CurrentUser, session: Transaction) -> TripPage:
    return await build_trip_page(session, user_id=user.id, page_request=page_request)


@router.get("/trips/{id}")
async def get_trip(trip_id: PathId, user: CurrentUser, session: Transaction) -> TripDetailResponse:
    trip = await service.get_finished_trip(session, user_id=user.id, trip_id=trip_id)
    return await build_trip_detail(session, trip=trip)


@router.patch("/trips/{id}/mode")
async def change_trip_mode(
    trip_id: PathId, body: ModeChangeRequest, user: CurrentUser, session: Transaction, now: Now
) -> TripDetailResponse:
    trip = await service.change_trip_mode(
        session, user_id=user.id, trip_id=trip_id, mode=body.mode, now=now
    )
    return await build_trip_detail(session, trip=trip)


@router.delete("/trips/{id}", status_code=204)
async def delete_trip(trip_id: PathId, user: CurrentUser, session: Transaction, now: Now) -> None:
    await service.delete_trip(session, user_id=user.id, trip_id=trip_id, now=now)


@router.get("/parking")
async def get_parking(user: CurrentUser, session: Transaction) -> ParkingResponse:
    spot = await find_parking_spot(session, user_id=user.id)
    return ParkingResponse.model_validate({"spot": spot})
