from fastapi import APIRouter

from watchpost.routes.dependencies import MemberActor, SignedInCaller, Transaction
from watchpost.schemas.account import AccountRead, AccountUpdate, ProfilePhotoUpdate
from watchpost.schemas.base import Topic
from watchpost.schemas.members import PersonRead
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


@router.put("/photo")
async def set_profile_photo(
    session: Transaction, actor: MemberActor, body: ProfilePhotoUpdate
) -> PersonRead:
    return await account.set_profile_photo(session, actor, body.media_id)


@router.delete("/photo")
async def remove_profile_photo(session: Transaction, actor: MemberActor) -> PersonRead:
    """Allowed even while `allowProfilePhotos` is false."""
    return await account.remove_profile_photo(session, actor)
