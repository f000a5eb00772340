from gatehouse.core.errors import ApiError


class OnlineBookingDisabledError(ApiError):
    code = "online_booking_disabled"
    template = "online booking is disabled for location_id={location_id}"


class NotSoldOnlineError(ApiError):
    code = "not_sold_online"
    template = "{entity} with id={id} is not sold online"


class BookingTooLateError(ApiError):
    code = "booking_too_late"
    template = "slot_id={slot_id} is within lead_time_min={lead_time_min}"


class SelfServiceClosedError(ApiError):
    code = "self_service_closed"
    template = "the customer cannot make this change to reservation_id={reservation_id}"


class RefundAmountChangedError(ApiError):
    code = "refund_amount_changed"
    template = "expected_refund_cents={expected_cents} differs from refund_cents={refund_cents}"


class TooManyUnpaidBookingsError(ApiError):
    code = "too_many_unpaid_bookings"
    template = (
        "client exceeds max_booking_count={max_booking_count} or max_count={max_count} unpaid"
    )
    status = 429
