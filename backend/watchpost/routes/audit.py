from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from watchpost.models.audit import AuditAction
from watchpost.routes.dependencies import (
    AdminActor,
    FromDateQuery,
    PageQuery,
    ToDateQuery,
    Transaction,
)
from watchpost.schemas.audit_log import AuditEntryRead, AuditFilters
from watchpost.schemas.base import Page, Topic
from watchpost.schemas.members import PersonRead
from watchpost.services import audit_log

router = APIRouter(prefix="/audit-log", tags=[Topic.AUDIT])


@router.get("")
async def list_audit_entries(
    session: Transaction,
    actor: AdminActor,
    page: PageQuery,
    actor_id: Annotated[UUID | None, Query(alias="actorId")] = None,
    action: Annotated[list[AuditAction] | None, Query(max_length=len(AuditAction))] = None,
    from_date: FromDateQuery = None,
    to_date: ToDateQuery = None,
) -> Page[AuditEntryRead]:
    """Newest first. `action` may be repeated. The dates are inclusive."""
    filters = AuditFilters(actor_id, action, from_date, to_date)
    return await audit_log.list_audit_entries(session, actor, filters, page)


@router.get("/actors")
async def list_audit_actors(session: Transaction, actor: AdminActor) -> list[PersonRead]:
    """The choices of the person filter, including people who have left."""
    return await audit_log.list_audit_actors(session, actor)
