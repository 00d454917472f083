"""Every background job. A job is a function of `now` and is safe to run twice or concurrently."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from gilmoa.auth.jobs import delete_expired_auth_records
from gilmoa.console.jobs import delete_expired_console_records
from gilmoa.context import AppContext
from gilmoa.events.jobs import announce_started_events
from gilmoa.notifications.jobs import delete_expired_notifications
from gilmoa.quiz.jobs import settle_quizzes
from gilmoa.rewards.jobs import refund_expired_redemptions, retry_unsettled_redemptions
from gilmoa.traffic.jobs import aggregate_traffic
from gilmoa.trips.jobs import delete_abandoned_uploads, write_score_snapshots


@dataclass(frozen=True)
class Job:
    function: Callable[[AppContext, datetime], Awaitable[None]]
    interval: timedelta


JOBS = [
    Job(write_score_snapshots, timedelta(hours=1)),
    Job(aggregate_traffic, timedelta(hours=1)),
    Job(delete_abandoned_uploads, timedelta(hours=1)),
    Job(delete_expired_auth_records, timedelta(hours=1)),
    Job(delete_expired_console_records, timedelta(hours=1)),
    Job(delete_expired_notifications, timedelta(hours=1)),
    Job(announce_started_events, timedelta(minutes=1)),
    Job(retry_unsettled_redemptions, timedelta(minutes=1)),
    Job(refund_expired_redemptions, timedelta(minutes=1)),
    Job(settle_quizzes, timedelta(seconds=1)),
]


async def run_job(context: AppContext, job: Job) -> None:
    await job.function(context, context.dependencies.clock.now())
