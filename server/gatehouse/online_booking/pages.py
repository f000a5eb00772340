"""The HTML pages that visitors open, and the widget's script."""

import gzip
from collections.abc import Callable, Coroutine
from enum import StrEnum
from pathlib import Path
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, RedirectResponse

from gatehouse.billing.models import PaymentTargetType
from gatehouse.checkout.target_types import load_target
from gatehouse.core import theme
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.core.localization import Localizer
from gatehouse.core.routing import RequestTransaction, TransactionalRoute
from gatehouse.core.schemas import Language
from gatehouse.core.signed_ids import build_public_url, sign_id
from gatehouse.core.templates import render_template
from gatehouse.files.service import build_image_url
from gatehouse.online_booking import links, provider
from gatehouse.online_booking.colors import build_theme
from gatehouse.online_booking.dependencies import (
    BookingAccess,
    LocationAccess,
    OrderAccess,
    get_link_access,
)
from gatehouse.online_booking.gift_card_orders import ORDER_TOKEN_PURPOSE, find_order
from gatehouse.online_booking.models import PaymentLink, PaymentLinkStatus
from gatehouse.online_booking.settings import get_widget_settings
from gatehouse.organizations.service import get_location, get_organization
from gatehouse.reservations.attachments import get_reservation_localizer
from gatehouse.reservations.private_page import build_booking_url

SCRIPT_PATH = Path(__file__).parent / "dist" / "widget.js"
REFRESH_SECONDS = 3
# Most of these addresses are secrets, which must not reach a cache, an index or another site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


class PayPageState(StrEnum):
    """Each value is the prefix of the page's texts in messages.toml."""

    READY = "ready"
    WAITING = "waiting"
    FAILED = "failed"
    PAID = "paid"
    EXPIRED = "expired"
    UNAVAILABLE = "unavailable"


def get_request_language(request: Request, default: Language = Language.ENGLISH) -> Language:
    """Return the first supported language of Accept-Language, which browsers list by preference."""
    codes = (tag.strip()[:2] for tag in request.headers.get("Accept-Language", "").split(","))
    return next((Language(code) for code in codes if code in list(Language)), default)


def get_payer_language(request: Request, link: PaymentLink) -> Language:
    """Anyone may open a staff member's link; a visitor's link has the language that they chose."""
    return get_request_language(request, link.language) if link.member_id else link.language


class PageRoute(TransactionalRoute):
    """Answers an unknown address with a page rather than with problem details."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (NotFoundError, RequestValidationError):
                content = render_template(
                    "online_booking/templates/not_found_page.html",
                    Localizer(get_request_language(request)),
                    colors=build_theme(theme.PRIMARY, theme.BRAND),
                    location=None,
                    is_private=True,
                )
                return HTMLResponse(content, 404, PAGE_HEADERS)

        return handle_page_request


router = APIRouter(route_class=PageRoute, include_in_schema=False)


async def render_page(
    context: Context,
    location_id: UUID,
    language: Language,
    name: str,
    *,
    is_private: bool = True,
    **variables: object,
) -> HTMLResponse:
    settings = await get_widget_settings(context, location_id)
    organization = await get_organization(context)
    content = render_template(
        f"online_booking/templates/{name}.html",
        Localizer(language),
        colors=build_theme(settings.primary_color, settings.accent_color),
        location=await get_location(context, location_id),
        logo_url=build_image_url(context.settings, organization.logo_file_id),
        script_url=build_public_url(context.settings, "/widget.js"),
        is_private=is_private,
        **variables,
    )
    return HTMLResponse(content, headers=PAGE_HEADERS)


@router.get("/widget.js")
def get_widget_script(request: Request) -> Response:
    """Synchronous, so that reading and compressing the file run off the event loop."""
    if not SCRIPT_PATH.exists():
        return Response("widget.js is missing: run `npm run build:widget`", 503)
    content = SCRIPT_PATH.read_bytes()
    headers = {"Cache-Control": "public, max-age=300", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        content = gzip.compress(content)
        headers["Content-Encoding"] = "gzip"
    return Response(content, media_type="text/javascript", headers=headers)


@router.get("/book/{location_id}")
async def show_shop(
    request: Request, access: LocationAccess, language: Language | None = None
) -> HTMLResponse:
    return await render_page(
        access.context,
        access.record.id,
        language or get_request_language(request),
        "widget_page",
        is_private=False,
        attributes={},
    )


@router.get("/booking/{token}")
async def show_booking(token: str, access: BookingAccess) -> HTMLResponse:
    context, reservation = access.context, access.record
    language = (await get_reservation_localizer(context, reservation)).language
    attributes = {"data-booking": token}
    return await render_page(
        context, reservation.location_id, language, "widget_page", attributes=attributes
    )


@router.get("/gift-card/{token}")
async def show_gift_card_order(token: str, access: OrderAccess) -> HTMLResponse:
    order = access.record
    attributes = {"data-gift-card-order": token}
    return await render_page(
        access.context, order.location_id, order.language, "widget_page", attributes=attributes
    )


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
    token = sign_id(context.settings, ORDER_TOKEN_PURPOSE, order.id)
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
