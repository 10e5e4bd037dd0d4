"""Ending and restoring a membership."""

from uuid import UUID

from sqlmodel import select

from watchpost.database import Session
from watchpost.models.alerts import AlertSubject
from watchpost.models.audit import AuditAction
from watchpost.models.churches import AlertKind
from watchpost.models.members import Membership, MembershipStatus
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.members import MemberRead
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts
from watchpost.services.audit import record_audit_entry
from watchpost.services.calendar_feed import revoke_calendar_feed
from watchpost.services.chat.channel_members import leave_all_channels
from watchpost.services.invites import clear_invite_code, send_invite
from watchpost.services.members import (
    MemberStatusError,
    emit_member_changed,
    lock_member,
    read_member,
    require_other_admin,
)
from watchpost.services.people import list_active_member_ids
from watchpost.services.records import acquire_lock
from watchpost.services.schedule.release import release_future_assignments
from watchpost.services.schedule.slots import ScheduledShift, count_slots, load_assignments
from watchpost.services.tasks import unassign_open_tasks
from watchpost.services.wall_time import format_day_and_time

MAX_NAMED_SLOT_COUNT = 5


async def deactivate_member(session: Session, actor: Actor, member_id: UUID) -> MemberRead:
    membership = await lock_member(session, actor, member_id)
    if membership.status != MembershipStatus.DEACTIVATED:
        await require_other_admin(session, membership)
        await end_membership(session, actor, membership, AuditAction.MEMBER_DEACTIVATED)
    return await read_member(session, actor, member_id)


async def cancel_invite(session: Session, actor: Actor, member_id: UUID) -> None:
    membership = await lock_member(session, actor, member_id)
    if membership.status != MembershipStatus.INVITED:
        raise MemberStatusError("Only an invited membership has an invite to cancel.")
    await end_membership(session, actor, membership, AuditAction.INVITE_CANCELLED)
    if membership.user_id is None:
        membership.email = None


async def reactivate_member(session: Session, actor: Actor, member_id: UUID) -> MemberRead:
    """Restore access. Someone who never joined, or is in another church, is invited again."""
    membership = await lock_member(session, actor, member_id)
    if membership.email is None:
        raise MemberStatusError("The membership has no email; create a new invite.")
    if membership.status == MembershipStatus.DEACTIVATED:
        if await _can_resume(session, membership):
            membership.status = MembershipStatus.ACTIVE
            await emit_member_changed(session, membership)
        else:
            await send_invite(session, actor, membership)
        record_audit_entry(
            session, actor, AuditAction.MEMBER_REACTIVATED, membership.id, membership.name
        )
    return await read_member(session, actor, member_id)


async def end_membership(
    session: Session, actor: Actor, membership: Membership, action: AuditAction
) -> None:
    """End access and release the member's work. Lock the roster and `membership` first."""
    clear_invite_code(membership)
    membership.status = MembershipStatus.DEACTIVATED
    released_shifts = await release_future_assignments(session, membership)
    await unassign_open_tasks(session, membership)
    await leave_all_channels(session, membership)
    await revoke_calendar_feed(session, membership)
    await _alert_leaders_of_reopened_slots(session, actor, membership, released_shifts)
    record_audit_entry(session, actor, action, membership.id, membership.name)
    await emit_member_changed(session, membership)


async def _alert_leaders_of_reopened_slots(
    session: Session, actor: Actor, membership: Membership, released_shifts: list[ScheduledShift]
) -> None:
    assignments = await load_assignments(session, [shift.id for shift, _ in released_shifts])
    descriptions = [
        f"{shift.role_name}, {format_day_and_time(actor.church.to_local(event.starts_at))}"
        for shift, event in released_shifts
        if count_slots(shift, assignments[shift.id]).open_count > 0
    ]
    if not descriptions:
        return
    slot_count = len(descriptions)
    if slot_count > MAX_NAMED_SLOT_COUNT:
        descriptions[MAX_NAMED_SLOT_COUNT:] = [f"and {slot_count - MAX_NAMED_SLOT_COUNT} more"]
    content = AlertContent(
        kind=AlertKind.SCHEDULE,
        title="1 slot reopened" if slot_count == 1 else f"{slot_count} slots reopened",
        body=f"{membership.name} is no longer on the team. Open again: {'; '.join(descriptions)}.",
        subject=AlertSubject.SCHEDULE,
        subject_id=None,
    )
    leader_ids = await list_active_member_ids(session, actor.church.id, leaders_only=True)
    await create_alerts(session, actor.church, set(leader_ids) - {actor.id}, content)


async def _can_resume(session: Session, membership: Membership) -> bool:
    if membership.user_id is None:
        return False
    await acquire_lock(session, f"user:{membership.user_id}")
    active_ids = await session.exec(
        select(Membership.id).where(
            Membership.user_id == membership.user_id, Membership.status == MembershipStatus.ACTIVE
        )
    )
    return active_ids.first() is None
