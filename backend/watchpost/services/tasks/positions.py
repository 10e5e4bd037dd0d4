"""The order of tasks within a column, as sparse integers: a move normally updates one row."""

from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select, update

from watchpost.database import Session
from watchpost.models.tasks import Task, TaskStatus
from watchpost.services.records import acquire_lock

POSITION_STEP = 2**32


async def lock_board(session: Session, church_id: UUID) -> None:
    """Serialize position changes and multi-row updates. Call it before locking a task's row."""
    await acquire_lock(session, f"tasks:{church_id}")


async def allocate_top_position(session: Session, church_id: UUID, status: TaskStatus) -> int:
    first_position = await _find_min_position(session, _build_column_condition(church_id, status))
    return (first_position or 0) - POSITION_STEP


async def allocate_position_after(session: Session, neighbor: Task) -> int:
    """Return a position between `neighbor` and the next task of the unfiltered column."""
    is_in_column = _build_column_condition(neighbor.church_id, neighbor.status)
    next_position = await _find_min_position(
        session, is_in_column & (col(Task.position) > neighbor.position)
    )
    if next_position is None:
        return neighbor.position + POSITION_STEP
    if next_position - neighbor.position < 2:
        await _shift_positions_up(session, is_in_column & (col(Task.position) < next_position))
        return next_position - POSITION_STEP // 2
    return (neighbor.position + next_position) // 2


def _build_column_condition(church_id: UUID, status: TaskStatus) -> ColumnElement[bool]:
    return (col(Task.church_id) == church_id) & (col(Task.status) == status)


async def _find_min_position(session: Session, condition: ColumnElement[bool]) -> int | None:
    return (await session.exec(select(func.min(Task.position)).where(condition))).one()


async def _shift_positions_up(session: Session, condition: ColumnElement[bool]) -> None:
    # The tasks above the gap move, not those below it, which in Done are the whole history.
    await session.exec(
        update(Task).where(condition).values(position=col(Task.position) - POSITION_STEP)
    )
