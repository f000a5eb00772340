"""Creates, edits and lists promo codes."""

from collections.abc import Sequence
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, check_version
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location
from gatehouse.promo_codes.errors import PromoCodeTakenError
from gatehouse.promo_codes.models import PromoCode
from gatehouse.promo_codes.validity import PromoCodeStatus, get_promo_code_status
from gatehouse.promotions.schemas import PromoCodeCreate, PromoCodeResponse, PromoCodeUpdate
from gatehouse.sales.promo_uses import get_usages


async def describe_promo_codes(
    context: Context, location: Location, promo_codes: Sequence[PromoCode]
) -> list[PromoCodeResponse]:
    today = to_business_date(context.now, location.timezone)
    usages = await get_usages(context, [promo_code.id for promo_code in promo_codes])
    return [
        PromoCodeResponse.from_record(
            promo_code,
            status=get_promo_code_status(promo_code, today, usages[promo_code.id].use_count),
            **usages[promo_code.id]._asdict(),
        )
        for promo_code in promo_codes
    ]


async def list_promo_codes(context: Context, location_id: UUID) -> list[PromoCodeResponse]:
    location = await get_location(context, location_id)
    promo_codes = await context.db_session.scalars(
        context.select_records(PromoCode)
        .where(PromoCode.location_id == location.id)
        .order_by(PromoCode.archived, PromoCode.id.desc())
    )
    return await describe_promo_codes(context, location, promo_codes.all())


async def has_live_promo_code(context: Context, location: Location) -> bool:
    today = to_business_date(context.now, location.timezone)
    promo_codes = await context.db_session.scalars(
        context.select_records(PromoCode).where(
            PromoCode.location_id == location.id, ~PromoCode.archived
        )
    )
    candidates = [
        row for row in promo_codes if get_promo_code_status(row, today, 0) is PromoCodeStatus.LIVE
    ]
    if any(promo_code.max_use_count is None for promo_code in candidates):
        return True
    responses = await describe_promo_codes(context, location, candidates)
    return any(response.status is PromoCodeStatus.LIVE for response in responses)


async def check_activities(context: Context, location_id: UUID, activity_ids: list[UUID]) -> None:
    for activity in (await context.get_records(Activity, set(activity_ids))).values():
        if activity.location_id != location_id:
            raise InvalidFieldError(
                field="activityIds", message=f"id={activity.id} is of another location"
            )


async def check_code_unique(context: Context, location_id: UUID, code: str) -> None:
    # The lock serializes two requests for the same `code`.
    await context.get_record(Location, location_id, lock=True)
    if await context.db_session.scalar(
        context.select_records(PromoCode).where(
            PromoCode.location_id == location_id, PromoCode.code == code, ~PromoCode.archived
        )
    ):
        raise PromoCodeTakenError(promo_code=code)


async def record_change(
    context: Context, location: Location, promo_code: PromoCode, action: AuditAction
) -> PromoCodeResponse:
    record_audit_entry(context, action, promo_code.id, location.id)
    context.publish_change(Entity.PROMO_CODE, promo_code.id, location.id)
    await context.db_session.flush()
    [response] = await describe_promo_codes(context, location, [promo_code])
    return response


async def create_promo_code(context: Context, request: PromoCodeCreate) -> PromoCodeResponse:
    location = await get_location(context, request.location_id)
    await check_activities(context, location.id, request.activity_ids)
    await check_code_unique(context, location.id, request.code)
    promo_code = context.add_record(PromoCode(**request.model_dump()))
    return await record_change(context, location, promo_code, AuditAction.PROMO_CODE_CREATED)


async def update_promo_code(
    context: Context, promo_code_id: UUID, request: PromoCodeUpdate
) -> PromoCodeResponse:
    promo_code = await context.get_record(PromoCode, promo_code_id, lock=True)
    check_version(promo_code.version, request.version)
    location = await get_location(context, promo_code.location_id)
    await check_activities(context, location.id, request.activity_ids)
    if promo_code.archived and not request.archived:
        await check_code_unique(context, location.id, promo_code.code)
    action = (
        AuditAction.PROMO_CODE_ARCHIVED
        if request.archived and not promo_code.archived
        else AuditAction.PROMO_CODE_UPDATED
    )
    for name, value in request:
        setattr(promo_code, name, value)
    promo_code.version += 1
    return await record_change(context, location, promo_code, action)
