"""A phone that uploads trips and redeems coupons without pause, and retries after a 503."""

from datetime import timedelta
from uuid import uuid4

from tests.failures.waiting import wait_until
from tests.trips.factories import DEFAULT_START_AT, build_drive, post_batch, post_finish


async def send_until_accepted(send_request):
    """Raise on any error status other than 503."""

    async def send_once():
        response = await send_request()
        return response.status_code != 503 and response.raise_for_status()

    await wait_until(send_once)


class BusyPhone:
    def __init__(self, account, item):
        self.account = account
        self._item = item
        self.trip_ids = []
        self.redemption_ids = []

    async def run(self, stop_requested):
        while not stop_requested.is_set():
            await self._upload_trip()
            await self._redeem_item()

    async def _upload_trip(self):
        trip_id = str(uuid4())
        start_at = DEFAULT_START_AT - timedelta(minutes=10 * len(self.trip_ids))
        track_points = build_drive(3, start_at=start_at)
        await send_until_accepted(lambda: post_batch(self.account, trip_id, track_points))
        await send_until_accepted(lambda: post_finish(self.account, trip_id))
        self.trip_ids.append(trip_id)

    async def _redeem_item(self):
        redemption_id = str(uuid4())
        await send_until_accepted(lambda: self._item.redeem(self.account, id=redemption_id))
        self.redemption_ids.append(redemption_id)
