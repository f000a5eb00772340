import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from gatehouse.auth.dependencies import require_permission
from gatehouse.cash_reports import queries, service
from gatehouse.cash_reports.pdf import CashReportPdf
from gatehouse.cash_reports.schemas import (
    CashMovementCreate,
    CashReport,
    CashSessionClose,
    CashSessionQuery,
    CashSessionSummary,
    DayQuery,
    JournalEntryResponse,
    JournalQuery,
    Takings,
)
from gatehouse.cash_reports.takings import compute_takings_without_till
from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.organizations.service import get_location, get_organization

router = create_router("cash_sessions")

OperatorContext = Annotated[Context, require_permission(Permission.CASH_SESSION_OPERATE)]
JournalContext = Annotated[Context, require_permission(Permission.JOURNAL_VIEW)]
ReaderContext = Annotated[
    Context, require_permission(Permission.CASH_SESSION_OPERATE, Permission.JOURNAL_VIEW)
]


@router.get("/cash-sessions")
async def list_cash_sessions(
    query: Annotated[CashSessionQuery, Query()], context: ReaderContext
) -> Page[CashSessionSummary]:
    return await queries.list_cash_sessions(context, query)


@router.get("/cash-sessions/{cash_session_id}")
async def get_cash_report(cash_session_id: UUID, context: ReaderContext) -> CashReport:
    """Once closed, it needs `journal.view`, except for the member who closed it."""
    return await queries.get_cash_report(context, cash_session_id)


@router.get(
    "/cash-sessions/{cash_session_id}/pdf",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}},
)
async def download_cash_report(cash_session_id: UUID, context: ReaderContext) -> Response:
    report = await queries.get_cash_report(context, cash_session_id)
    organization = await get_organization(context)
    location = await get_location(context, report.location_id)
    pdf = CashReportPdf(
        report,
        Localizer(organization.language),
        seller_name=organization.legal_name or organization.name,
        location_name=location.name,
        timezone=location.timezone,
    )
    return Response(await asyncio.to_thread(pdf.render), media_type="application/pdf")


@router.post("/cash-sessions/{cash_session_id}/movements", status_code=201)
async def create_cash_movement(
    cash_session_id: UUID, body: CashMovementCreate, context: OperatorContext
) -> CashReport:
    await service.move_cash(context, cash_session_id, body)
    return await queries.get_cash_report(context, cash_session_id)


@router.post("/cash-sessions/{cash_session_id}/close")
async def close_cash_session(
    cash_session_id: UUID, body: CashSessionClose, context: OperatorContext
) -> CashReport:
    """Records the counted cash and freezes the Z report."""
    await service.close_cash_session(context, cash_session_id, body)
    return await queries.get_cash_report(context, cash_session_id)


@router.get("/journal")
async def list_journal_entries(
    query: Annotated[JournalQuery, Query()], context: JournalContext
) -> Page[JournalEntryResponse]:
    """One day of all of the location's chains, newest first."""
    return await queries.list_journal_entries(context, query)


@router.get("/takings-without-till")
async def get_takings_without_till(
    query: Annotated[DayQuery, Query()], context: JournalContext
) -> Takings:
    """Links, transfers, online sales, and payments taken while no till was open."""
    return await compute_takings_without_till(context, query)
