from gatehouse.core.errors import ApiError


class InvalidCodeError(ApiError):
    code = "sign_in_code_invalid"
    template = "sign-in code is incorrect, expired or already used"
    status = 401
    commits_transaction = True


class OrganizationRequiredError(ApiError):
    code = "organization_required"
    template = "email belongs to several organizations; repeat the request with organizationId"
