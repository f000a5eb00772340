"""The demo tills, their staff's PINs, and their cash sessions."""

from datetime import datetime

from gatehouse.auth.pins import set_pin
from gatehouse.cash_reports.schemas import CashMovementCreate, CashSessionClose
from gatehouse.cash_reports.service import close_cash_session, move_cash
from gatehouse.cash_reports.totals import compute_totals
from gatehouse.core.permissions import Role
from gatehouse.tills.cash_sessions import lock_open_cash_session, open_cash_session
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
VARIANCES_CENTS = [0, 0, 0, 0, -150, 20]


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


async def close_demo_session(scenario: Scenario, till: Till, closed_at: datetime) -> None:
    context = scenario.create_context(Role.CASHIER, closed_at)
    cash_session = await lock_open_cash_session(context, till.id)
    expense = CashMovementCreate(
        direction="out",
        amount_cents=scenario.random.choice([640, 1290, 1850]),
        reason=scenario.random.choice(["Till rolls", "Milk for the café", "Stamps"]),
    )
    await move_cash(context, cash_session.id, expense)
    expected_cents = (await compute_totals(context, cash_session)).expected_cents
    counted_cents = expected_cents + scenario.random.choice(VARIANCES_CENTS)
    await close_cash_session(
        context, cash_session.id, CashSessionClose(counted_cents=counted_cents)
    )
