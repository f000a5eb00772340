"""The widget's script, and the HTML pages that host it."""

import gzip
from collections.abc import Callable, Coroutine
from pathlib import Path
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse

from gatehouse.core import theme
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.core.localization import Localizer
from gatehouse.core.routing import TransactionalRoute
from gatehouse.core.schemas import Language
from gatehouse.core.signed_ids import build_public_url
from gatehouse.core.templates import render_template
from gatehouse.files.service import build_image_url
from gatehouse.online_booking.colors import build_theme
from gatehouse.online_booking.dependencies import (
    BookingAccess,
    LocationAccess,
    OrderAccess,
)
from gatehouse.online_booking.settings import get_widget_settings
from gatehouse.organizations.service import get_location, get_organization
from gatehouse.reservations.attachments import get_reservation_localizer

SCRIPT_PATH = Path(__file__).parent / "dist" / "widget.js"
# Most of these addresses are secrets, which must not reach a cache, an index or another site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def get_request_language(request: Request, default: Language = Language.ENGLISH) -> Language:
    """Return the first supported language of Accept-Language, which browsers list by preference."""
    codes = (tag.strip()[:2] for tag in request.headers.get("Accept-Language", "").split(","))
    return next((Language(code) for code in codes if code in list(Language)), default)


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
async def show_widget_page(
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
