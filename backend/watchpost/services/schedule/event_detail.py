"""The event screen: shifts, the people on them, and what the caller may do."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.churches import Campus
from watchpost.models.schedule import AssignmentState, Event, EventSeries, Shift, ShiftAssignment
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.schemas.events import EventRead, EventRepeatRead
from watchpost.schemas.members import PersonRead
from watchpost.schemas.shifts import AssignmentRead, RequiredAccoladeRead, RotationRead, ShiftRead
from watchpost.services.actor import Actor
from watchpost.services.eligibility import (
    PersonProfile,
    ShiftProfile,
    build_shift_profile,
    find_warnings,
    load_person_profiles,
    load_required_accolades,
)
from watchpost.services.people import load_people
from watchpost.services.schedule.assignments import find_sign_up_error
from watchpost.services.schedule.rotations import load_rotations
from watchpost.services.schedule.scopes import list_edit_scopes
from watchpost.services.schedule.slots import count_slots, has_ended, load_assignments, load_shifts


@dataclass(frozen=True)
class EventContext:
    """What the shifts of one event share."""

    actor: Actor
    event: Event
    people: dict[UUID, PersonRead]
    # Only the people whose warnings the actor may see.
    person_profiles: dict[UUID, PersonProfile]
    rotations: dict[UUID | None, RotationRead]

    def list_warnings(self, membership_id: UUID, shift: ShiftProfile) -> list[AssignmentWarning]:
        person = self.person_profiles.get(membership_id)
        return find_warnings(person, shift) if person else []


async def read_event(session: Session, actor: Actor, event_id: UUID) -> EventRead:
    rows = await session.exec(
        select(Event, Campus.name, EventSeries)
        .join(Campus, col(Campus.id) == Event.campus_id)
        .outerjoin(EventSeries, col(EventSeries.id) == Event.series_id)
        .where(Event.id == event_id, Event.church_id == actor.church.id)
    )
    row = rows.first()
    if row is None:
        raise NotFoundError(f"Event {event_id} does not exist.")
    event, campus_name, series = row
    return EventRead(
        id=event.id,
        title=event.title,
        type=event.type,
        campus_id=event.campus_id,
        campus_name=campus_name,
        starts_at=actor.church.to_local(event.starts_at),
        ends_at=actor.church.to_local(event.ends_at),
        repeat=EventRepeatRead.model_validate(series) if series else None,
        has_ended=has_ended(event),
        edit_scopes=list_edit_scopes(actor, event, is_repeating=series is not None),
        shifts=await _read_shifts(session, actor, event),
    )


async def _read_shifts(session: Session, actor: Actor, event: Event) -> list[ShiftRead]:
    church = actor.church
    shifts = [row.shift for row in await load_shifts(session, church.id, col(Event.id) == event.id)]
    if not shifts:
        return []
    shift_ids = [shift.id for shift in shifts]
    assignments = await load_assignments(session, shift_ids)
    required_accolades = await load_required_accolades(session, shift_ids)
    profiles = [
        build_shift_profile(church, event, shift, required_accolades[shift.id]) for shift in shifts
    ]
    member_ids = {row.membership_id for rows in assignments.values() for row in rows}
    person_profiles = {}
    if not has_ended(event):
        visible_ids = member_ids | {actor.id} if actor.is_leader else {actor.id}
        person_profiles = await load_person_profiles(
            session, church, visible_ids, profiles[0].first_day, profiles[0].last_day
        )
    template_ids = [shift.template_id for shift in shifts if shift.template_id]
    rotations = {}
    if actor.is_leader and template_ids:
        rotations = await load_rotations(session, template_ids)

    people = await load_people(session, member_ids)
    context = EventContext(actor, event, people, person_profiles, rotations)
    return [
        _build_shift(context, shift, profile, assignments[shift.id])
        for shift, profile in zip(shifts, profiles, strict=True)
    ]


def _build_shift(
    context: EventContext, shift: Shift, profile: ShiftProfile, assignments: list[ShiftAssignment]
) -> ShiftRead:
    actor = context.actor
    counts = count_slots(shift, assignments)
    my_state = next((row.state for row in assignments if row.membership_id == actor.id), None)
    my_warnings = context.list_warnings(actor.id, profile)
    is_on_shift = my_state in (AssignmentState.ASSIGNED, AssignmentState.ACCEPTED)
    can_sign_up = not is_on_shift and counts.open_count > 0 and not find_sign_up_error(my_warnings)
    can_confirm = my_state == AssignmentState.ASSIGNED and not counts.is_full
    is_editable = not has_ended(context.event)
    is_repeating = shift.template_id is not None
    return ShiftRead(
        id=shift.id,
        role_name=shift.role_name,
        slot_count=shift.slot_count,
        accepted_count=counts.accepted_count,
        open_count=counts.open_count,
        is_full=counts.is_full,
        required_accolades=[
            RequiredAccoladeRead.model_validate(accolade) for accolade in profile.required_accolades
        ],
        assignments=[
            AssignmentRead(
                id=row.id,
                person=context.people[row.membership_id],
                state=row.state,
                warnings=context.list_warnings(row.membership_id, profile),
            )
            for row in assignments
            if row.state != AssignmentState.DECLINED
            or actor.is_leader
            or row.membership_id == actor.id
        ],
        my_state=my_state,
        my_warnings=my_warnings,
        can_accept=is_editable and (can_confirm or can_sign_up),
        can_decline=is_editable and is_on_shift,
        can_assign=is_editable and actor.is_leader and not counts.is_full,
        can_rotate=is_editable and actor.is_leader and is_repeating,
        edit_scopes=list_edit_scopes(actor, context.event, is_repeating=is_repeating),
        rotation=context.rotations.get(shift.template_id),
    )
