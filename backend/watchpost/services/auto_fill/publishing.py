"""Storing a proposal, as the leader adjusted it, against the schedule as it now is."""

import asyncio
from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlmodel import col, insert, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.churches import Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.schedule import Shift, ShiftAssignment
from watchpost.schemas.auto_fill import (
    AutoFillPublish,
    AutoFillResultRead,
    ProposedAssignment,
    SkippedAssignmentRead,
    SkipReason,
)
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.services.actor import Actor
from watchpost.services.auto_fill.candidate_index import OpenShift, Volunteer
from watchpost.services.auto_fill.loading import load_open_shifts, load_volunteers
from watchpost.services.eligibility import find_warnings
from watchpost.services.people import build_person
from watchpost.services.schedule.assignments import audit_override
from watchpost.services.schedule.notifications import ChangeBatch, ChangeKind
from watchpost.services.schedule.slots import ScheduledShift, lock_schedule, lock_shifts

OVERRIDABLE_REASONS = (SkipReason.WARNINGS, SkipReason.OTHER_CAMPUS, SkipReason.ALREADY_SERVING)
# The driver sends a batch without yielding to the event loop.
INSERT_BATCH_SIZE = 250


@dataclass(frozen=True)
class CheckedAssignment:
    shift_id: UUID
    member: Membership
    has_warnings: bool


async def publish_assignments(
    session: Session, actor: Actor, request: AutoFillPublish
) -> AutoFillResultRead:
    church = actor.church
    members = await _lock_members(session, actor, {item.member_id for item in request.assignments})
    await lock_schedule(session, church.id)
    shift_ids = {item.shift_id for item in request.assignments}
    locked_shifts = await lock_shifts(session, church.id, col(Shift.id).in_(shift_ids))
    scheduled_shifts = {scheduled.shift.id: scheduled for scheduled in locked_shifts}
    open_shifts = await load_open_shifts(session, church, locked_shifts)
    shifts = {shift.profile.shift_id: shift for shift in open_shifts}
    volunteers = await _load_volunteers_by_id(session, church, members, open_shifts)

    checked, skipped = await asyncio.to_thread(
        _check_assignments, request.assignments, members, volunteers, shifts
    )
    changes = ChangeBatch(church, actor.id)
    rows = await asyncio.to_thread(_build_rows, actor, checked, scheduled_shifts, changes)
    for start in range(0, len(rows), INSERT_BATCH_SIZE):
        await session.exec(insert(ShiftAssignment), params=rows[start : start + INSERT_BATCH_SIZE])
    for item in checked:
        if item.has_warnings:
            shift, event = scheduled_shifts[item.shift_id]
            audit_override(session, actor, item.member, event, shift)
    await changes.send_alerts(session)
    return AutoFillResultRead(
        assigned_count=len(request.assignments) - len(skipped), skipped=skipped
    )


def _check_assignments(
    items: Sequence[ProposedAssignment],
    members: Mapping[UUID, Membership],
    volunteers: Mapping[UUID, Volunteer],
    shifts: Mapping[UUID, OpenShift],
) -> tuple[list[CheckedAssignment], list[SkippedAssignmentRead]]:
    """Split `items` into those to store and those to skip. One that exists is in neither list."""
    added_counts: Counter[UUID] = Counter()
    checked, skipped = [], []
    # Overrides go first, so that a choice which conflicts with one is checked against it.
    for item in sorted(items, key=lambda item: not item.override):
        member, volunteer = members[item.member_id], volunteers[item.member_id]
        if item.shift_id in volunteer.profile.shifts:
            continue
        shift = shifts.get(item.shift_id)
        if shift is None:
            skipped.append(_build_skipped(item, member, SkipReason.SHIFT_REMOVED, []))
            continue
        warnings = find_warnings(volunteer.profile, shift.profile)
        reason = _find_blocking_reason(shift, member, added_counts[item.shift_id])
        if reason is None and not item.override:
            reason = SkipReason.WARNINGS if warnings else _find_rule_reason(shift, volunteer)
        if reason:
            skipped.append(_build_skipped(item, member, reason, warnings))
            continue
        checked.append(CheckedAssignment(item.shift_id, member, has_warnings=bool(warnings)))
        volunteer.profile.record_assignment(shift.profile)
        added_counts[item.shift_id] += 1
    return checked, skipped


async def _lock_members(
    session: Session, actor: Actor, membership_ids: set[UUID]
) -> dict[UUID, Membership]:
    memberships = await session.exec(
        select(Membership)
        .where(col(Membership.id).in_(membership_ids), Membership.church_id == actor.church.id)
        .order_by(col(Membership.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    members = {membership.id: membership for membership in memberships}
    if missing_ids := membership_ids - members.keys():
        raise NotFoundError(f"Membership {min(missing_ids)} does not exist.")
    return members


async def _load_volunteers_by_id(
    session: Session, church: Church, membership_ids: Collection[UUID], shifts: Sequence[OpenShift]
) -> dict[UUID, Volunteer]:
    days = [day for shift in shifts for day in (shift.profile.first_day, shift.profile.last_day)]
    volunteers = await load_volunteers(
        session, church, membership_ids, days or [church.get_today()]
    )
    return {volunteer.id: volunteer for volunteer in volunteers}


def _find_blocking_reason(
    shift: OpenShift, member: Membership, added_count: int
) -> SkipReason | None:
    """Find a reason that `override` does not lift."""
    if shift.profile.starts_at <= get_now():
        return SkipReason.EVENT_STARTED
    if member.status == MembershipStatus.DEACTIVATED:
        return SkipReason.MEMBER_DEACTIVATED
    if member.id in shift.declined_ids:
        return SkipReason.DECLINED
    if added_count >= shift.open_count:
        return SkipReason.NO_OPEN_SLOT
    return None


def _find_rule_reason(shift: OpenShift, volunteer: Volunteer) -> SkipReason | None:
    """Check the rules that auto-fill has beyond the warnings."""
    if shift.campus_id not in volunteer.campus_ids:
        return SkipReason.OTHER_CAMPUS
    if volunteer.profile.serves_on_day_of(shift.profile):
        return SkipReason.ALREADY_SERVING
    return None


def _build_skipped(
    item: ProposedAssignment,
    member: Membership,
    reason: SkipReason,
    warnings: list[AssignmentWarning],
) -> SkippedAssignmentRead:
    return SkippedAssignmentRead(
        shift_id=item.shift_id,
        person=build_person(member),
        reason=reason,
        warnings=warnings,
        can_override=reason in OVERRIDABLE_REASONS,
    )


def _build_rows(
    actor: Actor,
    items: Sequence[CheckedAssignment],
    scheduled_shifts: Mapping[UUID, ScheduledShift],
    changes: ChangeBatch,
) -> list[dict[str, Any]]:
    """Build the column values of each new `ShiftAssignment`, and add it to `changes`."""
    rows = []
    for item in items:
        shift, event = scheduled_shifts[item.shift_id]
        assignment = ShiftAssignment(
            shift_id=shift.id, membership_id=item.member.id, assigned_by_id=actor.id
        )
        changes.add_change(
            ChangeKind.ADDED, event, shift, [assignment], "Please accept or decline."
        )
        rows.append(assignment.model_dump())
    return rows
