"""Reads reservations for lists and details."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, bindparam, select, tuple_

from gatehouse.audit.models import AuditEntry
from gatehouse.billing.models import Bill, Line
from gatehouse.billing.queries import list_bill_payments
from gatehouse.billing.schemas import PaymentResponse
from gatehouse.catalog.models import Activity
from gatehouse.core.clock import get_start_of_day, to_business_date
from gatehouse.core.codes import REFERENCE_LENGTH, normalize_code
from gatehouse.core.context import Context
from gatehouse.core.database import disable_generic_plans
from gatehouse.core.errors import NotFoundError
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.permissions import Permission
from gatehouse.core.schemas import Instant
from gatehouse.customers.models import Customer
from gatehouse.customers.queries import match_customer
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_location
from gatehouse.reservations.aggregate import ReservationAggregate, list_reservation_tickets
from gatehouse.reservations.models import Reservation
from gatehouse.reservations.schemas import (
    HistoryEntry,
    ReservationDetail,
    ReservationLine,
    ReservationQuery,
    ReservationSlot,
    ReservationSummary,
)
from gatehouse.scheduling.models import Slot
from gatehouse.tickets.models import Ticket
from gatehouse.tickets.schemas import TicketResponse

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])
SORT_KEY = tuple_(Reservation.starts_at, Reservation.id)
SELECT_HISTORY = (
    select(AuditEntry, Member.display_name)
    .outerjoin(Member, Member.id == AuditEntry.member_id)
    .where(AuditEntry.organization_id == bindparam("organization_id"))
    .where(AuditEntry.subject_id == bindparam("subject_id"))
    .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
)


class ReservationRow(NamedTuple):
    """The columns of `select_reservation_rows`."""

    reservation: Reservation
    bill: Bill
    slot: Slot
    customer: Customer | None
    activity_name: str


def select_reservation_rows(context: Context) -> Select[Any]:
    return (
        context.select_records(Reservation)
        .add_columns(Bill, Slot, Customer, Activity.name.label("activity_name"))
        .join(Bill, Bill.id == Reservation.bill_id)
        .join(Slot, Slot.id == Reservation.slot_id)
        .join(Activity, Activity.id == Slot.activity_id)
        .outerjoin(Customer, Customer.id == Reservation.customer_id)
    )


async def get_lines_by_bill(context: Context, rows: Sequence[Row[Any]]) -> dict[UUID, list[Line]]:
    lines_by_bill: defaultdict[UUID, list[Line]] = defaultdict(list)
    for line in await context.db_session.scalars(
        context.select_records(Line)
        .where(Line.bill_id.in_([row.Bill.id for row in rows]))
        .order_by(Line.id)
    ):
        lines_by_bill[line.bill_id].append(line)
    return lines_by_bill


def build_summary(context: Context, row: ReservationRow, lines: list[Line]) -> ReservationSummary:
    filter_amount = context.actor.filter_amount
    return ReservationSummary.from_record(
        row.reservation,
        slot=ReservationSlot.from_record(row.slot, activity_name=row.activity_name),
        customer_name=row.customer.name if row.customer else None,
        lines=[
            ReservationLine.from_record(
                line,
                unit_cents=filter_amount(line.unit_cents),
                discount_cents=filter_amount(line.discount_cents),
                promo_cents=filter_amount(line.promo_cents),
                total_cents=filter_amount(line.total_cents),
            )
            for line in lines
            if line.qty > 0
        ],
        total_cents=filter_amount(row.bill.total_cents),
        paid_cents=filter_amount(row.bill.paid_cents),
        balance_cents=filter_amount(row.bill.balance_cents),
    )


async def match_search(context: Context, search: str) -> ColumnElement[bool]:
    matches_customer = match_customer(search)
    reservation_ids = context.select_records(Reservation).with_only_columns(Reservation.id)
    referenced_ids = reservation_ids.where(Reservation.ref == normalize_code(search))
    # Many names have six letters too, and the union below must find every match before sorting.
    is_reference = len(normalize_code(search)) == REFERENCE_LENGTH
    if not is_reference or not await context.db_session.scalar(referenced_ids):
        return matches_customer
    # A union lets each branch use its own index, which an OR across two tables would not.
    return Reservation.id.in_(
        referenced_ids.union(reservation_ids.join(Customer).where(matches_customer))
    )


async def build_filters(
    context: Context, query: ReservationQuery, timezone: str
) -> list[ColumnElement[bool]]:
    filters = [Reservation.location_id == query.location_id]
    if query.search:
        filters.append(await match_search(context, query.search))
    if query.slot_id:
        filters.append(Reservation.slot_id == query.slot_id)
    if query.customer_id:
        filters.append(Reservation.customer_id == query.customer_id)
    if query.status:
        filters.append(Reservation.status == query.status)
    if query.date:
        next_date = query.date + timedelta(days=1)
        filters.append(Reservation.starts_at >= get_start_of_day(query.date, timezone))
        filters.append(Reservation.starts_at < get_start_of_day(next_date, timezone))
    if query.balance_due:
        filters.append(Bill.balance_cents > 0)
    return filters


async def list_reservations(context: Context, query: ReservationQuery) -> Page[ReservationSummary]:
    """List today's and later reservations, soonest first, then earlier ones, latest first."""
    await disable_generic_plans(context.db_session)
    location = await get_location(context, query.location_id)
    today = to_business_date(context.now, location.timezone)
    boundary = get_start_of_day(query.date or today, location.timezone)
    statement = select_reservation_rows(context).where(
        *await build_filters(context, query, location.timezone)
    )
    upcoming = statement.where(Reservation.starts_at >= boundary).order_by(
        Reservation.starts_at, Reservation.id
    )
    past = statement.where(Reservation.starts_at < boundary).order_by(
        Reservation.starts_at.desc(), Reservation.id.desc()
    )
    statements = [upcoming, past]
    if query.cursor:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        is_past = sort_key[0] < boundary
        statements = (
            [past.where(sort_key > SORT_KEY)]
            if is_past
            else [upcoming.where(sort_key < SORT_KEY), past]
        )

    rows: list[Row[Any]] = []
    for part in statements:
        if missing_count := query.limit + 1 - len(rows):
            rows.extend(await context.db_session.execute(part.limit(missing_count)))
    lines_by_bill = await get_lines_by_bill(context, rows)
    items = [
        build_summary(context, ReservationRow(*row), lines_by_bill[row.Bill.id]) for row in rows
    ]
    return create_page(items, query.limit, lambda item: (item.slot.starts_at, item.id))


async def list_history(context: Context, subject_id: UUID) -> list[HistoryEntry]:
    rows = await context.db_session.execute(
        SELECT_HISTORY, {"organization_id": context.actor.organization_id, "subject_id": subject_id}
    )
    return [
        HistoryEntry.from_record(
            entry,
            member_name=member_name,
            details=context.actor.filter_audit_details(entry.details),
        )
        for entry, member_name in rows
    ]


async def build_detail(
    context: Context,
    row: ReservationRow,
    lines: list[Line],
    tickets: list[Ticket],
    payments: list[PaymentResponse],
) -> ReservationDetail:
    labels = {line.id: line.label for line in lines}
    return ReservationDetail.from_record(
        build_summary(context, row, lines),
        customer=row.customer if context.actor.has_permission(Permission.CUSTOMER_VIEW) else None,
        tickets=[
            TicketResponse.from_record(ticket, label=labels[ticket.line_id]) for ticket in tickets
        ],
        kept_deposit_cents=context.actor.filter_amount(row.reservation.kept_deposit_cents),
        payments=payments,
        history=await list_history(context, row.reservation.id),
    )


async def describe_new_reservation(
    aggregate: ReservationAggregate, customer: Customer
) -> ReservationDetail:
    """Give what `get_reservation_detail` would, without reading back the rows just written."""
    context, slot = aggregate.context, aggregate.slot
    activity = await context.get_record(Activity, slot.activity_id)
    row = ReservationRow(aggregate.reservation, aggregate.bill, slot, customer, activity.name)
    return await build_detail(context, row, aggregate.lines, aggregate.tickets, payments=[])


async def get_reservation_detail(context: Context, reservation_id: UUID) -> ReservationDetail:
    result = await context.db_session.execute(
        select_reservation_rows(context).where(Reservation.id == reservation_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(entity=Reservation.__name__, id=reservation_id)
    context.actor.check_location(row.Reservation.location_id)

    can_view_amounts = context.actor.has_permission(Permission.AMOUNT_VIEW)
    return await build_detail(
        context,
        ReservationRow(*row),
        lines=(await get_lines_by_bill(context, [row]))[row.Bill.id],
        tickets=await list_reservation_tickets(context, reservation_id),
        payments=await list_bill_payments(context, row.Bill.id) if can_view_amounts else [],
    )
