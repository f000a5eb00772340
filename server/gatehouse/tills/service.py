"""Creates, edits and lists tills."""

from collections.abc import Sequence
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.auth.pins import can_set_pin, list_location_members
from gatehouse.auth.sessions import lock_devices_of_former_staff
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.updates import apply_update
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import create_member_actor, get_location, get_organization
from gatehouse.tills.cash_sessions import select_open_cash_sessions
from gatehouse.tills.errors import CashSessionOpenError
from gatehouse.tills.models import CashSession, Till
from gatehouse.tills.schemas import (
    LocationStaffMember,
    TillCreate,
    TillQuery,
    TillResponse,
    TillUpdate,
)


async def check_staff(context: Context, location_id: UUID, member_ids: set[UUID]) -> None:
    for member_id in sorted(member_ids):
        member = await context.get_record(Member, member_id)
        if not member.works_at(location_id):
            raise InvalidFieldError(
                field="memberIds",
                message=f"member_id={member_id} does not work at location_id={location_id}",
            )


async def list_location_staff(context: Context, location_id: UUID) -> list[LocationStaffMember]:
    organization = await get_organization(context)
    return [
        LocationStaffMember.from_record(
            member,
            can_set_pin=can_set_pin(context.actor, create_member_actor(organization, member)),
        )
        for member in await list_location_members(context, location_id)
    ]


async def create_till(context: Context, request: TillCreate) -> Till:
    location = await get_location(context, request.location_id)
    member_ids = set(request.member_ids)
    await check_staff(context, location.id, member_ids)
    till = context.add_record(Till(**request.model_dump() | {"member_ids": sorted(member_ids)}))
    await context.db_session.flush()
    record_audit_entry(context, AuditAction.TILL_CREATED, till.id, location.id)
    context.publish_change(Entity.TILL, till.id, location.id)
    return till


async def update_till(context: Context, till_id: UUID, request: TillUpdate) -> Till:
    till = await context.get_record(Till, till_id, lock=True)
    apply_update(till, request, exclude={"member_ids"})
    if request.active is False and await context.db_session.scalar(
        select_open_cash_sessions(context).where(CashSession.till_id == till.id)
    ):
        raise CashSessionOpenError(till_id=till.id)
    if request.member_ids is not None:
        member_ids = set(request.member_ids)
        await check_staff(context, till.location_id, member_ids - set(till.member_ids))
        await lock_devices_of_former_staff(context, till.id, set(till.member_ids) - member_ids)
        till.member_ids = sorted(member_ids)
    record_audit_entry(context, AuditAction.TILL_UPDATED, till.id, till.location_id)
    context.publish_change(Entity.TILL, till.id, till.location_id)
    return till


async def describe_tills(context: Context, tills: Sequence[Till]) -> list[TillResponse]:
    cash_sessions = await context.db_session.scalars(
        select_open_cash_sessions(context).where(CashSession.till_id.in_(till.id for till in tills))
    )
    sessions_by_till_id = {cash_session.till_id: cash_session for cash_session in cash_sessions}
    return [
        TillResponse.from_record(till, cash_session=sessions_by_till_id.get(till.id))
        for till in tills
    ]


async def describe_till(context: Context, till: Till) -> TillResponse:
    [response] = await describe_tills(context, [till])
    return response


async def list_tills(context: Context, query: TillQuery) -> list[TillResponse]:
    location = await get_location(context, query.location_id)
    statement = context.select_records(Till).where(Till.location_id == location.id)
    if not query.include_archived:
        statement = statement.where(Till.active)
    tills = await context.db_session.scalars(statement.order_by(Till.active.desc(), Till.id))
    return await describe_tills(context, tills.all())
