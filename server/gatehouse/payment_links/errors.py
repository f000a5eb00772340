from gatehouse.core.errors import ApiError


class PaymentProviderMissingError(ApiError):
    code = "payment_provider_missing"
    template = "the organization has no enabled payment provider"


class PaymentLinkStatusError(ApiError):
    code = "payment_link_status_conflict"
    template = "the action is not allowed for a payment link with status={status}"


class WebhookSignatureError(ApiError):
    code = "webhook_signature_invalid"
    template = "webhook-signature or webhook-timestamp is invalid"
    status = 401


class WebhookAmountError(ApiError):
    code = "webhook_amount_mismatch"
    template = "amount_cents={amount_cents} differs from expected_cents={expected_cents}"


class LinkRefundChangedError(ApiError):
    code = "link_refund_changed"
    template = "amount_cents={amount_cents} differs from outstanding_cents={outstanding_cents}"
