from gatehouse.core.errors import ApiError


class AdmissionLockedError(ApiError):
    code = "admission_locked"
    template = "activity_id={activity_id} has opening rules or slots, so its admission is fixed"


class TimezoneLockedError(ApiError):
    code = "timezone_locked"
    template = "location_id={location_id} has records that are dated in its current time zone"
