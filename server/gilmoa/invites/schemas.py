from datetime import datetime
from typing import Literal
from uuid import UUID

from gilmoa.pagination import Page
from gilmoa.schemas import ApiModel


class InviteResult(ApiModel):
    """The effect of the invite code sent with a sign-in."""

    status: Literal["paid", "phoneUsedBefore", "existingAccount"]
    bonus_points: int


class InvitedFriend(ApiModel):
    # The invitation's id.
    id: UUID
    nickname: str
    bonus_points: int
    joined_at: datetime


class InviteOverview(Page[InvitedFriend]):
    code: str
    bonus_points: int
    friend_count: int
    earned_points: int
