from gatehouse.core.errors import ApiError


class DataRequestStatusError(ApiError):
    code = "data_request_status_conflict"
    template = "the action is not allowed for a data request with status={status}"
