from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.pricing.schemas import ChangeQuote, PriceQuote
from gatehouse.reservations import check_in, editing, mail, queries, quotes, scanning
from gatehouse.reservations.schemas import (
    ChangeQuoteRequest,
    CheckInUndo,
    PriceQuoteRequest,
    ReservationDetail,
    ReservationNoShow,
    ReservationQuery,
    ReservationSummary,
    ScanRequest,
    ScanResponse,
    TicketsResend,
    sum_quantities,
)
from gatehouse.scheduling.models import Slot

router = create_router("reservations")

ViewerContext = Annotated[Context, require_permission(Permission.RESERVATION_VIEW)]
EditorContext = Annotated[Context, require_permission(Permission.RESERVATION_EDIT)]
ScannerContext = Annotated[Context, require_permission(Permission.TICKET_SCAN)]


@router.get("/reservations")
async def list_reservations(
    query: Annotated[ReservationQuery, Query()], context: ViewerContext
) -> Page[ReservationSummary]:
    """Today's and later reservations, soonest first, then earlier ones, latest first."""
    return await queries.list_reservations(context, query)


@router.post("/price-quotes")
async def create_price_quote(
    body: PriceQuoteRequest,
    context: Annotated[Context, require_permission(Permission.RESERVATION_CREATE)],
) -> PriceQuote:
    """Prices a booking as `POST /reservations` would, and writes nothing."""
    slot = await context.get_record(Slot, body.slot_id)
    return await quotes.quote_booking(context, slot, sum_quantities(body.lines))


@router.post("/reservations/{reservation_id}/price-quote")
async def create_change_quote(
    reservation_id: UUID, body: ChangeQuoteRequest, context: EditorContext
) -> ChangeQuote:
    """Prices a change as `PATCH /reservations/{id}` would, and writes nothing."""
    context.actor.check_permission(Permission.AMOUNT_VIEW)
    return await quotes.quote_update(context, reservation_id, body)


@router.get("/reservations/{reservation_id}")
async def get_reservation(reservation_id: UUID, context: ViewerContext) -> ReservationDetail:
    return await queries.get_reservation_detail(context, reservation_id)


@router.post("/reservations/{reservation_id}/no-show")
async def mark_no_show(
    reservation_id: UUID, body: ReservationNoShow, context: ScannerContext
) -> ReservationDetail:
    await editing.mark_no_show(context, reservation_id, body.version)
    return await queries.get_reservation_detail(context, reservation_id)


@router.post("/reservations/{reservation_id}/undo-check-in")
async def undo_check_in(
    reservation_id: UUID,
    body: CheckInUndo,
    context: Annotated[Context, require_permission(Permission.TICKET_UNDO_CHECK_IN)],
) -> ReservationDetail:
    await check_in.undo_check_in(context, reservation_id, body.ticket_id)
    return await queries.get_reservation_detail(context, reservation_id)


@router.post(
    "/reservations/{reservation_id}/resend-tickets", status_code=202, response_class=Response
)
async def resend_tickets(reservation_id: UUID, body: TicketsResend, context: EditorContext) -> None:
    await mail.resend_tickets(context, reservation_id, body.email)


@router.post("/tickets/scan")
async def scan_ticket(body: ScanRequest, context: ScannerContext) -> ScanResponse:
    """Answers 200 for every verdict. A valid ticket is marked used before the response."""
    return await scanning.scan_ticket(context, body)
