from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.billing.models import PaymentStatus, PaymentTargetType
from gatehouse.core.database import LocationRecord, OrganizationRecord, create_foreign_key
from gatehouse.core.schemas import Language


class PaymentLinkStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    CANCELLED = "cancelled"
    # Never stored: a pending link is expired from `expires_at`.
    EXPIRED = "expired"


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
    """The provider's result on one transaction, kept so that a repeated webhook is ignored."""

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
