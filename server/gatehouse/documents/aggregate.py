"""A document together with the bills and reservations that it covers."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from gatehouse.audit.models import AuditAction
from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Bill
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
from gatehouse.documents.balances import EFFECTIVE_STATUS, IS_CREDITED_IN_FULL, IS_SENT_INVOICE
from gatehouse.documents.errors import AlreadyInvoicedError, DocumentStatusError
from gatehouse.documents.events import record_document_event
from gatehouse.documents.models import Document, DocumentBill, DocumentStatus, DocumentType
from gatehouse.reservations.aggregate import ReservationAggregate, load_reservations
from gatehouse.reservations.mail import schedule_tickets_mail
from gatehouse.reservations.models import ReservationStatus


@dataclass
class DocumentAggregate:
    context: Context
    document: Document
    links: list[DocumentBill]
    ledger: Ledger
    reservations: list[ReservationAggregate]

    def record_event(self, action: AuditAction, **details: object) -> None:
        record_document_event(self.context, self.document, action, **details)

    def get_or_add_own_bill(self) -> Bill:
        """The bill on which an invoice's free lines are owed."""
        for link in self.links:
            if not link.is_shared:
                return self.ledger.bills[link.bill_id]
        bill = self.ledger.add_bill()
        link = DocumentBill(document_id=self.document.id, bill_id=bill.id)
        self.links.append(self.context.add_record(link))
        return bill

    def confirm_pending_reservations(self) -> None:
        for aggregate in self.reservations:
            if aggregate.reservation.status is ReservationStatus.PENDING:
                aggregate.confirm()
                aggregate.record_event(AuditAction.RESERVATION_QUOTE_ACCEPTED)
                schedule_tickets_mail(self.context, aggregate.reservation.id)


async def list_links(context: Context, document_id: UUID) -> list[DocumentBill]:
    links = await context.db_session.scalars(
        context.select_records(DocumentBill)
        .where(DocumentBill.document_id == document_id)
        .order_by(DocumentBill.id)
    )
    return list(links)


async def load_aggregate(context: Context, document: Document, *, lock: bool) -> DocumentAggregate:
    """With `lock`, the caller has locked `document`; its reservations and bills follow."""
    links = await list_links(context, document.id)
    ledger, reservations = await load_reservations(
        context,
        document.location_id,
        [link.reservation_id for link in links if link.reservation_id],
        [link.bill_id for link in links if not link.reservation_id],
        lock=lock,
    )
    return DocumentAggregate(context, document, links, ledger, reservations)


async def lock_for_edit(context: Context, document_id: UUID, version: int) -> Document:
    document = await context.get_record(Document, document_id, lock=True)
    check_version(document.version, version)
    document.version += 1
    return document


async def get_effective_status(context: Context, document: Document) -> DocumentStatus:
    statuses = await context.db_session.scalars(
        select(EFFECTIVE_STATUS).where(Document.id == document.id)
    )
    return DocumentStatus(statuses.one())


def check_state(
    document: Document,
    statuses: Collection[DocumentStatus],
    types: Collection[DocumentType] = tuple(DocumentType),
) -> None:
    if document.status not in statuses or document.type not in types:
        raise DocumentStatusError(type=document.type, status=document.status)


async def check_not_invoiced(context: Context, bill_ids: Collection[UUID]) -> None:
    number = await context.db_session.scalar(
        select(Document.number)
        .join(DocumentBill, DocumentBill.document_id == Document.id)
        .where(DocumentBill.bill_id.in_(bill_ids), IS_SENT_INVOICE, ~IS_CREDITED_IN_FULL)
        .limit(1)
    )
    if number:
        raise AlreadyInvoicedError(number=number)
