"""Socket events for services.

Recipients are read from the database when the event is emitted, so a sign-out, a deactivation
or a role change applies at once to sockets on every process. Events go out after the commit.
"""

from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.members import LEADER_ROLES, Membership, MembershipStatus
from watchpost.models.users import DeviceSession
from watchpost.schemas.base import ServerEvent, Topic
from watchpost.schemas.realtime import DataChanged, SessionChanged

_ACTIVE_DEVICES_STATEMENT = (
    select(DeviceSession.id)
    .join(Membership, col(Membership.user_id) == DeviceSession.user_id)
    .where(Membership.status == MembershipStatus.ACTIVE)
)


def emit_to_devices(
    session: Session, device_session_ids: Collection[UUID], event: ServerEvent
) -> None:
    publisher = session.runtime.socket_publisher
    session.call_after_commit(partial(publisher.publish_event, device_session_ids, event))


async def emit_to_members(
    session: Session, event: ServerEvent, *membership_conditions: ColumnElement[bool]
) -> None:
    """Emit to every device of the active memberships that match `membership_conditions`."""
    if not membership_conditions:
        raise ValueError("membership_conditions must not be empty")
    device_session_ids = await session.exec(_ACTIVE_DEVICES_STATEMENT.where(*membership_conditions))
    emit_to_devices(session, device_session_ids.all(), event)


async def emit_data_changed(session: Session, church_id: UUID, *topics: Topic) -> None:
    """Make every open app of the church refetch `topics`. The event carries no data."""
    event = DataChanged(topics=list(topics))
    await emit_to_members(session, event, col(Membership.church_id) == church_id)


async def emit_leader_data_changed(session: Session, church_id: UUID, *topics: Topic) -> None:
    """Make the open apps of the church's leaders and admins refetch `topics`."""
    await emit_to_members(
        session,
        DataChanged(topics=list(topics)),
        col(Membership.church_id) == church_id,
        col(Membership.role).in_(LEADER_ROLES),
    )


async def emit_own_data_changed(session: Session, membership_id: UUID, *topics: Topic) -> None:
    """Make the open apps of one membership refetch `topics`."""
    event = DataChanged(topics=list(topics))
    await emit_to_members(session, event, col(Membership.id) == membership_id)


async def emit_session_changed(session: Session, user_id: UUID) -> None:
    device_session_ids = await session.exec(
        select(DeviceSession.id).where(DeviceSession.user_id == user_id)
    )
    emit_to_devices(session, device_session_ids.all(), SessionChanged())
