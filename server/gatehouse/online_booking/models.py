from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.billing.models import PaymentStatus, PaymentTargetType
from gatehouse.core.database import LocationRecord, OrganizationRecord, create_foreign_key
from gatehouse.core.schemas import Language


class PaymentMode(StrEnum):
    ONLINE = "online"
    ON_SITE = "on_site"


class PaymentLinkStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    CANCELLED = "cancelled"
    # Never stored: a pending link is expired from `expires_at`.
    EXPIRED = "expired"


class WidgetSettings(LocationRecord):
    """A location without a row has the defaults, and takes no online bookings."""

    __tablename__ = "widget_settings"
    __table_args__ = (UniqueConstraint("location_id"),)

    enabled: Mapped[bool]
    primary_color: Mapped[str]
    accent_color: Mapped[str]
    lead_time_min: Mapped[int]
    payment_mode: Mapped[PaymentMode]
    sells_gift_cards: Mapped[bool]
    terms_url: Mapped[str | None]
    # At most one of the two is set. Without either, the total is paid online.
    deposit_percent: Mapped[int | None]
    deposit_cents: Mapped[int | None]
    keeps_deposit: Mapped[bool] = mapped_column(server_default=false())
    sends_reminders: Mapped[bool] = mapped_column(server_default=false())
    # How long before its slot a customer can still move or cancel a booking; None is never.
    move_cutoff_hours: Mapped[int | None]
    cancel_cutoff_hours: Mapped[int | None]
    version: Mapped[int]


class PaymentProvider(OrganizationRecord):
    """Disabled rather than deleted, so that its late webhooks can still be verified."""

    __tablename__ = "payment_providers"
    __table_args__ = (UniqueConstraint("organization_id"),)

    enabled: Mapped[bool]
    checkout_url: Mapped[str]
    # The signing secret is derived from this and SECRET_KEY, so the database never holds it.
    secret_nonce: Mapped[str]
    version: Mapped[int]


class PaymentLink(LocationRecord):
    """A request for money. It changes only while its target is locked, except `has_failed`."""

    __tablename__ = "payment_links"

    target_type: Mapped[PaymentTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    amount_cents: Mapped[int]
    status: Mapped[PaymentLinkStatus]
    # True from a failed attempt until the payer starts the next one.
    has_failed: Mapped[bool]
    language: Mapped[Language]
    customer_id: Mapped[UUID | None] = create_foreign_key("customers", index=True)
    # Kept only until the link's e-mail is sent.
    recipient_email: Mapped[str | None]
    # None for a link that a visitor asked for.
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime]


class PaymentAttempt(OrganizationRecord):
    """The provider's verdict on one transaction, kept so that a repeated webhook is ignored."""

    __tablename__ = "payment_attempts"
    __table_args__ = (UniqueConstraint("organization_id", "external_ref"),)

    link_id: Mapped[UUID] = create_foreign_key("payment_links")
    external_ref: Mapped[str]
    status: Mapped[PaymentStatus]
    created_at: Mapped[datetime]


class CompletedLinkRefund(LocationRecord):
    """Says that a manager carried out a recorded refund at the provider."""

    __tablename__ = "completed_link_refunds"
    __table_args__ = (UniqueConstraint("payment_id"),)

    payment_id: Mapped[UUID] = create_foreign_key("payments")
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    created_at: Mapped[datetime]


class BookingClient(LocationRecord):
    """Ties a recent online booking to a keyed hash of the address that it came from."""

    __tablename__ = "booking_clients"
    __table_args__ = (Index(None, "client_hash"), Index(None, "created_at"))

    reservation_id: Mapped[UUID] = create_foreign_key("reservations")
    client_hash: Mapped[str]
    created_at: Mapped[datetime]


class BookingReminder(OrganizationRecord):
    """Claims the reminder of a reservation for one date, so that it is scheduled once."""

    __tablename__ = "booking_reminders"
    __table_args__ = (UniqueConstraint("reservation_id", "business_date"),)

    reservation_id: Mapped[UUID] = create_foreign_key("reservations")
    business_date: Mapped[date]


class GiftCardOrder(LocationRecord):
    """What a visitor wrote when buying a gift card; the money is on the sale."""

    __tablename__ = "gift_card_orders"

    sale_id: Mapped[UUID] = create_foreign_key("sales", index=True)
    customer_id: Mapped[UUID] = create_foreign_key("customers", index=True)
    amount_cents: Mapped[int]
    recipient_name: Mapped[str]
    message: Mapped[str]
    language: Mapped[Language]
