from typing import Annotated

from gatehouse.auth.dependencies import require_permission
from gatehouse.billing.schemas import PaymentResponse
from gatehouse.checkout import service
from gatehouse.checkout.schemas import PaymentCreate
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router

router = create_router("payments")


@router.post("/payments", status_code=201)
async def create_payment(
    body: PaymentCreate, context: Annotated[Context, require_permission(Permission.PAYMENT_TAKE)]
) -> PaymentResponse:
    return PaymentResponse.from_record(await service.take_payment(context, body))
