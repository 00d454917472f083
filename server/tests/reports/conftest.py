from datetime import datetime

import pytest

from tests.trips.factories import insert_scored_trip


@pytest.fixture
def add_trip(account, transaction):
    """Insert a trip of `account`. `start` is Seoul time unless it has an offset."""

    async def insert_trip(start, distance_km, **options):
        start_at = datetime.fromisoformat(start if len(start) > 16 else f"{start}+09:00")
        async with transaction() as session:
            return await insert_scored_trip(
                session, account.id, start_at=start_at, distance_km=distance_km, **options
            )

    return insert_trip
