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


class PaymentProviderMissingError(ApiError):
    code = "payment_provider_missing"
    template = "the organization has no enabled payment provider"


class PaymentLinkStatusError(ApiError):
    code = "payment_link_status_conflict"
    template = "the action is not allowed for a payment link with status={status}"


class WebhookSignatureError(ApiError):
    code = "webhook_signature_invalid"
    template = "webhook-signature or webhook-timestamp is invalid"
    status = 401


class WebhookAmountError(ApiError):
    code = "webhook_amount_mismatch"
    template = "amount_cents={amount_cents} differs from expected_cents={expected_cents}"


class RefundChangedError(ApiError):
    code = "link_refund_changed"
    template = "amount_cents={amount_cents} differs from outstanding_cents={outstanding_cents}"
