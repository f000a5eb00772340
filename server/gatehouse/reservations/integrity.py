from sqlalchemy import func

from gatehouse.core.context import Context
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.models import Slot


async def check_booked_counts(context: Context) -> str | None:
    participants = func.coalesce(func.sum(Reservation.participant_count), 0)
    result = await context.db_session.execute(
        context.select_records(Slot)
        .add_columns(participants)
        .outerjoin(
            Reservation,
            (Reservation.slot_id == Slot.id) & (Reservation.status != ReservationStatus.CANCELLED),
        )
        .group_by(Slot.id)
        .having(Slot.booked_count != participants)
        .limit(1)
    )
    for slot, participant_count in result:
        return f"slot id={slot.id} has booked_count={slot.booked_count} but {participant_count=!s}"
    return None
