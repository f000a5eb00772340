from typing import Annotated
from uuid import UUID

from fastapi import Request, Response

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import RequestTransaction, create_router
from gatehouse.files import service
from gatehouse.files.models import FileKind
from gatehouse.files.schemas import FileResponse
from gatehouse.files.upload import UPLOAD_OPENAPI, read_upload

router = create_router("files")

UPLOAD_PERMISSIONS = (
    Permission.CATALOG_MANAGE,
    Permission.DOCUMENT_MANAGE,
    Permission.ORGANIZATION_MANAGE,
)


@router.post("/files", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def upload_file(
    kind: FileKind,
    request: Request,
    context: Annotated[Context, require_permission(*UPLOAD_PERMISSIONS)],
) -> FileResponse:
    """Takes up to 10 MB. A file that no record refers to within a day is deleted."""
    name, content = await read_upload(request)
    return FileResponse.from_record(await service.store_file(context, name, content, kind))


@router.get("/images/{file_id}", response_class=Response)
async def get_image(file_id: UUID, transaction: RequestTransaction) -> Response:
    """A logo or a photo, as PNG or JPEG."""
    image = await service.get_public_image(transaction, file_id)
    return await service.create_file_response(transaction, image)
