from collections.abc import AsyncIterator
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.traffic.cells import HOURS_PER_DAY, get_cell_center
from gilmoa.traffic.models import TrafficSpeed

EXPORT_FETCH_SIZE = 1_000


class TrafficRow(NamedTuple):
    """One line of the export; `TrafficRow._fields` is its header."""

    cell_center_lat: float
    cell_center_lon: float
    # 1 is Monday. The weekday and hour are those of Seoul.
    iso_weekday: int
    hour: int
    mean_speed_kmh: float
    user_count: int


async def stream_traffic_batches(session: AsyncSession) -> AsyncIterator[list[TrafficRow]]:
    """`session` must stay open until the iteration ends."""
    speeds = await session.stream_scalars(
        select(TrafficSpeed)
        .order_by(TrafficSpeed.lat_index, TrafficSpeed.lon_index, TrafficSpeed.hour_of_week)
        .execution_options(yield_per=EXPORT_FETCH_SIZE)
    )
    async for batch in speeds.partitions():
        yield [_build_row(speed) for speed in batch]


def _build_row(speed: TrafficSpeed) -> TrafficRow:
    weekday_index, hour = divmod(speed.hour_of_week, HOURS_PER_DAY)
    return TrafficRow(
        cell_center_lat=get_cell_center(speed.lat_index),
        cell_center_lon=get_cell_center(speed.lon_index),
        iso_weekday=weekday_index + 1,
        hour=hour,
        mean_speed_kmh=round(speed.mean_speed_kmh, 1),
        user_count=speed.user_count,
    )
