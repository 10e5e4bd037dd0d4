from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from watchpost.models.schedule import AssignmentState, EventType, RepeatFrequency
from watchpost.schemas.base import RequestDate, RequestTime, Schema, Title
from watchpost.schemas.members import PersonRead
from watchpost.schemas.shifts import MAX_SHIFTS_PER_EVENT, EditScope, ShiftDraft, ShiftRead


class EventRepeat(Schema):
    """The event's start supplies the weekday, or the day or week of the month."""

    frequency: RepeatFrequency
    # Inclusive. None repeats without an end.
    until: RequestDate | None


class EventCreate(Schema):
    id: UUID
    title: Title
    type: EventType
    campus_id: UUID
    starts_at: RequestTime
    ends_at: RequestTime
    repeat: EventRepeat | None = None
    shifts: list[ShiftDraft] = Field(default_factory=list, max_length=MAX_SHIFTS_PER_EVENT)


class EventUpdate(Schema):
    """Only values that differ from the named occurrence's reach the others in `scope`."""

    title: Title | None = None
    type: EventType | None = None
    campus_id: UUID | None = None
    starts_at: RequestTime | None = None
    ends_at: RequestTime | None = None
    repeat: EventRepeat | None = None
    scope: EditScope = EditScope.THIS


class EventRepeatRead(Schema):
    frequency: RepeatFrequency
    until: date | None
    # The date whose weekday, or day or week of the month, the series repeats.
    anchor_date: date


class EventBase(Schema):
    id: UUID
    title: str
    type: EventType
    campus_id: UUID
    campus_name: str
    starts_at: datetime
    ends_at: datetime


class EventSummaryRead(EventBase):
    slot_count: int
    # Slots for which somebody has accepted or been asked.
    filled_count: int
    open_count: int
    # The first few who have accepted or been asked.
    people: list[PersonRead]
    # None if the caller has no undeclined shift; `assigned` while any is unanswered.
    my_state: AssignmentState | None


class EventRead(EventBase):
    repeat: EventRepeatRead | None
    has_ended: bool
    # For editing, cancelling and adding a shift. Empty if the caller cannot edit the event.
    edit_scopes: list[EditScope]
    shifts: list[ShiftRead]
