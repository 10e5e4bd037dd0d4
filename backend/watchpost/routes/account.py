from fastapi import APIRouter

from watchpost.routes.dependencies import SignedInCaller, Transaction
from watchpost.schemas.account import AccountRead, AccountUpdate
from watchpost.schemas.base import Topic
from watchpost.services import account

router = APIRouter(prefix="/me", tags=[Topic.ACCOUNT])


@router.get("")
async def read_account(session: Transaction, caller: SignedInCaller) -> AccountRead:
    return await account.read_account(session, caller.user, caller.actor)


@router.patch("")
async def update_account(
    session: Transaction, caller: SignedInCaller, body: AccountUpdate
) -> AccountRead:
    return await account.update_account(session, caller, body)
