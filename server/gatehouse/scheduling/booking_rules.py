"""The settings of an activity that its slots copy, so that a booking need not read the activity."""

from sqlalchemy import select, update

from gatehouse.catalog.models import Activity
from gatehouse.core.context import Context
from gatehouse.scheduling.models import Slot


def get_booking_rules(activity: Activity) -> dict[str, bool | int]:
    """Return the values of the slot's columns, by name."""
    return {
        "is_private": activity.is_private,
        "min_party_size": activity.min_party_size if activity.is_private else 1,
        "uses_resources": activity.uses_resources,
    }


async def copy_booking_rules(context: Context, activity: Activity) -> None:
    """Slots that have ended keep their rules. The caller has locked `activity`."""
    slot_ids = (
        select(Slot.id)
        .where(Slot.activity_id == activity.id, Slot.ends_at > context.now)
        .order_by(Slot.id)
        .with_for_update(key_share=True)
    )
    await context.db_session.execute(
        update(Slot)
        .where(Slot.id.in_(slot_ids))
        .values(**get_booking_rules(activity), version=Slot.version + 1)
        .execution_options(synchronize_session=False)
    )
