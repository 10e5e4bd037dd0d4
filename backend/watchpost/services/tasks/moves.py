"""Moving a task within a column or to another one, which may complete or reopen it."""

from uuid import UUID

from sqlmodel import col

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.alerts import AlertRecord
from watchpost.models.tasks import Task, TaskRepeatRule, TaskStatus
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.tasks import TaskMove, TaskMoveRead
from watchpost.services.actor import Actor
from watchpost.services.alert_inbox import mark_alerts_read
from watchpost.services.records import get_record
from watchpost.services.tasks.assignees import clear_deactivated_assignee
from watchpost.services.tasks.positions import (
    allocate_position_after,
    allocate_top_position,
    lock_board,
)
from watchpost.services.tasks.queries import read_task
from watchpost.services.tasks.recurrence import build_successor


class TaskNeighborMovedError(ApiError):
    status_code = 409
    code = "task_neighbor_moved"
    default_message = "The task that afterTaskId names does not have the requested status."


async def move_task(session: Session, actor: Actor, task_id: UUID, move: TaskMove) -> TaskMoveRead:
    await lock_board(session, actor.church.id)
    task = await get_record(session, actor, Task, task_id, lock=True)
    task.position = await _allocate_position(session, actor, move)

    successor = None
    was_done, is_done = task.status == TaskStatus.DONE, move.status == TaskStatus.DONE
    task.status = move.status
    if is_done and not was_done:
        task.completed_at, task.completed_by_id = get_now(), actor.id
        successor = await _create_successor(session, actor, task)
        await mark_alerts_read(session, actor, col(AlertRecord.subject_id) == task.id)
    elif was_done and not is_done:
        task.completed_at = task.completed_by_id = None
        await clear_deactivated_assignee(session, task)

    await emit_data_changed(session, actor.church.id, Topic.TASKS)
    return TaskMoveRead(
        task=await read_task(session, actor, task.id),
        successor=await read_task(session, actor, successor.id) if successor else None,
    )


async def _allocate_position(session: Session, actor: Actor, move: TaskMove) -> int:
    if move.after_task_id is None:
        return await allocate_top_position(session, actor.church.id, move.status)
    neighbor = await get_record(session, actor, Task, move.after_task_id)
    if neighbor.status != move.status:
        raise TaskNeighborMovedError
    return await allocate_position_after(session, neighbor)


async def _create_successor(session: Session, actor: Actor, task: Task) -> Task | None:
    if task.repeat_rule == TaskRepeatRule.NONE or task.successor_id:
        return None
    successor = build_successor(actor.church, task)
    task.successor_id = successor.id
    successor.position = await allocate_top_position(session, task.church_id, TaskStatus.TODO)
    session.add(successor)
    return successor
