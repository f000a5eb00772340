"""What each kind of import produces before anything is written, and bulk writing."""

from collections.abc import Awaitable, Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, func, insert, literal_column, select
from sqlalchemy.dialects.postgresql import JSON

from gatehouse.core.context import Context
from gatehouse.core.database import OrganizationRecord
from gatehouse.imports.schemas import PreviewRecord

PREVIEW_RECORD_COUNT = 20
# Other requests run between two batches.
BATCH_SIZE = 500

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Plan:
    record_count: int
    first_records: list[PreviewRecord]
    write_records: Callable[[], Awaitable[None]]
    total_cents: int | None = None
    prepaid_cents: int | None = None


def split_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    for index in range(0, len(items), BATCH_SIZE):
        yield items[index : index + BATCH_SIZE]


async def insert_records(
    context: Context, model: type[OrganizationRecord], records: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `records`, which all have the same keys, into the actor's organization.

    A batch is one JSON parameter, because binding each value takes longer than inserting it.
    """
    if not records:
        return
    organization = {"organization_id": context.actor.organization_id}
    column_names = [*records[0], *organization]
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("batch", type_=Text), JSON)
    ).table_valued(*column_names)
    statement = insert(model).from_select(column_names, select(rows))
    connection = await context.db_session.connection()
    for batch in split_batches(records):
        batch_json = to_json([{**record, **organization} for record in batch]).decode()
        await connection.execute(statement, {"batch": batch_json})
