from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key
from gatehouse.core.schemas import Language


class PaymentMode(StrEnum):
    ONLINE = "online"
    ON_SITE = "on_site"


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


class BookingClient(LocationRecord):
    """Ties a recent online booking to a keyed hash of the address that it came from."""

    __tablename__ = "booking_clients"
    __table_args__ = (Index(None, "client_hash"), Index(None, "created_at"))

    reservation_id: Mapped[UUID] = create_foreign_key("reservations")
    client_hash: Mapped[str]
    created_at: Mapped[datetime]


class GiftCardOrder(LocationRecord):
    """What a visitor wrote when buying a gift card; the money is on the sale."""

    __tablename__ = "gift_card_orders"

    sale_id: Mapped[UUID] = create_foreign_key("sales", index=True)
    customer_id: Mapped[UUID] = create_foreign_key("customers", index=True)
    amount_cents: Mapped[int]
    recipient_name: Mapped[str]
    message: Mapped[str]
    language: Mapped[Language]
