from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from gilmoa.community.models import Post
from gilmoa.community.moderation import hide_content
from tests.community.factories import create_post, get_refusal, list_bodies, send_post
from tests.media.factories import build_gps_exif, encode_image, list_media_files

TEN_MB = 10 * 1024 * 1024


@pytest.fixture
async def photo_post(author):
    photo = encode_image(Image.new("RGB", (2000, 1000)), exif=build_gps_exif())
    return await create_post(author, photos=[photo])


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).content))


@pytest.mark.parametrize(("field", "size"), [("url", (1600, 800)), ("thumbnailUrl", (720, 360))])
async def test_photo_is_served_resized_without_gps(client, photo_post, field, size):
    image = await download_image(client, photo_post["photos"][0][field])

    assert (image.size, dict(image.getexif())) == (size, {})


async def test_photos_keep_their_order(author, client):
    photos = [encode_image(Image.new("RGB", (width, 10))) for width in (30, 10, 40, 20)]

    post = await create_post(author, photos=photos)

    widths = [(await download_image(client, photo["url"])).width for photo in post["photos"]]
    assert widths == [30, 10, 40, 20]


async def test_create_post_accepts_four_photos_of_10_mb(author):
    post = await create_post(author, photos=[encode_image().ljust(TEN_MB)] * 4)

    assert len(post["photos"]) == 4


@pytest.mark.parametrize(
    ("photos", "expected_refusal"),
    [
        ([encode_image(), b"not an image"], (422, "invalid_image")),
        ([encode_image(), encode_image().ljust(TEN_MB + 1)], (413, "image_file_too_large")),
        ([encode_image()] * 5, (422, "limit_exceeded")),
        ([bytes(TEN_MB * 5)], (413, "body_too_large")),
    ],
)
async def test_a_refused_photo_leaves_no_post_points_or_file(
    author, settings, photos, expected_refusal
):
    response = await send_post(author, photos=photos)

    assert get_refusal(response) == expected_refusal
    assert await list_bodies(author) == []
    assert await author.get_balance() == 0
    assert list_media_files(settings) == []


async def test_a_retry_stores_no_second_copy(author, photo_post, settings):
    await create_post(author, id=photo_post["id"], photos=[encode_image()])

    assert len(list_media_files(settings)) == 2


async def test_delete_post_removes_its_files(author, photo_post, settings):
    await author.client.delete(f"/posts/{photo_post['id']}")

    assert list_media_files(settings) == []


@pytest.mark.parametrize("field", ["url", "thumbnailUrl"])
async def test_photo_of_a_hidden_post_is_not_served(client, photo_post, moderate, field):
    await moderate(hide_content, Post, photo_post)

    assert (await client.get(photo_post["photos"][0][field])).status_code == 404


async def test_photo_is_not_served_through_another_post(client, photo_post, post):
    url = photo_post["photos"][0]["url"].replace(photo_post["id"], post["id"])

    assert (await client.get(url)).status_code == 404


async def test_photo_of_an_unknown_post_is_not_found(client):
    assert (await client.get(f"/posts/{uuid4()}/photos/{uuid4()}/full")).status_code == 404
