"""Taking a departing member off the schedule."""

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, delete, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.members import Membership
from watchpost.models.schedule import Event, RotationMember, Shift, ShiftAssignment
from watchpost.services.schedule.notifications import emit_schedule_changed
from watchpost.services.schedule.slots import (
    IS_UNDECLINED,
    ScheduledShift,
    load_shifts,
    lock_schedule,
    lock_shifts,
)


async def list_future_shifts(session: Session, membership: Membership) -> list[ScheduledShift]:
    """List the shifts that `release_future_assignments` would reopen."""
    return await load_shifts(session, membership.church_id, _match_future_shifts(membership))


async def release_future_assignments(
    session: Session, membership: Membership
) -> list[ScheduledShift]:
    """Remove the member from rotations and from shifts that have not started.

    Returns the reopened shifts, earliest first, and sends no alert. The caller must hold the
    row lock of `membership`.
    """
    await lock_schedule(session, membership.church_id)
    shifts = await lock_shifts(session, membership.church_id, _match_future_shifts(membership))
    future_shift_ids = select(Shift.id).join(Event).where(Event.starts_at > get_now())
    await session.exec(
        delete(ShiftAssignment).where(
            col(ShiftAssignment.membership_id) == membership.id,
            col(ShiftAssignment.shift_id).in_(future_shift_ids),
        )
    )
    await session.exec(
        delete(RotationMember).where(col(RotationMember.membership_id) == membership.id)
    )
    await emit_schedule_changed(session, membership.church_id)
    return shifts


def _match_future_shifts(membership: Membership) -> ColumnElement[bool]:
    shift_ids = select(ShiftAssignment.shift_id).where(
        ShiftAssignment.membership_id == membership.id, IS_UNDECLINED
    )
    return and_(col(Shift.id).in_(shift_ids), col(Event.starts_at) > get_now())
