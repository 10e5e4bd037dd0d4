from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from watchpost.models.watchlist import SubjectStatus
from watchpost.routes.dependencies import LeaderActor, PageQuery, Transaction
from watchpost.routes.responses import build_media_response
from watchpost.schemas.base import Page, SearchText, Topic
from watchpost.schemas.watchlist import (
    SubjectCreate,
    SubjectLinkRead,
    SubjectLinkUpdate,
    SubjectNoteCreate,
    SubjectRead,
    SubjectSummaryRead,
    SubjectUpdate,
)
from watchpost.services.watchlist import links, photos, reads, subjects

router = APIRouter(prefix="/watchlist", tags=[Topic.WATCHLIST])


@router.get("/subjects")
async def list_subjects(
    session: Transaction,
    actor: LeaderActor,
    page: PageQuery,
    search: SearchText = "",
    status: SubjectStatus = SubjectStatus.ACTIVE,
) -> Page[SubjectSummaryRead]:
    """Most recently updated first. `search` covers the alias, the description and the notes."""
    return await reads.list_subjects(session, actor, search, status, page)


@router.post("/subjects", status_code=201)
async def create_subject(
    session: Transaction, actor: LeaderActor, body: SubjectCreate
) -> SubjectRead:
    return await subjects.create_subject(session, actor, body)


@router.get("/subjects/{subject_id}")
async def read_subject(session: Transaction, actor: LeaderActor, subject_id: UUID) -> SubjectRead:
    return await reads.read_subject(session, actor, subject_id)


@router.patch("/subjects/{subject_id}")
async def update_subject(
    session: Transaction, actor: LeaderActor, subject_id: UUID, body: SubjectUpdate
) -> SubjectRead:
    return await subjects.update_subject(session, actor, subject_id, body)


@router.post("/subjects/{subject_id}/archive")
async def archive_subject(
    session: Transaction, actor: LeaderActor, subject_id: UUID
) -> SubjectRead:
    return await subjects.set_subject_status(session, actor, subject_id, SubjectStatus.ARCHIVED)


@router.post("/subjects/{subject_id}/restore")
async def restore_subject(
    session: Transaction, actor: LeaderActor, subject_id: UUID
) -> SubjectRead:
    return await subjects.set_subject_status(session, actor, subject_id, SubjectStatus.ACTIVE)


@router.post("/subjects/{subject_id}/notes", status_code=201)
async def create_subject_note(
    session: Transaction, actor: LeaderActor, subject_id: UUID, body: SubjectNoteCreate
) -> SubjectRead:
    return await subjects.create_note(session, actor, subject_id, body)


@router.get("/photos/{media_id}", response_class=FileResponse)
async def download_subject_photo(
    session: Transaction,
    actor: LeaderActor,
    media_id: UUID,
    signature: Annotated[str, Query(max_length=200)],
) -> FileResponse:
    """Needs both the signed URL and the session token of the leader that it was issued to."""
    media = await photos.get_photo(session, actor, media_id, signature)
    return build_media_response(session, media)


@router.get("/links/{incident_id}")
async def read_subject_link(
    session: Transaction, actor: LeaderActor, incident_id: UUID
) -> SubjectLinkRead:
    """Reveals the alias, so the app calls it only while the watchlist is unlocked."""
    return await links.read_link(session, actor, incident_id)


@router.put("/links/{incident_id}", status_code=204)
async def link_subject(
    session: Transaction, actor: LeaderActor, incident_id: UUID, body: SubjectLinkUpdate
) -> None:
    """Links a report, or the caller's saved draft, replacing any earlier link."""
    await links.link_subject(session, actor, incident_id, body.subject_id)


@router.delete("/links/{incident_id}", status_code=204)
async def unlink_subject(session: Transaction, actor: LeaderActor, incident_id: UUID) -> None:
    await links.unlink_subject(session, actor, incident_id)
