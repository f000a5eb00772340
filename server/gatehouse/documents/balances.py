"""SQL expressions, correlated to `Document`, for what an invoice still claims.

They are derived and not stored, because an invoice shares its bills with reservations and sales,
which are paid and refunded without locking it.
"""

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    SQLColumnExpression,
    and_,
    case,
    cast,
    func,
    select,
    type_coerce,
)

from gatehouse.billing.models import Bill, Line
from gatehouse.documents.models import (
    Document,
    DocumentBill,
    DocumentLine,
    DocumentStatus,
    DocumentType,
)


def sum_cents(column: SQLColumnExpression[int]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(column), 0), BigInteger)


def sum_covered_bills(column: SQLColumnExpression[int]) -> ColumnElement[int]:
    return (
        select(sum_cents(column))
        .select_from(DocumentBill)
        .join(Bill, Bill.id == DocumentBill.bill_id)
        .where(DocumentBill.document_id == Document.id)
        .correlate(Document)
        .scalar_subquery()
    )


IS_SENT_INVOICE = and_(Document.type == DocumentType.INVOICE, Document.number.is_not(None))
UNCREDITED_CENTS = (
    select(sum_cents(DocumentLine.uncredited_cents))
    .where(DocumentLine.document_id == Document.id)
    .correlate(Document)
    .scalar_subquery()
)
IS_CREDITED_IN_FULL = and_(IS_SENT_INVOICE, Document.total_cents > 0, UNCREDITED_CENTS == 0)
BILL_UNCREDITED_CENTS = (
    select(sum_cents(DocumentLine.uncredited_cents))
    .join(Line, Line.id == DocumentLine.line_id)
    .where(DocumentLine.document_id == DocumentBill.document_id, Line.bill_id == Bill.id)
    .correlate(DocumentBill, Bill)
    .scalar_subquery()
)
# What a bill received for participants added after invoicing pays nothing of the invoice.
BILL_UNINVOICED_CENTS = func.greatest(
    func.least(Bill.paid_cents, Bill.total_cents) - BILL_UNCREDITED_CENTS, 0, type_=BigInteger
)
RECEIVED_CENTS = sum_covered_bills(Bill.paid_cents - BILL_UNINVOICED_CENTS)
UNPAID_CENTS = func.greatest(UNCREDITED_CENTS - RECEIVED_CENTS, 0, type_=BigInteger)
# A reservation that grew after it was invoiced owes more than the invoice, and is not overpaid.
OVERPAID_CENTS = func.greatest(
    sum_covered_bills(Bill.paid_cents - Bill.total_cents), 0, type_=BigInteger
)

# Holds for every invoice with a balance, since lowering an invoiced line credits it. It is much
# cheaper than the balance, so filters test it first.
HAS_UNPAID_BILL = sum_covered_bills(func.greatest(Bill.balance_cents, 0)) > 0

CREDITED_CENTS = case((IS_SENT_INVOICE, Document.total_cents - UNCREDITED_CENTS), else_=0)
# Negative when money is to be refunded.
BALANCE_CENTS = case((IS_SENT_INVOICE, UNPAID_CENTS - OVERPAID_CENTS), else_=0)
EFFECTIVE_STATUS = type_coerce(
    case(
        (~IS_SENT_INVOICE, Document.status),
        (IS_CREDITED_IN_FULL, DocumentStatus.CANCELLED.value),
        (UNPAID_CENTS == 0, DocumentStatus.PAID.value),
        (RECEIVED_CENTS > 0, DocumentStatus.PARTIALLY_PAID.value),
        else_=Document.status,
    ),
    Document.status.type,
)
