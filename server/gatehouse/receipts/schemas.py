from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from gatehouse.core.schemas import Email, RequestModel, ResponseModel

ReceiptIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=50, description="Of one sale, reservation or invoice."),
]


class ReceiptsPrint(RequestModel):
    receipt_ids: ReceiptIds
    till_id: Annotated[
        UUID | None, Field(description="The till whose journal records a reprint.")
    ] = None


class ReceiptsEmail(RequestModel):
    receipt_ids: ReceiptIds
    email: Email


class TextBlock(ResponseModel):
    kind: Literal["text"] = "text"
    text: str
    style: Literal["normal", "bold", "title"] = "normal"
    is_centered: bool = False


class RowBlock(ResponseModel):
    kind: Literal["row"] = "row"
    label: str
    value: str
    is_bold: bool = False


class RuleBlock(ResponseModel):
    kind: Literal["rule"] = "rule"


class QrBlock(ResponseModel):
    kind: Literal["qr"] = "qr"
    value: str


PrintBlock = TextBlock | RowBlock | RuleBlock | QrBlock


class PrintoutResponse(ResponseModel):
    title: str
    pages: Annotated[list[list[PrintBlock]], Field(description="The paper is cut after each.")]
