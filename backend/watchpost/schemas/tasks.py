from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from watchpost.models.tasks import TaskRepeatRule, TaskStatus
from watchpost.schemas.base import Page, RequestTime, Schema, Title, limit_text
from watchpost.schemas.members import PersonRead

MAX_CHECKLIST_ITEM_COUNT = 50


class ChecklistItemWrite(Schema):
    """An item keeps its stored `isDone` for as long as it keeps its client-generated `id`."""

    id: UUID
    text: Annotated[str, limit_text(200, min_length=1)]


def _validate_unique_ids(items: list[ChecklistItemWrite]) -> list[ChecklistItemWrite]:
    if len({item.id for item in items}) != len(items):
        raise ValueError("each checklist item must have a distinct id")
    return items


Checklist = Annotated[
    list[ChecklistItemWrite],
    Field(max_length=MAX_CHECKLIST_ITEM_COUNT),
    AfterValidator(_validate_unique_ids),
]
TaskDetails = Annotated[str, limit_text(5000, multiline=True)]


class TaskUpdate(Schema):
    """Omitted fields are unchanged. Null clears `campusId`, `assigneeId` and `dueAt`."""

    title: Title | None = None
    details: TaskDetails | None = None
    checklist: Checklist | None = None
    campus_id: UUID | None = None
    assignee_id: UUID | None = None
    due_at: RequestTime | None = None
    repeat_rule: TaskRepeatRule | None = None


class TaskCreate(TaskUpdate):
    """The task starts at the top of To-Do."""

    id: UUID
    title: Title


class TaskMove(Schema):
    """`afterTaskId` is the card directly above the drop point; null is the top of the column."""

    status: TaskStatus
    after_task_id: UUID | None = None


class ChecklistItemUpdate(Schema):
    is_done: bool


class ChecklistItemRead(Schema):
    id: UUID
    text: str
    is_done: bool


class TaskDueState(StrEnum):
    UPCOMING = "upcoming"
    DUE_TODAY = "due_today"
    OVERDUE = "overdue"


class TaskRead(Schema):
    id: UUID
    title: str
    details: str
    checklist: list[ChecklistItemRead]
    status: TaskStatus
    campus_id: UUID | None
    campus_name: str | None
    assignee: PersonRead | None
    due_at: datetime | None
    # None for a task that is done or has no due time.
    due_state: TaskDueState | None
    repeat_rule: TaskRepeatRule
    created_by: PersonRead | None
    created_at: datetime
    completed_by: PersonRead | None
    completed_at: datetime | None
    can_delete: bool


class TaskColumnRead(Page[TaskRead]):
    status: TaskStatus
    # The tasks of all pages that match the filters.
    total_count: int


class TaskBoardRead(Schema):
    """The columns To-Do, In Progress and Done, in that order."""

    columns: list[TaskColumnRead]


class TaskMoveRead(Schema):
    task: TaskRead
    # Present only if this move created it.
    successor: TaskRead | None
