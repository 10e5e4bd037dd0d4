"""The month, week and list views."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlmodel import col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import InvalidInputError
from watchpost.models.churches import Campus
from watchpost.models.schedule import AssignmentState, Event, EventType, Shift, ShiftAssignment
from watchpost.schemas.base import Page
from watchpost.schemas.events import EventSummaryRead
from watchpost.services.actor import Actor
from watchpost.services.eligibility import get_day_start
from watchpost.services.pagination import Ordering, PageRequest, fetch_page
from watchpost.services.people import load_people
from watchpost.services.schedule.event_detail import build_event_base
from watchpost.services.schedule.recurrence import MAX_EVENT_DURATION, ONE_DAY
from watchpost.services.schedule.slots import IS_UNDECLINED, select_open_count

MAX_RANGE_DAYS = 100
MAX_LISTED_PEOPLE = 5
START_ORDER = Ordering(
    [col(Event.starts_at), col(Event.id)], TypeAdapter(tuple[AwareDatetime, UUID])
)


@dataclass(frozen=True)
class EventFilter:
    campus_id: UUID | None
    type: EventType | None
    is_mine: bool


async def list_calendar_events(
    session: Session, actor: Actor, first_day: date, last_day: date, event_filter: EventFilter
) -> list[EventSummaryRead]:
    if not 0 <= (last_day - first_day).days < MAX_RANGE_DAYS:
        raise InvalidInputError(f"firstDay to lastDay must span 1 to {MAX_RANGE_DAYS} days.")
    events = await session.exec(
        _select_events(actor, event_filter, get_day_start(actor.church, first_day))
        .where(Event.starts_at < get_day_start(actor.church, last_day + ONE_DAY))
        .order_by(*START_ORDER.columns)
    )
    return await _summarize_events(session, actor, events.all())


async def list_upcoming_events(
    session: Session, actor: Actor, event_filter: EventFilter, page: PageRequest
) -> Page[EventSummaryRead]:
    statement = _select_events(actor, event_filter, get_now())
    events, next_cursor = await fetch_page(session, statement, START_ORDER, page)
    return Page(items=await _summarize_events(session, actor, events), next_cursor=next_cursor)


def _select_events(
    actor: Actor, event_filter: EventFilter, ends_after: datetime
) -> SelectOfScalar[Event]:
    statement = select(Event).where(
        Event.church_id == actor.church.id,
        Event.ends_at > ends_after,
        # Bounds the index scan. The extra day covers a clock change within an event.
        Event.starts_at > ends_after - MAX_EVENT_DURATION - ONE_DAY,
    )
    if event_filter.campus_id:
        statement = statement.where(Event.campus_id == event_filter.campus_id)
    if event_filter.type:
        statement = statement.where(Event.type == event_filter.type)
    if event_filter.is_mine:
        own_event_ids = (
            select(Shift.event_id)
            .join(ShiftAssignment)
            .where(ShiftAssignment.membership_id == actor.id, IS_UNDECLINED)
        )
        statement = statement.where(col(Event.id).in_(own_event_ids))
    return statement


async def _summarize_events(
    session: Session, actor: Actor, events: Sequence[Event]
) -> list[EventSummaryRead]:
    if not events:
        return []
    event_ids = [event.id for event in events]
    totals = await _load_totals(session, event_ids)
    states = await _load_states(session, event_ids)
    listed_ids = {event_id: list(states[event_id])[:MAX_LISTED_PEOPLE] for event_id in event_ids}
    people = await load_people(session, (key for keys in listed_ids.values() for key in keys))

    summaries = []
    for event in events:
        if event.id not in totals:
            # It was cancelled between the queries.
            continue
        campus_name, slot_count, open_count = totals[event.id]
        summaries.append(
            EventSummaryRead(
                **vars(build_event_base(actor.church, event, campus_name)),
                is_repeating=event.series_id is not None,
                slot_count=slot_count,
                filled_count=slot_count - open_count,
                open_count=open_count,
                people=[people[membership_id] for membership_id in listed_ids[event.id]],
                person_count=len(states[event.id]),
                my_state=states[event.id].get(actor.id),
            )
        )
    return summaries


async def _load_totals(session: Session, event_ids: list[UUID]) -> dict[UUID, tuple[str, int, int]]:
    """Load the campus name, slot count and open count by event id."""
    rows = await session.exec(
        select(
            Event.id,
            Campus.name,
            func.coalesce(func.sum(Shift.slot_count), 0),
            func.coalesce(func.sum(select_open_count()), 0),
        )
        .select_from(Event)
        .join(Campus)
        .outerjoin(Shift, col(Shift.event_id) == Event.id)
        .where(col(Event.id).in_(event_ids))
        .group_by(col(Event.id), Campus.name)
    )
    return {event_id: (name, slots, open_count) for event_id, name, slots, open_count in rows}


async def _load_states(
    session: Session, event_ids: list[UUID]
) -> defaultdict[UUID, dict[UUID, AssignmentState]]:
    """Load undeclined states by event id and membership id. Unanswered takes precedence."""
    rows = await session.exec(
        select(Shift.event_id, ShiftAssignment.membership_id, col(ShiftAssignment.state))
        .join(ShiftAssignment)
        .where(col(Shift.event_id).in_(event_ids), IS_UNDECLINED)
        .order_by(col(Shift.position), col(ShiftAssignment.created_at), col(ShiftAssignment.id))
    )
    states: defaultdict[UUID, dict[UUID, AssignmentState]] = defaultdict(dict)
    for event_id, membership_id, state in rows:
        if states[event_id].get(membership_id) != AssignmentState.ASSIGNED:
            states[event_id][membership_id] = state
    return states
