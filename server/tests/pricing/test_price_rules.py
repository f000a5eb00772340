from datetime import date, datetime

import pytest

from gatehouse.catalog.models import TicketType
from gatehouse.pricing.rules import (
    Tariff,
    compute_ticket_price,
    find_lowest_price,
    is_rule_active,
    list_upcoming_prices,
)
from gatehouse.pricing.schemas import PriceRule
from tests.support.pricing import build_party_rule, build_price_rule

ADULT = TicketType(price_cents=2500)
ADULT_JSON = {"id": ADULT.id}
SUMMER = {"startDate": "2027-07-01", "endDate": "2027-08-31"}
WINTERS = {"startDate": "2027-11-01", "endDate": "2028-02-29", "repeatsYearly": True}
EVENING = {"startTime": "18:00", "endTime": "22:00"}
FRIDAY_NIGHT = {"weekdays": [5], "startTime": "22:00", "endTime": "02:00"}


def build_tariff(*rules):
    return Tariff(ADULT, [PriceRule.model_validate(rule) for rule in rules])


def compute_tiers(*rules):
    local_start = datetime.fromisoformat("2027-07-10T14:00")
    return compute_ticket_price(build_tariff(*rules), local_start).tiers


@pytest.mark.parametrize(
    ("conditions", "local_start", "expected"),
    [
        (SUMMER, "2027-06-30T23:59", False),
        (SUMMER, "2027-07-01T00:00", True),
        (SUMMER, "2027-08-31T23:59", True),
        (SUMMER, "2028-07-10T14:00", False),
        (WINTERS, "2027-01-10T14:00", False),
        (WINTERS, "2029-01-10T14:00", True),
        (WINTERS, "2029-02-28T14:00", True),
        (WINTERS, "2029-03-01T14:00", False),
        ({"weekdays": [6, 7]}, "2027-07-09T14:00", False),
        ({"weekdays": [6, 7]}, "2027-07-10T14:00", True),
        (EVENING, "2027-07-10T17:59", False),
        (EVENING, "2027-07-10T18:00", True),
        (EVENING, "2027-07-10T22:00", False),
        (FRIDAY_NIGHT, "2027-07-09T01:00", False),
        (FRIDAY_NIGHT, "2027-07-09T23:00", True),
        (FRIDAY_NIGHT, "2027-07-10T01:00", True),
        (FRIDAY_NIGHT, "2027-07-10T02:00", False),
    ],
)
def test_rule_is_active_within_its_conditions(conditions, local_start, expected):
    rule = PriceRule.model_validate(build_price_rule(ADULT_JSON, 3000, **conditions))

    assert is_rule_active(rule, datetime.fromisoformat(local_start)) is expected


def test_first_active_rule_wins():
    rules = [
        build_price_rule(ADULT_JSON, 4000, **EVENING),
        build_price_rule(ADULT_JSON, 3000),
        build_price_rule(ADULT_JSON, 2000, **SUMMER),
    ]

    assert compute_tiers(*rules) == [[1, 3000]]


def test_rule_without_a_price_for_the_ticket_type_is_skipped():
    assert compute_tiers(build_price_rule({"id": TicketType().id}, 100)) == [[1, 2500]]


def test_party_below_a_rules_tiers_takes_the_next_rule():
    rules = [build_party_rule(ADULT_JSON, {6: 1800, 4: 2000}), build_price_rule(ADULT_JSON, 3000)]

    assert compute_tiers(*rules) == [[1, 3000], [4, 2000], [6, 1800]]


@pytest.mark.parametrize(
    ("rule", "expected_cents"),
    [
        (build_price_rule(ADULT_JSON, 1500, **WINTERS), 1500),
        (build_price_rule(ADULT_JSON, 1500, endDate="2027-07-09"), 2500),
        (build_price_rule(ADULT_JSON, 3000), 3000),
        (build_price_rule(ADULT_JSON, 0, weekdays=[7]), 2500),
        (build_party_rule(ADULT_JSON, {4: 2000, 11: 1000}), 2000),
    ],
)
def test_lowest_price_is_one_that_can_still_be_paid(rule, expected_cents):
    prices = list_upcoming_prices(build_tariff(rule), date(2027, 7, 10))

    assert find_lowest_price(prices, max_party_size=10) == expected_cents
