"""FastAPI dependency aliases shared by all routers."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from gilmoa.context import AppContext
from gilmoa.localization import Language, get_request_language


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_request_time(context: Context) -> datetime:
    return context.dependencies.clock.now()


async def get_language(connection: HTTPConnection) -> Language:
    return get_request_language(connection)


async def begin_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory.begin() as session:
        yield session


Now = Annotated[datetime, Depends(get_request_time)]
RequestLanguage = Annotated[Language, Depends(get_language)]
# The function scope commits before the response is sent, so a failed commit is not a 200.
Transaction = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
PathId = Annotated[UUID, Path(alias="id")]
