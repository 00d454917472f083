from collections.abc import AsyncIterator

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from gilmoa.clock import get_seoul_date
from gilmoa.console.pages import ConsolePage
from gilmoa.console.queries import load_traffic_summary
from gilmoa.console.rendering import build_download_headers, format_csv_row
from gilmoa.dependencies import Context, Now
from gilmoa.traffic.cells import CELL_SIZE_DEGREES, TRIMMED_DISTANCE_M
from gilmoa.traffic.jobs import MIN_USER_COUNT, TRAFFIC_WINDOW
from gilmoa.traffic.service import TrafficRow, stream_traffic_batches

router = APIRouter(prefix="/traffic")


@router.get("")
async def show_traffic(page: ConsolePage) -> Response:
    row_count, aggregation_date = await load_traffic_summary(page.session)
    return page.render(
        "traffic.html",
        row_count=row_count,
        aggregation_date=aggregation_date,
        cell_size_degrees=CELL_SIZE_DEGREES,
        min_user_count=MIN_USER_COUNT,
        trimmed_distance_m=TRIMMED_DISTANCE_M,
        window_day_count=TRAFFIC_WINDOW.days,
    )


@router.get("/export.csv")
async def export_traffic(context: Context, now: Now) -> Response:
    """Every cell is a number, so none can become a formula."""

    async def generate_chunks() -> AsyncIterator[str]:
        yield format_csv_row(TrafficRow._fields)
        # The page's session closes before the body is sent.
        async with context.session_factory() as session:
            async for rows in stream_traffic_batches(session):
                yield "".join(map(format_csv_row, rows))

    headers = build_download_headers(f"gilmoa-traffic-{get_seoul_date(now)}.csv")
    return StreamingResponse(generate_chunks(), headers=headers)
