from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import AdminActor, SignedInCaller, Transaction
from watchpost.schemas.account import AccountRead
from watchpost.schemas.base import Topic
from watchpost.schemas.members import InviteAccept, InviteCreate, MemberRead
from watchpost.services import invites, offboarding

router = APIRouter(prefix="/invites", tags=[Topic.MEMBERS])


@router.post("", status_code=201)
async def create_invite(session: Transaction, actor: AdminActor, body: InviteCreate) -> MemberRead:
    return await invites.create_invite(session, actor, body)


@router.post("/accept")
async def accept_invite(
    session: Transaction, caller: SignedInCaller, body: InviteAccept
) -> AccountRead:
    return await invites.accept_invite(session, caller, body.code)


@router.post("/{member_id}/resend")
async def resend_invite(session: Transaction, actor: AdminActor, member_id: UUID) -> MemberRead:
    return await invites.resend_invite(session, actor, member_id)


@router.delete("/{member_id}", status_code=204)
async def cancel_invite(session: Transaction, actor: AdminActor, member_id: UUID) -> None:
    await offboarding.cancel_invite(session, actor, member_id)
