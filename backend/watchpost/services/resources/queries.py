"""Reading resources."""

from collections.abc import Sequence

from sqlmodel import select

from watchpost.database import Session
from watchpost.models.media import Media
from watchpost.models.resources import Resource, ResourceKind
from watchpost.schemas.resources import (
    OfflineResourcesRead,
    ResourceFileRead,
    ResourceRead,
)
from watchpost.services.actor import Actor
from watchpost.services.people import load_people
from watchpost.services.records import get_records
from watchpost.services.resources.training import load_own_training


async def read_offline_resources(session: Session, actor: Actor) -> OfflineResourcesRead:
    rows = await session.exec(select(Resource).where(Resource.church_id == actor.church.id))
    # Sorted here, so that the order is case-insensitive under every database collation.
    resources = sorted(rows, key=lambda resource: (resource.title.casefold(), resource.id))
    reads = await _build_reads(session, actor, resources)
    return OfflineResourcesRead(
        resources=reads,
        files=[
            read.file
            for read in reads
            if read.file and read.is_pinned and read.kind == ResourceKind.PDF
        ],
    )


async def build_resource_read(session: Session, actor: Actor, resource: Resource) -> ResourceRead:
    [resource_read] = await _build_reads(session, actor, [resource])
    return resource_read


async def _build_reads(
    session: Session, actor: Actor, resources: Sequence[Resource]
) -> list[ResourceRead]:
    training = await load_own_training(session, actor, resources)
    people = await load_people(session, (resource.updated_by_id for resource in resources))
    media_ids = [resource.media_id for resource in resources if resource.media_id]
    files = {
        media.id: ResourceFileRead(
            media_id=media.id,
            url=f"/media/{media.id}",
            content_type=media.content_type,
            byte_count=media.byte_count,
        )
        for media in await get_records(session, actor, Media, media_ids)
    }
    return [
        ResourceRead(
            id=resource.id,
            folder=resource.folder,
            title=resource.title,
            kind=resource.kind,
            is_pinned=resource.is_pinned,
            version=resource.version,
            body=resource.body,
            url=resource.url,
            file=files[resource.media_id] if resource.media_id else None,
            updated_at=actor.church.to_local(resource.updated_at),
            updated_by=people[resource.updated_by_id],
            training=training[resource.id],
            can_edit=actor.is_leader,
        )
        for resource in resources
    ]
