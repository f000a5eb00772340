"""The demo tills, their staff's PINs, and their cash sessions."""

from datetime import datetime

from gatehouse.auth.pins import set_pin
from gatehouse.core.permissions import Role
from gatehouse.tills.cash_sessions import open_cash_session
from gatehouse.tills.models import CashSession, Till
from gatehouse.tills.schemas import CashSessionCreate, TillCreate
from gatehouse.tills.service import create_till
from gatehouse_dev.demo.scenario import Scenario
from gatehouse_dev.demo.venues import CASTLE, PARK

PINS = {Role.OWNER: "1111", Role.MANAGER: "2222", Role.CASHIER: "3333"}
TILL_LOCATIONS = {"Welcome desk": PARK, "Shop": PARK, "Gatehouse desk": CASTLE}
# Reserved for documentation; the development printer is a fake that connects to nothing.
PRINTER_ADDRESS = "192.0.2.10"
OPENING_FLOAT_CENTS = 15_000


async def seed_tills(scenario: Scenario) -> None:
    context = scenario.create_context(Role.OWNER, scenario.get_instant(-58, "09:00"))
    staff = [member for member in scenario.members.values() if member.role in PINS]
    for member in staff:
        await set_pin(context, member.id, PINS[member.role])
    for name, location_name in TILL_LOCATIONS.items():
        scenario.tills[name] = await create_till(
            context,
            TillCreate(
                location_id=scenario.locations[location_name].id,
                name=name,
                member_ids=[member.id for member in staff],
                printer_address=PRINTER_ADDRESS,
            ),
        )


async def open_demo_session(scenario: Scenario, till: Till, opened_at: datetime) -> CashSession:
    return await open_cash_session(
        scenario.create_context(Role.CASHIER, opened_at),
        till.id,
        CashSessionCreate(opening_float_cents=OPENING_FLOAT_CENTS),
    )
