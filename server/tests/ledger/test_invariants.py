"""Runs random sequences of earning, spending, deleting and reversing through the real services."""

import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from gilmoa.community.models import Post
from gilmoa.community.moderation import hide_content, unhide_content
from gilmoa.events.management import create_event
from gilmoa.ledger.models import PointEntry
from gilmoa.rewards.jobs import refund_expired_redemptions
from tests.community.factories import create_post
from tests.events.factories import build_event_fields, claim_reward
from tests.rewards.factories import insert_item
from tests.trips.factories import build_track_points, upload_trip


class LedgerMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so this runs in a thread and sends coroutines to `loop`."""

    trips = Bundle("trips")
    posts = Bundle("posts")
    redemptions = Bundle("redemptions")

    def __init__(self, loop, context, create_account):
        super().__init__()
        self.loop = loop
        self.context = context
        self.clock = context.dependencies.clock
        self.account = self.run(create_account())

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def run_in_transaction(self, operation):
        async def run_operation():
            async with self.context.session_factory.begin() as session:
                return await operation(session)

        return self.run(run_operation())

    def redeem(self, item, redemption_id):
        response = self.run(item.redeem(self.account, id=redemption_id))
        assert response.is_success or response.json()["code"] == "insufficient_points"

    @rule(target=trips, distance_km=st.integers(3, 70))
    def earn_with_trip(self, distance_km):
        speeds_kmh = [60] * (distance_km * 4 + 1)
        track_points = build_track_points(speeds_kmh, start_at=self.clock.now(), interval_s=15)
        self.clock.advance(hours=2)
        return self.run(upload_trip(self.account, track_points))

    @rule(target=posts)
    def earn_with_post(self):
        self.clock.advance(hours=1)
        return self.run(create_post(self.account))

    @rule(reward_points=st.integers(1, 50))
    def earn_with_event(self, reward_points):
        now = self.clock.now()
        fields = build_event_fields(
            reward_points=reward_points, start_at=now, end_at=now + timedelta(days=1)
        )
        event = self.run_in_transaction(lambda session: create_event(session, fields))
        self.run(claim_reward(self.account, event.id)).raise_for_status()

    @rule(target=redemptions, shortfall=st.integers(-5, 1), has_code=st.booleans())
    def spend_about_the_balance(self, shortfall, has_code):
        """A nearly empty balance makes the following reversals reach their cap."""
        cost_points = max(1, self.run(self.account.get_balance()) + shortfall)
        codes = [uuid4().hex] if has_code else []
        item = self.run(insert_item(self.context, cost_points=cost_points, codes=codes))
        redemption_id = str(uuid4())
        self.redeem(item, redemption_id)
        return item, redemption_id

    @rule(redemption=redemptions)
    def repeat_redemption(self, redemption):
        self.redeem(*redemption)

    @rule()
    def refund_after_24_hours(self):
        self.clock.advance(hours=24)
        self.run(refund_expired_redemptions(self.context, self.clock.now()))

    @rule(trip=consumes(trips))
    def delete_trip(self, trip):
        self.run(self.account.client.delete(f"/trips/{trip['id']}")).raise_for_status()

    @rule(post=consumes(posts))
    def delete_post(self, post):
        self.run(self.account.client.delete(f"/posts/{post['id']}")).raise_for_status()

    @rule(post=posts, action=st.sampled_from([hide_content, unhide_content]))
    def moderate_post(self, post, action):
        self.run_in_transaction(
            lambda session: action(session, Post, content_id=UUID(post["id"]), now=self.clock.now())
        )

    @invariant()
    def check_balance(self):
        statement = select(func.coalesce(func.sum(PointEntry.amount), 0)).where(
            PointEntry.user_id == self.account.id
        )
        ledger_sum = self.run_in_transaction(lambda session: session.scalar(statement))
        assert self.run(self.account.get_balance()) == ledger_sum >= 0


async def test_balance_equals_the_ledger_sum_and_is_never_negative(context, create_account):
    loop = asyncio.get_running_loop()

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: LedgerMachine(loop, context, create_account),
        settings=settings(max_examples=20, stateful_step_count=30),
    )
