"""The filters of the sales history."""

import re
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, any_, exists, func, or_, select

from gatehouse.billing.models import Line, Payment, PaymentKind, Receipt
from gatehouse.core.clock import get_start_of_day
from gatehouse.core.codes import REFERENCE_LENGTH, SECRET_CODE_LENGTH, normalize_code
from gatehouse.core.context import Context
from gatehouse.core.search import match_all_words
from gatehouse.customers.models import Customer
from gatehouse.customers.service import match_customer
from gatehouse.gift_cards.models import GiftCard
from gatehouse.reservations.models import Reservation
from gatehouse.sales.models import Sale, SaleStatus
from gatehouse.sales.schemas import SaleQuery
from gatehouse.tickets.models import Ticket

RECEIPT_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,9})")
AMOUNT_PATTERN = re.compile(r"[0-9]{1,8}[.,][0-9]{1,2}")
# Labels have no index, so without a date they are searched in recent sales only.
LABEL_SEARCH_PERIOD = timedelta(days=31)


def match_code(code: str) -> ColumnElement[bool]:
    """Match the sale of a ticket or of a gift card."""
    line_ids = select(Ticket.line_id).where(Ticket.code == code)
    bill_ids = select(Line.bill_id).where(
        Line.id.in_(line_ids.union(select(GiftCard.line_id).where(GiftCard.code == code)))
    )
    sale_ids = select(Sale.id).where(Sale.bill_id.in_(bill_ids)).correlate(None)
    return Sale.id.in_(
        sale_ids.union(select(Reservation.sale_id).where(Reservation.bill_id.in_(bill_ids)))
    )


def match_search(context: Context, query: SaleQuery) -> ColumnElement[bool]:
    search = query.search
    if number_match := RECEIPT_NUMBER_PATTERN.fullmatch(search):
        return Sale.receipt_id.in_(
            select(Receipt.id).where(
                Receipt.location_id == query.location_id, Receipt.number == int(number_match[1])
            )
        )
    if AMOUNT_PATTERN.fullmatch(search):
        return Sale.total_cents == int(Decimal(search.replace(",", ".")) * 100)

    matches_label: ColumnElement[bool] = exists().where(
        Line.bill_id == any_(Sale.bill_ids),
        match_all_words(func.normalize_search_text(Line.label), search),
    )
    if query.date is None:
        matches_label = (Sale.created_at > context.now - LABEL_SEARCH_PERIOD) & matches_label
    customer_ids = context.select_records(Customer).with_only_columns(Customer.id)
    conditions = [matches_label, Sale.customer_id.in_(customer_ids.where(match_customer(search)))]
    code = normalize_code(search)
    if len(code) == SECRET_CODE_LENGTH:
        conditions.append(match_code(code))
    if len(code) == REFERENCE_LENGTH:
        sale_ids = context.select_records(Reservation).with_only_columns(Reservation.sale_id)
        conditions.append(Sale.id.in_(sale_ids.where(Reservation.ref == code)))
    return or_(*conditions)


def match_status(context: Context, status: SaleStatus | None) -> ColumnElement[bool]:
    is_open = Sale.status == SaleStatus.OPEN
    is_current = is_open & (Sale.expires_at.is_(None) | (Sale.expires_at > context.now))
    match status:
        case None:
            # A basket that was dropped before any money moved is not part of the history.
            return Sale.receipt_id.is_not(None) | is_current
        case SaleStatus.OPEN:
            return is_current
        case SaleStatus.EXPIRED:
            return (Sale.status == status) | (is_open & (Sale.expires_at <= context.now))
        case SaleStatus.REFUNDED:
            return exists().where(
                Payment.bill_ids.overlap(Sale.bill_ids), Payment.kind == PaymentKind.REFUND
            )
        case _:
            return Sale.status == status


def build_filters(context: Context, query: SaleQuery, timezone: str) -> list[ColumnElement[bool]]:
    filters = [Sale.location_id == query.location_id, match_status(context, query.status)]
    if query.search:
        filters.append(match_search(context, query))
    if query.till_id:
        filters.append(Sale.till_id == query.till_id)
    if query.customer_id:
        filters.append(Sale.customer_id == query.customer_id)
    if query.date:
        filters.append(Sale.created_at >= get_start_of_day(query.date, timezone))
        filters.append(Sale.created_at < get_start_of_day(query.date + timedelta(days=1), timezone))
    return filters
