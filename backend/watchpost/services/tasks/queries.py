"""Reading tasks: the board, a page of one column, one task, and the caller's open tasks."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, func
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.tasks import Task, TaskStatus
from watchpost.schemas.base import Page
from watchpost.schemas.tasks import (
    ChecklistItemRead,
    TaskBoardRead,
    TaskColumnRead,
    TaskDueState,
    TaskRead,
)
from watchpost.services.actor import Actor
from watchpost.services.campuses import load_campuses
from watchpost.services.pagination import Ordering, PageRequest, fetch_page
from watchpost.services.people import load_people
from watchpost.services.records import get_record

FIRST_PAGE_SIZES = {TaskStatus.TODO: 50, TaskStatus.IN_PROGRESS: 50, TaskStatus.DONE: 20}
IS_OPEN = col(Task.status).in_([TaskStatus.TODO, TaskStatus.IN_PROGRESS])

_BigInteger = Annotated[int, Field(gt=-(2**63), lt=2**63)]
_COLUMN_ORDERING = Ordering(
    [col(Task.position), col(Task.id)], TypeAdapter(tuple[_BigInteger, UUID])
)


@dataclass(frozen=True)
class TaskFilter:
    campus_id: UUID | None = None
    assignee_id: UUID | None = None


async def read_board(session: Session, actor: Actor, task_filter: TaskFilter) -> TaskBoardRead:
    conditions = _build_conditions(actor, task_filter)
    count_rows = await session.exec(
        select(Task.status, func.count()).where(*conditions).group_by(col(Task.status))
    )
    counts = dict(count_rows.all())
    tasks: list[Task] = []
    next_cursors = {}
    for status, page_size in FIRST_PAGE_SIZES.items():
        column_tasks, next_cursors[status] = await _fetch_column(
            session, conditions, status, PageRequest(None, page_size)
        )
        tasks.extend(column_tasks)
    items = await build_task_reads(session, actor, tasks)
    return TaskBoardRead(
        columns=[
            TaskColumnRead(
                status=status,
                total_count=counts.get(status, 0),
                items=[item for item in items if item.status == status],
                next_cursor=next_cursors[status],
            )
            for status in TaskStatus
        ]
    )


async def list_tasks(
    session: Session, actor: Actor, status: TaskStatus, task_filter: TaskFilter, page: PageRequest
) -> Page[TaskRead]:
    conditions = _build_conditions(actor, task_filter)
    tasks, next_cursor = await _fetch_column(session, conditions, status, page)
    return Page(items=await build_task_reads(session, actor, tasks), next_cursor=next_cursor)


async def list_my_open_tasks(session: Session, actor: Actor, limit: int) -> list[TaskRead]:
    """Return the actor's open tasks by due time: overdue first, and undated last."""
    tasks = await session.exec(
        select(Task)
        .where(Task.assignee_id == actor.id, IS_OPEN)
        .order_by(col(Task.due_at).nulls_last(), col(Task.position), col(Task.id))
        .limit(limit)
    )
    return await build_task_reads(session, actor, tasks.all())


async def read_task(session: Session, actor: Actor, task_id: UUID) -> TaskRead:
    return await build_task_read(session, actor, await get_record(session, actor, Task, task_id))


async def build_task_read(session: Session, actor: Actor, task: Task) -> TaskRead:
    [task_read] = await build_task_reads(session, actor, [task])
    return task_read


async def build_task_reads(session: Session, actor: Actor, tasks: Sequence[Task]) -> list[TaskRead]:
    if not tasks:
        return []
    church, now = actor.church, get_now()
    campus_names = {campus.id: campus.name for campus in await load_campuses(session, church.id)}
    people = await load_people(
        session,
        (
            membership_id
            for task in tasks
            for membership_id in (task.assignee_id, task.created_by_id, task.completed_by_id)
        ),
    )
    return [
        TaskRead(
            id=task.id,
            title=task.title,
            details=task.details,
            checklist=[ChecklistItemRead.model_validate(item) for item in task.checklist],
            status=task.status,
            campus_id=task.campus_id,
            campus_name=campus_names[task.campus_id] if task.campus_id else None,
            assignee=people[task.assignee_id] if task.assignee_id else None,
            due_at=church.to_optional_local(task.due_at),
            due_state=_get_due_state(church, task, now),
            repeat_rule=task.repeat_rule,
            created_by=people[task.created_by_id] if task.created_by_id else None,
            created_at=church.to_local(task.created_at),
            completed_by=people[task.completed_by_id] if task.completed_by_id else None,
            completed_at=church.to_optional_local(task.completed_at),
            can_delete=can_delete_task(actor, task),
        )
        for task in tasks
    ]


def can_delete_task(actor: Actor, task: Task) -> bool:
    return actor.is_leader or task.created_by_id == actor.id


def _get_due_state(church: Church, task: Task, now: datetime) -> TaskDueState | None:
    if task.due_at is None or task.status == TaskStatus.DONE:
        return None
    if task.due_at < now:
        return TaskDueState.OVERDUE
    if church.to_local(task.due_at).date() == church.to_local(now).date():
        return TaskDueState.DUE_TODAY
    return TaskDueState.UPCOMING


def _build_conditions(actor: Actor, task_filter: TaskFilter) -> list[ColumnElement[bool]]:
    conditions = [col(Task.church_id) == actor.church.id]
    if task_filter.campus_id:
        conditions.append(col(Task.campus_id) == task_filter.campus_id)
    if task_filter.assignee_id:
        conditions.append(col(Task.assignee_id) == task_filter.assignee_id)
    return conditions


async def _fetch_column(
    session: Session, conditions: list[ColumnElement[bool]], status: TaskStatus, page: PageRequest
) -> tuple[Sequence[Task], str | None]:
    statement = select(Task).where(*conditions, Task.status == status)
    return await fetch_page(session, statement, _COLUMN_ORDERING, page)
