from uuid import uuid4

import pytest
from sqlalchemy import event, select

from gilmoa.media.images import ProcessedImage
from gilmoa.media.storage import (
    delete_image,
    delete_user_media,
    get_catalog_directory,
    get_user_directory,
    save_image,
)
from tests.media.factories import list_media_files

IMAGE = ProcessedImage(full_size_jpeg=b"full", thumbnail_jpeg=b"thumbnail", width=1, height=1)


@pytest.fixture
def directory(settings):
    return get_catalog_directory(settings)


@pytest.fixture
async def image_id(transaction, directory):
    async with transaction() as session:
        return await save_image(session, IMAGE, directory=directory)


async def test_save_image_writes_both_variants(image_id, settings):
    contents = {path.name: path.read_bytes() for path in list_media_files(settings)}

    assert contents == {f"{image_id}.full.jpg": b"full", f"{image_id}.thumbnail.jpg": b"thumbnail"}


async def test_save_image_leaves_no_file_after_a_rollback(transaction, directory, settings):
    async with transaction() as session:
        await save_image(session, IMAGE, directory=directory)
        await session.rollback()

    assert list_media_files(settings) == []


async def test_save_image_keeps_the_files_if_a_commit_is_not_acknowledged(
    context, directory, settings
):
    @event.listens_for(context.engine.sync_engine, "commit", once=True)
    def lose_acknowledgement(_connection):
        raise ConnectionResetError

    async def save_and_commit():
        async with context.session_factory.begin() as session:
            await session.execute(select(1))
            await save_image(session, IMAGE, directory=directory)

    with pytest.raises(ConnectionResetError):
        await save_and_commit()

    assert len(list_media_files(settings)) == 2


async def test_delete_image_removes_the_files_on_commit(image_id, transaction, directory, settings):
    async with transaction() as session:
        delete_image(session, directory=directory, image_id=image_id)

    assert list_media_files(settings) == []


async def test_delete_image_keeps_the_files_after_a_rollback(
    image_id, transaction, directory, settings
):
    async with transaction() as session:
        await session.execute(select(1))
        delete_image(session, directory=directory, image_id=image_id)
        await session.rollback()

    assert len(list_media_files(settings)) == 2


async def test_delete_user_media_removes_only_that_users_directory(transaction, settings):
    deleted_user_id, other_user_id = uuid4(), uuid4()
    async with transaction() as session:
        for user_id in (deleted_user_id, other_user_id):
            directory = get_user_directory(settings, user_id=user_id)
            await save_image(session, IMAGE, directory=directory)

    await delete_user_media(settings, user_id=deleted_user_id)

    user_directories = (settings.media_directory / "users").iterdir()
    assert [path.name for path in user_directories] == [str(other_user_id)]
