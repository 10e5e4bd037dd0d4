"""Reading resources: the library's first screen, a folder or search, one resource, or all."""

from collections import Counter
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import inspect
from sqlalchemy.orm import defer
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from watchpost.database import Session
from watchpost.models.media import Media
from watchpost.models.resources import Resource, ResourceKind
from watchpost.schemas.base import Page, limit_text
from watchpost.schemas.resources import (
    OfflineFileRead,
    OfflineResourcesRead,
    ResourceFileRead,
    ResourceFolderRead,
    ResourceLibraryRead,
    ResourceRead,
    ResourceSummaryRead,
    TrainingState,
)
from watchpost.services.actor import Actor
from watchpost.services.pagination import Ordering, PageRequest, fetch_page
from watchpost.services.people import load_people
from watchpost.services.records import get_record, get_records
from watchpost.services.resources.training import load_own_training
from watchpost.services.search import match_keywords

_TITLE_ORDERING = Ordering(
    [col(Resource.sort_key), col(Resource.id)],
    TypeAdapter(tuple[Annotated[str, limit_text(1000)], UUID]),
)
_WITHOUT_BODY = defer(inspect(Resource).attrs.body.class_attribute, raiseload=True)
_WITHOUT_VECTOR = defer(inspect(Resource).attrs.search_vector.class_attribute, raiseload=True)


async def read_library(session: Session, actor: Actor) -> ResourceLibraryRead:
    resources = await session.exec(
        _select_resources(actor).options(_WITHOUT_BODY).order_by(*_TITLE_ORDERING.columns)
    )
    summaries = await _build_summaries(session, actor, resources.all())
    resource_counts = Counter(summary.folder for summary in summaries)
    trained_counts = Counter(
        summary.folder for summary in summaries if summary.training.state == TrainingState.TRAINED
    )
    return ResourceLibraryRead(
        pinned=[summary for summary in summaries if summary.is_pinned],
        folders=[
            ResourceFolderRead(
                name=name, resource_count=resource_counts[name], trained_count=trained_counts[name]
            )
            for name in sorted(resource_counts, key=str.casefold)
        ],
        can_edit=actor.is_leader,
    )


async def list_resources(
    session: Session, actor: Actor, folder: str | None, keywords: str, page: PageRequest
) -> Page[ResourceSummaryRead]:
    statement = (
        _select_resources(actor)
        .options(_WITHOUT_BODY)
        .where(match_keywords(col(Resource.search_vector), keywords))
    )
    if folder:
        statement = statement.where(Resource.folder == folder)
    resources, next_cursor = await fetch_page(session, statement, _TITLE_ORDERING, page)
    return Page(items=await _build_summaries(session, actor, resources), next_cursor=next_cursor)


async def read_offline_resources(session: Session, actor: Actor) -> OfflineResourcesRead:
    resources = await session.exec(_select_resources(actor).order_by(*_TITLE_ORDERING.columns))
    reads = await _build_reads(session, actor, resources.all())
    return OfflineResourcesRead(
        resources=reads,
        files=[
            OfflineFileRead(resource_id=read.id, version=read.version, **dict(read.file))
            for read in reads
            if read.file and read.is_pinned and read.kind == ResourceKind.PDF
        ],
    )


async def read_resource(session: Session, actor: Actor, resource_id: UUID) -> ResourceRead:
    resource = await get_record(session, actor, Resource, resource_id)
    return await build_resource_read(session, actor, resource)


async def build_resource_read(session: Session, actor: Actor, resource: Resource) -> ResourceRead:
    [resource_read] = await _build_reads(session, actor, [resource])
    return resource_read


def _select_resources(actor: Actor) -> SelectOfScalar[Resource]:
    return select(Resource).where(Resource.church_id == actor.church.id).options(_WITHOUT_VECTOR)


async def _build_summaries(
    session: Session, actor: Actor, resources: Sequence[Resource]
) -> list[ResourceSummaryRead]:
    training = await load_own_training(session, actor, resources)
    return [
        ResourceSummaryRead(
            id=resource.id,
            folder=resource.folder,
            title=resource.title,
            kind=resource.kind,
            is_pinned=resource.is_pinned,
            version=resource.version,
            updated_at=actor.church.to_local(resource.updated_at),
            training=training[resource.id],
        )
        for resource in resources
    ]


async def _build_reads(
    session: Session, actor: Actor, resources: Sequence[Resource]
) -> list[ResourceRead]:
    summaries = await _build_summaries(session, actor, resources)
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
            **dict(summary),
            body=resource.body,
            url=resource.url,
            file=files[resource.media_id] if resource.media_id else None,
            updated_by=people[resource.updated_by_id],
            can_edit=actor.is_leader,
        )
        for resource, summary in zip(resources, summaries, strict=True)
    ]
