from typing import Annotated
from uuid import UUID

from gatehouse.auth.dependencies import require_permission
from gatehouse.billing.models import PaymentTargetType
from gatehouse.checkout import admission
from gatehouse.checkout.schemas import AdmissionResponse
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router

router = create_router("reservations")

ScannerContext = Annotated[Context, require_permission(Permission.TICKET_SCAN)]


@router.get("/payment-targets/{target_type}/{target_id}/admission")
async def get_admission(
    target_type: PaymentTargetType, target_id: UUID, context: ScannerContext
) -> AdmissionResponse:
    return await admission.get_admission(context, target_type, target_id)


@router.post("/payment-targets/{target_type}/{target_id}/check-in")
async def check_in_target(
    target_type: PaymentTargetType, target_id: UUID, context: ScannerContext
) -> AdmissionResponse:
    """Uses every ticket of the sale, reservation or invoice that is valid now."""
    return await admission.check_in_target(context, target_type, target_id)
