"""What a location offers online, and when."""

from collections.abc import Collection
from datetime import date, datetime, timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, bindparam, case, func, select, true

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
from gatehouse.reservations.availability import IS_ACTIVITY_IN_DATE_RANGE, select_availability
from gatehouse.scheduling.models import Slot, SlotStatus

IS_ONLINE_ACTIVITY = Activity.online_sellable & ~Activity.archived
IS_ONLINE_TICKET_TYPE = ~TicketType.staff_only & ~TicketType.archived
# The lead time counts back from this: open admission can be bought for a day that has begun.
LAST_ENTRY_AT = case((Activity.admission == Admission.OPEN, Slot.ends_at), else_=Slot.starts_at)
IS_IN_SEARCH_WINDOW = (
    (Slot.activity_id == any_(bindparam("activity_ids")))
    & (Slot.starts_at > bindparam("window_start"))
    & (Slot.starts_at <= bindparam("window_end"))
)
# In days from now. Resource usage is computed for a whole window, so the first one is short.
SEARCH_WINDOW_BOUNDS = (-1, 3, 31, 36_500)


def select_status(
    now: datetime, settings: WidgetSettings, *, is_full: ColumnElement[bool]
) -> ColumnElement[str]:
    """The availability of the enclosing query's `Slot` of its `Activity`."""
    earliest_entry_at = now + timedelta(minutes=settings.lead_time_min)
    return case(
        (Slot.status != SlotStatus.OPEN, Availability.CLOSED.value),
        (earliest_entry_at > LAST_ENTRY_AT, Availability.TOO_LATE.value),
        (is_full, Availability.SOLD_OUT.value),
        else_=Availability.AVAILABLE.value,
    )


async def find_next_available_dates(
    context: Context, settings: WidgetSettings, activity_ids: Collection[UUID]
) -> dict[UUID, date]:
    is_full = select_availability(IS_IN_SEARCH_WINDOW).available_count == 0
    status = select_status(context.now, settings, is_full=is_full)
    first_date = (
        select(Slot.business_date)
        .where(Slot.activity_id == Activity.id, IS_IN_SEARCH_WINDOW)
        .where(status == Availability.AVAILABLE.value)
        .order_by(Slot.starts_at)
        .limit(1)
        .scalar_subquery()
    )
    statement = select(Activity.id, first_date).where(
        Activity.id == any_(bindparam("activity_ids"))
    )
    dates_by_activity: dict[UUID, date] = {}
    bounds = [context.now + timedelta(days=day_count) for day_count in SEARCH_WINDOW_BOUNDS]
    for window_start, window_end in pairwise(bounds):
        if not (pending_ids := set(activity_ids) - dates_by_activity.keys()):
            break
        rows = await context.db_session.execute(
            statement,
            {
                "now": context.now,
                "activity_ids": list(pending_ids),
                "window_start": window_start,
                "window_end": window_end,
            },
        )
        dates_by_activity |= {activity_id: day for activity_id, day in rows if day}
    return dates_by_activity


async def list_public_activities(
    context: Context, settings: WidgetSettings, today: date
) -> list[PublicActivity]:
    tariffs_by_activity = await list_tariffs_by_activity(
        context, TicketType.location_id == settings.location_id, IS_ONLINE_TICKET_TYPE
    )
    result = await context.db_session.scalars(
        context.select_records(Activity)
        .where(Activity.id.in_(tariffs_by_activity), IS_ONLINE_ACTIVITY)
        .order_by(Activity.id)
    )
    activities = result.all()
    next_dates = await find_next_available_dates(context, settings, [row.id for row in activities])
    return [
        PublicActivity.from_record(
            activity,
            photo_url=build_image_url(context.settings, activity.photo_file_id),
            next_available_date=next_dates.get(activity.id),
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
        for activity in activities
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


def select_available_count(except_reservation_id: UUID | None) -> ColumnElement[int]:
    """For a statement that is executed with `build_range_parameters`."""
    return select_availability(
        IS_ACTIVITY_IN_DATE_RANGE, excludes_reservation=except_reservation_id is not None
    ).available_count


def build_range_parameters(
    context: Context,
    location_id: UUID,
    activity_id: UUID,
    first_date: date,
    last_date: date,
    except_reservation_id: UUID | None,
) -> dict[str, object]:
    return {
        "now": context.now,
        "location_id": location_id,
        "activity_id": activity_id,
        "first_date": first_date,
        "last_date": last_date,
        "except_reservation_id": except_reservation_id,
    }


async def list_days(
    context: Context,
    location_id: UUID,
    activity_id: UUID,
    month: date,
    except_reservation_id: UUID | None = None,
) -> list[PublicDay]:
    settings = await get_enabled_settings(context, location_id)
    await check_online_activity(context, location_id, activity_id)
    first_date = month.replace(day=1)
    last_date = (first_date + timedelta(days=31)).replace(day=1) - timedelta(days=1)
    slots = select_slots(context, settings).where(
        Slot.activity_id == activity_id, Slot.status != SlotStatus.CANCELLED
    )
    # Counting places is the costly part, so each day stops at its first available slot.
    status_if_full = select_status(context.now, settings, is_full=true())
    days = (
        slots.with_only_columns(
            Slot.business_date, func.array_agg(status_if_full.distinct()).label("statuses")
        )
        .where(Slot.business_date.between(first_date, last_date))
        .group_by(Slot.business_date)
        .subquery()
    )
    is_full = select_available_count(except_reservation_id) == 0
    slot_status = select_status(context.now, settings, is_full=is_full)
    is_available = slot_status == Availability.AVAILABLE.value
    available_id = (
        slots.with_only_columns(Slot.id)
        .where(Slot.business_date == days.c.business_date, is_available)
        .limit(1)
        .scalar_subquery()
    )
    rows = await context.db_session.execute(
        select(days, available_id.is_not(None)).order_by(days.c.business_date),
        build_range_parameters(
            context, location_id, activity_id, first_date, last_date, except_reservation_id
        ),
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
    count = select_available_count(except_reservation_id)
    rows = await context.db_session.execute(
        select_slots(context, settings)
        .add_columns(select_status(context.now, settings, is_full=count == 0), count)
        .where(IS_ACTIVITY_IN_DATE_RANGE, Slot.status != SlotStatus.CANCELLED)
        .order_by(Slot.starts_at),
        build_range_parameters(
            context, location_id, activity_id, business_date, business_date, except_reservation_id
        ),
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
