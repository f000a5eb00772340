"""Seasonal staff, resources, and two weeks of shifts with one conflict."""

from typing import NamedTuple

from gatehouse.core.permissions import Role
from gatehouse.resources.schemas import ResourceCreate
from gatehouse.resources.service import create_resource
from gatehouse.shifts.schemas import ShiftCreate
from gatehouse.shifts.service import create_shift
from gatehouse.team.schemas import MemberCreate
from gatehouse.team.service import create_member
from gatehouse_dev.demo.scenario import Scenario
from gatehouse_dev.demo.venues import CASTLE, PARK

SEASONAL_STAFF = [
    ("Théo Lambert", "theo@example.org", [PARK]),
    ("Maëlle Guérin", "maelle@example.org", [PARK, CASTLE]),
    ("Nadia Haddad", "nadia@example.org", [CASTLE]),
]
RESOURCES = [
    (PARK, "Front desk", "Post"),
    (PARK, "Safety boat", "Boat"),
    (PARK, "Game room", "Room"),
    (CASTLE, "Great hall", "Room"),
]
FRIDAY = 4


class WeeklyShift(NamedTuple):
    member_name: str
    location_name: str
    # Monday is 0.
    weekdays: list[int]
    start_time: str
    end_time: str
    activity_name: str | None = None
    resource_name: str | None = None
    note: str = ""


WEEKLY_SHIFTS = [
    WeeklyShift("Léa Morvan", PARK, [0, 1], "09:00", "17:00", resource_name="Front desk"),
    WeeklyShift("Léa Morvan", PARK, [3, 4, 5], "09:00", "15:00", note="On duty"),
    WeeklyShift("Sofia Duarte", PARK, [2, 3, 4, 5, 6], "10:00", "17:00", None, "Front desk"),
    WeeklyShift("Hugo Bernard", PARK, [1, 4, 5, 6], "10:00", "18:30", "Treetop course"),
    WeeklyShift(
        "Théo Lambert", PARK, [0, 3, 5, 6], "11:00", "17:00", "Canoe descent", "Safety boat"
    ),
    WeeklyShift(
        "Maëlle Guérin", PARK, [4, 5], "11:00", "19:00", "The Alchemist’s Room", "Game room"
    ),
    WeeklyShift("Maëlle Guérin", CASTLE, [0, 6], "10:00", "17:30", "Guided tour", "Great hall"),
    WeeklyShift(
        "Nadia Haddad", CASTLE, [2, 3, 4, 5], "10:00", "17:30", "Guided tour", "Great hall"
    ),
]
CONFLICTING_SHIFT = WeeklyShift("Hugo Bernard", PARK, [FRIDAY], "14:00", "17:00", "Canoe descent")


async def seed_shifts(scenario: Scenario) -> None:
    owner_context = scenario.create_context(Role.OWNER, scenario.get_instant(-30, "09:00"))
    for name, email, location_names in SEASONAL_STAFF:
        location_ids = [scenario.locations[location_name].id for location_name in location_names]
        scenario.members[name] = await create_member(
            owner_context,
            MemberCreate(
                display_name=name, email=email, role=Role.STAFF, location_ids=location_ids
            ),
        )

    context = scenario.create_context(Role.MANAGER, scenario.get_instant(-20, "17:00"))
    resource_ids = {}
    for location_name, name, kind in RESOURCES:
        location_id = scenario.locations[location_name].id
        request = ResourceCreate(location_id=location_id, name=name, kind=kind)
        resource_ids[name] = (await create_resource(context, request)).id

    monday = -scenario.get_date(0).weekday()
    for week_offset, shifts in [
        (monday - 7, WEEKLY_SHIFTS),
        (monday, [*WEEKLY_SHIFTS, CONFLICTING_SHIFT]),
    ]:
        for shift in shifts:
            activity = scenario.activities.get(shift.activity_name or "")
            for weekday in shift.weekdays:
                await create_shift(
                    context,
                    ShiftCreate(
                        location_id=scenario.locations[shift.location_name].id,
                        member_id=scenario.members[shift.member_name].id,
                        activity_id=activity.id if activity else None,
                        resource_id=resource_ids.get(shift.resource_name or ""),
                        starts_at=scenario.get_instant(week_offset + weekday, shift.start_time),
                        ends_at=scenario.get_instant(week_offset + weekday, shift.end_time),
                        note=shift.note,
                    ),
                )
