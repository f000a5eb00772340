"""What the main screens read of the features that the in-memory API leaves out."""

from fastapi import APIRouter

from gatehouse.checkout.schemas import AdmissionResponse
from gatehouse.core.pagination import Page
from gatehouse.payment_links.schemas import PaymentLinkAvailability
from gatehouse.promotions.schemas import PromoCodeAvailability

router = APIRouter()


@router.get("/closures")
@router.get("/customer-duplicates")
@router.get("/day-prices")
@router.get("/link-refunds")
@router.get("/overpayments")
@router.get("/payment-links")
@router.get("/resources")
@router.get("/slots/{slot_id}/guides")
@router.get("/suppliers")
async def get_empty_page() -> Page[None]:
    return Page(items=[])


@router.get("/promo-code-availability")
async def get_promo_code_availability() -> PromoCodeAvailability:
    return PromoCodeAvailability(has_live_code=False)


@router.get("/payment-provider/availability")
async def get_payment_link_availability() -> PaymentLinkAvailability:
    return PaymentLinkAvailability(is_available=False)


@router.get("/payment-targets/{target_type}/{target_id}/admission")
async def get_admission() -> AdmissionResponse:
    return AdmissionResponse(admissible_count=0, used_count=0)
