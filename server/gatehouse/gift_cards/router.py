from typing import Annotated

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.gift_cards import service, settings
from gatehouse.gift_cards.schemas import (
    GiftCardDetail,
    GiftCardLookup,
    GiftCardSettingsResponse,
    GiftCardSettingsUpdate,
)

router = create_router("gift_cards")

CashierContext = Annotated[
    Context, require_permission(Permission.PAYMENT_TAKE, Permission.CATALOG_MANAGE)
]


@router.post("/gift-cards/lookup")
async def look_up_gift_card(body: GiftCardLookup, context: CashierContext) -> GiftCardDetail:
    """A POST, so that the code, which is worth money, stays out of URLs and access logs."""
    return await service.look_up_gift_card(context, body.code)


@router.get("/gift-cards/settings")
async def get_gift_card_settings(context: CashierContext) -> GiftCardSettingsResponse:
    return GiftCardSettingsResponse.from_record(await settings.get_settings(context))


@router.put("/gift-cards/settings")
async def update_gift_card_settings(
    body: GiftCardSettingsUpdate,
    context: Annotated[Context, require_permission(Permission.CATALOG_MANAGE)],
) -> GiftCardSettingsResponse:
    """Applies to the cards issued from now on."""
    return GiftCardSettingsResponse.from_record(await settings.update_settings(context, body))
