from fastapi import APIRouter

from watchpost.routes.dependencies import LeaderActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.operations_summary import OperationsSummaryRead
from watchpost.services.operations_summary import summary

router = APIRouter(
    tags=[Topic.SCHEDULE, Topic.ACCOLADES, Topic.INCIDENTS, Topic.MEMBERS, Topic.TASKS]
)


@router.get("/operations-summary")
async def read_operations_summary(
    session: Transaction, actor: LeaderActor
) -> OperationsSummaryRead:
    return await summary.read_operations_summary(session, actor)
