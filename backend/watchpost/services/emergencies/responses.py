"""What participants do while an emergency is active."""

from functools import partial
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, ForbiddenError, IdConflictError
from watchpost.job_queue import start_after_commit
from watchpost.models.emergencies import (
    Emergency,
    EmergencyRecipient,
    EmergencyResponse,
    EmergencyTimelineEntry,
    TimelineEntryKind,
)
from watchpost.runtime import Runtime
from watchpost.schemas.emergencies import EmergencyRead, EmergencyUpdateCreate
from watchpost.services.actor import Actor
from watchpost.services.emergencies.access import get_emergency, require_active
from watchpost.services.emergencies.reading import (
    apply_permissions,
    describe_emergency,
    publish_change,
)
from watchpost.services.emergencies.timeline import build_timeline_entry
from watchpost.services.records import find_retried_create, get_record

MAX_UPDATE_COUNT = 200


class EmergencyUpdateLimitError(ApiError):
    status_code = 409
    code = "emergency_update_limit"
    default_message = f"An emergency can have at most {MAX_UPDATE_COUNT} updates."


async def mark_emergency_seen(session: Session, actor: Actor, emergency_id: UUID) -> None:
    """Every open app calls this at once, so it commits without the emergency's lock."""
    emergency = await get_emergency(session, actor, emergency_id)
    if emergency.ended_at or emergency.created_by_id == actor.id:
        return
    await _record_seen(session, actor, emergency)
    start_after_commit(session, partial(_publish_seen, session.runtime, actor, emergency_id))


async def respond_to_emergency(
    session: Session, actor: Actor, emergency_id: UUID, response: EmergencyResponse
) -> EmergencyRead:
    emergency = await get_emergency(session, actor, emergency_id, lock=True)
    if emergency.created_by_id == actor.id:
        raise ForbiddenError("The sender of an emergency cannot respond to it.")
    require_active(emergency)
    await _record_seen(session, actor, emergency)
    recipient = await session.get_one(EmergencyRecipient, (emergency.id, actor.id))
    if recipient.response == response:
        return await describe_emergency(session, actor, emergency)

    recipient.response = response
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


async def _record_seen(session: Session, actor: Actor, emergency: Emergency) -> None:
    """A leader who was not alerted joins the roster by opening the emergency."""
    await session.exec(
        insert(EmergencyRecipient)
        .values(emergency_id=emergency.id, membership_id=actor.id, seen_at=get_now())
        .on_conflict_do_update(
            index_elements=["emergency_id", "membership_id"],
            set_={"seen_at": get_now()},
            where=col(EmergencyRecipient.seen_at).is_(None),
        )
    )


async def _publish_seen(runtime: Runtime, actor: Actor, emergency_id: UUID) -> None:
    """Publish the roster, unless an earlier call in the same burst has already covered it."""
    async with runtime.begin_transaction() as session:
        emergency = await get_record(session, actor, Emergency, emergency_id, lock=True)
        seen_counts = await session.exec(
            select(func.count(col(EmergencyRecipient.seen_at))).where(
                EmergencyRecipient.emergency_id == emergency_id
            )
        )
        if seen_counts.one() != emergency.published_seen_count:
            await publish_change(session, actor.church, emergency)


async def _count_updates(session: Session, emergency: Emergency) -> int:
    result = await session.exec(
        select(func.count()).where(
            EmergencyTimelineEntry.emergency_id == emergency.id,
            EmergencyTimelineEntry.kind == TimelineEntryKind.UPDATE,
        )
    )
    return result.one()
