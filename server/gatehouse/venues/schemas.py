from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, ValidatorFunctionWrapHandler, WrapValidator

from gatehouse.core.identifiers import Bic, Iban, Siren, VatNumber
from gatehouse.core.schemas import (
    Email,
    Language,
    MultilineText,
    Name,
    Phone,
    RequestModel,
    ResponseModel,
    SingleLineText,
)
from gatehouse.core.updates import UpdateRequest

get_timezone_names = cache(available_timezones)


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise ValueError("expected an IANA time zone name, such as Europe/Paris")
    return timezone


def accept_blank(value: object, validate_value: ValidatorFunctionWrapHandler) -> object:
    """A blank value clears the field, and is exempt from its format."""
    return "" if isinstance(value, str) and not value.strip() else validate_value(value)


BlankAsEmpty = WrapValidator(accept_blank)
Timezone = Annotated[Name, AfterValidator(validate_timezone)]


class LocationCreate(RequestModel):
    name: Name
    timezone: Timezone
    address: MultilineText
    phone: Annotated[Phone, BlankAsEmpty] = ""
    email: Annotated[Email, BlankAsEmpty] = ""


class LocationQuery(RequestModel):
    include_archived: bool = False


class LocationResponse(ResponseModel):
    id: UUID
    name: str
    timezone: str
    address: str
    phone: str
    email: str
    archived: bool
    version: int


class LocationUpdate(UpdateRequest):
    name: Name | None = None
    timezone: Timezone | None = None
    address: MultilineText | None = None
    phone: Annotated[Phone | None, BlankAsEmpty] = None
    email: Annotated[Email | None, BlankAsEmpty] = None


class OrganizationUpdate(UpdateRequest):
    clearable_fields = frozenset({"logo_file_id"})

    name: Name | None = None
    language: Language | None = None
    legal_name: SingleLineText | None = None
    address: MultilineText | None = None
    siren: Annotated[Siren | None, BlankAsEmpty] = None
    vat_number: Annotated[VatNumber | None, BlankAsEmpty] = None
    iban: Annotated[Iban | None, BlankAsEmpty] = None
    bic: Annotated[Bic | None, BlankAsEmpty] = None
    logo_file_id: UUID | None = None


class OrganizationResponse(ResponseModel):
    id: UUID
    name: str
    language: Language
    legal_name: str
    address: str
    siren: str
    vat_number: str
    iban: str
    bic: str
    logo_file_id: UUID | None
    version: int


class MemberLanguageUpdate(RequestModel):
    language: Language


class TimezoneResponse(ResponseModel):
    name: str
    city: str
    country: str
