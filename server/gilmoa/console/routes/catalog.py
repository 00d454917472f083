from uuid import UUID

from fastapi import APIRouter, Response

from gilmoa.console.code_import import CODE_COLUMNS, import_codes
from gilmoa.console.forms import ConsoleForm, PostedForm
from gilmoa.console.pages import ConsolePage, PageContext
from gilmoa.console.queries import list_item_page, load_supplies
from gilmoa.console.rendering import create_csv_template, format_count
from gilmoa.dependencies import PathId
from gilmoa.media.errors import (
    ImageFileTooLargeError,
    ImageResolutionTooHighError,
    InvalidImageError,
)
from gilmoa.media.images import process_image
from gilmoa.pagination import PageQuery
from gilmoa.rewards import catalog
from gilmoa.rewards.errors import StockOutOfRangeError
from gilmoa.rewards.schemas import ItemFields
from gilmoa.schemas import ApiModel

router = APIRouter(prefix="/catalog")

IMAGE_ERRORS = (ImageFileTooLargeError, ImageResolutionTooHighError, InvalidImageError)


class StockChange(ApiModel):
    stock_change: int


@router.get("")
async def list_items(page: ConsolePage, page_request: PageQuery) -> Response:
    items, next_cursor = await list_item_page(page.session, page_request=page_request)
    supplies = await load_supplies(page.session, items)
    return page.render("catalog.html", supplies=supplies, next_cursor=next_cursor)


@router.get("/template.csv")
async def download_code_template() -> Response:
    return create_csv_template("partner-codes.csv", header=CODE_COLUMNS)


@router.get("/new")
async def show_new_item(page: ConsolePage) -> Response:
    return page.render("item.html", initial_values={"active": True}, supply=None)


@router.post("/new")
async def create_item(page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors():
        item = await catalog.create_item(page.session, _parse_fields(form), stock=0, now=page.now)
        return await form.commit(f"/catalog/{item.id}", "Item added. Upload its codes and image.")
    return await show_new_item(page)


@router.get("/{id}")
async def show_item(item_id: PathId, page: ConsolePage) -> Response:
    item = await catalog.get_item(page.session, item_id=item_id)
    (supply,) = await load_supplies(page.session, [item])
    initial_values = ItemFields.model_validate(item).model_dump() | {"should_raise_stock": True}
    return page.render("item.html", initial_values=initial_values, supply=supply)


@router.post("/{id}")
async def update_item(item_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors():
        await catalog.update_item(page.session, _parse_fields(form), item_id=item_id)
        return await form.commit(f"/catalog/{item_id}", "Item saved.")
    return await show_item(item_id, page)


@router.post("/{id}/stock")
async def adjust_stock(item_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors({StockOutOfRangeError: "stock_change"}):
        fields = StockChange.model_validate({"stock_change": form.get_number_text("stock_change")})
        item = await catalog.adjust_stock(
            page.session, item_id=item_id, stock_change=fields.stock_change
        )
        return await form.commit(f"/catalog/{item_id}", f"The stock is now {item.stock:,}.")
    return await show_item(item_id, page)


@router.post("/{id}/image")
async def replace_image(item_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors(dict.fromkeys(IMAGE_ERRORS, "image")):
        image = await process_image(form.get_file("image").file)
        await catalog.replace_item_image(
            page.session, image, item_id=item_id, settings=page.settings
        )
        return await form.commit(f"/catalog/{item_id}", "Image saved.")
    return await show_item(item_id, page)


@router.post("/{id}/codes")
async def upload_codes(item_id: PathId, page: ConsolePage, form: ConsoleForm) -> Response:
    async with form.capture_errors():
        content = await form.get_file("csv_file").read()
        code_count = await import_codes(
            page.session,
            content,
            item_id=item_id,
            is_first_row_code=form.is_checked("is_first_row_code"),
        )
        if form.is_checked("should_raise_stock"):
            await _raise_stock_to_code_count(page, item_id=item_id)
        notice = f"{format_count(code_count, 'code')} imported."
        return await form.commit(f"/catalog/{item_id}", notice)
    return await show_item(item_id, page)


async def _raise_stock_to_code_count(page: PageContext, *, item_id: UUID) -> None:
    """Codes that pending redemptions will take are not for sale."""
    item = await catalog.lock_item(page.session, item_id=item_id)
    (supply,) = await load_supplies(page.session, [item])
    sellable_count = min(supply.free_code_count - supply.pending_count, catalog.MAX_STOCK)
    stock_change = max(sellable_count - item.stock, 0)
    await catalog.adjust_stock(page.session, item_id=item_id, stock_change=stock_change)


def _parse_fields(form: PostedForm) -> ItemFields:
    return ItemFields.model_validate(
        {
            **form.get_texts("title", "partner_name", "description", "kind"),
            "cost_points": form.get_number_text("cost_points"),
            "active": form.is_checked("active"),
        }
    )
