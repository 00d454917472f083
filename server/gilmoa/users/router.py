from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Now, Transaction
from gilmoa.users.responses import build_user_response
from gilmoa.users.schemas import UserResponse, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(user: CurrentUser, session: Transaction, now: Now) -> UserResponse:
    return await build_user_response(session, user=user, now=now)


@router.patch("/me")
async def update_me(
    body: UserUpdate, user: CurrentUser, session: Transaction, now: Now
) -> UserResponse:
    user.nickname = body.nickname
    return await build_user_response(session, user=user, now=now)
