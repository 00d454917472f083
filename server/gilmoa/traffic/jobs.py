"""Rebuilds the traffic data once a day from the tracks of recent car trips.

Distinct users cannot be counted incrementally without storing their ids. A rebuild also drops
what deleted trips and accounts contributed.
"""

import asyncio
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Column,
    Double,
    Integer,
    MetaData,
    Table,
    Uuid,
    bindparam,
    delete,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from gilmoa.clock import get_seoul_date, get_seoul_day_start
from gilmoa.context import AppContext
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.track import KMH_PER_MPS
from gilmoa.traffic.cells import CellVisit, list_cell_visits
from gilmoa.traffic.models import TrafficAggregation, TrafficSpeed
from gilmoa.trips.models import TrackBatch, Trip, TripState
from gilmoa.trips.tracks import join_batches, list_batches

MIN_USER_COUNT = 5
# Whole weeks, so that every hour of the week has the same weight.
TRAFFIC_WINDOW = timedelta(weeks=4)
TRIP_FETCH_SIZE = 1_000

# It exists only inside the job's transaction, and keeps the job's memory to one track.
STAGED_VISITS = Table(
    "staged_cell_visits",
    MetaData(),
    Column("user_id", Uuid),
    Column("lat_index", Integer),
    Column("lon_index", Integer),
    Column("hour_of_week", Integer),
    Column("distance_m", Double),
    Column("duration_s", Double),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)
# One array parameter per column stages a whole trip in one statement.
STAGE_STATEMENT = insert(STAGED_VISITS).from_select(
    ["user_id", *CellVisit._fields],
    select(
        bindparam("driver_id", type_=Uuid),
        *(
            func.unnest(bindparam(name, type_=ARRAY(STAGED_VISITS.c[name].type)))
            for name in CellVisit._fields
        ),
    ),
)


async def aggregate_traffic(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await rebuild_traffic(session, today=get_seoul_date(now))


async def rebuild_traffic(session: AsyncSession, *, today: date) -> None:
    """Do nothing if the data was already rebuilt on `today`."""
    if await _claim_day(session, today):
        await session.execute(CreateTable(STAGED_VISITS))
        await _stage_visits(session, window_end=get_seoul_day_start(today))
        await _replace_speeds(session)


async def _claim_day(session: AsyncSession, day: date) -> bool:
    """Wait for a running aggregation, and return False if `day` already had one."""
    claimed_id = await session.scalar(
        insert(TrafficAggregation)
        .values(id=1, date=day)
        .on_conflict_do_update(
            index_elements=["id"], set_={"date": day}, where=TrafficAggregation.date != day
        )
        .returning(TrafficAggregation.id)
    )
    return claimed_id is not None


async def _stage_visits(session: AsyncSession, *, window_end: datetime) -> None:
    trips = await session.stream(
        select(Trip.id, Trip.user_id)
        .where(
            Trip.state == TripState.SCORED,
            Trip.mode == TripMode.CAR,
            Trip.start_at >= window_end - TRAFFIC_WINDOW,
            Trip.start_at < window_end,
        )
        .execution_options(yield_per=TRIP_FETCH_SIZE)
    )
    async for trip_id, user_id in trips:
        await _stage_trip(session, trip_id=trip_id, user_id=user_id)


async def _stage_trip(session: AsyncSession, *, trip_id: UUID, user_id: UUID) -> None:
    batches = await list_batches(session, trip_id=trip_id)
    # A trip that was deleted after the job started has no batches.
    visits = await asyncio.to_thread(_list_visits, batches) if batches else []
    if visits:
        arrays = {name: [getattr(visit, name) for visit in visits] for name in CellVisit._fields}
        await session.execute(STAGE_STATEMENT, {"driver_id": user_id, **arrays})


def _list_visits(batches: Sequence[TrackBatch]) -> list[CellVisit]:
    return list_cell_visits(join_batches(batches))


async def _replace_speeds(session: AsyncSession) -> None:
    visits = STAGED_VISITS.c
    keys = (visits.lat_index, visits.lon_index, visits.hour_of_week)
    mean_speed_kmh = func.sum(visits.distance_m) / func.sum(visits.duration_s) * KMH_PER_MPS
    user_count = func.count(visits.user_id.distinct())
    speeds = (
        select(*keys, mean_speed_kmh.label("mean_speed_kmh"), user_count.label("user_count"))
        .group_by(*keys)
        .having(user_count >= MIN_USER_COUNT)
    )
    await session.execute(delete(TrafficSpeed))
    await session.execute(insert(TrafficSpeed).from_select(speeds.selected_columns.keys(), speeds))
