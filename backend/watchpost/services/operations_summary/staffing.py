"""The summary's rows about upcoming shifts."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.churches import AlertKind, Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.users import DeviceSession
from watchpost.schemas.operations_summary import (
    AssignmentSummary,
    OpenShiftSummary,
    UnqualifiedAssignmentSummary,
    UnreachableMemberSummary,
    UnreachableReason,
)
from watchpost.services.campuses import load_campuses
from watchpost.services.devices import build_unexpired_condition
from watchpost.services.duty import Duty, build_duty
from watchpost.services.eligibility import (
    PersonProfile,
    build_shift_profile,
    find_accolade_warnings,
    load_required_accolades,
)
from watchpost.services.held_accolades import load_held_accolades
from watchpost.services.people import build_person
from watchpost.services.schedule.slots import ScheduledShift, SlotCounts, count_slots


def count_shift_slots(
    shifts: Sequence[ScheduledShift], duties: Sequence[Duty]
) -> dict[UUID, SlotCounts]:
    assignments = defaultdict(list)
    for duty in duties:
        assignments[duty.shift.id].append(duty.assignment)
    return {shift.id: count_slots(shift, assignments[shift.id]) for shift, _ in shifts}


async def list_open_shifts(
    session: Session,
    church: Church,
    shifts: Sequence[ScheduledShift],
    slot_counts: dict[UUID, SlotCounts],
) -> list[OpenShiftSummary]:
    campus_names = {campus.id: campus.name for campus in await load_campuses(session, church.id)}
    return [
        OpenShiftSummary(
            shift_id=shift.id,
            role_name=shift.role_name,
            event_id=event.id,
            event_title=event.title,
            campus_name=campus_names[event.campus_id],
            starts_at=church.to_local(event.starts_at),
            slot_count=shift.slot_count,
            open_count=slot_counts[shift.id].open_count,
        )
        for shift, event in shifts
        if slot_counts[shift.id].open_count
    ]


def build_assignment(church: Church, duty: Duty) -> AssignmentSummary:
    return AssignmentSummary(
        **dict(build_duty(church, duty)),
        person=build_person(duty.membership),
        phone=duty.membership.phone or None,
    )


async def list_unqualified_assignments(
    session: Session, church: Church, duties: Sequence[Duty]
) -> list[UnqualifiedAssignmentSummary]:
    required = await load_required_accolades(session, {duty.shift.id for duty in duties})
    restricted_duties = [duty for duty in duties if required[duty.shift.id]]
    held = await load_held_accolades(
        session, church, {duty.membership.id for duty in restricted_duties}
    )
    rows = []
    for duty in restricted_duties:
        person = PersonProfile({entry.accolade_id: entry for entry in held[duty.membership.id]})
        shift = build_shift_profile(church, duty.event, duty.shift, required[duty.shift.id])
        if warnings := find_accolade_warnings(person, shift):
            assignment = build_assignment(church, duty)
            rows.append(UnqualifiedAssignmentSummary(**dict(assignment), warnings=warnings))
    return rows


async def list_unreachable_members(
    session: Session, church: Church, duties: Sequence[Duty]
) -> list[UnreachableMemberSummary]:
    push_user_ids = set(
        await session.exec(
            select(DeviceSession.user_id).where(
                col(DeviceSession.user_id).in_({duty.membership.user_id for duty in duties}),
                col(DeviceSession.push_token).is_not(None),
                build_unexpired_condition(),
            )
        )
    )
    # Without a push relay, alerts go by e-mail and need no device.
    is_device_required = session.runtime.gateways.push is not None
    rows: dict[UUID, UnreachableMemberSummary] = {}
    for duty in duties:
        lacks_device = is_device_required and duty.membership.user_id not in push_user_ids
        reason = _find_unreachable_reason(duty.membership, lacks_device=lacks_device)
        if reason and duty.membership.id not in rows:
            assignment = build_assignment(church, duty)
            rows[duty.membership.id] = UnreachableMemberSummary(**dict(assignment), reason=reason)
    return list(rows.values())


def _find_unreachable_reason(
    membership: Membership, *, lacks_device: bool
) -> UnreachableReason | None:
    if membership.status == MembershipStatus.INVITED:
        return UnreachableReason.NOT_JOINED
    if AlertKind.EMERGENCY in membership.muted_alert_kinds:
        return UnreachableReason.EMERGENCY_ALERTS_MUTED
    return UnreachableReason.NO_PUSH_DEVICE if lacks_device else None
