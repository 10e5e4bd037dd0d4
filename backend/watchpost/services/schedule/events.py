"""Creating and cancelling events."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, delete, exists

from watchpost.database import Session
from watchpost.models.accolades import Accolade
from watchpost.models.schedule import Event, EventSeries, Shift
from watchpost.schemas.events import EventCreate, EventRead
from watchpost.schemas.shifts import EditScope
from watchpost.services.actor import Actor
from watchpost.services.campuses import get_open_campus
from watchpost.services.records import find_retried_create, get_records
from watchpost.services.schedule.event_detail import read_event
from watchpost.services.schedule.expansion import start_series
from watchpost.services.schedule.notifications import ChangeBatch, ChangeKind
from watchpost.services.schedule.recurrence import ONE_DAY, WallTimes, require_valid_times
from watchpost.services.schedule.requirements import add_requirements
from watchpost.services.schedule.scopes import EventSelection, lock_event_selection
from watchpost.services.schedule.series_edits import get_occurrence_date, set_series_end


async def create_event(session: Session, actor: Actor, request: EventCreate) -> EventRead:
    if not await find_retried_create(session, actor, Event, request.id):
        await insert_event(session, actor, request)
    return await read_event(session, actor, request.id)


async def insert_event(session: Session, actor: Actor, request: EventCreate) -> None:
    church = actor.church
    await get_open_campus(session, actor, request.campus_id)
    accolade_ids = {key for draft in request.shifts for key in draft.required_accolade_ids}
    await get_records(session, actor, Accolade, accolade_ids)
    require_valid_times(church, request.starts_at, request.ends_at)

    event = Event(
        id=request.id,
        church_id=church.id,
        created_by_id=actor.id,
        campus_id=request.campus_id,
        title=request.title,
        type=request.type,
        starts_at=church.to_instant(request.starts_at),
        ends_at=church.to_instant(request.ends_at),
    )
    session.add(event)
    await session.flush()
    shifts = [
        Shift(
            church_id=church.id,
            created_by_id=actor.id,
            event_id=event.id,
            role_name=draft.role_name,
            slot_count=draft.slot_count,
            position=position,
        )
        for position, draft in enumerate(request.shifts)
    ]
    session.add_all(shifts)
    await session.flush()
    for shift, draft in zip(shifts, request.shifts, strict=True):
        add_requirements(session, shift.id, draft.required_accolade_ids)

    changes = ChangeBatch(church, actor.id)
    if request.repeat:
        times = WallTimes.from_range(church, request.starts_at, request.ends_at)
        await start_series(session, church, event, shifts, times, request.repeat, changes)
    await changes.send_alerts(session)


async def cancel_event(session: Session, actor: Actor, event_id: UUID, scope: EditScope) -> None:
    selection = await lock_event_selection(session, actor, event_id, scope)
    changes = ChangeBatch(actor.church, actor.id)
    await delete_events(session, selection, {event.id for event in selection.events}, changes)
    if selection.scope != EditScope.THIS:
        series = await session.get_one(EventSeries, selection.target.series_id)
        set_series_end(series, min(map(get_occurrence_date, selection.events)) - ONE_DAY)
    # A series without occurrences could never be reached again to end it.
    await session.exec(
        delete(EventSeries).where(
            col(EventSeries.id) == selection.target.series_id,
            ~exists().where(col(Event.series_id) == EventSeries.id),
        )
    )
    await changes.send_alerts(session)


async def delete_events(
    session: Session, selection: EventSelection, event_ids: Collection[UUID], changes: ChangeBatch
) -> None:
    for event in selection.events:
        if event.id in event_ids:
            for shift in selection.shifts[event.id]:
                assignments = selection.assignments[shift.id]
                changes.add_change(ChangeKind.CANCELLED, event, shift, assignments)
    await session.exec(delete(Event).where(col(Event.id).in_(event_ids)))
