"""What a location offers online, and when."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select, true

from gatehouse.catalog.models import Activity, Admission, TicketType
from gatehouse.core.clock import to_business_date, to_local_time
from gatehouse.core.context import Context
from gatehouse.files.service import build_image_url
from gatehouse.online_booking.colors import build_theme
from gatehouse.online_booking.errors import NotSoldOnlineError
from gatehouse.online_booking.models import PaymentMode, WidgetSettings
from gatehouse.online_booking.public_schemas import (
    MAX_PARTICIPANT_COUNT,
    Availability,
    GiftCardLimits,
    PublicActivity,
    PublicDay,
    PublicLocation,
    PublicSlot,
)
from gatehouse.online_booking.settings import get_enabled_settings, get_widget_settings
from gatehouse.organizations.service import get_location
from gatehouse.payment_links.provider import has_enabled_provider
from gatehouse.pricing.rules import (
    Tariff,
    compute_ticket_price,
    find_lowest_price,
    list_upcoming_prices,
)
from gatehouse.pricing.tariffs import list_tariffs_by_activity
from gatehouse.promotions.service import has_live_promo_code
from gatehouse.reservations.availability import select_available_count
from gatehouse.scheduling.models import Slot, SlotStatus

IS_ONLINE_ACTIVITY = Activity.online_sellable & ~Activity.archived
IS_ONLINE_TICKET_TYPE = ~TicketType.staff_only & ~TicketType.archived
# The lead time counts back from this: open admission can be bought for a day that has begun.
LAST_ENTRY_AT = case((Activity.admission == Admission.OPEN, Slot.ends_at), else_=Slot.starts_at)


def select_status(
    now: datetime,
    settings: WidgetSettings,
    except_reservation_id: UUID | None = None,
    *,
    is_full: ColumnElement[bool] | None = None,
) -> ColumnElement[str]:
    """The availability of the enclosing query's `Slot` of its `Activity`.

    `is_full` replaces the count of its available places.
    """
    earliest_entry_at = now + timedelta(minutes=settings.lead_time_min)
    return case(
        (Slot.status != SlotStatus.OPEN, Availability.CLOSED.value),
        (earliest_entry_at > LAST_ENTRY_AT, Availability.TOO_LATE.value),
        (
            select_available_count(now, except_reservation_id) == 0 if is_full is None else is_full,
            Availability.SOLD_OUT.value,
        ),
        else_=Availability.AVAILABLE.value,
    )


async def list_public_activities(
    context: Context, settings: WidgetSettings, today: date
) -> list[PublicActivity]:
    tariffs_by_activity = await list_tariffs_by_activity(
        context, TicketType.location_id == settings.location_id, IS_ONLINE_TICKET_TYPE
    )
    next_available_date = (
        select(Slot.business_date)
        .where(Slot.activity_id == Activity.id, Slot.starts_at > context.now - timedelta(days=1))
        .where(select_status(context.now, settings) == Availability.AVAILABLE.value)
        .order_by(Slot.starts_at)
        .limit(1)
        .scalar_subquery()
    )
    rows = await context.db_session.execute(
        context.select_records(Activity)
        .add_columns(next_available_date)
        .where(Activity.id.in_(tariffs_by_activity), IS_ONLINE_ACTIVITY)
        .order_by(Activity.id)
    )
    return [
        PublicActivity.from_record(
            activity,
            photo_url=build_image_url(context.settings, activity.photo_file_id),
            next_available_date=business_date,
            ticket_types=[tariff.ticket_type for tariff in tariffs_by_activity[activity.id]],
            from_price_cents=find_lowest_price(
                [
                    price
                    for tariff in tariffs_by_activity[activity.id]
                    for price in list_upcoming_prices(tariff, today)
                ],
                min(activity.capacity, MAX_PARTICIPANT_COUNT),
            ),
        )
        for activity, business_date in rows
    ]


async def describe_location(context: Context, location_id: UUID) -> PublicLocation:
    """Answers for a disabled location too, because private pages need its name and colours."""
    location = await get_location(context, location_id)
    settings = await get_widget_settings(context, location_id)
    has_provider = await has_enabled_provider(context)
    today = to_business_date(context.now, location.timezone)
    return PublicLocation(
        id=location.id,
        name=location.name,
        address=location.address,
        phone=location.phone,
        email=location.email,
        timezone=location.timezone,
        today=today,
        is_enabled=settings.enabled,
        theme=build_theme(settings.primary_color, settings.accent_color),
        terms_url=settings.terms_url,
        has_payment_provider=has_provider,
        pays_online=has_provider and settings.payment_mode is PaymentMode.ONLINE,
        move_cutoff_hours=settings.move_cutoff_hours,
        cancel_cutoff_hours=settings.cancel_cutoff_hours,
        has_live_promo_code=settings.enabled and await has_live_promo_code(context, location),
        gift_card_limits=GiftCardLimits() if has_provider and settings.sells_gift_cards else None,
        activities=await list_public_activities(context, settings, today)
        if settings.enabled
        else [],
    )


async def check_online_activity(context: Context, location_id: UUID, activity_id: UUID) -> None:
    if not await context.db_session.scalar(
        select(IS_ONLINE_ACTIVITY).where(
            Activity.id == activity_id, Activity.location_id == location_id
        )
    ):
        raise NotSoldOnlineError(entity=Activity.__name__, id=activity_id)


def select_slots(context: Context, settings: WidgetSettings) -> Select[tuple[Slot]]:
    return (
        context.select_records(Slot)
        .join(Activity, Activity.id == Slot.activity_id)
        .where(Slot.location_id == settings.location_id)
    )


async def list_days(
    context: Context,
    location_id: UUID,
    activity_id: UUID,
    month: date,
    except_reservation_id: UUID | None = None,
) -> list[PublicDay]:
    settings = await get_enabled_settings(context, location_id)
    await check_online_activity(context, location_id, activity_id)
    start_date = month.replace(day=1)
    end_date = (start_date + timedelta(days=31)).replace(day=1)
    slots = select_slots(context, settings).where(
        Slot.activity_id == activity_id, Slot.status != SlotStatus.CANCELLED
    )
    # Counting places is the costly part, so each day stops at its first available slot.
    status_if_full = select_status(context.now, settings, is_full=true())
    days = (
        slots.with_only_columns(
            Slot.business_date, func.array_agg(status_if_full.distinct()).label("statuses")
        )
        .where(Slot.business_date >= start_date, Slot.business_date < end_date)
        .group_by(Slot.business_date)
        .subquery()
    )
    slot_status = select_status(context.now, settings, except_reservation_id)
    is_available = slot_status == Availability.AVAILABLE.value
    available_id = (
        slots.with_only_columns(Slot.id)
        .where(Slot.business_date == days.c.business_date, is_available)
        .limit(1)
        .scalar_subquery()
    )
    rows = await context.db_session.execute(
        select(days, available_id.is_not(None)).order_by(days.c.business_date)
    )
    return [
        PublicDay(
            business_date=business_date,
            status=Availability.AVAILABLE
            if is_available_day
            else next(status for status in Availability if status in statuses),
        )
        for business_date, statuses, is_available_day in rows
    ]


def find_slot_price(tariffs: list[Tariff], slot: Slot, timezone: str) -> int | None:
    if not any(tariff.rules for tariff in tariffs):
        return None
    local_start = to_local_time(slot.starts_at, timezone)
    prices = [compute_ticket_price(tariff, local_start) for tariff in tariffs]
    return find_lowest_price(prices, min(slot.capacity, MAX_PARTICIPANT_COUNT))


async def list_slots(
    context: Context,
    location_id: UUID,
    activity_id: UUID,
    business_date: date,
    except_reservation_id: UUID | None = None,
) -> list[PublicSlot]:
    settings = await get_enabled_settings(context, location_id)
    await check_online_activity(context, location_id, activity_id)
    rows = await context.db_session.execute(
        select_slots(context, settings)
        .add_columns(select_status(context.now, settings, except_reservation_id))
        .add_columns(select_available_count(context.now, except_reservation_id))
        .where(Slot.activity_id == activity_id, Slot.status != SlotStatus.CANCELLED)
        .where(Slot.business_date == business_date)
        .order_by(Slot.starts_at)
    )
    timezone = (await get_location(context, location_id)).timezone
    tariffs_by_activity = await list_tariffs_by_activity(
        context, TicketType.activity_id == activity_id, IS_ONLINE_TICKET_TYPE
    )
    return [
        PublicSlot.from_record(
            slot,
            from_price_cents=find_slot_price(tariffs_by_activity[activity_id], slot, timezone),
            status=status,
            available_count=available_count if status == Availability.AVAILABLE else 0,
        )
        for slot, status, available_count in rows
    ]
