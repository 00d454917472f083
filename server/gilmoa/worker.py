"""The production entry point of the background jobs: `python -m gilmoa.worker`."""

import asyncio
import logging
import signal
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gilmoa.context import AppContext, create_context
from gilmoa.jobs import JOBS, Job, run_job
from gilmoa.production import prepare_production_process


async def run_scheduled_job(context: AppContext, job: Job) -> None:
    # Shutdown cancels a running job. Its transaction rolls back and the next start repeats it.
    with suppress(asyncio.CancelledError):
        await run_job(context, job)


def create_scheduler(context: AppContext, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    # A run that is skipped because the previous one is still going is normal, not a warning.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    for job in jobs:
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=(context, job),
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler


async def run_worker(context: AppContext) -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    scheduler = create_scheduler(context, JOBS)
    scheduler.start()
    await stop_requested.wait()
    scheduler.shutdown()
    await context.engine.dispose()


def main() -> None:
    settings, dependencies = prepare_production_process()
    asyncio.run(run_worker(create_context(settings, dependencies)))


if __name__ == "__main__":
    main()
