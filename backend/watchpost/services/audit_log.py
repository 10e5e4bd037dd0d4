"""Reading the audit log. `services.audit` writes it."""

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.audit import AuditLog
from watchpost.models.members import Membership
from watchpost.schemas.audit_log import AuditEntryRead, AuditFilters
from watchpost.schemas.base import Page
from watchpost.schemas.members import PersonRead
from watchpost.services.actor import Actor
from watchpost.services.date_ranges import match_date_range
from watchpost.services.pagination import TIME_KEY_ADAPTER, Ordering, PageRequest, fetch_page
from watchpost.services.people import build_person

_ORDERING = Ordering(
    [col(AuditLog.created_at), col(AuditLog.id)], TIME_KEY_ADAPTER, is_descending=True
)


async def list_audit_entries(
    session: Session, actor: Actor, filters: AuditFilters, page: PageRequest
) -> Page[AuditEntryRead]:
    church = actor.church
    statement = select(AuditLog).where(
        AuditLog.church_id == church.id,
        match_date_range(church, col(AuditLog.created_at), filters.from_date, filters.to_date),
    )
    if filters.actor_id:
        statement = statement.where(AuditLog.actor_id == filters.actor_id)
    if filters.actions:
        statement = statement.where(col(AuditLog.action).in_(filters.actions))
    entries, next_cursor = await fetch_page(session, statement, _ORDERING, page)
    items = [
        AuditEntryRead(
            id=entry.id,
            created_at=church.to_local(entry.created_at),
            actor_id=entry.actor_id,
            actor_name=entry.actor_name,
            action=entry.action,
            target_id=entry.target_id,
            target_label=entry.target_label,
        )
        for entry in entries
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_audit_actors(session: Session, actor: Actor) -> list[PersonRead]:
    """List everyone who has an entry, including people who have since left."""
    has_entry = select(AuditLog.id).where(AuditLog.actor_id == Membership.id).exists()
    memberships = await session.exec(
        select(Membership)
        .where(Membership.church_id == actor.church.id, has_entry)
        .order_by(Membership.name)
    )
    return [build_person(membership) for membership in memberships]
