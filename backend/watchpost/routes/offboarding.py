from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import AdminActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.members import MemberRead
from watchpost.services import offboarding

router = APIRouter(tags=[Topic.MEMBERS])


@router.post("/members/{member_id}/deactivate")
async def deactivate_member(session: Transaction, actor: AdminActor, member_id: UUID) -> MemberRead:
    return await offboarding.deactivate_member(session, actor, member_id)


@router.post("/members/{member_id}/reactivate")
async def reactivate_member(session: Transaction, actor: AdminActor, member_id: UUID) -> MemberRead:
    return await offboarding.reactivate_member(session, actor, member_id)
