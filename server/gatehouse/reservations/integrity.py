from gatehouse.core.context import Context
from gatehouse.core.integrity import find_sum_mismatch
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.models import Slot


async def check_booked_counts(context: Context) -> str | None:
    is_active = Reservation.status != ReservationStatus.CANCELLED
    if row := await find_sum_mismatch(
        context,
        Slot,
        Slot.booked_count,
        Reservation.slot_id,
        Reservation.participant_count,
        is_active,
    ):
        slot_id, booked_count, participant_count = row
        return f"slot id={slot_id} has {booked_count=} but {participant_count=!s}"
    return None
