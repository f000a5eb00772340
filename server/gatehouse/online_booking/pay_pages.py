"""The page of a payment link, and its redirect to the provider."""

from enum import StrEnum

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from gatehouse.billing.models import PaymentTargetType
from gatehouse.checkout.target_types import load_target
from gatehouse.core.context import Context
from gatehouse.core.routing import RequestTransaction
from gatehouse.core.schemas import Language
from gatehouse.core.signed_ids import build_public_url
from gatehouse.online_booking.dependencies import (
    get_link_access,
)
from gatehouse.online_booking.gift_card_orders import create_order_token, find_order
from gatehouse.online_booking.pages import (
    PAGE_HEADERS,
    PageRoute,
    get_request_language,
    render_page,
)
from gatehouse.organizations.service import get_location
from gatehouse.payment_links import links, provider
from gatehouse.payment_links.models import PaymentLink, PaymentLinkStatus
from gatehouse.reservations.private_page import build_booking_url

REFRESH_SECONDS = 3

router = APIRouter(route_class=PageRoute, include_in_schema=False)


class PayPageState(StrEnum):
    """Each value is the prefix of the page's texts in messages.toml."""

    READY = "ready"
    WAITING = "waiting"
    FAILED = "failed"
    PAID = "paid"
    EXPIRED = "expired"
    UNAVAILABLE = "unavailable"


def get_payer_language(request: Request, link: PaymentLink) -> Language:
    """Anyone may open a staff member's link; a visitor's link has the language that they chose."""
    return get_request_language(request, link.language) if link.member_id else link.language


async def can_pay_link(context: Context, link: PaymentLink) -> bool:
    """False once the target was paid or cancelled in another way, so nobody pays twice."""
    if links.get_link_status(link, context.now) is not PaymentLinkStatus.PENDING:
        return False
    target = await load_target(context, link.target_type, link.target_id, lock=False)
    return (
        target.get_payment_refusal() is None
        and links.get_payable_amount(target) >= link.amount_cents
        and await provider.has_enabled_provider(context)
    )


async def get_page_state(context: Context, link: PaymentLink, has_returned: bool) -> PayPageState:
    status = links.get_link_status(link, context.now)
    if status is PaymentLinkStatus.PAID:
        return PayPageState.PAID
    if status is PaymentLinkStatus.EXPIRED:
        return PayPageState.EXPIRED
    if not await can_pay_link(context, link):
        return PayPageState.UNAVAILABLE
    if link.has_failed:
        return PayPageState.FAILED
    return PayPageState.WAITING if has_returned else PayPageState.READY


async def find_purchase_url(context: Context, link: PaymentLink) -> str | None:
    """A staff member's link may have been passed on, so it never leads to the tickets."""
    if link.member_id is not None:
        return None
    if link.target_type is PaymentTargetType.RESERVATION:
        return build_booking_url(context.settings, link.target_id)
    order = await find_order(context, link.target_id)
    if order is None:
        return None
    token = create_order_token(context.settings, order.id)
    return build_public_url(context.settings, f"/gift-card/{token}")


@router.get("/pay/{token}")
async def show_pay_page(
    token: str, request: Request, transaction: RequestTransaction, returned: bool = False
) -> Response:
    """`returned` only selects the waiting text: the browser's return proves nothing."""
    access = await get_link_access(token, transaction)
    context, link = access.context, access.record
    state = await get_page_state(context, link, returned)
    if state is PayPageState.PAID and (purchase_url := await find_purchase_url(context, link)):
        return RedirectResponse(purchase_url, 303, PAGE_HEADERS)
    response = await render_page(
        context,
        link.location_id,
        get_payer_language(request, link),
        "pay_page",
        state=state,
        link=link,
        checkout_url=links.describe_visitor_payment(context, link).checkout_url,
    )
    if state is PayPageState.WAITING:
        response.headers["Refresh"] = str(REFRESH_SECONDS)
    return response


@router.get("/pay/{token}/checkout")
async def redirect_to_provider(
    token: str, request: Request, transaction: RequestTransaction
) -> RedirectResponse:
    access = await get_link_access(token, transaction)
    context, link = access.context, access.record
    pay_url = links.build_pay_url(context.settings, link)
    if not await can_pay_link(context, link):
        return RedirectResponse(pay_url, 303, PAGE_HEADERS)
    if link.has_failed:
        link.has_failed = False
        links.publish_link_change(context, link)
    data = {
        "linkId": link.id,
        "organizationId": link.organization_id,
        "amountCents": link.amount_cents,
        "currency": "EUR",
        "description": (await get_location(context, link.location_id)).name,
        "language": get_payer_language(request, link),
        "expiresAt": link.expires_at.isoformat(),
        "returnUrl": f"{pay_url}?returned=true",
        "cancelUrl": pay_url,
        "webhookUrl": provider.build_webhook_url(context),
    }
    record = await provider.get_enabled_provider(context)
    checkout_url = provider.sign_checkout_url(context.settings, record, data)
    return RedirectResponse(checkout_url, 303, PAGE_HEADERS)
