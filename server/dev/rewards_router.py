"""Makes the coupon issuer fail, so that the state `failed` and its retry can be tried."""

from fastapi import APIRouter

from dev.fakes import SwitchableCouponIssuer
from gilmoa.dependencies import Context, Now
from gilmoa.rewards.jobs import retry_unsettled_redemptions
from gilmoa.schemas import ApiModel


class IssuerState(ApiModel):
    is_failing: bool


def create_rewards_router(*, coupon_issuer: SwitchableCouponIssuer) -> APIRouter:
    router = APIRouter()

    @router.get("/coupon-issuer")
    async def get_issuer_state() -> IssuerState:
        return IssuerState(is_failing=coupon_issuer.is_failing)

    @router.put("/coupon-issuer", status_code=204)
    async def set_issuer_state(body: IssuerState, context: Context, now: Now) -> None:
        coupon_issuer.is_failing = body.is_failing
        if not body.is_failing:
            await retry_unsettled_redemptions(context, now)

    return router
