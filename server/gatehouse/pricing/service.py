from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity, Admission, TicketType
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, check_version
from gatehouse.organizations.service import get_location
from gatehouse.pricing.models import PriceList
from gatehouse.pricing.rules import list_price_periods
from gatehouse.pricing.schemas import (
    ActivityDayPrices,
    DayPricesQuery,
    PriceListReplace,
    PriceRule,
)
from gatehouse.pricing.tariffs import get_tariffs, list_tariffs_by_activity


async def get_price_list(context: Context, activity: Activity) -> PriceList:
    """An activity that never had rules gets an empty list, which is not stored."""
    price_list = await context.db_session.scalar(
        context.select_records(PriceList).where(PriceList.activity_id == activity.id)
    )
    return price_list or PriceList(
        location_id=activity.location_id, activity_id=activity.id, rules=[], version=1
    )


async def check_rules(context: Context, activity: Activity, rules: list[PriceRule]) -> None:
    if activity.admission is Admission.OPEN and any(rule.start_time is not None for rule in rules):
        raise InvalidFieldError(field="rules", message="startTime requires admission=timed")
    ticket_type_ids = {price.ticket_type_id for rule in rules for price in rule.prices}
    for ticket_type_id, tariff in (await get_tariffs(context, ticket_type_ids)).items():
        if tariff.ticket_type.activity_id != activity.id:
            raise InvalidFieldError(
                field="rules", message=f"ticketTypeId={ticket_type_id} is of another activity"
            )


async def replace_price_list(
    context: Context, activity_id: UUID, request: PriceListReplace
) -> PriceList:
    # The activity's lock also covers the first save, when the list has no row to lock.
    activity = await context.get_record(Activity, activity_id, lock=True)
    price_list = await get_price_list(context, activity)
    check_version(price_list.version, request.version)
    await check_rules(context, activity, request.rules)
    previous_rules = price_list.rules
    price_list.rules = [rule.model_dump(mode="json") for rule in request.rules]
    price_list.version += 1
    context.add_record(price_list)
    changed_rules = [rule for rule in price_list.rules if rule not in previous_rules] or [
        rule for rule in previous_rules if rule not in price_list.rules
    ]
    record_audit_entry(
        context,
        AuditAction.ACTIVITY_PRICE_RULES_CHANGED,
        activity.id,
        activity.location_id,
        rule_names=", ".join(rule["name"] for rule in changed_rules or price_list.rules),
    )
    context.publish_change(Entity.ACTIVITY, activity.id, activity.location_id)
    return price_list


async def list_day_prices(context: Context, query: DayPricesQuery) -> list[ActivityDayPrices]:
    await get_location(context, query.location_id)
    tariffs_by_activity = await list_tariffs_by_activity(
        context, TicketType.location_id == query.location_id, ~TicketType.archived
    )
    return [
        ActivityDayPrices(activity_id=activity_id, periods=list_price_periods(tariffs, query.date))
        for activity_id, tariffs in tariffs_by_activity.items()
        if tariffs[0].rules
    ]
