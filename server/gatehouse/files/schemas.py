from uuid import UUID

from gatehouse.core.schemas import ResponseModel


class FileResponse(ResponseModel):
    id: UUID
    name: str
    media_type: str
    size_bytes: int
