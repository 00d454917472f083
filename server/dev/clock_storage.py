"""Keeps the dev clock's offset in the database, so that a restart does not turn time back."""

from datetime import timedelta

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession


async def load_clock_offset(session: AsyncSession) -> timedelta:
    await session.execute(text("CREATE SCHEMA IF NOT EXISTS dev"))
    await session.execute(
        text("CREATE TABLE IF NOT EXISTS dev.clock AS SELECT interval '0' AS clock_offset")
    )
    offset: timedelta = await session.scalar(text("SELECT clock_offset FROM dev.clock"))
    return offset


async def save_clock_offset(session: AsyncSession, offset: timedelta) -> None:
    await session.execute(text("UPDATE dev.clock SET clock_offset = :offset"), {"offset": offset})
