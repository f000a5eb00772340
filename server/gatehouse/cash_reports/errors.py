from gatehouse.core.errors import ApiError


class CashSessionClosedError(ApiError):
    code = "cash_session_closed"
    template = "cash_session_id={cash_session_id} is closed"


class CashSessionHasPendingPaymentError(ApiError):
    code = "cash_session_payment_pending"
    template = "cash_session_id={cash_session_id} has payments with status=pending"


class CashInsufficientError(ApiError):
    code = "cash_insufficient"
    template = "amount_cents={amount_cents} exceeds expected_cents={expected_cents}"
