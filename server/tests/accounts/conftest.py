from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from gilmoa.events.management import create_event
from gilmoa.quiz.scheduling import schedule_quiz
from gilmoa.support.schemas import ReplyRequest
from gilmoa.support.service import reply_to_ticket
from gilmoa.trips.jobs import write_score_snapshots
from tests.community.factories import create_comment, create_post
from tests.events.factories import build_event_fields, claim_reward
from tests.factories import Account
from tests.media.factories import encode_image
from tests.quiz.factories import QuizDriver, build_draft
from tests.rewards.factories import Item, insert_item
from tests.support.factories import send_ticket
from tests.trips.factories import build_drive, build_hard_brake_drive, upload_trip


@dataclass
class SharedData:
    """What exists before the account under test does."""

    other_account: Account
    other_post: dict
    item: Item
    event_id: UUID
    quiz: QuizDriver


@pytest.fixture
async def shared_data(create_account, context, transaction, clock):
    other_account = await create_account(nickname="Haneul")
    async with transaction() as session:
        event = await create_event(session, build_event_fields())
        quiz = await schedule_quiz(session, build_draft(), now=clock.now())
    await write_score_snapshots(context, clock.now())
    return SharedData(
        other_account=other_account,
        other_post=await create_post(other_account),
        item=await insert_item(context, codes=["PARTNER-1"]),
        event_id=event.id,
        quiz=QuizDriver(quiz.id, quiz.date, context),
    )


@pytest.fixture
def use_every_feature(shared_data, client, context, transaction, clock):
    """Add rows of `account` to every table that can hold a user's data."""

    async def use_trips(account):
        deleted_trip = await upload_trip(
            account, build_drive(3, start_at=clock.now() - timedelta(days=2))
        )
        await account.client.delete(f"/trips/{deleted_trip['id']}")
        await upload_trip(account, build_hard_brake_drive())
        await write_score_snapshots(context, clock.now())

    async def use_community(account):
        other_post = shared_data.other_post
        await create_post(account, photos=[encode_image()])
        await create_comment(account, other_post)
        await account.client.put(f"/posts/{other_post['id']}/like")
        await account.client.post(f"/posts/{other_post['id']}/reports", json={"reason": "spam"})
        await account.client.put(f"/blocks/{shared_data.other_account.id}")

    async def use_support(account):
        ticket_id = UUID((await send_ticket(account)).json()["id"])
        async with transaction() as session:
            reply = ReplyRequest(id=uuid4(), body="Please allow location.")
            await reply_to_ticket(session, reply, ticket_id=ticket_id, now=clock.now())
        await account.client.put("/notifications/read")
        await account.client.put("/notifications/preferences", json={"isEventNewsEnabled": True})

    async def use_features(account):
        await client.post("/auth/sms/request", json={"phone": account.phone})
        await use_trips(account)
        await use_community(account)
        await use_support(account)
        await shared_data.item.redeem(account)
        await claim_reward(account, shared_data.event_id)
        await shared_data.quiz.answer_correctly([account], question_count=1)

    return use_features
