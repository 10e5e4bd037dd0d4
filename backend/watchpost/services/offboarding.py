"""Ending and restoring a membership."""

from uuid import UUID

from sqlmodel import col, delete, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.audit import AuditAction
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.schemas.members import MemberRead
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.invites import clear_invite_code, send_invite
from watchpost.services.members import (
    MemberStatusError,
    emit_member_changed,
    lock_member,
    read_member,
    require_other_admin,
)
from watchpost.services.records import acquire_lock


async def deactivate_member(session: Session, actor: Actor, member_id: UUID) -> MemberRead:
    membership = await lock_member(session, actor, member_id)
    if membership.status != MembershipStatus.DEACTIVATED:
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
    await require_other_admin(session, membership)
    clear_invite_code(membership)
    membership.status = MembershipStatus.DEACTIVATED
    future_shift_ids = select(Shift.id).join(Event).where(Event.starts_at > get_now())
    await session.exec(
        delete(ShiftAssignment).where(
            col(ShiftAssignment.membership_id) == membership.id,
            col(ShiftAssignment.shift_id).in_(future_shift_ids),
        )
    )
    record_audit_entry(session, actor, action, membership.id, membership.name)
    await emit_member_changed(session, membership)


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
