"""Reads sales for lists and details."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, select

from gatehouse.billing.models import (
    Bill,
    Line,
    Payment,
    PaymentKind,
    PaymentStatus,
    Receipt,
    match_bill_payments,
)
from gatehouse.billing.queries import describe_payments, get_full_labels
from gatehouse.billing.schemas import LineResponse
from gatehouse.catalog.models import Activity
from gatehouse.core.context import Context
from gatehouse.core.database import disable_generic_plans
from gatehouse.core.errors import NotFoundError
from gatehouse.core.pagination import Page, create_page
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer
from gatehouse.inventory.models import Product
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_location
from gatehouse.reservations.models import Reservation
from gatehouse.sales.gift_card_codes import list_sold_gift_cards
from gatehouse.sales.models import Sale, SaleStatus
from gatehouse.sales.schemas import SaleDetail, SaleQuery, SaleReservation, SaleSummary
from gatehouse.sales.search import build_filters
from gatehouse.scheduling.models import Slot
from gatehouse.tickets.models import Ticket
from gatehouse.tickets.schemas import TicketResponse
from gatehouse.tills.models import Till


class SaleRow(NamedTuple):
    """The columns of `select_sale_rows`."""

    sale: Sale
    customer: Customer | None
    till_name: str | None
    member_name: str | None
    receipt_number: int | None


@dataclass
class BillingRows:
    """The rows of the bills of one sale."""

    bills: Sequence[Bill]
    lines: Sequence[Line]
    labels: dict[UUID, str]
    payments: Sequence[Payment]


def select_sale_rows(context: Context) -> Select[Any]:
    return (
        context.select_records(Sale)
        .add_columns(
            Customer,
            Till.name.label("till_name"),
            Member.display_name.label("member_name"),
            Receipt.number.label("receipt_number"),
        )
        .outerjoin(Customer, Customer.id == Sale.customer_id)
        .outerjoin(Till, Till.id == Sale.till_id)
        .outerjoin(Member, Member.id == Sale.member_id)
        .outerjoin(Receipt, Receipt.id == Sale.receipt_id)
    )


async def load_billing_rows(context: Context, sales: Sequence[Sale]) -> dict[UUID, BillingRows]:
    """Return the rows by sale id."""
    sale_ids_by_bill = {bill_id: sale.id for sale in sales for bill_id in sale.bill_ids}
    bill_ids = list(sale_ids_by_bill)
    db_session = context.db_session
    bills = await db_session.scalars(select(Bill).where(Bill.id.in_(bill_ids)))
    lines = await db_session.scalars(
        select(Line).where(Line.bill_id.in_(bill_ids)).order_by(Line.id)
    )
    payments = await db_session.scalars(
        select(Payment).where(match_bill_payments(bill_ids)).order_by(Payment.id)
    )
    line_list = lines.all()
    labels = await get_full_labels(context, line_list)
    bills_by_sale: defaultdict[UUID, list[Bill]] = defaultdict(list)
    lines_by_sale: defaultdict[UUID, list[Line]] = defaultdict(list)
    payments_by_sale: defaultdict[UUID, list[Payment]] = defaultdict(list)
    for bill in bills:
        bills_by_sale[sale_ids_by_bill[bill.id]].append(bill)
    for line in line_list:
        lines_by_sale[sale_ids_by_bill[line.bill_id]].append(line)
    for payment in payments:
        # An invoice's payment can cover other bills, and so several sales.
        shared_bill_ids = sale_ids_by_bill.keys() & payment.bill_ids
        for sale_id in {sale_ids_by_bill[bill_id] for bill_id in shared_bill_ids}:
            payments_by_sale[sale_id].append(payment)
    return {
        sale.id: BillingRows(
            bills_by_sale[sale.id], lines_by_sale[sale.id], labels, payments_by_sale[sale.id]
        )
        for sale in sales
    }


def build_summary(context: Context, row: SaleRow, billing_rows: BillingRows) -> SaleSummary:
    sale, bills = row.sale, billing_rows.bills
    payments = [row for row in billing_rows.payments if row.status is PaymentStatus.SUCCEEDED]
    reversed_ids = {row.original_payment_id for row in payments if row.kind is PaymentKind.REVERSAL}
    methods = [
        payment.method
        for payment in payments
        if payment.kind is PaymentKind.PAYMENT and payment.id not in reversed_ids
    ]
    paid_cents = sum(bill.paid_cents for bill in bills)
    refunded_cents = -sum(row.amount_cents for row in payments if row.kind is PaymentKind.REFUND)
    status = sale.get_status(context.now)
    is_refunded = status is SaleStatus.PAID and refunded_cents > 0 and paid_cents == 0
    return SaleSummary.from_record(
        sale,
        till_name=row.till_name,
        member_name=row.member_name,
        customer_name=row.customer.name if row.customer else None,
        receipt_number=row.receipt_number,
        status=SaleStatus.REFUNDED if is_refunded else status,
        paid_cents=paid_cents,
        balance_cents=sum(bill.balance_cents for bill in bills),
        refunded_cents=refunded_cents,
        lines=[
            LineResponse.from_record(line, label=billing_rows.labels[line.id])
            for line in billing_rows.lines
        ],
        methods=list(dict.fromkeys(methods)),
    )


async def list_sales(context: Context, query: SaleQuery) -> Page[SaleSummary]:
    await disable_generic_plans(context.db_session)
    location = await get_location(context, query.location_id)
    statement = select_sale_rows(context).where(*build_filters(context, query, location.timezone))
    result = await context.db_session.execute(
        statement.order_by(Sale.created_at.desc(), Sale.id.desc()).limit(query.limit + 1)
    )
    rows = result.all()
    billing_rows = await load_billing_rows(context, [row.Sale for row in rows])
    items = [build_summary(context, SaleRow(*row), billing_rows[row.Sale.id]) for row in rows]
    return create_page(items, query.limit, lambda item: (item.created_at, item.id))


async def list_sale_reservations(context: Context, sale_id: UUID) -> list[SaleReservation]:
    rows = await context.db_session.execute(
        select(Reservation, Slot.business_date, Activity.name)
        .join(Slot, Slot.id == Reservation.slot_id)
        .join(Activity, Activity.id == Slot.activity_id)
        .where(Reservation.sale_id == sale_id)
    )
    return [
        SaleReservation.from_record(reservation, business_date=business_date, activity_name=name)
        for reservation, business_date, name in rows
    ]


async def build_detail(
    context: Context,
    row: SaleRow,
    billing_rows: BillingRows,
    *,
    tickets: Iterable[Ticket],
    reservations: Iterable[SaleReservation],
    products: Iterable[Product],
) -> SaleDetail:
    return SaleDetail.from_record(
        build_summary(context, row, billing_rows),
        customer=row.customer if context.actor.has_permission(Permission.CUSTOMER_VIEW) else None,
        payments=describe_payments(billing_rows.payments),
        tickets=[
            TicketResponse.from_record(ticket, label=billing_rows.labels[ticket.line_id])
            for ticket in sorted(tickets, key=attrgetter("line_id", "id"))
        ],
        gift_cards=await list_sold_gift_cards(context, billing_rows.lines),
        reservations=sorted(reservations, key=attrgetter("starts_at", "id")),
        negative_stock_products=[
            product for product in sorted(products, key=attrgetter("id")) if product.stock_qty < 0
        ],
    )


async def get_sale_detail(context: Context, sale_id: UUID) -> SaleDetail:
    db_session = context.db_session
    result = await db_session.execute(select_sale_rows(context).where(Sale.id == sale_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(entity=Sale.__name__, id=sale_id)
    context.actor.check_location(row.Sale.location_id)

    billing_rows = (await load_billing_rows(context, [row.Sale]))[sale_id]
    line_ids = [line.id for line in billing_rows.lines]
    product_ids = {line.product_id for line in billing_rows.lines if line.product_id}
    return await build_detail(
        context,
        SaleRow(*row),
        billing_rows,
        tickets=await db_session.scalars(select(Ticket).where(Ticket.line_id.in_(line_ids))),
        reservations=await list_sale_reservations(context, sale_id),
        products=(await context.get_records(Product, product_ids)).values(),
    )
