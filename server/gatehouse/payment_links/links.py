"""Creates, reads, cancels and e-mails payment links."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select

from gatehouse.audit.models import AuditAction
from gatehouse.billing.errors import AmountExceedsBalanceError
from gatehouse.billing.models import PaymentTargetType
from gatehouse.billing.tenders import check_no_pending_payment
from gatehouse.checkout.target_types import lock_target
from gatehouse.checkout.targets import PaymentTarget, SaleTarget
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.rate_limits import RateLimit, enforce_rate_limit
from gatehouse.core.schemas import Language
from gatehouse.core.services import MailRejectedError
from gatehouse.core.settings import Settings
from gatehouse.core.signed_ids import build_public_url, sign_id
from gatehouse.customers.models import Customer
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import send_mail
from gatehouse.organizations.service import get_location, get_organization
from gatehouse.payment_links.errors import PaymentLinkStatusError
from gatehouse.payment_links.models import PaymentLink, PaymentLinkStatus
from gatehouse.payment_links.provider import get_enabled_provider
from gatehouse.payment_links.schemas import PaymentLinkCreate, PaymentLinkResponse, PublicPayment
from gatehouse.reservations.aggregate import record_reservation_event
from gatehouse.reservations.holds import start_hold
from gatehouse.reservations.models import Reservation

LINK_LIFETIME = timedelta(minutes=30)
LINK_TOKEN_PURPOSE = "payment_link"
# Stored in queued jobs, so it does not follow the name of the package.
SEND_LINK_JOB = "online_booking.send_link"
MAILS_PER_LINK = RateLimit("mails_per_link", 5, LINK_LIFETIME)


def build_pay_url(settings: Settings, link: PaymentLink) -> str:
    return build_public_url(settings, f"/pay/{sign_id(settings, LINK_TOKEN_PURPOSE, link.id)}")


def get_link_status(link: PaymentLink, now: datetime) -> PaymentLinkStatus:
    if link.status is PaymentLinkStatus.PENDING and link.expires_at <= now:
        return PaymentLinkStatus.EXPIRED
    return link.status


def describe_link(context: Context, link: PaymentLink) -> PaymentLinkResponse:
    return PaymentLinkResponse.from_record(
        link, url=build_pay_url(context.settings, link), status=get_link_status(link, context.now)
    )


def describe_visitor_payment(context: Context, link: PaymentLink) -> PublicPayment:
    checkout_url = f"{build_pay_url(context.settings, link)}/checkout"
    return PublicPayment.from_record(link, checkout_url=checkout_url)


def publish_link_change(context: Context, link: PaymentLink) -> None:
    context.publish_change(Entity.PAYMENT_LINK, link.id, link.location_id)


def select_pending_links(context: Context, target_id: UUID) -> Select[tuple[PaymentLink]]:
    return (
        context.select_records(PaymentLink)
        .where(PaymentLink.target_id == target_id, PaymentLink.status == PaymentLinkStatus.PENDING)
        .order_by(PaymentLink.id.desc())
    )


async def find_visitor_payment(context: Context, target_id: UUID) -> PublicPayment | None:
    link = await context.db_session.scalar(
        select_pending_links(context, target_id).where(PaymentLink.expires_at > context.now)
    )
    return describe_visitor_payment(context, link) if link else None


async def list_unpaid_links(context: Context, target_id: UUID) -> list[PaymentLinkResponse]:
    links = await context.db_session.scalars(select_pending_links(context, target_id))
    return [
        describe_link(context, link)
        for link in links
        if context.actor.has_location(link.location_id)
    ]


async def cancel_pending_links(context: Context, target_id: UUID) -> None:
    for link in await context.db_session.scalars(select_pending_links(context, target_id)):
        link.status = PaymentLinkStatus.CANCELLED
        publish_link_change(context, link)


def get_payable_amount(target: PaymentTarget) -> int:
    return max(target.balance_cents - target.ledger.pending_cents, 0)


def resolve_amount(target: PaymentTarget, requested_cents: int | None) -> int:
    """Return the amount to ask for: `requested_cents`, or else the whole balance."""
    if refusal := target.get_payment_refusal():
        raise refusal
    check_no_pending_payment(target.ledger)
    balance_cents = get_payable_amount(target)
    amount_cents = requested_cents or balance_cents
    if not 0 < amount_cents <= balance_cents:
        raise AmountExceedsBalanceError(amount_cents=amount_cents, balance_cents=balance_cents)
    return amount_cents


async def add_link(
    context: Context,
    *,
    location_id: UUID,
    target_type: PaymentTargetType,
    target_id: UUID,
    amount_cents: int,
    customer_id: UUID | None,
    language: Language,
    expires_at: datetime | None = None,
) -> PaymentLink:
    """Replace the pending link of a target that is new or locked, so only one can be paid."""
    await cancel_pending_links(context, target_id)
    link = PaymentLink(
        location_id=location_id,
        target_type=target_type,
        target_id=target_id,
        amount_cents=amount_cents,
        status=PaymentLinkStatus.PENDING,
        has_failed=False,
        language=language,
        customer_id=customer_id,
        member_id=context.actor.member_id,
        expires_at=expires_at or context.now + LINK_LIFETIME,
        created_at=context.now,
    )
    publish_link_change(context, context.add_record(link))
    return link


async def get_customer_language(context: Context, customer_id: UUID | None) -> Language:
    language = (await context.get_record(Customer, customer_id)).language if customer_id else None
    return language or (await get_organization(context)).language


def postpone_expiry(target: PaymentTarget, link: PaymentLink) -> None:
    """A hold lasts as long as its new link. A sale outlives it, so that it can be sent again."""
    if isinstance(target, SaleTarget) and target.aggregate.sale.expires_at:
        target.aggregate.set_expiry(link.expires_at + LINK_LIFETIME)
    for aggregate in target.reservations:
        if aggregate.reservation.is_online_hold:
            start_hold(aggregate)


async def create_link(context: Context, request: PaymentLinkCreate) -> PaymentLink:
    target = await lock_target(context, request.target_type, request.target_id)
    await get_enabled_provider(context)
    link = await add_link(
        context,
        location_id=target.ledger.location.id,
        target_type=request.target_type,
        target_id=target.id,
        amount_cents=resolve_amount(target, request.amount_cents),
        customer_id=target.customer_id,
        language=await get_customer_language(context, target.customer_id),
    )
    postpone_expiry(target, link)
    return link


async def cancel_link(context: Context, link_id: UUID) -> PaymentLink:
    link = await context.get_record(PaymentLink, link_id, lock=True)
    if link.status is PaymentLinkStatus.PAID:
        raise PaymentLinkStatusError(status=link.status)
    link.status = PaymentLinkStatus.CANCELLED
    publish_link_change(context, link)
    return link


async def schedule_link_mail(context: Context, link_id: UUID, email: str) -> PaymentLink:
    link = await context.get_record(PaymentLink, link_id)
    if (status := get_link_status(link, context.now)) is not PaymentLinkStatus.PENDING:
        raise PaymentLinkStatusError(status=status)
    await enforce_rate_limit(context, MAILS_PER_LINK, str(link.id))
    link.recipient_email = email
    schedule_job(context, SEND_LINK_JOB, {"link_id": link.id})
    return link


async def deliver_link(context: Context, link: PaymentLink, recipient: str) -> None:
    location = await get_location(context, link.location_id)
    localizer = Localizer(link.language)
    amount = localizer.format_money(link.amount_cents)
    await send_mail(
        context,
        recipient=recipient,
        subject=localizer.translate_text(
            "payment_links.link_subject", amount=amount, location=location.name
        ),
        reply_to=location.email,
        localizer=localizer,
        template_name="payment_links/templates/payment_link",
        variables={
            "amount": amount,
            "location": location,
            "pay_url": build_pay_url(context.settings, link),
            "expiry_time": localizer.format_time(link.expires_at, location.timezone),
        },
    )


async def send_link(context: Context, payload: dict[str, Any]) -> None:
    """A link that expired during an SMTP outage is reported as undelivered."""
    link = await context.get_record(PaymentLink, UUID(payload["link_id"]))
    status = get_link_status(link, context.now)
    if link.recipient_email is None:
        return
    has_failed = status is PaymentLinkStatus.EXPIRED
    if status is PaymentLinkStatus.PENDING:
        try:
            await deliver_link(context, link, link.recipient_email)
        except MailRejectedError:
            has_failed = True
    link.recipient_email = None
    if has_failed and link.target_type is PaymentTargetType.RESERVATION:
        reservation = await context.get_record(Reservation, link.target_id)
        record_reservation_event(context, reservation, AuditAction.RESERVATION_MAIL_FAILED)
