"""The state that the demo data's steps share."""

from dataclasses import dataclass, field, replace
from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from gatehouse.catalog.models import Activity, TicketType
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Actor, Context, Transaction
from gatehouse.core.permissions import Role
from gatehouse.customers.models import Customer
from gatehouse.organizations.models import Location, Member
from gatehouse.scheduling.models import Slot
from gatehouse.tills.models import Till

TIMEZONE = "Europe/Paris"
PAST_DAY_COUNT = 14
FUTURE_DAY_COUNT = 21


@dataclass
class Scenario:
    """Records are keyed by name."""

    transaction: Transaction
    random: Random = field(default_factory=lambda: Random(7))
    actors: dict[Role, Actor] = field(default_factory=dict)
    members: dict[str, Member] = field(default_factory=dict)
    locations: dict[str, Location] = field(default_factory=dict)
    activities: dict[str, Activity] = field(default_factory=dict)
    ticket_types: dict[str, list[TicketType]] = field(default_factory=dict)
    slots: dict[str, list[Slot]] = field(default_factory=dict)
    tills: dict[str, Till] = field(default_factory=dict)
    families: list[Customer] = field(default_factory=list)
    groups: list[Customer] = field(default_factory=list)

    @property
    def now(self) -> datetime:
        return self.transaction.now

    def get_date(self, day_offset: int) -> date:
        return to_business_date(self.now, TIMEZONE) + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, local_time: str) -> datetime:
        return datetime.combine(
            self.get_date(day_offset), time.fromisoformat(local_time), ZoneInfo(TIMEZONE)
        )

    def create_context(self, role: Role, now: datetime | None = None) -> Context:
        """Act as the demo member with `role`, at the instant `now`."""
        return replace(self.transaction, now=now or self.now).bind_actor(self.actors[role])
