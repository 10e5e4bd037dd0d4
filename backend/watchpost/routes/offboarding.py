from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import AdminActor, MemberActor, SignedInCaller, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.members import MemberRead
from watchpost.schemas.offboarding import DeactivationImpactRead, DepartureImpactRead
from watchpost.services import departure, offboarding, offboarding_impact

router = APIRouter(tags=[Topic.MEMBERS])


@router.get("/members/{member_id}/deactivation-impact")
async def read_deactivation_impact(
    session: Transaction, actor: AdminActor, member_id: UUID
) -> DeactivationImpactRead:
    return await offboarding_impact.read_deactivation_impact(session, actor, member_id)


@router.post("/members/{member_id}/deactivate")
async def deactivate_member(session: Transaction, actor: AdminActor, member_id: UUID) -> MemberRead:
    return await offboarding.deactivate_member(session, actor, member_id)


@router.post("/members/{member_id}/reactivate")
async def reactivate_member(session: Transaction, actor: AdminActor, member_id: UUID) -> MemberRead:
    return await offboarding.reactivate_member(session, actor, member_id)


@router.get("/me/departure-impact")
async def read_departure_impact(session: Transaction, actor: MemberActor) -> DepartureImpactRead:
    """Previews both `leave_church` and `delete_account`."""
    return await offboarding_impact.read_departure_impact(session, actor)


@router.post("/me/leave-church", status_code=204)
async def leave_church(session: Transaction, actor: MemberActor) -> None:
    await departure.leave_church(session, actor)


@router.delete("/me", status_code=204)
async def delete_account(session: Transaction, caller: SignedInCaller) -> None:
    await departure.delete_account(session, caller)
