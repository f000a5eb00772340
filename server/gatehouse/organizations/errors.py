from gatehouse.core.errors import ApiError


class LocationArchivedError(ApiError):
    code = "location_archived"
    template = "location_id={location_id} is archived"
