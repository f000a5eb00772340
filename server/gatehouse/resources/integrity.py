from sqlalchemy import exists

from gatehouse.catalog.models import Activity, ResourceUse
from gatehouse.core.context import Context
from gatehouse.scheduling.models import Slot


async def check_resource_flags(context: Context) -> str | None:
    """A slot without `uses_resources` is booked without any check of its activity's resources."""
    has_use = exists().where(ResourceUse.activity_id == Activity.id)
    slot = await context.db_session.scalar(
        context.select_records(Slot)
        .join(Activity, Activity.id == Slot.activity_id)
        .where(Slot.ends_at > context.now, Slot.uses_resources != has_use)
        .limit(1)
    )
    if slot is None:
        return None
    return f"slot id={slot.id} has uses_resources={slot.uses_resources}, unlike its activity"
