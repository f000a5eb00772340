"""Keyset pagination: a cursor is the encoded sort key of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.schemas import RequestModel, ResponseModel

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class PageQuery(RequestModel):
    cursor: Annotated[str | None, Field(max_length=2_000)] = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError(field="cursor", message="is not a cursor of this list") from error


def create_page(
    items: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], Any]
) -> Page[ItemT]:
    """Build a page from the result of a query for `limit + 1` rows."""
    if len(items) <= limit:
        return Page(items=list(items))
    cursor = urlsafe_b64encode(to_json(get_sort_key(items[limit - 1]))).decode()
    return Page(items=list(items[:limit]), next_cursor=cursor)
