"""The production API or worker at the fixed time of the tests."""

import asyncio
import os
from dataclasses import replace

from gilmoa.auth import sms
from gilmoa.context import create_context
from gilmoa.main import serve_app
from gilmoa.production import prepare_production_process
from gilmoa.worker import run_worker
from tests.failures.waiting import WAIT_TIMEOUT_S
from tests.fakes import FixedClock


def run_server(role, environment):
    os.environ.update(environment)
    settings, dependencies = prepare_production_process()
    dependencies = replace(dependencies, clock=FixedClock())
    # The test decides when a stalled delivery ends, however slow the machine is.
    sms.SMTP_TIMEOUT_S = WAIT_TIMEOUT_S
    if role == "api":
        serve_app(settings, dependencies)
    else:
        asyncio.run(run_worker(create_context(settings, dependencies)))
