from gatehouse.core.errors import ApiError


class QuantityBelowUsedError(ApiError):
    code = "quantity_below_used"
    template = "qty={qty} is below used_count={used_count} for line_id={line_id}"
