"""Who is trained on which version of a resource."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from watchpost.database import Session
from watchpost.errors import ApiError, InvalidInputError
from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind, Church
from watchpost.models.members import LEADER_ROLES, Membership, MembershipStatus
from watchpost.models.resources import Resource, ResourceAcknowledgement
from watchpost.realtime.emit import emit_to_members
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.base import Topic
from watchpost.schemas.realtime import DataChanged
from watchpost.schemas.resources import (
    MemberTrainingRead,
    ResourceAcknowledgementCreate,
    ResourceTrainingRead,
    TrainingRead,
    TrainingState,
)
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts, delete_alerts
from watchpost.services.people import build_person
from watchpost.services.records import get_record


class ResourceOutdatedError(ApiError):
    status_code = 409
    code = "resource_outdated"
    default_message = "version is lower than the version that the resource now requires."


async def acknowledge_resource(
    session: Session, actor: Actor, resource_id: UUID, request: ResourceAcknowledgementCreate
) -> TrainingRead:
    resource = await get_record(session, actor, Resource, resource_id, lock=True)
    if request.version > resource.version:
        raise InvalidInputError(f"version must be at most {resource.version}.")
    if request.version < resource.required_version:
        raise ResourceOutdatedError
    acknowledgement = ResourceAcknowledgement(
        resource_id=resource.id, membership_id=actor.id, version=request.version
    )
    await session.exec(
        insert(ResourceAcknowledgement)
        .values(acknowledgement.model_dump())
        .on_conflict_do_nothing()
    )
    return await _publish_training(session, actor, resource)


async def withdraw_acknowledgement(
    session: Session, actor: Actor, resource_id: UUID
) -> TrainingRead:
    """Undo `acknowledge_resource`. Acknowledgements that no longer count remain as history."""
    resource = await get_record(session, actor, Resource, resource_id, lock=True)
    await session.exec(
        delete(ResourceAcknowledgement).where(
            col(ResourceAcknowledgement.resource_id) == resource.id,
            col(ResourceAcknowledgement.membership_id) == actor.id,
            col(ResourceAcknowledgement.version) >= resource.required_version,
        )
    )
    return await _publish_training(session, actor, resource)


async def create_retraining_alerts(session: Session, actor: Actor, resource: Resource) -> None:
    """Alert everyone but the editor, in place of any earlier alert about the resource."""
    await delete_alerts(session, resource.id)
    recipient_ids = await session.exec(
        select(Membership.id).where(
            Membership.church_id == actor.church.id, Membership.id != actor.id
        )
    )
    content = AlertContent(
        kind=AlertKind.ANNOUNCEMENT,
        title=f"Please review: {resource.title}",
        body=f"{actor.membership.name} changed it. Go through it again and mark it as trained.",
        subject=AlertSubject.RESOURCE,
        subject_id=resource.id,
    )
    await create_alerts(session, actor.church, recipient_ids.all(), content)


async def read_team_training(
    session: Session, actor: Actor, resource_id: UUID
) -> ResourceTrainingRead:
    resource = await get_record(session, actor, Resource, resource_id)
    acknowledgements = await _load_in_version_order(
        session, col(ResourceAcknowledgement.resource_id) == resource.id
    )
    latest = {row.membership_id: row for row in acknowledgements}
    memberships = await session.exec(
        select(Membership)
        .where(
            Membership.church_id == actor.church.id, Membership.status == MembershipStatus.ACTIVE
        )
        .order_by(Membership.name)
    )
    rows = [
        MemberTrainingRead(
            person=build_person(membership),
            **dict(_build_training(actor.church, resource, latest.get(membership.id))),
        )
        for membership in memberships
    ]
    return ResourceTrainingRead(
        trained=[row for row in rows if row.state == TrainingState.TRAINED],
        untrained=[row for row in rows if row.state != TrainingState.TRAINED],
    )


async def load_own_training(
    session: Session, actor: Actor, resources: Sequence[Resource]
) -> dict[UUID, TrainingRead]:
    """Return the actor's training by resource id, with one query."""
    acknowledgements = await _load_in_version_order(
        session,
        col(ResourceAcknowledgement.membership_id) == actor.id,
        col(ResourceAcknowledgement.resource_id).in_([resource.id for resource in resources]),
    )
    latest = {row.resource_id: row for row in acknowledgements}
    return {
        resource.id: _build_training(actor.church, resource, latest.get(resource.id))
        for resource in resources
    }


async def _load_in_version_order(
    session: Session, *conditions: ColumnElement[bool]
) -> Sequence[ResourceAcknowledgement]:
    acknowledgements = await session.exec(
        select(ResourceAcknowledgement)
        .where(*conditions)
        .order_by(col(ResourceAcknowledgement.version))
    )
    return acknowledgements.all()


def _build_training(
    church: Church, resource: Resource, latest: ResourceAcknowledgement | None
) -> TrainingRead:
    if latest is None:
        return TrainingRead(state=TrainingState.UNTRAINED, version=None, trained_at=None)
    is_current = latest.version >= resource.required_version
    return TrainingRead(
        state=TrainingState.TRAINED if is_current else TrainingState.OUTDATED,
        version=latest.version,
        trained_at=church.to_local(latest.created_at),
    )


async def _publish_training(session: Session, actor: Actor, resource: Resource) -> TrainingRead:
    # Other members see no difference, and the event would make them download every SOP again.
    await emit_to_members(
        session,
        DataChanged(topics=[Topic.RESOURCES]),
        col(Membership.church_id) == actor.church.id,
        (col(Membership.id) == actor.id) | col(Membership.role).in_(LEADER_ROLES),
    )
    return (await load_own_training(session, actor, [resource]))[resource.id]
