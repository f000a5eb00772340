"""The demo's suppliers, products, stock movements and till favorites."""

from typing import NamedTuple

from stdnum import ean

from gatehouse.core.permissions import Role
from gatehouse.inventory.models import MovementKind, ProductIcon
from gatehouse.inventory.products import create_product
from gatehouse.inventory.schemas import FavoriteUpdate, ProductCreate, SupplierCreate
from gatehouse.inventory.stock import move_stock
from gatehouse.inventory.suppliers import create_supplier
from gatehouse.inventory.till_catalog import set_favorite
from gatehouse_dev.demo.scenario import Scenario

SHOP = "Shop"
CAFE = "Café"
SUPPLIERS = {
    SHOP: ("Comptoir du Périgord", "comptoir@example.org", "05 36 49 01 12"),
    CAFE: ("Vergers de la Vézère", "vergers@example.org", "05 36 49 27 80"),
}
FAVORITE_PRODUCT_COUNT = 8
FAVORITE_ACTIVITIES = ["Gardens", "Guided tour", "Treetop course"]
DELIVERY_QUANTITY = 12


class DemoProduct(NamedTuple):
    name: str
    category: str
    icon: ProductIcon
    price_cents: int
    vat_rate: str
    # None for a product whose stock is not tracked.
    stock_qty: int | None = None
    reorder_level: int = 0


PRODUCTS = [
    DemoProduct("Apple juice", CAFE, ProductIcon.CUP, 350, "10", 16, 24),
    DemoProduct("Gloves", SHOP, ProductIcon.BAG, 600, "20", 68, 10),
    DemoProduct("Postcard", SHOP, ProductIcon.PICTURE, 120, "20", 240, 50),
    DemoProduct("Guide book", SHOP, ProductIcon.BOOK, 900, "5.5", 47, 5),
    DemoProduct("Crêpe", CAFE, ProductIcon.CUP, 400, "10"),
    DemoProduct("Water 50 cl", CAFE, ProductIcon.DROP, 200, "5.5", 124, 24),
    DemoProduct("Cap", SHOP, ProductIcon.BAG, 1400, "20", 42, 5),
    DemoProduct("Audio guide", SHOP, ProductIcon.HEADPHONES, 300, "20"),
    DemoProduct("Espresso", CAFE, ProductIcon.CUP, 180, "10"),
    DemoProduct("Walnut biscuits", CAFE, ProductIcon.STAR, 650, "5.5", 36, 8),
    DemoProduct("Enamel mug", SHOP, ProductIcon.CUP, 1200, "20", 30, 6),
    DemoProduct("Key ring", SHOP, ProductIcon.KEY, 450, "20", 9, 15),
    DemoProduct("Rain poncho", SHOP, ProductIcon.UMBRELLA, 500, "20", 8, 10),
    DemoProduct("Souvenir photo", SHOP, ProductIcon.CAMERA, 800, "20"),
]


def create_barcode(index: int) -> str:
    digits = f"3760000000{index + 10}"
    return digits + ean.calc_check_digit(digits)


async def seed_inventory(scenario: Scenario) -> None:
    context = scenario.create_context(Role.MANAGER, scenario.get_instant(-30, "09:00"))
    suppliers = {
        category: await create_supplier(
            context, SupplierCreate(name=name, email=email, phone=phone)
        )
        for category, (name, email, phone) in SUPPLIERS.items()
    }
    for name in FAVORITE_ACTIVITIES:
        for ticket_type in scenario.ticket_types[name][:2]:
            favorite = FavoriteUpdate(item_type="ticket_type", is_favorite=True)
            await set_favorite(context, ticket_type.id, favorite)

    for location in scenario.locations.values():
        product_ids = {}
        for index, demo in enumerate(PRODUCTS):
            is_tracked = demo.stock_qty is not None
            request = ProductCreate(
                **demo._asdict() | {"stock_qty": demo.stock_qty or 0},
                location_id=location.id,
                tracks_stock=is_tracked,
                barcode=create_barcode(index) if is_tracked else None,
                supplier_id=suppliers[demo.category].id if is_tracked else None,
            )
            product = await create_product(context, request)
            product_ids[demo.name] = product.id
            if index < FAVORITE_PRODUCT_COUNT:
                favorite = FavoriteUpdate(item_type="product", is_favorite=True)
                await set_favorite(context, product.id, favorite)

        for day_offset, kind, name, qty, note in [
            (-21, MovementKind.RECEIPT, "Apple juice", DELIVERY_QUANTITY, "Delivery note 2291"),
            (-19, MovementKind.ADJUSTMENT, "Postcard", -6, "Monthly count"),
            (-17, MovementKind.LOSS, "Apple juice", -4, "Crate dropped"),
        ]:
            later_context = scenario.create_context(
                Role.MANAGER, scenario.get_instant(day_offset, "09:20")
            )
            await move_stock(later_context, kind, {product_ids[name]: qty}, note=note)
