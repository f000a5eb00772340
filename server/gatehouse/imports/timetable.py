"""Finds the activity, slot and ticket type that a reservation's row names."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from typing import NamedTuple, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from gatehouse.catalog.models import Activity, Admission, TicketType
from gatehouse.core.context import Context
from gatehouse.imports.rows import Row, RowRejectedError
from gatehouse.imports.schemas import ImportField, RowErrorCode
from gatehouse.imports.text import create_text_key
from gatehouse.organizations.models import Location
from gatehouse.scheduling.models import Slot, SlotStatus

RecordT = TypeVar("RecordT")


class SlotTimes(NamedTuple):
    id: UUID
    starts_at: datetime
    ends_at: datetime


def get_start_time(row: Row) -> time | None:
    start_time: time | None = row.values.get(ImportField.TIME, row.values[ImportField.DATE].time)
    return start_time


def describe_start(row: Row) -> str:
    return " ".join(
        row.texts[name] for name in (ImportField.DATE, ImportField.TIME) if name in row.texts
    )


def get_only_match(
    row: Row, field: ImportField, matches: Sequence[RecordT], code: RowErrorCode
) -> RecordT:
    if len(matches) != 1:
        raise RowRejectedError(row, RowErrorCode.AMBIGUOUS_NAME if matches else code, field)
    return matches[0]


@dataclass(frozen=True)
class Timetable:
    zone: ZoneInfo
    activities_by_name: defaultdict[str, list[Activity]]
    ticket_types_by_activity: defaultdict[UUID, list[TicketType]]
    slots_by_day: defaultdict[tuple[UUID, date], list[SlotTimes]]

    def get_activity(self, row: Row) -> Activity:
        activities = self.activities_by_name[create_text_key(row.values[ImportField.ACTIVITY])]
        return get_only_match(row, ImportField.ACTIVITY, activities, RowErrorCode.UNKNOWN_ACTIVITY)

    def get_ticket_type(self, row: Row, activity: Activity) -> TicketType:
        """The cell can be empty for an activity that has one ticket type."""
        ticket_types = self.ticket_types_by_activity[activity.id]
        if ImportField.TICKET_TYPE in row.values:
            key = create_text_key(row.values[ImportField.TICKET_TYPE])
            ticket_types = [item for item in ticket_types if create_text_key(item.label) == key]
        elif len(ticket_types) != 1:
            raise RowRejectedError(row, RowErrorCode.MISSING, ImportField.TICKET_TYPE)
        return get_only_match(
            row, ImportField.TICKET_TYPE, ticket_types, RowErrorCode.UNKNOWN_TICKET_TYPE
        )

    def get_slot(self, row: Row, activity: Activity) -> SlotTimes:
        """The time can be empty for a day that has one slot, and is ignored for open admission."""
        slots = self.slots_by_day[activity.id, row.values[ImportField.DATE].date]
        start_time = get_start_time(row)
        if start_time is not None and activity.admission is Admission.TIMED:
            slots = [
                slot for slot in slots if slot.starts_at.astimezone(self.zone).time() == start_time
            ]
        if len(slots) != 1:
            code = RowErrorCode.AMBIGUOUS_TIME if slots else RowErrorCode.UNKNOWN_SLOT
            raise RowRejectedError(row, code, ImportField.DATE, value=describe_start(row))
        return slots[0]


async def load_timetable(
    context: Context, location: Location, dates: Collection[date]
) -> Timetable:
    db_session = context.db_session
    timetable = Timetable(
        ZoneInfo(location.timezone), defaultdict(list), defaultdict(list), defaultdict(list)
    )
    for activity in await db_session.scalars(
        select(Activity).where(Activity.location_id == location.id, ~Activity.archived)
    ):
        timetable.activities_by_name[create_text_key(activity.name)].append(activity)
    for ticket_type in await db_session.scalars(
        select(TicketType).where(TicketType.location_id == location.id, ~TicketType.archived)
    ):
        timetable.ticket_types_by_activity[ticket_type.activity_id].append(ticket_type)
    for activity_id, business_date, *times in await db_session.execute(
        select(Slot.activity_id, Slot.business_date, Slot.id, Slot.starts_at, Slot.ends_at)
        .where(Slot.location_id == location.id, Slot.business_date.in_(dates))
        .where(Slot.status != SlotStatus.CANCELLED)
    ):
        timetable.slots_by_day[activity_id, business_date].append(SlotTimes(*times))
    return timetable
