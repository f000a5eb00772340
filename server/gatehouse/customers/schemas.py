from uuid import UUID

from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import (
    Email,
    Language,
    Name,
    Phone,
    RequestModel,
    ResponseModel,
    SingleLineText,
)


class CustomerCreate(RequestModel):
    name: Name
    email: Email | None = None
    phone: Phone | None = None
    company: Name | None = None
    language: Language | None = None


class CustomerQuery(PageQuery):
    search: SingleLineText = ""


class CustomerResponse(ResponseModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    company: str | None
    language: Language | None
    version: int
