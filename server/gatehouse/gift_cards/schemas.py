from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatehouse.core.schemas import Name, RequestModel, ResponseModel, Version
from gatehouse.gift_cards.models import GiftCardEntryKind


class GiftCardLookup(RequestModel):
    code: Name


class GiftCardSettingsUpdate(RequestModel):
    version: Version
    validity_months: Annotated[int, Field(strict=True, ge=1, le=120)]


class GiftCardSettingsResponse(ResponseModel):
    validity_months: int
    version: int


class GiftCardResponse(ResponseModel):
    id: UUID
    code: str
    initial_cents: int
    balance_cents: int
    expires_on: date


class GiftCardEntryResponse(ResponseModel):
    id: UUID
    kind: GiftCardEntryKind
    amount_cents: int
    location_name: str
    member_name: str | None
    created_at: datetime


class GiftCardDetail(GiftCardResponse):
    is_expired: bool
    entries: Annotated[list[GiftCardEntryResponse], Field(description="Latest first.")]
