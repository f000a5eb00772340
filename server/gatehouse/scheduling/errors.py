from gatehouse.core.errors import ApiError


class CapacityExceededError(ApiError):
    """Its values name the limit, unless that is the capacity of a shared slot.

    They are `resource_name`, `is_taken` for another party's private slot, or `max_party_size`.
    """

    code = "capacity_exceeded"
    template = (
        "requested_count={requested_count} exceeds available_count={available_count}"
        " for slot_id={slot_id}"
    )


class PartyTooSmallError(ApiError):
    code = "party_too_small"
    template = "party_size={party_size} is below min_party_size={min_party_size}"


class SlotClosedError(ApiError):
    code = "slot_closed"
    template = "slot_id={slot_id} is not open"


class CapacityBelowBookedError(ApiError):
    code = "capacity_below_booked"
    template = "capacity={capacity} is below booked_count={booked_count}"


class SlotExistsError(ApiError):
    code = "slot_exists"
    template = "activity_id={activity_id} already has a slot with starts_at={starts_at}"


class SlotNotRemovableError(ApiError):
    code = "slot_not_removable"
    template = "slot_id={slot_id} has bookings or comes from an opening rule"


class ActivityArchivedError(ApiError):
    code = "activity_archived"
    template = "activity_id={activity_id} is archived"
