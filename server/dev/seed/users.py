"""The test logins, and the other members who appear in the sample data."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.users.models import User
from gilmoa.users.phone import normalize_phone
from gilmoa.users.service import create_user

COMMUTER_PHONE = "010-1234-5678"
EMPTY_ACCOUNT_PHONE = "010-2222-0000"
MEMBER_NICKNAMES = ["Haneul", "Minjun", "Seoyeon", "도윤", "하준아빠", "따릉이러버"]
MEMBER_PHONES = [f"010-3333-{index:04}" for index in range(len(MEMBER_NICKNAMES))]
ACCOUNT_AGE = timedelta(days=90)


@dataclass(frozen=True)
class SeedUsers:
    commuter: User
    empty_account: User
    members: list[User]


async def seed_users(session: AsyncSession, *, now: datetime) -> SeedUsers:
    async def create_backdated_user(phone: str, nickname: str) -> User:
        return await create_user(
            session, phone=normalize_phone(phone), nickname=nickname, now=now - ACCOUNT_AGE
        )

    return SeedUsers(
        commuter=await create_backdated_user(COMMUTER_PHONE, "Jiwoo"),
        empty_account=await create_backdated_user(EMPTY_ACCOUNT_PHONE, "Sora"),
        members=[
            await create_backdated_user(phone, nickname)
            for phone, nickname in zip(MEMBER_PHONES, MEMBER_NICKNAMES, strict=True)
        ],
    )
