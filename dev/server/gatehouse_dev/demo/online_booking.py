"""Online booking with the test provider: its settings, paid bookings, and money to refund."""

from datetime import timedelta
from uuid import UUID

from gatehouse.core import theme
from gatehouse.core.context import Context
from gatehouse.core.permissions import Role
from gatehouse.core.signed_ids import build_public_url, parse_signed_id
from gatehouse.online_booking import booking, settings, webhook
from gatehouse.online_booking.public_schemas import BookingCreate, PublicBuyer
from gatehouse.online_booking.schemas import DepositRuleUpdate, WidgetSettingsUpdate
from gatehouse.payment_links import links, provider
from gatehouse.payment_links.schemas import PaymentProviderUpdate, WebhookData, WebhookEvent
from gatehouse.reservations.private_page import BOOKING_TOKEN_PURPOSE
from gatehouse.reservations.schemas import LineQuantity
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse_dev.demo.scenario import Scenario
from gatehouse_dev.demo.venues import CASTLE
from gatehouse_dev.payment_provider import CHECKOUT_PATH

BUYER_NAMES = ["Emma Schmitt", "Tom Whitaker", "Anouk de Vries", "Paul Mercier", "Lucia Ferrer"]
PARTY_SIZE = 2


async def enable_online_booking(scenario: Scenario) -> None:
    context = scenario.create_context(Role.OWNER, scenario.get_instant(-58, "09:00"))
    checkout_url = build_public_url(context.settings, CHECKOUT_PATH)
    await provider.update_provider(
        context, PaymentProviderUpdate(version=1, enabled=True, checkout_url=checkout_url)
    )
    for location in scenario.locations.values():
        current = await settings.describe_settings(context, location.id)
        request = WidgetSettingsUpdate(
            version=1,
            enabled=True,
            primary_color=theme.PRIMARY,
            accent_color=theme.BRAND,
            lead_time_min=60,
            payment_mode="online",
            sells_gift_cards=True,
            terms_url="https://example.org/terms",
            activity_ids=current.activity_ids,
            deposit=DepositRuleUpdate(percent=30) if location.name == CASTLE else None,
            sends_reminders=True,
            move_cutoff_hours=24,
            cancel_cutoff_hours=48,
        )
        await settings.update_settings(context, location.id, request)


async def book_and_pay(
    context: Context, slot: Slot, ticket_type_id: UUID, name: str, payment_count: int
) -> None:
    email = f"{name.lower().replace(' ', '.')}@example.org"
    request = BookingCreate(
        slot_id=slot.id,
        lines=[LineQuantity(ticket_type_id=ticket_type_id, qty=PARTY_SIZE)],
        buyer=PublicBuyer(name=name, email=email, language="en", accepts_terms=True),
    )
    held = await booking.create_booking(context, slot.location_id, request, client=name)
    reservation_id = parse_signed_id(context.settings, BOOKING_TOKEN_PURPOSE, held.token)
    assert reservation_id is not None
    [link] = await links.list_unpaid_links(context, reservation_id)
    for index in range(payment_count):
        data = WebhookData(
            link_id=link.id,
            external_ref=f"test_{link.id.hex[-11:]}{index}",
            amount_cents=link.amount_cents,
            currency="EUR",
        )
        await webhook.apply_event(context, WebhookEvent(type="payment.succeeded", data=data))


async def seed_online_booking(scenario: Scenario) -> None:
    await enable_online_booking(scenario)
    staff_context = scenario.create_context(Role.OWNER, scenario.now - timedelta(hours=2))
    context = staff_context.bind_system_actor(staff_context.actor.organization_id)
    for name, (activity_name, slots) in zip(BUYER_NAMES, scenario.slots.items(), strict=False):
        slot = next(
            slot
            for slot in slots
            if slot.starts_at > scenario.now
            and slot.status is SlotStatus.OPEN
            and slot.booked_count + PARTY_SIZE <= slot.capacity
        )
        # The first buyer pays twice, which leaves the manager something to refund.
        payment_count = 2 if name == BUYER_NAMES[0] else 1
        ticket_type = scenario.ticket_types[activity_name][0]
        await book_and_pay(context, slot, ticket_type.id, name, payment_count)
