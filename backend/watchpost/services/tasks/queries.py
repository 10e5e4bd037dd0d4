"""Reading tasks: the board, a page of one column, one task, and the caller's open tasks."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, bindparam, func
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.churches import Campus, Church
from watchpost.models.members import Membership
from watchpost.models.tasks import Task, TaskStatus
from watchpost.schemas.base import Page
from watchpost.schemas.tasks import (
    TaskBoardRead,
    TaskColumnRead,
    TaskDueState,
    TaskRead,
)
from watchpost.services.actor import Actor
from watchpost.services.pagination import Ordering, PageRequest, fetch_page
from watchpost.services.people import PersonColumns
from watchpost.services.statements import ACTOR_ID, CHURCH_ID, NamedRow, bind_actor, select_rows

FIRST_PAGE_SIZES = {TaskStatus.TODO: 50, TaskStatus.IN_PROGRESS: 50, TaskStatus.DONE: 20}
IS_OPEN = col(Task.status).in_([TaskStatus.TODO, TaskStatus.IN_PROGRESS])

_BigInteger = Annotated[int, Field(gt=-(2**63), lt=2**63)]
_COLUMN_ORDERING = Ordering(
    [col(Task.position), col(Task.id)], TypeAdapter(tuple[_BigInteger, UUID])
)

_Assignee, _Creator, _Completer = aliased(Membership), aliased(Membership), aliased(Membership)
_TASK_STATEMENT = (
    select_rows(
        col(Task.id),
        col(Task.title),
        col(Task.details),
        col(Task.checklist),
        col(Task.status),
        col(Task.position),
        col(Task.campus_id),
        col(Task.due_at),
        col(Task.repeat_rule),
        col(Task.created_at),
        col(Task.created_by_id),
        col(Task.completed_at),
        col(Campus.name).label("campus_name"),
        PersonColumns("assignee", _Assignee),
        PersonColumns("created_by", _Creator),
        PersonColumns("completed_by", _Completer),
    )
    .select_from(Task)
    .outerjoin(Campus, col(Campus.id) == Task.campus_id)
    .outerjoin(_Assignee, col(_Assignee.id) == Task.assignee_id)
    .outerjoin(_Creator, col(_Creator.id) == Task.created_by_id)
    .outerjoin(_Completer, col(_Completer.id) == Task.completed_by_id)
    .where(Task.church_id == CHURCH_ID)
)
_ONE_TASK_STATEMENT = _TASK_STATEMENT.where(Task.id == bindparam("task_id"))
_OWN_OPEN_TASKS_STATEMENT = (
    _TASK_STATEMENT.where(Task.assignee_id == ACTOR_ID, IS_OPEN)
    .order_by(col(Task.due_at).nulls_last(), col(Task.position), col(Task.id))
    .limit(bindparam("limit"))
)


@dataclass(frozen=True)
class TaskFilter:
    campus_id: UUID | None = None
    assignee_id: UUID | None = None


async def read_board(session: Session, actor: Actor, task_filter: TaskFilter) -> TaskBoardRead:
    count_rows = await session.exec(
        select(Task.status, func.count())
        .where(Task.church_id == actor.church.id, *_build_conditions(task_filter))
        .group_by(col(Task.status))
    )
    counts = dict(count_rows.all())
    columns = []
    for status, page_size in FIRST_PAGE_SIZES.items():
        page = await list_tasks(session, actor, status, task_filter, PageRequest(None, page_size))
        columns.append(
            TaskColumnRead(status=status, total_count=counts.get(status, 0), **dict(page))
        )
    return TaskBoardRead(columns=columns)


async def list_tasks(
    session: Session, actor: Actor, status: TaskStatus, task_filter: TaskFilter, page: PageRequest
) -> Page[TaskRead]:
    statement = _TASK_STATEMENT.where(Task.status == status, *_build_conditions(task_filter))
    rows, next_cursor = await fetch_page(
        session, statement.params(bind_actor(actor)), _COLUMN_ORDERING, page
    )
    return Page(items=[_build_task(actor, row) for row in rows], next_cursor=next_cursor)


async def list_my_open_tasks(session: Session, actor: Actor, limit: int) -> list[TaskRead]:
    """Return the actor's open tasks by due time: overdue first, and undated last."""
    parameters = {**bind_actor(actor), "limit": limit}
    rows = await session.exec(_OWN_OPEN_TASKS_STATEMENT, params=parameters)
    return [_build_task(actor, row) for row in rows]


async def read_task(session: Session, actor: Actor, task_id: UUID) -> TaskRead:
    rows = await session.exec(_ONE_TASK_STATEMENT, params={**bind_actor(actor), "task_id": task_id})
    row = rows.first()
    if row is None:
        raise NotFoundError(f"Task {task_id} does not exist.")
    return _build_task(actor, row)


def can_delete_task(actor: Actor, created_by_id: UUID | None) -> bool:
    return actor.is_leader or created_by_id == actor.id


def _build_task(actor: Actor, row: NamedRow) -> TaskRead:
    church = actor.church
    return TaskRead(
        id=row.id,
        title=row.title,
        details=row.details,
        checklist=row.checklist,
        status=row.status,
        campus_id=row.campus_id,
        campus_name=row.campus_name,
        assignee=row.assignee,
        due_at=church.to_optional_local(row.due_at),
        due_state=_get_due_state(church, row.status, row.due_at),
        repeat_rule=row.repeat_rule,
        created_by=row.created_by,
        created_at=church.to_local(row.created_at),
        completed_by=row.completed_by,
        completed_at=church.to_optional_local(row.completed_at),
        can_delete=can_delete_task(actor, row.created_by_id),
    )


def _get_due_state(
    church: Church, status: TaskStatus, due_at: datetime | None
) -> TaskDueState | None:
    if due_at is None or status == TaskStatus.DONE:
        return None
    if due_at < get_now():
        return TaskDueState.OVERDUE
    if church.to_local(due_at).date() == church.get_today():
        return TaskDueState.DUE_TODAY
    return TaskDueState.UPCOMING


def _build_conditions(task_filter: TaskFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if task_filter.campus_id:
        conditions.append(col(Task.campus_id) == task_filter.campus_id)
    if task_filter.assignee_id:
        conditions.append(col(Task.assignee_id) == task_filter.assignee_id)
    return conditions
