from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import OrganizationRecord, create_foreign_key


class AuditAction(StrEnum):
    """Each value is "<subject type>.<event>"."""

    ACTIVITY_ARCHIVED = "activity.archived"
    ACTIVITY_CREATED = "activity.created"
    ACTIVITY_OPENING_HOURS_CHANGED = "activity.opening_hours_changed"
    ACTIVITY_PRICE_RULES_CHANGED = "activity.price_rules_changed"
    ACTIVITY_RESOURCE_ADDED = "activity.resource_added"
    ACTIVITY_RESOURCE_CHANGED = "activity.resource_changed"
    ACTIVITY_RESOURCE_REMOVED = "activity.resource_removed"
    ACTIVITY_UPDATED = "activity.updated"
    CUSTOMER_UPDATED = "customer.updated"
    LOCATION_ARCHIVED = "location.archived"
    LOCATION_CLOSURE_ADDED = "location.closure_added"
    LOCATION_CLOSURE_REMOVED = "location.closure_removed"
    LOCATION_CREATED = "location.created"
    LOCATION_CUSTOMERS_IMPORTED = "location.customers_imported"
    LOCATION_GIFT_CARDS_IMPORTED = "location.gift_cards_imported"
    LOCATION_PRODUCTS_IMPORTED = "location.products_imported"
    LOCATION_RESERVATIONS_IMPORTED = "location.reservations_imported"
    LOCATION_RESTORED = "location.restored"
    LOCATION_SLOTS_CLOSED = "location.slots_closed"
    LOCATION_SLOTS_OPENED = "location.slots_opened"
    LOCATION_UPDATED = "location.updated"
    MEMBER_CREATED = "member.created"
    MEMBER_DEACTIVATED = "member.deactivated"
    MEMBER_EMAIL_CHANGED = "member.email_changed"
    MEMBER_INVITATION_FAILED = "member.invitation_failed"
    MEMBER_LOCATIONS_CHANGED = "member.locations_changed"
    MEMBER_PERMISSIONS_CHANGED = "member.permissions_changed"
    MEMBER_PIN_LOCKED_OUT = "member.pin_locked_out"
    MEMBER_PIN_SET = "member.pin_set"
    MEMBER_REACTIVATED = "member.reactivated"
    MEMBER_RENAMED = "member.renamed"
    MEMBER_ROLE_CHANGED = "member.role_changed"
    MEMBER_SIGNED_OUT = "member.signed_out"
    ORGANIZATION_BANK_CHANGED = "organization.bank_changed"
    ORGANIZATION_UPDATED = "organization.updated"

    CASH_SESSION_OPENED = "cash_session.opened"
    CASH_SESSION_CASH_ADDED = "cash_session.cash_added"
    CASH_SESSION_CASH_REMOVED = "cash_session.cash_removed"
    CASH_SESSION_CLOSED = "cash_session.closed"
    TILL_CREATED = "till.created"
    TILL_UPDATED = "till.updated"

    DOCUMENT_ACCEPTED = "document.accepted"
    DOCUMENT_CREATED = "document.created"
    DOCUMENT_CREDITED = "document.credited"
    DOCUMENT_DELETED = "document.deleted"
    DOCUMENT_EDITED = "document.edited"
    DOCUMENT_FILE_ATTACHED = "document.file_attached"
    DOCUMENT_FILE_REMOVED = "document.file_removed"
    DOCUMENT_ISSUED = "document.issued"
    DOCUMENT_MAIL_FAILED = "document.mail_failed"
    DOCUMENT_MAILED = "document.mailed"
    DOCUMENT_PAYMENT_TAKEN = "document.payment_taken"
    DOCUMENT_REFUSED = "document.refused"
    DOCUMENT_SETTINGS_CHANGED = "document.settings_changed"
    DOCUMENT_WITHDRAWN = "document.withdrawn"

    PRODUCT_CREATED = "product.created"
    PRODUCT_PRICE_CHANGED = "product.price_changed"

    PROMO_CODE_ARCHIVED = "promo_code.archived"
    PROMO_CODE_CREATED = "promo_code.created"
    PROMO_CODE_UPDATED = "promo_code.updated"

    PAYMENT_RECEIPT_MAILED = "payment.receipt_mailed"
    PAYMENT_RECEIPT_MAIL_FAILED = "payment.receipt_mail_failed"

    RESERVATION_CREATED = "reservation.created"
    RESERVATION_CANCELLED = "reservation.cancelled"
    RESERVATION_CAPACITY_OVERRIDDEN = "reservation.capacity_overridden"
    RESERVATION_PARTY_SIZE_OVERRIDDEN = "reservation.party_size_overridden"
    RESERVATION_PRIVATE_SLOT_OVERRIDDEN = "reservation.private_slot_overridden"
    RESERVATION_RESOURCE_OVERRIDDEN = "reservation.resource_overridden"
    RESERVATION_CHECKED_IN = "reservation.checked_in"
    RESERVATION_CHECK_IN_UNDONE = "reservation.check_in_undone"
    RESERVATION_CANCELLATION_MAILED = "reservation.cancellation_mailed"
    RESERVATION_CHANGE_MAILED = "reservation.change_mailed"
    RESERVATION_CHANGE_REQUESTED = "reservation.change_requested"
    RESERVATION_REMINDER_MAILED = "reservation.reminder_mailed"
    RESERVATION_HOLD_ABANDONED = "reservation.hold_abandoned"
    RESERVATION_HOLD_CONFIRMED = "reservation.hold_confirmed"
    RESERVATION_HOLD_EXPIRED = "reservation.hold_expired"
    RESERVATION_IMPORTED = "reservation.imported"
    RESERVATION_DISCOUNTED = "reservation.discounted"
    RESERVATION_REFUNDED = "reservation.refunded"
    RESERVATION_MAIL_FAILED = "reservation.mail_failed"
    RESERVATION_MARKED_NO_SHOW = "reservation.marked_no_show"
    RESERVATION_CREDITED = "reservation.credited"
    RESERVATION_PRICE_NEGOTIATED = "reservation.price_negotiated"
    RESERVATION_REPRICED = "reservation.repriced"
    RESERVATION_QUOTE_ACCEPTED = "reservation.quote_accepted"
    RESERVATION_MOVED = "reservation.moved"
    RESERVATION_NOTE_CHANGED = "reservation.note_changed"
    RESERVATION_PAYMENT_TAKEN = "reservation.payment_taken"
    RESERVATION_QUANTITIES_CHANGED = "reservation.quantities_changed"
    RESERVATION_TICKETS_SENT = "reservation.tickets_sent"

    RESOURCE_CREATED = "resource.created"
    RESOURCE_DELETED = "resource.deleted"
    RESOURCE_OVERBOOKED = "resource.overbooked"
    RESOURCE_UPDATED = "resource.updated"

    ROLE_PERMISSIONS_CHANGED = "role.permissions_changed"

    SHIFT_CREATED = "shift.created"
    SHIFT_DELETED = "shift.deleted"
    SHIFT_UPDATED = "shift.updated"
    SHIFT_WEEK_COPIED = "shift.week_copied"

    GIFT_CARD_VALIDITY_CHANGED = "gift_card.validity_changed"
    LOCATION_WIDGET_CHANGED = "location.widget_changed"
    PAYMENT_LINK_REFUNDED = "payment.link_refunded"
    ORGANIZATION_PAYMENT_PROVIDER_CHANGED = "organization.payment_provider_changed"
    PAYMENT_CORRECTED = "payment.corrected"
    SALE_CANCELLED = "sale.cancelled"
    SALE_DISCOUNTED = "sale.discounted"
    SALE_REFUNDED = "sale.refunded"

    DATA_REQUEST_DELETION_CONFIRMED = "data_request.deletion_confirmed"
    DATA_REQUEST_DELETION_DECLINED = "data_request.deletion_declined"
    DATA_REQUEST_DELETION_REQUESTED = "data_request.deletion_requested"
    DATA_REQUEST_EXPORT_REQUESTED = "data_request.export_requested"

    SLOT_CANCELLED = "slot.cancelled"
    SLOT_CREATED = "slot.created"
    SLOT_CAPACITY_CHANGED = "slot.capacity_changed"
    SLOT_CLOSED = "slot.closed"
    SLOT_REMOVED = "slot.removed"
    SLOT_OPENED = "slot.opened"

    TICKET_TYPE_ARCHIVED = "ticket_type.archived"
    TICKET_TYPE_PRICE_CHANGED = "ticket_type.price_changed"
    TICKET_TYPE_UPDATED = "ticket_type.updated"
    TICKET_TYPE_CREATED = "ticket_type.created"


class AuditEntry(OrganizationRecord):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "organization_id", "created_at", "id"),
        Index(None, "organization_id", "action", "created_at"),
        Index(None, "member_id", "created_at", "id"),
        Index(None, "location_id", "created_at"),
    )

    location_id: Mapped[UUID | None] = create_foreign_key("locations")
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    action: Mapped[AuditAction]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
