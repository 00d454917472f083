from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Transaction
from gilmoa.ledger.history import Direction, list_entries
from gilmoa.ledger.schemas import PointEntryResponse
from gilmoa.pagination import Page, PageQuery

router = APIRouter(tags=["ledger"])


@router.get("/ledger")
async def list_point_entries(
    user: CurrentUser,
    session: Transaction,
    page_request: PageQuery,
    direction: Direction | None = None,
) -> Page[PointEntryResponse]:
    entries, next_cursor = await list_entries(
        session, user_id=user.id, direction=direction, page_request=page_request
    )
    items = [PointEntryResponse.model_validate(entry) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)
