from datetime import datetime
from uuid import UUID

from gatehouse.billing.models import PaymentMethod, PaymentStatus, PaymentTargetType
from gatehouse.core.schemas import ResponseModel


class PaymentResponse(ResponseModel):
    id: UUID
    target_type: PaymentTargetType
    target_id: UUID
    method: PaymentMethod
    status: PaymentStatus
    amount_cents: int
    tendered_cents: int | None
    change_cents: int
    external_ref: str | None
    member_id: UUID | None
    created_at: datetime
