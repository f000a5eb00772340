from uuid import UUID

from gatehouse.billing.models import PaymentMethod, PaymentTargetType
from gatehouse.core.schemas import Name, PositiveCents, RequestModel


class PaymentCreate(RequestModel):
    target_type: PaymentTargetType
    target_id: UUID
    method: PaymentMethod
    amount_cents: PositiveCents
    tendered_cents: PositiveCents | None = None
    external_ref: Name | None = None
