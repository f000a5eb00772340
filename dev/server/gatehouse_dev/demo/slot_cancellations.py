"""A treetop session that is cancelled for a forecast storm, with a gift card for each booking."""

from gatehouse.core.permissions import Role
from gatehouse.scheduling.models import CancellationReason
from gatehouse.slot_cancellations.models import CancellationAction
from gatehouse.slot_cancellations.queries import preview_cancellation
from gatehouse.slot_cancellations.schemas import BookingDecision, SlotCancellationCreate
from gatehouse.slot_cancellations.service import cancel_slot
from gatehouse_dev.demo.scenario import Scenario

STORM_DAY_OFFSET = 4


async def seed_slot_cancellation(scenario: Scenario) -> None:
    context = scenario.create_context(Role.MANAGER)
    storm_date = scenario.get_date(STORM_DAY_OFFSET)
    slot = max(
        (slot for slot in scenario.slots["Treetop course"] if slot.business_date == storm_date),
        key=lambda slot: slot.booked_count,
    )
    preview = await preview_cancellation(context, slot.id)
    request = SlotCancellationCreate(
        digest=preview.digest,
        reason=CancellationReason.WEATHER,
        message="Thunderstorms are forecast, so the course stays closed.",
        decisions=[
            BookingDecision(reservation_id=row.reservation_id, action=CancellationAction.GIFT_CARD)
            for row in preview.bookings
        ],
    )
    await cancel_slot(context, slot.id, request)
