"""The three steps of an import. Each reads the uploaded file again, so that none is stored.

Work that grows with the file runs in a thread or in batches, off the event loop.
"""

from itertools import islice

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.context import Context
from gatehouse.imports.customers import plan_customers
from gatehouse.imports.errors import ImportHasErrorsError
from gatehouse.imports.gift_cards import plan_gift_cards
from gatehouse.imports.headings import FIELDS_BY_KIND, REQUIRED_FIELDS_BY_KIND, suggest_fields
from gatehouse.imports.plan import Plan
from gatehouse.imports.products import plan_products
from gatehouse.imports.reservations import plan_reservations
from gatehouse.imports.rows import MAX_QUOTED_LENGTH, Report, parse_rows
from gatehouse.imports.schemas import (
    ImportColumn,
    ImportColumns,
    ImportKind,
    ImportPreview,
    ImportQuery,
    ImportResult,
    SkippedRows,
)
from gatehouse.imports.table import Table, read_table
from gatehouse.organizations.service import get_location

EXAMPLE_COUNT = 2
MAX_LISTED_ERROR_COUNT = 100
MAX_LISTED_ROW_COUNT = 10

PLANNERS = {
    ImportKind.CUSTOMERS: plan_customers,
    ImportKind.PRODUCTS: plan_products,
    ImportKind.GIFT_CARDS: plan_gift_cards,
    ImportKind.RESERVATIONS: plan_reservations,
}
AUDIT_ACTIONS = {
    ImportKind.CUSTOMERS: AuditAction.LOCATION_CUSTOMERS_IMPORTED,
    ImportKind.PRODUCTS: AuditAction.LOCATION_PRODUCTS_IMPORTED,
    ImportKind.GIFT_CARDS: AuditAction.LOCATION_GIFT_CARDS_IMPORTED,
    ImportKind.RESERVATIONS: AuditAction.LOCATION_RESERVATIONS_IMPORTED,
}


def list_examples(table: Table, column_index: int) -> list[str]:
    cells = (row.cells[column_index] for row in table.rows if column_index < len(row.cells))
    return [text[:MAX_QUOTED_LENGTH] for text in islice(filter(None, cells), EXAMPLE_COUNT)]


def describe_columns(kind: ImportKind, content: bytes) -> ImportColumns:
    table = read_table(kind, content)
    fields = suggest_fields(kind, table.headings)
    return ImportColumns(
        row_count=len(table.rows),
        columns=[
            ImportColumn(
                heading=heading[:MAX_QUOTED_LENGTH],
                examples=list_examples(table, index),
                suggested_field=fields[index],
            )
            for index, heading in enumerate(table.headings)
        ],
        fields=FIELDS_BY_KIND[kind],
        required_fields=REQUIRED_FIELDS_BY_KIND[kind],
    )


async def create_plan(context: Context, query: ImportQuery, content: bytes, report: Report) -> Plan:
    location = await get_location(context, query.location_id)
    table = await run_in_threadpool(read_table, query.kind, content)
    rows = await run_in_threadpool(parse_rows, table, query, location.timezone, report)
    # A simultaneous import waits here, and then finds the records of this one.
    lock_id = func.hashtextextended(f"import:{context.actor.organization_id}", 0)
    await context.db_session.execute(func.pg_advisory_xact_lock(lock_id).select())
    return await PLANNERS[query.kind](context, location, rows, report)


def count_skipped_rows(report: Report) -> int:
    return sum(map(len, report.skipped_row_numbers.values()))


async def preview_import(context: Context, query: ImportQuery, content: bytes) -> ImportPreview:
    report = Report()
    plan = await create_plan(context, query, content, report)
    errors = sorted(report.errors, key=lambda error: error.row_number)
    return ImportPreview.from_record(
        plan,
        skipped_row_count=count_skipped_rows(report),
        error_count=len(errors),
        first_errors=errors[:MAX_LISTED_ERROR_COUNT],
        skipped_rows=[
            SkippedRows(
                reason=reason,
                row_count=len(row_numbers),
                first_row_numbers=sorted(row_numbers)[:MAX_LISTED_ROW_COUNT],
            )
            for reason, row_numbers in report.skipped_row_numbers.items()
            if row_numbers
        ],
    )


async def run_import(context: Context, query: ImportQuery, content: bytes) -> ImportResult:
    report = Report()
    plan = await create_plan(context, query, content, report)
    if report.errors:
        raise ImportHasErrorsError(error_count=len(report.errors))
    if plan.record_count:
        await plan.write_records()
        record_audit_entry(
            context,
            AUDIT_ACTIONS[query.kind],
            query.location_id,
            query.location_id,
            record_count=plan.record_count,
        )
    # Clients refetch by entity, so one change of each is enough.
    changes = {(change.entity, change.location_id): change for change in context.changes}
    context.changes.intersection_update(changes.values())
    return ImportResult.from_record(plan, skipped_row_count=count_skipped_rows(report))
