from gatehouse.core.errors import ApiError


class AmountExceedsBalanceError(ApiError):
    code = "amount_exceeds_balance"
    template = "amount_cents={amount_cents} exceeds balance_cents={balance_cents}"


class TenderedBelowAmountError(ApiError):
    code = "tendered_below_amount"
    template = "tendered_cents={tendered_cents} is below amount_cents={amount_cents}"
