from gatehouse.core.errors import ApiError


class MemberNotAtLocationError(ApiError):
    code = "member_not_at_location"
    template = "member_id={member_id} is deactivated or lacks location_id={location_id}"
