"""Converts between uploaded track points, stored batches and `Track`."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
from pydantic_core import to_json
from sqlalchemy import cast, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.scoring.track import Track, create_track
from gilmoa.trips.models import TrackBatch
from gilmoa.trips.schemas import TrackBatchRequest

E7_PER_DEGREE = 10_000_000
# PostgreSQL refuses a REAL that underflows, such as 1e-60.
SENSOR_DECIMALS = 3


async def insert_batch(session: AsyncSession, *, trip_id: UUID, batch: TrackBatchRequest) -> bool:
    """Return False, and keep the stored batch, if its index was uploaded before."""
    track_points = batch.track_points
    values_by_column: dict[str, Sequence[float | None]] = {
        "times_ms": [round(point.t.timestamp() * 1000) for point in track_points],
        "lats_e7": [round(point.lat * E7_PER_DEGREE) for point in track_points],
        "lons_e7": [round(point.lon * E7_PER_DEGREE) for point in track_points],
        "speeds_kmh": [_round_sensor_value(point.speed_kmh) for point in track_points],
        "accuracies_m": [_round_sensor_value(point.accuracy_m) for point in track_points],
    }
    arrays = {
        name: cast(literal(_format_array(values)), TrackBatch.__table__.c[name].type)
        for name, values in values_by_column.items()
    }
    inserted_index = await session.scalar(
        insert(TrackBatch)
        .values(trip_id=trip_id, batch_index=batch.batch_index, **arrays)
        .on_conflict_do_nothing()
        .returning(TrackBatch.batch_index)
    )
    return inserted_index is not None


async def list_batches(session: AsyncSession, *, trip_id: UUID) -> Sequence[TrackBatch]:
    statement = select(TrackBatch).where(TrackBatch.trip_id == trip_id)
    return (await session.scalars(statement.order_by(TrackBatch.batch_index))).all()


def join_batches(batches: Sequence[TrackBatch]) -> Track:
    """`batches` must not be empty."""
    return create_track(
        times_s=np.concatenate([batch.times_ms for batch in batches]) / 1000,
        lats=np.concatenate([batch.lats_e7 for batch in batches]) / E7_PER_DEGREE,
        lons=np.concatenate([batch.lons_e7 for batch in batches]) / E7_PER_DEGREE,
        speeds_kmh=np.concatenate([np.array(batch.speeds_kmh, float) for batch in batches]),
        accuracies_m=np.concatenate([np.array(batch.accuracies_m, float) for batch in batches]),
    )


def _format_array(values: Sequence[float | None]) -> str:
    """Return an array literal, which psycopg would build from a list in a slow Python loop."""
    return "{" + to_json(values).decode().strip("[]") + "}"


def _round_sensor_value(value: float | None) -> float | None:
    return None if value is None else round(value, SENSOR_DECIMALS)
