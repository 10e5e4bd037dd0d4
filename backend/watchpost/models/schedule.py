from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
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


class Event(ChurchRecord, table=True):
    __table_args__ = (
        Index(None, "church_id", "starts_at", "id"),
        CheckConstraint("ends_at > starts_at", name="positive_duration"),
    )

    campus_id: UUID = Field(foreign_key="campus.id")
    title: str
    type: EventType
    starts_at: datetime
    ends_at: datetime


class Shift(ChurchRecord, table=True):
    __table_args__ = (CheckConstraint("slot_count BETWEEN 1 AND 20", name="slot_count_range"),)

    event_id: UUID = Field(foreign_key="event.id", ondelete="CASCADE", index=True)
    role_name: str
    slot_count: int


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
