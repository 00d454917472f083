"""Stops another process at a chosen statement, in the middle of its transaction."""

from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.failures.waiting import wait_until

# `backend_xid` is set once a transaction has written something.
SELECT_BLOCKED_WRITER = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    " AND backend_xid IS NOT NULL AND query LIKE :pattern"
)
SELECT_BACKEND_EXITED = text("SELECT NOT EXISTS (SELECT FROM pg_stat_activity WHERE pid = :pid)")


async def fetch_value(engine, statement, **parameters):
    """Use a new transaction, because each one sees a single snapshot of pg_stat_activity."""
    async with engine.connect() as connection:
        return await connection.scalar(statement, parameters)


@asynccontextmanager
async def block_table(engine, table_name):
    """Yield a coroutine function that waits for a transaction to block on `table_name`.

    The caller must then end that transaction's client. The block exits after PostgreSQL has
    rolled the transaction back and released its locks.
    """
    blocked_pids = []

    async def wait_for_blocked_transaction():
        pattern = f"% {table_name} %"
        pid = await wait_until(lambda: fetch_value(engine, SELECT_BLOCKED_WRITER, pattern=pattern))
        blocked_pids.append(pid)

    async with engine.begin() as connection:
        # This mode admits plain reads, and blocks writes and row locks.
        await connection.execute(text(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE"))
        yield wait_for_blocked_transaction
    (pid,) = blocked_pids
    await wait_until(lambda: fetch_value(engine, SELECT_BACKEND_EXITED, pid=pid))
