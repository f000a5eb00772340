from gatehouse.core.errors import ApiError


class InvalidCodeError(ApiError):
    code = "sign_in_code_invalid"
    template = "sign-in code is incorrect, expired or already used"
    status = 401
    commits_transaction = True


class OrganizationRequiredError(ApiError):
    code = "organization_required"
    template = "email belongs to several organizations; repeat the request with organizationId"


class TillLockedError(ApiError):
    code = "till_locked"
    template = "device is locked on till_id={till_id}"
    status = 403


class InvalidPinError(ApiError):
    code = "pin_invalid"
    template = "pin is incorrect; remaining_attempt_count={remaining_attempt_count}"
    status = 403
    commits_transaction = True


class PinLockoutError(ApiError):
    code = "pin_lockout"
    template = "too many incorrect PINs; retry_after_seconds={retry_after_seconds}"
    status = 429


class PinNotSetError(ApiError):
    code = "pin_not_set"
    template = "member_id={member_id} has no PIN"
    status = 403


class PinChangeDeniedError(ApiError):
    code = "pin_change_denied"
    template = (
        "setting the PIN of member_id={member_id} needs an e-mail sign-in as that member, "
        "or as a manager who holds all of that member's permissions and locations"
    )
    status = 403


class ApproverDeniedError(ApiError):
    code = "approver_denied"
    template = "member_id={member_id} lacks permission={permission} at this location"
    status = 403


class InvalidApprovalError(ApiError):
    code = "approval_invalid"
    template = "Approval-Id names an approval that is unknown, spent or expired"
    status = 403
