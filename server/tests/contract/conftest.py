from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from shutil import copytree
from uuid import uuid4

import pytest

from gilmoa.context import AppContext
from gilmoa.events.management import create_event
from gilmoa.media import storage
from gilmoa.pagination import encode_cursor
from gilmoa.quiz.scheduling import schedule_quiz
from tests.community.factories import create_comment, create_post
from tests.contract.openapi import build_http_request, build_valid_value
from tests.contract.rollback import roll_back_requests
from tests.events.factories import build_event_fields
from tests.factories import Account
from tests.media.factories import encode_image
from tests.quiz.factories import QuizDriver, build_draft
from tests.rewards.factories import insert_item
from tests.support.factories import send_ticket
from tests.trips.factories import build_drive, post_batch, upload_trip

NEW_PHONE = "+821077770001"


@dataclass
class PopulatedApi:
    """Sends each request as `account`, against the same rows."""

    context: AppContext
    account: Account
    examples: dict
    # The longest prefix of a path selects the value of its `id` parameter.
    id_by_path_prefix: dict
    row_ids: list
    media_backup: Path

    def build_valid_request(self, operation):
        prefixes = [key for key in self.id_by_path_prefix if operation.path.startswith(key)]
        row_id = self.id_by_path_prefix.get(max(prefixes, key=len, default=None))
        return build_valid_value(operation.schema, self.examples | {"path.id": row_id})

    def encode_request(self, operation, request):
        return build_http_request(self.account.client, operation, request)

    async def send(self, http_request):
        async with roll_back_requests(self.context):
            response = await self.account.client.send(http_request)
        if http_request.method == "DELETE" and response.is_success:
            copytree(self.media_backup, self.context.settings.media_directory, dirs_exist_ok=True)
        return response


async def create_user_rows(account, item):
    uploading_trip_id = str(uuid4())
    await post_batch(account, uploading_trip_id, build_drive(1))
    post = await create_post(account, photos=[encode_image()])
    return {
        "/trips/{id}/points": uploading_trip_id,
        "/trips/{id}/finish": uploading_trip_id,
        "/trips": (await upload_trip(account, build_drive(3)))["id"],
        "/posts": post["id"],
        "/comments": (await create_comment(account, post))["id"],
        "/redemptions": (await item.redeem(account)).json()["id"],
        "/support": (await send_ticket(account)).json()["id"],
    }


def write_catalog_image(settings):
    image_id = uuid4()
    directory = storage.get_catalog_directory(settings)
    directory.mkdir(parents=True)
    variant = storage.ImageVariant.THUMBNAIL
    storage.get_image_path(directory, image_id=image_id, variant=variant).write_bytes(
        encode_image()
    )
    return image_id


@pytest.fixture
async def api(context, create_account, client, clock, sms_sender, tmp_path):
    account, other_account = [await create_account(points=10_000) for _ in range(2)]
    item = await insert_item(context, codes=["CODE-1", "CODE-2", "CODE-3"])
    async with context.session_factory.begin() as session:
        event = await create_event(session, build_event_fields())
        quiz = await schedule_quiz(session, build_draft(), now=clock.now())
    own_ids = await create_user_rows(account, item)
    other_ids = await create_user_rows(other_account, item)
    post = await create_post(account, photos=[encode_image()])
    await create_comment(other_account, post)
    (notification,) = (await account.client.get("/notifications")).json()["items"]
    # The SMS code is older than the resend interval when the first question opens.
    quiz_driver = QuizDriver(quiz.id, quiz.date, context)
    quiz_driver.set_elapsed(-60)
    await client.post("/auth/sms/request", json={"phone": NEW_PHONE})
    quiz_driver.set_elapsed(0)

    id_by_path_prefix = own_ids | {
        "/blocks": other_account.id,
        "/comments/{id}/reports": other_ids["/comments"],
        "/events": event.id,
        "/notifications": notification["id"],
        "/posts/{id}/photos": post["id"],
        "/posts/{id}/reports": other_ids["/posts"],
        "/quiz": quiz.id,
        "/rewards/images": write_catalog_image(context.settings),
    }
    examples = {
        "uuid": str(uuid4()),
        "date": "2027-01-10",
        "date-time": "2027-01-11T09:00:00+09:00",
        "cursor": encode_cursor((clock.now() + timedelta(days=1), uuid4())),
        "phone": NEW_PHONE,
        "code": sms_sender.find_last_code(NEW_PHONE),
        "inviteCode": account.invite_code,
        "itemId": str(item.id),
        "costPoints": item.cost_points,
        "photoId": post["photos"][0]["url"].split("/")[-2],
        "form.photos.0": encode_image(),
    }
    row_ids = [account.id, item.id, *id_by_path_prefix.values(), *other_ids.values()]
    unique_row_ids = list(dict.fromkeys(map(str, row_ids)))
    media_backup = copytree(context.settings.media_directory, tmp_path / "media-backup")
    return PopulatedApi(context, account, examples, id_by_path_prefix, unique_row_ids, media_backup)
