"""Changing the dates of a series: its repeat rule and its end."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.schedule import Event, EventSeries
from watchpost.schemas.events import EventRepeat
from watchpost.services.schedule.expansion import get_last_generated_date, get_repeat_rule
from watchpost.services.schedule.recurrence import (
    ONE_DAY,
    RepeatRule,
    RuleChange,
    require_valid_repeat,
)
from watchpost.services.schedule.scopes import EventSelection
from watchpost.services.schedule.series_split import split_series


@dataclass
class DateChanges:
    """What a change of a series means for its occurrences."""

    # New occurrence dates, by event id.
    moved_dates: dict[UUID, date] = field(default_factory=dict)
    cancelled_event_ids: set[UUID] = field(default_factory=set)
    added_dates: set[date] = field(default_factory=set)


def get_occurrence_date(event: Event) -> date:
    if event.occurrence_date is None:
        raise ValueError(f"Event {event.id} has no occurrence_date.")
    return event.occurrence_date


def set_series_end(series: EventSeries, until: date | None) -> None:
    series.until = until
    series.expanded_through = min(series.expanded_through, until or date.max)


def change_series_end(
    series: EventSeries, selection: EventSelection, until: date | None
) -> DateChanges:
    if until == series.until:
        return DateChanges()
    require_valid_repeat(get_repeat_rule(series), get_occurrence_date(selection.target), until)
    set_series_end(series, until)
    return DateChanges(
        cancelled_event_ids={
            event.id for event in selection.events if until and get_occurrence_date(event) > until
        }
    )


async def change_series_rule(
    session: Session,
    church: Church,
    series: EventSeries,
    selection: EventSelection,
    anchor_date: date,
    repeat: EventRepeat,
) -> DateChanges:
    """Give `series` a rule in which the selection's target falls on `anchor_date`.

    Each selected occurrence moves to its counterpart under the new rule, or is cancelled if it
    has none. The counterpart of a cancelled date stays cancelled.
    """
    new_rule = RepeatRule(repeat.frequency, anchor_date)
    require_valid_repeat(new_rule, anchor_date, repeat.until)
    rule_change = RuleChange(series.frequency, get_occurrence_date(selection.target), new_rule)
    events = _list_movable_events(church, selection, rule_change)
    first_old_date = min(map(get_occurrence_date, events))
    old_dates = get_repeat_rule(series).list_dates(first_old_date, series.expanded_through)
    counterparts = {
        old_date: new_date
        for old_date in {*old_dates, *map(get_occurrence_date, events)}
        if (new_date := rule_change.map_date(old_date)) and new_date <= (repeat.until or date.max)
    }
    await split_series(session, series, [event.id for event in events], first_old_date - ONE_DAY)

    series.frequency, series.anchor_date, series.until = repeat.frequency, anchor_date, repeat.until
    series.expanded_through = max(get_last_generated_date(church, series), *counterparts.values())
    changes = _match_events(events, counterparts)
    new_dates = new_rule.list_dates(min(counterparts.values()), series.expanded_through)
    changes.added_dates = set(new_dates) - set(counterparts.values())
    return changes


def _list_movable_events(
    church: Church, selection: EventSelection, rule_change: RuleChange
) -> list[Event]:
    """Leave out earlier occurrences that the new rule would move into the past."""
    events = []
    for event in selection.events:
        old_date = get_occurrence_date(event)
        new_date = rule_change.map_date(old_date) or old_date
        if old_date >= rule_change.replaced_date or new_date > church.get_today():
            events.append(event)
    return events


def _match_events(events: Collection[Event], counterparts: dict[date, date]) -> DateChanges:
    changes = DateChanges()
    for event in events:
        if new_date := counterparts.get(get_occurrence_date(event)):
            changes.moved_dates[event.id] = new_date
        else:
            changes.cancelled_event_ids.add(event.id)
    return changes
