from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from gatehouse.core.identifiers import Siren, VatNumber
from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import (
    Email,
    Language,
    MultilineText,
    Name,
    Phone,
    RequestModel,
    ResponseModel,
    SingleLineText,
    Version,
)

Address = Annotated[MultilineText, Field(min_length=1, max_length=500)]


def reject_null(value: str | None) -> str:
    if value is None:
        raise ValueError("must not be null")
    return value


class OptionalCustomerFields(RequestModel):
    email: Email | None = None
    phone: Phone | None = None
    company: Name | None = None
    billing_address: Address | None = None
    siren: Siren | None = None
    vat_number: VatNumber | None = None
    language: Language | None = None


class CustomerCreate(OptionalCustomerFields):
    name: Name


class CustomerUpdate(OptionalCustomerFields):
    """An omitted field is unchanged, and null clears it."""

    version: Version
    name: Annotated[Name | None, AfterValidator(reject_null)] = None


class CustomerQuery(PageQuery):
    search: SingleLineText = ""


class DuplicateQuery(RequestModel):
    email: SingleLineText = ""
    phone: SingleLineText = ""
    excluded_id: Annotated[UUID | None, Field(description="The customer being edited.")] = None


class CustomerResponse(ResponseModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    company: str | None
    billing_address: str | None
    siren: str | None
    vat_number: str | None
    language: Language | None
    version: int
