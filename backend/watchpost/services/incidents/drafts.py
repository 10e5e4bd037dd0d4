"""Drafts, which a phone's outbox saves late, repeatedly, and concurrently with other phones.

Revisions of a draft only increase, and the draft records the last one that each phone saved.
A phone may overwrite the current revision only if it wrote or read that revision. Any other
edit goes to a copy, whose id is derived from the request so that a retry finds the same copy.
"""

from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import bindparam
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.churches import Campus
from watchpost.models.incidents import Incident, IncidentState
from watchpost.models.members import Membership
from watchpost.models.schedule import Shift
from watchpost.models.users import DeviceSession
from watchpost.models.watchlist import IncidentSubjectLink
from watchpost.realtime.emit import emit_to_members
from watchpost.schemas.base import Topic
from watchpost.schemas.incidents import (
    DraftSaveOutcome,
    DraftSaveRead,
    IncidentContent,
    IncidentDraftRead,
    IncidentSave,
)
from watchpost.schemas.realtime import DataChanged
from watchpost.services.actor import Actor
from watchpost.services.incidents.access import get_draft, read_link_flag
from watchpost.services.incidents.form import read_shift
from watchpost.services.incidents.photos import (
    build_photo_reads,
    load_uploaded_photos,
    replace_photos,
)
from watchpost.services.incidents.titles import update_search_vector
from watchpost.services.records import acquire_lock, find_retried_create
from watchpost.services.statements import CHURCH_ID

_KNOWN_IDS_STATEMENT = select(
    select(Campus.id)
    .where(Campus.id == bindparam("campus_id"), Campus.church_id == CHURCH_ID)
    .scalar_subquery(),
    select(Shift.id)
    .where(Shift.id == bindparam("shift_id"), Shift.church_id == CHURCH_ID)
    .with_for_update(read=True, key_share=True)
    .scalar_subquery(),
)


class AlreadySubmittedError(ApiError):
    status_code = 409
    code = "already_submitted"
    default_message = "A submitted report cannot be deleted."


class DraftChangedError(ApiError):
    status_code = 409
    code = "draft_changed"
    default_message = "Another device saved the draft after baseRevision."


@dataclass(frozen=True)
class Editor:
    """The author's phone, and the last revision that the server gave it."""

    device_id: UUID
    base_revision: int

    def get_saved_revision(self, incident: Incident) -> int:
        return incident.device_revisions.get(str(self.device_id), 0)

    def has_current_revision(self, incident: Incident) -> bool:
        """Also true for a new incident, which is at revision 0."""
        return incident.revision in (self.base_revision, self.get_saved_revision(incident))


async def save_draft(
    session: Session, actor: Actor, device_id: UUID, incident_id: UUID, request: IncidentSave
) -> DraftSaveRead:
    editor = Editor(device_id, request.base_revision)
    content = await resolve_content(session, actor, request.content)
    draft = await lock_or_create_incident(session, actor, incident_id)
    while request.revision > editor.get_saved_revision(draft) and is_conflict(
        draft, editor, content
    ):
        draft = await lock_or_create_copy(session, actor, editor, draft)

    if draft.state != IncidentState.DRAFT:
        outcome = DraftSaveOutcome.ALREADY_SUBMITTED
        return DraftSaveRead(outcome=outcome, id=draft.id, revision=request.revision)
    saved_revision = editor.get_saved_revision(draft)
    if request.revision <= saved_revision and not _has_content(draft, content):
        outcome = DraftSaveOutcome.SUPERSEDED
        return DraftSaveRead(outcome=outcome, id=draft.id, revision=saved_revision)

    if request.revision > saved_revision and editor.has_current_revision(draft):
        await write_content(session, actor, editor, draft, content, request.revision)
        await _emit_to_other_devices(session, actor, editor)
    else:
        # The content is already stored, but a listed photo may have been uploaded since.
        await replace_photos(session, actor, draft, content.photo_ids)
    outcome = DraftSaveOutcome.SAVED if draft.id == incident_id else DraftSaveOutcome.SAVED_AS_COPY
    return DraftSaveRead(outcome=outcome, id=draft.id, revision=draft.revision)


async def read_draft(session: Session, actor: Actor, incident_id: UUID) -> IncidentDraftRead:
    draft = await get_draft(session, actor, incident_id)
    uploaded_ids = [media.id for media in await load_uploaded_photos(session, draft)]
    return IncidentDraftRead(
        id=draft.id,
        revision=draft.revision,
        updated_at=actor.church.to_local(draft.updated_at),
        title=draft.title,
        occurred_at=actor.church.to_optional_local(draft.occurred_at),
        campus_id=draft.campus_id,
        shift_id=draft.shift_id,
        shift=await read_shift(session, actor.church, draft.shift_id),
        category=draft.category,
        severity=draft.severity,
        location=draft.location,
        narrative=draft.narrative,
        people_involved=draft.people_involved,
        photos=build_photo_reads(draft, uploaded_ids),
        is_linked_to_watchlist=await read_link_flag(session, actor, draft),
    )


async def delete_draft(session: Session, actor: Actor, editor: Editor, incident_id: UUID) -> None:
    await lock_incidents_of_author(session, actor)
    draft = await session.get(Incident, incident_id)
    if draft is None or draft.created_by_id != actor.id:
        return
    if draft.state != IncidentState.DRAFT:
        raise AlreadySubmittedError
    if not editor.has_current_revision(draft):
        raise DraftChangedError
    await replace_photos(session, actor, draft, [])
    await session.delete(draft)
    await _emit_to_other_devices(session, actor, editor)


async def resolve_content(
    session: Session, actor: Actor, content: IncidentContent
) -> IncidentContent:
    """Convert the time to UTC, and clear a campus or shift id that the church does not have.

    A refusal would lose a draft that was written before its shift was deleted.
    """
    church = actor.church
    ids = {"church_id": church.id, "campus_id": content.campus_id, "shift_id": content.shift_id}
    rows = await session.exec(_KNOWN_IDS_STATEMENT, params=ids)
    campus_id, shift_id = rows.one()
    occurred_at = church.to_instant(content.occurred_at) if content.occurred_at else None
    return content.model_copy(
        update={"campus_id": campus_id, "shift_id": shift_id, "occurred_at": occurred_at}
    )


def is_conflict(incident: Incident, editor: Editor, content: IncidentContent) -> bool:
    return not editor.has_current_revision(incident) and not _has_content(incident, content)


async def lock_or_create_incident(session: Session, actor: Actor, incident_id: UUID) -> Incident:
    """Return the actor's incident. A new one is at revision 0 until `write_content`."""
    await lock_incidents_of_author(session, actor)
    incident = await find_retried_create(session, actor, Incident, incident_id)
    if incident is None:
        incident = Incident(id=incident_id, church_id=actor.church.id, created_by_id=actor.id)
        session.add(incident)
    return incident


async def lock_or_create_copy(
    session: Session, actor: Actor, editor: Editor, original: Incident
) -> Incident:
    copy_id = uuid5(original.id, f"{editor.device_id}:{editor.base_revision}")
    copy = await lock_or_create_incident(session, actor, copy_id)
    if copy.revision == 0 and (link := await session.get(IncidentSubjectLink, original.id)):
        await session.flush()
        session.add(IncidentSubjectLink(incident_id=copy.id, subject_id=link.subject_id))
    return copy


async def write_content(
    session: Session,
    actor: Actor,
    editor: Editor,
    draft: Incident,
    content: IncidentContent,
    revision: int,
) -> None:
    await replace_photos(session, actor, draft, content.photo_ids)
    draft.sqlmodel_update(dict(content))
    draft.revision = revision
    draft.device_revisions = draft.device_revisions | {str(editor.device_id): revision}
    draft.updated_at = get_now()
    update_search_vector(draft)


def _has_content(incident: Incident, content: IncidentContent) -> bool:
    return all(getattr(incident, field_name) == value for field_name, value in content)


async def lock_incidents_of_author(session: Session, actor: Actor) -> None:
    # One lock for all of them, because a draft and its copies share photos.
    await acquire_lock(session, f"incidents:{actor.id}")


async def _emit_to_other_devices(session: Session, actor: Actor, editor: Editor) -> None:
    await emit_to_members(
        session,
        DataChanged(topics=[Topic.INCIDENTS]),
        col(Membership.id) == actor.id,
        col(DeviceSession.id) != editor.device_id,
    )
