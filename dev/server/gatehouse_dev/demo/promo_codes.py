"""Demo promo codes in each state, and a few bookings that used them."""

from decimal import Decimal

from gatehouse.checkout.booking import create_reservation
from gatehouse.core.permissions import Role
from gatehouse.promotions.schemas import PromoCodeCreate
from gatehouse.promotions.service import create_promo_code
from gatehouse.reservations.schemas import LineQuantity, ReservationCreate
from gatehouse_dev.demo.scenario import Scenario

ACTIVITY_NAME = "Treetop course"
USED_CODES = ["SUMMER10", "SUMMER10", "SUMMER10", "FLYER5", "FLYER5", "RAFFLE"]


async def seed_promo_codes(scenario: Scenario) -> None:
    activity, get_date = scenario.activities[ACTIVITY_NAME], scenario.get_date
    context = scenario.create_context(Role.MANAGER)
    terms_by_code: dict[str, dict[str, object]] = {
        "SPRING15": {"percent": Decimal(15), "starts_on": get_date(-90), "ends_on": get_date(-30)},
        "RAFFLE": {"percent": Decimal(100), "max_use_count": 1},
        "AUTUMN20": {"percent": Decimal(20), "starts_on": get_date(60)},
        "FLYER5": {"amount_cents": 500, "max_use_count": 50, "activity_ids": [activity.id]},
        "SUMMER10": {"percent": Decimal(10), "ends_on": get_date(52)},
    }
    for code, terms in terms_by_code.items():
        values = {"location_id": activity.location_id, "code": code, **terms}
        await create_promo_code(context, PromoCodeCreate.model_validate(values))

    adult = scenario.ticket_types[ACTIVITY_NAME][0]
    empty_slots = [
        slot for slot in reversed(scenario.slots[ACTIVITY_NAME]) if not slot.booked_count
    ]
    for code, slot, customer in zip(USED_CODES, empty_slots, scenario.families, strict=False):
        request = ReservationCreate(
            slot_id=slot.id,
            customer_id=customer.id,
            lines=[LineQuantity(ticket_type_id=adult.id, qty=2)],
            promo_code=code,
        )
        await create_reservation(scenario.create_context(Role.CASHIER), request)
