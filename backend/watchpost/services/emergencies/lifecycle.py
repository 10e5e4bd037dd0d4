"""Raising and ending an emergency."""

from uuid import UUID

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.churches import AlertKind, Campus
from watchpost.models.emergencies import Emergency, EmergencyStatus, TimelineEntryKind
from watchpost.schemas.emergencies import EmergencyCreate, EmergencyEnd, EmergencyRead
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts
from watchpost.services.emergencies.access import get_emergency
from watchpost.services.emergencies.audience import add_recipients, load_audience
from watchpost.services.emergencies.reading import (
    apply_permissions,
    describe_emergency,
    get_participant_ids,
    publish_change,
    publish_snapshot,
)
from watchpost.services.emergencies.snapshots import (
    build_snapshot,
    build_timeline_entry_read,
    load_rosters,
)
from watchpost.services.emergencies.timeline import build_timeline_entry
from watchpost.services.emergencies.wording import build_alert
from watchpost.services.records import find_retried_create, get_record


class EmergencyAlertsOffError(ApiError):
    status_code = 409
    code = "emergency_alerts_off"
    default_message = "The church's alertKinds does not include emergency."


class PushRelayMissingError(ApiError):
    status_code = 409
    code = "push_relay_missing"
    default_message = "The server has no PUSH_RELAY_URL, so a locked phone would not be alerted."


async def raise_emergency(
    session: Session, actor: Actor, request: EmergencyCreate
) -> EmergencyRead:
    if retried_emergency := await find_retried_create(session, actor, Emergency, request.id):
        return await describe_emergency(session, actor, retried_emergency)
    if request.is_drill:
        actor.require_leader()
    # An archived campus is accepted: a call for help is not refused over a stale campus list.
    campus = await get_record(session, actor, Campus, request.campus_id)
    if AlertKind.EMERGENCY not in actor.church.alert_kinds:
        raise EmergencyAlertsOffError
    if session.runtime.gateways.push is None:
        raise PushRelayMissingError

    church, sender = actor.church, actor.membership
    emergency = Emergency(church_id=church.id, created_by_id=sender.id, revision=1, **dict(request))
    audience = await load_audience(session, emergency)
    if sender_shift := audience.shifts.get(sender.id):
        emergency.shift_id = sender_shift.id
    session.add(emergency)
    await session.flush()
    first_entry = build_timeline_entry(emergency, TimelineEntryKind.RAISED, sender.id)
    session.add(first_entry)
    await add_recipients(session, emergency, audience, audience.initial_ids)

    # `publish_change` would read back rows that are already in memory.
    rosters = await load_rosters(session, church, [emergency.id])
    timeline = [build_timeline_entry_read(church, first_entry, sender)]
    snapshot = build_snapshot(
        church, emergency, campus, sender, roster=rosters[emergency.id], timeline=timeline
    )
    await publish_snapshot(session, snapshot)
    await create_alerts(session, church, audience.initial_ids, build_alert(snapshot))
    return apply_permissions(snapshot, actor)


async def end_emergency(
    session: Session, actor: Actor, emergency_id: UUID, request: EmergencyEnd
) -> EmergencyRead:
    """Give the all-clear or mark a false alarm. The first outcome stands."""
    emergency = await get_emergency(session, actor, emergency_id, lock=True)
    if emergency.created_by_id != actor.id:
        actor.require_leader()
    if emergency.ended_at:
        return await describe_emergency(session, actor, emergency)

    emergency.status = (
        EmergencyStatus.FALSE_ALARM if request.is_false_alarm else EmergencyStatus.RESOLVED
    )
    emergency.ended_at = get_now()
    session.add(build_timeline_entry(emergency, TimelineEntryKind(emergency.status), actor.id))
    snapshot = await publish_change(session, actor.church, emergency)
    recipient_ids = get_participant_ids(snapshot) - {actor.id}
    await create_alerts(session, actor.church, recipient_ids, build_alert(snapshot))
    return apply_permissions(snapshot, actor)
