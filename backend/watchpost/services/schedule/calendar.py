"""The month, week and list views."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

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
from watchpost.services.pagination import TIME_KEY_ADAPTER, Ordering, PageRequest, fetch_page
from watchpost.services.people import load_people
from watchpost.services.schedule.recurrence import MAX_EVENT_DURATION, ONE_DAY
from watchpost.services.schedule.slots import IS_UNDECLINED, select_open_count
from watchpost.services.statements import ACTOR_ID, NamedRow, bind_actor, select_rows

MAX_RANGE_DAYS = 100
MAX_LISTED_PEOPLE = 5
START_ORDER = Ordering([col(Event.starts_at), col(Event.id)], TIME_KEY_ADAPTER)

_IS_SHIFT_OF_EVENT = col(Shift.event_id) == Event.id
_SLOT_COUNT = select(func.coalesce(func.sum(Shift.slot_count), 0)).where(_IS_SHIFT_OF_EVENT)
_OPEN_COUNT = select(func.coalesce(func.sum(select_open_count()), 0)).where(_IS_SHIFT_OF_EVENT)
_LISTED_IDS = (
    select(ShiftAssignment.membership_id)
    .join(Shift)
    .where(_IS_SHIFT_OF_EVENT, IS_UNDECLINED)
    .group_by(col(ShiftAssignment.membership_id))
    .order_by(
        func.min(Shift.position),
        func.min(ShiftAssignment.created_at),
        col(ShiftAssignment.membership_id),
    )
    .limit(MAX_LISTED_PEOPLE)
)
_OWN_STATES = (
    select(col(ShiftAssignment.state))
    .join(Shift)
    .where(_IS_SHIFT_OF_EVENT, ShiftAssignment.membership_id == ACTOR_ID, IS_UNDECLINED)
)
_UNANSWERED_FIRST = col(ShiftAssignment.state) != AssignmentState.ASSIGNED
# Subqueries, unlike grouped joins, run only for the events of the returned page.
_SUMMARY_STATEMENT = select_rows(
    col(Event.id),
    col(Event.title),
    col(Event.type),
    col(Event.campus_id),
    col(Campus.name).label("campus_name"),
    col(Event.starts_at),
    col(Event.ends_at),
    _SLOT_COUNT.label("slot_count"),
    _OPEN_COUNT.label("open_count"),
    func.array(_LISTED_IDS.scalar_subquery()).label("listed_ids"),
    _OWN_STATES.order_by(_UNANSWERED_FIRST).limit(1).label("my_state"),
).join_from(Event, Campus)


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
    rows = await session.exec(
        _select_events(actor, event_filter, actor.church.get_day_start(first_day))
        .where(Event.starts_at < actor.church.get_day_start(last_day + ONE_DAY))
        .order_by(*START_ORDER.columns)
    )
    return await _summarize_events(session, actor, rows.all())


async def list_upcoming_events(
    session: Session, actor: Actor, event_filter: EventFilter, page: PageRequest
) -> Page[EventSummaryRead]:
    statement = _select_events(actor, event_filter, get_now())
    rows, next_cursor = await fetch_page(session, statement, START_ORDER, page)
    return Page(items=await _summarize_events(session, actor, rows), next_cursor=next_cursor)


def _select_events(
    actor: Actor, event_filter: EventFilter, ends_after: datetime
) -> SelectOfScalar[NamedRow]:
    statement = _SUMMARY_STATEMENT.params(bind_actor(actor)).where(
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
        statement = statement.where(_OWN_STATES.exists())
    return statement


async def _summarize_events(
    session: Session, actor: Actor, rows: Sequence[NamedRow]
) -> list[EventSummaryRead]:
    people = await load_people(session, (key for row in rows for key in row.listed_ids))
    return [
        EventSummaryRead(
            id=row.id,
            title=row.title,
            type=row.type,
            campus_id=row.campus_id,
            campus_name=row.campus_name,
            starts_at=actor.church.to_local(row.starts_at),
            ends_at=actor.church.to_local(row.ends_at),
            slot_count=row.slot_count,
            filled_count=row.slot_count - row.open_count,
            open_count=row.open_count,
            people=[people[membership_id] for membership_id in row.listed_ids],
            my_state=row.my_state,
        )
        for row in rows
    ]
