"""Image files under MEDIA_DIRECTORY, kept in step with the transaction that references them."""

import asyncio
import os
import shutil
from collections.abc import Callable
from enum import StrEnum
from pathlib import Path
from uuid import UUID, uuid4

from fastapi.responses import Response
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from gilmoa.config import Settings
from gilmoa.errors import NotFoundError
from gilmoa.media.images import ProcessedImage


class ImageVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_user_directory(settings: Settings, *, user_id: UUID) -> Path:
    return settings.media_directory / "users" / str(user_id)


def get_catalog_directory(settings: Settings) -> Path:
    return settings.media_directory / "catalog"


def get_image_path(directory: Path, *, image_id: UUID, variant: ImageVariant) -> Path:
    return directory / f"{image_id}.{variant}.jpg"


async def save_image(session: AsyncSession, image: ProcessedImage, *, directory: Path) -> UUID:
    """Write both variants and return the new image id. A rollback of `session` removes them."""
    image_id = uuid4()
    remove_files = _create_removal_listener(directory=directory, image_id=image_id)

    def keep_files(sync_session: Session) -> None:
        event.remove(sync_session, "after_rollback", remove_files)

    event.listen(session.sync_session, "after_rollback", remove_files, once=True)
    # A COMMIT that fails with a lost connection may still have taken effect.
    event.listen(session.sync_session, "before_commit", keep_files, once=True)
    jpeg_by_variant = {
        ImageVariant.FULL: image.full_size_jpeg,
        ImageVariant.THUMBNAIL: image.thumbnail_jpeg,
    }
    for variant, jpeg in jpeg_by_variant.items():
        path = get_image_path(directory, image_id=image_id, variant=variant)
        await asyncio.to_thread(_write_atomically, path, jpeg)
    return image_id


def delete_image(session: AsyncSession, *, directory: Path, image_id: UUID) -> None:
    """Remove both variants when `session` commits."""
    remove_files = _create_removal_listener(directory=directory, image_id=image_id)
    event.listen(session.sync_session, "after_commit", remove_files, once=True)


async def delete_user_media(settings: Settings, *, user_id: UUID) -> None:
    """Remove the user's directory. Hold `lock_user`, so that no upload recreates it."""
    directory = get_user_directory(settings, user_id=user_id)
    if directory.exists():
        await asyncio.to_thread(shutil.rmtree, directory)


async def create_image_response(path: Path, *, cache_control: str) -> Response:
    # FileResponse would answer a bad Range header in plain text, and fail on a file just deleted.
    try:
        jpeg = await asyncio.to_thread(path.read_bytes)
    except FileNotFoundError:
        raise NotFoundError from None
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return Response(jpeg, media_type="image/jpeg", headers=headers)


def _create_removal_listener(*, directory: Path, image_id: UUID) -> Callable[[Session], None]:
    def remove_files(_session: Session) -> None:
        for variant in ImageVariant:
            get_image_path(directory, image_id=image_id, variant=variant).unlink(missing_ok=True)

    return remove_files


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
