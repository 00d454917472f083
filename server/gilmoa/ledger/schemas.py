from datetime import datetime
from uuid import UUID

from gilmoa.ledger.models import PointEntryKind, PointReason
from gilmoa.schemas import ApiModel


class PointEntryResponse(ApiModel):
    id: UUID
    amount: int
    reason: PointReason
    kind: PointEntryKind
    ref_id: UUID | None
    label: str | None
    created_at: datetime
