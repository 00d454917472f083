"""API and worker processes, configured through the production environment variables."""

import multiprocessing
from contextlib import asynccontextmanager
from dataclasses import replace

import psutil
from httpx2 import AsyncClient, Limits

from tests.failures.entry_point import run_server
from tests.failures.loopback import LOOPBACK_HOST
from tests.failures.waiting import WAIT_TIMEOUT_S, wait_until

# Small, so that parallel test runs stay within PostgreSQL's default of 100 connections.
POOL_SIZE = 4

# The fork server imports the application once, which takes seconds, instead of each process.
PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
PROCESS_CONTEXT.set_forkserver_preload([run_server.__module__])


def build_environment(settings, *, smtp_port):
    return {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(POOL_SIZE),
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "PHONE_HASH_SECRET": settings.phone_hash_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "HOST": LOOPBACK_HOST,
        "PORT": "0",
        "LOG_LEVEL": "WARNING",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        "SMTP_SENDER": "sms@gilmoa.test",
        "SMS_GATEWAY_DOMAIN": "gateway.test",
    }


class ServerProcess:
    def __init__(self, role, environment):
        self._process = PROCESS_CONTEXT.Process(target=run_server, args=(role, environment))
        self._process.start()
        self.port = None

    def find_listening_port(self):
        assert self._process.is_alive(), "The process exited during startup"
        connections = psutil.Process(self._process.pid).net_connections("tcp4")
        return next((item.laddr.port for item in connections if item.status == "LISTEN"), None)

    def kill(self):
        """Send SIGKILL, which gives the process no chance to roll back or close anything."""
        self._process.kill()
        self._process.join()


@asynccontextmanager
async def run_process(role, environment):
    process = ServerProcess(role, environment)
    try:
        if role == "api":
            process.port = await wait_until(process.find_listening_port)
        yield process
    finally:
        process.kill()


def create_client(port, headers=None):
    return AsyncClient(
        base_url=f"http://{LOOPBACK_HOST}:{port}",
        headers=headers,
        timeout=WAIT_TIMEOUT_S,
        trust_env=False,
        # Without reuse, a client needs no closing and is unaffected by earlier cuts.
        limits=Limits(max_keepalive_connections=0),
    )


def connect_account(account, port):
    """Return `account` with a client that sends its requests to `port`."""
    return replace(account, client=create_client(port, account.client.headers))
