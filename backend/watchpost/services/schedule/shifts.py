"""Adding, editing and removing the shifts of an event or a series."""

from collections.abc import Sequence, Set
from typing import Any
from uuid import UUID

from sqlmodel import col, delete, func, select

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.accolades import Accolade
from watchpost.models.schedule import Shift, ShiftTemplate
from watchpost.schemas.events import EventRead
from watchpost.schemas.shifts import MAX_SHIFTS_PER_EVENT, EditScope, ShiftCreate, ShiftUpdate
from watchpost.services.actor import Actor
from watchpost.services.eligibility import load_required_accolades
from watchpost.services.records import find_retried_create, get_records
from watchpost.services.schedule.event_detail import read_event
from watchpost.services.schedule.expansion import build_shift, build_template
from watchpost.services.schedule.notifications import ChangeBatch, ChangeKind, emit_schedule_changed
from watchpost.services.schedule.requirements import (
    add_requirements,
    add_template_requirements,
    replace_requirements,
    replace_template_requirements,
)
from watchpost.services.schedule.scopes import (
    EventSelection,
    ShiftSelection,
    get_inherited_fields,
    lock_event_selection,
    lock_shift_selection,
    update_overridden_fields,
)
from watchpost.services.schedule.slots import count_slots

REQUIREMENTS_FIELD = "requirements"


class ShiftLimitError(ApiError):
    status_code = 409
    code = "shift_limit"
    default_message = f"An event can have at most {MAX_SHIFTS_PER_EVENT} shifts."


class SlotsBelowAcceptedError(ApiError):
    status_code = 409
    code = "slots_below_accepted"
    default_message = "slotCount must not be below the number of accepted assignments."


async def create_shift(
    session: Session, actor: Actor, event_id: UUID, request: ShiftCreate
) -> EventRead:
    if retried_shift := await find_retried_create(session, actor, Shift, request.id):
        return await read_event(session, actor, retried_shift.event_id)
    selection = await lock_event_selection(session, actor, event_id, request.scope)
    await get_records(session, actor, Accolade, request.required_accolade_ids)
    if any(len(shifts) >= MAX_SHIFTS_PER_EVENT for shifts in selection.shifts.values()):
        raise ShiftLimitError
    positions = [other.position for shifts in selection.shifts.values() for other in shifts]

    shift = Shift(
        id=request.id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        event_id=event_id,
        role_name=request.role_name,
        slot_count=request.slot_count,
        position=max(positions, default=-1) + 1,
    )
    new_shifts = [shift, *await _repeat_shift(session, selection, shift, request)]
    session.add_all(new_shifts)
    await session.flush()
    for new_shift in new_shifts:
        add_requirements(session, new_shift.id, request.required_accolade_ids)
    await emit_schedule_changed(session, actor.church.id)
    return await read_event(session, actor, event_id)


async def update_shift(
    session: Session, actor: Actor, shift_id: UUID, request: ShiftUpdate
) -> EventRead:
    selection = await lock_shift_selection(session, actor, shift_id, request.scope)
    target = selection.target
    requested_values = request.model_dump(
        include={"role_name", "slot_count"}, exclude_none=True, by_alias=False
    )
    values = {
        name: value for name, value in requested_values.items() if value != getattr(target, name)
    }
    accepted_count = count_slots(target, selection.assignments[target.id]).accepted_count
    if values.get("slot_count", accepted_count) < accepted_count:
        raise SlotsBelowAcceptedError
    accolades = await _find_new_requirements(session, actor, target, request)
    changed_fields = set(values) if accolades is None else {*values, REQUIREMENTS_FIELD}
    update_overridden_fields(target, changed_fields, selection.scope)

    changes = ChangeBatch(actor.church, actor.id)
    requirement_shift_ids = []
    for shift, event in selection.shifts:
        fields = changed_fields if shift is target else get_inherited_fields(shift, changed_fields)
        sentences = _apply_values(selection, shift, values, fields)
        if accolades is not None and REQUIREMENTS_FIELD in fields:
            requirement_shift_ids.append(shift.id)
            sentences.append(_describe_requirements(accolades))
        if sentences:
            assignments = selection.assignments[shift.id]
            changes.add_change(ChangeKind.CHANGED, event, shift, assignments, " ".join(sentences))

    accolade_ids = [accolade.id for accolade in accolades or []]
    await replace_requirements(session, requirement_shift_ids, accolade_ids)
    if selection.scope != EditScope.THIS:
        template = await session.get_one(ShiftTemplate, target.template_id)
        template.sqlmodel_update(values)
        if accolades is not None:
            await replace_template_requirements(session, template.id, accolade_ids)
    await changes.send_alerts(session)
    return await read_event(session, actor, target.event_id)


async def delete_shift(session: Session, actor: Actor, shift_id: UUID, scope: EditScope) -> None:
    selection = await lock_shift_selection(session, actor, shift_id, scope)
    changes = ChangeBatch(actor.church, actor.id)
    for shift, event in selection.shifts:
        changes.add_change(ChangeKind.CANCELLED, event, shift, selection.assignments[shift.id])
    if selection.scope != EditScope.THIS:
        template = await session.get_one(ShiftTemplate, selection.target.template_id)
        template.is_active = False
    shift_ids = [shift.id for shift, _ in selection.shifts]
    await session.exec(delete(Shift).where(col(Shift.id).in_(shift_ids)))
    await changes.send_alerts(session)


async def _repeat_shift(
    session: Session, selection: EventSelection, shift: Shift, request: ShiftCreate
) -> list[Shift]:
    """Give `shift` a template, and return its copies for the selection's other events."""
    series_id = selection.target.series_id
    if series_id is None or selection.scope == EditScope.THIS:
        return []
    template_count = await session.exec(
        select(func.count()).where(ShiftTemplate.series_id == series_id, ShiftTemplate.is_active)
    )
    if template_count.one() >= MAX_SHIFTS_PER_EVENT:
        raise ShiftLimitError
    template = build_template(series_id, shift)
    session.add(template)
    await session.flush()
    add_template_requirements(session, template.id, request.required_accolade_ids)
    shift.template_id = template.id
    return [
        build_shift(event, template) for event in selection.events if event.id != shift.event_id
    ]


async def _find_new_requirements(
    session: Session, actor: Actor, shift: Shift, request: ShiftUpdate
) -> list[Accolade] | None:
    """Load the requested accolades, or return None if the request does not change them."""
    if request.required_accolade_ids is None:
        return None
    current_accolades = (await load_required_accolades(session, [shift.id]))[shift.id]
    if set(request.required_accolade_ids) == {accolade.id for accolade in current_accolades}:
        return None
    return await get_records(session, actor, Accolade, request.required_accolade_ids)


def _apply_values(
    selection: ShiftSelection, shift: Shift, values: dict[str, Any], fields: Set[str]
) -> list[str]:
    """Set the role name and slot count, and describe what changed."""
    sentences = []
    if "role_name" in fields and values["role_name"] != shift.role_name:
        sentences.append(f"The role was {shift.role_name}.")
        shift.role_name = values["role_name"]
    if "slot_count" in fields:
        # Another occurrence keeps the slots of those who have already accepted.
        accepted_count = count_slots(shift, selection.assignments[shift.id]).accepted_count
        slot_count = max(values["slot_count"], accepted_count)
        if slot_count != shift.slot_count:
            noun = "person" if slot_count == 1 else "people"
            sentences.append(f"It now needs {slot_count} {noun}.")
            shift.slot_count = slot_count
    return sentences


def _describe_requirements(accolades: Sequence[Accolade]) -> str:
    if not accolades:
        return "It no longer requires any accolade."
    return f"It now requires {', '.join(accolade.name for accolade in accolades)}."
