from gatehouse.core.errors import ApiError


class SaleStatusError(ApiError):
    code = "sale_status_conflict"
    template = "the action is not allowed for a sale with status={status}"


class NoSlotAvailableError(ApiError):
    code = "no_slot_available"
    template = (
        "activity_name={activity_name} has no slot left today for requested_count={requested_count}"
    )
