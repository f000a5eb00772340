from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from gatehouse.core.schemas import MultilineText, Name, RequestModel, ResponseModel

get_timezone_names = cache(available_timezones)


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise ValueError("expected an IANA time zone name, such as Europe/Paris")
    return timezone


Timezone = Annotated[Name, AfterValidator(validate_timezone)]


class LocationCreate(RequestModel):
    name: Name
    timezone: Timezone
    address: MultilineText


class LocationResponse(ResponseModel):
    id: UUID
    name: str
    timezone: str
    address: str
    version: int
