"""Lists the money that the venue holds and no line owes, whatever its tender."""

from uuid import UUID

from sqlalchemy import BigInteger, case, func, literal, select

from gatehouse.billing.models import Allocation, AllocationCategory, Payment, PaymentTargetType
from gatehouse.checkout.schemas import Overpayment
from gatehouse.core.context import Context
from gatehouse.customers.models import Customer
from gatehouse.documents.models import Document
from gatehouse.organizations.service import get_location
from gatehouse.reservations.models import Reservation
from gatehouse.sales.models import Sale


async def list_overpayments(context: Context, location_id: UUID) -> list[Overpayment]:
    """One row per bill, under its reservation, or else the target of its latest payment."""
    await get_location(context, location_id)
    amount_cents = func.sum(Allocation.amount_cents).cast(BigInteger)
    bills = (
        select(Allocation.bill_id, amount_cents.label("amount_cents"))
        .add_columns(func.max(Allocation.business_date).label("business_date"))
        .where(Allocation.location_id == location_id)
        .where(Allocation.category == AllocationCategory.OVERPAYMENT)
        .group_by(Allocation.bill_id)
        .having(amount_cents > 0)
        .subquery()
    )
    latest_payment_id = (
        select(Allocation.payment_id)
        .where(Allocation.bill_id == bills.c.bill_id)
        .order_by(Allocation.payment_id.desc())
        .limit(1)
        .scalar_subquery()
    )
    target_type = case(
        (Reservation.id.is_(None), Payment.target_type),
        else_=literal(PaymentTargetType.RESERVATION, Payment.target_type.type),
    )
    customer_id = func.coalesce(Reservation.customer_id, Sale.customer_id, Document.customer_id)
    rows = await context.db_session.execute(
        select(
            bills,
            target_type.label("target_type"),
            func.coalesce(Reservation.id, Payment.target_id).label("target_id"),
            func.coalesce(Reservation.ref, Document.number).label("reference"),
            Customer.name.label("customer_name"),
        )
        .select_from(bills)
        .join(Payment, Payment.id == latest_payment_id)
        .outerjoin(Reservation, Reservation.bill_id == bills.c.bill_id)
        .outerjoin(Sale, Sale.id == Payment.target_id)
        .outerjoin(Document, Document.id == Payment.target_id)
        .outerjoin(Customer, Customer.id == customer_id)
        .order_by(bills.c.business_date, bills.c.bill_id)
    )
    return [Overpayment.from_record(row, id=row.bill_id) for row in rows]
