from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from gilmoa.schemas import ApiModel, Timestamp, UserText
from gilmoa.support.models import TicketStatus

MAX_SUPPORT_TEXT_LENGTH = 4000

SupportText = Annotated[UserText, Field(max_length=MAX_SUPPORT_TEXT_LENGTH)]
PermissionStatus = Literal["undetermined", "denied", "granted"]
Version = Annotated[str, Field(max_length=32, pattern=r"^[0-9A-Za-z .()+_-]+$")]


class Diagnostics(ApiModel):
    """A closed set of fields, so that no coordinate, phone number or token can be attached."""

    model_config = ConfigDict(extra="forbid")

    location_permission: Literal["undetermined", "denied", "approximate", "whenInUse", "always"]
    motion_permission: PermissionStatus
    notification_permission: PermissionStatus
    is_location_service_enabled: bool
    tracking_state: Literal["off", "paused", "idle", "recording"]
    last_fix_at: Timestamp | None
    unsent_trip_count: Annotated[int, Field(ge=0, le=100_000)]
    is_online: bool
    app_version: Version
    os_name: Annotated[str, Field(max_length=16, pattern=r"^[A-Za-z]+$")]
    os_version: Version


class TicketRequest(ApiModel):
    id: UUID
    body: SupportText
    diagnostics: Diagnostics


class ReplyRequest(ApiModel):
    # Chosen by the sender, so that a form submitted twice replies once.
    id: UUID
    body: SupportText


class ReplyResponse(ApiModel):
    id: UUID
    body: str
    created_at: datetime


class TicketResponse(ApiModel):
    id: UUID
    body: str
    diagnostics: Diagnostics
    status: TicketStatus
    replies: list[ReplyResponse]
    created_at: datetime
