from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import MemberActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.substitutions import (
    SubstitutionRequestCreate,
    SubstitutionRequestRead,
    SubstitutionRequestsRead,
)
from watchpost.services.substitutions import requests

router = APIRouter(prefix="/substitution-requests", tags=[Topic.SCHEDULE])


@router.get("")
async def list_substitution_requests(
    session: Transaction, actor: MemberActor
) -> SubstitutionRequestsRead:
    return await requests.list_substitution_requests(session, actor)


@router.post("", status_code=201)
async def create_substitution_request(
    session: Transaction, actor: MemberActor, body: SubstitutionRequestCreate
) -> SubstitutionRequestRead:
    return await requests.create_substitution_request(session, actor, body)


@router.post("/{request_id}/withdraw", status_code=204)
async def withdraw_substitution_request(
    session: Transaction, actor: MemberActor, request_id: UUID
) -> None:
    await requests.withdraw_substitution_request(session, actor, request_id)


@router.post("/{request_id}/accept")
async def accept_substitution_request(
    session: Transaction, actor: MemberActor, request_id: UUID
) -> SubstitutionRequestRead:
    return await requests.accept_substitution_request(session, actor, request_id)
