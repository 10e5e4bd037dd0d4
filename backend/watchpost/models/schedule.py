from datetime import date, datetime, time, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Column, Index, Text, UniqueConstraint
from sqlmodel import Field, SQLModel

from watchpost.models.base import ChurchRecord, Record


class EventType(StrEnum):
    SERVICE = "service"
    TRAINING = "training"
    OTHER = "other"


class AssignmentState(StrEnum):
    ASSIGNED = "assigned"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class RepeatFrequency(StrEnum):
    WEEKLY = "weekly"
    MONTHLY_BY_DATE = "monthly_by_date"
    MONTHLY_BY_WEEKDAY = "monthly_by_weekday"
    MONTHLY_BY_LAST_WEEKDAY = "monthly_by_last_weekday"


class EventSeries(ChurchRecord, table=True):
    """A repeat rule, and the values that occurrences get when they are generated."""

    __tablename__ = "event_series"

    campus_id: UUID = Field(foreign_key="campus.id")
    title: str
    type: EventType
    # Both are in the church's wall time.
    start_time: time
    duration: timedelta
    frequency: RepeatFrequency
    # Supplies the weekday, the day of the month and the week of the month.
    anchor_date: date
    # Inclusive. None if the series has no end.
    until: date | None
    # A date of the rule up to here that has no event was cancelled.
    expanded_through: date


class ShiftTemplate(Record, table=True):
    """A shift that each generated occurrence of a series gets."""

    __tablename__ = "shift_template"

    series_id: UUID = Field(foreign_key="event_series.id", ondelete="CASCADE", index=True)
    role_name: str
    slot_count: int
    position: int
    # False once the shift is removed from later occurrences. Earlier ones still refer to the row.
    is_active: bool = True


class ShiftTemplateRequirement(SQLModel, table=True):
    __tablename__ = "shift_template_requirement"

    template_id: UUID = Field(foreign_key="shift_template.id", ondelete="CASCADE", primary_key=True)
    accolade_id: UUID = Field(foreign_key="accolade.id", ondelete="CASCADE", primary_key=True)


class Rotation(SQLModel, table=True):
    template_id: UUID = Field(foreign_key="shift_template.id", ondelete="CASCADE", primary_key=True)
    created_by_id: UUID = Field(foreign_key="membership.id")
    people_per_turn: int
    # The next generated occurrence starts with the first member at or after this position.
    next_position: int = 0


class RotationMember(SQLModel, table=True):
    __tablename__ = "rotation_member"

    template_id: UUID = Field(
        foreign_key="rotation.template_id", ondelete="CASCADE", primary_key=True
    )
    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True, index=True)
    position: int


class Event(ChurchRecord, table=True):
    __table_args__ = (
        Index(None, "church_id", "starts_at", "id"),
        Index(None, "series_id", "occurrence_date"),
        Index(None, "starts_at"),
        CheckConstraint("ends_at > starts_at", name="positive_duration"),
    )

    campus_id: UUID = Field(foreign_key="campus.id")
    title: str
    type: EventType
    starts_at: datetime
    ends_at: datetime
    series_id: UUID | None = Field(default=None, foreign_key="event_series.id")
    # The date that the repeat rule gave, even if this occurrence was then moved.
    occurrence_date: date | None = None
    # The fields that were edited for this occurrence alone, which edits of the series skip.
    # Pydantic copies `default`; it would inspect a `default_factory` for each generated row.
    overridden_fields: list[str] = Field(
        default=[], sa_column=Column(ARRAY(Text), nullable=False, server_default="{}")
    )


class Shift(ChurchRecord, table=True):
    __table_args__ = (CheckConstraint("slot_count BETWEEN 1 AND 20", name="slot_count_range"),)

    event_id: UUID = Field(foreign_key="event.id", ondelete="CASCADE", index=True)
    role_name: str
    slot_count: int
    position: int = 0
    template_id: UUID | None = Field(
        default=None, foreign_key="shift_template.id", ondelete="SET NULL", index=True
    )
    # The fields that were edited for this occurrence alone, which edits of the series skip.
    overridden_fields: list[str] = Field(
        default=[], sa_column=Column(ARRAY(Text), nullable=False, server_default="{}")
    )


class ShiftRequirement(SQLModel, table=True):
    __tablename__ = "shift_requirement"

    shift_id: UUID = Field(foreign_key="shift.id", ondelete="CASCADE", primary_key=True)
    accolade_id: UUID = Field(foreign_key="accolade.id", ondelete="CASCADE", primary_key=True)


class ShiftAssignment(Record, table=True):
    __tablename__ = "shift_assignment"
    __table_args__ = (UniqueConstraint("shift_id", "membership_id"),)

    shift_id: UUID = Field(foreign_key="shift.id", ondelete="CASCADE")
    membership_id: UUID = Field(foreign_key="membership.id", index=True)
    state: AssignmentState = AssignmentState.ASSIGNED
    # None when the member took the slot themselves.
    assigned_by_id: UUID | None = Field(default=None, foreign_key="membership.id")
    is_from_rotation: bool = False
    # The church's date on which the latest reminder was sent.
    reminded_on: date | None = None
