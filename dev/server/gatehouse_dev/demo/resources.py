"""A private activity that shares the park's canoes with the descent."""

from gatehouse.catalog.models import UseBasis
from gatehouse.catalog.schemas import ActivityCreate, TicketTypeCreate
from gatehouse.catalog.service import create_activity, create_ticket_type
from gatehouse.core.permissions import Role
from gatehouse.reservations.booking import create_staff_reservation
from gatehouse.reservations.schemas import LineQuantity, ReservationCreate
from gatehouse.resources.schemas import ResourceCreate, ResourceUseCreate
from gatehouse.resources.service import create_resource
from gatehouse.resources.uses import create_use
from gatehouse.scheduling.schemas import SlotCreate
from gatehouse.scheduling.service import create_slot
from gatehouse_dev.demo.scenario import Scenario
from gatehouse_dev.demo.venues import PARK

EVENING_COUNT = 7


async def seed_resources(scenario: Scenario) -> None:
    context = scenario.create_context(Role.MANAGER)
    location_id = scenario.locations[PARK].id
    descent = scenario.activities["Canoe descent"]
    tour = await create_activity(
        context,
        ActivityCreate(
            location_id=location_id,
            name="Private river tour",
            duration_min=90,
            capacity=8,
            is_private=True,
            min_party_size=2,
            online_sellable=False,
        ),
    )
    ticket_type = await create_ticket_type(
        context,
        TicketTypeCreate(activity_id=tour.id, label="Paddler", price_cents=3500, vat_rate="10"),
    )
    canoes = await create_resource(
        context,
        ResourceCreate(
            location_id=location_id, name="Canoes", kind="Boat", quantity=descent.capacity
        ),
    )
    for activity in (descent, tour):
        await create_use(
            context,
            ResourceUseCreate(
                activity_id=activity.id, resource_id=canoes.id, basis=UseBasis.PERSON, reset_min=20
            ),
        )
    # The descent's canoes are back at 17:00, so they are still being reset at 17:15.
    slots = [
        await create_slot(
            context, SlotCreate(activity_id=tour.id, starts_at=scenario.get_instant(offset, time))
        )
        for offset in range(1, EVENING_COUNT + 1)
        for time in ("17:15", "19:15")
    ]
    await create_staff_reservation(
        context,
        ReservationCreate(
            slot_id=slots[1].id,
            customer_id=scenario.families[0].id,
            lines=[LineQuantity(ticket_type_id=ticket_type.id, qty=4)],
        ),
    )
