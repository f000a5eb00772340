from gatehouse.core.errors import ApiError


class MemberEmailTakenError(ApiError):
    code = "member_email_taken"
    template = "email already belongs to a member of this organization"


class OwnerRequiredError(ApiError):
    code = "owner_required"
    template = "only a member with role=owner can grant or change that role"
    status = 403
