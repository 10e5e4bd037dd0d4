"""Invites. Creating one never reads `User`, so it reveals nothing about the address."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.job_queue import enqueue_job
from watchpost.models.audit import AuditAction
from watchpost.models.churches import Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.schemas.account import AccountRead
from watchpost.schemas.members import InviteCreate, MemberRead
from watchpost.services.account import read_account
from watchpost.services.actor import Actor, Caller
from watchpost.services.audit import record_audit_entry
from watchpost.services.churches import AlreadyInChurchError, lock_caller
from watchpost.services.invite_mail import send_pending_invites
from watchpost.services.members import (
    MemberStatusError,
    emit_member_changed,
    lock_member,
    lock_roster,
    read_member,
    set_campuses,
)
from watchpost.services.records import find_retried_create

INVITE_LIFETIME = timedelta(days=7)
INVITE_CODE_LENGTH = 8
# Without the characters that are misread as one another: 0 and O, 1 and I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


class AlreadyMemberError(ApiError):
    status_code = 409
    code = "already_member"
    default_message = "The church already has a membership with this email."


class InviteeDeactivatedError(ApiError):
    status_code = 409
    code = "invitee_deactivated"
    default_message = "The membership with this email is deactivated; reactivate it instead."


class InviteInvalidError(ApiError):
    status_code = 400
    code = "invite_invalid"
    default_message = "No invite has this code and the caller's email."


class InviteExpiredError(ApiError):
    status_code = 410
    code = "invite_expired"
    default_message = "Invite expired."


def issue_invite_code(membership: Membership) -> None:
    """Give `membership` a new code, and mark its mail as due for `send_pending_invites`."""
    membership.status = MembershipStatus.INVITED
    membership.invite_code = "".join(
        secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH)
    )
    membership.invite_expires_at = get_now() + INVITE_LIFETIME
    membership.invite_mail_due_at = get_now()


def clear_invite_code(membership: Membership) -> None:
    membership.invite_code = None
    membership.invite_expires_at = None
    membership.invite_mail_due_at = None


async def create_invite(session: Session, actor: Actor, request: InviteCreate) -> MemberRead:
    if await find_retried_create(session, actor, Membership, request.id):
        return await read_member(session, actor, request.id)
    await lock_roster(session, actor.church.id)
    statuses = await session.exec(
        select(Membership.status).where(
            Membership.church_id == actor.church.id, Membership.email == request.email
        )
    )
    existing_status = statuses.first()
    if existing_status == MembershipStatus.DEACTIVATED:
        raise InviteeDeactivatedError
    if existing_status:
        raise AlreadyMemberError

    membership = Membership(
        id=request.id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        email=request.email,
        name=request.name,
        phone=request.phone,
        role=request.role,
        status=MembershipStatus.INVITED,
    )
    await send_invite(session, actor, membership)
    await set_campuses(session, actor, membership, request.campus_ids)
    return await read_member(session, actor, membership.id)


async def resend_invite(session: Session, actor: Actor, member_id: UUID) -> MemberRead:
    membership = await lock_member(session, actor, member_id)
    if membership.status != MembershipStatus.INVITED:
        raise MemberStatusError("Only an invited membership has an invite to resend.")
    await send_invite(session, actor, membership)
    return await read_member(session, actor, member_id)


async def send_invite(session: Session, actor: Actor, membership: Membership) -> None:
    issue_invite_code(membership)
    session.add(membership)
    await session.flush()
    record_audit_entry(session, actor, AuditAction.INVITE_SENT, membership.id, membership.name)
    await emit_member_changed(session, membership)
    enqueue_job(session, send_pending_invites)


async def accept_invite(session: Session, caller: Caller, typed_code: str) -> AccountRead:
    caller = await lock_caller(session, caller)
    user = caller.user
    code = "".join(filter(str.isalnum, typed_code)).upper()
    rows = await session.exec(
        select(Membership, Church)
        .join(Church, col(Church.id) == Membership.church_id)
        .where(Membership.email == user.email, Membership.invite_code == code)
        .with_for_update(of=Membership, key_share=True)
    )
    row = rows.first()
    if row is None:
        raise InviteInvalidError
    membership, church = row
    if membership.invite_expires_at and membership.invite_expires_at < get_now():
        raise InviteExpiredError
    if caller.actor:
        raise AlreadyInChurchError

    clear_invite_code(membership)
    membership.status = MembershipStatus.ACTIVE
    membership.user_id = user.id
    membership.name = user.display_name = user.display_name or membership.name
    actor = Actor(membership, church)
    record_audit_entry(session, actor, AuditAction.MEMBER_JOINED, membership.id, membership.name)
    await emit_member_changed(session, membership)
    return await read_account(session, user, actor)
