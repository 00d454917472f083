"""A catalog of invented partners, and the commuter's coupons."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.seed import illustrations
from dev.seed.context import SeedContext
from gilmoa.media.images import process_image
from gilmoa.rewards.catalog import create_item, replace_item_image
from gilmoa.rewards.models import CatalogItem, ItemKind, Redemption
from gilmoa.rewards.partner_codes import add_partner_codes
from gilmoa.rewards.redemption import redeem_item, refund_redemption
from gilmoa.rewards.schemas import ItemFields, RedemptionRequest

CATALOG_AGE = timedelta(days=80)


@dataclass(frozen=True)
class SampleItem:
    title: str
    partner_name: str
    description: str
    cost_points: int
    stock: int
    draw: illustrations.Illustration
    kind: ItemKind = ItemKind.COUPON
    has_codes: bool = True


SAMPLE_ITEMS = [
    SampleItem(
        "Parking, 1 hour",
        "Binjari Parking",
        "One free hour at any Binjari car park. Scan the barcode at the exit gate.",
        cost_points=1_000,
        stock=80,
        draw=illustrations.draw_parking_sign,
    ),
    SampleItem(
        "Berry doughnut",
        "Dongle Bakery",
        "One glazed doughnut, baked that morning. Show the barcode at the counter.",
        cost_points=1_500,
        stock=120,
        draw=illustrations.draw_doughnut,
    ),
    SampleItem(
        "Mint chip cone",
        "Nunsongi Creamery",
        "A single scoop in a cone or a cup. You can swap the flavour in the shop.",
        cost_points=2_000,
        stock=60,
        draw=illustrations.draw_ice_cream,
        has_codes=False,
    ),
    SampleItem(
        "Iced americano",
        "Gureumgil Coffee",
        "One regular americano, iced or hot. Show the barcode at the counter.",
        cost_points=3_000,
        stock=200,
        draw=illustrations.draw_iced_coffee,
    ),
    SampleItem(
        "Car wash",
        "Banjjak Wash",
        "One automatic wash with wax and drying. Scan the barcode at the entrance.",
        cost_points=4_500,
        stock=3,
        draw=illustrations.draw_car_wash,
    ),
    SampleItem(
        "Transit ₩5,000",
        "Hanbakwi Card",
        "Adds ₩5,000 to your Hanbakwi transit card. Enter the code at any top-up machine.",
        cost_points=5_000,
        stock=150,
        draw=illustrations.draw_transit_card,
    ),
    SampleItem(
        "Fuel ₩10,000",
        "Dallim Energy",
        "₩10,000 off fuel or charging. Scan the barcode at the pump before you pay.",
        cost_points=9_000,
        stock=40,
        draw=illustrations.draw_fuel_pump,
    ),
    SampleItem(
        "Phone mount",
        "Chagok Goods",
        "A vent mount for phones up to 7 inches. Enter the code in the Chagok shop for delivery.",
        cost_points=12_000,
        stock=25,
        draw=illustrations.draw_phone_mount,
        kind=ItemKind.PRODUCT,
    ),
    SampleItem(
        "Steel tumbler",
        "Chagok Goods",
        "Holds 470 ml and fits a cup holder. Enter the code in the Chagok shop for delivery.",
        cost_points=15_000,
        stock=18,
        draw=illustrations.draw_tumbler,
        kind=ItemKind.PRODUCT,
    ),
    SampleItem(
        "Large popcorn",
        "Byeolbam Cinema",
        "One large popcorn, salted or caramel. Show the barcode at the snack bar.",
        cost_points=4_000,
        stock=0,
        draw=illustrations.draw_popcorn,
    ),
]


async def seed_rewards(seed: SeedContext) -> None:
    random = Random(0)
    items = {
        sample.title: await create_sample_item(seed, sample, random) for sample in SAMPLE_ITEMS
    }

    used = await redeem_as_commuter(seed, items["Parking, 1 hour"], age=timedelta(days=19, hours=2))
    used.is_used = True
    expired = await redeem_as_commuter(seed, items["Mint chip cone"], age=timedelta(days=9))
    await refund_redemption(seed.session, expired, now=expired.refund_due_at)
    await redeem_as_commuter(seed, items["Berry doughnut"], age=timedelta(days=2, hours=3))
    await redeem_as_commuter(seed, items["Mint chip cone"], age=timedelta(minutes=40))


async def create_sample_item(seed: SeedContext, sample: SampleItem, random: Random) -> CatalogItem:
    fields = ItemFields.model_validate(vars(sample) | {"active": True})
    item = await create_item(seed.session, fields, stock=sample.stock, now=seed.now - CATALOG_AGE)
    image = await process_image(sample.draw().encode_png())
    await replace_item_image(
        seed.session, image, item_id=item.id, settings=seed.app_context.settings
    )
    if sample.has_codes:
        codes = [f"{random.randrange(10**16):016}" for _ in range(sample.stock)]
        await add_partner_codes(seed.session, item_id=item.id, codes=codes)
    return item


async def redeem_as_commuter(seed: SeedContext, item: CatalogItem, *, age: timedelta) -> Redemption:
    return await redeem_item(
        seed.session,
        RedemptionRequest(id=uuid4(), item_id=item.id, cost_points=item.cost_points),
        user_id=seed.users.commuter.id,
        issuer=seed.app_context.dependencies.coupon_issuer,
        now=seed.now - age,
    )
