from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import LeaderActor, MemberActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.resources import (
    OfflineResourcesRead,
    ResourceAcknowledgementCreate,
    ResourceCreate,
    ResourceFolderRename,
    ResourceRead,
    ResourceTrainingRead,
    ResourceUpdate,
    TrainingRead,
)
from watchpost.services.resources import editing, queries, training

router = APIRouter(prefix="/resources", tags=[Topic.RESOURCES])


@router.get("/offline")
async def read_offline_resources(session: Transaction, actor: MemberActor) -> OfflineResourcesRead:
    """The whole library, by title. The app lists, searches and opens resources from its copy."""
    return await queries.read_offline_resources(session, actor)


@router.post("", status_code=201)
async def create_resource(
    session: Transaction, actor: LeaderActor, body: ResourceCreate
) -> ResourceRead:
    return await editing.create_resource(session, actor, body)


@router.post("/folders/rename", status_code=204)
async def rename_resource_folder(
    session: Transaction, actor: LeaderActor, body: ResourceFolderRename
) -> None:
    await editing.rename_folder(session, actor, body)


@router.patch("/{resource_id}")
async def update_resource(
    session: Transaction, actor: LeaderActor, resource_id: UUID, body: ResourceUpdate
) -> ResourceRead:
    return await editing.update_resource(session, actor, resource_id, body)


@router.delete("/{resource_id}", status_code=204)
async def delete_resource(session: Transaction, actor: LeaderActor, resource_id: UUID) -> None:
    await editing.delete_resource(session, actor, resource_id)


@router.put("/{resource_id}/acknowledgement")
async def acknowledge_resource(
    session: Transaction, actor: MemberActor, resource_id: UUID, body: ResourceAcknowledgementCreate
) -> TrainingRead:
    """Marks the caller as trained."""
    return await training.acknowledge_resource(session, actor, resource_id, body)


@router.delete("/{resource_id}/acknowledgement")
async def withdraw_resource_acknowledgement(
    session: Transaction, actor: MemberActor, resource_id: UUID
) -> TrainingRead:
    return await training.withdraw_acknowledgement(session, actor, resource_id)


@router.get("/{resource_id}/training")
async def read_resource_training(
    session: Transaction, actor: LeaderActor, resource_id: UUID
) -> ResourceTrainingRead:
    return await training.read_team_training(session, actor, resource_id)
