"""Adding and editing subjects and their notes."""

from uuid import UUID

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import IdConflictError
from watchpost.models.audit import AuditAction
from watchpost.models.watchlist import SubjectStatus, WatchNote, WatchSubject
from watchpost.realtime.emit import emit_leader_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.watchlist import SubjectCreate, SubjectNoteCreate, SubjectRead, SubjectUpdate
from watchpost.services.actor import Actor
from watchpost.services.records import find_retried_create, get_record
from watchpost.services.search import build_search_vector
from watchpost.services.watchlist.photos import add_photos, remove_photos
from watchpost.services.watchlist.reads import build_audited_subject

_STATUS_ACTIONS = {
    SubjectStatus.ARCHIVED: AuditAction.SUBJECT_ARCHIVED,
    SubjectStatus.ACTIVE: AuditAction.SUBJECT_RESTORED,
}


async def create_subject(session: Session, actor: Actor, request: SubjectCreate) -> SubjectRead:
    if subject := await find_retried_create(session, actor, WatchSubject, request.id):
        return await build_audited_subject(session, actor, subject, AuditAction.SUBJECT_VIEWED)
    subject = WatchSubject(
        id=request.id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        alias=request.alias,
        description=request.description,
        risk_level=request.risk_level,
    )
    session.add(subject)
    await session.flush()
    await add_photos(session, actor, subject.id, request.photo_ids)
    return await _record_change(session, actor, subject, AuditAction.SUBJECT_CREATED)


async def update_subject(
    session: Session, actor: Actor, subject_id: UUID, update: SubjectUpdate
) -> SubjectRead:
    subject = await get_record(session, actor, WatchSubject, subject_id, lock=True)
    subject.sqlmodel_update(update.model_dump(exclude_none=True, by_alias=False))
    await remove_photos(session, subject.id, update.removed_photo_ids)
    await add_photos(session, actor, subject.id, update.added_photo_ids)
    return await _record_change(session, actor, subject, AuditAction.SUBJECT_UPDATED)


async def set_subject_status(
    session: Session, actor: Actor, subject_id: UUID, status: SubjectStatus
) -> SubjectRead:
    subject = await get_record(session, actor, WatchSubject, subject_id, lock=True)
    if subject.status == status:
        return await build_audited_subject(session, actor, subject, AuditAction.SUBJECT_VIEWED)
    subject.status = status
    return await _record_change(session, actor, subject, _STATUS_ACTIONS[status])


async def create_note(
    session: Session, actor: Actor, subject_id: UUID, request: SubjectNoteCreate
) -> SubjectRead:
    subject = await get_record(session, actor, WatchSubject, subject_id, lock=True)
    if retried_note := await find_retried_create(session, actor, WatchNote, request.id):
        if retried_note.subject_id != subject.id:
            raise IdConflictError
        return await build_audited_subject(session, actor, subject, AuditAction.SUBJECT_VIEWED)
    session.add(
        WatchNote(
            id=request.id,
            church_id=actor.church.id,
            created_by_id=actor.id,
            subject_id=subject.id,
            body=request.body,
            search_vector=build_search_vector(request.body),
        )
    )
    return await _record_change(session, actor, subject, AuditAction.SUBJECT_NOTE_ADDED)


async def _record_change(
    session: Session, actor: Actor, subject: WatchSubject, action: AuditAction
) -> SubjectRead:
    subject.updated_at = get_now()
    subject.search_vector = build_search_vector(subject.alias, subject.description)
    await emit_leader_data_changed(session, actor.church.id, Topic.WATCHLIST)
    return await build_audited_subject(session, actor, subject, action)
