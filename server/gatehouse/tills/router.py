from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth import approvals
from gatehouse.auth.dependencies import DeviceContext, MemberContext, PinContext, require_permission
from gatehouse.auth.schemas import ApprovalCreate, ApprovalResponse, ApproverQuery, PinHolder
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.tills import cash_sessions, locking, service
from gatehouse.tills.models import Till
from gatehouse.tills.schemas import (
    CashSessionCreate,
    CashSessionResponse,
    LocationStaffMember,
    TillCreate,
    TillDeparture,
    TillQuery,
    TillResponse,
    TillStaff,
    TillUnlock,
    TillUpdate,
)

router = create_router("tills")

ManagerContext = Annotated[Context, require_permission(Permission.TILL_MANAGE)]
ViewerContext = Annotated[
    Context,
    require_permission(
        Permission.PAYMENT_TAKE,
        Permission.CASH_SESSION_OPERATE,
        Permission.TILL_MANAGE,
        Permission.JOURNAL_VIEW,
    ),
]


@router.get("/tills")
async def list_tills(
    query: Annotated[TillQuery, Query()], context: ViewerContext
) -> Page[TillResponse]:
    return Page(items=await service.list_tills(context, query))


@router.post("/tills", status_code=201)
async def create_till(body: TillCreate, context: ManagerContext) -> TillResponse:
    return TillResponse.from_record(await service.create_till(context, body), cash_session=None)


@router.get("/tills/{till_id}")
async def get_till(till_id: UUID, context: ViewerContext) -> TillResponse:
    return await service.describe_till(context, await context.get_record(Till, till_id))


@router.patch("/tills/{till_id}")
async def update_till(till_id: UUID, body: TillUpdate, context: ManagerContext) -> TillResponse:
    return await service.describe_till(context, await service.update_till(context, till_id, body))


@router.get("/locations/{location_id}/staff")
async def list_location_staff(
    location_id: UUID, context: ManagerContext
) -> Page[LocationStaffMember]:
    """The members who can be put on the staff of the location's tills."""
    return Page(items=await service.list_location_staff(context, location_id))


@router.post("/tills/{till_id}/cash-sessions", status_code=201)
async def open_cash_session(
    till_id: UUID,
    body: CashSessionCreate,
    context: Annotated[Context, require_permission(Permission.CASH_SESSION_OPERATE)],
) -> CashSessionResponse:
    cash_session = await cash_sessions.open_cash_session(context, till_id, body)
    return CashSessionResponse.from_record(cash_session)


@router.post("/tills/{till_id}/lock")
async def lock_till(till_id: UUID, context: DeviceContext) -> TillStaff:
    """Binds the device to the till. It can then only list the staff, unlock or sign out."""
    await locking.lock_till(context, till_id)
    return await locking.get_till_staff(context, till_id)


@router.get("/tills/{till_id}/staff")
async def get_till_staff(till_id: UUID, context: DeviceContext) -> TillStaff:
    return await locking.get_till_staff(context, till_id)


@router.post("/tills/{till_id}/unlock")
async def unlock_till(till_id: UUID, body: TillUnlock, context: DeviceContext) -> TillStaff:
    """The device's token then acts as that member, at the till's location only."""
    await locking.unlock_till(context, till_id, body)
    return await locking.get_till_staff(context, till_id)


@router.post("/auth/leave-till")
async def leave_till(context: MemberContext) -> TillDeparture:
    """Unbinds the device. For anyone but the member who signed in, this signs it out."""
    return TillDeparture(is_signed_out=await locking.leave_till(context))


@router.get("/approvers")
async def list_approvers(
    query: Annotated[ApproverQuery, Query()], context: MemberContext
) -> Page[PinHolder]:
    members = await approvals.list_approvers(context, query)
    return Page(items=[PinHolder.from_record(member) for member in members])


@router.post("/approvals", status_code=201)
async def create_approval(body: ApprovalCreate, context: PinContext) -> ApprovalResponse:
    """The id, sent in an `Approval-Id` header, grants the permission to one request."""
    return ApprovalResponse.from_record(await approvals.create_approval(context, body))
