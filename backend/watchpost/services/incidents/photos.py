"""An incident's photos. A listed id counts only once the author has uploaded it as one."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.incidents import Incident
from watchpost.models.media import Media, MediaPurpose
from watchpost.schemas.incidents import IncidentPhotoRead
from watchpost.services.actor import Actor
from watchpost.services.incidents.access import get_report_or_draft
from watchpost.services.media import attach_media, detach_media


async def get_photo(session: Session, actor: Actor, incident_id: UUID, media_id: UUID) -> Media:
    incident = await get_report_or_draft(session, actor, incident_id)
    for media in await load_uploaded_photos(session, incident):
        if media.id == media_id:
            return media
    raise NotFoundError(f"Media {media_id} does not exist.")


async def load_uploaded_photos(session: Session, incident: Incident) -> Sequence[Media]:
    if not incident.photo_ids:
        return []
    photos = await session.exec(
        select(Media).where(
            col(Media.id).in_(incident.photo_ids),
            Media.created_by_id == incident.created_by_id,
            Media.purpose == MediaPurpose.INCIDENT,
        )
    )
    return photos.all()


def build_photo_reads(
    incident: Incident, uploaded_ids: Collection[UUID]
) -> list[IncidentPhotoRead]:
    return [
        IncidentPhotoRead(
            id=photo_id,
            url=f"/incidents/{incident.id}/photos/{photo_id}" if photo_id in uploaded_ids else None,
        )
        for photo_id in incident.photo_ids
    ]


async def replace_photos(
    session: Session, actor: Actor, draft: Incident, photo_ids: list[UUID]
) -> None:
    """List `photo_ids` on the draft, attach those that are uploaded, and release the former."""
    if removed_ids := set(draft.photo_ids) - set(photo_ids):
        removed_ids &= {media.id for media in await load_uploaded_photos(session, draft)}
        # A draft that was saved as a copy shares its photos with the original.
        other_photo_lists = await session.exec(
            select(Incident.photo_ids).where(
                Incident.created_by_id == actor.id,
                Incident.id != draft.id,
                col(Incident.photo_ids).bool_op("&&")(list(removed_ids)),
            )
        )
        await detach_media(session, removed_ids.difference(*other_photo_lists))
    draft.photo_ids = photo_ids
    photos = await load_uploaded_photos(session, draft)
    unattached_ids = [media.id for media in photos if media.unattached_since]
    await attach_media(session, actor, unattached_ids, MediaPurpose.INCIDENT)
