from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, or_, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ForbiddenError, NotFoundError
from watchpost.models.alerts import AlertRecord, AlertSubject
from watchpost.models.announcements import Announcement, AnnouncementReceipt
from watchpost.models.churches import AlertKind, Campus
from watchpost.models.members import LEADER_ROLES, Membership, MembershipCampus
from watchpost.realtime.emit import emit_data_changed, emit_to_members
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.announcements import (
    AnnouncementCreate,
    AnnouncementDetailRead,
    AnnouncementRead,
    AnnouncementRecipientRead,
    AnnouncementUpdate,
)
from watchpost.schemas.base import Page, Topic
from watchpost.schemas.realtime import DataChanged
from watchpost.services.actor import Actor
from watchpost.services.alert_inbox import mark_alerts_read
from watchpost.services.alerts import create_alerts, delete_alerts, rewrite_alerts
from watchpost.services.campuses import get_open_campus
from watchpost.services.pagination import TIME_KEY_ADAPTER, Ordering, PageRequest, fetch_page
from watchpost.services.people import PersonColumns, build_photo_url, list_active_member_ids
from watchpost.services.records import find_retried_create, get_record
from watchpost.services.statements import ACTOR_ID, CHURCH_ID, NamedRow, bind_actor, select_rows

MAX_ALERT_BODY_LENGTH = 140
NEWEST_FIRST = Ordering(
    [col(Announcement.created_at), col(Announcement.id)], TIME_KEY_ADAPTER, is_descending=True
)

_IS_OWN_RECEIPT = and_(
    AnnouncementReceipt.announcement_id == Announcement.id,
    AnnouncementReceipt.membership_id == ACTOR_ID,
)
_ANNOUNCEMENT_STATEMENT = (
    select_rows(
        col(Announcement.id),
        col(Announcement.title),
        col(Announcement.body),
        col(Announcement.campus_id),
        col(Announcement.created_at),
        col(Announcement.edited_at),
        col(Campus.name).label("campus_name"),
        col(AnnouncementReceipt.read_at),
        PersonColumns("author", Membership),
    )
    .select_from(Announcement)
    .join(Membership, col(Membership.id) == Announcement.created_by_id)
    .outerjoin(Campus, col(Campus.id) == Announcement.campus_id)
    .outerjoin(AnnouncementReceipt, _IS_OWN_RECEIPT)
    .where(Announcement.church_id == CHURCH_ID)
)
_IS_ADDRESSED_TO_ACTOR = or_(
    col(Announcement.campus_id).is_(None),
    col(Announcement.campus_id).in_(
        select(MembershipCampus.campus_id).where(MembershipCampus.membership_id == ACTOR_ID)
    ),
)


async def list_announcements(
    session: Session, actor: Actor, page: PageRequest
) -> Page[AnnouncementRead]:
    """List all of the church's for a leader, and those addressed to them for a member."""
    statement = _ANNOUNCEMENT_STATEMENT.params(bind_actor(actor))
    if not actor.is_leader:
        statement = statement.where(_IS_ADDRESSED_TO_ACTOR)
    rows, next_cursor = await fetch_page(session, statement, NEWEST_FIRST, page)
    return Page(items=[_build_announcement(actor, row) for row in rows], next_cursor=next_cursor)


async def read_announcement(
    session: Session, actor: Actor, announcement_id: UUID
) -> AnnouncementDetailRead:
    announcement = await get_record(session, actor, Announcement, announcement_id)
    return AnnouncementDetailRead(
        **dict(await _load_announcement(session, actor, announcement)),
        recipients=(
            await _list_recipients(session, actor, announcement) if actor.is_leader else None
        ),
    )


async def create_announcement(
    session: Session, actor: Actor, request: AnnouncementCreate
) -> AnnouncementRead:
    if retried := await find_retried_create(session, actor, Announcement, request.id):
        return await _load_announcement(session, actor, retried)
    if request.campus_id:
        await get_open_campus(session, actor, request.campus_id)
    announcement = Announcement(church_id=actor.church.id, created_by_id=actor.id, **dict(request))
    session.add(announcement)
    recipient_ids = await _list_recipient_ids(session, announcement)
    await create_alerts(session, actor.church, recipient_ids, build_alert_content(announcement))
    await emit_data_changed(session, actor.church.id, Topic.ANNOUNCEMENTS)
    return await _load_announcement(session, actor, announcement)


async def update_announcement(
    session: Session, actor: Actor, announcement_id: UUID, update: AnnouncementUpdate
) -> AnnouncementRead:
    """Apply an edit. It alerts only the members that a change of campus newly addresses."""
    announcement = await _lock_editable_announcement(session, actor, announcement_id)
    if update == AnnouncementUpdate.model_validate(announcement):
        return await _load_announcement(session, actor, announcement)
    if update.campus_id and update.campus_id != announcement.campus_id:
        await get_open_campus(session, actor, update.campus_id)

    previous_ids = await _list_recipient_ids(session, announcement)
    announcement.sqlmodel_update({**dict(update), "edited_at": get_now()})
    recipient_ids = await _list_recipient_ids(session, announcement)
    content = build_alert_content(announcement)
    await delete_alerts(session, announcement.id, except_recipient_ids=previous_ids & recipient_ids)
    await rewrite_alerts(session, content)
    await create_alerts(session, actor.church, recipient_ids - previous_ids - {actor.id}, content)
    await emit_data_changed(session, actor.church.id, Topic.ANNOUNCEMENTS, Topic.ALERTS)
    return await _load_announcement(session, actor, announcement)


async def delete_announcement(session: Session, actor: Actor, announcement_id: UUID) -> None:
    announcement = await _lock_editable_announcement(session, actor, announcement_id)
    await delete_alerts(session, announcement.id)
    await session.delete(announcement)
    await emit_data_changed(session, actor.church.id, Topic.ANNOUNCEMENTS, Topic.ALERTS)


async def mark_announcement_read(session: Session, actor: Actor, announcement_id: UUID) -> None:
    # The lock keeps a concurrent removal from breaking the receipt's foreign key.
    await get_record(session, actor, Announcement, announcement_id, lock=True)
    inserted = await session.exec(
        insert(AnnouncementReceipt)
        .values(announcement_id=announcement_id, membership_id=actor.id, read_at=get_now())
        .on_conflict_do_nothing()
        .returning(col(AnnouncementReceipt.read_at))
    )
    await mark_alerts_read(session, actor, col(AlertRecord.subject_id) == announcement_id)
    if inserted.first():
        await emit_to_members(
            session,
            DataChanged(topics=[Topic.ANNOUNCEMENTS]),
            col(Membership.church_id) == actor.church.id,
            or_(Membership.id == actor.id, col(Membership.role).in_(LEADER_ROLES)),
        )


def _can_edit(actor: Actor, author_id: UUID | None) -> bool:
    return actor.is_admin or (actor.is_leader and author_id == actor.id)


async def _lock_editable_announcement(
    session: Session, actor: Actor, announcement_id: UUID
) -> Announcement:
    announcement = await get_record(session, actor, Announcement, announcement_id, lock=True)
    if not _can_edit(actor, announcement.created_by_id):
        raise ForbiddenError("Only the author or an admin can change an announcement.")
    return announcement


async def _list_recipient_ids(session: Session, announcement: Announcement) -> set[UUID]:
    member_ids = await list_active_member_ids(
        session, announcement.church_id, campus_id=announcement.campus_id
    )
    return {member_id for member_id in member_ids if member_id != announcement.created_by_id}


async def _list_recipients(
    session: Session, actor: Actor, announcement: Announcement
) -> list[AnnouncementRecipientRead]:
    statement = (
        select(Membership.id, Membership.name, Membership.photo_id, AnnouncementReceipt.read_at)
        .outerjoin(
            AnnouncementReceipt,
            and_(
                AnnouncementReceipt.membership_id == Membership.id,
                AnnouncementReceipt.announcement_id == announcement.id,
            ),
        )
        .where(col(Membership.id).in_(await _list_recipient_ids(session, announcement)))
        .order_by(Membership.name)
    )
    return [
        AnnouncementRecipientRead(
            id=membership_id,
            name=name,
            photo_url=build_photo_url(photo_id),
            read_at=actor.church.to_optional_local(read_at),
        )
        for membership_id, name, photo_id, read_at in await session.exec(statement)
    ]


def build_alert_content(announcement: Announcement) -> AlertContent:
    body = " ".join(announcement.body.split())
    if len(body) > MAX_ALERT_BODY_LENGTH:
        body = f"{body[: MAX_ALERT_BODY_LENGTH - 1]}…"
    return AlertContent(
        kind=AlertKind.ANNOUNCEMENT,
        title=announcement.title,
        body=body,
        subject=AlertSubject.ANNOUNCEMENT,
        subject_id=announcement.id,
    )


async def _load_announcement(
    session: Session, actor: Actor, announcement: Announcement
) -> AnnouncementRead:
    statement = _ANNOUNCEMENT_STATEMENT.where(Announcement.id == announcement.id)
    row = (await session.exec(statement, params=bind_actor(actor))).first()
    if row is None:
        raise NotFoundError(f"Announcement {announcement.id} was removed during the request.")
    return _build_announcement(actor, row)


def _build_announcement(actor: Actor, row: NamedRow) -> AnnouncementRead:
    return AnnouncementRead(
        id=row.id,
        title=row.title,
        body=row.body,
        campus_id=row.campus_id,
        campus_name=row.campus_name,
        author=row.author,
        created_at=actor.church.to_local(row.created_at),
        edited_at=actor.church.to_optional_local(row.edited_at),
        is_read=row.read_at is not None or row.author.id == actor.id,
        can_edit=_can_edit(actor, row.author.id),
    )
