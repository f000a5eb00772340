from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.billing.models import PaymentTargetType
from gatehouse.billing.queries import describe_payments
from gatehouse.billing.schemas import PaymentResponse
from gatehouse.checkout import overpayments, refunds, service
from gatehouse.checkout.schemas import (
    Overpayment,
    OverpaymentQuery,
    PaymentCorrect,
    PaymentCreate,
    PaymentResolve,
    PaymentTargetResponse,
    RefundCreate,
    RefundPreview,
    RefundPreviewRequest,
    RefundResponse,
)
from gatehouse.checkout.target_types import get_target_detail
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router

router = create_router("payments")

ViewerContext = Annotated[
    Context, require_permission(Permission.AMOUNT_VIEW, Permission.PAYMENT_TAKE)
]
CashierContext = Annotated[Context, require_permission(Permission.PAYMENT_TAKE)]
RefunderContext = Annotated[Context, require_permission(Permission.PAYMENT_REFUND)]


@router.get("/payment-targets/{target_type}/{target_id}")
async def get_payment_target(
    target_type: PaymentTargetType, target_id: UUID, context: ViewerContext
) -> PaymentTargetResponse:
    return await get_target_detail(context, target_type, target_id)


@router.post("/payments", status_code=201)
async def create_payment(body: PaymentCreate, context: CashierContext) -> PaymentResponse:
    """A `card` or `terminal` payment stays pending until it is resolved."""
    return describe_payments([await service.take_payment(context, body)])[0]


@router.post("/payments/{payment_id}/resolve")
async def resolve_payment(
    payment_id: UUID, body: PaymentResolve, context: CashierContext
) -> PaymentResponse:
    """Records the card reader's answer. Repeating the same answer changes nothing."""
    return describe_payments([await service.resolve_payment(context, payment_id, body)])[0]


@router.post("/payments/{payment_id}/correct", status_code=201)
async def correct_payment(
    payment_id: UUID, body: PaymentCorrect, context: RefunderContext
) -> PaymentResponse:
    """Reverses what is left of the payment, and returns its replacement."""
    return describe_payments([await service.correct_payment(context, payment_id, body)])[0]


@router.post("/refunds/preview")
async def preview_refund(body: RefundPreviewRequest, context: ViewerContext) -> RefundPreview:
    """Says what `POST /refunds` would give back on each tender, and writes nothing."""
    return await refunds.preview_refund(context, body)


@router.post("/refunds", status_code=201)
async def create_refund(body: RefundCreate, context: RefunderContext) -> RefundResponse:
    return await refunds.create_refund(context, body)


@router.get("/overpayments")
async def list_overpayments(
    query: Annotated[OverpaymentQuery, Query()], context: RefunderContext
) -> Page[Overpayment]:
    """What was received and is no longer owed, oldest first. `POST /refunds` gives it back."""
    return Page(items=await overpayments.list_overpayments(context, query.location_id))
