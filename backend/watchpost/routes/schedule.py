from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from watchpost.models.schedule import EventType
from watchpost.routes.dependencies import (
    CampusIdQuery,
    LeaderActor,
    MemberActor,
    PageQuery,
    Transaction,
)
from watchpost.schemas.base import Page, RequestDate, Topic
from watchpost.schemas.events import EventCreate, EventRead, EventSummaryRead, EventUpdate
from watchpost.schemas.shifts import (
    AssignmentCreate,
    EditScope,
    RotationTurnRead,
    RotationUpdate,
    ShiftCreate,
    ShiftUpdate,
)
from watchpost.services.schedule import (
    assignments,
    calendar,
    event_detail,
    event_edits,
    events,
    rotations,
    shifts,
)

router = APIRouter(tags=[Topic.SCHEDULE])


async def get_event_filter(
    campus_id: CampusIdQuery = None,
    event_type: Annotated[EventType | None, Query(alias="type")] = None,
    mine: bool = False,
) -> calendar.EventFilter:
    return calendar.EventFilter(campus_id, event_type, mine)


EventFilterQuery = Annotated[calendar.EventFilter, Depends(get_event_filter)]


@router.get("/events/calendar")
async def list_calendar_events(
    session: Transaction,
    actor: MemberActor,
    first_day: Annotated[RequestDate, Query(alias="firstDay")],
    last_day: Annotated[RequestDate, Query(alias="lastDay")],
    event_filter: EventFilterQuery,
) -> list[EventSummaryRead]:
    """Lists the events that overlap an inclusive range of at most 100 days."""
    return await calendar.list_calendar_events(session, actor, first_day, last_day, event_filter)


@router.get("/events")
async def list_upcoming_events(
    session: Transaction, actor: MemberActor, page: PageQuery, event_filter: EventFilterQuery
) -> Page[EventSummaryRead]:
    """Lists the events that have not ended, earliest first."""
    return await calendar.list_upcoming_events(session, actor, event_filter, page)


@router.post("/events", status_code=201)
async def create_event(session: Transaction, actor: LeaderActor, body: EventCreate) -> EventRead:
    return await events.create_event(session, actor, body)


@router.get("/events/{event_id}")
async def read_event(session: Transaction, actor: MemberActor, event_id: UUID) -> EventRead:
    return await event_detail.read_event(session, actor, event_id)


@router.patch("/events/{event_id}")
async def update_event(
    session: Transaction, actor: LeaderActor, event_id: UUID, body: EventUpdate
) -> EventRead:
    """An occurrence that moves to another date asks those who had accepted to answer again."""
    return await event_edits.update_event(session, actor, event_id, body)


@router.delete("/events/{event_id}", status_code=204)
async def cancel_event(
    session: Transaction, actor: LeaderActor, event_id: UUID, scope: EditScope = EditScope.THIS
) -> None:
    await events.cancel_event(session, actor, event_id, scope)


@router.post("/events/{event_id}/shifts", status_code=201)
async def create_shift(
    session: Transaction, actor: LeaderActor, event_id: UUID, body: ShiftCreate
) -> EventRead:
    return await shifts.create_shift(session, actor, event_id, body)


@router.patch("/shifts/{shift_id}")
async def update_shift(
    session: Transaction, actor: LeaderActor, shift_id: UUID, body: ShiftUpdate
) -> EventRead:
    return await shifts.update_shift(session, actor, shift_id, body)


@router.delete("/shifts/{shift_id}", status_code=204)
async def delete_shift(
    session: Transaction, actor: LeaderActor, shift_id: UUID, scope: EditScope = EditScope.THIS
) -> None:
    await shifts.delete_shift(session, actor, shift_id, scope)


@router.post("/shifts/{shift_id}/assignments", status_code=204)
async def assign_member(
    session: Transaction, actor: LeaderActor, shift_id: UUID, body: AssignmentCreate
) -> None:
    """Idempotent. A member with warnings is refused unless `override` is set."""
    await assignments.assign_member(session, actor, shift_id, body)


@router.delete("/shifts/{shift_id}/assignments/{member_id}", status_code=204)
async def unassign_member(
    session: Transaction, actor: LeaderActor, shift_id: UUID, member_id: UUID
) -> None:
    await assignments.unassign_member(session, actor, shift_id, member_id)


@router.post("/shifts/{shift_id}/accept", status_code=204)
async def accept_shift(session: Transaction, actor: MemberActor, shift_id: UUID) -> None:
    """Idempotent. A qualified member who is not assigned takes a slot."""
    await assignments.accept_shift(session, actor, shift_id)


@router.post("/shifts/{shift_id}/decline", status_code=204)
async def decline_shift(session: Transaction, actor: MemberActor, shift_id: UUID) -> None:
    await assignments.decline_shift(session, actor, shift_id)


@router.post("/shifts/{shift_id}/rotation/preview")
async def preview_rotation(
    session: Transaction, actor: LeaderActor, shift_id: UUID, body: RotationUpdate
) -> list[RotationTurnRead]:
    """Lists the turns that `save_rotation` would give, and stores nothing."""
    return await rotations.preview_rotation(session, actor, shift_id, body)


@router.put("/shifts/{shift_id}/rotation", status_code=204)
async def save_rotation(
    session: Transaction, actor: LeaderActor, shift_id: UUID, body: RotationUpdate
) -> None:
    """Replaces the rotation's unanswered turns from this shift on. Answered turns stay."""
    await rotations.save_rotation(session, actor, shift_id, body)


@router.delete("/shifts/{shift_id}/rotation", status_code=204)
async def delete_rotation(session: Transaction, actor: LeaderActor, shift_id: UUID) -> None:
    """Removes the rotation's unanswered turns from this shift on. Answered turns stay."""
    await rotations.delete_rotation(session, actor, shift_id)
