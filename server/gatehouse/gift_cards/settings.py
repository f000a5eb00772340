from sqlalchemy.dialects.postgresql import insert

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.database import generate_id
from gatehouse.core.errors import check_version
from gatehouse.gift_cards.models import DEFAULT_VALIDITY_MONTHS, GiftCardSettings
from gatehouse.gift_cards.schemas import GiftCardSettingsUpdate

DEFAULT_VALUES = {"validity_months": DEFAULT_VALIDITY_MONTHS, "version": 1}


async def get_settings(context: Context) -> GiftCardSettings:
    settings = await context.db_session.scalar(context.select_records(GiftCardSettings))
    return settings or GiftCardSettings(**DEFAULT_VALUES)


async def update_settings(context: Context, request: GiftCardSettingsUpdate) -> GiftCardSettings:
    await context.db_session.execute(
        insert(GiftCardSettings)
        .values(id=generate_id(), organization_id=context.actor.organization_id, **DEFAULT_VALUES)
        .on_conflict_do_nothing()
    )
    rows = await context.db_session.scalars(
        context.select_records(GiftCardSettings).with_for_update()
    )
    settings = rows.one()
    check_version(settings.version, request.version)
    settings.validity_months = request.validity_months
    settings.version += 1
    record_audit_entry(
        context,
        AuditAction.GIFT_CARD_VALIDITY_CHANGED,
        settings.id,
        None,
        validity_months=settings.validity_months,
    )
    context.publish_change(Entity.GIFT_CARD, settings.id, None)
    return settings
