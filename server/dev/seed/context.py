from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.users import SeedUsers
from gilmoa.context import AppContext


@dataclass(frozen=True)
class SeedContext:
    app_context: AppContext
    session: AsyncSession
    users: SeedUsers
    now: datetime
