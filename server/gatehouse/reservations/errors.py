from gatehouse.core.errors import ApiError


class ReservationStatusError(ApiError):
    code = "reservation_status_conflict"
    template = "the action is not allowed for a reservation with status={status}"


class SlotNotStartedError(ApiError):
    code = "slot_not_started"
    template = "slot with starts_at={starts_at} has not started"


class WrongDateError(ApiError):
    code = "wrong_date"
    template = "tickets with valid_date={valid_date} cannot be used today"


class CustomerEmailMissingError(ApiError):
    code = "customer_email_missing"
    template = "the customer of reservation_id={reservation_id} has no email"


class ReservationInOpenSaleError(ApiError):
    code = "reservation_in_open_sale"
    template = "the reservation changes only through the open sale with sale_id={sale_id}"
