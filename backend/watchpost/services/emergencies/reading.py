"""An emergency as the app shows it, in responses and in socket events."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.churches import Campus, Church
from watchpost.models.emergencies import (
    Emergency,
    EmergencyRecipient,
    EmergencyResponse,
    EmergencyTimelineEntry,
)
from watchpost.models.members import LEADER_ROLES, Membership, MembershipStatus
from watchpost.models.users import DeviceSession
from watchpost.realtime.emit import emit_to_devices
from watchpost.schemas.accolades import AccoladeStatus
from watchpost.schemas.emergencies import (
    EmergencyChanged,
    EmergencyRead,
    EmergencyRecipientRead,
    EmergencyTimelineEntryRead,
)
from watchpost.schemas.members import PersonRead
from watchpost.services.actor import Actor
from watchpost.services.emergencies.access import get_emergency, is_participant
from watchpost.services.emergencies.wording import build_incident_draft
from watchpost.services.held_accolades import load_held_accolades
from watchpost.services.people import build_person, build_photo_url

RESPONSE_ORDER = [EmergencyResponse.RESPONDING, EmergencyResponse.ACKNOWLEDGED, None]


async def read_emergency(session: Session, actor: Actor, emergency_id: UUID) -> EmergencyRead:
    return await describe_emergency(
        session, actor, await get_emergency(session, actor, emergency_id)
    )


async def list_active_emergencies(session: Session, actor: Actor) -> list[EmergencyRead]:
    """List those that the actor raised or received: real ones before drills, newest first."""
    emergencies = await session.exec(
        select(Emergency)
        .where(
            Emergency.church_id == actor.church.id,
            col(Emergency.ended_at).is_(None),
            is_participant(actor),
        )
        .order_by(col(Emergency.is_drill), col(Emergency.created_at).desc())
    )
    snapshots = await _load_snapshots(session, actor.church, emergencies.all())
    return [apply_permissions(snapshot, actor) for snapshot in snapshots]


async def describe_emergency(session: Session, actor: Actor, emergency: Emergency) -> EmergencyRead:
    [snapshot] = await _load_snapshots(session, actor.church, [emergency])
    return apply_permissions(snapshot, actor)


async def publish_change(session: Session, church: Church, emergency: Emergency) -> EmergencyRead:
    """Send the locked emergency to its participants, and return it with no permission set.

    Call it before `create_alerts`, so that the emergency is the first event to reach open apps.
    """
    [snapshot] = await _load_snapshots(session, church, [emergency])
    snapshot.revision = emergency.revision = emergency.revision + 1
    emergency.published_seen_count = snapshot.seen_count
    devices = await session.exec(
        select(DeviceSession.id, Membership.id, Membership.role)
        .join(Membership, col(Membership.user_id) == DeviceSession.user_id)
        .where(
            col(Membership.id).in_(get_participant_ids(snapshot)),
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    device_ids_by_view = defaultdict(list)
    for device_id, membership_id, role in devices:
        view_key = (membership_id == emergency.created_by_id, role in LEADER_ROLES)
        device_ids_by_view[view_key].append(device_id)
    for (is_sender, is_leader), device_ids in sorted(device_ids_by_view.items()):
        view = _set_permissions(snapshot, is_sender=is_sender, is_leader=is_leader)
        emit_to_devices(session, device_ids, EmergencyChanged(emergency=view))
    return snapshot


def get_participant_ids(snapshot: EmergencyRead) -> set[UUID]:
    return {snapshot.raised_by.id, *(recipient.person.id for recipient in snapshot.recipients)}


def apply_permissions(snapshot: EmergencyRead, actor: Actor) -> EmergencyRead:
    is_sender = snapshot.raised_by.id == actor.id
    return _set_permissions(snapshot, is_sender=is_sender, is_leader=actor.is_leader)


def _set_permissions(snapshot: EmergencyRead, *, is_sender: bool, is_leader: bool) -> EmergencyRead:
    is_active = snapshot.ended_at is None
    return snapshot.model_copy(
        update={
            "can_respond": is_active and not is_sender,
            "can_end": is_active and (is_sender or is_leader),
        }
    )


async def _load_snapshots(
    session: Session, church: Church, emergencies: Sequence[Emergency]
) -> list[EmergencyRead]:
    if not emergencies:
        return []
    emergency_ids = [emergency.id for emergency in emergencies]
    rosters = await _load_rosters(session, church, emergency_ids)
    timelines = await _load_timelines(session, church, emergency_ids)
    rows = await session.exec(
        select(Emergency.id, Campus, Membership)
        .join(Campus, col(Campus.id) == Emergency.campus_id)
        .join(Membership, col(Membership.id) == Emergency.created_by_id)
        .where(col(Emergency.id).in_(emergency_ids))
    )
    origins = {emergency_id: (campus, sender) for emergency_id, campus, sender in rows}
    snapshots = []
    for emergency in emergencies:
        campus, sender = origins[emergency.id]
        roster, timeline = rosters[emergency.id], timelines[emergency.id]
        snapshots.append(
            EmergencyRead(
                id=emergency.id,
                revision=emergency.revision,
                type=emergency.type,
                status=emergency.status,
                is_drill=emergency.is_drill,
                location=emergency.location,
                campus_id=campus.id,
                campus_name=campus.name,
                campus_address=campus.address,
                emergency_number=church.emergency_number,
                raised_by=build_person(sender),
                raised_at=church.to_local(emergency.created_at),
                escalated_at=church.to_optional_local(emergency.escalated_at),
                ended_at=church.to_optional_local(emergency.ended_at),
                seen_count=sum(recipient.seen_at is not None for recipient in roster),
                recipients=sorted(roster, key=_rank_recipient),
                timeline=timeline,
                incident_draft=(
                    build_incident_draft(church, emergency, timeline)
                    if emergency.ended_at
                    else None
                ),
                can_respond=False,
                can_end=False,
            )
        )
    return snapshots


def _rank_recipient(recipient: EmergencyRecipientRead) -> tuple[int, bool, str]:
    return RESPONSE_ORDER.index(recipient.response), not recipient.seen_at, recipient.person.name


async def _load_rosters(
    session: Session, church: Church, emergency_ids: Sequence[UUID]
) -> defaultdict[UUID, list[EmergencyRecipientRead]]:
    result = await session.exec(
        select(EmergencyRecipient, Membership.name, Membership.photo_id)
        .join(Membership)
        .where(col(EmergencyRecipient.emergency_id).in_(emergency_ids))
    )
    rows = result.all()
    accolades = await load_held_accolades(
        session, church, {recipient.membership_id for recipient, _, _ in rows}
    )
    rosters = defaultdict(list)
    for recipient, name, photo_id in rows:
        rosters[recipient.emergency_id].append(
            EmergencyRecipientRead(
                person=PersonRead(
                    id=recipient.membership_id, name=name, photo_url=build_photo_url(photo_id)
                ),
                role_name=recipient.role_name,
                accolade_names=[
                    accolade.name
                    for accolade in accolades[recipient.membership_id]
                    if accolade.status != AccoladeStatus.EXPIRED
                ],
                seen_at=church.to_optional_local(recipient.seen_at),
                response=recipient.response,
            )
        )
    return rosters


async def _load_timelines(
    session: Session, church: Church, emergency_ids: Sequence[UUID]
) -> defaultdict[UUID, list[EmergencyTimelineEntryRead]]:
    rows = await session.exec(
        select(EmergencyTimelineEntry, Membership)
        .outerjoin(Membership, col(Membership.id) == EmergencyTimelineEntry.created_by_id)
        .where(col(EmergencyTimelineEntry.emergency_id).in_(emergency_ids))
        .order_by(col(EmergencyTimelineEntry.created_at), col(EmergencyTimelineEntry.id))
    )
    timelines = defaultdict(list)
    for entry, author in rows:
        timelines[entry.emergency_id].append(
            EmergencyTimelineEntryRead(
                id=entry.id,
                kind=entry.kind,
                author=build_person(author) if author else None,
                body=entry.body,
                created_at=church.to_local(entry.created_at),
            )
        )
    return timelines
