"""Which occurrences an edit reaches."""

from collections import defaultdict
from collections.abc import Collection, Set
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.schemas.shifts import EditScope
from watchpost.services.actor import Actor
from watchpost.services.records import get_record
from watchpost.services.schedule.slots import (
    ScheduledShift,
    get_shift,
    has_ended,
    load_assignments,
    lock_schedule,
    lock_shifts,
    require_not_ended,
)


@dataclass(frozen=True)
class EventSelection:
    """The events that an edit of `target` reaches, with their locked shifts."""

    target: Event
    # `THIS` for an event that does not repeat, whatever was requested.
    scope: EditScope
    events: list[Event]
    # By event id.
    shifts: defaultdict[UUID, list[Shift]]
    assignments: defaultdict[UUID, list[ShiftAssignment]]


@dataclass(frozen=True)
class ShiftSelection:
    """The locked shifts that an edit of `target` reaches, earliest first."""

    target: Shift
    scope: EditScope
    shifts: list[ScheduledShift]
    assignments: defaultdict[UUID, list[ShiftAssignment]]


def list_edit_scopes(actor: Actor, event: Event, *, is_repeating: bool) -> list[EditScope]:
    if not actor.is_leader:
        return []
    return list(EditScope) if is_repeating and not has_ended(event) else [EditScope.THIS]


async def lock_event_selection(
    session: Session, actor: Actor, event_id: UUID, scope: EditScope
) -> EventSelection:
    await lock_schedule(session, actor.church.id)
    target = await get_record(session, actor, Event, event_id)
    if target.series_id is None:
        scope = EditScope.THIS
    condition = _match_scope(target, scope)
    shifts = await lock_shifts(session, actor.church.id, condition)
    events = await session.exec(select(Event).where(condition).order_by(col(Event.starts_at)))
    assignments = await load_assignments(session, [shift.id for shift, _ in shifts])
    shifts_by_event_id = defaultdict(list)
    for shift, event in shifts:
        shifts_by_event_id[event.id].append(shift)
    return EventSelection(target, scope, list(events), shifts_by_event_id, assignments)


async def lock_shift_selection(
    session: Session, actor: Actor, shift_id: UUID, scope: EditScope
) -> ShiftSelection:
    await lock_schedule(session, actor.church.id)
    target, event = await get_shift(session, actor, shift_id)
    conditions = [col(Shift.id) == target.id]
    if target.template_id is None:
        scope = EditScope.THIS
    else:
        conditions = [col(Shift.template_id) == target.template_id, _match_scope(event, scope)]
    shifts = await lock_shifts(session, actor.church.id, *conditions)
    assignments = await load_assignments(session, [shift.id for shift, _ in shifts])
    return ShiftSelection(target, scope, shifts, assignments)


def get_inherited_fields(row: Event | Shift, changed_fields: Set[str]) -> Set[str]:
    """Return the `changed_fields` that `row` takes from an edit of its series."""
    return changed_fields - set(row.overridden_fields)


def update_overridden_fields(
    target: Event | Shift, changed_fields: Collection[str], scope: EditScope
) -> None:
    """Mark a one-off edit of a repeating row. An edit of the series clears its target's marks."""
    overridden_fields = set(target.overridden_fields)
    parent_id = target.series_id if isinstance(target, Event) else target.template_id
    if scope != EditScope.THIS:
        overridden_fields.difference_update(changed_fields)
    elif parent_id is not None:
        overridden_fields.update(changed_fields)
    target.overridden_fields = sorted(overridden_fields)


def _match_scope(target: Event, scope: EditScope) -> ColumnElement[bool]:
    is_target = col(Event.id) == target.id
    if scope == EditScope.THIS:
        return is_target
    require_not_ended(target)
    conditions = [
        col(Event.series_id) == target.series_id,
        or_(is_target, col(Event.starts_at) > get_now()),
    ]
    if scope == EditScope.FOLLOWING:
        conditions.append(col(Event.occurrence_date) >= target.occurrence_date)
    return and_(*conditions)
