from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped

from gatehouse.core.database import LocationRecord, OrganizationRecord, create_foreign_key

DEFAULT_VALIDITY_MONTHS = 12


class GiftCardEntryKind(StrEnum):
    ISSUE = "issue"
    # The balance that the card had with the former supplier.
    IMPORT = "import"
    DEBIT = "debit"
    # A refund or a reversed debit.
    CREDIT = "credit"
    # The card's own sale was refunded.
    WITHDRAWAL = "withdrawal"


class GiftCard(OrganizationRecord):
    """Accepted at every location of the organization, up to and including `expires_on`."""

    __tablename__ = "gift_cards"
    __table_args__ = (
        # Two organizations can import the same code.
        UniqueConstraint("code", "organization_id"),
        CheckConstraint("balance_cents >= 0", name="balance_not_negative"),
    )

    code: Mapped[str]
    initial_cents: Mapped[int]
    # The sum of the card's entries.
    balance_cents: Mapped[int]
    expires_on: Mapped[date]
    # The line that sold the card; None for a card that was imported or issued as a refund.
    line_id: Mapped[UUID | None] = create_foreign_key("lines", index=True)
    created_at: Mapped[datetime]


class GiftCardEntry(LocationRecord):
    """A signed change of a card's balance. Append-only; a trigger enforces this."""

    __tablename__ = "gift_card_entries"

    gift_card_id: Mapped[UUID] = create_foreign_key("gift_cards", index=True)
    kind: Mapped[GiftCardEntryKind]
    amount_cents: Mapped[int]
    payment_id: Mapped[UUID | None] = create_foreign_key("payments")
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    created_at: Mapped[datetime]


class GiftCardSettings(OrganizationRecord):
    """An organization without a row has the defaults."""

    __tablename__ = "gift_card_settings"
    __table_args__ = (UniqueConstraint("organization_id"),)

    validity_months: Mapped[int]
    version: Mapped[int]
