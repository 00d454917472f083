from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gilmoa.events.rule import RuleKind
from gilmoa.schemas import ApiModel, Timestamp, UserText

MAX_TITLE_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 1_000
MAX_REWARD_POINTS = 1_000_000


class EventStatus(StrEnum):
    """The state of an event for one user."""

    CLAIMABLE = "claimable"
    IN_PROGRESS = "inProgress"
    UPCOMING = "upcoming"
    CLAIMED = "claimed"
    ENDED = "ended"


class EventFields(ApiModel):
    """What an operator enters."""

    title: Annotated[UserText, Field(max_length=MAX_TITLE_LENGTH)]
    description: Annotated[UserText, Field(max_length=MAX_DESCRIPTION_LENGTH)]
    start_at: Timestamp
    end_at: Timestamp
    reward_points: int = Field(ge=1, le=MAX_REWARD_POINTS)
    rule: UserText


class EventResponse(ApiModel):
    id: UUID
    title: str
    description: str
    start_at: datetime
    end_at: datetime
    claim_end_at: datetime
    reward_points: int
    rule_kind: RuleKind
    target: int
    # In the unit of the rule, and at most the target.
    progress: float
    status: EventStatus
