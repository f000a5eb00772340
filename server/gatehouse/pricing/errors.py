from gatehouse.core.errors import ApiError


class TotalChangedError(ApiError):
    code = "total_changed"
    template = "expected_total_cents={expected_total_cents} differs from total_cents={total_cents}"


def check_expected_total(expected_total_cents: int | None, total_cents: int) -> None:
    if expected_total_cents not in (None, total_cents):
        raise TotalChangedError(expected_total_cents=expected_total_cents, total_cents=total_cents)
