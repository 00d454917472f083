from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from gilmoa.schemas import ApiModel, UserText
from gilmoa.users.models import Grade

MAX_NICKNAME_LENGTH = 20


class UserResponse(ApiModel):
    id: UUID
    phone: str
    nickname: str
    invite_code: str
    invited_by: UUID | None
    grade: Grade
    points_balance: int
    created_at: datetime


def collapse_white_space(text: str) -> str:
    return " ".join(text.split())


class UserUpdate(ApiModel):
    nickname: Annotated[
        UserText, Field(max_length=MAX_NICKNAME_LENGTH), AfterValidator(collapse_white_space)
    ]
