from typing import Annotated
from uuid import UUID

from fastapi import Response

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.receipts import mail, printing
from gatehouse.receipts.schemas import PrintoutResponse, ReceiptsEmail, ReceiptsPrint

router = create_router("receipts")

ReceiptContext = Annotated[
    Context, require_permission(Permission.PAYMENT_TAKE, Permission.SALE_VIEW)
]


@router.post("/receipts/print")
async def print_receipts(body: ReceiptsPrint, context: ReceiptContext) -> PrintoutResponse:
    """Each call after a receipt's first marks it as a duplicate, and is journaled."""
    return await printing.print_receipts(context, body)


@router.post("/receipts/email", status_code=202, response_class=Response)
async def email_receipts(body: ReceiptsEmail, context: ReceiptContext) -> None:
    await mail.schedule_receipts_mail(context, body)


@router.get("/reservations/{reservation_id}/printout")
async def get_tickets_printout(
    reservation_id: UUID,
    context: Annotated[Context, require_permission(Permission.RESERVATION_VIEW)],
) -> PrintoutResponse:
    """One page for each ticket that is not void, whether the reservation is paid or not."""
    return await printing.build_tickets_printout(context, reservation_id)
