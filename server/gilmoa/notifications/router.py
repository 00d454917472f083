from fastapi import APIRouter

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Now, PathId, RequestLanguage, Transaction
from gilmoa.notifications import alerts, inbox, preferences
from gilmoa.notifications.schemas import (
    AlertList,
    NotificationPreferences,
    NotificationResponse,
    UnreadCount,
)
from gilmoa.pagination import Page, PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: CurrentUser, session: Transaction, language: RequestLanguage, page_request: PageQuery
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(
        session, user=user, language=language, page_request=page_request
    )


@router.get("/alerts")
async def list_alerts(
    user: CurrentUser, session: Transaction, language: RequestLanguage, now: Now
) -> AlertList:
    return await alerts.list_alerts(session, user=user, language=language, now=now)


@router.get("/unread-count")
async def get_unread_count(user: CurrentUser, session: Transaction) -> UnreadCount:
    return UnreadCount(unread_count=await inbox.count_unread_notifications(session, user=user))


@router.put("/read", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: Transaction) -> None:
    await inbox.mark_notifications_read(session, user=user)


@router.put("/{id}/read", status_code=204)
async def mark_notification_read(
    notification_id: PathId, user: CurrentUser, session: Transaction
) -> None:
    await inbox.mark_notifications_read(session, user=user, notification_id=notification_id)


@router.get("/preferences")
async def get_notification_preferences(
    user: CurrentUser, session: Transaction
) -> NotificationPreferences:
    return await preferences.get_preferences(session, user_id=user.id)


@router.put("/preferences")
async def save_notification_preferences(
    body: NotificationPreferences, user: CurrentUser, session: Transaction, now: Now
) -> NotificationPreferences:
    await preferences.save_preferences(session, body, user_id=user.id, now=now)
    return body
