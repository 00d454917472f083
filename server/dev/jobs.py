"""The production jobs, plus those that keep the sample data current."""

from datetime import timedelta

from dev.seed.quiz import answer_as_sample_players, schedule_sample_quizzes
from gilmoa.jobs import JOBS, Job

DEV_JOBS: list[Job] = [
    *JOBS,
    Job(schedule_sample_quizzes, timedelta(minutes=1)),
    Job(answer_as_sample_players, timedelta(seconds=1)),
]
