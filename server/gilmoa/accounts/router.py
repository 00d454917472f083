from fastapi import APIRouter

from gilmoa.accounts.service import delete_account
from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Context, Now, Transaction

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=204)
async def delete_me(user: CurrentUser, session: Transaction, context: Context, now: Now) -> None:
    await delete_account(session, user_id=user.id, settings=context.settings, now=now)
