from fastapi import APIRouter

from watchpost.routes.dependencies import SignedInCaller, Transaction
from watchpost.schemas.account import AccountRead
from watchpost.schemas.churches import ChurchCreate, TimeZoneRead
from watchpost.services import churches, time_zones

router = APIRouter()


@router.post("/churches", status_code=201)
async def create_church(
    session: Transaction, caller: SignedInCaller, body: ChurchCreate
) -> AccountRead:
    return await churches.create_church(session, caller, body)


@router.get("/time-zones")
async def list_time_zones(_caller: SignedInCaller) -> list[TimeZoneRead]:
    return time_zones.list_time_zones()
