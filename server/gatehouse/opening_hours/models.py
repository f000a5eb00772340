from datetime import date, time
from uuid import UUID

from sqlalchemy import Index, SmallInteger, Time
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class OpeningRule(LocationRecord):
    """A weekly pattern, in the location's wall-clock time. Date ranges are inclusive."""

    __tablename__ = "opening_rules"

    activity_id: Mapped[UUID] = create_foreign_key("activities", index=True)
    name: Mapped[str]
    # Within a season's date range, only seasons apply, also on the weekdays that they omit.
    is_season: Mapped[bool]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    # ISO weekdays: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    # A rule has either `start_times`, or an opening and a closing time.
    start_times: Mapped[list[time]] = mapped_column(ARRAY(Time))
    opening_time: Mapped[time | None]
    # At or before `opening_time`, it is on the next day.
    closing_time: Mapped[time | None]
    # None for open admission.
    interval_min: Mapped[int | None]
    version: Mapped[int] = mapped_column(default=1)


class Closure(LocationRecord):
    """Days without slots. The date range is inclusive."""

    __tablename__ = "closures"
    __table_args__ = (Index(None, "location_id", "end_date"),)

    # None closes every activity of the location.
    activity_id: Mapped[UUID | None] = create_foreign_key("activities")
    start_date: Mapped[date]
    end_date: Mapped[date]
    reason: Mapped[str]
