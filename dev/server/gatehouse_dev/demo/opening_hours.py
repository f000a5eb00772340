"""The demo activities' opening rules, a season and a closure."""

from datetime import time

from gatehouse.catalog.models import Admission
from gatehouse.core.permissions import Role
from gatehouse.opening_hours.closures import create_closure
from gatehouse.opening_hours.generation import extend_generated_slots
from gatehouse.opening_hours.rules import create_rule
from gatehouse.opening_hours.schemas import ClosureCreate, OpeningRuleCreate
from gatehouse.scheduling.models import Slot
from gatehouse_dev.demo.scenario import FUTURE_DAY_COUNT, PAST_DAY_COUNT, Scenario
from gatehouse_dev.demo.venues import ACTIVITIES, PARK

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]
CLOSING_TIME = time(18, 30)


async def seed_opening_hours(scenario: Scenario) -> None:
    # Rules generate no slot in the past, so they are created before the first demo day.
    created_at = scenario.get_instant(-PAST_DAY_COUNT - 1, "09:00")
    context = scenario.create_context(Role.MANAGER, created_at)
    await create_closure(
        context,
        ClosureCreate(
            location_id=scenario.locations[PARK].id,
            start_date=scenario.get_date(93),
            end_date=scenario.get_date(97),
            reason="Annual safety inspection",
        ),
    )
    for demo in ACTIVITIES:
        activity = scenario.activities[demo.name]
        is_timed = demo.admission is Admission.TIMED
        await create_rule(
            context,
            OpeningRuleCreate(
                activity_id=activity.id,
                start_date=scenario.get_date(-PAST_DAY_COUNT),
                weekdays=EVERY_DAY,
                start_times=demo.start_times if is_timed else [],
                opening_time=None if is_timed else demo.start_times[0],
                closing_time=None if is_timed else CLOSING_TIME,
            ),
        )
        slots = await context.db_session.scalars(
            context.select_records(Slot)
            .where(
                Slot.activity_id == activity.id,
                Slot.business_date <= scenario.get_date(FUTURE_DAY_COUNT),
            )
            .order_by(Slot.starts_at)
        )
        scenario.slots[demo.name] = list(slots)
    await create_rule(
        context,
        OpeningRuleCreate(
            activity_id=scenario.activities["Treetop course"].id,
            name="Low season",
            is_season=True,
            start_date=scenario.get_date(114),
            end_date=scenario.get_date(233),
            weekdays=[3, 6, 7],
            opening_time=time(11),
            closing_time=time(16, 30),
            interval_min=90,
        ),
    )
    await extend_generated_slots(scenario.transaction)
