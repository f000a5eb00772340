"""Describes a sale in the transaction that creates it, without reading its rows back."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from gatehouse.billing.models import Receipt
from gatehouse.billing.queries import get_full_labels
from gatehouse.customers.models import Customer
from gatehouse.organizations.models import Member
from gatehouse.sales.aggregate import SaleAggregate
from gatehouse.sales.pricing import PricedLine
from gatehouse.sales.queries import BillingRows, SaleRow, build_detail
from gatehouse.sales.schemas import SaleDetail, SaleReservation
from gatehouse.tills.models import Till

SELECT_SELLER_NAMES = select(
    select(Till.name).where(Till.id == bindparam("till_id")).scalar_subquery(),
    select(Member.display_name).where(Member.id == bindparam("member_id")).scalar_subquery(),
)


@dataclass(frozen=True)
class NewSale:
    aggregate: SaleAggregate
    priced_lines: Sequence[PricedLine]
    customer: Customer | None
    till_name: str | None
    member_name: str | None
    labels: dict[UUID, str]


async def prepare_new_sale(
    aggregate: SaleAggregate, priced_lines: Sequence[PricedLine], customer: Customer | None
) -> NewSale:
    """Read what the response needs beyond the rows that the sale writes."""
    context, sale = aggregate.context, aggregate.sale
    result = await context.db_session.execute(
        SELECT_SELLER_NAMES, {"till_id": sale.till_id, "member_id": sale.member_id}
    )
    till_name, member_name = result.one()
    labels = await get_full_labels(context, aggregate.ledger.lines)
    return NewSale(aggregate, priced_lines, customer, till_name, member_name, labels)


async def describe_new_sale(new_sale: NewSale, receipt: Receipt | None) -> SaleDetail:
    """Return the same value as `get_sale_detail`."""
    aggregate, priced_lines = new_sale.aggregate, new_sale.priced_lines
    ledger = aggregate.ledger
    activity_names = {
        line.activity.id: line.activity.name for line in priced_lines if line.activity
    }
    reserved_tickets = [ticket for row in aggregate.reservations for ticket in row.tickets]
    return await build_detail(
        aggregate.context,
        SaleRow(
            aggregate.sale,
            new_sale.customer,
            new_sale.till_name,
            new_sale.member_name,
            receipt.number if receipt else None,
        ),
        BillingRows(
            list(ledger.bills.values()),
            ledger.lines,
            new_sale.labels,
            list(ledger.payments.values()),
        ),
        tickets=aggregate.issued_tickets + reserved_tickets,
        reservations=[
            SaleReservation.from_record(
                row.reservation,
                business_date=row.slot.business_date,
                activity_name=activity_names[row.slot.activity_id],
            )
            for row in aggregate.reservations
        ],
        # `move_stock` refreshed these same objects, so their `stock_qty` is current.
        products={line.product for line in priced_lines if line.product},
    )
