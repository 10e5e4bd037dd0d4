from fastapi import APIRouter

from watchpost.routes.dependencies import LeaderActor, Transaction
from watchpost.schemas.auto_fill import (
    AutoFillProposalRead,
    AutoFillPublish,
    AutoFillRequest,
    AutoFillResultRead,
)
from watchpost.schemas.base import Topic
from watchpost.services.auto_fill import proposal, publishing

router = APIRouter(prefix="/auto-fill", tags=[Topic.SCHEDULE])


# A POST, so that a `data:changed` refetch does not replace a proposal that is being adjusted.
@router.post("/propose")
async def propose_auto_fill(
    session: Transaction, actor: LeaderActor, body: AutoFillRequest
) -> AutoFillProposalRead:
    """Stores nothing and alerts nobody."""
    return await proposal.propose_assignments(session, actor, body)


@router.post("/publish")
async def publish_auto_fill(
    session: Transaction, actor: LeaderActor, body: AutoFillPublish
) -> AutoFillResultRead:
    """Rechecks each assignment, stores those that pass and reports the others. Safe to retry."""
    return await publishing.publish_assignments(session, actor, body)
