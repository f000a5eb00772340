"""Link money that must go back to the payer, which a manager does at the provider."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.orm import aliased

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.billing.models import (
    Allocation,
    AllocationCategory,
    Payment,
    PaymentKind,
    PaymentMethod,
    ReceiptKind,
)
from gatehouse.billing.refunds import record_negative_payment
from gatehouse.checkout.target_types import lock_target
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.customers.models import Customer
from gatehouse.organizations.service import get_location
from gatehouse.payment_links.errors import LinkRefundChangedError
from gatehouse.payment_links.models import CompletedLinkRefund, PaymentLink
from gatehouse.payment_links.schemas import LinkRefund, LinkRefundKind

IS_COMPLETED = exists().where(CompletedLinkRefund.payment_id == Payment.id)
CUSTOMER_NAME = (
    select(Customer.name)
    .join(PaymentLink, PaymentLink.customer_id == Customer.id)
    .where(PaymentLink.target_id == Payment.target_id)
    .limit(1)
    .correlate(Payment)
    .scalar_subquery()
)


def select_link_payments(context: Context, *columns: ColumnElement[Any]) -> Select[Any]:
    return (
        context.select_records(Payment)
        .add_columns(CUSTOMER_NAME, *columns)
        .where(Payment.method == PaymentMethod.LINK)
    )


def select_overpayments(context: Context, location_id: UUID) -> Select[Any]:
    """Each link payment with what is left of it on overpayment, after its refunds."""
    original_id = func.coalesce(Payment.original_payment_id, Payment.id)
    amounts = (
        select(original_id.label("payment_id"), func.sum(Allocation.amount_cents).label("cents"))
        .join(Allocation, Allocation.payment_id == Payment.id)
        .where(Allocation.location_id == location_id)
        .where(Allocation.category == AllocationCategory.OVERPAYMENT)
        .group_by(original_id)
        .subquery()
    )
    return (
        select_link_payments(context, amounts.c.cents, Payment.external_ref.label("reference"))
        .join(amounts, amounts.c.payment_id == Payment.id)
        .where(amounts.c.cents > 0)
    )


def select_recorded_refunds(context: Context, location_id: UUID) -> Select[Any]:
    original = aliased(Payment)
    return (
        select_link_payments(
            context, (-Payment.amount_cents).label("cents"), original.external_ref.label("ref")
        )
        .join(original, original.id == Payment.original_payment_id)
        .where(Payment.location_id == location_id, Payment.amount_cents < 0, ~IS_COMPLETED)
    )


async def list_refunds(context: Context, location_id: UUID) -> list[LinkRefund]:
    await get_location(context, location_id)
    statements = {
        LinkRefundKind.OVERPAYMENT: select_overpayments(context, location_id),
        LinkRefundKind.REFUND: select_recorded_refunds(context, location_id),
    }
    refunds = []
    for kind, statement in statements.items():
        for payment, name, amount_cents, reference in await context.db_session.execute(statement):
            refunds.append(
                LinkRefund.from_record(
                    payment,
                    kind=kind,
                    amount_cents=amount_cents,
                    external_ref=reference,
                    customer_name=name,
                )
            )
    return sorted(refunds, key=lambda refund: refund.created_at)


def check_outstanding_amount(amount_cents: int, outstanding_cents: int) -> None:
    if amount_cents != outstanding_cents:
        raise LinkRefundChangedError(amount_cents=amount_cents, outstanding_cents=outstanding_cents)


async def complete_refund(context: Context, payment_id: UUID, amount_cents: int) -> None:
    """Take an item off the list. For an overpayment, this also records the refund itself."""
    payment = await context.get_record(Payment, payment_id)
    if payment.method is not PaymentMethod.LINK:
        raise NotFoundError(entity=LinkRefund.__name__, id=payment_id)
    target = await lock_target(context, payment.target_type, payment.target_id)
    if payment.amount_cents < 0:
        is_completed = await context.db_session.scalar(
            select(exists().where(CompletedLinkRefund.payment_id == payment.id))
        )
        check_outstanding_amount(amount_cents, 0 if is_completed else -payment.amount_cents)
        refund = payment
    else:
        shares = [
            share
            for share in target.ledger.list_shares()
            if share.payment is payment and share.category is AllocationCategory.OVERPAYMENT
        ]
        check_outstanding_amount(amount_cents, sum(share.amount_cents for share in shares))
        batch = target.create_reversal_batch(None, ReceiptKind.REFUND)
        refund = await record_negative_payment(
            batch, shares, PaymentKind.REFUND, payment.method, None
        )
        await batch.close()
    location_id = payment.location_id
    context.add_record(
        CompletedLinkRefund(
            location_id=location_id,
            payment_id=refund.id,
            member_id=context.actor.member_id,
            created_at=context.now,
        )
    )
    record_audit_entry(
        context,
        AuditAction.PAYMENT_LINK_REFUNDED,
        payment.target_id,
        location_id,
        amount_cents=amount_cents,
    )
    context.publish_change(Entity.PAYMENT, refund.id, location_id)
