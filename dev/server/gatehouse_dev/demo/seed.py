"""Fills an empty database through the real use cases, so that the data obeys every rule."""

from datetime import datetime

from sqlalchemy import delete, select

from gatehouse.core.context import create_transaction
from gatehouse.core.database import create_engine
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings
from gatehouse.jobs.models import Job
from gatehouse.organizations.models import Organization
from gatehouse_dev.demo.bookings import seed_bookings
from gatehouse_dev.demo.customers import seed_customers
from gatehouse_dev.demo.documents import seed_documents
from gatehouse_dev.demo.inventory import seed_inventory
from gatehouse_dev.demo.online_booking import seed_online_booking
from gatehouse_dev.demo.opening_hours import seed_opening_hours
from gatehouse_dev.demo.presentation import seed_presentation
from gatehouse_dev.demo.prices import seed_price_rules
from gatehouse_dev.demo.promo_codes import seed_promo_codes
from gatehouse_dev.demo.resources import seed_resources
from gatehouse_dev.demo.sales import seed_sales
from gatehouse_dev.demo.scenario import Scenario
from gatehouse_dev.demo.shifts import seed_shifts
from gatehouse_dev.demo.slot_cancellations import seed_slot_cancellation
from gatehouse_dev.demo.tills import seed_tills
from gatehouse_dev.demo.venues import seed_activities, seed_team
from gatehouse_dev.fakes import FakeClock, FakeJobQueue, FakeMailer

STEPS = [
    seed_team,
    seed_activities,
    seed_presentation,
    seed_opening_hours,
    seed_tills,
    seed_inventory,
    seed_shifts,
    seed_customers,
    seed_bookings,
    seed_online_booking,
    seed_sales,
    seed_documents,
    seed_promo_codes,
    seed_slot_cancellation,
    seed_resources,
    seed_price_rules,
]


async def seed_empty_database(settings: Settings, now: datetime) -> None:
    engine = create_engine(settings)
    services = Services(FakeMailer(), FakeJobQueue(), FakeClock(now).get_current_time)
    transaction = create_transaction(engine, settings, services)
    async with transaction.db_session as db_session:
        if await db_session.scalar(select(Organization.id).limit(1)) is None:
            print("Adding demo data…", flush=True)
            scenario = Scenario(transaction)
            for run_step in STEPS:
                await run_step(scenario)
            # The mailbox starts empty: mail about past bookings is not sent.
            await db_session.execute(delete(Job).where(Job.id.in_(transaction.job_ids)))
            await db_session.commit()
    await engine.dispose()
