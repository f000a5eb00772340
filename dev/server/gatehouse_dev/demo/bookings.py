"""Past and coming demo reservations, with their payments and check-ins."""

from datetime import timedelta

from gatehouse.billing.models import PaymentMethod, PaymentTargetType
from gatehouse.checkout.schemas import PaymentCreate
from gatehouse.checkout.service import take_payment
from gatehouse.core.permissions import Role
from gatehouse.customers.models import Customer
from gatehouse.reservations.booking import create_staff_reservation
from gatehouse.reservations.check_in import check_in_reservation
from gatehouse.reservations.editing import cancel_reservation, mark_no_show
from gatehouse.reservations.schemas import (
    LineQuantity,
    ReservationCancel,
    ReservationCheckIn,
    ReservationCreate,
)
from gatehouse.scheduling.models import Slot
from gatehouse.scheduling.schemas import SlotUpdate
from gatehouse.scheduling.service import update_slot
from gatehouse_dev.demo.scenario import Scenario

PARTIES = [(2, 0), (2, 1), (2, 2), (2, 2), (3, 0), (1, 2), (4, 2)]
NOTES = ["", "", "", "", "", "", "Birthday: Jules turns 9.", "May arrive 10 minutes late."]


async def seed_reservation(
    scenario: Scenario, slot: Slot, customer: Customer, lines: list[LineQuantity]
) -> None:
    random = scenario.random
    booked_at = min(slot.starts_at, scenario.now) - timedelta(minutes=random.randint(600, 12_000))
    context = scenario.create_context(Role.CASHIER, booked_at)
    reservation = await create_staff_reservation(
        context,
        ReservationCreate(
            slot_id=slot.id, customer_id=customer.id, lines=lines, note=random.choice(NOTES)
        ),
    )
    has_started = slot.starts_at <= scenario.now
    outcome = 1.0 if reservation.is_group else random.random()
    if outcome < 0.04:
        await cancel_reservation(context, reservation.id, ReservationCancel(version=1))
        return

    arrival_context = scenario.create_context(Role.CASHIER, slot.starts_at)
    if has_started or (not reservation.is_group and random.random() < 0.6):
        await take_payment(
            arrival_context if has_started else context,
            PaymentCreate(
                target_type=PaymentTargetType.RESERVATION,
                target_id=reservation.id,
                method=PaymentMethod.CHEQUE if reservation.is_group else PaymentMethod.CASH,
                amount_cents=reservation.total_cents,
            ),
        )
    if has_started and outcome < 0.08:
        await mark_no_show(arrival_context, reservation.id, version=1)
    elif has_started:
        await check_in_reservation(arrival_context, reservation.id, ReservationCheckIn())


async def fill_slot(scenario: Scenario, activity_name: str, slot: Slot, index: int) -> None:
    random = scenario.random
    adult, reduced, *school_rates = scenario.ticket_types[activity_name]
    day_offset = (slot.business_date - scenario.get_date(0)).days
    is_group_slot = day_offset % 5 == 0 and slot.starts_at == scenario.get_instant(
        day_offset, "14:00"
    )
    if school_rates and is_group_slot:
        lines = [
            LineQuantity(ticket_type_id=adult.id, qty=2),
            LineQuantity(ticket_type_id=school_rates[0].id, qty=10),
        ]
        await seed_reservation(scenario, slot, scenario.groups[index % len(scenario.groups)], lines)

    party_count = random.randint(2, 5) if abs(day_offset) <= 1 else random.choice([0, 0, 1, 1, 2])
    for _ in range(party_count):
        adult_count, reduced_count = random.choice(PARTIES)
        if slot.booked_count + adult_count + reduced_count <= slot.capacity:
            lines = [
                LineQuantity(ticket_type_id=adult.id, qty=adult_count),
                LineQuantity(ticket_type_id=reduced.id, qty=reduced_count),
            ]
            # Rotating the list keeps a family from booking twice in a row.
            scenario.families.append(scenario.families.pop(0))
            await seed_reservation(scenario, slot, scenario.families[-1], lines)


async def seed_bookings(scenario: Scenario) -> None:
    for activity_name, slots in scenario.slots.items():
        for index, slot in enumerate(slots):
            await fill_slot(scenario, activity_name, slot, index)
    context = scenario.create_context(Role.MANAGER)
    for slot in scenario.slots["Treetop course"]:
        if slot.starts_at == scenario.get_instant(0, "13:00"):
            await update_slot(context, slot.id, SlotUpdate(version=slot.version, status="closed"))
