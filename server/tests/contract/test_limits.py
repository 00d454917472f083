"""Each input limit is refused with a message that names it."""

from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import update

from gilmoa.trips.models import Trip
from tests.community.factories import create_post, send_comment, send_post
from tests.contract.openapi import OPERATIONS
from tests.media.factories import encode_image
from tests.support.factories import send_ticket
from tests.trips.factories import build_track_points, post_batch

MEGABYTE = b" " * 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
PHOTO_PART_HEADER = (
    b'\r\n--x\r\nContent-Disposition: form-data; name="photos"; filename="photo.jpg"\r\n\r\n'
)
BODY_OPERATIONS = [
    operation for operation in OPERATIONS if "json" in operation.schema["properties"]
]


class CountingBody:
    """A streamed body that counts the megabytes that the server has read."""

    def __init__(self, chunks):
        self._chunks = chunks
        self.read_mb = 0

    async def __aiter__(self):
        for chunk in self._chunks:
            self.read_mb += len(chunk) // len(MEGABYTE)
            yield chunk


def build_photo_body(*, photo_count, photo_mb):
    return CountingBody([PHOTO_PART_HEADER, *[MEGABYTE] * photo_mb] * photo_count)


def get_refusal(response):
    return response.status_code, response.json()["message"]


async def test_batch_of_1001_track_points(account):
    response = await post_batch(account, uuid4(), build_track_points([30] * 1001))

    assert get_refusal(response) == (422, "“trackPoints” is over the limit of 1,000.")


async def test_trip_of_100001_track_points(account, transaction):
    trip_id = uuid4()
    track_points = build_track_points([30])
    await post_batch(account, trip_id, track_points)
    async with transaction() as session:
        await session.execute(update(Trip).values(track_point_count=99_999))

    last_response = await post_batch(account, trip_id, track_points, batch_index=1)
    response = await post_batch(account, trip_id, track_points, batch_index=2)

    assert last_response.status_code == 204
    assert get_refusal(response) == (422, "This trip is over the limit of 100,000 location points.")


@pytest.mark.parametrize("character_count", [2001, 1_000_000])
async def test_post_over_2000_characters(account, character_count):
    response = await send_post(account, body="가" * character_count)

    assert get_refusal(response) == (422, "“body” is over the limit of 2,000.")


async def test_comment_of_501_characters(account):
    response = await send_comment(account, await create_post(account), body="가" * 501)

    assert get_refusal(response) == (422, "“body” is over the limit of 500.")


async def test_support_text_of_4001_characters(account):
    response = await send_ticket(account, body="가" * 4001)

    assert get_refusal(response) == (422, "“body” is over the limit of 4,000.")


async def test_nickname_of_21_characters(account):
    response = await account.client.patch("/me", json={"nickname": "가" * 21})

    assert get_refusal(response) == (422, "“nickname” is over the limit of 20.")


async def test_page_size_of_101_on_every_list(account):
    paths = [
        operation.path.format(id=uuid4())
        for operation in OPERATIONS
        if "limit" in operation.schema["properties"]["query"]["properties"]
    ]

    refusals = {get_refusal(await account.client.get(f"{path}?limit=101")) for path in paths}

    assert refusals == {(422, "“limit” is over the limit of 100.")}


async def test_fifth_photo_ends_the_upload(account):
    body = build_photo_body(photo_count=30, photo_mb=1)

    response = await account.client.post("/posts", content=body, headers=MULTIPART_HEADERS)

    assert get_refusal(response) == (422, "“photos” is over the limit of 4.")
    assert body.read_mb <= 5


async def test_photo_over_10_mb_ends_the_upload(account):
    body = build_photo_body(photo_count=1, photo_mb=30)

    response = await account.client.post("/posts", content=body, headers=MULTIPART_HEADERS)

    assert get_refusal(response) == (413, "A photo can be up to 10 MB.")
    assert body.read_mb == 11


async def test_four_photos_of_10_mb_are_accepted(account):
    photo = encode_image().ljust(10 * len(MEGABYTE), b"\x00")

    response = await send_post(account, photos=[photo] * 4)

    assert len(response.json()["photos"]) == 4


async def test_photo_over_50_megapixels(account):
    photo = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    response = await send_post(account, photos=[photo])

    assert get_refusal(response) == (413, "A photo can be up to 50 megapixels.")


async def test_post_with_a_declared_length_over_41_mb_is_not_read(account):
    body = build_photo_body(photo_count=5, photo_mb=10)
    headers = MULTIPART_HEADERS | {"Content-Length": str(50 * len(MEGABYTE))}

    response = await account.client.post("/posts", content=body, headers=headers)

    assert get_refusal(response) == (413, "The request is over the limit of 41 MB.")
    assert body.read_mb == 0


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer forged"}])
async def test_photos_without_a_valid_token_are_not_read(client, headers):
    body = build_photo_body(photo_count=4, photo_mb=10)

    response = await client.post("/posts", content=body, headers=MULTIPART_HEADERS | headers)

    assert (response.status_code, body.read_mb) == (401, 0)


async def test_csv_without_an_operator_session_is_not_read(client):
    body = build_photo_body(photo_count=1, photo_mb=30)

    response = await client.post(
        f"/console/catalog/{uuid4()}/codes", content=body, headers=MULTIPART_HEADERS
    )

    assert (response.status_code, body.read_mb) == (303, 0)


@pytest.mark.parametrize("has_token", [True, False])
@pytest.mark.parametrize(
    ("headers", "expected_read_mb"),
    [({"Content-Length": str(30 * len(MEGABYTE))}, 0), ({}, 2), (MULTIPART_HEADERS, 2)],
    ids=["declared length", "chunked", "labelled as multipart"],
)
async def test_json_body_over_1_mb_on_every_route(
    account, client, has_token, headers, expected_read_mb
):
    for operation in BODY_OPERATIONS:
        body = CountingBody([MEGABYTE] * 30)

        response = await (account.client if has_token else client).request(
            operation.method, operation.path.format(id=uuid4()), content=body, headers=headers
        )

        assert get_refusal(response) == (413, "The request is over the limit of 1 MB."), operation
        assert body.read_mb == expected_read_mb, operation
