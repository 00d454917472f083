from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gilmoa.rewards.models import ItemKind, RedemptionState
from gilmoa.schemas import ApiModel, UserText

MAX_TITLE_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 1_000
MAX_COST_POINTS = 10_000_000

CostPoints = Annotated[int, Field(ge=1, le=MAX_COST_POINTS)]


class ItemFields(ApiModel):
    """What an operator enters. The stock and the image have functions of their own."""

    title: Annotated[UserText, Field(max_length=MAX_TITLE_LENGTH)]
    partner_name: Annotated[UserText, Field(max_length=MAX_TITLE_LENGTH)]
    description: Annotated[UserText, Field(max_length=MAX_DESCRIPTION_LENGTH)]
    kind: ItemKind
    cost_points: CostPoints
    active: bool


class ItemSummary(ApiModel):
    id: UUID
    title: str
    partner_name: str
    description: str
    kind: ItemKind
    # Relative to the API's address.
    image_path: str | None


class CatalogItemResponse(ItemSummary):
    cost_points: int
    stock: int


class RedemptionRequest(ApiModel):
    id: UUID
    item_id: UUID
    # The cost that the user confirmed.
    cost_points: CostPoints


class RedemptionUpdate(ApiModel):
    is_used: bool


class RedemptionResponse(ApiModel):
    id: UUID
    item: ItemSummary
    cost_points: int
    state: RedemptionState
    code: str | None
    is_used: bool
    created_at: datetime
    refund_due_at: datetime
