from gatehouse.core.errors import ApiError


class CashSessionRequiredError(ApiError):
    code = "cash_session_required"
    template = "till_id={till_id} has no open cash session"


class CashSessionOpenError(ApiError):
    code = "cash_session_open"
    template = "till_id={till_id} has an open cash session"


class TillRequiredError(ApiError):
    code = "till_required"
    template = "several tills are open at this location; repeat the request with tillId"


class TillArchivedError(ApiError):
    code = "till_archived"
    template = "till_id={till_id} has active=false"


class TillStaffRequiredError(ApiError):
    code = "till_staff_required"
    template = "member_id={member_id} is not on the staff of till_id={till_id}"
    status = 403
