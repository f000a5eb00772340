"""The locations and days that a report covers."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression

from gatehouse.core.database import LocationRecord


@dataclass(frozen=True)
class ReportScope:
    """`location_ids` must already be checked against the actor."""

    location_ids: list[UUID]
    start_date: date
    end_date: date

    def match_rows(
        self, model: type[LocationRecord], date_column: SQLColumnExpression[date | None]
    ) -> ColumnElement[bool]:
        is_in_period = date_column.between(self.start_date, self.end_date)
        return model.location_id.in_(self.location_ids) & is_in_period

    def list_dates(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + timedelta(days=offset) for offset in range(day_count)]

    def list_whole_months(self) -> list[date]:
        """Return the first day of each month that lies entirely in the period."""
        next_dates = [day + timedelta(days=1) for day in self.list_dates()]
        months = [(day - timedelta(days=1)).replace(day=1) for day in next_dates if day.day == 1]
        return [month for month in months if month >= self.start_date]

    def shift_to_previous_period(self) -> Self:
        length = self.end_date - self.start_date + timedelta(days=1)
        return replace(self, start_date=self.start_date - length, end_date=self.end_date - length)
