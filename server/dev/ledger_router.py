"""Grants points, so that redemption can be tried without weeks of trips."""

from uuid import uuid4

from fastapi import APIRouter
from pydantic import Field

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Now, Transaction
from gilmoa.ledger.models import PointEntryKind
from gilmoa.ledger.service import PointChange, credit_points
from gilmoa.schemas import ApiModel

router = APIRouter()


class PointGrant(ApiModel):
    amount: int = Field(ge=1, le=1_000_000)


@router.post("/points", status_code=204)
async def grant_points(body: PointGrant, user: CurrentUser, session: Transaction, now: Now) -> None:
    change = PointChange(
        user_id=user.id,
        kind=PointEntryKind.EVENT_REWARD,
        amount=body.amount,
        idempotency_key=f"grant:{uuid4()}",
        label="Test points",
    )
    await credit_points(session, change, now=now)
