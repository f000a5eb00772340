from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    ConfigDict,
    Field,
    HttpUrl,
    StrictBool,
)

from gatehouse.billing.models import PaymentTargetType
from gatehouse.core.schemas import Email, Name, PositiveCents, RequestModel, ResponseModel, Version
from gatehouse.payment_links.models import PaymentLinkStatus


class PaymentProviderUpdate(RequestModel):
    version: Version
    enabled: StrictBool
    checkout_url: HttpUrl
    rotate_secret: StrictBool = False


class PaymentProviderResponse(ResponseModel):
    enabled: bool
    checkout_url: str | None
    webhook_url: str
    secret: Annotated[
        str | None, Field(description="Only in the response that creates or rotates it.")
    ] = None
    version: int


class PaymentLinkAvailability(ResponseModel):
    is_available: bool


class PaymentLinkCreate(RequestModel):
    target_type: PaymentTargetType
    target_id: UUID
    amount_cents: Annotated[PositiveCents | None, Field(description="Defaults to the balance.")] = (
        None
    )


class PaymentLinkQuery(RequestModel):
    target_id: UUID


class PaymentLinkMail(RequestModel):
    email: Email


class PaymentLinkResponse(ResponseModel):
    id: UUID
    url: str
    target_type: PaymentTargetType
    target_id: UUID
    amount_cents: int
    status: PaymentLinkStatus
    has_failed: bool
    expires_at: datetime


class WebhookData(RequestModel):
    model_config = ConfigDict(extra="ignore")

    link_id: UUID
    external_ref: Name
    amount_cents: PositiveCents
    currency: Literal["EUR"]


class WebhookEvent(RequestModel):
    model_config = ConfigDict(extra="ignore")

    type: Literal["payment.succeeded", "payment.failed"]
    data: WebhookData


class LinkRefundKind(StrEnum):
    # Received by link and no longer owed: paid late or twice, or cancelled since.
    OVERPAYMENT = "overpayment"
    # Already in the accounts as a refund.
    REFUND = "refund"


class LinkRefund(ResponseModel):
    id: Annotated[UUID, Field(description="The payment's id.")]
    kind: LinkRefundKind
    amount_cents: int
    external_ref: Annotated[str | None, Field(description="The transaction to refund.")]
    target_type: PaymentTargetType
    target_id: UUID
    customer_name: str | None
    created_at: datetime


class LinkRefundQuery(RequestModel):
    location_id: UUID


class LinkRefundCompletion(RequestModel):
    amount_cents: Annotated[PositiveCents, Field(description="What was refunded at the provider.")]


class PublicPayment(ResponseModel):
    checkout_url: str
    amount_cents: int
    has_failed: bool
