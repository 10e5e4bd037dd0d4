from datetime import datetime
from uuid import UUID

from watchpost.schemas.base import Schema
from watchpost.schemas.members import PersonRead


class DutyRead(Schema):
    """One person's post at one event."""

    assignment_id: UUID
    shift_id: UUID
    event_id: UUID
    event_title: str
    role_name: str
    campus_id: UUID
    campus_name: str
    starts_at: datetime
    ends_at: datetime
    check_in_opens_at: datetime
    is_check_in_open: bool
    checked_in_at: datetime | None


class CurrentDutyRead(DutyRead):
    # The others who serve at the same event.
    teammates: list[PersonRead]


class DutyRosterEntryRead(DutyRead):
    person: PersonRead
    # Present only while the person is checked in and has a number.
    phone: str | None
    can_check_in: bool
    can_undo_check_in: bool
