from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from watchpost.models.base import Record
from watchpost.models.churches import AlertKind


class AlertSubject(StrEnum):
    """What a tap on the alert opens. `AlertRecord.subject_id` identifies it."""

    ANNOUNCEMENT = "announcement"
    CHANNEL = "channel"
    EMERGENCY = "emergency"
    EVENT = "event"
    INCIDENT = "incident"
    MEMBER = "member"
    TASK = "task"
    # These have no `subject_id`.
    OPERATIONS_SUMMARY = "operations_summary"
    OWN_ACCOLADES = "own_accolades"
    SCHEDULE = "schedule"


class AlertRecord(Record, table=True):
    __tablename__ = "alert_record"
    __table_args__ = (Index(None, "membership_id", "created_at", "id"),)

    membership_id: UUID = Field(foreign_key="membership.id")
    kind: AlertKind
    title: str
    body: str
    subject: AlertSubject
    subject_id: UUID | None
    is_drill: bool = False
    read_at: datetime | None = None
