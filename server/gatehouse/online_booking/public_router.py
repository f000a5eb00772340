"""The routes of the widget. None takes a bearer token or a cookie."""

import asyncio
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import Query, Request, Response

from gatehouse.core.errors import NotFoundError
from gatehouse.core.pagination import Page
from gatehouse.core.routing import QueuedRoute, create_router
from gatehouse.core.schemas import LocalDate
from gatehouse.gift_cards.models import GiftCard
from gatehouse.mail.service import Attachment
from gatehouse.online_booking import availability, booking, gift_card_orders, payments
from gatehouse.online_booking.dependencies import (
    BookingAccess,
    LocationAccess,
    OrderAccess,
    admit_request,
)
from gatehouse.online_booking.public_schemas import (
    BookingCreate,
    GiftCardOrderCreate,
    GiftCardRedemption,
    PublicBooking,
    PublicDay,
    PublicGiftCardOrder,
    PublicLocation,
    PublicPriceQuote,
    PublicPromoQuote,
    PublicSlot,
)
from gatehouse.online_booking.qr_code import render_qr_code_svg
from gatehouse.online_booking.queries import describe_booking
from gatehouse.online_booking.quotes import quote_public_booking, quote_public_promo_code
from gatehouse.payment_links.schemas import PublicPayment
from gatehouse.promotions.schemas import PromoQuoteRequest
from gatehouse.reservations import attachments
from gatehouse.reservations.errors import ReservationStatusError
from gatehouse.reservations.mail import STATUSES_WITHOUT_TICKETS
from gatehouse.reservations.schemas import PriceQuoteRequest
from gatehouse.tickets.models import Ticket

router = create_router("public")
purchase_router = create_router("public", QueuedRoute)


def create_download_response(file: Attachment) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{quote(file.filename)}"',
        "Cache-Control": "no-store",
    }
    return Response(file.content, media_type=file.media_type, headers=headers)


async def get_confirmed_view(access: BookingAccess) -> attachments.CustomerView:
    if access.record.status in STATUSES_WITHOUT_TICKETS:
        raise ReservationStatusError(status=access.record.status)
    return await attachments.get_customer_view(access.context, access.record)


@router.get("/public/locations/{location_id}")
async def get_public_location(access: LocationAccess) -> PublicLocation:
    return await availability.describe_location(access.context, access.record.id)


@router.get("/public/locations/{location_id}/activities/{activity_id}/days")
async def list_public_days(
    access: LocationAccess,
    activity_id: UUID,
    month: Annotated[LocalDate, Query(description="Any date of the month.")],
) -> Page[PublicDay]:
    """The days of one month that have slots."""
    days = await availability.list_days(access.context, access.record.id, activity_id, month)
    return Page(items=days)


@router.get("/public/locations/{location_id}/activities/{activity_id}/slots")
async def list_public_slots(
    access: LocationAccess, activity_id: UUID, date: Annotated[LocalDate, Query()]
) -> Page[PublicSlot]:
    slots = await availability.list_slots(access.context, access.record.id, activity_id, date)
    return Page(items=slots)


@router.post("/public/locations/{location_id}/price-quotes")
async def create_public_price_quote(
    access: LocationAccess, body: PriceQuoteRequest
) -> PublicPriceQuote:
    """Prices a booking, and writes nothing."""
    return await quote_public_booking(access.context, access.record.id, body)


@purchase_router.post("/public/locations/{location_id}/bookings", status_code=201)
async def create_public_booking(
    request: Request, access: LocationAccess, body: BookingCreate
) -> PublicBooking:
    """Holds the places for 30 minutes, or confirms at once when nothing is paid online."""
    client = await admit_request(request, access.context, access.record.id)
    return await booking.create_booking(access.context, access.record.id, body, client)


@purchase_router.post("/public/locations/{location_id}/promo-quotes")
async def create_public_promo_quote(
    request: Request, access: LocationAccess, body: PromoQuoteRequest
) -> PublicPromoQuote:
    """Applies a code as a booking would. Refused codes count towards the rate limit too."""
    await admit_request(request, access.context, access.record.id)
    return await quote_public_promo_code(access.context, access.record, body)


@router.get("/public/bookings/{token}")
async def get_public_booking(access: BookingAccess) -> PublicBooking:
    return await describe_booking(access.context, access.record.id)


@router.post("/public/bookings/{token}/gift-card")
async def redeem_public_gift_card(
    request: Request, access: BookingAccess, body: GiftCardRedemption
) -> PublicBooking:
    await admit_request(request, access.context, access.record.location_id)
    await payments.redeem_gift_card(access.context, access.record, body.code)
    return await describe_booking(access.context, access.record.id)


@router.post("/public/bookings/{token}/release")
async def release_public_hold(access: BookingAccess) -> PublicBooking:
    await payments.abandon_hold(access.context, access.record.id)
    return await describe_booking(access.context, access.record.id)


@router.post("/public/bookings/{token}/payment-link", status_code=201)
async def create_public_payment_link(request: Request, access: BookingAccess) -> PublicPayment:
    await admit_request(request, access.context, access.record.location_id)
    return await payments.create_balance_link(access.context, access.record.id)


@router.get("/public/bookings/{token}/tickets.pdf", response_class=Response)
async def download_public_tickets(request: Request, access: BookingAccess) -> Response:
    await admit_request(request, access.context, access.record.location_id)
    view = await get_confirmed_view(access)
    return create_download_response(await attachments.render_tickets_file(view))


@router.get("/public/bookings/{token}/calendar.ics", response_class=Response)
async def download_public_calendar(access: BookingAccess) -> Response:
    view = await get_confirmed_view(access)
    return create_download_response(attachments.render_calendar_file(access.context, view))


@router.get("/public/bookings/{token}/tickets/{ticket_id}/qr-code.svg", response_class=Response)
async def get_public_qr_code(access: BookingAccess, ticket_id: UUID) -> Response:
    ticket = await access.context.get_record(Ticket, ticket_id)
    if ticket.reservation_id != access.record.id:
        raise NotFoundError(entity=Ticket.__name__, id=ticket_id)
    return Response(
        await asyncio.to_thread(render_qr_code_svg, ticket.code),
        media_type="image/svg+xml",
        headers={"Cache-Control": "private, max-age=86400"},
    )


@purchase_router.post("/public/locations/{location_id}/gift-card-orders", status_code=201)
async def create_gift_card_order(
    request: Request, access: LocationAccess, body: GiftCardOrderCreate
) -> PublicGiftCardOrder:
    await admit_request(request, access.context, access.record.id)
    order = await gift_card_orders.create_order(access.context, access.record.id, body)
    return await gift_card_orders.describe_order(access.context, order)


@router.get("/public/gift-card-orders/{token}")
async def get_gift_card_order(access: OrderAccess) -> PublicGiftCardOrder:
    return await gift_card_orders.describe_order(access.context, access.record)


@router.get("/public/gift-card-orders/{token}/gift-card.pdf", response_class=Response)
async def download_gift_card(request: Request, access: OrderAccess) -> Response:
    context, order = access.context, access.record
    await admit_request(request, context, order.location_id)
    gift_card = await gift_card_orders.find_gift_card(context, order)
    if gift_card is None:
        raise NotFoundError(entity=GiftCard.__name__, id=order.id)
    card = await gift_card_orders.build_printed_card(context, order, gift_card)
    return create_download_response(await gift_card_orders.render_gift_card_file(order, card))
