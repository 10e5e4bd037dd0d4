from fastapi import APIRouter

from watchpost.routes.dependencies import AdminActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.churches import ChurchRead
from watchpost.schemas.organization import ChurchUpdate
from watchpost.services import organization

router = APIRouter(tags=[Topic.ACCOUNT])


@router.patch("/church")
async def update_church(session: Transaction, actor: AdminActor, body: ChurchUpdate) -> ChurchRead:
    return await organization.update_church(session, actor, body)
