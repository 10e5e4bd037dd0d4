"""Storing a proposal, as the leader adjusted it, against the schedule as it now is."""

from collections import Counter, defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.alerts import AlertSubject
from watchpost.models.audit import AuditAction
from watchpost.models.churches import AlertKind
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.schedule import Shift, ShiftAssignment
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.auto_fill import (
    AutoFillPublish,
    AutoFillResultRead,
    ProposedAssignment,
    SkippedAssignmentRead,
    SkipReason,
)
from watchpost.schemas.base import Topic
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_personal_alerts
from watchpost.services.audit import record_audit_entry
from watchpost.services.auto_fill.candidate_index import OpenShift, Volunteer
from watchpost.services.auto_fill.loading import load_open_shifts, load_volunteers
from watchpost.services.eligibility import ShiftProfile, find_warnings
from watchpost.services.people import build_person
from watchpost.services.schedule.slots import lock_schedule, lock_shifts
from watchpost.services.wall_time import format_day_and_time

OVERRIDABLE_REASONS = (SkipReason.WARNINGS, SkipReason.OTHER_CAMPUS, SkipReason.ALREADY_SERVING)


async def publish_assignments(
    session: Session, actor: Actor, request: AutoFillPublish
) -> AutoFillResultRead:
    members = await _lock_members(session, actor, {item.member_id for item in request.assignments})
    shifts = await _lock_open_shifts(
        session, actor, {item.shift_id for item in request.assignments}
    )
    days = [
        day
        for shift in shifts.values()
        for day in (shift.profile.first_day, shift.profile.last_day)
    ]
    volunteers = {
        volunteer.id: volunteer
        for volunteer in await load_volunteers(
            session, actor.church, members, days or [actor.church.get_today()]
        )
    }

    added_counts: Counter[UUID] = Counter()
    added_shifts = defaultdict(list)
    skipped = []
    # Overrides go first, so that a choice which conflicts with one is checked against it.
    for item in sorted(request.assignments, key=lambda item: not item.override):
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
        _add_assignment(session, actor, member, shift.profile, warnings)
        volunteer.profile.record_assignment(shift.profile)
        added_counts[item.shift_id] += 1
        added_shifts[member.id].append(shift.profile)

    if added_shifts:
        await _alert_assignees(session, actor, added_shifts)
        await emit_data_changed(session, actor.church.id, Topic.SCHEDULE)
    return AutoFillResultRead(
        assigned_count=len(request.assignments) - len(skipped), skipped=skipped
    )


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


async def _lock_open_shifts(
    session: Session, actor: Actor, shift_ids: Collection[UUID]
) -> dict[UUID, OpenShift]:
    await lock_schedule(session, actor.church.id)
    scheduled_shifts = await lock_shifts(session, actor.church.id, col(Shift.id).in_(shift_ids))
    shifts = await load_open_shifts(session, actor.church, scheduled_shifts)
    return {shift.profile.shift_id: shift for shift in shifts}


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


def _add_assignment(
    session: Session,
    actor: Actor,
    member: Membership,
    shift: ShiftProfile,
    warnings: list[AssignmentWarning],
) -> None:
    session.add(
        ShiftAssignment(shift_id=shift.shift_id, membership_id=member.id, assigned_by_id=actor.id)
    )
    if warnings:
        label = f"{member.name}: {_describe_shift(shift)}"
        record_audit_entry(
            session, actor, AuditAction.ASSIGNMENT_WARNING_OVERRIDDEN, shift.shift_id, label
        )


async def _alert_assignees(
    session: Session, actor: Actor, added_shifts: Mapping[UUID, Sequence[ShiftProfile]]
) -> None:
    contents = {
        membership_id: _build_alert(shifts)
        for membership_id, shifts in added_shifts.items()
        if membership_id != actor.id
    }
    await create_personal_alerts(session, actor.church, contents)


def _build_alert(shifts: Sequence[ShiftProfile]) -> AlertContent:
    description = _describe_shift(min(shifts, key=lambda shift: shift.starts_at))
    if len(shifts) == 1:
        title, body = "You have a new shift", f"{description}. Please accept or decline."
    else:
        title = f"You have {len(shifts)} new shifts"
        body = f"The first is {description}. Please accept or decline each one."
    return AlertContent(
        kind=AlertKind.SCHEDULE,
        title=title,
        body=body,
        subject=AlertSubject.SCHEDULE,
        subject_id=None,
    )


def _describe_shift(shift: ShiftProfile) -> str:
    return f"{shift.role_name} on {format_day_and_time(shift.starts_at)}"
