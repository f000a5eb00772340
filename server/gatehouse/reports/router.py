from typing import Annotated

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.reports import service
from gatehouse.reports.schemas import Dashboard, DashboardQuery

router = create_router("reports")


@router.get("/dashboard")
async def get_dashboard(
    query: Annotated[DashboardQuery, Query()],
    context: Annotated[Context, require_permission(Permission.DASHBOARD_VIEW)],
) -> Dashboard:
    """Without `locationId`, this also needs the permission `dashboard.view_network`."""
    return await service.build_dashboard(context, query)
