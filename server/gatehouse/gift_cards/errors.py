from gatehouse.core.errors import ApiError


class GiftCardUnknownError(ApiError):
    code = "gift_card_unknown"
    template = "no gift card of the organization has this code"
    status = 404


class GiftCardExpiredError(ApiError):
    code = "gift_card_expired"
    template = "gift card is past expires_on={expires_on}"


class GiftCardInsufficientError(ApiError):
    code = "gift_card_insufficient"
    template = "amount_cents={amount_cents} exceeds the gift card's balance_cents={balance_cents}"
