"""An emergency with its viewer's permissions, in responses and in socket events."""

import asyncio
from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.emergencies import Emergency
from watchpost.models.members import LEADER_ROLES, Membership, MembershipStatus
from watchpost.models.users import DeviceSession
from watchpost.schemas.emergencies import EmergencyChanged, EmergencyRead
from watchpost.services.actor import Actor
from watchpost.services.emergencies.access import get_emergency, match_own_emergencies
from watchpost.services.emergencies.snapshots import load_snapshots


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
            match_own_emergencies(actor),
        )
        .order_by(col(Emergency.is_drill), col(Emergency.created_at).desc())
    )
    snapshots = await load_snapshots(session, actor.church, emergencies.all())
    return [apply_permissions(snapshot, actor) for snapshot in snapshots]


async def describe_emergency(session: Session, actor: Actor, emergency: Emergency) -> EmergencyRead:
    [snapshot] = await load_snapshots(session, actor.church, [emergency])
    return apply_permissions(snapshot, actor)


async def publish_change(session: Session, church: Church, emergency: Emergency) -> EmergencyRead:
    """Publish the next revision of the locked emergency, and return it with no permission set."""
    [snapshot] = await load_snapshots(session, church, [emergency])
    snapshot.revision = emergency.revision = emergency.revision + 1
    emergency.published_seen_count = snapshot.seen_count
    await publish_snapshot(session, snapshot)
    return snapshot


async def publish_snapshot(session: Session, snapshot: EmergencyRead) -> None:
    """Send `snapshot` to its participants after the commit, each with their own permissions.

    Call it before `create_alerts`, so that the emergency is the first event to reach open apps.
    """
    participant_ids = list(get_participant_ids(snapshot))
    devices = await session.exec(
        select(DeviceSession.id, Membership.id, Membership.role)
        .join(Membership, col(Membership.user_id) == DeviceSession.user_id)
        .where(
            Membership.id == any_(literal(participant_ids, ARRAY(Uuid))),
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    device_ids_by_view = defaultdict(list)
    for device_id, membership_id, role in devices:
        view_key = (membership_id == snapshot.raised_by.id, role in LEADER_ROLES)
        device_ids_by_view[view_key].append(device_id)

    async def publish_view(is_sender: bool, is_leader: bool) -> None:
        view = _set_permissions(snapshot, is_sender=is_sender, is_leader=is_leader)
        await session.runtime.socket_publisher.publish_event(
            device_ids_by_view[is_sender, is_leader], EmergencyChanged(emergency=view)
        )

    async def publish_views() -> None:
        # Concurrently, or the push delivery would run between one view and the next.
        await asyncio.gather(*(publish_view(*view_key) for view_key in device_ids_by_view))

    session.call_after_commit(publish_views)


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
