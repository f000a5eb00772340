"""Creates, replaces, deletes and previews opening rules."""

from dataclasses import replace
from datetime import timedelta
from typing import Any
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity, Admission
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, NotFoundError, check_version
from gatehouse.opening_hours.generation import compute_plan, load_timetable, regenerate_slots
from gatehouse.opening_hours.models import OpeningRule
from gatehouse.opening_hours.planning import summarize_plans
from gatehouse.opening_hours.schemas import (
    OpeningRuleCreate,
    OpeningRuleFields,
    OpeningRulePreview,
    OpeningRulePreviewRequest,
    OpeningRuleReplace,
    PreviewDay,
    SavedOpeningRule,
    SlotChanges,
)
from gatehouse.opening_hours.timetable import list_dates, list_local_starts

PREVIEW_DAY_COUNT = 7


def check_time_fields(activity: Activity, fields: OpeningRuleFields) -> None:
    is_timed = activity.admission is Admission.TIMED
    lists_times = is_timed and bool(fields.start_times)
    expected_presence = {
        "startTimes": (bool(fields.start_times), lists_times),
        "openingTime": (fields.opening_time is not None, not lists_times),
        "closingTime": (fields.closing_time is not None, not lists_times),
        "intervalMin": (fields.interval_min is not None, is_timed and not lists_times),
    }
    for name, (is_present, is_expected) in expected_presence.items():
        if is_present != is_expected:
            message = "is required" if is_expected else "does not apply"
            raise InvalidFieldError(field=name, message=f"{message} for this kind of rule")


def validate_rule(activity: Activity, fields: OpeningRuleFields) -> dict[str, Any]:
    """Return the rule's column values."""
    if fields.is_season and fields.end_date is None:
        raise InvalidFieldError(field="endDate", message="is required for a season")
    if fields.end_date is not None and fields.end_date < fields.start_date:
        raise InvalidFieldError(field="endDate", message="is before startDate")
    check_time_fields(activity, fields)
    values = fields.model_dump(include=set(OpeningRuleFields.model_fields))
    if fields.interval_min and not list_local_starts(
        OpeningRule(**values), fields.start_date, activity.duration_min
    ):
        raise InvalidFieldError(
            field="closingTime", message=f"leaves no room for durationMin={activity.duration_min}"
        )
    return values


async def lock_rule(context: Context, rule_id: UUID) -> tuple[Activity, OpeningRule]:
    rule = await context.get_record(OpeningRule, rule_id)
    activity = await context.get_record(Activity, rule.activity_id, lock=True)
    return activity, await context.get_record(OpeningRule, rule_id, lock=True)


async def apply_rule_change(context: Context, activity: Activity) -> SlotChanges:
    slot_changes = summarize_plans([await regenerate_slots(context, activity)])
    record_audit_entry(
        context,
        AuditAction.ACTIVITY_OPENING_HOURS_CHANGED,
        activity.id,
        activity.location_id,
        **slot_changes.model_dump(exclude={"kept_slots"}),
    )
    return slot_changes


async def create_rule(context: Context, request: OpeningRuleCreate) -> SavedOpeningRule:
    activity = await context.get_record(Activity, request.activity_id, lock=True)
    values = validate_rule(activity, request)
    rule = context.add_record(
        OpeningRule(location_id=activity.location_id, activity_id=activity.id, **values)
    )
    slot_changes = await apply_rule_change(context, activity)
    return SavedOpeningRule.from_record(rule, slot_changes=slot_changes)


async def replace_rule(
    context: Context, rule_id: UUID, request: OpeningRuleReplace
) -> SavedOpeningRule:
    activity, rule = await lock_rule(context, rule_id)
    check_version(rule.version, request.version)
    for name, value in validate_rule(activity, request).items():
        setattr(rule, name, value)
    rule.version += 1
    slot_changes = await apply_rule_change(context, activity)
    return SavedOpeningRule.from_record(rule, slot_changes=slot_changes)


async def delete_rule(context: Context, rule_id: UUID, version: int) -> SlotChanges:
    activity, rule = await lock_rule(context, rule_id)
    check_version(rule.version, version)
    await context.db_session.delete(rule)
    return await apply_rule_change(context, activity)


async def preview_rule(context: Context, request: OpeningRulePreviewRequest) -> OpeningRulePreview:
    activity = await context.get_record(Activity, request.activity_id)
    timetable = await load_timetable(context, activity)
    rules = [rule for rule in timetable.rules if rule.id != request.rule_id]
    if request.rule_id and len(rules) == len(timetable.rules):
        raise NotFoundError(entity=OpeningRule.__name__, id=request.rule_id)
    start_date = context.now.astimezone(timetable.zone).date()
    if request.rule:
        rules.append(OpeningRule(**validate_rule(activity, request.rule)))
        start_date = max(start_date, request.rule.start_date)
    timetable = replace(timetable, rules=rules)

    end_date = start_date + timedelta(days=PREVIEW_DAY_COUNT - 1)
    occurrences = timetable.list_occurrences(start_date, end_date)
    days = [
        PreviewDay(
            business_date=day,
            slots=[
                slot
                for slot in occurrences
                if slot.business_date == day and slot.ends_at > context.now
            ],
        )
        for day in list_dates(start_date, end_date)
    ]
    plan = await compute_plan(context, timetable, lock=False)
    return OpeningRulePreview(days=days, slot_changes=summarize_plans([plan]))
