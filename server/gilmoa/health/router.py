from fastapi import APIRouter
from sqlalchemy import select

from gilmoa.dependencies import Transaction
from gilmoa.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
async def get_health() -> HealthResponse:
    """Succeeds while the process serves requests."""
    return HealthResponse(status="ok")


@router.get("/ready")
async def get_readiness(session: Transaction) -> HealthResponse:
    """Succeeds while PostgreSQL answers, and returns 503 otherwise."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
