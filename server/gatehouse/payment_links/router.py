from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import MemberContext, require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.payment_links import links, provider, refunds
from gatehouse.payment_links.models import PaymentLink
from gatehouse.payment_links.schemas import (
    LinkRefund,
    LinkRefundCompletion,
    LinkRefundQuery,
    PaymentLinkAvailability,
    PaymentLinkCreate,
    PaymentLinkMail,
    PaymentLinkQuery,
    PaymentLinkResponse,
    PaymentProviderResponse,
    PaymentProviderUpdate,
)

router = create_router("online_booking")

ProviderContext = Annotated[Context, require_permission(Permission.PAYMENT_PROVIDER_MANAGE)]
CashierContext = Annotated[Context, require_permission(Permission.PAYMENT_TAKE)]
RefundContext = Annotated[Context, require_permission(Permission.PAYMENT_REFUND)]


@router.get("/payment-provider")
async def get_payment_provider(context: ProviderContext) -> PaymentProviderResponse:
    return await provider.describe_provider(context)


@router.put("/payment-provider")
async def update_payment_provider(
    body: PaymentProviderUpdate, context: ProviderContext
) -> PaymentProviderResponse:
    return await provider.update_provider(context, body)


@router.get("/payment-provider/availability")
async def get_payment_link_availability(context: MemberContext) -> PaymentLinkAvailability:
    return PaymentLinkAvailability(is_available=await provider.has_enabled_provider(context))


@router.post("/payments/link", status_code=201)
async def create_payment_link(
    body: PaymentLinkCreate, context: CashierContext
) -> PaymentLinkResponse:
    """Replaces the target's unpaid link, if it has one."""
    return links.describe_link(context, await links.create_link(context, body))


@router.get("/payment-links")
async def list_payment_links(
    query: Annotated[PaymentLinkQuery, Query()], context: CashierContext
) -> Page[PaymentLinkResponse]:
    """The target's pending or expired link; there is at most one."""
    return Page(items=await links.list_unpaid_links(context, query.target_id))


@router.get("/payment-links/{link_id}")
async def get_payment_link(link_id: UUID, context: CashierContext) -> PaymentLinkResponse:
    return links.describe_link(context, await context.get_record(PaymentLink, link_id))


@router.post("/payment-links/{link_id}/cancel")
async def cancel_payment_link(link_id: UUID, context: CashierContext) -> PaymentLinkResponse:
    return links.describe_link(context, await links.cancel_link(context, link_id))


@router.post("/payment-links/{link_id}/email", status_code=202)
async def email_payment_link(
    link_id: UUID, body: PaymentLinkMail, context: CashierContext
) -> PaymentLinkResponse:
    link = await links.schedule_link_mail(context, link_id, body.email)
    return links.describe_link(context, link)


@router.get("/link-refunds")
async def list_link_refunds(
    query: Annotated[LinkRefundQuery, Query()], context: RefundContext
) -> Page[LinkRefund]:
    """What is still to be refunded at the provider, oldest first."""
    return Page(items=await refunds.list_refunds(context, query.location_id))


@router.post("/link-refunds/{payment_id}/complete", status_code=204)
async def complete_link_refund(
    payment_id: UUID, body: LinkRefundCompletion, context: RefundContext
) -> None:
    await refunds.complete_refund(context, payment_id, body.amount_cents)
