from fastapi import APIRouter, Response

from gilmoa.clock import get_seoul_date
from gilmoa.console.pages import ConsolePage
from gilmoa.console.queries import load_overview
from gilmoa.quiz.scheduling import has_started

router = APIRouter()


@router.get("/")
async def show_overview(page: ConsolePage) -> Response:
    return page.render(
        "overview.html",
        overview=await load_overview(page.session, now=page.now),
        today=get_seoul_date(page.now),
        has_started=has_started,
    )
