from dataclasses import dataclass
from uuid import UUID, uuid4

from gilmoa.rewards.catalog import create_item
from gilmoa.rewards.partner_codes import add_partner_codes
from gilmoa.rewards.schemas import ItemFields


def build_item_fields(**overrides):
    defaults = {
        "title": "Iced americano",
        "partner_name": "Gureum Coffee",
        "description": "Show the barcode at the counter.",
        "kind": "coupon",
        "cost_points": 3000,
        "active": True,
    }
    return ItemFields(**(defaults | overrides))


@dataclass
class Item:
    id: UUID
    cost_points: int

    async def redeem(self, account, **overrides):
        body = {"id": str(uuid4()), "itemId": str(self.id), "costPoints": self.cost_points}
        return await account.client.post("/redemptions", json=body | overrides)


async def insert_item(context, *, stock=10, codes=(), **field_overrides):
    now = context.dependencies.clock.now()
    async with context.session_factory.begin() as session:
        fields = build_item_fields(**field_overrides)
        item = await create_item(session, fields, stock=stock, now=now)
        await add_partner_codes(session, item_id=item.id, codes=codes)
    return Item(item.id, item.cost_points)


async def get_coupons(account, **params):
    return (await account.client.get("/redemptions", params=params)).json()["items"]


async def get_stock(account):
    """Return the stock of the only item."""
    (item,) = (await account.client.get("/rewards")).json()["items"]
    return item["stock"]
