from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StringConstraints

from gatehouse.auth.schemas import Pin, PinHolder
from gatehouse.core.schemas import Cents, Name, RequestModel, ResponseModel
from gatehouse.core.updates import UpdateRequest

MAX_PORT = 65_535


def check_port(address: str) -> str:
    _, _, port = address.partition(":")
    if port and not 1 <= int(port) <= MAX_PORT:
        raise ValueError(f"port must be between 1 and {MAX_PORT}")
    return address


PrinterAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        max_length=200,
        pattern=r"^[A-Za-z0-9]([A-Za-z0-9.-]*[A-Za-z0-9])?(:[0-9]{1,5})?$",
    ),
    AfterValidator(check_port),
]
PaperWidth = Literal[58, 80]
MemberIds = Annotated[list[UUID], Field(max_length=200)]


class TillCreate(RequestModel):
    location_id: UUID
    name: Name
    member_ids: MemberIds
    printer_address: PrinterAddress | None = None
    paper_width_mm: PaperWidth = 80
    prints_by_default: StrictBool = False
    checks_in_by_default: StrictBool = False


class TillUpdate(UpdateRequest):
    clearable_fields = frozenset({"printer_address"})

    name: Name | None = None
    member_ids: MemberIds | None = None
    printer_address: Annotated[PrinterAddress | None, Field(description="null removes it.")] = None
    paper_width_mm: PaperWidth | None = None
    prints_by_default: StrictBool | None = None
    checks_in_by_default: StrictBool | None = None
    active: StrictBool | None = None


class TillQuery(RequestModel):
    location_id: UUID
    include_archived: bool = False


class TillSummary(ResponseModel):
    id: UUID
    name: str


class CashSessionCreate(RequestModel):
    opening_float_cents: Cents


class CashSessionResponse(ResponseModel):
    id: UUID
    till_id: UUID
    number: int
    opening_float_cents: int
    opened_at: datetime


class TillResponse(TillSummary):
    location_id: UUID
    member_ids: list[UUID]
    printer_address: str | None
    paper_width_mm: PaperWidth
    prints_by_default: bool
    checks_in_by_default: bool
    active: bool
    locked_at: datetime | None
    current_member_id: UUID | None
    version: int
    cash_session: Annotated[CashSessionResponse | None, Field(description="The open one.")]


class TillUnlock(RequestModel):
    member_id: UUID
    pin: Pin


class TillStaffMember(PinHolder):
    lockout_seconds: Annotated[int, Field(description="Until this member may try a PIN here.")]


class LocationStaffMember(PinHolder):
    can_set_pin: Annotated[bool, Field(description="Whether the caller may set this PIN.")]


class TillStaff(ResponseModel):
    till_name: str
    location_id: UUID
    location_name: str
    items: list[TillStaffMember]


class TillDeparture(ResponseModel):
    is_signed_out: bool
