"""Loads what a customer is handed: receipts, and the tickets and gift cards that go with them."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from gatehouse.billing.models import Line, PaymentTargetType, ReceiptKind
from gatehouse.billing.receipts import get_receipt_detail
from gatehouse.billing.schemas import ReceiptDetail
from gatehouse.catalog.models import Activity, TicketType
from gatehouse.checkout.target_types import load_target
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.localization import Localizer
from gatehouse.customers.models import Customer
from gatehouse.gift_cards.models import GiftCard, GiftCardEntry, GiftCardEntryKind
from gatehouse.organizations.service import get_organization
from gatehouse.receipts.layout import ReceiptLayout
from gatehouse.reservations.models import Reservation
from gatehouse.sales.gift_card_codes import match_readable_code
from gatehouse.scheduling.models import Slot
from gatehouse.tickets.models import Ticket, TicketStatus
from gatehouse.tickets.pdf import PrintedTicket


@dataclass(frozen=True)
class ReceiptContents:
    layout: ReceiptLayout
    receipts: list[ReceiptDetail]
    tickets: list[PrintedTicket]
    # Only those whose code the actor may read. They have the layout of tickets.
    gift_cards: list[PrintedTicket]
    customer_id: UUID | None


async def list_tickets(
    context: Context, layout: ReceiptLayout, condition: ColumnElement[bool]
) -> list[PrintedTicket]:
    location, localizer = layout.location, layout.localizer
    rows = await context.db_session.execute(
        context.select_records(Ticket)
        .add_columns(Line.label, Activity.name, Slot, Reservation.ref, Customer.name)
        .join(Line, Line.id == Ticket.line_id)
        .join(TicketType, TicketType.id == Ticket.ticket_type_id)
        .join(Activity, Activity.id == TicketType.activity_id)
        .outerjoin(Slot, Slot.id == Ticket.slot_id)
        .outerjoin(Reservation, Reservation.id == Ticket.reservation_id)
        .outerjoin(Customer, Customer.id == Reservation.customer_id)
        .where(condition, Ticket.status != TicketStatus.VOID)
        .order_by(Ticket.id)
    )
    return [
        PrintedTicket(
            code=ticket.code,
            location_name=location.name,
            address=location.address,
            activity_name=activity_name,
            date_text=localizer.format_date(ticket.valid_date),
            time_text=" – ".join(
                localizer.format_time(instant, location.timezone)
                for instant in ((slot.starts_at, slot.ends_at) if slot else ())
            ),
            label=label,
            holder_text=" · ".join(filter(None, [ref, customer_name])),
        )
        for ticket, label, activity_name, slot, ref, customer_name in rows
    ]


async def list_gift_cards(
    context: Context, layout: ReceiptLayout, condition: ColumnElement[bool]
) -> list[PrintedTicket]:
    localizer = layout.localizer
    gift_cards = await context.db_session.scalars(
        context.select_records(GiftCard)
        .where(condition, GiftCard.balance_cents > 0, match_readable_code(context))
        .order_by(GiftCard.id)
    )
    return [
        PrintedTicket(
            code=gift_card.code,
            location_name=layout.location.name,
            address=layout.location.address,
            activity_name=localizer.translate_text("receipts.method_giftcard"),
            date_text=localizer.translate_text(
                "receipts.valid_until", date=localizer.format_date(gift_card.expires_on)
            ),
            time_text="",
            label=localizer.format_money(gift_card.balance_cents),
            holder_text="",
        )
        for gift_card in gift_cards
    ]


async def list_issued_tickets(
    context: Context, layout: ReceiptLayout, receipts: list[ReceiptDetail], line_ids: list[UUID]
) -> tuple[list[PrintedTicket], list[PrintedTicket]]:
    """Return the tickets and gift cards that a payment bought, or that a refund created."""
    if any(receipt.kind is ReceiptKind.PAYMENT for receipt in receipts):
        is_included: ColumnElement[bool] = Ticket.line_id.in_(line_ids)
        if receipts[0].target_type is not PaymentTargetType.SALE:
            # A party that pays after its visit has no use for its tickets.
            is_included &= Ticket.status == TicketStatus.VALID
        return (
            await list_tickets(context, layout, is_included),
            await list_gift_cards(context, layout, GiftCard.line_id.in_(line_ids)),
        )
    payments = [payment for receipt in receipts for payment in receipt.payments]
    issued_ids = select(GiftCardEntry.gift_card_id).where(
        GiftCardEntry.gift_card_id.in_([payment.gift_card_id for payment in payments]),
        GiftCardEntry.payment_id.in_([payment.id for payment in payments]),
        GiftCardEntry.kind == GiftCardEntryKind.ISSUE,
    )
    return [], await list_gift_cards(context, layout, GiftCard.id.in_(issued_ids))


async def load_contents(context: Context, receipt_ids: Collection[UUID]) -> ReceiptContents:
    """The texts are in the customer's language, or else the organization's."""
    receipts = [await get_receipt_detail(context, id_) for id_ in sorted(set(receipt_ids))]
    if len({receipt.target_id for receipt in receipts}) > 1:
        raise InvalidFieldError(field="receiptIds", message="must have the same target")
    target = await load_target(context, receipts[0].target_type, receipts[0].target_id, lock=False)
    organization = await get_organization(context)
    language = await context.db_session.scalar(
        select(Customer.language).where(Customer.id == target.customer_id)
    )
    localizer = Localizer(language or organization.language)
    layout = ReceiptLayout(organization, target.ledger.location, localizer)
    line_ids = [line.id for line in target.ledger.lines]
    tickets, gift_cards = await list_issued_tickets(context, layout, receipts, line_ids)
    return ReceiptContents(layout, receipts, tickets, gift_cards, target.customer_id)
