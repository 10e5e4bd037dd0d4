"""Putting people on a shift, and their answers."""

from collections.abc import Iterable
from uuid import UUID

from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.audit import AuditAction
from watchpost.models.churches import Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.schedule import AssignmentState, Event, Shift, ShiftAssignment
from watchpost.schemas.eligibility import (
    AssignmentWarning,
    ExpiredAccoladeWarning,
    MissingAccoladeWarning,
    OverlappingShiftWarning,
)
from watchpost.schemas.shifts import AssignmentCreate
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts
from watchpost.services.audit import record_audit_entry
from watchpost.services.eligibility import (
    build_shift_profile,
    find_warnings,
    load_person_profiles,
    load_required_accolades,
)
from watchpost.services.own_membership import lock_own_membership
from watchpost.services.people import list_active_member_ids
from watchpost.services.records import get_record
from watchpost.services.schedule.notifications import (
    ChangeBatch,
    ChangeKind,
    build_schedule_alert,
    describe_shift,
    emit_schedule_changed,
    mark_request_to_serve_read,
)
from watchpost.services.schedule.slots import (
    ShiftFullError,
    count_slots,
    get_shift,
    load_assignments,
    require_not_ended,
)


class AssignmentWarningError(ApiError):
    status_code = 409
    code = "assignment_warning"
    default_message = "The member has warnings for this shift; set override to assign them."


class NotQualifiedError(ApiError):
    status_code = 409
    code = "not_qualified"
    default_message = "The caller lacks a required accolade, or it expires before the event."


class ShiftOverlapError(ApiError):
    status_code = 409
    code = "shift_overlap"
    default_message = "The caller has another shift at this time."


class NotAssignedError(ApiError):
    status_code = 409
    code = "not_assigned"
    default_message = "The caller is not assigned to the shift."


async def assign_member(
    session: Session, actor: Actor, shift_id: UUID, request: AssignmentCreate
) -> None:
    member = await _lock_teammate(session, actor, request.member_id)
    shift, event, assignments = await _lock_assignments(session, actor, shift_id)
    previous = assignments.get(member.id)
    if previous and previous.state != AssignmentState.DECLINED:
        return
    _require_capacity(shift, event, assignments.values())
    if warnings := await _load_warnings(session, actor.church, event, shift, member.id):
        if not request.override:
            kinds = ", ".join(warning.kind for warning in warnings)
            raise AssignmentWarningError(f"Set override to assign despite: {kinds}.")
        audit_override(session, actor, member, event, shift)

    assignment = ShiftAssignment(
        shift_id=shift.id, membership_id=member.id, assigned_by_id=actor.id
    )
    await replace_assignment(session, previous, assignment)
    changes = ChangeBatch(actor.church, actor.id)
    changes.add_change(ChangeKind.ADDED, event, shift, [assignment], "Please accept or decline.")
    await changes.send_alerts(session)


async def unassign_member(session: Session, actor: Actor, shift_id: UUID, member_id: UUID) -> None:
    shift, event, assignments = await _lock_assignments(session, actor, shift_id)
    if assignment := assignments.get(member_id):
        require_not_ended(event)
        await session.delete(assignment)
        changes = ChangeBatch(actor.church, actor.id)
        changes.add_change(ChangeKind.REMOVED, event, shift, [assignment])
        await changes.send_alerts(session)


async def accept_shift(session: Session, actor: Actor, shift_id: UUID) -> None:
    """Accept the actor's assignment or, without an unanswered one, take a slot."""
    await lock_own_membership(session, actor)
    shift, event, assignments = await _lock_assignments(session, actor, shift_id)
    previous = assignments.get(actor.id)
    if previous and previous.state == AssignmentState.ACCEPTED:
        return
    _require_capacity(shift, event, assignments.values())
    if previous and previous.state == AssignmentState.ASSIGNED:
        previous.state = AssignmentState.ACCEPTED
        await mark_request_to_serve_read(session, actor, event)
    else:
        warnings = await _load_warnings(session, actor.church, event, shift, actor.id)
        if error := find_sign_up_error(warnings):
            raise error
        assignment = ShiftAssignment(
            shift_id=shift.id, membership_id=actor.id, state=AssignmentState.ACCEPTED
        )
        await replace_assignment(session, previous, assignment)
    await emit_schedule_changed(session, actor.church.id)


async def decline_shift(session: Session, actor: Actor, shift_id: UUID) -> None:
    shift, event, assignments = await _lock_assignments(session, actor, shift_id)
    assignment = assignments.get(actor.id)
    if assignment is None:
        raise NotAssignedError
    if assignment.state == AssignmentState.DECLINED:
        return
    require_not_ended(event)
    assignment.state = AssignmentState.DECLINED
    await mark_request_to_serve_read(session, actor, event)

    recipient_ids = await find_responsible_leader_ids(session, event, assignment)
    recipient_ids.update(
        other.membership_id
        for other in assignments.values()
        if other.state != AssignmentState.DECLINED
    )
    content = build_schedule_alert(
        f"{actor.membership.name} can’t serve",
        f"{describe_shift(actor.church, event, shift)}.",
        event.id,
    )
    await create_alerts(session, actor.church, recipient_ids, content)
    await emit_schedule_changed(session, actor.church.id)


def find_sign_up_error(warnings: list[AssignmentWarning]) -> ApiError | None:
    """Return why a member cannot take a slot. Their own availability is theirs to waive."""
    if any(isinstance(item, MissingAccoladeWarning | ExpiredAccoladeWarning) for item in warnings):
        return NotQualifiedError()
    if any(isinstance(item, OverlappingShiftWarning) for item in warnings):
        return ShiftOverlapError()
    return None


async def replace_assignment(
    session: Session, declined: ShiftAssignment | None, assignment: ShiftAssignment
) -> None:
    """Add `assignment` in place of the same member's `declined` row, if there is one."""
    # Deleting the declined row also deletes its check-in and substitution request.
    if declined:
        await session.delete(declined)
        await session.flush()
    session.add(assignment)


async def find_responsible_leader_ids(
    session: Session, event: Event, assignment: ShiftAssignment
) -> set[UUID]:
    """Find the assigning leader, or else the campus's leaders, or else the church's.

    The assignment's own member never counts, so a leader's drop-out reaches another leader.
    """
    leader_ids = set(await list_active_member_ids(session, event.church_id, leaders_only=True))
    leader_ids.discard(assignment.membership_id)
    if assignment.assigned_by_id in leader_ids:
        return {assignment.assigned_by_id}
    campus_member_ids = await list_active_member_ids(
        session, event.church_id, campus_id=event.campus_id
    )
    return leader_ids.intersection(campus_member_ids) or leader_ids


def audit_override(
    session: Session, actor: Actor, member: Membership, event: Event, shift: Shift
) -> None:
    label = f"{member.name}: {describe_shift(actor.church, event, shift)}"
    record_audit_entry(session, actor, AuditAction.ASSIGNMENT_WARNING_OVERRIDDEN, member.id, label)


async def _lock_teammate(session: Session, actor: Actor, member_id: UUID) -> Membership:
    """Hold off a deactivation of the member, and their assignment to an overlapping shift."""
    member = await get_record(session, actor, Membership, member_id, lock=True)
    if member.status == MembershipStatus.DEACTIVATED:
        raise NotFoundError(f"Membership {member_id} is deactivated.")
    return member


async def _lock_assignments(
    session: Session, actor: Actor, shift_id: UUID
) -> tuple[Shift, Event, dict[UUID, ShiftAssignment]]:
    """Lock the shift, and load its assignments by membership id."""
    shift, event = await get_shift(session, actor, shift_id, lock=True)
    assignments = (await load_assignments(session, [shift.id]))[shift.id]
    return shift, event, {assignment.membership_id: assignment for assignment in assignments}


def _require_capacity(shift: Shift, event: Event, assignments: Iterable[ShiftAssignment]) -> None:
    require_not_ended(event)
    if count_slots(shift, assignments).is_full:
        raise ShiftFullError


async def _load_warnings(
    session: Session, church: Church, event: Event, shift: Shift, member_id: UUID
) -> list[AssignmentWarning]:
    required_accolades = await load_required_accolades(session, [shift.id])
    profile = build_shift_profile(church, event, shift, required_accolades[shift.id])
    people = await load_person_profiles(
        session, church, [member_id], profile.first_day, profile.last_day
    )
    return find_warnings(people[member_id], profile)
