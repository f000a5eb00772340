"""Sends each customer of a cancelled slot one e-mail, which covers all of their reservations."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import PaymentMethod
from gatehouse.core.clock import to_business_date
from gatehouse.core.codes import format_code
from gatehouse.core.context import Context
from gatehouse.core.services import MailRejectedError
from gatehouse.customers.models import Customer
from gatehouse.gift_cards.models import GiftCard
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import Attachment, send_mail
from gatehouse.reservations.aggregate import record_reservation_event
from gatehouse.reservations.attachments import (
    CustomerView,
    format_time_range,
    get_customer_view,
    render_calendar_file,
    render_tickets_file,
)
from gatehouse.reservations.mail import MAX_DELIVERY_DELAY, STATUSES_WITHOUT_TICKETS
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.slot_cancellations.models import (
    CancellationAction,
    CancellationOutcome,
    MailStatus,
    SlotCancellation,
)
from gatehouse.slot_cancellations.schemas import MethodAmount

SEND_MAIL_JOB = "slot_cancellations.send_mail"
# Any other method needs the customer on site.
REFUND_TEXT_NAMES = {PaymentMethod.LINK: "refund_online", PaymentMethod.TRANSFER: "refund_transfer"}


@dataclass(frozen=True)
class MailSection:
    """The part of the e-mail that is about one reservation."""

    outcome: CancellationOutcome
    reservation: Reservation
    view: CustomerView
    gift_card: GiftCard | None

    @property
    def is_moved(self) -> bool:
        return self.outcome.action is CancellationAction.MOVE

    @property
    def has_tickets(self) -> bool:
        return self.reservation.status not in STATUSES_WITHOUT_TICKETS

    @property
    def time_range(self) -> str:
        return format_time_range(self.view.detail, self.view.location, self.view.localizer)

    @property
    def refunds(self) -> dict[str, int]:
        """The amounts by the name of their text in messages.toml."""
        amounts: defaultdict[str, int] = defaultdict(int)
        for refund in map(MethodAmount.model_validate, self.outcome.manual_refunds):
            amounts[REFUND_TEXT_NAMES.get(refund.method, "refund_on_site")] += refund.amount_cents
        if self.outcome.recredited_cents:
            amounts["refund_gift_card"] = self.outcome.recredited_cents
        return amounts


def schedule_cancellation_mails(
    context: Context,
    outcomes: Mapping[Reservation, CancellationOutcome],
    customers: Mapping[UUID | None, Customer],
) -> None:
    outcome_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for reservation, outcome in outcomes.items():
        if (customer := customers.get(reservation.customer_id)) and customer.email:
            outcome.mail_status = MailStatus.QUEUED
            outcome_ids[customer.id].append(outcome.id)
    deadline = context.now + MAX_DELIVERY_DELAY
    for customer_id, ids in outcome_ids.items():
        payload = {"customer_id": customer_id, "outcome_ids": ids, "deadline": deadline}
        schedule_job(context, SEND_MAIL_JOB, payload)


async def load_section(context: Context, outcome: CancellationOutcome) -> MailSection:
    reservation = await context.get_record(Reservation, outcome.reservation_id)
    gift_card_id = outcome.gift_card_id
    return MailSection(
        outcome,
        reservation,
        view=await get_customer_view(context, reservation),
        gift_card=await context.get_record(GiftCard, gift_card_id) if gift_card_id else None,
    )


async def deliver_mail(context: Context, sections: Sequence[MailSection], recipient: str) -> None:
    # A moved reservation that was cancelled since must not be announced at its new time.
    sections = [
        section
        for section in sections
        if not (section.is_moved and section.reservation.status is ReservationStatus.CANCELLED)
    ]
    if not sections:
        return
    cancellation = await context.get_record(SlotCancellation, sections[0].outcome.cancellation_id)
    view = sections[0].view
    localizer, timezone = view.localizer, view.location.timezone
    session = {
        "activity": view.detail.slot.activity_name,
        "date": localizer.format_date(to_business_date(cancellation.starts_at, timezone)),
        "time": localizer.format_time(cancellation.starts_at, timezone),
    }
    kind = "moved" if all(section.is_moved for section in sections) else "cancelled"
    attachments: list[Attachment] = []
    for section in sections:
        if section.has_tickets:
            attachments.append(await render_tickets_file(section.view))
            attachments.append(render_calendar_file(context, section.view))
    await send_mail(
        context,
        recipient=recipient,
        subject=localizer.translate_text(f"slot_cancellations.{kind}_subject", **session),
        reply_to=view.location.email,
        localizer=localizer,
        template_name="slot_cancellations/templates/cancellation",
        variables={
            "kind": kind,
            "session": session,
            "cancellation": cancellation,
            "customer_name": view.detail.customer_name,
            "sections": sections,
            "location": view.location,
            "format_code": format_code,
        },
        attachments=attachments,
    )


def record_mail_status(context: Context, section: MailSection, status: MailStatus) -> None:
    section.outcome.mail_status = status
    if status is not MailStatus.SENT:
        action = AuditAction.RESERVATION_MAIL_FAILED
    elif section.is_moved:
        action = AuditAction.RESERVATION_CHANGE_MAILED
    else:
        action = AuditAction.RESERVATION_CANCELLATION_MAILED
    record_reservation_event(context, section.reservation, action)


async def send_cancellation_mail(context: Context, payload: dict[str, Any]) -> None:
    """A customer whose mail cannot be delivered joins those whom staff must phone."""
    outcome_ids = [UUID(outcome_id) for outcome_id in payload["outcome_ids"]]
    outcomes = await context.get_records(CancellationOutcome, outcome_ids)
    sections = [await load_section(context, outcome) for outcome in outcomes.values()]
    customer = await context.get_record(Customer, UUID(payload["customer_id"]))
    status = MailStatus.NO_ADDRESS
    if customer.email:
        try:
            await deliver_mail(context, sections, customer.email)
        except Exception as error:
            is_overdue = context.now >= datetime.fromisoformat(payload["deadline"])
            if not (isinstance(error, MailRejectedError) or is_overdue):
                raise
            status = MailStatus.FAILED
        else:
            status = MailStatus.SENT
    for section in sections:
        record_mail_status(context, section, status)
