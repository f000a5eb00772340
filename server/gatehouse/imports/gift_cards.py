"""Imports outstanding gift cards under their former codes. No payment or sale is recorded."""

from collections.abc import Collection, Sequence
from datetime import date

from fastapi.concurrency import run_in_threadpool

from gatehouse.core.context import Context
from gatehouse.gift_cards.models import GiftCard, GiftCardEntryKind
from gatehouse.gift_cards.service import append_gift_card_entry, compute_expiry_date
from gatehouse.imports.plan import PREVIEW_RECORD_COUNT, Plan, split_batches
from gatehouse.imports.rows import Report, Row, RowRejectedError, check_same_values
from gatehouse.imports.schemas import ImportField, PreviewRecord, SkipReason
from gatehouse.organizations.models import Location


def select_new_rows(
    rows: Sequence[Row], existing_codes: Collection[str], report: Report
) -> list[Row]:
    rows_by_code: dict[str, Row] = {}
    for row in rows:
        code = row.values[ImportField.CODE]
        if code in existing_codes:
            report.skip_rows(SkipReason.EXISTING, row)
        elif code in rows_by_code:
            try:
                check_same_values(
                    row, rows_by_code[code], [ImportField.BALANCE, ImportField.EXPIRY_DATE]
                )
                report.skip_rows(SkipReason.REPEATED, row)
            except RowRejectedError as error:
                report.add_error(error)
        else:
            rows_by_code[code] = row
    spent_rows = [row for row in rows_by_code.values() if row.values[ImportField.BALANCE] == 0]
    report.skip_rows(SkipReason.SPENT, *spent_rows)
    return [row for row in rows_by_code.values() if row.values[ImportField.BALANCE] > 0]


def get_expiry_date(row: Row, default_date: date) -> date:
    return (
        row.values[ImportField.EXPIRY_DATE].date
        if ImportField.EXPIRY_DATE in row.values
        else default_date
    )


async def write_gift_cards(
    context: Context, location: Location, rows: Sequence[Row], default_expiry_date: date
) -> None:
    for batch in split_batches(rows):
        for row in batch:
            balance_cents = row.values[ImportField.BALANCE]
            gift_card = GiftCard(
                code=row.values[ImportField.CODE],
                initial_cents=max(row.values.get(ImportField.INITIAL_AMOUNT, 0), balance_cents),
                balance_cents=0,
                expires_on=get_expiry_date(row, default_expiry_date),
                created_at=context.now,
            )
            context.add_record(gift_card)
            append_gift_card_entry(
                context, location, gift_card, GiftCardEntryKind.IMPORT, balance_cents
            )
        await context.db_session.flush()


async def plan_gift_cards(
    context: Context, location: Location, rows: Sequence[Row], report: Report
) -> Plan:
    existing_codes = await context.db_session.scalars(
        context.select_records(GiftCard).with_only_columns(GiftCard.code)
    )
    new_rows = await run_in_threadpool(select_new_rows, rows, set(existing_codes), report)
    default_expiry_date = await compute_expiry_date(context, location)
    return Plan(
        record_count=len(new_rows),
        first_records=[
            PreviewRecord(
                row_number=row.number,
                name=row.values[ImportField.CODE],
                amount_cents=row.values[ImportField.BALANCE],
                expires_on=get_expiry_date(row, default_expiry_date),
            )
            for row in new_rows[:PREVIEW_RECORD_COUNT]
        ],
        write_records=lambda: write_gift_cards(context, location, new_rows, default_expiry_date),
        total_cents=sum(row.values[ImportField.BALANCE] for row in new_rows),
    )
