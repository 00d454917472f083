"""Routes that control the stand-ins."""

from fastapi import APIRouter

from dev.clock_storage import save_clock_offset
from dev.fakes import AdjustableClock, RecordingSmsSender
from dev.jobs import DEV_JOBS
from gilmoa.auth.sessions import create_session_token
from gilmoa.dependencies import Context, Now, Transaction
from gilmoa.errors import NotFoundError
from gilmoa.jobs import run_job
from gilmoa.schemas import ApiModel, Timestamp
from gilmoa.users.phone import normalize_phone
from gilmoa.users.service import find_user_by_phone


class ClockState(ApiModel):
    now: Timestamp


def create_dev_router(*, clock: AdjustableClock, sms_sender: RecordingSmsSender) -> APIRouter:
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
        clock.set_time(body.now)
        async with context.session_factory.begin() as session:
            await save_clock_offset(session, clock.offset)
        for job in DEV_JOBS:
            await run_job(context, job)
        return ClockState(now=clock.now())

    return router
