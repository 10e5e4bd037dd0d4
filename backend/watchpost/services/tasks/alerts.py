"""Alerts for a task's assignee."""

from uuid import UUID

from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind, Church
from watchpost.models.tasks import Task
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.base import Topic
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts
from watchpost.services.wall_time import format_day_and_time

DUE_ALERT_BATCH_SIZE = 500


async def alert_new_assignee(session: Session, actor: Actor, task: Task) -> None:
    # This alert states the due time, so one that has passed needs no second alert.
    task.is_due_alert_sent = task.due_at is not None and task.due_at <= get_now()
    if task.assignee_id != actor.id:
        title = f"{actor.membership.name} assigned you a task"
        await _alert_assignee(session, actor.church, task, title)


async def create_task_due_alerts(session: Session) -> None:
    rows = await session.exec(
        select(Task, Church)
        .join(Church)
        .where(
            col(Task.completed_at).is_(None),
            col(Task.due_at) <= get_now(),
            col(Task.assignee_id).is_not(None),
            col(Task.is_due_alert_sent).is_(False),
        )
        .order_by(col(Task.due_at))
        .limit(DUE_ALERT_BATCH_SIZE)
        .with_for_update(of=Task, key_share=True, skip_locked=True)
    )
    church_ids: set[UUID] = set()
    for task, church in rows.all():
        task.is_due_alert_sent = True
        await _alert_assignee(session, church, task, "Your task is due")
        church_ids.add(church.id)
    # The tasks' `due_state` has changed.
    for church_id in church_ids:
        await emit_data_changed(session, church_id, Topic.TASKS)


async def _alert_assignee(session: Session, church: Church, task: Task, title: str) -> None:
    if task.assignee_id is None:
        return
    body = task.title
    if task.due_at:
        body += f", due {format_day_and_time(church.to_local(task.due_at))}"
    content = AlertContent(
        kind=AlertKind.TASK, title=title, body=body, subject=AlertSubject.TASK, subject_id=task.id
    )
    await create_alerts(session, church, [task.assignee_id], content)
