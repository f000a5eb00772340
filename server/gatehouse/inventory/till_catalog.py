"""What the till's grid shows, besides the activities."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from gatehouse.catalog.models import TicketType
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.database import LocationRecord, generate_id
from gatehouse.inventory.models import Favorite, Product
from gatehouse.inventory.schemas import FavoriteUpdate, ProductResponse, TillCatalog
from gatehouse.organizations.service import get_location

ITEM_MODELS: dict[str, type[LocationRecord]] = {"product": Product, "ticket_type": TicketType}


async def get_till_catalog(context: Context, location_id: UUID) -> TillCatalog:
    await get_location(context, location_id)
    products = await context.db_session.scalars(
        context.select_records(Product)
        .where(Product.location_id == location_id, ~Product.archived)
        .order_by(Product.name, Product.id)
    )
    favorites = await context.db_session.scalars(
        context.select_records(Favorite)
        .where(Favorite.location_id == location_id)
        .order_by(Favorite.id)
    )
    return TillCatalog(
        products=[ProductResponse.from_record(product) for product in products],
        favorite_ids=[favorite.item_id for favorite in favorites],
    )


async def set_favorite(context: Context, item_id: UUID, request: FavoriteUpdate) -> None:
    item = await context.get_record(ITEM_MODELS[request.item_type], item_id)
    if request.is_favorite:
        await context.db_session.execute(
            insert(Favorite)
            .values(
                id=generate_id(),
                organization_id=item.organization_id,
                location_id=item.location_id,
                item_id=item.id,
            )
            .on_conflict_do_nothing()
        )
    else:
        await context.db_session.execute(
            delete(Favorite).where(
                Favorite.location_id == item.location_id, Favorite.item_id == item.id
            )
        )
    context.publish_change(Entity.PRODUCT, item.id, item.location_id)
