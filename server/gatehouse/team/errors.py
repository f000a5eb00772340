from gatehouse.core.errors import ApiError


class MemberEmailTakenError(ApiError):
    code = "member_email_taken"
    template = "email already belongs to a member of this organization"


class OwnerRequiredError(ApiError):
    code = "owner_required"
    template = "only a member with role=owner can grant or change that role"
    status = 403


class LastOwnerError(ApiError):
    code = "last_owner"
    template = "member_id={member_id} is the only active member with role=owner"


class MemberInactiveError(ApiError):
    code = "member_inactive"
    template = "member_id={member_id} is deactivated"
