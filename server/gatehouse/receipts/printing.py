"""Lays out receipts and tickets for a printer, and journals reprints."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from gatehouse.billing.schemas import ReceiptDetail
from gatehouse.core.context import Context
from gatehouse.core.database import generate_id
from gatehouse.journal.models import JournalEntryKind
from gatehouse.journal.service import append_journal_entry
from gatehouse.receipts.contents import load_contents
from gatehouse.receipts.layout import build_ticket_page
from gatehouse.receipts.models import ReceiptPrintCounter
from gatehouse.receipts.schemas import PrintoutResponse, ReceiptsPrint
from gatehouse.reservations.attachments import build_printed_tickets, get_customer_view
from gatehouse.reservations.errors import ReservationStatusError
from gatehouse.reservations.mail import STATUSES_WITHOUT_TICKETS
from gatehouse.reservations.models import Reservation
from gatehouse.tills.cash_sessions import select_open_cash_sessions
from gatehouse.tills.models import CashSession, Till


async def count_print(context: Context, receipt: ReceiptDetail) -> int:
    """Return the duplicate's number, which is 0 for the original."""
    result = await context.db_session.execute(
        insert(ReceiptPrintCounter)
        .values(
            id=generate_id(),
            organization_id=context.actor.organization_id,
            location_id=receipt.location_id,
            receipt_id=receipt.id,
            print_count=1,
        )
        .on_conflict_do_update(
            index_elements=[ReceiptPrintCounter.receipt_id],
            set_={"print_count": ReceiptPrintCounter.print_count + 1},
        )
        .returning(ReceiptPrintCounter.print_count)
    )
    return result.scalar_one() - 1


async def lock_reprint_cash_session(
    context: Context, location_id: UUID, till_id: UUID | None
) -> CashSession | None:
    """A reprint needs no open session: without one, it joins the location's journal."""
    if till_id is None:
        return None
    till = await context.get_record(Till, till_id)
    cash_sessions = await context.db_session.scalars(
        select_open_cash_sessions(context)
        .where(CashSession.till_id == till.id, CashSession.location_id == location_id)
        .with_for_update(read=True)
    )
    return cash_sessions.first()


async def print_receipts(context: Context, request: ReceiptsPrint) -> PrintoutResponse:
    contents = await load_contents(context, request.receipt_ids)
    layout = contents.layout
    cash_session = await lock_reprint_cash_session(context, layout.location.id, request.till_id)
    prints = [(receipt, await count_print(context, receipt)) for receipt in contents.receipts]
    for receipt, duplicate_number in prints:
        if duplicate_number:
            await append_journal_entry(
                context,
                JournalEntryKind.REPRINT,
                location=layout.location,
                cash_session=cash_session,
                subject_id=receipt.id,
                number=receipt.number,
                duplicate_number=duplicate_number,
            )
    return PrintoutResponse(
        title=layout.format_title(contents.receipts[0]),
        pages=[
            *(layout.build_page(receipt, number) for receipt, number in prints),
            *map(build_ticket_page, contents.tickets + contents.gift_cards),
        ],
    )


async def build_tickets_printout(context: Context, reservation_id: UUID) -> PrintoutResponse:
    reservation = await context.get_record(Reservation, reservation_id)
    if reservation.status in STATUSES_WITHOUT_TICKETS:
        raise ReservationStatusError(status=reservation.status)
    view = await get_customer_view(context, reservation)
    tickets = build_printed_tickets(view.detail, view.location, view.localizer)
    return PrintoutResponse(title=reservation.ref, pages=list(map(build_ticket_page, tickets)))
