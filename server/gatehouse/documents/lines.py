"""Reads a document's lines. A draft's also come from its reservations and sale, as they are now."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from gatehouse.billing.amounts import compute_negotiated_total
from gatehouse.billing.models import Line
from gatehouse.catalog.models import Activity, TicketType
from gatehouse.core.context import Context
from gatehouse.documents.models import (
    Document,
    DocumentBill,
    DocumentLine,
)
from gatehouse.documents.totals import (
    set_line_totals,
)
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.models import Slot


def is_listed(line: Line, reservation: Reservation | None) -> bool:
    """A line that owes nothing is listed only while it is still to be delivered."""
    is_cancelled = reservation is not None and reservation.status is ReservationStatus.CANCELLED
    return line.total_cents > 0 or (line.qty > 0 and not is_cancelled)


def build_shared_line(draft: Document, row: Row[Any]) -> DocumentLine:
    line: Line = row.Line
    reservation: Reservation | None = row.Reservation
    unit_cents, amount_cents = line.unit_cents, line.total_cents
    is_negotiable = reservation and reservation.status is not ReservationStatus.CANCELLED
    if is_negotiable and str(line.id) in draft.negotiated_prices:
        unit_cents = draft.negotiated_prices[str(line.id)]
        amount_cents = compute_negotiated_total(line, unit_cents)
    return DocumentLine(
        document_id=draft.id,
        line_id=line.id,
        is_shared=True,
        ticket_type_id=line.ticket_type_id,
        product_id=line.product_id,
        label=f"{row.activity_name} – {line.label}" if row.activity_name else line.label,
        reservation_ref=reservation.ref if reservation else None,
        service_date=row.business_date,
        qty=max(line.qty, 1),
        unit_cents=unit_cents,
        amount_cents=amount_cents,
        vat_rate=line.vat_rate,
        uncredited_cents=0,
    )


async def build_draft_lines(
    context: Context, drafts: Sequence[Document]
) -> dict[UUID, list[DocumentLine]]:
    """Return the lines of each draft by its id. The shared ones are not added to the session."""
    drafts_by_id = {draft.id: draft for draft in drafts}
    lines: defaultdict[UUID, list[DocumentLine]] = defaultdict(list)
    for row in await context.db_session.execute(
        context.select_records(Line)
        .add_columns(DocumentBill, Reservation, Slot.business_date)
        .add_columns(Activity.name.label("activity_name"))
        .join(DocumentBill, DocumentBill.bill_id == Line.bill_id)
        .outerjoin(Reservation, Reservation.id == DocumentBill.reservation_id)
        .outerjoin(Slot, Slot.id == Reservation.slot_id)
        .outerjoin(TicketType, TicketType.id == Line.ticket_type_id)
        .outerjoin(Activity, Activity.id == TicketType.activity_id)
        .where(DocumentBill.document_id.in_(drafts_by_id))
        .order_by(Reservation.starts_at, Line.bill_id, Line.id)
    ):
        if row.DocumentBill.is_shared and is_listed(row.Line, row.Reservation):
            draft = drafts_by_id[row.DocumentBill.document_id]
            lines[draft.id].append(build_shared_line(draft, row))
    for free_line in await context.db_session.scalars(
        context.select_records(DocumentLine)
        .where(DocumentLine.document_id.in_(drafts_by_id))
        .order_by(DocumentLine.id)
    ):
        lines[free_line.document_id].append(free_line)
    for draft in drafts:
        set_line_totals(lines[draft.id], prices_include_vat=draft.prices_include_vat)
    return lines


async def list_document_lines(context: Context, document_id: UUID) -> list[DocumentLine]:
    lines = await context.db_session.scalars(
        context.select_records(DocumentLine)
        .where(DocumentLine.document_id == document_id)
        .order_by(DocumentLine.is_shared.desc(), DocumentLine.id)
        .execution_options(populate_existing=True)
    )
    return list(lines)
