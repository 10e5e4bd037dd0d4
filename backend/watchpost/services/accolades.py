"""Defining, granting and revoking accolades."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.accolades import Accolade, MemberAccolade
from watchpost.models.audit import AuditAction
from watchpost.models.members import Membership, MembershipStatus
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.accolades import (
    AccoladeCreate,
    AccoladeGrant,
    AccoladeRead,
    AccoladeUpdate,
    HeldAccoladeRead,
)
from watchpost.schemas.base import Topic
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.held_accolades import compute_expiry_date, load_held_accolades
from watchpost.services.people import get_teammates
from watchpost.services.records import acquire_lock, find_retried_create, get_record

MAX_ACCOLADE_COUNT = 100


class AccoladeNameTakenError(ApiError):
    status_code = 409
    code = "accolade_name_taken"
    default_message = "Another accolade of the church has this name."


class AccoladeLimitError(ApiError):
    status_code = 409
    code = "accolade_limit"
    default_message = f"A church can have at most {MAX_ACCOLADE_COUNT} accolades."


class FutureGrantDateError(ApiError):
    status_code = 422
    code = "future_grant_date"
    default_message = "grantedOn must not be after the church's current date."


async def list_accolades(
    session: Session, actor: Actor, *conditions: ColumnElement[bool]
) -> list[AccoladeRead]:
    holder_count = (
        select(func.count())
        .select_from(MemberAccolade)
        .join(Membership)
        .where(
            MemberAccolade.accolade_id == Accolade.id,
            Membership.status != MembershipStatus.DEACTIVATED,
        )
        .scalar_subquery()
    )
    rows = await session.exec(
        select(Accolade.id, Accolade.name, Accolade.expires_months, holder_count)
        .where(Accolade.church_id == actor.church.id, *conditions)
        .order_by(Accolade.name)
    )
    return [
        AccoladeRead(id=accolade_id, name=name, expires_months=expires_months, holder_count=count)
        for accolade_id, name, expires_months, count in rows
    ]


async def list_own_accolades(session: Session, actor: Actor) -> list[HeldAccoladeRead]:
    return (await load_held_accolades(session, actor.church, [actor.id]))[actor.id]


async def create_accolade(session: Session, actor: Actor, request: AccoladeCreate) -> AccoladeRead:
    if not await find_retried_create(session, actor, Accolade, request.id):
        other_names = await _lock_other_names(session, actor, request.id)
        if len(other_names) >= MAX_ACCOLADE_COUNT:
            raise AccoladeLimitError
        if request.name.casefold() in other_names:
            raise AccoladeNameTakenError
        session.add(Accolade(church_id=actor.church.id, created_by_id=actor.id, **dict(request)))
        await emit_data_changed(session, actor.church.id, Topic.ACCOLADES)
    return await _read_accolade(session, actor, request.id)


async def update_accolade(
    session: Session, actor: Actor, accolade_id: UUID, update: AccoladeUpdate
) -> AccoladeRead:
    other_names = await _lock_other_names(session, actor, accolade_id)
    accolade = await get_record(session, actor, Accolade, accolade_id, lock=True)
    if update.name.casefold() in other_names:
        raise AccoladeNameTakenError
    accolade.name = update.name
    if update.expires_months != accolade.expires_months:
        accolade.expires_months = update.expires_months
        for grant, _ in await _load_grants(session, accolade):
            _set_grant_date(grant, accolade, grant.granted_on)
    await _emit_accolades_changed(session, actor)
    return await _read_accolade(session, actor, accolade_id)


async def delete_accolade(session: Session, actor: Actor, accolade_id: UUID) -> None:
    accolade = await get_record(session, actor, Accolade, accolade_id, lock=True)
    for _, holder in await _load_grants(session, accolade):
        _audit_grant(session, actor, AuditAction.ACCOLADE_REVOKED, holder, accolade)
    await session.delete(accolade)
    await _emit_accolades_changed(session, actor)


async def grant_accolade(
    session: Session, actor: Actor, member_id: UUID, accolade_id: UUID, request: AccoladeGrant
) -> HeldAccoladeRead:
    [holder] = await get_teammates(session, actor, [member_id])
    accolade = await get_record(session, actor, Accolade, accolade_id, lock=True)
    if request.granted_on > actor.church.get_today():
        raise FutureGrantDateError

    grant = await _find_grant(session, holder, accolade)
    if grant is None or grant.granted_on != request.granted_on:
        grant = grant or MemberAccolade(
            membership_id=holder.id, accolade_id=accolade.id, granted_on=request.granted_on
        )
        _set_grant_date(grant, accolade, request.granted_on)
        session.add(grant)
        _audit_grant(session, actor, AuditAction.ACCOLADE_GRANTED, holder, accolade)
        await _emit_accolades_changed(session, actor)
    held_accolades = await load_held_accolades(session, actor.church, [holder.id])
    return next(held for held in held_accolades[holder.id] if held.accolade_id == accolade.id)


async def revoke_accolade(
    session: Session, actor: Actor, member_id: UUID, accolade_id: UUID
) -> None:
    holder = await get_record(session, actor, Membership, member_id)
    accolade = await get_record(session, actor, Accolade, accolade_id, lock=True)
    if grant := await _find_grant(session, holder, accolade):
        await session.delete(grant)
        _audit_grant(session, actor, AuditAction.ACCOLADE_REVOKED, holder, accolade)
        await _emit_accolades_changed(session, actor)


async def _read_accolade(session: Session, actor: Actor, accolade_id: UUID) -> AccoladeRead:
    return (await list_accolades(session, actor, col(Accolade.id) == accolade_id))[0]


async def _lock_other_names(session: Session, actor: Actor, accolade_id: UUID) -> set[str]:
    await acquire_lock(session, f"accolades:{actor.church.id}")
    names = await session.exec(
        select(Accolade.name).where(
            Accolade.church_id == actor.church.id, Accolade.id != accolade_id
        )
    )
    return {name.casefold() for name in names}


async def _load_grants(
    session: Session, accolade: Accolade
) -> list[tuple[MemberAccolade, Membership]]:
    rows = await session.exec(
        select(MemberAccolade, Membership)
        .join(Membership)
        .where(MemberAccolade.accolade_id == accolade.id)
    )
    return list(rows)


async def _find_grant(
    session: Session, holder: Membership, accolade: Accolade
) -> MemberAccolade | None:
    grants = await session.exec(
        select(MemberAccolade).where(
            MemberAccolade.membership_id == holder.id, MemberAccolade.accolade_id == accolade.id
        )
    )
    return grants.first()


def _set_grant_date(grant: MemberAccolade, accolade: Accolade, granted_on: date) -> None:
    grant.granted_on = granted_on
    grant.expires_on = compute_expiry_date(accolade, granted_on)
    grant.expiry_alerted_on = None


def _audit_grant(
    session: Session, actor: Actor, action: AuditAction, holder: Membership, accolade: Accolade
) -> None:
    record_audit_entry(session, actor, action, holder.id, f"{holder.name}: {accolade.name}")


async def _emit_accolades_changed(session: Session, actor: Actor) -> None:
    await emit_data_changed(
        session, actor.church.id, Topic.ACCOLADES, Topic.MEMBERS, Topic.SCHEDULE
    )
