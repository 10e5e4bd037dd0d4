from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, Uuid, text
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
    RESOURCE = "resource"
    TASK = "task"
    # These have no `subject_id`.
    OPERATIONS_SUMMARY = "operations_summary"
    OWN_ACCOLADES = "own_accolades"
    SCHEDULE = "schedule"


# A literal, because the planner cannot match a bound parameter to a partial index.
IS_IN_INBOX = text("kind <> 'CHAT'")


class AlertRecord(Record, table=True):
    """One recipient's copy of an alert.

    The copies share `id`, so one socket event and one push payload serve all recipients.
    """

    __tablename__ = "alert_record"
    __table_args__ = (
        Index(None, "membership_id", "created_at", "id", postgresql_where=IS_IN_INBOX),
        Index(None, "membership_id", postgresql_where=text(f"{IS_IN_INBOX} AND read_at IS NULL")),
        Index(None, "subject_id", postgresql_where=IS_IN_INBOX),
        Index(None, "delivery_due_at", postgresql_where=text("delivery_due_at IS NOT NULL")),
    )

    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True)
    kind: AlertKind
    title: str
    body: str
    subject: AlertSubject
    subject_id: UUID | None
    is_drill: bool = False
    read_at: datetime | None = None
    # When to next try the push or the e-mail; None once it is delivered or dropped.
    delivery_due_at: datetime | None = None
    # The `DeviceSession` ids that an earlier, partly failed attempt reached.
    delivered_device_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
