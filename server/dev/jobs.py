"""The production jobs, plus those that keep the sample data current."""

from gilmoa.jobs import JOBS, Job

DEV_JOBS: list[Job] = [
    *JOBS,
]
