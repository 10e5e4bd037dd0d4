from fastapi import APIRouter

from watchpost.routes.dependencies import CurrentRuntime
from watchpost.schemas.health import ReadinessRead
from watchpost.services import health

router = APIRouter(prefix="/health")


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Answers whenever the process serves requests."""


@router.get("/ready")
async def check_readiness(runtime: CurrentRuntime) -> ReadinessRead:
    """Answers 503 while the process cannot use its database."""
    return await health.check_readiness(runtime)
