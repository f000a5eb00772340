"""Adds up payments by tender and day, and their allocations by category and VAT rate."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, func, select

from gatehouse.billing.models import (
    IS_COLLECTED_PAYMENT,
    REVENUE_CATEGORIES,
    Allocation,
    AllocationCategory,
    Payment,
    PaymentMethod,
    PaymentStatus,
)
from gatehouse.cash_reports.schemas import (
    AllocationTotal,
    BusinessDateTotal,
    DayQuery,
    Takings,
    TenderTotal,
    VatRateTotal,
)
from gatehouse.core.context import Context
from gatehouse.organizations.service import get_location


async def sum_allocations(
    context: Context, *conditions: ColumnElement[bool]
) -> list[AllocationTotal]:
    """`conditions` may refer to the allocation and to its payment."""
    result = await context.db_session.execute(
        select(
            Allocation.category,
            Allocation.vat_rate,
            func.sum(Allocation.amount_cents).label("amount_cents"),
            func.sum(Allocation.vat_cents).label("vat_cents"),
        )
        .join(Payment, Payment.id == Allocation.payment_id)
        .where(Allocation.organization_id == context.actor.organization_id, *conditions)
        .group_by(Allocation.category, Allocation.vat_rate)
    )
    return [AllocationTotal.from_record(row) for row in result]


def sum_by_vat_rate(allocations: Sequence[AllocationTotal]) -> list[VatRateTotal]:
    gross_cents: Counter[Decimal] = Counter()
    vat_cents: Counter[Decimal] = Counter()
    for row in allocations:
        if row.category in REVENUE_CATEGORIES and row.vat_rate is not None:
            gross_cents[row.vat_rate] += row.amount_cents
            vat_cents[row.vat_rate] += row.vat_cents
    return [
        VatRateTotal(
            vat_rate=rate,
            gross_cents=gross_cents[rate],
            vat_cents=vat_cents[rate],
            net_cents=gross_cents[rate] - vat_cents[rate],
        )
        for rate in sorted(gross_cents)
        if gross_cents[rate] or vat_cents[rate]
    ]


async def compute_takings(
    context: Context, payment_condition: ColumnElement[bool], allocations: Sequence[AllocationTotal]
) -> Takings:
    result = await context.db_session.execute(
        select(
            Payment.method,
            Payment.business_date,
            func.count().filter(Payment.amount_cents > 0),
            func.sum(func.greatest(-Payment.amount_cents, 0)),
            func.sum(Payment.amount_cents),
        )
        .where(
            Payment.organization_id == context.actor.organization_id,
            Payment.status == PaymentStatus.SUCCEEDED,
            payment_condition,
        )
        .group_by(Payment.method, Payment.business_date)
    )
    tenders: dict[PaymentMethod, TenderTotal] = {}
    cents_by_date: Counter[date] = Counter()
    for method, business_date, payment_count, refunded_cents, total_cents in result:
        tender = tenders.setdefault(
            method, TenderTotal(method=method, payment_count=0, refunded_cents=0, total_cents=0)
        )
        tender.payment_count += payment_count
        tender.refunded_cents += int(refunded_cents)
        tender.total_cents += int(total_cents)
        cents_by_date[business_date] += int(total_cents)

    cents_by_category: Counter[AllocationCategory] = Counter()
    for row in allocations:
        cents_by_category[row.category] += row.amount_cents
    vat_rates = sum_by_vat_rate(allocations)
    return Takings(
        total_cents=cents_by_date.total(),
        revenue_cents=sum(cents_by_category[category] for category in REVENUE_CATEGORIES),
        gift_card_cents=cents_by_category[AllocationCategory.GIFT_CARD],
        overpayment_cents=cents_by_category[AllocationCategory.OVERPAYMENT],
        voucher_excess_cents=cents_by_category[AllocationCategory.VOUCHER_EXCESS],
        vat_cents=sum(row.vat_cents for row in vat_rates),
        tenders=[tenders[method] for method in PaymentMethod if method in tenders],
        vat_rates=vat_rates,
        days=[
            BusinessDateTotal(business_date=business_date, total_cents=total_cents)
            for business_date, total_cents in sorted(cents_by_date.items())
        ],
    )


async def compute_takings_without_till(context: Context, query: DayQuery) -> Takings:
    location = await get_location(context, query.location_id)
    has_no_till = Payment.cash_session_id.is_(None) & IS_COLLECTED_PAYMENT
    allocations = await sum_allocations(
        context,
        Allocation.location_id == location.id,
        Allocation.business_date == query.date,
        has_no_till,
    )
    is_on_date = (Payment.location_id == location.id) & (Payment.business_date == query.date)
    return await compute_takings(context, is_on_date & has_no_till, allocations)
