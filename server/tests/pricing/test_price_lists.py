import pytest

from tests.support.factories import get_json
from tests.support.pricing import build_party_rule, build_price_rule, put_rules, set_rules


@pytest.mark.parametrize(
    "conditions",
    [
        {"startDate": "2027-08-01", "endDate": "2027-07-01"},
        {"startDate": "2027-07-01", "endDate": "2028-07-01", "repeatsYearly": True},
        {"repeatsYearly": True},
        {"startTime": "18:00"},
        {"startTime": "18:00", "endTime": "18:00"},
        {"weekdays": []},
    ],
)
async def test_inconsistent_conditions_are_refused(venue, conditions):
    response = await put_rules(venue, build_price_rule(venue.adult, 3000, **conditions))

    assert response.status_code == 422


async def test_ticket_type_of_another_activity_is_refused(shop):
    assert (await put_rules(shop, build_price_rule(shop.garden, 3000))).status_code == 422


async def test_ticket_type_of_another_organization_is_not_found(venue, other_venue):
    assert (await put_rules(venue, build_price_rule(other_venue.adult, 3000))).status_code == 404


async def test_hours_are_refused_for_open_admission(shop):
    rule = build_price_rule(shop.garden, 500, startTime="16:00", endTime="18:00")

    response = await put_rules(shop, rule, activity_id=shop.garden["activityId"])

    assert response.status_code == 422


async def test_stale_save_is_refused(venue):
    await set_rules(venue, build_price_rule(venue.adult, 3000))

    response = await venue.owner.put(
        f"/activities/{venue.activity['id']}/price-list", json={"version": 1, "rules": []}
    )

    assert response.json()["code"] == "version_conflict"


async def test_day_prices_name_the_rule_of_each_period(shop):
    await set_rules(
        shop,
        build_price_rule(shop.adult, 3000, name="Evening", startTime="18:00", endTime="00:00"),
        build_price_rule(shop.adult, 1000, weekdays=[1], startTime="09:00", endTime="12:00"),
        build_party_rule(shop.adult, {4: 2000}),
    )

    page = await get_json(
        shop.owner, "/day-prices", locationId=shop.location["id"], date="2027-07-10"
    )

    [activity] = page["items"]
    assert [
        (row["startTime"], row["endTime"], [[*tier.values()] for tier in row["prices"][0]["tiers"]])
        for row in activity["periods"]
    ] == [
        ("00:00", "18:00", [[1, 2500, None], [4, 2000, "Team"]]),
        ("18:00", None, [[1, 3000, "Evening"]]),
    ]
