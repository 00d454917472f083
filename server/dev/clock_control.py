from datetime import datetime

from dev.clock_storage import save_clock_offset
from dev.fakes import AdjustableClock
from dev.jobs import DEV_JOBS
from gilmoa.context import AppContext
from gilmoa.jobs import run_job


async def move_clock(context: AppContext, clock: AdjustableClock, *, instant: datetime) -> None:
    """Set the dev clock, persist its offset and run every job at the new time."""
    clock.set_time(instant)
    async with context.session_factory.begin() as session:
        await save_clock_offset(session, clock.offset)
    for job in DEV_JOBS:
        await run_job(context, job)
