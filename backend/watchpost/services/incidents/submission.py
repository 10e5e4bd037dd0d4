"""Submitting a report: numbering it, freezing its snapshot and alerting leaders."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind, Campus
from watchpost.models.incidents import SEVERITY_NAMES, Incident, IncidentState
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.incidents import (
    MIN_NARRATIVE_LENGTH,
    IncidentSave,
    IncidentSnapshot,
    SubmissionRead,
)
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts
from watchpost.services.incidents import drafts
from watchpost.services.incidents.access import emit_report_changed
from watchpost.services.incidents.form import read_shift
from watchpost.services.incidents.photos import load_uploaded_photos
from watchpost.services.incidents.titles import (
    CATEGORY_NAMES,
    build_display_title,
    update_search_vector,
)
from watchpost.services.people import list_active_member_ids
from watchpost.services.records import acquire_lock, get_record
from watchpost.services.statements import CHURCH_ID
from watchpost.services.wall_time import format_day_and_time

_LAST_SEQUENCE_STATEMENT = select(func.max(Incident.number_sequence)).where(
    Incident.church_id == CHURCH_ID, Incident.number_year == bindparam("year")
)


class IncidentIncompleteError(ApiError):
    status_code = 422
    code = "incident_incomplete"
    default_message = (
        "Submitting requires occurredAt, campusId, category, severity and a narrative of at "
        f"least {MIN_NARRATIVE_LENGTH} characters."
    )


class PhotoMissingError(ApiError):
    status_code = 409
    code = "photo_missing"
    default_message = "A photo in photoIds has not been uploaded."


async def submit_incident(
    session: Session, actor: Actor, device_id: UUID, incident_id: UUID, request: IncidentSave
) -> SubmissionRead:
    """Freeze the request's content, which is what the author reviewed, never another phone's."""
    editor = drafts.Editor(device_id, request.base_revision)
    content = await drafts.resolve_content(session, actor, request.content)
    incident = await drafts.lock_or_create_incident(session, actor, incident_id)
    while drafts.is_conflict(incident, editor, content):
        incident = await drafts.lock_or_create_copy(session, actor, editor, incident)

    if incident.state == IncidentState.DRAFT:
        # A new revision, so that no other phone counts as having seen the submitted one.
        revision = max(request.revision, incident.revision + 1)
        # Writes the row and its search index once, not before each query.
        with session.no_autoflush:
            await drafts.write_content(session, actor, editor, incident, content, revision)
            snapshot = await freeze_draft(session, actor, incident, get_now())
        await _alert_leaders(session, actor, incident, snapshot)
        await emit_report_changed(session, actor.church, incident)
    return SubmissionRead.model_validate(incident)


async def freeze_draft(
    session: Session, actor: Actor, draft: Incident, submitted_at: datetime
) -> IncidentSnapshot:
    church = actor.church
    if not (draft.occurred_at and draft.campus_id and draft.category and draft.severity):
        raise IncidentIncompleteError
    if len(draft.narrative) < MIN_NARRATIVE_LENGTH:
        raise IncidentIncompleteError
    uploaded_ids = {media.id for media in await load_uploaded_photos(session, draft)}
    if missing_ids := set(draft.photo_ids) - uploaded_ids:
        raise PhotoMissingError(f"Not uploaded: {', '.join(sorted(map(str, missing_ids)))}.")
    campus = await get_record(session, actor, Campus, draft.campus_id)
    shift = await read_shift(session, church, draft.shift_id)

    year = church.to_local(submitted_at).year
    draft.number_sequence = await _lock_next_sequence(session, church.id, year)
    draft.number_year = year
    snapshot = IncidentSnapshot(
        number=draft.number,
        title=draft.title,
        display_title=build_display_title(draft),
        occurred_at=church.to_local(draft.occurred_at),
        campus_id=campus.id,
        campus_name=campus.name,
        shift=shift,
        category=draft.category,
        severity=draft.severity,
        location=draft.location,
        narrative=draft.narrative,
        people_involved=draft.people_involved,
        photo_ids=draft.photo_ids,
        submitted_at=church.to_local(submitted_at),
        submitter_id=actor.id,
        submitter_name=actor.membership.name,
    )
    draft.snapshot = snapshot.model_dump(mode="json", by_alias=False)
    draft.state = IncidentState.SUBMITTED
    draft.submitted_at = draft.updated_at = submitted_at
    update_search_vector(draft)
    return snapshot


async def _lock_next_sequence(session: Session, church_id: UUID, year: int) -> int:
    await acquire_lock(session, f"incident_numbers:{church_id}")
    last_sequences = await session.exec(
        _LAST_SEQUENCE_STATEMENT, params={"church_id": church_id, "year": year}
    )
    return (last_sequences.one() or 0) + 1


async def _alert_leaders(
    session: Session, actor: Actor, report: Incident, snapshot: IncidentSnapshot
) -> None:
    leader_ids = await list_active_member_ids(session, actor.church.id, leaders_only=True)
    # No text of the report is quoted, because an alert stays in the inbox after a demotion.
    content = AlertContent(
        kind=AlertKind.INCIDENT,
        title=f"New incident report {snapshot.number}",
        body=(
            f"{CATEGORY_NAMES[snapshot.category]}, "
            f"{SEVERITY_NAMES[snapshot.severity].lower()} severity. {snapshot.campus_name}, "
            f"{format_day_and_time(snapshot.occurred_at)}. Filed by {snapshot.submitter_name}."
        ),
        subject=AlertSubject.INCIDENT,
        subject_id=report.id,
    )
    await create_alerts(session, actor.church, set(leader_ids) - {actor.id}, content)
