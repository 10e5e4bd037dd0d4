from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from watchpost.models.tasks import TaskStatus
from watchpost.routes.dependencies import CampusIdQuery, MemberActor, PageQuery, Transaction
from watchpost.schemas.base import Page, Topic
from watchpost.schemas.tasks import (
    ChecklistItemUpdate,
    TaskBoardRead,
    TaskCreate,
    TaskMove,
    TaskMoveRead,
    TaskRead,
    TaskUpdate,
)
from watchpost.services.tasks import editing, moves, queries

router = APIRouter(prefix="/tasks", tags=[Topic.TASKS])


async def get_task_filter(
    campus_id: CampusIdQuery = None,
    assignee_id: Annotated[UUID | None, Query(alias="assigneeId")] = None,
) -> queries.TaskFilter:
    return queries.TaskFilter(campus_id, assignee_id)


TaskFilterQuery = Annotated[queries.TaskFilter, Depends(get_task_filter)]


@router.get("/board")
async def read_task_board(
    session: Transaction, actor: MemberActor, task_filter: TaskFilterQuery
) -> TaskBoardRead:
    """Returns the first page of each column. `list_tasks` continues from its `nextCursor`."""
    return await queries.read_board(session, actor, task_filter)


@router.get("")
async def list_tasks(
    session: Transaction,
    actor: MemberActor,
    status: TaskStatus,
    task_filter: TaskFilterQuery,
    page: PageQuery,
) -> Page[TaskRead]:
    return await queries.list_tasks(session, actor, status, task_filter, page)


@router.post("", status_code=201)
async def create_task(session: Transaction, actor: MemberActor, body: TaskCreate) -> TaskRead:
    return await editing.create_task(session, actor, body)


@router.get("/{task_id}")
async def read_task(session: Transaction, actor: MemberActor, task_id: UUID) -> TaskRead:
    return await queries.read_task(session, actor, task_id)


@router.patch("/{task_id}")
async def update_task(
    session: Transaction, actor: MemberActor, task_id: UUID, body: TaskUpdate
) -> TaskRead:
    return await editing.update_task(session, actor, task_id, body)


@router.delete("/{task_id}", status_code=204)
async def delete_task(session: Transaction, actor: MemberActor, task_id: UUID) -> None:
    await editing.delete_task(session, actor, task_id)


@router.post("/{task_id}/move")
async def move_task(
    session: Transaction, actor: MemberActor, task_id: UUID, body: TaskMove
) -> TaskMoveRead:
    return await moves.move_task(session, actor, task_id, body)


@router.patch("/{task_id}/checklist/{item_id}")
async def update_checklist_item(
    session: Transaction,
    actor: MemberActor,
    task_id: UUID,
    item_id: UUID,
    body: ChecklistItemUpdate,
) -> TaskRead:
    return await editing.update_checklist_item(session, actor, task_id, item_id, body)
