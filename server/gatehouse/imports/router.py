from typing import Annotated

from fastapi import Query, Request
from fastapi.concurrency import run_in_threadpool

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.files.upload import UPLOAD_OPENAPI, read_upload
from gatehouse.imports import service
from gatehouse.imports.schemas import (
    ColumnsQuery,
    ImportColumns,
    ImportPreview,
    ImportQuery,
    ImportResult,
)

router = create_router("imports")

ImportContext = Annotated[Context, require_permission(Permission.DATA_IMPORT)]


@router.post("/imports/columns", openapi_extra=UPLOAD_OPENAPI)
async def read_import_columns(
    query: Annotated[ColumnsQuery, Query()], request: Request, _context: ImportContext
) -> ImportColumns:
    """Lists the columns of a CSV file of up to 10 MB and 50,000 rows, and suggests their fields."""
    _, content = await read_upload(request)
    return await run_in_threadpool(service.describe_columns, query.kind, content)


@router.post("/imports/preview", openapi_extra=UPLOAD_OPENAPI)
async def preview_import(
    query: Annotated[ImportQuery, Query()], request: Request, context: ImportContext
) -> ImportPreview:
    """Reports what `POST /imports` would do, and writes nothing."""
    _, content = await read_upload(request)
    return await service.preview_import(context, query, content)


@router.post("/imports", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def create_import(
    query: Annotated[ImportQuery, Query()], request: Request, context: ImportContext
) -> ImportResult:
    """Imports every new record, or none if a row has an error. A repeat adds nothing."""
    _, content = await read_upload(request)
    return await service.run_import(context, query, content)
