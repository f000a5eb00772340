"""Stored sums for the dashboard, and the days for which they are out of date."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, Date, PrimaryKeyConstraint, Table, Uuid
from sqlalchemy.orm import Mapped

from gatehouse.core.database import Base


class Measure(StrEnum):
    """What a total counts. The comments name its `key`."""

    # The location's id.
    REVENUE = "revenue"
    # The activity's id, or "" for a line without a ticket type or a product.
    ACTIVITY_REVENUE = "activity_revenue"
    # The product's id.
    PRODUCT_REVENUE = "product_revenue"
    # The payment method.
    TENDER_REVENUE = "tender_revenue"
    # A reservation's source, "pos" or "invoice".
    SOURCE_REVENUE = "source_revenue"
    # The sales, reservations and invoices that brought in revenue, by the last earlier date on
    # which each did, or "". Those whose key precedes a period are counted once in it.
    BASKETS = "baskets"
    # "".
    VISITORS = "visitors"
    # The local hour of the check-in.
    HOURLY_VISITORS = "hourly_visitors"
    # "booked" or "offered".
    CAPACITY = "capacity"


class Span(StrEnum):
    DAY = "day"
    MONTH = "month"


class ReportTotal(Base):
    """Derived data, written only by `reports.refresh`."""

    __tablename__ = "report_totals"
    __table_args__ = (
        PrimaryKeyConstraint(
            "location_id", "span", "measure", "start_date", "key", postgresql_include=["value"]
        ),
    )

    location_id: Mapped[UUID]
    span: Mapped[Span]
    measure: Mapped[Measure]
    start_date: Mapped[date]
    key: Mapped[str]
    value: Mapped[int]


# Triggers add a row for each write that can change a day's totals. With no key, duplicates are
# allowed, so concurrent sales never wait for each other here.
stale_report_days = Table(
    "stale_report_days",
    Base.metadata,
    Column("location_id", Uuid, nullable=False),
    Column("stale_date", Date, nullable=False),
)
