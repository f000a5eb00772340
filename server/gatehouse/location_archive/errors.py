from gatehouse.core.errors import ApiError


class LastLocationError(ApiError):
    code = "last_location"
    template = "location_id={location_id} is the only location that is not archived"


class LocationHasBookingsError(ApiError):
    code = "location_has_bookings"
    template = "location_id={location_id} has booked slots that have not ended"


class LocationHasOpenTillError(ApiError):
    code = "location_has_open_till"
    template = "location_id={location_id} has an open cash session"
