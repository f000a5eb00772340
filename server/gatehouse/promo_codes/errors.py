from gatehouse.core.errors import ApiError


class PromoCodeUnknownError(ApiError):
    code = "promo_code_unknown"
    template = "promoCode matches no code of location_id={location_id}"


class PromoCodeNotStartedError(ApiError):
    code = "promo_code_not_started"
    template = "promo_code={promo_code} is valid from starts_on={starts_on}"


class PromoCodeEndedError(ApiError):
    code = "promo_code_ended"
    template = "promo_code={promo_code} is archived or past its ends_on"


class PromoCodeUsedUpError(ApiError):
    code = "promo_code_used_up"
    template = "promo_code={promo_code} has reached its max_use_count"


class PromoCodeNotApplicableError(ApiError):
    code = "promo_code_not_applicable"
    template = "promo_code={promo_code} discounts none of the lines"


class PromoCodeTakenError(ApiError):
    code = "promo_code_taken"
    template = "promo_code={promo_code} already exists at the location"
