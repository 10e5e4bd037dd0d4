import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter, FastAPI

from watchpost.routes.dependencies import MemberActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.emergencies import (
    EmergencyCreate,
    EmergencyEnd,
    EmergencyRead,
    EmergencyResponseUpdate,
    EmergencyUpdateCreate,
)
from watchpost.services.emergencies import escalation, lifecycle, reading, responses


@asynccontextmanager
async def run_escalation_poller(app: FastAPI) -> AsyncIterator[None]:
    poller = asyncio.create_task(escalation.poll_for_escalations(app.state.runtime))
    try:
        yield
    finally:
        poller.cancel()
        await asyncio.wait([poller])


router = APIRouter(prefix="/emergencies", tags=[Topic.EMERGENCIES], lifespan=run_escalation_poller)


@router.post("", status_code=201)
async def raise_emergency(
    session: Transaction, actor: MemberActor, body: EmergencyCreate
) -> EmergencyRead:
    """Call for help. A drill requires the leader role."""
    return await lifecycle.raise_emergency(session, actor, body)


@router.get("/active")
async def list_active_emergencies(session: Transaction, actor: MemberActor) -> list[EmergencyRead]:
    return await reading.list_active_emergencies(session, actor)


@router.get("/{emergency_id}")
async def read_emergency(
    session: Transaction, actor: MemberActor, emergency_id: UUID
) -> EmergencyRead:
    return await reading.read_emergency(session, actor, emergency_id)


@router.put("/{emergency_id}/seen", status_code=204)
async def mark_emergency_seen(session: Transaction, actor: MemberActor, emergency_id: UUID) -> None:
    await responses.mark_emergency_seen(session, actor, emergency_id)


@router.put("/{emergency_id}/response")
async def respond_to_emergency(
    session: Transaction, actor: MemberActor, emergency_id: UUID, body: EmergencyResponseUpdate
) -> EmergencyRead:
    return await responses.respond_to_emergency(session, actor, emergency_id, body.response)


@router.post("/{emergency_id}/updates", status_code=201)
async def create_emergency_update(
    session: Transaction, actor: MemberActor, emergency_id: UUID, body: EmergencyUpdateCreate
) -> EmergencyRead:
    return await responses.create_emergency_update(session, actor, emergency_id, body)


@router.post("/{emergency_id}/end")
async def end_emergency(
    session: Transaction, actor: MemberActor, emergency_id: UUID, body: EmergencyEnd
) -> EmergencyRead:
    """Give the all-clear or mark a false alarm, as the sender or a leader."""
    return await lifecycle.end_emergency(session, actor, emergency_id, body)
