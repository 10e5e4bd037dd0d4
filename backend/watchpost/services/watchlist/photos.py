"""A subject's photos. A URL works only for the leader it was issued to, for 15 minutes."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer
from sqlmodel import col, delete, select

from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.audit import AuditAction
from watchpost.models.media import Media, MediaPurpose
from watchpost.models.watchlist import WatchPhoto
from watchpost.schemas.incidents import MAX_PHOTO_COUNT
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.media import attach_media, detach_media

URL_LIFETIME = timedelta(minutes=15)


class PhotoUrlExpiredError(ApiError):
    status_code = 403
    code = "photo_url_expired"
    default_message = "The signature has expired, or was issued for another photo or viewer."


class PhotoLimitError(ApiError):
    status_code = 409
    code = "photo_limit"
    default_message = f"A subject can have at most {MAX_PHOTO_COUNT} photos."


def build_signed_url(session: Session, actor: Actor, media_id: UUID) -> str:
    signature = _create_serializer(session, actor).dumps(str(media_id))
    return f"/watchlist/photos/{media_id}?signature={signature}"


async def get_photo(session: Session, actor: Actor, media_id: UUID, signature: str) -> Media:
    rows = await session.exec(
        select(Media, WatchPhoto.subject_id)
        .join(WatchPhoto)
        .where(Media.id == media_id, Media.church_id == actor.church.id)
    )
    row = rows.first()
    if row is None:
        raise NotFoundError(f"Media {media_id} does not exist.")
    max_age = int(URL_LIFETIME.total_seconds())
    try:
        signed_media_id = _create_serializer(session, actor).loads(signature, max_age=max_age)
    except BadData as error:
        raise PhotoUrlExpiredError from error
    if signed_media_id != str(media_id):
        raise PhotoUrlExpiredError

    media, subject_id = row
    record_audit_entry(session, actor, AuditAction.SUBJECT_PHOTO_VIEWED, subject_id)
    return media


async def load_photos(session: Session, subject_ids: Collection[UUID]) -> Sequence[WatchPhoto]:
    photos = await session.exec(
        select(WatchPhoto)
        .where(col(WatchPhoto.subject_id).in_(subject_ids))
        .order_by(col(WatchPhoto.position))
    )
    return photos.all()


async def add_photos(
    session: Session, actor: Actor, subject_id: UUID, media_ids: Sequence[UUID]
) -> None:
    """Append the photos that the subject does not have yet."""
    photos = await load_photos(session, [subject_id])
    current_ids = {photo.media_id for photo in photos}
    new_ids = [media_id for media_id in media_ids if media_id not in current_ids]
    if len(photos) + len(new_ids) > MAX_PHOTO_COUNT:
        raise PhotoLimitError
    await attach_media(session, actor, new_ids, MediaPurpose.WATCHLIST)
    first_position = photos[-1].position + 1 if photos else 0
    session.add_all(
        WatchPhoto(media_id=media_id, subject_id=subject_id, position=position)
        for position, media_id in enumerate(new_ids, first_position)
    )


async def remove_photos(session: Session, subject_id: UUID, media_ids: Collection[UUID]) -> None:
    removed_ids = await session.exec(
        delete(WatchPhoto)
        .where(col(WatchPhoto.subject_id) == subject_id, col(WatchPhoto.media_id).in_(media_ids))
        .returning(col(WatchPhoto.media_id))
    )
    await detach_media(session, removed_ids.scalars().all())


def _create_serializer(session: Session, actor: Actor) -> URLSafeTimedSerializer:
    secret_key = session.runtime.settings.secret_key.get_secret_value()
    return URLSafeTimedSerializer(secret_key, salt=f"watchlist-photo:{actor.id}")
