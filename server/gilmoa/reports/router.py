from typing import Annotated

from fastapi import APIRouter, Query

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.clock import get_seoul_date
from gilmoa.dependencies import Now, Transaction
from gilmoa.reports.grade import build_grade_details
from gilmoa.reports.home import build_home_summary
from gilmoa.reports.schemas import GradeResponse, HomeResponse, ReportQuery, ReportResponse
from gilmoa.reports.service import build_report

router = APIRouter(tags=["reports"])


@router.get("/reports")
async def get_report(
    query: Annotated[ReportQuery, Query()], user: CurrentUser, session: Transaction, now: Now
) -> ReportResponse:
    return await build_report(session, user_id=user.id, query=query, today=get_seoul_date(now))


@router.get("/grade")
async def get_grade(user: CurrentUser, session: Transaction, now: Now) -> GradeResponse:
    return await build_grade_details(session, user_id=user.id, now=now)


@router.get("/home")
async def get_home(user: CurrentUser, session: Transaction, now: Now) -> HomeResponse:
    return await build_home_summary(session, user=user, now=now)
