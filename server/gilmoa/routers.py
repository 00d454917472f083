"""Every router of the API."""

from fastapi import APIRouter

from gilmoa.accounts.router import router as accounts_router
from gilmoa.auth.router import router as auth_router
from gilmoa.community.router import router as community_router
from gilmoa.events.router import router as events_router
from gilmoa.health.router import router as health_router
from gilmoa.invites.router import router as invites_router
from gilmoa.ledger.router import router as ledger_router
from gilmoa.notifications.router import router as notifications_router
from gilmoa.notifications.socket import router as notification_socket_router
from gilmoa.quiz.router import router as quiz_router
from gilmoa.reports.router import router as reports_router
from gilmoa.rewards.router import router as rewards_router
from gilmoa.support.router import router as support_router
from gilmoa.trips.router import router as trips_router
from gilmoa.users.router import router as users_router

ROUTERS: list[APIRouter] = [
    # Routes are matched in order, and quiz answers are the highest request rate.
    quiz_router,
    accounts_router,
    auth_router,
    community_router,
    health_router,
    invites_router,
    notifications_router,
    notification_socket_router,
    support_router,
    events_router,
    ledger_router,
    reports_router,
    rewards_router,
    trips_router,
    users_router,
]
