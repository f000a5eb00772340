"""Erases a person from every table. Amounts, issued invoices and the journal are untouched."""

from uuid import UUID

from sqlalchemy import case, delete, func, select, update

from gatehouse.auth.models import SignInChallenge
from gatehouse.billing.models import Line, Payment, PaymentMethod
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.idempotency import erase_stored_responses
from gatehouse.core.localization import Localizer
from gatehouse.customers.models import Customer
from gatehouse.data_requests.exports import expire_exports
from gatehouse.data_requests.models import DataRequest
from gatehouse.documents.anonymization import anonymize_customer_documents
from gatehouse.documents.models import Document, DocumentBill
from gatehouse.jobs.models import Job
from gatehouse.online_booking.models import GiftCardOrder
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_organization
from gatehouse.payment_links.models import PaymentLink
from gatehouse.reservations.models import Reservation
from gatehouse.sales.models import Sale
from gatehouse.shifts.models import Shift
from gatehouse.slot_cancellations.models import CancellationOutcome, MailStatus


async def translate_placeholder(context: Context, key: str) -> str:
    return Localizer((await get_organization(context)).language).translate_text(key)


async def erase_billing_text(context: Context, customer_id: UUID) -> None:
    """Staff can type a name in a discount's or a refund's reason, or in a cheque's reference."""
    bill_ids = (
        await context.db_session.scalars(
            select(Reservation.bill_id)
            .where(Reservation.customer_id == customer_id)
            .union(
                select(func.unnest(Sale.bill_ids)).where(Sale.customer_id == customer_id),
                select(DocumentBill.bill_id)
                .join(Document, Document.id == DocumentBill.document_id)
                .where(Document.customer_id == customer_id),
            )
        )
    ).all()
    await context.db_session.execute(
        update(Line).where(Line.bill_id.in_(bill_ids)).values(discount_reason=None)
    )
    provider_reference = case((Payment.method == PaymentMethod.LINK, Payment.external_ref))
    await context.db_session.execute(
        update(Payment)
        .where(Payment.bill_ids.overlap(bill_ids))
        .values(reason=None, external_ref=provider_reference)
    )


async def delete_queued_mail(context: Context, customer: Customer) -> None:
    """A receipt's job holds its recipient until the mail is sent."""
    await context.db_session.execute(
        delete(Job).where(
            Job.organization_id == context.actor.organization_id,
            Job.payload.contains({"customer_id": str(customer.id)})
            | (Job.payload["email"].as_string() == (customer.email or "")),
        )
    )
    await context.db_session.execute(
        update(CancellationOutcome)
        .where(
            CancellationOutcome.reservation_id == Reservation.id,
            Reservation.customer_id == customer.id,
            CancellationOutcome.mail_status == MailStatus.QUEUED,
        )
        .values(mail_status=MailStatus.NO_ADDRESS)
    )


async def anonymize_customer(context: Context, customer_id: UUID) -> None:
    customer = await context.get_record(Customer, customer_id, lock=True)
    await delete_queued_mail(context, customer)
    await erase_stored_responses(
        context, [str(customer.id), customer.name, customer.email, customer.phone]
    )
    customer.name = await translate_placeholder(context, "data_requests.deleted_customer")
    customer.email = customer.phone = customer.company = None
    customer.billing_address = customer.siren = customer.vat_number = None
    customer.version += 1

    await anonymize_customer_documents(context, customer_id)
    await context.db_session.execute(
        update(Reservation).where(Reservation.customer_id == customer_id).values(note="")
    )
    await erase_billing_text(context, customer_id)
    await context.db_session.execute(
        update(PaymentLink)
        .where(PaymentLink.customer_id == customer_id)
        .values(recipient_email=None)
    )
    await context.db_session.execute(
        update(GiftCardOrder)
        .where(GiftCardOrder.customer_id == customer_id)
        .values(recipient_name="", message="")
    )
    # Exported files name the buyers of invoices.
    await expire_exports(context, DataRequest.organization_id == context.actor.organization_id)
    context.publish_change(Entity.CUSTOMER, customer_id, None)


async def anonymize_member(context: Context, member_id: UUID) -> None:
    member = await context.get_record(Member, member_id, lock=True)
    await erase_stored_responses(context, [member.display_name, member.email])
    await context.db_session.execute(
        delete(SignInChallenge).where(SignInChallenge.email == member.email)
    )
    await context.db_session.execute(
        update(Shift).where(Shift.member_id == member_id).values(note="")
    )
    member.display_name = await translate_placeholder(context, "data_requests.deleted_member")
    # The column is unique and required; RFC 2606 reserves .invalid, so no mail can reach it.
    member.email = f"{member.id}@deleted.invalid"
    member.pin_hash = None
    member.active = False
    member.version += 1
    context.publish_change(Entity.ACCESS, member_id, None)
