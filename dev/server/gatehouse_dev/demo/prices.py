"""Price rules. They come after the sales, which were made at the standard prices."""

from datetime import time

from gatehouse.core.permissions import Role
from gatehouse.pricing.schemas import PriceListReplace, PriceRule, RulePrice
from gatehouse.pricing.service import replace_price_list
from gatehouse_dev.demo.scenario import Scenario

ESCAPE_ROOM = "The Alchemist’s Room"
GUIDED_TOUR = "Guided tour"


def build_prices(
    scenario: Scenario, activity_name: str, amounts_by_size: dict[int, list[int]]
) -> list[RulePrice]:
    """The amounts follow the order of the activity's ticket types."""
    ticket_types = scenario.ticket_types[activity_name]
    return [
        RulePrice(ticket_type_id=ticket_type.id, min_party_size=size, price_cents=price_cents)
        for size, amounts in amounts_by_size.items()
        for ticket_type, price_cents in zip(ticket_types, amounts, strict=False)
    ]


async def seed_price_rules(scenario: Scenario) -> None:
    rules_by_activity = {
        ESCAPE_ROOM: [
            PriceRule(
                name="Weekend evenings",
                weekdays=[5, 6, 7],
                start_time=time(17),
                end_time=time(23),
                prices=build_prices(scenario, ESCAPE_ROOM, {1: [2900, 2200], 5: [2500, 1900]}),
            ),
            PriceRule(name="Full team", prices=build_prices(scenario, ESCAPE_ROOM, {5: [2000]})),
        ],
        GUIDED_TOUR: [
            PriceRule(
                name="High season",
                start_date=scenario.get_date(7),
                end_date=scenario.get_date(45),
                repeats_yearly=True,
                prices=build_prices(scenario, GUIDED_TOUR, {1: [1650, 1000]}),
            )
        ],
    }
    context = scenario.create_context(Role.MANAGER)
    for name, rules in rules_by_activity.items():
        request = PriceListReplace(version=1, rules=rules)
        await replace_price_list(context, scenario.activities[name].id, request)
