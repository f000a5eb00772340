from gatehouse.core.errors import ApiError


class SlotCancelledError(ApiError):
    code = "slot_cancelled"
    template = "slot_id={slot_id} is already cancelled"


class SlotBookingsChangedError(ApiError):
    code = "slot_bookings_changed"
    template = "the reservations of slot_id={slot_id} differ from those of the preview"
