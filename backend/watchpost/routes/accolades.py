from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import AdminActor, MemberActor, Transaction
from watchpost.schemas.accolades import (
    AccoladeCreate,
    AccoladeGrant,
    AccoladeRead,
    AccoladeUpdate,
    HeldAccoladeRead,
)
from watchpost.schemas.base import Topic
from watchpost.services import accolades

router = APIRouter(tags=[Topic.ACCOLADES])


@router.get("/accolades")
async def list_accolades(session: Transaction, actor: MemberActor) -> list[AccoladeRead]:
    return await accolades.list_accolades(session, actor)


@router.post("/accolades", status_code=201)
async def create_accolade(
    session: Transaction, actor: AdminActor, body: AccoladeCreate
) -> AccoladeRead:
    return await accolades.create_accolade(session, actor, body)


@router.put("/accolades/{accolade_id}")
async def update_accolade(
    session: Transaction, actor: AdminActor, accolade_id: UUID, body: AccoladeUpdate
) -> AccoladeRead:
    """A change of `expiresMonths` recomputes each holder's expiry from their grant date."""
    return await accolades.update_accolade(session, actor, accolade_id, body)


@router.delete("/accolades/{accolade_id}", status_code=204)
async def delete_accolade(session: Transaction, actor: AdminActor, accolade_id: UUID) -> None:
    """Also revokes it from every holder and removes it from the shifts that require it."""
    await accolades.delete_accolade(session, actor, accolade_id)


@router.get("/me/accolades")
async def list_own_accolades(session: Transaction, actor: MemberActor) -> list[HeldAccoladeRead]:
    return await accolades.list_own_accolades(session, actor)


@router.put("/members/{member_id}/accolades/{accolade_id}")
async def grant_accolade(
    session: Transaction, actor: AdminActor, member_id: UUID, accolade_id: UUID, body: AccoladeGrant
) -> HeldAccoladeRead:
    """Renews the accolade from `grantedOn` if the member already holds it."""
    return await accolades.grant_accolade(session, actor, member_id, accolade_id, body)


@router.delete("/members/{member_id}/accolades/{accolade_id}", status_code=204)
async def revoke_accolade(
    session: Transaction, actor: AdminActor, member_id: UUID, accolade_id: UUID
) -> None:
    await accolades.revoke_accolade(session, actor, member_id, accolade_id)
