from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Transaction
from gilmoa.invites.schemas import InviteOverview
from gilmoa.invites.service import get_invite_overview
from gilmoa.pagination import PageQuery

router = APIRouter(tags=["invites"])


@router.get("/invites")
async def get_invites(
    user: CurrentUser, session: Transaction, page_request: PageQuery
) -> InviteOverview:
    return await get_invite_overview(session, user=user, page_request=page_request)
