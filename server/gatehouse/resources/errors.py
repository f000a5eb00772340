from gatehouse.core.errors import ApiError


class ResourceOverbookedError(ApiError):
    code = "resource_overbooked"
    template = (
        "bookings at starts_at={starts_at} need unit_count={unit_count}"
        " of resource_name={resource_name}, which has quantity={quantity}"
    )


class ResourceInUseError(ApiError):
    code = "resource_in_use"
    template = "resource_id={resource_id} is used by activity_name={activity_name}"


class ResourceUseExistsError(ApiError):
    code = "resource_use_exists"
    template = "activity_id={activity_id} already uses resource_id={resource_id}"
