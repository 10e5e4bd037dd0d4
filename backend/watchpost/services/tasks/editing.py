"""Creating, editing and deleting tasks."""

from uuid import UUID

from watchpost.database import Session
from watchpost.errors import ForbiddenError, NotFoundError
from watchpost.models.tasks import ChecklistItem, Task, TaskStatus
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.tasks import (
    ChecklistItemUpdate,
    ChecklistItemWrite,
    TaskCreate,
    TaskRead,
    TaskUpdate,
)
from watchpost.services.actor import Actor
from watchpost.services.campuses import get_open_campus
from watchpost.services.people import get_teammates
from watchpost.services.records import find_retried_create, get_record
from watchpost.services.tasks.alerts import alert_new_assignee
from watchpost.services.tasks.positions import allocate_top_position, lock_board
from watchpost.services.tasks.queries import can_delete_task, read_task


async def create_task(session: Session, actor: Actor, request: TaskCreate) -> TaskRead:
    if retried_task := await find_retried_create(session, actor, Task, request.id):
        return await read_task(session, actor, retried_task.id)
    await lock_board(session, actor.church.id)
    task = Task(
        id=request.id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        title=request.title,
        position=await allocate_top_position(session, actor.church.id, TaskStatus.TODO),
    )
    await _apply_update(session, actor, task, request)
    session.add(task)
    return await _publish_change(session, actor, task)


async def update_task(
    session: Session, actor: Actor, task_id: UUID, update: TaskUpdate
) -> TaskRead:
    task = await get_record(session, actor, Task, task_id, lock=True)
    await _apply_update(session, actor, task, update)
    return await _publish_change(session, actor, task)


async def update_checklist_item(
    session: Session, actor: Actor, task_id: UUID, item_id: UUID, update: ChecklistItemUpdate
) -> TaskRead:
    task = await get_record(session, actor, Task, task_id, lock=True)
    if all(item["id"] != str(item_id) for item in task.checklist):
        raise NotFoundError(f"Checklist item {item_id} does not exist.")
    task.checklist = [
        {**item, "is_done": update.is_done} if item["id"] == str(item_id) else item
        for item in task.checklist
    ]
    return await _publish_change(session, actor, task)


async def delete_task(session: Session, actor: Actor, task_id: UUID) -> None:
    task = await get_record(session, actor, Task, task_id, lock=True)
    if not can_delete_task(actor, task.created_by_id):
        raise ForbiddenError("Only the task's creator or a leader can delete it.")
    await session.delete(task)
    await emit_data_changed(session, actor.church.id, Topic.TASKS)


async def _apply_update(session: Session, actor: Actor, task: Task, update: TaskUpdate) -> None:
    task.sqlmodel_update(update.model_dump(include={"title", "details"}, exclude_none=True))
    if update.checklist is not None:
        task.checklist = _merge_checklist(task.checklist, update.checklist)
    _apply_schedule(actor, task, update)

    # An unchanged reference is not validated, so an archived campus blocks no other edit.
    if "campus_id" in update.model_fields_set and update.campus_id != task.campus_id:
        if update.campus_id:
            await get_open_campus(session, actor, update.campus_id)
        task.campus_id = update.campus_id
    if "assignee_id" in update.model_fields_set and update.assignee_id != task.assignee_id:
        if update.assignee_id:
            await get_teammates(session, actor, [update.assignee_id])
        task.assignee_id = update.assignee_id
        if task.status != TaskStatus.DONE:
            await alert_new_assignee(session, actor, task)


def _apply_schedule(actor: Actor, task: Task, update: TaskUpdate) -> None:
    """Start a new series if the due time or the repeat rule differs from the stored one."""
    due_at = actor.church.to_instant(update.due_at) if update.due_at else None
    if "due_at" in update.model_fields_set and due_at != task.due_at:
        task.due_at = task.repeat_anchor_at = due_at
        task.is_due_alert_sent = False
    if update.repeat_rule and update.repeat_rule != task.repeat_rule:
        task.repeat_rule = update.repeat_rule
        task.repeat_anchor_at = task.due_at


def _merge_checklist(
    stored_items: list[ChecklistItem], requested_items: list[ChecklistItemWrite]
) -> list[ChecklistItem]:
    done_ids = {item["id"] for item in stored_items if item["is_done"]}
    return [
        {"id": str(item.id), "text": item.text, "is_done": str(item.id) in done_ids}
        for item in requested_items
    ]


async def _publish_change(session: Session, actor: Actor, task: Task) -> TaskRead:
    await emit_data_changed(session, actor.church.id, Topic.TASKS)
    return await read_task(session, actor, task.id)
