from typing import Annotated
from uuid import UUID

from fastapi import Response

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission, Role
from gatehouse.core.routing import create_router
from gatehouse.organizations.service import get_organization
from gatehouse.team import invitations, permission_editing, queries, service
from gatehouse.team.schemas import (
    MemberCreate,
    MemberResponse,
    MemberUpdate,
    PermissionsUpdate,
    RoleResponse,
)

router = create_router("team")

ViewerContext = Annotated[
    Context, require_permission(Permission.MEMBER_MANAGE, Permission.PERMISSION_MANAGE)
]
MemberEditorContext = Annotated[Context, require_permission(Permission.MEMBER_MANAGE)]
PermissionEditorContext = Annotated[Context, require_permission(Permission.PERMISSION_MANAGE)]


@router.get("/members")
async def list_members(context: ViewerContext) -> Page[MemberResponse]:
    """The team of the caller's locations: active members first, by name."""
    return Page(items=await queries.list_members(context))


@router.post("/members", status_code=201)
async def create_member(body: MemberCreate, context: MemberEditorContext) -> MemberResponse:
    """Adds the member and e-mails them an invitation."""
    member = await service.create_member(context, body)
    return await queries.get_member(context, member.id)


@router.get("/members/{member_id}")
async def get_member(member_id: UUID, context: ViewerContext) -> MemberResponse:
    return await queries.get_member(context, member_id)


@router.patch("/members/{member_id}")
async def update_member(
    member_id: UUID, body: MemberUpdate, context: MemberEditorContext
) -> MemberResponse:
    await service.update_member(context, member_id, body)
    return await queries.get_member(context, member_id)


@router.post("/members/{member_id}/sign-out", status_code=204)
async def sign_out_member(member_id: UUID, context: MemberEditorContext) -> None:
    """Revokes the member's tokens on every device."""
    await service.sign_out_member(context, member_id)


@router.post("/members/{member_id}/resend-invitation", status_code=202, response_class=Response)
async def resend_invitation(member_id: UUID, context: MemberEditorContext) -> None:
    await invitations.resend_invitation(context, member_id)


@router.put("/members/{member_id}/permissions")
async def update_member_permissions(
    member_id: UUID, body: PermissionsUpdate, context: PermissionEditorContext
) -> MemberResponse:
    await permission_editing.update_member_permissions(context, member_id, body)
    return await queries.get_member(context, member_id)


@router.get("/roles")
async def list_roles(context: ViewerContext) -> Page[RoleResponse]:
    """The owner's role lists every permission that exists."""
    organization = await get_organization(context)
    return Page(items=[permission_editing.build_role(organization, role) for role in Role])


@router.put("/roles/{role}/permissions")
async def update_role_permissions(
    role: Role, body: PermissionsUpdate, context: PermissionEditorContext
) -> RoleResponse:
    return await permission_editing.update_role_permissions(context, role, body)
