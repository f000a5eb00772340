"""What a customer booked, bought and paid, at the locations that the actor can reach."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, func, null, select, true, tuple_, union

from gatehouse.billing.models import Bill, Line
from gatehouse.catalog.models import Activity
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page, PageQuery, create_page, decode_cursor
from gatehouse.core.schemas import Instant
from gatehouse.customer_history.schemas import CustomerHistoryItem, CustomerTotals, PastReservation
from gatehouse.customers.models import Customer
from gatehouse.documents.models import Document, DocumentBill
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.sales.models import Sale, SaleStatus
from gatehouse.scheduling.models import Slot

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


def match_actor_locations(
    context: Context, location_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    location_ids = context.actor.location_ids
    return true() if location_ids is None else location_id.in_(location_ids)


async def get_totals(context: Context, customer_id: UUID) -> CustomerTotals:
    await context.get_record(Customer, customer_id)
    # A sale or an invoice can share a reservation's bill; the union counts it once.
    bill_ids = union(
        select(Reservation.bill_id).where(Reservation.customer_id == customer_id),
        select(Sale.bill_id).where(Sale.customer_id == customer_id, Sale.status == SaleStatus.PAID),
        select(DocumentBill.bill_id)
        .join(Document, Document.id == DocumentBill.document_id)
        .where(Document.customer_id == customer_id),
    )
    amounts = await context.db_session.execute(
        select(
            func.coalesce(func.sum(Bill.paid_cents), 0),
            func.coalesce(func.sum(func.greatest(Bill.balance_cents, 0)), 0),
        ).where(Bill.id.in_(bill_ids), match_actor_locations(context, Bill.location_id))
    )
    counts = await context.db_session.execute(
        select(
            func.count().filter(Reservation.status == ReservationStatus.CHECKED_IN),
            func.count().filter(Reservation.status == ReservationStatus.NO_SHOW),
        ).where(
            Reservation.customer_id == customer_id,
            match_actor_locations(context, Reservation.location_id),
        )
    )
    (spent_cents, due_cents), (visit_count, no_show_count) = amounts.one(), counts.one()
    return CustomerTotals(
        spent_cents=context.actor.filter_amount(spent_cents),
        due_cents=context.actor.filter_amount(due_cents),
        visit_count=visit_count,
        no_show_count=no_show_count,
    )


async def list_history(
    context: Context, customer_id: UUID, query: PageQuery
) -> Page[CustomerHistoryItem]:
    await context.get_record(Customer, customer_id)
    reservations = (
        select(
            Reservation.id,
            Reservation.bill_id,
            Reservation.starts_at.label("occurred_at"),
            Reservation.participant_count.label("qty"),
            Reservation.status,
            Activity.name.label("activity_name"),
        )
        .join(Slot, Slot.id == Reservation.slot_id)
        .join(Activity, Activity.id == Slot.activity_id)
        .where(Reservation.customer_id == customer_id)
    )
    # The inner join drops a sale that holds nothing but reservations.
    sales = (
        select(Sale.id, Sale.bill_id, Sale.created_at, func.sum(Line.qty), null(), null())
        .join(Line, Line.bill_id == Sale.bill_id)
        .where(Sale.customer_id == customer_id, Sale.status == SaleStatus.PAID)
        .group_by(Sale.id)
    )
    history = reservations.union_all(sales).subquery()
    statement = (
        select(history, Bill)
        .join(Bill, Bill.id == history.c.bill_id)
        .where(match_actor_locations(context, Bill.location_id))
        .order_by(history.c.occurred_at.desc(), history.c.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(history.c.occurred_at, history.c.id) < sort_key)
    items = [
        CustomerHistoryItem.from_record(
            row,
            location_id=row.Bill.location_id,
            reservation=PastReservation.from_record(row) if row.status else None,
            paid_cents=context.actor.filter_amount(row.Bill.paid_cents),
            balance_cents=context.actor.filter_amount(row.Bill.balance_cents),
        )
        for row in await context.db_session.execute(statement)
    ]
    return create_page(items, query.limit, lambda item: (item.occurred_at, item.id))
