from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.audit import AuditAction
from watchpost.models.churches import Campus
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.campuses import CampusCreate, CampusRead, CampusUpdate
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.records import acquire_lock, find_retried_create, get_record

MAX_CAMPUS_COUNT = 100


class CampusNameTakenError(ApiError):
    status_code = 409
    code = "campus_name_taken"
    default_message = "Another campus of the church has this name."


class CampusLimitError(ApiError):
    status_code = 409
    code = "campus_limit"
    default_message = f"A church can have at most {MAX_CAMPUS_COUNT} campuses."


class LastCampusError(ApiError):
    status_code = 409
    code = "last_campus"
    default_message = "A church must keep one campus that is not archived."


class CampusArchivedError(ApiError):
    status_code = 409
    code = "campus_archived"
    default_message = "The campus is archived."


async def get_open_campus(session: Session, actor: Actor, campus_id: UUID) -> Campus:
    """Load a campus that new records may refer to."""
    campus = await get_record(session, actor, Campus, campus_id)
    if campus.is_archived:
        raise CampusArchivedError
    return campus


async def load_campuses(session: Session, church_id: UUID) -> Sequence[Campus]:
    campuses = await session.exec(
        select(Campus).where(Campus.church_id == church_id).order_by(Campus.name)
    )
    return campuses.all()


async def list_campuses(session: Session, actor: Actor) -> list[CampusRead]:
    campuses = await load_campuses(session, actor.church.id)
    return [CampusRead.model_validate(campus) for campus in campuses]


async def create_campus(session: Session, actor: Actor, request: CampusCreate) -> CampusRead:
    if retried_campus := await find_retried_create(session, actor, Campus, request.id):
        return CampusRead.model_validate(retried_campus)
    other_campuses = await _lock_other_campuses(session, actor, request.id)
    if len(other_campuses) >= MAX_CAMPUS_COUNT:
        raise CampusLimitError
    _require_unique_name(request.name, other_campuses)

    campus = Campus(church_id=actor.church.id, created_by_id=actor.id, **dict(request))
    session.add(campus)
    await _record_change(session, actor, AuditAction.CAMPUS_CREATED, campus)
    return CampusRead.model_validate(campus)


async def update_campus(
    session: Session, actor: Actor, campus_id: UUID, update: CampusUpdate
) -> CampusRead:
    other_campuses = await _lock_other_campuses(session, actor, campus_id)
    campus = await get_record(session, actor, Campus, campus_id)
    if update.name is not None:
        _require_unique_name(update.name, other_campuses)
    if update.is_archived and all(other.is_archived for other in other_campuses):
        raise LastCampusError

    action = AuditAction.CAMPUS_UPDATED
    if update.is_archived not in (None, campus.is_archived):
        action = AuditAction.CAMPUS_ARCHIVED if update.is_archived else AuditAction.CAMPUS_RESTORED
    campus.sqlmodel_update(update.model_dump(exclude_none=True, by_alias=False))
    await _record_change(session, actor, action, campus)
    return CampusRead.model_validate(campus)


async def _lock_other_campuses(session: Session, actor: Actor, campus_id: UUID) -> list[Campus]:
    await acquire_lock(session, f"campuses:{actor.church.id}")
    campuses = await load_campuses(session, actor.church.id)
    return [campus for campus in campuses if campus.id != campus_id]


def _require_unique_name(name: str, other_campuses: list[Campus]) -> None:
    if any(other.name.casefold() == name.casefold() for other in other_campuses):
        raise CampusNameTakenError


async def _record_change(
    session: Session, actor: Actor, action: AuditAction, campus: Campus
) -> None:
    record_audit_entry(session, actor, action, campus.id, campus.name)
    await emit_data_changed(session, actor.church.id, Topic.CAMPUSES, Topic.CHAT)
