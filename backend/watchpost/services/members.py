"""The roster, as leaders read it and admins change it."""

from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func
from sqlmodel import col, delete, or_, select

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.audit import AuditAction
from watchpost.models.churches import Campus
from watchpost.models.members import Membership, MembershipCampus, MembershipStatus, Role
from watchpost.realtime.emit import emit_data_changed, emit_session_changed
from watchpost.schemas.base import Name, Page, Topic
from watchpost.schemas.members import InviteRead, MemberRead, MemberUpdate
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.campuses import CampusArchivedError
from watchpost.services.held_accolades import load_held_accolades
from watchpost.services.pagination import Ordering, PageRequest, fetch_page
from watchpost.services.people import build_person, load_campus_ids
from watchpost.services.records import acquire_lock, get_record, get_records

BY_NAME = Ordering([col(Membership.name), col(Membership.id)], TypeAdapter(tuple[Name, UUID]))


class LastAdminError(ApiError):
    status_code = 409
    code = "last_admin"
    default_message = "A church must keep one active admin."


class MemberStatusError(ApiError):
    status_code = 409
    code = "member_status"
    default_message = "The membership's status does not allow this operation."


async def list_members(
    session: Session, actor: Actor, search: str, status: MembershipStatus | None, page: PageRequest
) -> Page[MemberRead]:
    statement = select(Membership).where(
        Membership.church_id == actor.church.id,
        col(Membership.email).is_not(None),
        Membership.status == status
        if status
        else Membership.status != MembershipStatus.DEACTIVATED,
    )
    if search:
        folded_search = func.lower(func.unaccent(search))
        statement = statement.where(
            or_(
                func.strpos(func.lower(func.unaccent(Membership.name)), folded_search) > 0,
                func.strpos(Membership.email, folded_search) > 0,
            )
        )
    memberships, next_cursor = await fetch_page(session, statement, BY_NAME, page)
    return Page(items=await build_members(session, actor, memberships), next_cursor=next_cursor)


async def read_member(session: Session, actor: Actor, member_id: UUID) -> MemberRead:
    membership = await get_record(session, actor, Membership, member_id)
    return (await build_members(session, actor, [membership]))[0]


async def update_member(
    session: Session, actor: Actor, member_id: UUID, update: MemberUpdate
) -> MemberRead:
    membership = await lock_member(session, actor, member_id)
    if update.role not in (None, membership.role):
        await require_other_admin(session, membership)
        label = f"{membership.name}: {membership.role} to {update.role}"
        record_audit_entry(session, actor, AuditAction.MEMBER_ROLE_CHANGED, membership.id, label)
        membership.role = update.role
    if update.campus_ids and await set_campuses(session, actor, membership, update.campus_ids):
        record_audit_entry(
            session, actor, AuditAction.MEMBER_CAMPUSES_CHANGED, membership.id, membership.name
        )
    await emit_member_changed(session, membership)
    return await read_member(session, actor, member_id)


async def lock_roster(session: Session, church_id: UUID) -> None:
    """Serialize roster changes, so that two admins cannot remove each other at once."""
    await acquire_lock(session, f"roster:{church_id}")


async def lock_member(session: Session, actor: Actor, member_id: UUID) -> Membership:
    await lock_roster(session, actor.church.id)
    return await get_record(session, actor, Membership, member_id, lock=True)


async def require_other_admin(session: Session, membership: Membership) -> None:
    """Refuse to take `membership` out of the admins if it is the last. Lock the roster first."""
    if await is_last_admin(session, membership):
        raise LastAdminError


async def is_last_admin(session: Session, membership: Membership) -> bool:
    admin_ids = await session.exec(
        select(Membership.id).where(
            Membership.church_id == membership.church_id,
            Membership.role == Role.ADMIN,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    return set(admin_ids) == {membership.id}


async def set_campuses(
    session: Session, actor: Actor, membership: Membership, campus_ids: Collection[UUID]
) -> bool:
    """Replace the member's campuses, and return whether they changed."""
    campuses = await get_records(session, actor, Campus, campus_ids)
    new_ids = {campus.id for campus in campuses}
    current_ids = set((await load_campus_ids(session, [membership.id]))[membership.id])
    if any(campus.is_archived and campus.id not in current_ids for campus in campuses):
        raise CampusArchivedError
    await session.exec(
        delete(MembershipCampus).where(
            col(MembershipCampus.membership_id) == membership.id,
            col(MembershipCampus.campus_id).not_in(new_ids),
        )
    )
    session.add_all(
        MembershipCampus(membership_id=membership.id, campus_id=campus_id)
        for campus_id in new_ids - current_ids
    )
    return new_ids != current_ids


async def emit_member_changed(session: Session, membership: Membership) -> None:
    if membership.user_id:
        await emit_session_changed(session, membership.user_id)
    await emit_data_changed(
        session, membership.church_id, Topic.MEMBERS, Topic.SCHEDULE, Topic.CHAT
    )


async def build_members(
    session: Session, actor: Actor, memberships: Sequence[Membership]
) -> list[MemberRead]:
    membership_ids = [membership.id for membership in memberships]
    campus_ids = await load_campus_ids(session, membership_ids)
    accolades = await load_held_accolades(session, actor.church, membership_ids)
    return [
        MemberRead(
            **dict(build_person(membership)),
            email=membership.email,
            phone=membership.phone,
            role=membership.role,
            status=membership.status,
            campus_ids=campus_ids[membership.id],
            accolades=accolades[membership.id],
            invite=_build_invite(actor, membership),
        )
        for membership in memberships
    ]


def _build_invite(actor: Actor, membership: Membership) -> InviteRead | None:
    if not (actor.is_admin and membership.invite_code and membership.invite_expires_at):
        return None
    return InviteRead(
        code=membership.invite_code,
        expires_at=actor.church.to_local(membership.invite_expires_at),
        is_mail_pending=membership.invite_mail_due_at is not None,
    )
