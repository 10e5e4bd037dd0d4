"""Uploaded files. The domain that a file is attached to decides who may download it."""

import asyncio
import io
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from typing import IO
from uuid import UUID

import filetype
from sqlmodel import col, delete, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, IdConflictError, NotFoundError, TooLargeError
from watchpost.models.media import Media, MediaPurpose
from watchpost.services.actor import Actor
from watchpost.services.images import UnsupportedFileError, normalize_image
from watchpost.services.records import find_retried_create, get_record, get_records
from watchpost.services.videos import erase_video_metadata

MEGABYTE = 1024 * 1024
MAX_IMAGE_BYTES = 20 * MEGABYTE
MAX_PDF_BYTES = 50 * MEGABYTE
MAX_VIDEO_BYTES = 500 * MEGABYTE
UNATTACHED_LIFETIME = timedelta(days=30)

# Bounds memory: an image at the pixel limit decodes to hundreds of megabytes.
_IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2)
_MAX_BYTES = {
    MediaPurpose.RESOURCE_PDF: MAX_PDF_BYTES,
    MediaPurpose.RESOURCE_VIDEO: MAX_VIDEO_BYTES,
}
# The purposes whose files are not re-encoded. Every other purpose takes an image.
_DOCUMENT_TYPES = {
    MediaPurpose.RESOURCE_PDF: ("application/pdf",),
    MediaPurpose.RESOURCE_VIDEO: ("video/mp4", "video/quicktime", "video/x-m4v"),
}
_LEADER_PURPOSES = {MediaPurpose.WATCHLIST, MediaPurpose.RESOURCE_PDF, MediaPurpose.RESOURCE_VIDEO}
_CHURCH_WIDE_PURPOSES = {
    MediaPurpose.PROFILE,
    MediaPurpose.RESOURCE_PDF,
    MediaPurpose.RESOURCE_VIDEO,
}


class ProfilePhotosDisabledError(ApiError):
    status_code = 403
    code = "profile_photos_disabled"
    default_message = "The church's allowProfilePhotos setting is false."


class MediaInUseError(ApiError):
    status_code = 409
    code = "media_in_use"
    default_message = "The file is already attached to a record."


def require_upload_permission(actor: Actor, purpose: MediaPurpose) -> None:
    if purpose in _LEADER_PURPOSES:
        actor.require_leader()
    if purpose == MediaPurpose.PROFILE and not actor.church.allow_profile_photos:
        raise ProfilePhotosDisabledError


def require_size_within_limit(purpose: MediaPurpose, byte_count: int) -> None:
    max_bytes = _MAX_BYTES.get(purpose, MAX_IMAGE_BYTES)
    if byte_count > max_bytes:
        raise TooLargeError(f"A {purpose} file is limited to {max_bytes // MEGABYTE} MB.")


async def store_media(
    session: Session, actor: Actor, media_id: UUID, purpose: MediaPurpose, source: IO[bytes]
) -> Media:
    # The file is processed before the first query, so that it holds no database connection.
    require_size_within_limit(purpose, source.seek(0, io.SEEK_END))
    source.seek(0)
    width = height = None
    if purpose in _DOCUMENT_TYPES:
        content_type = _detect_document_type(purpose, source)
        if purpose == MediaPurpose.RESOURCE_VIDEO:
            await asyncio.to_thread(erase_video_metadata, source)
    else:
        loop = asyncio.get_running_loop()
        image = await loop.run_in_executor(_IMAGE_EXECUTOR, normalize_image, source)
        source, content_type = io.BytesIO(image.jpeg), "image/jpeg"
        width, height = image.width, image.height

    if retried_media := await find_retried_create(session, actor, Media, media_id):
        if retried_media.purpose != purpose:
            raise IdConflictError
        return retried_media
    await asyncio.to_thread(session.runtime.gateways.storage.save, media_id, source)
    media = Media(
        id=media_id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        purpose=purpose,
        content_type=content_type,
        byte_count=source.tell(),
        width=width,
        height=height,
    )
    session.add(media)
    await session.flush()
    return media


async def attach_media(
    session: Session, actor: Actor, media_ids: Collection[UUID], purpose: MediaPurpose
) -> list[Media]:
    """Claim the actor's own unattached uploads of `purpose` for a record."""
    files = await get_records(session, actor, Media, media_ids)
    for media in files:
        if media.purpose != purpose or media.created_by_id != actor.id:
            raise NotFoundError(f"Media {media.id} does not exist.")
    if not files:
        return []
    result = await session.exec(
        update(Media)
        .where(col(Media.id).in_(media_ids), col(Media.unattached_since).is_not(None))
        .values(unattached_since=None)
    )
    if result.rowcount != len(files):
        raise MediaInUseError
    return files


async def detach_media(session: Session, media_ids: Collection[UUID]) -> None:
    """Release files that no record refers to any more, for `delete_unattached_media`."""
    await session.exec(
        update(Media).where(col(Media.id).in_(media_ids)).values(unattached_since=get_now())
    )


async def get_church_wide_media(session: Session, actor: Actor, media_id: UUID) -> Media:
    """Load a profile photo or a resource's file, which every member may download."""
    media = await get_record(session, actor, Media, media_id)
    if media.purpose not in _CHURCH_WIDE_PURPOSES or media.unattached_since is not None:
        raise NotFoundError(f"Media {media_id} does not exist.")
    return media


async def delete_unattached_media(session: Session) -> None:
    deleted_ids = await session.exec(
        delete(Media)
        .where(col(Media.unattached_since) < get_now() - UNATTACHED_LIFETIME)
        .returning(col(Media.id))
    )
    storage = session.runtime.gateways.storage
    for media_id in deleted_ids.scalars():
        session.call_after_commit(partial(asyncio.to_thread, storage.delete, media_id))


def _detect_document_type(purpose: MediaPurpose, source: IO[bytes]) -> str:
    accepted_types = _DOCUMENT_TYPES[purpose]
    content_type: str | None = filetype.guess_mime(source.read(8192))
    source.seek(0)
    if content_type is None or content_type not in accepted_types:
        raise UnsupportedFileError(f"A {purpose} file must be {' or '.join(accepted_types)}.")
    return content_type
