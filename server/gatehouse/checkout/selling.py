"""Opens and cancels sales at a till."""

from uuid import UUID

from sqlalchemy import or_

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.billing.models import ReceiptKind
from gatehouse.billing.queries import build_receipt_lines
from gatehouse.billing.refunds import reverse_payment
from gatehouse.billing.tenders import add_tender, check_no_pending_payment
from gatehouse.checkout.adjustments import complete_adjustment
from gatehouse.checkout.targets import SaleTarget
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer
from gatehouse.gift_cards.codes import match_gift_card_code
from gatehouse.gift_cards.models import GiftCard
from gatehouse.gift_cards.service import lock_gift_cards
from gatehouse.journal.models import JournalEntryKind
from gatehouse.journal.service import append_journal_entry
from gatehouse.organizations.service import check_location_active, get_location
from gatehouse.pricing.errors import check_expected_total
from gatehouse.reservations.booking import check_party_size, reserve_capacity
from gatehouse.reservations.resources import lock_resources
from gatehouse.sales.building import build_sale
from gatehouse.sales.models import SaleStatus
from gatehouse.sales.new_sale import describe_new_sale, prepare_new_sale
from gatehouse.sales.pricing import price_basket
from gatehouse.sales.promo_uses import claim_promo_code
from gatehouse.sales.schemas import SaleCancel, SaleCreate, SaleDetail
from gatehouse.tills.cash_sessions import (
    lock_open_cash_session,
    lock_payment_cash_session,
    select_open_cash_sessions,
)
from gatehouse.tills.models import CashSession


def check_sale_permissions(context: Context, request: SaleCreate) -> None:
    if request.discount or any(line.discount for line in request.lines):
        context.actor.check_permission(Permission.SALE_DISCOUNT)
    if request.payments:
        context.actor.check_permission(Permission.PAYMENT_TAKE)


async def create_sale(context: Context, request: SaleCreate) -> SaleDetail:
    """Reads come first, because other sales wait from the first product or slot lock on."""
    check_sale_permissions(context, request)
    cash_session = await lock_open_cash_session(context, request.till_id)
    location = await get_location(context, cash_session.location_id)
    check_location_active(location)
    customer = None
    if request.customer_id:
        customer = await context.get_record(Customer, request.customer_id)
    promo_code = await claim_promo_code(context, location, request.promo_code)
    priced_lines = await price_basket(context, location, request, promo_code)
    # Without autoflush, each row is inserted once, after the tenders have changed it.
    with context.db_session.no_autoflush:
        aggregate = await build_sale(
            context,
            location,
            priced_lines,
            till_id=request.till_id,
            customer_id=request.customer_id,
        )
        new_sale = await prepare_new_sale(aggregate, priced_lines, customer)
    sale = aggregate.sale
    check_expected_total(request.expected_total_cents, sale.total_cents)
    if manual_cents := sale.discount_cents - sum(line.promo_cents for line in priced_lines):
        record_audit_entry(
            context,
            AuditAction.SALE_DISCOUNTED,
            sale.id,
            location.id,
            discount_cents=manual_cents,
        )

    codes = [row.gift_card_code for row in request.payments if row.gift_card_code]
    if len(codes) > 1:
        await lock_gift_cards(context, or_(*map(match_gift_card_code, codes)))
    target = SaleTarget.from_aggregate(aggregate)
    batch = target.create_batch(cash_session)
    batch.receipt_lines = build_receipt_lines(aggregate.ledger.lines, new_sale.labels)
    for tender in request.payments:
        await target.settle(await add_tender(batch, tender))
    await aggregate.update_status()
    if sale.status is SaleStatus.PAID:
        # A sale with nothing to pay has no tender, and still gets a receipt.
        sale.receipt_id = batch.reserve_receipt_id()
    if len(aggregate.reservations) > 1:
        await lock_resources(aggregate.reservations)
    for reservation in aggregate.reservations:
        check_party_size(reservation, override_capacity=request.override_capacity)
        await reserve_capacity(
            reservation,
            reservation.reservation.participant_count,
            override_capacity=request.override_capacity,
        )
    receipt = await batch.close()
    return await describe_new_sale(new_sale, receipt)


async def cancel_sale(context: Context, sale_id: UUID, request: SaleCancel) -> None:
    """Reverse every payment on its own tender, and release the capacity."""
    target = await SaleTarget.load(context, sale_id, lock=True)
    aggregate, ledger = target.aggregate, target.ledger
    sale = aggregate.sale
    aggregate.check_open()
    check_no_pending_payment(ledger)
    paid_cents = ledger.paid_cents
    till_id = request.till_id or sale.till_id
    if paid_cents:
        cash_session = await lock_payment_cash_session(context, sale.location_id, till_id)
    else:
        # No money moves, so the sale can be cancelled even after its till has closed.
        cash_session = await context.db_session.scalar(
            select_open_cash_sessions(context)
            .where(CashSession.till_id == sale.till_id)
            .with_for_update(read=True)
        )
    batch = target.create_reversal_batch(cash_session, ReceiptKind.CANCELLATION)
    payments = list(ledger.payments.values())
    if gift_card_ids := [payment.gift_card_id for payment in payments if payment.gift_card_id]:
        await lock_gift_cards(context, GiftCard.id.in_(gift_card_ids))
    for payment in payments:
        await reverse_payment(batch, payment)
    await aggregate.close(SaleStatus.CANCELLED)
    if paid_cents:
        record_audit_entry(
            context, AuditAction.SALE_CANCELLED, sale.id, sale.location_id, amount_cents=paid_cents
        )
    await complete_adjustment(ledger)
    await append_journal_entry(
        context,
        JournalEntryKind.SALE_VOIDED,
        location=ledger.location,
        cash_session=cash_session,
        subject_id=sale.id,
        amount_cents=sale.total_cents,
    )
    await batch.close()
