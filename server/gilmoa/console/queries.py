"""The reads that only the console needs."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from gilmoa.clock import get_seoul_date
from gilmoa.community.models import ContentReport, Post
from gilmoa.events.models import Event
from gilmoa.pagination import DEFAULT_PAGE_SIZE, PageRequest, fetch_page
from gilmoa.quiz.models import Quiz
from gilmoa.quiz.scheduling import has_started, list_quizzes
from gilmoa.rewards.catalog import list_items
from gilmoa.rewards.coupons import count_unsettled_redemptions_by_item
from gilmoa.rewards.models import CatalogItem
from gilmoa.rewards.partner_codes import count_free_codes_by_item
from gilmoa.support.models import SupportTicket, TicketStatus
from gilmoa.traffic.models import TrafficAggregation, TrafficSpeed
from gilmoa.transit.service import has_transit_network
from gilmoa.users.models import User

LOW_CODE_COUNT = 10
QUIZ_CALENDAR_DAY_COUNT = 7


@dataclass(frozen=True)
class ItemSupply:
    item: CatalogItem
    free_code_count: int
    # Redemptions that wait for a code.
    pending_count: int

    @property
    def is_low_on_codes(self) -> bool:
        return self.item.active and self.free_code_count < LOW_CODE_COUNT


@dataclass(frozen=True)
class Overview:
    quiz_by_date: dict[date, Quiz | None]
    # Tomorrow, and today until 12:30.
    dates_without_quiz: list[date]
    supplies: list[ItemSupply]
    open_report_count: int
    open_ticket_count: int
    has_transit_network: bool


async def load_overview(session: AsyncSession, *, now: datetime) -> Overview:
    today = get_seoul_date(now)
    quizzes = await list_quizzes(session, first_date=today, limit=QUIZ_CALENDAR_DAY_COUNT)
    scheduled_quizzes = {quiz.date: quiz for quiz in quizzes}
    dates = [today + timedelta(days=offset) for offset in range(QUIZ_CALENDAR_DAY_COUNT)]
    return Overview(
        quiz_by_date={day: scheduled_quizzes.get(day) for day in dates},
        dates_without_quiz=[
            day
            for day in dates[:2]
            if day not in scheduled_quizzes and not has_started(day, now=now)
        ],
        supplies=await load_supplies(session, await list_items(session, include_inactive=True)),
        open_report_count=await _count_rows(session, ContentReport.is_open.expression),
        open_ticket_count=await _count_rows(session, SupportTicket.status == TicketStatus.OPEN),
        has_transit_network=await has_transit_network(session),
    )


async def load_supplies(session: AsyncSession, items: Sequence[CatalogItem]) -> list[ItemSupply]:
    free_counts = await count_free_codes_by_item(session)
    pending_counts = await count_unsettled_redemptions_by_item(session)
    return [
        ItemSupply(item, free_counts.get(item.id, 0), pending_counts.get(item.id, 0))
        for item in items
    ]


async def list_item_page(
    session: AsyncSession, *, page_request: PageRequest
) -> tuple[Sequence[CatalogItem], str | None]:
    order_by = (CatalogItem.created_at, CatalogItem.id)
    return await fetch_page(
        session, select(CatalogItem), order_by=order_by, page_request=page_request
    )


async def list_quiz_page(
    session: AsyncSession, *, latest_date: date
) -> tuple[Sequence[Quiz], date | None]:
    """Return one page in descending date order, and the `latest_date` of the next page."""
    statement = select(Quiz).where(Quiz.date <= latest_date).order_by(Quiz.date.desc())
    quizzes = (await session.scalars(statement.limit(DEFAULT_PAGE_SIZE + 1))).all()
    next_date = quizzes[-1].date if len(quizzes) > DEFAULT_PAGE_SIZE else None
    return quizzes[:DEFAULT_PAGE_SIZE], next_date


async def list_visible_posts(
    session: AsyncSession, *, page_request: PageRequest
) -> tuple[Sequence[Post], str | None]:
    return await fetch_page(
        session,
        select(Post).where(Post.hide_action_id.is_(None)).options(joinedload(Post.author)),
        order_by=(Post.created_at, Post.id),
        page_request=page_request,
    )


async def list_unfinished_events(session: AsyncSession, *, now: datetime) -> Sequence[Event]:
    statement = select(Event).where(Event.end_at > now).order_by(Event.start_at)
    return (await session.scalars(statement)).all()


async def load_users(session: AsyncSession, user_ids: Sequence[UUID]) -> dict[UUID, User]:
    users = await session.scalars(select(User).where(User.id.in_(user_ids)))
    return {user.id: user for user in users}


async def load_traffic_summary(session: AsyncSession) -> tuple[int, date | None]:
    """Return the number of rows in the export and the date of their aggregation."""
    row_count = await session.execute(select(func.count()).select_from(TrafficSpeed))
    return row_count.scalar_one(), await session.scalar(select(TrafficAggregation.date))


async def _count_rows(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(condition))).scalar_one()
