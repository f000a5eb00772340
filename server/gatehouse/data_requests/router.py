from typing import Annotated
from uuid import UUID

from fastapi import Body, Query, Request
from fastapi.responses import StreamingResponse

from gatehouse.auth.dependencies import MemberContext, require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.data_requests import deletions, exports, queries
from gatehouse.data_requests.models import ExportFile
from gatehouse.data_requests.schemas import (
    DataRequestCreate,
    DataRequestQuery,
    DataRequestResponse,
    DeletionPreview,
    ExportCreate,
)

router = create_router("data_requests")

OwnerContext = Annotated[Context, require_permission(Permission.DATA_DELETE)]


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


@router.get("/data-requests")
async def list_data_requests(
    query: Annotated[DataRequestQuery, Query()], context: MemberContext
) -> Page[DataRequestResponse]:
    """Exports need `data.export`. Without `data.delete`, only one's own deletions are listed."""
    return await queries.list_data_requests(context, query)


@router.post("/data-requests", status_code=201)
async def create_data_request(
    body: Annotated[DataRequestCreate, Body()], context: MemberContext
) -> DataRequestResponse:
    """An export needs `data.export`, and a customer's deletion `customer.edit`."""
    if isinstance(body, ExportCreate):
        data_request = await exports.request_export(context, body)
    else:
        data_request = await deletions.request_deletion(context, body)
    return await queries.get_data_request(context, data_request.id)


@router.get("/data-requests/{data_request_id}/files/{file}", response_class=CsvResponse)
async def download_export_file(
    data_request_id: UUID,
    file: ExportFile,
    request: Request,
    context: Annotated[Context, require_permission(Permission.DATA_EXPORT)],
) -> CsvResponse:
    await exports.check_export_available(context, data_request_id)
    return CsvResponse(
        exports.stream_file(request.app.state.engine, data_request_id, file),
        headers={"Content-Disposition": f'attachment; filename="{file}.csv"'},
    )


@router.get("/data-requests/{data_request_id}/preview")
async def preview_deletion(data_request_id: UUID, context: OwnerContext) -> DeletionPreview:
    return await deletions.preview_deletion(context, data_request_id)


@router.post("/data-requests/{data_request_id}/confirm")
async def confirm_deletion(data_request_id: UUID, context: OwnerContext) -> DataRequestResponse:
    await deletions.confirm_deletion(context, data_request_id)
    return await queries.get_data_request(context, data_request_id)


@router.post("/data-requests/{data_request_id}/decline")
async def decline_deletion(data_request_id: UUID, context: OwnerContext) -> DataRequestResponse:
    await deletions.decline_deletion(context, data_request_id)
    return await queries.get_data_request(context, data_request_id)
