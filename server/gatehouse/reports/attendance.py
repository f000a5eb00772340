"""Visitors and occupancy."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import Integer, case, cast, extract, func, select

from gatehouse.catalog.models import Activity, Admission
from gatehouse.core.context import Context
from gatehouse.organizations.models import Location
from gatehouse.reports.scope import ReportScope
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.tickets.models import Ticket, TicketStatus


@dataclass
class VisitorCounts:
    counts_by_date: Counter[date] = field(default_factory=Counter)
    counts_by_hour: Counter[int] = field(default_factory=Counter)


async def count_visitors(context: Context, scope: ReportScope) -> VisitorCounts:
    """A visitor is a used ticket, counted on the ticket's date."""
    local_hour = cast(extract("hour", func.timezone(Location.timezone, Ticket.used_at)), Integer)
    counts = VisitorCounts()
    for valid_date, hour, visitor_count in await context.db_session.execute(
        select(Ticket.valid_date, local_hour, func.count())
        .join(Location, Location.id == Ticket.location_id)
        .where(scope.match_rows(Ticket, Ticket.valid_date), Ticket.status == TicketStatus.USED)
        .group_by(Ticket.valid_date, local_hour)
    ):
        counts.counts_by_date[valid_date] += visitor_count
        counts.counts_by_hour[hour] += visitor_count
    return counts


async def compute_occupancy_percent(context: Context, scope: ReportScope) -> float | None:
    """Booked over offered capacity of timed slots. A closed slot offers only its bookings."""
    offered_count = case((Slot.status == SlotStatus.OPEN, Slot.capacity), else_=Slot.booked_count)
    percent = await context.db_session.scalar(
        select(100 * func.sum(Slot.booked_count) / func.nullif(func.sum(offered_count), 0))
        .join(Activity, Activity.id == Slot.activity_id)
        .where(scope.match_rows(Slot, Slot.business_date), Activity.admission == Admission.TIMED)
    )
    return None if percent is None else round(float(percent), 1)
