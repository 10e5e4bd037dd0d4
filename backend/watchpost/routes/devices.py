from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import SignedInCaller, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.devices import DeviceRead, PushTokenUpdate
from watchpost.services import devices

router = APIRouter(prefix="/me", tags=[Topic.ACCOUNT])


@router.get("/devices")
async def list_devices(session: Transaction, caller: SignedInCaller) -> list[DeviceRead]:
    return await devices.list_devices(session, caller)


@router.delete("/devices/{device_id}", status_code=204)
async def sign_out_device(session: Transaction, caller: SignedInCaller, device_id: UUID) -> None:
    await devices.sign_out_device(session, caller, device_id)


@router.put("/push-token", status_code=204)
async def register_push_token(
    session: Transaction, caller: SignedInCaller, body: PushTokenUpdate
) -> None:
    await devices.register_push_token(session, caller, body)


@router.delete("/push-token", status_code=204)
async def clear_push_token(session: Transaction, caller: SignedInCaller) -> None:
    await devices.clear_own_push_token(session, caller)
