from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import FileResponse

from watchpost.models.incidents import IncidentCategory
from watchpost.routes.dependencies import (
    AdminActor,
    CampusIdQuery,
    FromDateQuery,
    LeaderActor,
    MemberActor,
    PageQuery,
    SignedInCaller,
    ToDateQuery,
    Transaction,
)
from watchpost.routes.responses import build_media_response
from watchpost.schemas.base import RequestTime, SearchText, Topic
from watchpost.schemas.incidents import (
    DraftSaveRead,
    FollowUpCreate,
    IncidentCountsRead,
    IncidentDraftRead,
    IncidentFilters,
    IncidentFormDefaultsRead,
    IncidentPage,
    IncidentRead,
    IncidentSave,
    IncidentTab,
    Revision,
    Severity,
    SharingImpactRead,
    SubmissionRead,
)
from watchpost.services.incidents import (
    access,
    drafts,
    export,
    form,
    lists,
    photos,
    reports,
    submission,
)

router = APIRouter(prefix="/incidents", tags=[Topic.INCIDENTS])


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("")
async def list_incidents(
    session: Transaction,
    actor: MemberActor,
    page: PageQuery,
    tab: IncidentTab = IncidentTab.ALL,
    search: SearchText = "",
    campus_id: CampusIdQuery = None,
    category: IncidentCategory | None = None,
    severity: Severity | None = None,
    state: Literal["submitted", "closed"] | None = None,
    from_date: FromDateQuery = None,
    to_date: ToDateQuery = None,
) -> IncidentPage:
    """Reports by latest occurrence, drafts by latest save. The dates are inclusive."""
    filters = IncidentFilters(tab, search, campus_id, category, severity, state, from_date, to_date)
    return await lists.list_incidents(session, actor, filters, page)


@router.get("/counts")
async def count_incidents(session: Transaction, actor: MemberActor) -> IncidentCountsRead:
    return await lists.count_incidents(session, actor)


@router.get("/form-defaults")
async def read_incident_form_defaults(
    session: Transaction,
    actor: MemberActor,
    occurred_at: Annotated[RequestTime | None, Query(alias="occurredAt")] = None,
) -> IncidentFormDefaultsRead:
    """The shifts are those around `occurredAt`, by default now, with the caller's own first."""
    return await form.read_form_defaults(session, actor, occurred_at)


@router.get("/sharing-impact")
async def read_report_sharing_impact(session: Transaction, actor: AdminActor) -> SharingImpactRead:
    return await access.read_sharing_impact(session, actor)


@router.get("/{incident_id}")
async def read_incident(
    session: Transaction, actor: MemberActor, incident_id: UUID
) -> IncidentRead:
    """Reads a submitted report. A draft's id answers 404."""
    return await reports.read_report(session, actor, incident_id)


@router.get("/{incident_id}/draft")
async def read_incident_draft(
    session: Transaction, actor: MemberActor, incident_id: UUID
) -> IncidentDraftRead:
    return await drafts.read_draft(session, actor, incident_id)


@router.put("/{incident_id}/draft")
async def save_incident_draft(
    session: Transaction,
    actor: MemberActor,
    caller: SignedInCaller,
    incident_id: UUID,
    body: IncidentSave,
) -> DraftSaveRead:
    """Creates or updates the draft. Every outcome is a success; continue with the returned id."""
    return await drafts.save_draft(session, actor, caller.device_session.id, incident_id, body)


@router.delete("/{incident_id}/draft", status_code=204)
async def delete_incident_draft(
    session: Transaction,
    actor: MemberActor,
    caller: SignedInCaller,
    incident_id: UUID,
    base_revision: Annotated[Revision, Query(alias="baseRevision")],
) -> None:
    """Also succeeds if the caller has no such draft, so a retry is safe."""
    editor = drafts.Editor(caller.device_session.id, base_revision)
    await drafts.delete_draft(session, actor, editor, incident_id)


@router.post("/{incident_id}/submit")
async def submit_incident(
    session: Transaction,
    actor: MemberActor,
    caller: SignedInCaller,
    incident_id: UUID,
    body: IncidentSave,
) -> SubmissionRead:
    """Needs no earlier save. After another phone's conflicting edit, the report has a new id."""
    device_id = caller.device_session.id
    return await submission.submit_incident(session, actor, device_id, incident_id, body)


@router.post("/{incident_id}/follow-ups", status_code=201)
async def create_incident_follow_up(
    session: Transaction, actor: LeaderActor, incident_id: UUID, body: FollowUpCreate
) -> IncidentRead:
    return await reports.create_follow_up(session, actor, incident_id, body)


@router.post("/{incident_id}/close")
async def close_incident(
    session: Transaction, actor: LeaderActor, incident_id: UUID
) -> IncidentRead:
    return await reports.close_report(session, actor, incident_id)


@router.post("/{incident_id}/reopen")
async def reopen_incident(
    session: Transaction, actor: LeaderActor, incident_id: UUID
) -> IncidentRead:
    return await reports.reopen_report(session, actor, incident_id)


@router.get("/{incident_id}/photos/{media_id}", response_class=FileResponse)
async def download_incident_photo(
    session: Transaction, actor: MemberActor, incident_id: UUID, media_id: UUID
) -> FileResponse:
    media = await photos.get_photo(session, actor, incident_id, media_id)
    return build_media_response(session, media)


@router.get("/{incident_id}/pdf", response_class=PdfResponse)
async def export_incident_pdf(
    session: Transaction, actor: LeaderActor, incident_id: UUID
) -> PdfResponse:
    """Each call is audited."""
    exported = await export.export_report(session, actor, incident_id)
    disposition = f'attachment; filename="{exported.file_name}"'
    return PdfResponse(exported.pdf, headers={"Content-Disposition": disposition})
