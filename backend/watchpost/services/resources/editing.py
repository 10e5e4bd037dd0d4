"""Leaders' changes to the library."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.media import MediaPurpose
from watchpost.models.resources import Resource, ResourceKind
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.resources import (
    ResourceContent,
    ResourceCreate,
    ResourceFileContent,
    ResourceFolderRename,
    ResourceLinkContent,
    ResourceRead,
    ResourceRevision,
    ResourceSopContent,
    ResourceUpdate,
)
from watchpost.services.actor import Actor
from watchpost.services.alerts import delete_alerts
from watchpost.services.media import attach_media, detach_media
from watchpost.services.records import acquire_lock, find_retried_create, get_record
from watchpost.services.resources.queries import build_resource_read
from watchpost.services.resources.training import create_retraining_alerts

# Bounds the responses that cover the whole library.
MAX_RESOURCE_COUNT = 1000

_MEDIA_PURPOSES = {"pdf": MediaPurpose.RESOURCE_PDF, "video": MediaPurpose.RESOURCE_VIDEO}


class ResourceLimitError(ApiError):
    status_code = 409
    code = "resource_limit"
    default_message = f"A church can have at most {MAX_RESOURCE_COUNT} resources."


class ResourceEditConflictError(ApiError):
    status_code = 409
    code = "resource_edit_conflict"
    default_message = "baseVersion is not the resource's current version."


async def create_resource(session: Session, actor: Actor, request: ResourceCreate) -> ResourceRead:
    if retried_resource := await find_retried_create(session, actor, Resource, request.id):
        return await build_resource_read(session, actor, retried_resource)
    await _lock_library(session, actor)
    counts = await session.exec(select(func.count()).where(Resource.church_id == actor.church.id))
    if counts.one() >= MAX_RESOURCE_COUNT:
        raise ResourceLimitError

    resource = Resource(
        id=request.id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        updated_by_id=actor.id,
        folder=await _resolve_folder_name(session, actor, request.folder),
        title=request.title,
        kind=ResourceKind(request.content.kind),
        is_pinned=request.is_pinned,
    )
    await _replace_content(session, actor, resource, request.content)
    return await _save_resource(session, actor, resource)


async def update_resource(
    session: Session, actor: Actor, resource_id: UUID, request: ResourceUpdate
) -> ResourceRead:
    await _lock_library(session, actor)
    resource = await get_record(session, actor, Resource, resource_id, lock=True)
    if request.folder:
        resource.folder = await _resolve_folder_name(session, actor, request.folder)
    if request.title:
        resource.title = request.title
    if request.is_pinned is not None:
        resource.is_pinned = request.is_pinned
    if request.revision:
        await _apply_revision(session, actor, resource, request.revision)
    return await _save_resource(session, actor, resource)


async def delete_resource(session: Session, actor: Actor, resource_id: UUID) -> None:
    resource = await get_record(session, actor, Resource, resource_id, lock=True)
    if resource.media_id:
        await detach_media(session, [resource.media_id])
    await delete_alerts(session, resource.id)
    await session.delete(resource)
    await emit_data_changed(session, actor.church.id, Topic.RESOURCES)


async def rename_folder(session: Session, actor: Actor, request: ResourceFolderRename) -> None:
    await _lock_library(session, actor)
    new_name = request.new_name
    if new_name.casefold() != request.name.casefold():
        new_name = await _resolve_folder_name(session, actor, new_name)
    result = await session.exec(
        update(Resource)
        .where(col(Resource.church_id) == actor.church.id, col(Resource.folder) == request.name)
        .values(folder=new_name)
    )
    if not result.rowcount:
        raise NotFoundError("No resource is in the folder that name specifies.")
    await emit_data_changed(session, actor.church.id, Topic.RESOURCES)


async def _lock_library(session: Session, actor: Actor) -> None:
    await acquire_lock(session, f"resources:{actor.church.id}")


async def _resolve_folder_name(session: Session, actor: Actor, name: str) -> str:
    """Return the existing folder name that differs from `name` only in case, or else `name`."""
    existing_names = await session.exec(
        select(Resource.folder).where(Resource.church_id == actor.church.id).distinct()
    )
    return next((other for other in existing_names if other.casefold() == name.casefold()), name)


async def _apply_revision(
    session: Session, actor: Actor, resource: Resource, revision: ResourceRevision
) -> None:
    has_same_content = all(
        getattr(resource, field) == value
        for field, value in _build_content_fields(revision.content).items()
    )
    # A revision that is already in effect, such as a retry, is neither a version nor a conflict.
    if has_same_content and (
        not revision.requires_retraining or resource.required_version > revision.base_version
    ):
        return
    if revision.base_version != resource.version:
        raise ResourceEditConflictError
    if not has_same_content:
        await _replace_content(session, actor, resource, revision.content)
    resource.version += 1
    resource.updated_at, resource.updated_by_id = get_now(), actor.id
    if revision.requires_retraining:
        resource.required_version = resource.version
        await create_retraining_alerts(session, actor, resource)


async def _replace_content(
    session: Session, actor: Actor, resource: Resource, content: ResourceContent
) -> None:
    if isinstance(content, ResourceFileContent):
        await attach_media(session, actor, [content.media_id], _MEDIA_PURPOSES[content.kind])
    if resource.media_id:
        await detach_media(session, [resource.media_id])
    resource.sqlmodel_update(_build_content_fields(content))


def _build_content_fields(content: ResourceContent) -> dict[str, object]:
    return {
        "kind": ResourceKind(content.kind),
        "body": content.body if isinstance(content, ResourceSopContent) else None,
        "url": str(content.url) if isinstance(content, ResourceLinkContent) else None,
        "media_id": content.media_id if isinstance(content, ResourceFileContent) else None,
    }


async def _save_resource(session: Session, actor: Actor, resource: Resource) -> ResourceRead:
    session.add(resource)
    await emit_data_changed(session, actor.church.id, Topic.RESOURCES)
    return await build_resource_read(session, actor, resource)
