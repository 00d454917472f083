"""Image files under MEDIA_DIRECTORY, kept in step with the transaction that references them."""

import asyncio
import os
import shutil
from enum import StrEnum
from pathlib import Path
from uuid import UUID, uuid4

from fastapi.responses import FileResponse
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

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
    _remove_files_on_event(session, "after_rollback", directory=directory, image_id=image_id)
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
    _remove_files_on_event(session, "after_commit", directory=directory, image_id=image_id)


async def delete_user_media(settings: Settings, *, user_id: UUID) -> None:
    """Remove the user's directory. Hold `lock_user`, so that no upload recreates it."""
    directory = get_user_directory(settings, user_id=user_id)
    if directory.exists():
        await asyncio.to_thread(shutil.rmtree, directory)


async def create_image_response(path: Path, *, cache_control: str) -> FileResponse:
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except FileNotFoundError:
        raise NotFoundError from None
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return FileResponse(path, media_type="image/jpeg", headers=headers, stat_result=stat_result)


def _remove_files_on_event(
    session: AsyncSession, event_name: str, *, directory: Path, image_id: UUID
) -> None:
    def remove_files(_session: object) -> None:
        for variant in ImageVariant:
            get_image_path(directory, image_id=image_id, variant=variant).unlink(missing_ok=True)

    event.listen(session.sync_session, event_name, remove_files, once=True)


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
