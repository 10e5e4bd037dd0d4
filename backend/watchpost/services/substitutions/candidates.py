"""Who is asked to cover a shift, and who may."""

from collections.abc import Sequence
from uuid import UUID

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.churches import Church
from watchpost.models.schedule import AssignmentState, ShiftAssignment
from watchpost.services.actor import Actor
from watchpost.services.eligibility import (
    PersonProfile,
    ShiftProfile,
    build_shift_profile,
    find_warnings,
    load_person_profiles,
    load_required_accolades,
)
from watchpost.services.people import list_active_member_ids
from watchpost.services.schedule.assignments import find_sign_up_error
from watchpost.services.schedule.slots import ShiftFullError, count_slots, load_assignments
from watchpost.services.substitutions.reading import RequestContext


class SubstituteOnShiftError(ApiError):
    status_code = 409
    code = "substitute_on_shift"
    default_message = "The caller is already on the shift."


async def list_candidate_ids(
    session: Session,
    church: Church,
    context: RequestContext,
    assignments: Sequence[ShiftAssignment],
) -> list[UUID]:
    """List the campus's members who have no warning for the shift and have not declined it."""
    campus_member_ids = await list_active_member_ids(
        session, church.id, campus_id=context.campus.id
    )
    member_ids = set(campus_member_ids) - {assignment.membership_id for assignment in assignments}
    [shift] = await _load_shift_profiles(session, church, [context])
    people = await load_person_profiles(
        session, church, member_ids, shift.first_day, shift.last_day
    )
    return [member_id for member_id, person in people.items() if not find_warnings(person, shift)]


async def find_refusals(
    session: Session, actor: Actor, contexts: Sequence[RequestContext]
) -> list[ApiError | None]:
    """For each of `contexts`, give the reason why the actor cannot accept it, or None."""
    if not contexts:
        return []
    shifts = await _load_shift_profiles(session, actor.church, contexts)
    first_day = min(shift.first_day for shift in shifts)
    last_day = max(shift.last_day for shift in shifts)
    people = await load_person_profiles(session, actor.church, [actor.id], first_day, last_day)
    assignments = await load_assignments(session, [shift.shift_id for shift in shifts])
    return [
        _find_personal_refusal(people[actor.id], shift)
        or (None if holds_slot(context, assignments[shift.shift_id]) else ShiftFullError())
        for context, shift in zip(contexts, shifts, strict=True)
    ]


def holds_slot(context: RequestContext, assignments: Sequence[ShiftAssignment]) -> bool:
    """False if the requester never answered and others have since filled the shift."""
    is_accepted = context.assignment.state == AssignmentState.ACCEPTED
    return is_accepted or not count_slots(context.shift, assignments).is_full


def _find_personal_refusal(person: PersonProfile, shift: ShiftProfile) -> ApiError | None:
    if shift.shift_id in person.shifts:
        return SubstituteOnShiftError()
    return find_sign_up_error(find_warnings(person, shift))


async def _load_shift_profiles(
    session: Session, church: Church, contexts: Sequence[RequestContext]
) -> list[ShiftProfile]:
    accolades = await load_required_accolades(session, [context.shift.id for context in contexts])
    return [
        build_shift_profile(church, context.event, context.shift, accolades[context.shift.id])
        for context in contexts
    ]
