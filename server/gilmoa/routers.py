"""Every router of the API."""

from fastapi import APIRouter

from gilmoa.auth.router import router as auth_router
from gilmoa.users.router import router as users_router

ROUTERS: list[APIRouter] = [
    auth_router,
    users_router,
]
