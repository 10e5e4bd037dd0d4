"""Editing an event, alone or with other occurrences of its series."""

from collections.abc import Set
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, update

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.churches import Church
from watchpost.models.schedule import AssignmentState, Event, EventSeries
from watchpost.models.substitutions import SubstitutionRequest, SubstitutionStatus
from watchpost.schemas.events import EventRead, EventRepeat, EventUpdate
from watchpost.schemas.shifts import EditScope
from watchpost.services.actor import Actor
from watchpost.services.campuses import get_open_campus
from watchpost.services.schedule.event_detail import read_event
from watchpost.services.schedule.events import delete_events
from watchpost.services.schedule.expansion import create_occurrences, expand_series, start_series
from watchpost.services.schedule.notifications import ChangeBatch, ChangeKind
from watchpost.services.schedule.recurrence import WallTimes, require_valid_times, to_wall_time
from watchpost.services.schedule.scopes import (
    EventSelection,
    get_inherited_fields,
    lock_event_selection,
    update_overridden_fields,
)
from watchpost.services.schedule.series_edits import change_series_end, change_series_rule
from watchpost.services.schedule.slots import has_ended
from watchpost.services.wall_time import format_day, format_time

# The start and end are overridden as these two, so a one-off date still follows a new time.
DATE_FIELD = "date"
TIMES_FIELD = "times"


class RepeatScopeError(ApiError):
    status_code = 422
    code = "repeat_needs_series_scope"
    default_message = "Changing repeat on a series requires scope following or all."


@dataclass(frozen=True)
class EventEdit:
    """How a request differs from the event that it names."""

    changed_fields: Set[str]
    # The changed columns among `title`, `type` and `campus_id`.
    values: dict[str, Any]
    starts_at: datetime
    ends_at: datetime
    day: date
    times: WallTimes
    new_campus_name: str | None


async def update_event(
    session: Session, actor: Actor, event_id: UUID, request: EventUpdate
) -> EventRead:
    selection = await lock_event_selection(session, actor, event_id, request.scope)
    edit = await _build_edit(session, actor, selection.target, request)
    update_overridden_fields(selection.target, edit.changed_fields, selection.scope)
    changes = ChangeBatch(actor.church, actor.id)
    old_days = {event.id: _get_day(actor.church, event) for event in selection.events}
    if selection.scope == EditScope.THIS:
        await _update_single_event(session, actor, selection, edit, request.repeat, changes)
    else:
        await _update_series(session, actor, selection, edit, request.repeat, changes)
    await _reset_answers(session, actor.church, selection, old_days)
    await changes.send_alerts(session)
    return await read_event(session, actor, event_id)


async def _build_edit(
    session: Session, actor: Actor, event: Event, request: EventUpdate
) -> EventEdit:
    church = actor.church
    requested_values = request.model_dump(
        include={"title", "type", "campus_id"}, exclude_none=True, by_alias=False
    )
    values = {
        name: value for name, value in requested_values.items() if value != getattr(event, name)
    }
    campus = None
    if "campus_id" in values:
        campus = await get_open_campus(session, actor, values["campus_id"])

    starts_at, ends_at = request.starts_at or event.starts_at, request.ends_at or event.ends_at
    instants = church.to_instant(starts_at), church.to_instant(ends_at)
    if instants != (event.starts_at, event.ends_at):
        require_valid_times(church, starts_at, ends_at)
    day = to_wall_time(church, starts_at).date()
    times = WallTimes.from_range(church, starts_at, ends_at)
    changed_fields = set(values)
    if day != _get_day(church, event):
        changed_fields.add(DATE_FIELD)
    if times != WallTimes.from_range(church, event.starts_at, event.ends_at):
        changed_fields.add(TIMES_FIELD)
    return EventEdit(changed_fields, values, *instants, day, times, campus.name if campus else None)


async def _update_single_event(
    session: Session,
    actor: Actor,
    selection: EventSelection,
    edit: EventEdit,
    repeat: EventRepeat | None,
    changes: ChangeBatch,
) -> None:
    event = selection.target
    _apply_edit(actor, selection, event, edit, None, changes)
    if repeat is None:
        return
    if event.series_id is None:
        shifts = selection.shifts[event.id]
        await start_series(session, actor.church, event, shifts, edit.times, repeat, changes)
    elif repeat != EventRepeat.model_validate(await session.get_one(EventSeries, event.series_id)):
        raise RepeatScopeError


async def _update_series(
    session: Session,
    actor: Actor,
    selection: EventSelection,
    edit: EventEdit,
    repeat: EventRepeat | None,
    changes: ChangeBatch,
) -> None:
    church = actor.church
    series = await session.get_one(EventSeries, selection.target.series_id)
    repeat = repeat or EventRepeat.model_validate(series)
    if DATE_FIELD in edit.changed_fields or repeat.frequency != series.frequency:
        dates = await change_series_rule(session, church, series, selection, edit.day, repeat)
    else:
        dates = change_series_end(series, selection, repeat.until)

    series.sqlmodel_update(edit.values)
    if TIMES_FIELD in edit.changed_fields:
        series.start_time, series.duration = edit.times.start_time, edit.times.duration
    await delete_events(session, selection, dates.cancelled_event_ids, changes)
    for event in selection.events:
        if event.id not in dates.cancelled_event_ids:
            _apply_edit(actor, selection, event, edit, dates.moved_dates.get(event.id), changes)
    await create_occurrences(session, church, series, dates.added_dates, changes)
    await expand_series(session, church, series, changes)


def _apply_edit(
    actor: Actor,
    selection: EventSelection,
    event: Event,
    edit: EventEdit,
    new_occurrence_date: date | None,
    changes: ChangeBatch,
) -> None:
    """Update one occurrence, and record the change for the people on it."""
    old_event = Event(**event.model_dump())
    if event.id == selection.target.id:
        event.sqlmodel_update(edit.values)
        event.starts_at, event.ends_at = edit.starts_at, edit.ends_at
    else:
        _inherit_edit(actor.church, event, edit, new_occurrence_date)
    event.occurrence_date = new_occurrence_date or event.occurrence_date

    description = _describe_differences(actor.church, old_event, event, edit)
    if description:
        for shift in selection.shifts[event.id]:
            assignments = selection.assignments[shift.id]
            changes.add_change(ChangeKind.CHANGED, event, shift, assignments, description)


async def _reset_answers(
    session: Session, church: Church, selection: EventSelection, old_days: dict[UUID, date]
) -> None:
    """Acceptances and substitution requests are for a date, so a new date resets both.

    Nobody can answer for an event that has ended, so correcting its date keeps them.
    """
    assignments = [
        assignment
        for event in selection.events
        if _get_day(church, event) != old_days[event.id] and not has_ended(event)
        for shift in selection.shifts[event.id]
        for assignment in selection.assignments[shift.id]
    ]
    for assignment in assignments:
        if assignment.state == AssignmentState.ACCEPTED:
            assignment.state = AssignmentState.ASSIGNED
    await session.exec(
        update(SubstitutionRequest)
        .where(
            col(SubstitutionRequest.assignment_id).in_([row.id for row in assignments]),
            col(SubstitutionRequest.status) == SubstitutionStatus.OPEN,
        )
        .values(status=SubstitutionStatus.WITHDRAWN)
    )


def _inherit_edit(
    church: Church, event: Event, edit: EventEdit, new_occurrence_date: date | None
) -> None:
    fields = get_inherited_fields(event, edit.changed_fields)
    event.sqlmodel_update({name: value for name, value in edit.values.items() if name in fields})
    day = _get_day(church, event)
    if new_occurrence_date and DATE_FIELD not in event.overridden_fields:
        day = new_occurrence_date
    if TIMES_FIELD in fields:
        event.starts_at, event.ends_at = edit.times.to_instants(church, day)
    elif day != _get_day(church, event):
        own_times = WallTimes.from_range(church, event.starts_at, event.ends_at)
        event.starts_at, event.ends_at = own_times.to_instants(church, day)


def _describe_differences(church: Church, old_event: Event, event: Event, edit: EventEdit) -> str:
    old_start = church.to_local(old_event.starts_at)
    sentences = []
    if _get_day(church, event) != old_start.date():
        sentences.append(f"Moved from {format_day(old_start)}. Please confirm the new date.")
    elif event.starts_at != old_event.starts_at:
        sentences.append(f"Moved from {format_time(old_start)}.")
    if event.ends_at - event.starts_at != old_event.ends_at - old_event.starts_at:
        sentences.append(f"It now ends at {format_time(church.to_local(event.ends_at))}.")
    if event.campus_id != old_event.campus_id:
        sentences.append(f"It is now at {edit.new_campus_name}.")
    if event.title != old_event.title:
        sentences.append(f"It was called {old_event.title}.")
    if event.type != old_event.type:
        sentences.append("The type of event changed.")
    return " ".join(sentences)


def _get_day(church: Church, event: Event) -> date:
    return church.to_local(event.starts_at).date()
