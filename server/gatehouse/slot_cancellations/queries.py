"""The preview of a slot's cancellation, and its result."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from gatehouse.billing.loading import read_ledger
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.customers.models import Customer
from gatehouse.documents.balances import IS_CREDITED_IN_FULL, IS_SENT_INVOICE
from gatehouse.documents.models import Document, DocumentBill
from gatehouse.gift_cards.models import GiftCard
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.models import Reservation
from gatehouse.scheduling.models import Slot
from gatehouse.slot_cancellations.bookings import (
    list_allowed_actions,
    load_slot_bookings,
    split_ledger,
)
from gatehouse.slot_cancellations.models import CancellationOutcome, SlotCancellation
from gatehouse.slot_cancellations.refunds import list_outstanding_refunds
from gatehouse.slot_cancellations.schemas import (
    AffectedBooking,
    BookingOutcome,
    CancellationBlocker,
    CancellationPreview,
    SlotCancellationResponse,
)


def find_blocker(aggregate: ReservationAggregate) -> CancellationBlocker | None:
    if aggregate.reservation.is_in_open_sale:
        return CancellationBlocker.OPEN_SALE
    return CancellationBlocker.PENDING_PAYMENT if aggregate.ledger.pending_cents else None


async def get_invoice_numbers(
    context: Context, bill_ids: Collection[UUID]
) -> dict[UUID, str | None]:
    rows = await context.db_session.execute(
        select(DocumentBill.bill_id, Document.number)
        .join(Document, Document.id == DocumentBill.document_id)
        .where(DocumentBill.bill_id.in_(bill_ids), IS_SENT_INVOICE, ~IS_CREDITED_IN_FULL)
    )
    return dict(rows.tuples().all())


def describe_booking(
    aggregate: ReservationAggregate, customer: Customer | None, invoice_number: str | None
) -> AffectedBooking:
    reservation = aggregate.reservation
    return AffectedBooking.from_record(
        reservation,
        reservation_id=reservation.id,
        customer_name=customer.name if customer else None,
        has_email=bool(customer and customer.email),
        paid_cents=aggregate.bill.paid_cents,
        invoice_number=invoice_number,
        actions=list_allowed_actions(reservation),
        blocker=find_blocker(aggregate),
    )


async def preview_cancellation(context: Context, slot_id: UUID) -> CancellationPreview:
    slot = await context.get_record(Slot, slot_id)
    bookings = await load_slot_bookings(context, slot, lock=False)
    invoice_numbers = await get_invoice_numbers(context, bookings.ledger.bills)
    return CancellationPreview(
        digest=bookings.digest,
        bookings=[
            describe_booking(
                aggregate,
                bookings.customers.get(aggregate.reservation.customer_id),
                invoice_numbers.get(aggregate.bill.id),
            )
            for aggregate in bookings.aggregates
        ],
    )


async def describe_cancellation(
    context: Context, cancellation: SlotCancellation
) -> SlotCancellationResponse:
    result = await context.db_session.execute(
        select(CancellationOutcome, Reservation, Customer, GiftCard)
        .join(Reservation, Reservation.id == CancellationOutcome.reservation_id)
        .outerjoin(Customer, Customer.id == Reservation.customer_id)
        .outerjoin(GiftCard, GiftCard.id == CancellationOutcome.gift_card_id)
        .where(CancellationOutcome.cancellation_id == cancellation.id)
        .order_by(Reservation.id)
    )
    rows = result.all()
    bill_ids = [row.Reservation.bill_id for row in rows]
    ledgers = split_ledger(await read_ledger(context, cancellation.location_id, bill_ids))
    return SlotCancellationResponse.from_record(
        cancellation,
        outcomes=[
            BookingOutcome.from_record(
                outcome,
                ref=reservation.ref,
                participant_count=reservation.participant_count,
                starts_at=reservation.starts_at,
                customer_name=customer.name if customer else None,
                phone=customer.phone if customer else None,
                gift_card=gift_card,
                outstanding_refunds=list_outstanding_refunds(ledgers[reservation.bill_id]),
            )
            for outcome, reservation, customer, gift_card in rows
        ],
    )


async def get_latest_cancellation(context: Context, slot_id: UUID) -> SlotCancellation:
    slot = await context.get_record(Slot, slot_id)
    cancellation = await context.db_session.scalar(
        context.select_records(SlotCancellation)
        .where(SlotCancellation.slot_id == slot.id)
        .order_by(SlotCancellation.id.desc())
        .limit(1)
    )
    if cancellation is None:
        raise NotFoundError(entity=SlotCancellation.__name__, id=slot.id)
    return cancellation
