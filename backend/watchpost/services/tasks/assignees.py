"""Open tasks are never assigned to a member who has left."""

from sqlalchemy import func
from sqlmodel import col, select, update

from watchpost.database import Session
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.tasks import Task
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.services.tasks.positions import lock_board
from watchpost.services.tasks.queries import IS_OPEN


async def count_open_tasks(session: Session, membership: Membership) -> int:
    counts = await session.exec(
        select(func.count()).where(Task.assignee_id == membership.id, IS_OPEN)
    )
    return counts.one()


async def unassign_open_tasks(session: Session, membership: Membership) -> int:
    """Return the number of tasks that were unassigned. Done tasks keep their assignee."""
    await lock_board(session, membership.church_id)
    result = await session.exec(
        update(Task).where(col(Task.assignee_id) == membership.id, IS_OPEN).values(assignee_id=None)
    )
    if result.rowcount:
        await emit_data_changed(session, membership.church_id, Topic.TASKS)
    return result.rowcount


async def clear_deactivated_assignee(session: Session, task: Task) -> None:
    if task.assignee_id:
        assignee = await session.get_one(Membership, task.assignee_id)
        if assignee.status == MembershipStatus.DEACTIVATED:
            task.assignee_id = None
