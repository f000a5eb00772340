"""Requests, builds, streams and expires accounting exports."""

from collections.abc import AsyncIterator
from contextlib import suppress
from datetime import timedelta
from itertools import count
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context, Transaction
from gatehouse.core.localization import Localizer
from gatehouse.core.permissions import Permission
from gatehouse.core.services import MailRejectedError
from gatehouse.data_requests.errors import DataRequestStatusError
from gatehouse.data_requests.export_tables import EXPORT_TABLES
from gatehouse.data_requests.models import (
    DataRequest,
    DataRequestKind,
    DataRequestStatus,
    ExportChunk,
    ExportFile,
)
from gatehouse.data_requests.schemas import ExportCreate
from gatehouse.data_requests.spreadsheet import BYTE_ORDER_MARK, format_rows
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import send_mail
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_organization
from gatehouse.reports.scope import ReportScope
from gatehouse.venues.service import list_locations

BUILD_EXPORT_JOB = "data_requests.build_export"
ANNOUNCE_EXPORT_JOB = "data_requests.announce_export"
ROWS_PER_CHUNK = 2_000
RETENTION = timedelta(days=30)


async def request_export(context: Context, request: ExportCreate) -> DataRequest:
    context.actor.check_permission(Permission.DATA_EXPORT)
    export = context.add_record(
        DataRequest(
            kind=DataRequestKind.ACCOUNTING_EXPORT,
            status=DataRequestStatus.REQUESTED,
            requested_by=context.actor.member_id,
            created_at=context.now,
            start_date=request.start_date,
            end_date=request.end_date,
            location_ids=[location.id for location in await list_locations(context)],
            language=request.language or (await get_organization(context)).language,
        )
    )
    schedule_job(context, BUILD_EXPORT_JOB, {"data_request_id": export.id})
    record_audit_entry(context, AuditAction.DATA_REQUEST_EXPORT_REQUESTED, export.id, None)
    context.publish_change(Entity.DATA_REQUEST, export.id, None)
    return export


async def write_file(context: Context, export: DataRequest, file: ExportFile) -> None:
    assert export.start_date and export.end_date and export.language  # noqa: PT018
    table, localizer = EXPORT_TABLES[file], Localizer(export.language)
    chunk_indexes = count()

    async def append_chunk(text: str) -> None:
        await context.db_session.execute(
            insert(ExportChunk).values(
                data_request_id=export.id,
                file=file,
                chunk_index=next(chunk_indexes),
                content=text.encode(),
            )
        )

    header = [localizer.translate_text(f"data_requests.column_{name}") for name in table.columns]
    await append_chunk(BYTE_ORDER_MARK + format_rows([header], export.language))
    scope = ReportScope(export.location_ids, export.start_date, export.end_date)
    result = await context.db_session.stream(
        table.select_rows(scope).execution_options(yield_per=ROWS_PER_CHUNK)
    )
    async for rows in result.partitions():
        cells = (table.build_cells(row, localizer) for row in rows)
        await append_chunk(format_rows(cells, export.language))


async def build_export(context: Context, payload: dict[str, Any]) -> None:
    export = await context.get_record(DataRequest, UUID(payload["data_request_id"]), lock=True)
    for file in ExportFile:
        await write_file(context, export, file)
    export.status = DataRequestStatus.DONE
    export.completed_at = context.now
    context.publish_change(Entity.DATA_REQUEST, export.id, None)
    # A separate job, so that an SMTP outage does not hold the files back.
    schedule_job(context, ANNOUNCE_EXPORT_JOB, payload)


async def announce_export(context: Context, payload: dict[str, Any]) -> None:
    export = await context.get_record(DataRequest, UUID(payload["data_request_id"]))
    member = await context.get_record(Member, export.requested_by)
    if not member.active:
        return
    localizer = Localizer(member.language or (await get_organization(context)).language)
    with suppress(MailRejectedError):
        await send_mail(
            context,
            recipient=member.email,
            subject=localizer.translate_text("data_requests.ready_subject"),
            localizer=localizer,
            template_name="data_requests/templates/export_ready",
            variables={"day_count": RETENTION.days},
        )


async def check_export_available(context: Context, data_request_id: UUID) -> None:
    export = await context.get_record(DataRequest, data_request_id)
    for location_id in export.location_ids:
        context.actor.check_location(location_id)
    is_export = export.kind is DataRequestKind.ACCOUNTING_EXPORT
    if not is_export or export.status is not DataRequestStatus.DONE:
        raise DataRequestStatusError(status=export.status)


async def stream_file(
    engine: AsyncEngine, data_request_id: UUID, file: ExportFile
) -> AsyncIterator[bytes]:
    """Runs after the request's transaction. One cursor gives the whole file one snapshot."""
    async with engine.connect() as connection:
        chunks = await connection.stream_scalars(
            select(ExportChunk.content)
            .where(ExportChunk.data_request_id == data_request_id, ExportChunk.file == file)
            .order_by(ExportChunk.chunk_index)
            .execution_options(yield_per=1)
        )
        async for chunk in chunks:
            yield chunk


async def expire_exports(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    expired_ids = await transaction.db_session.scalars(
        update(DataRequest)
        .where(
            DataRequest.kind == DataRequestKind.ACCOUNTING_EXPORT,
            DataRequest.status == DataRequestStatus.DONE,
            condition,
        )
        .values(status=DataRequestStatus.EXPIRED)
        .returning(DataRequest.id)
    )
    await transaction.db_session.execute(
        delete(ExportChunk).where(ExportChunk.data_request_id.in_(expired_ids.all()))
    )


async def delete_expired_exports(transaction: Transaction) -> None:
    await expire_exports(transaction, DataRequest.completed_at < transaction.now - RETENTION)
