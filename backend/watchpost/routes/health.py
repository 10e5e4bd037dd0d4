from fastapi import APIRouter

router = APIRouter(prefix="/health")


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Answers whenever the process serves requests."""
