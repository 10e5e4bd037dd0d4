"""Giving the turns of a rotation to its members."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import cycle, islice
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.schedule import (
    AssignmentState,
    Event,
    Rotation,
    RotationMember,
    Shift,
    ShiftAssignment,
)
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.schemas.shifts import TurnOutcome
from watchpost.services.eligibility import (
    build_shift_profile,
    find_warnings,
    load_person_profiles,
    load_required_accolades,
)
from watchpost.services.schedule.notifications import ChangeBatch, ChangeKind
from watchpost.services.schedule.slots import ScheduledShift, count_slots


@dataclass(frozen=True)
class Turn:
    shift: Shift
    event: Event
    membership_id: UUID
    outcome: TurnOutcome
    warnings: list[AssignmentWarning]


def is_replaceable(assignment: ShiftAssignment) -> bool:
    """True if a change of the rotation may take the assignment back."""
    return assignment.is_from_rotation and assignment.state == AssignmentState.ASSIGNED


async def plan_turns(
    session: Session,
    church: Church,
    shifts: Sequence[ScheduledShift],
    assignments: Mapping[UUID, list[ShiftAssignment]],
    membership_ids: Sequence[UUID],
    people_per_turn: int,
) -> list[Turn]:
    """Give `shifts`, earliest first, to `membership_ids` in order. Nothing is stored.

    A turn that its member cannot take stays open, so nobody else's dates move. Replaceable
    `assignments` are treated as absent.
    """
    required_accolades = await load_required_accolades(session, [shift.id for shift, _ in shifts])
    profiles = [
        build_shift_profile(church, event, shift, required_accolades[shift.id])
        for shift, event in shifts
    ]
    people = await load_person_profiles(
        session, church, membership_ids, profiles[0].first_day, profiles[-1].last_day
    )
    for shift_assignments in assignments.values():
        for assignment in filter(is_replaceable, shift_assignments):
            if assignment.membership_id in people:
                people[assignment.membership_id].discard_assignment(assignment.shift_id)

    turns = []
    turn_order = cycle(membership_ids)
    for (shift, event), profile in zip(shifts, profiles, strict=True):
        retained = [row for row in assignments.get(shift.id, []) if not is_replaceable(row)]
        states = {assignment.membership_id: assignment.state for assignment in retained}
        open_count = count_slots(shift, retained).open_count
        for membership_id in islice(turn_order, min(people_per_turn, len(membership_ids))):
            warnings = find_warnings(people[membership_id], profile)
            outcome = _decide_outcome(states.get(membership_id), open_count, warnings)
            if outcome == TurnOutcome.ASSIGNED:
                people[membership_id].record_assignment(profile)
                open_count -= 1
            turns.append(Turn(shift, event, membership_id, outcome, warnings))
    return turns


def assign_turns(
    session: Session, rotation: Rotation, turns: Sequence[Turn], changes: ChangeBatch
) -> None:
    for turn in turns:
        if turn.outcome == TurnOutcome.ASSIGNED:
            assignment = ShiftAssignment(
                shift_id=turn.shift.id,
                membership_id=turn.membership_id,
                assigned_by_id=rotation.created_by_id,
                is_from_rotation=True,
            )
            session.add(assignment)
            changes.add_change(ChangeKind.ADDED, turn.event, turn.shift, [assignment])


async def continue_rotation(
    session: Session,
    church: Church,
    rotation: Rotation,
    new_shifts: Sequence[ScheduledShift],
    changes: ChangeBatch,
) -> None:
    """Fill newly generated shifts, starting with the member whose turn is next."""
    members = await session.exec(
        select(RotationMember)
        .where(RotationMember.template_id == rotation.template_id)
        .order_by(
            col(RotationMember.position) < rotation.next_position, col(RotationMember.position)
        )
    )
    positions = {member.membership_id: member.position for member in members}
    if positions:
        turns = await plan_turns(
            session, church, new_shifts, {}, list(positions), rotation.people_per_turn
        )
        assign_turns(session, rotation, turns, changes)
        rotation.next_position = positions[turns[-1].membership_id] + 1


def _decide_outcome(
    state: AssignmentState | None, open_count: int, warnings: list[AssignmentWarning]
) -> TurnOutcome:
    if state == AssignmentState.DECLINED:
        return TurnOutcome.DECLINED
    if state is not None:
        return TurnOutcome.ALREADY_ASSIGNED
    if open_count == 0:
        return TurnOutcome.NO_OPEN_SLOT
    return TurnOutcome.HAS_WARNINGS if warnings else TurnOutcome.ASSIGNED
