"""Edits the permissions of a role, and a member's overrides of them."""

from collections.abc import Set
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, check_version
from gatehouse.core.permissions import DEFAULT_PERMISSIONS, Permission, Role, resolve_permissions
from gatehouse.organizations.models import Organization
from gatehouse.organizations.service import create_member_actor, get_organization, lock_organization
from gatehouse.team.schemas import PermissionsUpdate, RoleResponse
from gatehouse.team.service import lock_managed_member


def sort_permissions(permissions: Set[Permission]) -> list[Permission]:
    """Sort in declaration order, which the editor follows."""
    return [permission for permission in Permission if permission in permissions]


def get_role_permissions(organization: Organization, role: Role) -> frozenset[Permission]:
    return resolve_permissions(role, organization.role_permission_overrides.get(role, {}), {})


def compute_overrides(inherited: Set[Permission], allowed: Set[Permission]) -> dict[str, bool]:
    return {permission: permission in allowed for permission in inherited ^ allowed}


def build_role(organization: Organization, role: Role) -> RoleResponse:
    return RoleResponse(
        role=role,
        permissions=sort_permissions(get_role_permissions(organization, role)),
        default_permissions=sort_permissions(DEFAULT_PERMISSIONS[role]),
        version=organization.version,
    )


def check_role_is_editable(role: Role) -> None:
    if role is Role.OWNER:
        raise InvalidFieldError(field="permissions", message="are fixed for role=owner")


def check_holds_permissions(context: Context, permissions: Set[Permission]) -> None:
    for permission in sort_permissions(permissions):
        context.actor.check_permission(permission)


async def update_role_permissions(
    context: Context, role: Role, request: PermissionsUpdate
) -> RoleResponse:
    check_role_is_editable(role)
    organization = await lock_organization(context)
    check_version(organization.version, request.version)
    previous, allowed = get_role_permissions(organization, role), set(request.permissions)
    if allowed != previous:
        check_holds_permissions(context, previous ^ allowed)
        organization.role_permission_overrides = {
            **organization.role_permission_overrides,
            role: compute_overrides(DEFAULT_PERMISSIONS[role], allowed),
        }
        organization.version += 1
        record_audit_entry(
            context,
            AuditAction.ROLE_PERMISSIONS_CHANGED,
            organization.id,
            None,
            role=role,
            granted_permissions=sort_permissions(allowed - previous),
            revoked_permissions=sort_permissions(previous - allowed),
        )
        context.publish_change(Entity.ACCESS, organization.id, None)
    return build_role(organization, role)


async def update_member_permissions(
    context: Context, member_id: UUID, request: PermissionsUpdate
) -> None:
    """Store only what differs from the role, so that the rest keeps following it."""
    member = await lock_managed_member(context, member_id)
    check_role_is_editable(member.role)
    check_version(member.version, request.version)
    organization = await get_organization(context)
    previous = create_member_actor(organization, member).permissions
    allowed = set(request.permissions)
    check_holds_permissions(context, allowed)
    member.permission_overrides = compute_overrides(
        get_role_permissions(organization, member.role), allowed
    )
    member.version += 1
    context.publish_change(Entity.ACCESS, member.id, None)
    if allowed != previous:
        record_audit_entry(
            context,
            AuditAction.MEMBER_PERMISSIONS_CHANGED,
            member.id,
            None,
            granted_permissions=sort_permissions(allowed - previous),
            revoked_permissions=sort_permissions(previous - allowed),
        )
