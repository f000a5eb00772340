"""The demo organization, its locations, team and activities."""

from typing import NamedTuple

from gatehouse.catalog.models import Admission
from gatehouse.catalog.schemas import ActivityCreate, TicketTypeCreate
from gatehouse.catalog.service import create_activity, create_ticket_type
from gatehouse.core.permissions import Role
from gatehouse.organizations.models import Organization
from gatehouse.organizations.schemas import OrganizationCreate
from gatehouse.organizations.service import create_member_actor, create_organization
from gatehouse.team.schemas import MemberCreate
from gatehouse.team.service import create_member
from gatehouse.venues.schemas import LocationCreate
from gatehouse.venues.service import create_location
from gatehouse_dev.demo.scenario import TIMEZONE, Scenario

PARK = "Parc des Cimes"
CASTLE = "Château de Verlac"
ADDRESSES = {
    PARK: "12 route des Grands Pins\n24200 Sarlat-la-Canéda",
    CASTLE: "1 allée du Château\n24220 Beynac-et-Cazenac",
}
CONTACT_DETAILS = {
    PARK: {"phone": "05 36 49 12 34", "email": "parc@example.org"},
    CASTLE: {"phone": "05 36 49 56 78", "email": "chateau@example.org"},
}
MEMBERS = [
    ("Claire Vasseur", "owner@example.org", Role.OWNER),
    ("Léa Morvan", "manager@example.org", Role.MANAGER),
    ("Sofia Duarte", "cashier@example.org", Role.CASHIER),
    ("Hugo Bernard", "staff@example.org", Role.STAFF),
]


class DemoActivity(NamedTuple):
    location_name: str
    name: str
    duration_min: int
    capacity: int
    start_times: list[str]
    prices: dict[str, int]
    admission: Admission = Admission.TIMED


ACTIVITIES = [
    DemoActivity(
        PARK,
        "Treetop course",
        150,
        24,
        ["10:00", "13:00", "14:00", "16:00"],
        {"Adult": 2500, "Child": 1800, "School rate": 1200},
    ),
    DemoActivity(
        PARK,
        "The Alchemist’s Room",
        60,
        6,
        ["11:00", "15:00", "18:00"],
        {"Adult": 2400, "Student": 1800},
    ),
    DemoActivity(
        PARK, "Canoe descent", 150, 16, ["11:30", "14:30"], {"Adult": 2200, "Child": 1400}
    ),
    DemoActivity(
        CASTLE,
        "Guided tour",
        75,
        30,
        ["10:30", "14:00", "16:00"],
        {"Adult": 1450, "Child": 900, "School rate": 600},
    ),
    DemoActivity(
        CASTLE, "Gardens", 540, 300, ["09:30"], {"Adult": 1250, "Child": 800}, Admission.OPEN
    ),
]


async def seed_team(scenario: Scenario) -> None:
    (owner_name, owner_email, _), *employees = MEMBERS
    owner = await create_organization(
        scenario.transaction,
        OrganizationCreate(name="Vallée Aventures", owner_name=owner_name, owner_email=owner_email),
    )
    db_session = scenario.transaction.db_session
    organization = await db_session.get_one(Organization, owner.organization_id)
    scenario.members[owner_name] = owner
    scenario.actors[Role.OWNER] = create_member_actor(organization, owner)
    context = scenario.create_context(Role.OWNER, scenario.get_instant(-60, "09:00"))
    for name, address in ADDRESSES.items():
        scenario.locations[name] = await create_location(
            context,
            LocationCreate(name=name, timezone=TIMEZONE, address=address, **CONTACT_DETAILS[name]),
        )
    location_ids = [location.id for location in scenario.locations.values()]
    for name, email, role in employees:
        scenario.members[name] = await create_member(
            context,
            MemberCreate(display_name=name, email=email, role=role, location_ids=location_ids),
        )
        scenario.actors[role] = create_member_actor(organization, scenario.members[name])


async def seed_activities(scenario: Scenario) -> None:
    context = scenario.create_context(Role.MANAGER, scenario.get_instant(-59, "09:00"))
    for demo in ACTIVITIES:
        activity = scenario.activities[demo.name] = await create_activity(
            context,
            ActivityCreate(
                location_id=scenario.locations[demo.location_name].id,
                name=demo.name,
                duration_min=demo.duration_min,
                capacity=demo.capacity,
                admission=demo.admission,
                online_sellable=True,
            ),
        )
        scenario.ticket_types[demo.name] = [
            await create_ticket_type(
                context,
                TicketTypeCreate(
                    activity_id=activity.id,
                    label=label,
                    price_cents=price_cents,
                    vat_rate="10",
                    staff_only=label == "School rate",
                ),
            )
            for label, price_cents in demo.prices.items()
        ]
