from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import AdminActor, MemberActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.campuses import CampusCreate, CampusRead, CampusUpdate
from watchpost.services import campuses

router = APIRouter(prefix="/campuses", tags=[Topic.CAMPUSES])


@router.get("")
async def list_campuses(session: Transaction, actor: MemberActor) -> list[CampusRead]:
    return await campuses.list_campuses(session, actor)


@router.post("", status_code=201)
async def create_campus(session: Transaction, actor: AdminActor, body: CampusCreate) -> CampusRead:
    return await campuses.create_campus(session, actor, body)


@router.patch("/{campus_id}")
async def update_campus(
    session: Transaction, actor: AdminActor, campus_id: UUID, body: CampusUpdate
) -> CampusRead:
    return await campuses.update_campus(session, actor, campus_id, body)
