from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key
from gatehouse.scheduling.models import CancellationReason


class CancellationAction(StrEnum):
    MOVE = "move"
    REFUND = "refund"
    GIFT_CARD = "gift_card"
    # Leaves a checked-in or no-show reservation unchanged.
    KEEP = "keep"


class MailStatus(StrEnum):
    NO_ADDRESS = "no_address"
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class SlotCancellation(LocationRecord):
    """A slot has several if staff added it again after cancelling it."""

    __tablename__ = "slot_cancellations"

    # Only a slot that was never booked can be deleted, and its cancellations have no outcomes.
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id", ondelete="CASCADE"), index=True)
    reason: Mapped[CancellationReason]
    # Sent to every customer.
    message: Mapped[str]
    # A copy of the slot's start, which can change if it is added again.
    starts_at: Mapped[datetime]
    created_at: Mapped[datetime]


class CancellationOutcome(LocationRecord):
    """What a slot's cancellation did to one reservation. A kept reservation has none."""

    __tablename__ = "cancellation_outcomes"

    cancellation_id: Mapped[UUID] = create_foreign_key("slot_cancellations", index=True)
    reservation_id: Mapped[UUID] = create_foreign_key("reservations")
    action: Mapped[CancellationAction]
    # True for a hold, whose online payment can still arrive.
    was_online_hold: Mapped[bool]
    # The card that the cancellation issued.
    gift_card_id: Mapped[UUID | None] = create_foreign_key("gift_cards")
    # What went back to the gift cards that had paid.
    recredited_cents: Mapped[int]
    # Serialized `MethodAmount`s: the refunds that were left for staff to make.
    manual_refunds: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    mail_status: Mapped[MailStatus]
