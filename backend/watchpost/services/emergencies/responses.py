"""What participants do while an emergency is active."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, ForbiddenError, IdConflictError
from watchpost.models.emergencies import (
    Emergency,
    EmergencyRecipient,
    EmergencyResponse,
    EmergencyTimelineEntry,
    TimelineEntryKind,
)
from watchpost.schemas.emergencies import EmergencyRead, EmergencyUpdateCreate
from watchpost.services.actor import Actor
from watchpost.services.emergencies.access import get_emergency, require_active
from watchpost.services.emergencies.reading import (
    apply_permissions,
    describe_emergency,
    publish_change,
)
from watchpost.services.emergencies.timeline import build_timeline_entry
from watchpost.services.records import find_retried_create

MAX_UPDATE_COUNT = 200


class EmergencyUpdateLimitError(ApiError):
    status_code = 409
    code = "emergency_update_limit"
    default_message = f"An emergency can have at most {MAX_UPDATE_COUNT} updates."


async def mark_emergency_seen(session: Session, actor: Actor, emergency_id: UUID) -> None:
    emergency = await get_emergency(session, actor, emergency_id, lock=True)
    if emergency.ended_at or emergency.created_by_id == actor.id:
        return
    recipient = await _get_or_add_recipient(session, actor, emergency)
    if recipient.seen_at is None:
        recipient.seen_at = get_now()
        await publish_change(session, actor.church, emergency)


async def respond_to_emergency(
    session: Session, actor: Actor, emergency_id: UUID, response: EmergencyResponse
) -> EmergencyRead:
    emergency = await get_emergency(session, actor, emergency_id, lock=True)
    if emergency.created_by_id == actor.id:
        raise ForbiddenError("The sender of an emergency cannot respond to it.")
    require_active(emergency)
    recipient = await _get_or_add_recipient(session, actor, emergency)
    if recipient.response == response:
        return await describe_emergency(session, actor, emergency)

    recipient.response = response
    recipient.seen_at = recipient.seen_at or get_now()
    session.add(build_timeline_entry(emergency, TimelineEntryKind(response), actor.id))
    return apply_permissions(await publish_change(session, actor.church, emergency), actor)


async def create_emergency_update(
    session: Session, actor: Actor, emergency_id: UUID, request: EmergencyUpdateCreate
) -> EmergencyRead:
    retried_entry = await find_retried_create(session, actor, EmergencyTimelineEntry, request.id)
    emergency = await get_emergency(session, actor, emergency_id, lock=True)
    if retried_entry:
        if retried_entry.emergency_id != emergency_id:
            raise IdConflictError
        return await describe_emergency(session, actor, emergency)
    require_active(emergency)
    if await _count_updates(session, emergency) >= MAX_UPDATE_COUNT:
        raise EmergencyUpdateLimitError

    entry = build_timeline_entry(emergency, TimelineEntryKind.UPDATE, actor.id)
    entry.id, entry.body = request.id, request.body
    session.add(entry)
    return apply_permissions(await publish_change(session, actor.church, emergency), actor)


async def _get_or_add_recipient(
    session: Session, actor: Actor, emergency: Emergency
) -> EmergencyRecipient:
    """A leader who was not alerted joins the roster by opening the emergency."""
    recipient = await session.get(EmergencyRecipient, (emergency.id, actor.id))
    if recipient is None:
        recipient = EmergencyRecipient(emergency_id=emergency.id, membership_id=actor.id)
        session.add(recipient)
    return recipient


async def _count_updates(session: Session, emergency: Emergency) -> int:
    result = await session.exec(
        select(func.count()).where(
            EmergencyTimelineEntry.emergency_id == emergency.id,
            EmergencyTimelineEntry.kind == TimelineEntryKind.UPDATE,
        )
    )
    return result.one()
