from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import CampusIdQuery, MemberActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.duty import DutyRosterEntryRead
from watchpost.services import duty

router = APIRouter(prefix="/duty", tags=[Topic.DUTY, Topic.SCHEDULE])


@router.get("/roster")
async def list_duty_roster(
    session: Transaction,
    actor: MemberActor,
    campus_id: CampusIdQuery = None,
) -> list[DutyRosterEntryRead]:
    """Everyone whose check-in is open, by default at the campuses where the caller serves."""
    return await duty.list_duty_roster(session, actor, campus_id)


@router.put("/check-ins/{assignment_id}")
async def create_check_in(
    session: Transaction, actor: MemberActor, assignment_id: UUID
) -> DutyRosterEntryRead:
    """Check the caller in. A leader can check in anyone."""
    return await duty.create_check_in(session, actor, assignment_id)


@router.delete("/check-ins/{assignment_id}", status_code=204)
async def delete_check_in(session: Transaction, actor: MemberActor, assignment_id: UUID) -> None:
    await duty.delete_check_in(session, actor, assignment_id)
