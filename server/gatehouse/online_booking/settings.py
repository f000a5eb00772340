"""A location's online booking settings."""

from collections.abc import Sequence
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity
from gatehouse.core import theme
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError, check_version
from gatehouse.core.signed_ids import build_public_url
from gatehouse.online_booking.deposits import describe_deposit_rule, set_deposit_rule
from gatehouse.online_booking.errors import OnlineBookingDisabledError
from gatehouse.online_booking.models import PaymentMode, WidgetSettings
from gatehouse.online_booking.schemas import WidgetSettingsResponse, WidgetSettingsUpdate
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location

DEFAULT_LEAD_TIME_MIN = 60


async def get_widget_settings(context: Context, location_id: UUID) -> WidgetSettings:
    """Return the stored row, or unsaved defaults."""
    settings = await context.db_session.scalar(
        context.select_records(WidgetSettings).where(WidgetSettings.location_id == location_id)
    )
    return settings or WidgetSettings(
        location_id=location_id,
        enabled=False,
        primary_color=theme.PRIMARY,
        accent_color=theme.BRAND,
        lead_time_min=DEFAULT_LEAD_TIME_MIN,
        payment_mode=PaymentMode.ONLINE,
        sells_gift_cards=True,
        terms_url=None,
        keeps_deposit=False,
        sends_reminders=False,
        version=1,
    )


async def get_enabled_settings(context: Context, location_id: UUID) -> WidgetSettings:
    settings = await get_widget_settings(context, location_id)
    if not settings.enabled:
        raise OnlineBookingDisabledError(location_id=location_id)
    return settings


async def list_activities(context: Context, location_id: UUID) -> Sequence[Activity]:
    activities = await context.db_session.scalars(
        context.select_records(Activity)
        .where(Activity.location_id == location_id)
        .order_by(Activity.id)
    )
    return activities.all()


async def describe_settings(context: Context, location_id: UUID) -> WidgetSettingsResponse:
    await get_location(context, location_id)
    activities = await list_activities(context, location_id)
    script_url = build_public_url(context.settings, "/widget.js")
    settings = await get_widget_settings(context, location_id)
    return WidgetSettingsResponse.from_record(
        settings,
        deposit=describe_deposit_rule(settings),
        activity_ids=[activity.id for activity in activities if activity.online_sellable],
        snippet=f'<script async src="{script_url}" data-location="{location_id}"></script>',
        page_url=build_public_url(context.settings, f"/book/{location_id}"),
    )


async def set_online_activities(context: Context, location_id: UUID, ids: set[UUID]) -> None:
    activities = await list_activities(context, location_id)
    if unknown_ids := ids - {activity.id for activity in activities}:
        raise NotFoundError(entity=Activity.__name__, id=min(unknown_ids))
    for activity in activities:
        if activity.online_sellable != (activity.id in ids):
            await context.get_record(Activity, activity.id, lock=True)
            activity.online_sellable = activity.id in ids
            activity.version += 1
            context.publish_change(Entity.ACTIVITY, activity.id, location_id)


def set_optional_settings(settings: WidgetSettings, request: WidgetSettingsUpdate) -> None:
    if "deposit" in request.model_fields_set:
        set_deposit_rule(settings, request.deposit)
    if "sends_reminders" in request.model_fields_set:
        settings.sends_reminders = bool(request.sends_reminders)
    if "move_cutoff_hours" in request.model_fields_set:
        settings.move_cutoff_hours = request.move_cutoff_hours
    if "cancel_cutoff_hours" in request.model_fields_set:
        settings.cancel_cutoff_hours = request.cancel_cutoff_hours


async def update_settings(
    context: Context, location_id: UUID, request: WidgetSettingsUpdate
) -> None:
    await get_location(context, location_id)
    # The settings row may not exist yet, so the location's row is the lock.
    await context.get_record(Location, location_id, lock=True)
    settings = await get_widget_settings(context, location_id)
    check_version(settings.version, request.version)
    await set_online_activities(context, location_id, set(request.activity_ids))
    settings.enabled = request.enabled
    settings.primary_color = request.primary_color
    settings.accent_color = request.accent_color
    settings.lead_time_min = request.lead_time_min
    settings.payment_mode = request.payment_mode
    settings.sells_gift_cards = request.sells_gift_cards
    settings.terms_url = str(request.terms_url) if request.terms_url else None
    set_optional_settings(settings, request)
    settings.version += 1
    context.add_record(settings)
    record_audit_entry(context, AuditAction.LOCATION_WIDGET_CHANGED, location_id, location_id)
    context.publish_change(Entity.ONLINE_BOOKING, settings.id, location_id)
