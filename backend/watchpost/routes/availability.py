from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import LeaderActor, MemberActor, Transaction
from watchpost.schemas.availability import (
    AvailabilityRead,
    ServingPreferenceUpdate,
    UnavailabilityCreate,
    UnavailabilityRead,
)
from watchpost.schemas.base import Topic
from watchpost.schemas.candidates import ShiftCandidatesRead
from watchpost.services import availability, candidates

router = APIRouter()


# The schedule topic keeps `conflictingShifts` current.
@router.get("/me/availability", tags=[Topic.AVAILABILITY, Topic.SCHEDULE])
async def read_availability(session: Transaction, actor: MemberActor) -> AvailabilityRead:
    return await availability.read_availability(session, actor)


@router.put("/me/serving-preference", tags=[Topic.AVAILABILITY])
async def update_serving_preference(
    session: Transaction, actor: MemberActor, body: ServingPreferenceUpdate
) -> AvailabilityRead:
    return await availability.update_serving_preference(session, actor, body)


@router.post("/me/unavailabilities", status_code=201, tags=[Topic.AVAILABILITY])
async def create_unavailability(
    session: Transaction, actor: MemberActor, body: UnavailabilityCreate
) -> UnavailabilityRead:
    """The member stays on any conflicting shift until they decline it or find a substitute."""
    return await availability.create_unavailability(session, actor, body)


@router.delete(
    "/me/unavailabilities/{unavailability_id}", status_code=204, tags=[Topic.AVAILABILITY]
)
async def delete_unavailability(
    session: Transaction, actor: MemberActor, unavailability_id: UUID
) -> None:
    await availability.delete_unavailability(session, actor, unavailability_id)


@router.get("/shifts/{shift_id}/candidates", tags=[Topic.SCHEDULE])
async def list_shift_candidates(
    session: Transaction, actor: LeaderActor, shift_id: UUID
) -> ShiftCandidatesRead:
    return await candidates.list_shift_candidates(session, actor, shift_id)
