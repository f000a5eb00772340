"""Books for a member of staff."""

from gatehouse.core.context import Context
from gatehouse.organizations.service import get_location
from gatehouse.reservations.booking import create_staff_reservation
from gatehouse.reservations.schemas import ReservationCreate, ReservationDetail
from gatehouse.sales.promo_uses import claim_promo_code
from gatehouse.scheduling.models import Slot


async def create_reservation(context: Context, request: ReservationCreate) -> ReservationDetail:
    promo_code = None
    if request.promo_code:
        slot = await context.get_record(Slot, request.slot_id)
        location = await get_location(context, slot.location_id)
        promo_code = await claim_promo_code(context, location, request.promo_code)
    return await create_staff_reservation(context, request, promo_code)
