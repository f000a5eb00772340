from typing import Annotated

from fastapi import Query

from gatehouse.audit_log import service
from gatehouse.audit_log.schemas import AuditEntryResponse, AuditFilterOptions, AuditQuery
from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router

router = create_router("team")

AuditorContext = Annotated[Context, require_permission(Permission.AUDIT_VIEW)]


@router.get("/audit-entries")
async def list_audit_entries(
    query: Annotated[AuditQuery, Query()], context: AuditorContext
) -> Page[AuditEntryResponse]:
    """The entries of the caller's locations and of the organization itself, latest first."""
    return await service.list_audit_entries(context, query)


@router.get("/audit-filters")
async def get_audit_filters(context: AuditorContext) -> AuditFilterOptions:
    return await service.get_filter_options(context)
