"""Payments of sales, reservations and invoices, from memory. Every tender succeeds at once."""

from uuid import UUID

from fastapi import APIRouter

from gatehouse.billing.models import PaymentTargetType
from gatehouse.billing.schemas import PaymentResponse
from gatehouse.checkout.schemas import PaymentCreate, PaymentTargetResponse
from gatehouse.core.clock import get_current_time, to_business_date
from gatehouse.core.database import generate_id
from gatehouse.documents.models import DocumentStatus
from gatehouse.documents.schemas import DocumentDetail
from gatehouse.inventory.models import MovementKind
from gatehouse.reservations.schemas import ReservationDetail
from gatehouse.sales.models import SaleStatus
from gatehouse.sales.schemas import SaleDetail
from gatehouse_dev.fake_api.inventory import add_movement
from gatehouse_dev.fake_api.store import TIMEZONE, FakeStore, Store

router = APIRouter()


def find_target(store: Store, target_id: UUID) -> SaleDetail | DocumentDetail | ReservationDetail:
    return (
        store.sales.get(target_id)
        or store.documents.get(target_id)
        or store.reservations[target_id]
    )


def settle_sale(store: Store, sale: SaleDetail) -> None:
    if sale.status is SaleStatus.OPEN and sale.balance_cents <= 0:
        sale.status = SaleStatus.PAID
        for line in sale.lines:
            if line.product_id:
                add_movement(store, line.product_id, MovementKind.SALE, -line.qty)


@router.get("/payment-targets/{target_type}/{target_id}")
async def get_payment_target(
    target_type: PaymentTargetType, target_id: UUID, store: FakeStore
) -> PaymentTargetResponse:
    target = find_target(store, target_id)
    return PaymentTargetResponse.from_record(
        target,
        target_type=target_type,
        target_id=target_id,
        is_payable=True,
        is_paid=(target.balance_cents or 0) <= 0,
        pending_cents=0,
        payable_cents=target.balance_cents,
        voucher_payable_cents=target.balance_cents,
        gift_card_payable_cents=target.balance_cents,
        overpayment_cents=0,
        refundable_cents=0,
        lines=[],
        vat=[],
        receipt_id=None,
        reservation_ids=[],
    )


@router.post("/payments", status_code=201)
async def create_payment(body: PaymentCreate, store: FakeStore) -> PaymentResponse:
    now = get_current_time()
    payment = PaymentResponse.from_record(
        body,
        id=generate_id(),
        status="succeeded",
        kind="payment",
        excess_cents=0,
        refunded_cents=0,
        original_payment_id=None,
        reason=None,
        gift_card_id=None,
        receipt_id=None,
        business_date=to_business_date(now, TIMEZONE),
        change_cents=(body.tendered_cents or body.amount_cents) - body.amount_cents,
        member_id=store.member.id,
        created_at=now,
    )
    target = find_target(store, body.target_id)
    target.payments.append(payment)
    target.paid_cents = sum(item.amount_cents for item in target.payments)
    target.balance_cents = (target.total_cents or 0) - target.paid_cents
    if isinstance(target, SaleDetail):
        settle_sale(store, target)
    elif isinstance(target, DocumentDetail):
        target.status = (
            DocumentStatus.PARTIALLY_PAID if target.balance_cents > 0 else DocumentStatus.PAID
        )
    return payment
