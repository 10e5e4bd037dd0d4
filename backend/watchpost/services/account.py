from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.models.media import MediaPurpose
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.users import User
from watchpost.realtime.emit import emit_data_changed, emit_own_data_changed
from watchpost.schemas.account import AccountRead, AccountUpdate, OwnMembershipRead
from watchpost.schemas.base import Topic
from watchpost.schemas.churches import ChurchRead
from watchpost.schemas.members import PersonRead
from watchpost.services.actor import Actor, Caller
from watchpost.services.media import attach_media, detach_media, require_upload_permission
from watchpost.services.people import build_person, load_campus_ids
from watchpost.services.records import get_record


async def read_account(session: Session, user: User, actor: Actor | None) -> AccountRead:
    return AccountRead(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        membership=await _read_own_membership(session, actor) if actor else None,
        is_deactivated=actor is None and await _was_last_deactivated(session, user),
        is_push_available=session.runtime.gateways.push is not None,
    )


async def update_account(session: Session, caller: Caller, update: AccountUpdate) -> AccountRead:
    caller.user.display_name = update.display_name
    if caller.actor:
        caller.actor.membership.name = update.display_name
        if update.phone is not None:
            caller.actor.membership.phone = update.phone
        await _emit_profile_changed(session, caller.actor)
    return await read_account(session, caller.user, caller.actor)


async def set_profile_photo(session: Session, actor: Actor, media_id: UUID) -> PersonRead:
    require_upload_permission(actor, MediaPurpose.PROFILE)
    return await _replace_photo(session, actor, media_id)


async def remove_profile_photo(session: Session, actor: Actor) -> PersonRead:
    return await _replace_photo(session, actor, None)


async def _replace_photo(session: Session, actor: Actor, media_id: UUID | None) -> PersonRead:
    membership = await get_record(session, actor, Membership, actor.id, lock=True)
    if media_id != membership.photo_id:
        if media_id:
            await attach_media(session, actor, [media_id], MediaPurpose.PROFILE)
        if membership.photo_id:
            await detach_media(session, [membership.photo_id])
        membership.photo_id = media_id
        await _emit_profile_changed(session, actor)
    return build_person(membership)


async def _emit_profile_changed(session: Session, actor: Actor) -> None:
    await emit_own_data_changed(session, actor.id, Topic.ACCOUNT)
    await emit_data_changed(session, actor.church.id, Topic.MEMBERS)


async def _read_own_membership(session: Session, actor: Actor) -> OwnMembershipRead:
    campus_ids = await load_campus_ids(session, [actor.id])
    return OwnMembershipRead(
        **dict(build_person(actor.membership)),
        role=actor.membership.role,
        phone=actor.membership.phone,
        campus_ids=campus_ids[actor.id],
        church=ChurchRead.model_validate(actor.church),
    )


async def _was_last_deactivated(session: Session, user: User) -> bool:
    """True if the membership that ended most recently was deactivated, and still is."""
    rows = await session.exec(
        select(AuditLog.action, col(Membership.status))
        .join(Membership, col(Membership.id) == AuditLog.target_id)
        .where(
            Membership.user_id == user.id,
            AuditLog.church_id == Membership.church_id,
            col(AuditLog.action).in_([AuditAction.MEMBER_DEACTIVATED, AuditAction.MEMBER_LEFT]),
        )
        .order_by(col(AuditLog.created_at).desc())
        .limit(1)
    )
    return rows.first() == (AuditAction.MEMBER_DEACTIVATED, MembershipStatus.DEACTIVATED)
