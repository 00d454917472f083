"""Builds the trip list and the trip detail."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import SECONDS_PER_HOUR, SEOUL, get_seoul_date, get_seoul_day_start
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.points import (
    DAILY_BASE_POINTS_CAP,
    DISTANCE_BONUS_STEP_KM,
    GRADE_BONUS_PERCENT,
    calculate_uncapped_base_points,
)
from gilmoa.scoring.scores import calculate_event_penalty, calculate_saved_co2_g
from gilmoa.trips.errors import TripNotFoundError
from gilmoa.trips.models import DrivingEvent, Position, Trip, TripRoute, TripState
from gilmoa.trips.schemas import (
    Coordinate,
    DrivingEventResponse,
    PointsBreakdown,
    RouteSegment,
    TripDayTotals,
    TripDetailResponse,
    TripListItem,
    TripPage,
    TripResponse,
)
from gilmoa.trips.service import get_mode_change_deadline


async def build_trip_page(
    session: AsyncSession, *, user_id: UUID, page_request: PageRequest
) -> TripPage:
    trips, next_cursor = await fetch_page(
        session,
        select(Trip).where(Trip.user_id == user_id, Trip.state != TripState.UPLOADING),
        order_by=(Trip.start_at, Trip.id),
        page_request=page_request,
    )
    if not trips:
        return TripPage(items=[], next_cursor=None, days=[])

    thumbnails = await _load_thumbnails(session, trips)
    items = [
        TripListItem(
            **dict(TripResponse.model_validate(trip)),
            thumbnail=thumbnails.get(trip.id, []),
        )
        for trip in trips
    ]
    days = await _sum_days(
        session,
        user_id=user_id,
        first_day=get_seoul_date(trips[-1].start_at),
        last_day=get_seoul_date(trips[0].start_at),
    )
    return TripPage(items=items, next_cursor=next_cursor, days=days)


async def build_trip_detail(session: AsyncSession, *, trip: Trip) -> TripDetailResponse:
    route = await session.get(TripRoute, trip.id)
    if route is None:
        # A concurrent request deleted the trip.
        raise TripNotFoundError
    is_car = trip.mode is TripMode.CAR
    events = await _load_events(session, trip_id=trip.id) if is_car else []
    full_distance_km = trip.distance_km + trip.overlap_distance_km
    return TripDetailResponse(
        **dict(TripResponse.model_validate(trip)),
        route=[
            RouteSegment(
                coordinates=_convert_positions(segment["positions"]), is_gap=segment["is_gap"]
            )
            for segment in route.segments
        ],
        end_coordinate=Coordinate(lat=route.end_lat, lon=route.end_lon),
        speeds_kmh=route.speeds_kmh,
        average_speed_kmh=round(full_distance_km * SECONDS_PER_HOUR / max(trip.duration_s, 1), 1),
        top_speed_kmh=route.top_speed_kmh,
        overlap_distance_km=trip.overlap_distance_km,
        harsh_driving_co2_g=trip.harsh_driving_co2_g,
        saved_co2_g=calculate_saved_co2_g(distance_km=trip.distance_km, co2_g=trip.co2_g),
        events=[_build_event(event, distance_km=trip.distance_km) for event in events],
        points_breakdown=_build_points_breakdown(trip),
        mode_editable_until=get_mode_change_deadline(trip),
    )


async def _load_events(session: AsyncSession, *, trip_id: UUID) -> Sequence[DrivingEvent]:
    events = await session.scalars(
        select(DrivingEvent).where(DrivingEvent.trip_id == trip_id).order_by(DrivingEvent.t)
    )
    return events.all()


async def _load_thumbnails(
    session: AsyncSession, trips: Sequence[Trip]
) -> dict[UUID, list[Position]]:
    rows = await session.execute(
        select(TripRoute.trip_id, TripRoute.thumbnail).where(
            TripRoute.trip_id.in_([trip.id for trip in trips])
        )
    )
    return {row.trip_id: row.thumbnail for row in rows}


async def _sum_days(
    session: AsyncSession, *, user_id: UUID, first_day: date, last_day: date
) -> list[TripDayTotals]:
    day = func.date(func.timezone(SEOUL.key, Trip.start_at)).label("day")
    rows = await session.execute(
        select(day, func.sum(Trip.distance_km), func.sum(Trip.points_awarded))
        .where(
            Trip.user_id == user_id,
            Trip.state != TripState.UPLOADING,
            Trip.start_at >= get_seoul_day_start(first_day),
            Trip.start_at < get_seoul_day_start(last_day + timedelta(days=1)),
        )
        .group_by(day)
        .order_by(day.desc())
    )
    return [
        TripDayTotals(date=row_day, distance_km=round(distance_km, 3), points_awarded=points)
        for row_day, distance_km, points in rows
    ]


def _build_event(event: DrivingEvent, *, distance_km: float) -> DrivingEventResponse:
    return DrivingEventResponse(
        type=event.type,
        t=event.t,
        lat=event.lat,
        lon=event.lon,
        value=event.value,
        from_speed_kmh=event.from_speed_kmh,
        to_speed_kmh=event.to_speed_kmh,
        penalty=round(calculate_event_penalty(event.type, distance_km=distance_km), 2),
    )


def _build_points_breakdown(trip: Trip) -> PointsBreakdown:
    return PointsBreakdown(
        base=trip.base_points,
        is_base_capped=trip.base_points < calculate_uncapped_base_points(trip.distance_km),
        daily_base_cap=DAILY_BASE_POINTS_CAP,
        grade=trip.bonus_grade,
        grade_bonus=trip.grade_bonus_points,
        grade_bonus_percent=GRADE_BONUS_PERCENT[trip.bonus_grade],
        distance_bonus=trip.distance_bonus_points,
        distance_bonus_step_km=DISTANCE_BONUS_STEP_KM,
    )


def _convert_positions(positions: Iterable[Position]) -> list[Coordinate]:
    return [Coordinate(lat=lat, lon=lon) for lat, lon in positions]
