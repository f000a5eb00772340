from gatehouse.core.errors import ApiError


class AmountExceedsBalanceError(ApiError):
    code = "amount_exceeds_balance"
    template = "amount_cents={amount_cents} exceeds balance_cents={balance_cents}"


class TenderedBelowAmountError(ApiError):
    code = "tendered_below_amount"
    template = "tendered_cents={tendered_cents} is below amount_cents={amount_cents}"


class TenderNotAllowedError(ApiError):
    code = "tender_not_allowed"
    template = "method={method} can pay at most payable_cents={payable_cents} of these lines"


class PaymentPendingError(ApiError):
    code = "payment_pending"
    template = "a card payment of pending_cents={pending_cents} must be resolved first"


class PaymentStatusError(ApiError):
    code = "payment_status_conflict"
    template = "the action is not allowed for payment_id={payment_id}"


class RefundExceedsPaidError(ApiError):
    code = "refund_exceeds_paid"
    template = "amount_cents={amount_cents} exceeds refundable_cents={refundable_cents}"


class RefundExceedsQuantityError(ApiError):
    code = "refund_exceeds_quantity"
    template = "qty={qty} exceeds refundable_qty={refundable_qty} for line_id={line_id}"


class GiftCardSpentError(ApiError):
    code = "gift_card_spent"
    template = "the gift card sold on line_id={line_id} has no balance to take back"


class DiscountExceedsTotalError(ApiError):
    code = "discount_exceeds_total"
    template = "amount_cents={amount_cents} exceeds the discountable total_cents={total_cents}"
