"""Leaving a church and deleting an account. The membership keeps its name, for history."""

from uuid import UUID

from sqlalchemy import any_, exists
from sqlmodel import col, delete, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.job_queue import enqueue_job
from watchpost.models.alerts import AlertRecord
from watchpost.models.audit import AuditAction
from watchpost.models.availability import ServingPreference, Unavailability
from watchpost.models.churches import Church
from watchpost.models.incidents import Incident, IncidentState
from watchpost.models.media import Media, MediaPurpose
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.users import LoginCode
from watchpost.realtime.emit import emit_session_changed
from watchpost.services.actor import Actor, Caller
from watchpost.services.audit import record_audit_entry
from watchpost.services.churches import lock_caller
from watchpost.services.incidents.drafts import lock_incidents_of_author
from watchpost.services.media import UNATTACHED_LIFETIME, delete_unattached_media
from watchpost.services.members import (
    emit_member_changed,
    lock_member,
    lock_roster,
    require_other_admin,
)
from watchpost.services.offboarding import cancel_invite, end_membership


async def leave_church(session: Session, actor: Actor) -> None:
    await _end_own_membership(session, actor, AuditAction.MEMBER_LEFT)


async def delete_account(session: Session, caller: Caller) -> None:
    # Roster locks precede the user's lock, as they do in a reactivation.
    for actor in await _load_past_and_present_actors(session, caller.user.id):
        await lock_roster(session, actor.church.id)
    user = (await lock_caller(session, caller)).user
    for actor in await _load_past_and_present_actors(session, user.id):
        await _end_own_membership(session, actor, AuditAction.ACCOUNT_DELETED)
    await emit_session_changed(session, user.id)
    await session.exec(delete(LoginCode).where(col(LoginCode.email) == user.email))
    # Cascades to the sessions, and with them the push tokens.
    await session.delete(user)


async def _load_past_and_present_actors(session: Session, user_id: UUID) -> list[Actor]:
    rows = await session.exec(
        select(Membership, Church)
        .join(Church, col(Church.id) == Membership.church_id)
        .where(Membership.user_id == user_id)
        .order_by(col(Church.id))
    )
    return [Actor(membership, church) for membership, church in rows]


async def _end_own_membership(session: Session, actor: Actor, action: AuditAction) -> None:
    membership = await lock_member(session, actor, actor.id)
    if membership.email is None:
        return
    if membership.status == MembershipStatus.DEACTIVATED:
        record_audit_entry(session, actor, action, membership.id, membership.name)
        await emit_member_changed(session, membership)
    else:
        if membership.status == MembershipStatus.ACTIVE and actor.is_admin:
            await _prepare_admin_departure(session, actor)
        await end_membership(session, actor, membership, action)
    await _erase_personal_data(session, Actor(membership, actor.church))


async def _prepare_admin_departure(session: Session, actor: Actor) -> None:
    """Require a successor, unless the admin is alone: then nobody may join after they go."""
    rows = await session.exec(
        select(Membership)
        .where(
            Membership.church_id == actor.church.id,
            Membership.id != actor.id,
            Membership.status != MembershipStatus.DEACTIVATED,
        )
        .order_by(col(Membership.id))
        # Keeps an invite from being accepted between this check and its cancellation.
        .with_for_update(key_share=True)
    )
    others = rows.all()
    if any(other.status == MembershipStatus.ACTIVE for other in others):
        await require_other_admin(session, actor.membership)
        return
    for invited_membership in others:
        await cancel_invite(session, actor, invited_membership.id)


async def _erase_personal_data(session: Session, actor: Actor) -> None:
    membership = actor.membership
    await lock_incidents_of_author(session, actor)
    await session.exec(
        delete(Incident).where(
            col(Incident.created_by_id) == membership.id, col(Incident.state) == IncidentState.DRAFT
        )
    )
    for table in (AlertRecord, ServingPreference, Unavailability):
        await session.exec(delete(table).where(col(table.membership_id) == membership.id))
    await _expire_private_media(session, membership)
    # Without an email the row is off the roster and cannot be reactivated, the account does not
    # read as deactivated, and the address can be invited again.
    membership.email = None
    membership.phone = ""
    membership.photo_id = None


async def _expire_private_media(session: Session, membership: Membership) -> None:
    """Make profile and draft photos due for deletion now, without the usual grace period."""
    is_in_filed_report = exists().where(
        col(Incident.created_by_id) == membership.id, col(Media.id) == any_(col(Incident.photo_ids))
    )
    await session.exec(
        update(Media)
        .where(
            col(Media.created_by_id) == membership.id,
            col(Media.purpose).in_([MediaPurpose.PROFILE, MediaPurpose.INCIDENT]),
            ~is_in_filed_report,
        )
        .values(unattached_since=get_now() - 2 * UNATTACHED_LIFETIME)
    )
    enqueue_job(session, delete_unattached_media)
