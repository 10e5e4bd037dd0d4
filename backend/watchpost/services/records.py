"""Church scoping, idempotent creates and locks, for every `ChurchRecord` table."""

from collections.abc import Collection
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from watchpost.database import Session
from watchpost.errors import AlreadyCreatedError, IdConflictError, NotFoundError
from watchpost.models.base import ChurchRecord
from watchpost.services.actor import Actor
from watchpost.services.statements import CHURCH_ID

RecordT = TypeVar("RecordT", bound=ChurchRecord)

_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


async def get_record(
    session: Session, actor: Actor, table: type[RecordT], record_id: UUID, *, lock: bool = False
) -> RecordT:
    """Load a row of the actor's church. Another church's id is reported as not found."""
    statement = _build_record_statement(table, lock)
    parameters = {"record_id": record_id, "church_id": actor.church.id}
    record: RecordT | None = (await session.exec(statement, params=parameters)).first()
    if record is None:
        raise NotFoundError(f"{table.__name__} {record_id} does not exist.")
    return record


@cache
def _build_record_statement(table: type[ChurchRecord], lock: bool) -> SelectOfScalar[Any]:
    statement = select(table).where(
        table.id == bindparam("record_id"), table.church_id == CHURCH_ID
    )
    if not lock:
        return statement
    # FOR NO KEY UPDATE does not block inserts that only refer to the row.
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


async def get_records(
    session: Session, actor: Actor, table: type[RecordT], record_ids: Collection[UUID]
) -> list[RecordT]:
    """Load the distinct rows that `record_ids` names, in that order, with one query."""
    if not record_ids:
        return []
    records = await session.exec(
        select(table).where(col(table.id).in_(record_ids), table.church_id == actor.church.id)
    )
    records_by_id = {record.id: record for record in records}
    if missing_ids := set(record_ids) - records_by_id.keys():
        raise NotFoundError(f"{table.__name__} {min(missing_ids)} does not exist.")
    return [records_by_id[record_id] for record_id in dict.fromkeys(record_ids)]


async def find_retried_create(
    session: Session, actor: Actor, table: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Return the row if the actor has already created it under the client-generated id."""
    await acquire_lock(session, str(record_id))
    record = await session.get(table, record_id)
    if record is not None and record.created_by_id != actor.id:
        raise IdConflictError
    if record is not None and session.requires_new_record:
        raise AlreadyCreatedError
    return record


async def acquire_lock(session: Session, key: str) -> None:
    """Serialize the transactions that use `key`, until this one ends."""
    await session.exec(_LOCK_STATEMENT, params={"key": key})
