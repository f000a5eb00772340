"""Loads ticket types together with their price rules, in one statement."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, any_, bindparam, select

from gatehouse.catalog.models import Activity, Admission, TicketType
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.pricing.models import PriceList
from gatehouse.pricing.rules import Tariff
from gatehouse.pricing.schemas import PriceRule

SELECT_TARIFFS = (
    select(TicketType, Activity.admission, PriceList.rules)
    .join(Activity, Activity.id == TicketType.activity_id)
    .outerjoin(PriceList, PriceList.activity_id == TicketType.activity_id)
    .where(TicketType.organization_id == bindparam("organization_id"))
    .order_by(TicketType.id)
)
SELECT_TARIFFS_BY_IDS = SELECT_TARIFFS.where(TicketType.id == any_(bindparam("ids")))


def parse_rules(admission: Admission, stored_rules: list[dict[str, Any]] | None) -> list[PriceRule]:
    """An open-admission ticket is valid all day, so rules with hours never apply to it."""
    rules = [PriceRule.model_validate(rule) for rule in stored_rules or []]
    return [rule for rule in rules if admission is Admission.TIMED or rule.start_time is None]


def build_tariffs(rows: Iterable[Row[Any]]) -> list[Tariff]:
    rules_by_activity: dict[UUID, list[PriceRule]] = {}
    tariffs = []
    for ticket_type, admission, stored_rules in rows:
        if ticket_type.activity_id not in rules_by_activity:
            rules_by_activity[ticket_type.activity_id] = parse_rules(admission, stored_rules)
        tariffs.append(Tariff(ticket_type, rules_by_activity[ticket_type.activity_id]))
    return tariffs


async def get_tariffs(context: Context, ticket_type_ids: Collection[UUID]) -> dict[UUID, Tariff]:
    """Return them by ascending ticket type id. The caller checks their location."""
    if not ticket_type_ids:
        return {}
    rows = await context.db_session.execute(
        SELECT_TARIFFS_BY_IDS,
        {"organization_id": context.actor.organization_id, "ids": list(ticket_type_ids)},
    )
    tariffs = {tariff.ticket_type.id: tariff for tariff in build_tariffs(rows)}
    if missing_ids := set(ticket_type_ids) - tariffs.keys():
        raise NotFoundError(entity=TicketType.__name__, id=min(missing_ids))
    return tariffs


async def list_tariffs_by_activity(
    context: Context, *filters: ColumnElement[bool]
) -> defaultdict[UUID, list[Tariff]]:
    rows = await context.db_session.execute(
        SELECT_TARIFFS.where(*filters), {"organization_id": context.actor.organization_id}
    )
    tariffs_by_activity: defaultdict[UUID, list[Tariff]] = defaultdict(list)
    for tariff in build_tariffs(rows):
        tariffs_by_activity[tariff.ticket_type.activity_id].append(tariff)
    return tariffs_by_activity
