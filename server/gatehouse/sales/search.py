"""The filters of the sales history."""

import re
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, any_, func, select, true, tuple_, union

from gatehouse.billing.models import Line, Payment, PaymentKind, Receipt
from gatehouse.core.clock import get_start_of_day
from gatehouse.core.codes import REFERENCE_LENGTH, SECRET_CODE_LENGTH, normalize_code
from gatehouse.core.context import Context
from gatehouse.core.database import materialize_rows
from gatehouse.core.pagination import decode_cursor
from gatehouse.core.schemas import Instant
from gatehouse.core.search import match_all_words
from gatehouse.customers.models import Customer
from gatehouse.customers.queries import match_customer
from gatehouse.gift_cards.models import GiftCard
from gatehouse.reservations.models import Reservation
from gatehouse.sales.models import Sale, SaleStatus
from gatehouse.sales.schemas import SaleQuery
from gatehouse.tickets.models import Ticket

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])
RECEIPT_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,9})")
AMOUNT_PATTERN = re.compile(r"[0-9]{1,8}[.,][0-9]{1,2}")
# Labels have no index, so without a date they are searched in recent sales only.
LABEL_SEARCH_PERIOD = timedelta(days=31)


def select_sale_ids(bill_ids: Select[Any]) -> list[Select[Any]]:
    """Select the sales that own the bills, themselves or through a reservation."""
    return [
        select(Sale.id).where(Sale.bill_id.in_(bill_ids)).correlate(None),
        select(Reservation.sale_id).where(Reservation.bill_id.in_(bill_ids)),
    ]


def select_by_code(code: str) -> list[Select[Any]]:
    """Select the sale of a ticket or of a gift card."""
    line_ids = select(Ticket.line_id).where(Ticket.code == code)
    all_line_ids = line_ids.union(select(GiftCard.line_id).where(GiftCard.code == code))
    return select_sale_ids(select(Line.bill_id).where(Line.id.in_(all_line_ids)))


def select_by_label(search: str, filters: list[ColumnElement[bool]]) -> Select[Any]:
    """Normalizing a label costs more than reading it, so each distinct one is compared once."""
    # ANY rules out a hash join, which would read every line of the organization.
    is_own_line = Line.bill_id == any_(Sale.bill_ids)
    lines = select(Sale.id, Line.label).join(Line, is_own_line).where(*filters).cte("sale_lines")
    labels = materialize_rows(select(lines.c.label).distinct(), "labels")
    is_match = match_all_words(func.normalize_search_text(labels.c.label), search)
    return select(lines.c.id).where(lines.c.label.in_(select(labels).where(is_match)))


def match_search(
    context: Context, query: SaleQuery, filters: list[ColumnElement[bool]]
) -> ColumnElement[bool]:
    """`filters` are the query's other conditions on `Sale`."""
    search = query.search
    if number_match := RECEIPT_NUMBER_PATTERN.fullmatch(search):
        return Sale.receipt_id.in_(
            select(Receipt.id).where(
                Receipt.location_id == query.location_id, Receipt.number == int(number_match[1])
            )
        )
    if AMOUNT_PATTERN.fullmatch(search):
        return Sale.total_cents == int(Decimal(search.replace(",", ".")) * 100)

    is_recent = true() if query.date else Sale.created_at > context.now - LABEL_SEARCH_PERIOD
    customer_ids = context.select_records(Customer).with_only_columns(Customer.id)
    by_customer = (
        select(Sale.id)
        .where(*filters, Sale.customer_id.in_(customer_ids.where(match_customer(search))))
        # Implied, but needed for the partial index, which skips the many anonymous sales.
        .where(Sale.customer_id.is_not(None))
        .order_by(Sale.created_at.desc(), Sale.id.desc())
        .limit(query.limit + 1)
        .correlate(None)
    )
    # A union lets each branch use its own index, which an OR would not.
    branches = [select_by_label(search, [*filters, is_recent]), by_customer]
    code = normalize_code(search)
    if len(code) == SECRET_CODE_LENGTH:
        branches += select_by_code(code)
    if len(code) == REFERENCE_LENGTH:
        sale_ids = context.select_records(Reservation).with_only_columns(Reservation.sale_id)
        branches.append(sale_ids.where(Reservation.ref == code))
    return Sale.id.in_(union(*branches))


def match_status(context: Context, query: SaleQuery) -> ColumnElement[bool]:
    is_open = Sale.status == SaleStatus.OPEN
    is_current = is_open & (Sale.expires_at.is_(None) | (Sale.expires_at > context.now))
    match status := query.status:
        case None:
            # A basket that was dropped before any money moved is not part of the history.
            return Sale.receipt_id.is_not(None) | is_current
        case SaleStatus.OPEN:
            return is_current
        case SaleStatus.EXPIRED:
            return (Sale.status == status) | (is_open & (Sale.expires_at <= context.now))
        case SaleStatus.REFUNDED:
            bill_ids = select(func.unnest(Payment.bill_ids)).where(
                Payment.location_id == query.location_id, Payment.kind == PaymentKind.REFUND
            )
            return Sale.id.in_(union(*select_sale_ids(bill_ids)))
        case _:
            return Sale.status == status


def build_filters(context: Context, query: SaleQuery, timezone: str) -> list[ColumnElement[bool]]:
    filters = [Sale.location_id == query.location_id, match_status(context, query)]
    if query.till_id:
        filters.append(Sale.till_id == query.till_id)
    if query.customer_id:
        filters.append(Sale.customer_id == query.customer_id)
    if query.date:
        filters.append(Sale.created_at >= get_start_of_day(query.date, timezone))
        filters.append(Sale.created_at < get_start_of_day(query.date + timedelta(days=1), timezone))
    if query.cursor:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        filters.append(tuple_(Sale.created_at, Sale.id) < sort_key)
    return [*filters, match_search(context, query, filters)] if query.search else filters
