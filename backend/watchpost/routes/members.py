from uuid import UUID

from fastapi import APIRouter

from watchpost.models.members import MembershipStatus
from watchpost.routes.dependencies import (
    AdminActor,
    LeaderActor,
    MemberActor,
    PageQuery,
    Transaction,
)
from watchpost.schemas.base import Page, SearchText, Topic
from watchpost.schemas.members import MemberRead, MemberUpdate, TeammateRead
from watchpost.services import members, people

router = APIRouter(tags=[Topic.MEMBERS])


@router.get("/teammates")
async def list_teammates(session: Transaction, actor: MemberActor) -> list[TeammateRead]:
    return await people.list_teammates(session, actor)


@router.get("/members")
async def list_members(
    session: Transaction,
    actor: LeaderActor,
    page: PageQuery,
    search: SearchText = "",
    status: MembershipStatus | None = None,
) -> Page[MemberRead]:
    """Without `status`, lists active and invited members."""
    return await members.list_members(session, actor, search, status, page)


@router.get("/members/{member_id}")
async def read_member(session: Transaction, actor: LeaderActor, member_id: UUID) -> MemberRead:
    return await members.read_member(session, actor, member_id)


@router.patch("/members/{member_id}")
async def update_member(
    session: Transaction, actor: AdminActor, member_id: UUID, body: MemberUpdate
) -> MemberRead:
    return await members.update_member(session, actor, member_id, body)
