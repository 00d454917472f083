"""Stores imported layers and serves them as one indexed network."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import shapely
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.transit.layers import TransitLayer
from gilmoa.transit.models import TransitImport
from gilmoa.transit.network import TransitNetwork


class _NetworkCache:
    def __init__(self) -> None:
        self.import_ids: set[UUID] = set()
        self.network = TransitNetwork([])
        self.lock = asyncio.Lock()


_cache = _NetworkCache()


async def replace_import(
    session: AsyncSession, *, file_name: str, layers: Sequence[TransitLayer], now: datetime
) -> None:
    await session.execute(delete(TransitImport).where(TransitImport.file_name == file_name))
    session.add_all(
        TransitImport(
            file_name=file_name,
            level=layer.level,
            segments_wkb=shapely.to_wkb(layer.segments),
            stops_wkb=shapely.to_wkb(layer.stops),
            imported_at=now,
        )
        for layer in layers
    )
    await session.flush()


async def has_transit_network(session: AsyncSession) -> bool:
    return bool(await session.scalar(select(exists(TransitImport.id))))


async def load_transit_network(session: AsyncSession) -> TransitNetwork:
    """Return the current network. The process rebuilds its index only after an import."""
    if set(await session.scalars(select(TransitImport.id))) == _cache.import_ids:
        return _cache.network
    async with _cache.lock:
        # Another request may have rebuilt the index while this one waited for the lock.
        if set(await session.scalars(select(TransitImport.id))) != _cache.import_ids:
            imports = list(await session.scalars(select(TransitImport)))
            _cache.network = await asyncio.to_thread(_build_network, imports)
            _cache.import_ids = {row.id for row in imports}
        return _cache.network


def _build_network(imports: Sequence[TransitImport]) -> TransitNetwork:
    return TransitNetwork(
        [
            TransitLayer(
                level=row.level,
                segments=shapely.from_wkb(row.segments_wkb),
                stops=shapely.from_wkb(row.stops_wkb),
            )
            for row in imports
        ]
    )
