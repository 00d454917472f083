from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.users.schemas import UserResponse, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_me(body: UserUpdate, user: CurrentUser) -> UserResponse:
    user.nickname = body.nickname
    return UserResponse.model_validate(user)
