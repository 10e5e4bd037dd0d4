"""Listing and viewing subjects. Audit entries name a subject by id only."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, or_, select

from watchpost.database import Session
from watchpost.models.audit import AuditAction
from watchpost.models.incidents import Incident
from watchpost.models.watchlist import IncidentSubjectLink, SubjectStatus, WatchNote, WatchSubject
from watchpost.schemas.base import Page
from watchpost.schemas.watchlist import (
    SubjectNoteRead,
    SubjectPhotoRead,
    SubjectRead,
    SubjectSummaryRead,
)
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.incidents.access import match_readable_reports
from watchpost.services.incidents.lists import load_summaries
from watchpost.services.pagination import TIME_KEY_ADAPTER, Ordering, PageRequest, fetch_page
from watchpost.services.people import load_people
from watchpost.services.records import get_record
from watchpost.services.search import match_keywords
from watchpost.services.watchlist.photos import build_signed_url, load_photos

_ORDERING = Ordering(
    [col(WatchSubject.updated_at), col(WatchSubject.id)], TIME_KEY_ADAPTER, is_descending=True
)


async def list_subjects(
    session: Session, actor: Actor, search: str, status: SubjectStatus, page: PageRequest
) -> Page[SubjectSummaryRead]:
    statement = select(WatchSubject).where(
        WatchSubject.church_id == actor.church.id, WatchSubject.status == status
    )
    if search:
        noted_subject_ids = select(WatchNote.subject_id).where(
            WatchNote.church_id == actor.church.id,
            match_keywords(col(WatchNote.search_vector), search),
        )
        statement = statement.where(
            or_(
                match_keywords(col(WatchSubject.search_vector), search),
                col(WatchSubject.id).in_(noted_subject_ids),
            )
        )
    subjects, next_cursor = await fetch_page(session, statement, _ORDERING, page)
    items = await build_subject_summaries(session, actor, subjects)
    action = AuditAction.WATCHLIST_SEARCHED if search else AuditAction.WATCHLIST_LISTED
    record_audit_entry(session, actor, action)
    return Page(items=items, next_cursor=next_cursor)


async def read_subject(session: Session, actor: Actor, subject_id: UUID) -> SubjectRead:
    subject = await get_record(session, actor, WatchSubject, subject_id)
    return await build_audited_subject(session, actor, subject, AuditAction.SUBJECT_VIEWED)


async def build_subject_summaries(
    session: Session, actor: Actor, subjects: Sequence[WatchSubject]
) -> list[SubjectSummaryRead]:
    photos = await load_photos(session, [subject.id for subject in subjects])
    first_photo_ids = {photo.subject_id: photo.media_id for photo in reversed(photos)}
    photo_urls = {
        subject_id: build_signed_url(session, actor, media_id)
        for subject_id, media_id in first_photo_ids.items()
    }
    return [
        SubjectSummaryRead(
            id=subject.id,
            alias=subject.alias,
            risk_level=subject.risk_level,
            status=subject.status,
            photo_url=photo_urls.get(subject.id),
            updated_at=actor.church.to_local(subject.updated_at),
        )
        for subject in subjects
    ]


async def build_audited_subject(
    session: Session, actor: Actor, subject: WatchSubject, action: AuditAction
) -> SubjectRead:
    """Every response that holds a subject's detail is built here, so none goes unaudited."""
    church = actor.church
    record_audit_entry(session, actor, action, subject.id)
    note_rows = await session.exec(
        select(WatchNote)
        .where(WatchNote.subject_id == subject.id)
        .order_by(col(WatchNote.created_at).desc(), col(WatchNote.id))
    )
    notes = note_rows.all()
    people = await load_people(
        session, [subject.created_by_id, *(note.created_by_id for note in notes)]
    )
    report_ids = await session.exec(
        select(Incident.id)
        .join(IncidentSubjectLink)
        .where(IncidentSubjectLink.subject_id == subject.id, match_readable_reports(actor))
        .order_by(col(Incident.occurred_at).desc())
    )
    return SubjectRead(
        id=subject.id,
        alias=subject.alias,
        description=subject.description,
        risk_level=subject.risk_level,
        status=subject.status,
        photos=[
            SubjectPhotoRead(
                id=photo.media_id, url=build_signed_url(session, actor, photo.media_id)
            )
            for photo in await load_photos(session, [subject.id])
        ],
        notes=[
            SubjectNoteRead(
                id=note.id,
                author=people[note.created_by_id],
                body=note.body,
                created_at=church.to_local(note.created_at),
            )
            for note in notes
        ],
        incidents=await load_summaries(session, church, report_ids.all()),
        created_by=people[subject.created_by_id],
        created_at=church.to_local(subject.created_at),
        updated_at=church.to_local(subject.updated_at),
    )
