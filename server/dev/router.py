"""Routes that control the stand-ins."""

from fastapi import APIRouter

from dev.clock_control import move_clock
from dev.fakes import AdjustableClock, RecordingSmsSender, SwitchableCouponIssuer
from dev.ledger_router import router as ledger_router
from dev.quiz_router import create_quiz_router
from dev.rewards_router import create_rewards_router
from gilmoa.auth.sessions import create_session_token
from gilmoa.dependencies import Context, Now, Transaction
from gilmoa.errors import NotFoundError
from gilmoa.schemas import ApiModel, Timestamp
from gilmoa.users.phone import normalize_phone
from gilmoa.users.service import find_user_by_phone


class ClockState(ApiModel):
    now: Timestamp


def create_dev_router(
    *, clock: AdjustableClock, coupon_issuer: SwitchableCouponIssuer, sms_sender: RecordingSmsSender
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/sms/{phone}")
    async def get_sms_code(phone: str) -> dict[str, str]:
        code = sms_sender.find_last_code(normalize_phone(phone))
        if code is None:
            raise NotFoundError
        return {"code": code}

    @router.post("/sessions/{phone}")
    async def create_session(
        phone: str, session: Transaction, context: Context, now: Now
    ) -> dict[str, str]:
        user = await find_user_by_phone(session, phone=normalize_phone(phone))
        if user is None:
            raise NotFoundError
        token = await create_session_token(
            session, user_id=user.id, settings=context.settings, now=now
        )
        return {"token": token, "userId": str(user.id)}

    @router.get("/clock")
    async def get_clock() -> ClockState:
        return ClockState(now=clock.now())

    @router.put("/clock")
    async def set_clock(body: ClockState, context: Context) -> ClockState:
        await move_clock(context, clock, instant=body.now)
        return ClockState(now=clock.now())

    router.include_router(create_quiz_router(clock=clock))
    router.include_router(ledger_router)
    router.include_router(create_rewards_router(coupon_issuer=coupon_issuer))
    return router
