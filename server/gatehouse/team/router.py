from typing import Annotated

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.team import service
from gatehouse.team.schemas import MemberCreate, MemberResponse

router = create_router("team")


@router.post("/members", status_code=201)
async def create_member(
    body: MemberCreate, context: Annotated[Context, require_permission(Permission.MEMBER_MANAGE)]
) -> MemberResponse:
    return MemberResponse.from_record(await service.create_member(context, body))
