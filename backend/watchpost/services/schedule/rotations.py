"""Previewing, saving and removing the rotation of a repeating shift."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, delete, select

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.members import Membership
from watchpost.models.schedule import Rotation, RotationMember
from watchpost.schemas.shifts import (
    EditScope,
    RotationRead,
    RotationTurnRead,
    RotationUpdate,
    TurnOutcome,
)
from watchpost.services.actor import Actor
from watchpost.services.people import build_person, get_teammates
from watchpost.services.schedule.notifications import ChangeBatch, ChangeKind
from watchpost.services.schedule.rotation_turns import (
    Turn,
    assign_turns,
    is_replaceable,
    plan_turns,
)
from watchpost.services.schedule.scopes import ShiftSelection, lock_shift_selection


class ShiftNotRepeatingError(ApiError):
    status_code = 409
    code = "shift_not_repeating"
    default_message = "Only a repeating shift can have a rotation."


async def preview_rotation(
    session: Session, actor: Actor, shift_id: UUID, request: RotationUpdate
) -> list[RotationTurnRead]:
    _, selection = await _lock_rotated_shifts(session, actor, shift_id)
    members, turns = await _plan_rotation(session, actor, selection, request)
    people = {member.id: build_person(member) for member in members}
    return [
        RotationTurnRead(
            shift_id=turn.shift.id,
            starts_at=actor.church.to_local(turn.event.starts_at),
            person=people[turn.membership_id],
            outcome=turn.outcome,
            warnings=turn.warnings,
        )
        for turn in turns
    ]


async def save_rotation(
    session: Session, actor: Actor, shift_id: UUID, request: RotationUpdate
) -> None:
    template_id, selection = await _lock_rotated_shifts(session, actor, shift_id)
    members, turns = await _plan_rotation(session, actor, selection, request)
    changes = ChangeBatch(actor.church, actor.id)
    new_turns = await _clear_rotation(session, selection, turns, changes)

    rotation = Rotation(
        template_id=template_id,
        created_by_id=actor.id,
        people_per_turn=request.people_per_turn,
        next_position=len(turns) % len(members),
    )
    session.add(rotation)
    await session.flush()
    session.add_all(
        RotationMember(template_id=template_id, membership_id=member.id, position=position)
        for position, member in enumerate(members)
    )
    assign_turns(session, rotation, new_turns, changes)
    await changes.send_alerts(session)


async def delete_rotation(session: Session, actor: Actor, shift_id: UUID) -> None:
    _, selection = await _lock_rotated_shifts(session, actor, shift_id)
    changes = ChangeBatch(actor.church, actor.id)
    await _clear_rotation(session, selection, [], changes)
    await changes.send_alerts(session)


async def load_rotations(
    session: Session, template_ids: Collection[UUID]
) -> dict[UUID | None, RotationRead]:
    """Load the rotations that have members, by template id."""
    rows = await session.exec(
        select(Rotation, Membership)
        .select_from(Rotation)
        .join(RotationMember)
        .join(Membership, col(Membership.id) == RotationMember.membership_id)
        .where(col(Rotation.template_id).in_(template_ids))
        .order_by(col(RotationMember.position))
    )
    rotations: dict[UUID | None, RotationRead] = {}
    for rotation, member in rows:
        empty_rotation = RotationRead(people=[], people_per_turn=rotation.people_per_turn)
        rotations.setdefault(rotation.template_id, empty_rotation).people.append(
            build_person(member)
        )
    return rotations


async def _lock_rotated_shifts(
    session: Session, actor: Actor, shift_id: UUID
) -> tuple[UUID, ShiftSelection]:
    """Return the template id of the shift, and the shift with its later occurrences."""
    selection = await lock_shift_selection(session, actor, shift_id, EditScope.FOLLOWING)
    if selection.target.template_id is None:
        raise ShiftNotRepeatingError
    return selection.target.template_id, selection


async def _plan_rotation(
    session: Session, actor: Actor, selection: ShiftSelection, request: RotationUpdate
) -> tuple[list[Membership], list[Turn]]:
    members = await get_teammates(session, actor, request.member_ids)
    turns = await plan_turns(
        session,
        actor.church,
        selection.shifts,
        selection.assignments,
        [member.id for member in members],
        request.people_per_turn,
    )
    return members, turns


async def _clear_rotation(
    session: Session, selection: ShiftSelection, turns: Sequence[Turn], changes: ChangeBatch
) -> list[Turn]:
    """Delete the rotation, and its unanswered assignments that `turns` does not repeat.

    Returns the turns that still need an assignment.
    """
    new_turns = {
        (turn.shift.id, turn.membership_id): turn
        for turn in turns
        if turn.outcome == TurnOutcome.ASSIGNED
    }
    for shift, event in selection.shifts:
        for assignment in filter(is_replaceable, selection.assignments[shift.id]):
            if new_turns.pop((shift.id, assignment.membership_id), None) is None:
                changes.add_change(ChangeKind.REMOVED, event, shift, [assignment])
                await session.delete(assignment)
    await session.exec(
        delete(Rotation).where(col(Rotation.template_id) == selection.target.template_id)
    )
    return list(new_turns.values())
