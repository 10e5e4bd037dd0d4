"""Asking for cover. The slot stays the requester's until a teammate accepts."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import ApiError, ForbiddenError, NotFoundError
from watchpost.models.schedule import AssignmentState, Shift, ShiftAssignment
from watchpost.models.substitutions import SubstitutionRequest, SubstitutionStatus
from watchpost.schemas.substitutions import (
    SubstitutionRequestCreate,
    SubstitutionRequestRead,
    SubstitutionRequestsRead,
)
from watchpost.services.actor import Actor
from watchpost.services.own_membership import lock_own_membership
from watchpost.services.people import load_campus_ids
from watchpost.services.records import find_retried_create
from watchpost.services.schedule.assignments import NotAssignedError, replace_assignment
from watchpost.services.schedule.notifications import emit_schedule_changed
from watchpost.services.schedule.slots import (
    ShiftFullError,
    get_shift,
    load_assignments,
    lock_shifts,
    require_not_ended,
)
from watchpost.services.substitutions.alerts import alert_acceptance, alert_candidates
from watchpost.services.substitutions.candidates import (
    find_refusals,
    holds_slot,
    list_candidate_ids,
)
from watchpost.services.substitutions.reading import (
    RequestContext,
    build_request,
    load_open_requests,
    load_requests,
)


class SubstitutionTakenError(ApiError):
    status_code = 409
    code = "substitution_taken"
    default_message = "Another member has already accepted the substitution request."


class SubstitutionWithdrawnError(ApiError):
    status_code = 409
    code = "substitution_withdrawn"
    default_message = "The substitution request was withdrawn."


async def list_substitution_requests(session: Session, actor: Actor) -> SubstitutionRequestsRead:
    contexts = await load_open_requests(session, actor.church)
    own = [context for context in contexts if context.requester.id == actor.id]
    others = [context for context in contexts if context.requester.id != actor.id]
    available_ids = await _find_available_ids(session, actor, others)
    other_requests = [build_request(actor.church, context) for context in others]
    return SubstitutionRequestsRead(
        own=[build_request(actor.church, context) for context in own],
        available=[request for request in other_requests if request.id in available_ids],
        others=[
            request
            for request in other_requests
            if actor.is_leader and request.id not in available_ids
        ],
    )


async def create_substitution_request(
    session: Session, actor: Actor, body: SubstitutionRequestCreate
) -> SubstitutionRequestRead:
    """Ask for cover. If the actor has already asked for the shift, return that request."""
    if await find_retried_create(session, actor, SubstitutionRequest, body.id):
        return build_request(actor.church, await _get_request(session, actor, body.id))
    shift, event = await get_shift(session, actor, body.shift_id, lock=True)
    require_not_ended(event)
    assignments = (await load_assignments(session, [shift.id]))[shift.id]
    assignment = _find_assignment(assignments, actor)
    if assignment is None or assignment.state == AssignmentState.DECLINED:
        raise NotAssignedError
    is_same_assignment = col(ShiftAssignment.id) == assignment.id
    if open_requests := await load_open_requests(session, actor.church, is_same_assignment):
        return build_request(actor.church, open_requests[0])

    request = SubstitutionRequest(
        id=body.id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        assignment_id=assignment.id,
        note=body.note,
    )
    session.add(request)
    context = await _get_request(session, actor, request.id)
    if not holds_slot(context, assignments):
        raise ShiftFullError
    candidate_ids = await list_candidate_ids(session, actor.church, context, assignments)
    request.alerted_count = await alert_candidates(session, actor.church, context, candidate_ids)
    await emit_schedule_changed(session, actor.church.id)
    return build_request(actor.church, context)


async def withdraw_substitution_request(session: Session, actor: Actor, request_id: UUID) -> None:
    context = await _lock_request(session, actor, request_id)
    if context.requester.id != actor.id:
        raise ForbiddenError("Only the requester can withdraw a substitution request.")
    if context.request.status == SubstitutionStatus.ACCEPTED:
        raise SubstitutionTakenError
    context.request.status = SubstitutionStatus.WITHDRAWN
    await emit_schedule_changed(session, actor.church.id)


async def accept_substitution_request(
    session: Session, actor: Actor, request_id: UUID
) -> SubstitutionRequestRead:
    await lock_own_membership(session, actor)
    context = await _lock_request(session, actor, request_id)
    if context.request.substitute_id == actor.id:
        return build_request(actor.church, context)
    if context.request.status == SubstitutionStatus.ACCEPTED:
        raise SubstitutionTakenError
    if context.request.status == SubstitutionStatus.WITHDRAWN:
        raise SubstitutionWithdrawnError
    require_not_ended(context.event)
    [refusal] = await find_refusals(session, actor, [context])
    if refusal:
        raise refusal

    context.request.status = SubstitutionStatus.ACCEPTED
    context.request.substitute_id = actor.id
    # Flushes the request first, or the trigger on the declined assignment would withdraw it.
    await session.flush()
    assignments = (await load_assignments(session, [context.shift.id]))[context.shift.id]
    await _transfer_slot(session, actor, context, assignments)
    await alert_acceptance(session, actor, context, assignments)
    await emit_schedule_changed(session, actor.church.id)
    return build_request(actor.church, context)


async def _find_available_ids(
    session: Session, actor: Actor, contexts: Sequence[RequestContext]
) -> set[UUID]:
    """Find the requests at the actor's campuses that the actor can accept."""
    if not contexts:
        return set()
    campus_ids = (await load_campus_ids(session, [actor.id]))[actor.id]
    campus_contexts = [context for context in contexts if context.campus.id in campus_ids]
    refusals = await find_refusals(session, actor, campus_contexts)
    return {
        context.request.id
        for context, refusal in zip(campus_contexts, refusals, strict=True)
        if refusal is None
    }


async def _transfer_slot(
    session: Session, actor: Actor, context: RequestContext, assignments: Sequence[ShiftAssignment]
) -> None:
    # Declined, not deleted, so that auto-fill does not put the requester back on the shift.
    context.assignment.state = AssignmentState.DECLINED
    assignment = ShiftAssignment(
        shift_id=context.shift.id, membership_id=actor.id, state=AssignmentState.ACCEPTED
    )
    await replace_assignment(session, _find_assignment(assignments, actor), assignment)


def _find_assignment(
    assignments: Sequence[ShiftAssignment], actor: Actor
) -> ShiftAssignment | None:
    return next((entry for entry in assignments if entry.membership_id == actor.id), None)


async def _get_request(session: Session, actor: Actor, request_id: UUID) -> RequestContext:
    contexts = await load_requests(session, actor.church, col(SubstitutionRequest.id) == request_id)
    if not contexts:
        raise NotFoundError(f"SubstitutionRequest {request_id} does not exist.")
    return contexts[0]


async def _lock_request(session: Session, actor: Actor, request_id: UUID) -> RequestContext:
    shift_ids = (
        select(ShiftAssignment.shift_id)
        .join(SubstitutionRequest)
        .where(SubstitutionRequest.id == request_id)
    )
    await lock_shifts(session, actor.church.id, col(Shift.id).in_(shift_ids))
    return await _get_request(session, actor, request_id)
