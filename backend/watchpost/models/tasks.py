from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Column, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field
from typing_extensions import TypedDict

from watchpost.models.base import ChurchRecord


class TaskStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "in_progress"
    DONE = "done"


class TaskRepeatRule(StrEnum):
    NONE = "none"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class ChecklistItem(TypedDict):
    id: str
    text: str
    is_done: bool


class Task(ChurchRecord, table=True):
    __table_args__ = (
        Index(None, "church_id", "status", "position", "id"),
        Index(None, "assignee_id", "status", "position", "id"),
        Index(None, "due_at", postgresql_where=text("completed_at IS NULL")),
        CheckConstraint("(status = 'DONE') = (completed_at IS NOT NULL)", name="done_has_time"),
        CheckConstraint("(due_at IS NULL) = (repeat_anchor_at IS NULL)", name="due_has_anchor"),
    )

    title: str
    details: str = ""
    # Replaced as a whole under the row lock: the ORM does not track changes inside the list.
    checklist: list[ChecklistItem] = Field(
        default_factory=list, sa_column=Column(JSONB, nullable=False)
    )
    campus_id: UUID | None = Field(default=None, foreign_key="campus.id")
    assignee_id: UUID | None = Field(default=None, foreign_key="membership.id")
    status: TaskStatus = TaskStatus.TODO
    # The ascending sort key within the church's tasks of one status.
    position: int = Field(default=0, sa_type=BigInteger)
    due_at: datetime | None = None
    is_due_alert_sent: bool = False
    repeat_rule: TaskRepeatRule = TaskRepeatRule.NONE
    # The series' first due time. Successors return to its day of the month and its wall time
    # after a short month or a daylight saving gap.
    repeat_anchor_at: datetime | None = None
    # No foreign key: the value outlives the successor, so a task never creates a second one.
    successor_id: UUID | None = None
    completed_at: datetime | None = None
    completed_by_id: UUID | None = Field(default=None, foreign_key="membership.id")
