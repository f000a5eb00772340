"""Base classes and field types for request and response schemas."""

from datetime import UTC, date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_AMOUNT_CENTS = 1_000_000_000
MAX_QUANTITY = 2_000
MAX_LINE_COUNT = 300

SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f\u0085\u2028\u2029]*$"
MULTILINE_PATTERN = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_record(cls, record: object, **values: Any) -> Self:
        """Build the response from `values`, reading every other field from `record`."""
        attributes = {name: getattr(record, name) for name in cls.model_fields.keys() - values}
        return cls(**attributes, **values)


class Language(StrEnum):
    ENGLISH = "en"
    FRENCH = "fr"


def format_vat_rate(vat_rate: Decimal) -> str:
    return f"{vat_rate.normalize():f}"


def require_string(value: object) -> object:
    """Reject numbers, which pydantic would otherwise read as Unix timestamps."""
    if isinstance(value, int | float):
        raise ValueError("expected an ISO 8601 string")
    return value


Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=200, pattern=SINGLE_LINE_PATTERN
    ),
]
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=SINGLE_LINE_PATTERN)
]
MultilineText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2_000, pattern=MULTILINE_PATTERN)
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^\+?[0-9 ().\u00a0\u202f/-]{4,30}$")
]
Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
PositiveCents = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT_CENTS)]
Count = Annotated[int, Field(strict=True, ge=0, le=MAX_QUANTITY)]
Quantity = Annotated[int, Field(strict=True, ge=1, le=MAX_QUANTITY)]
Capacity = Annotated[int, Field(strict=True, ge=0, le=100_000)]
Version = Annotated[int, Field(strict=True, ge=1, le=2**31)]
VatRate = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=3),
    PlainSerializer(format_vat_rate, when_used="json"),
    WithJsonSchema({"type": "string", "description": 'A percentage, such as "5.5".'}),
]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    BeforeValidator(require_string),
]
LocalDate = Annotated[
    date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1)), BeforeValidator(require_string)
]
