from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from watchpost.models.base import ChurchRecord


class EmergencyType(StrEnum):
    MEDICAL = "medical"
    MISSING_CHILD = "missing_child"
    DISTURBANCE = "disturbance"
    FIRE = "fire"
    OTHER = "other"


class EmergencyStatus(StrEnum):
    ACTIVE = "active"
    RESOLVED = "resolved"
    FALSE_ALARM = "false_alarm"


class EmergencyResponse(StrEnum):
    RESPONDING = "responding"
    ACKNOWLEDGED = "acknowledged"


class TimelineEntryKind(StrEnum):
    RAISED = "raised"
    RESPONDING = "responding"
    ACKNOWLEDGED = "acknowledged"
    UPDATE = "update"
    ESCALATED = "escalated"
    RESOLVED = "resolved"
    FALSE_ALARM = "false_alarm"


class Emergency(ChurchRecord, table=True):
    """`created_by_id` is the sender."""

    __table_args__ = (
        Index(None, "church_id", postgresql_where=text("ended_at IS NULL")),
        CheckConstraint("(status = 'ACTIVE') = (ended_at IS NULL)", name="ended_has_time"),
    )

    campus_id: UUID = Field(foreign_key="campus.id")
    # The shift on which the sender was serving.
    shift_id: UUID | None = Field(
        default=None, foreign_key="shift.id", ondelete="SET NULL", index=True
    )
    type: EmergencyType
    location: str
    is_drill: bool
    status: EmergencyStatus = EmergencyStatus.ACTIVE
    escalated_at: datetime | None = None
    ended_at: datetime | None = None
    # Incremented under the row lock each time that the emergency is sent to open apps.
    revision: int = 0
    published_seen_count: int = 0


class EmergencyRecipient(SQLModel, table=True):
    __tablename__ = "emergency_recipient"

    emergency_id: UUID = Field(foreign_key="emergency.id", primary_key=True)
    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True)
    # The post at which the recipient was on duty when they were alerted.
    role_name: str | None = None
    seen_at: datetime | None = None
    response: EmergencyResponse | None = None


class EmergencyTimelineEntry(ChurchRecord, table=True):
    """`created_by_id` is None for an escalation."""

    __tablename__ = "emergency_timeline_entry"

    emergency_id: UUID = Field(foreign_key="emergency.id", index=True)
    kind: TimelineEntryKind
    body: str = ""
