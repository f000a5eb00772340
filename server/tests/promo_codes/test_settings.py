import pytest

from tests.support.factories import create_activity, create_location, create_reservation, get_json
from tests.support.promo_codes import (
    create_promo_code,
    list_promo_codes,
    post_promo_code,
    put_promo_code,
)


async def test_code_is_stored_without_case_spaces_or_accents(venue):
    promo_code = await create_promo_code(venue, code=" été 27 ")

    assert promo_code["code"] == "ETE27"


@pytest.mark.parametrize(
    "values",
    [
        {"code": "AB"},
        {"code": "=2+3"},
        {"percent": "101"},
        {"percent": None},
        {"percent": "10", "amountCents": 500},
        {"startsOn": "2027-07-11", "endsOn": "2027-07-10"},
        {"maxUseCount": 0},
    ],
)
async def test_invalid_terms_are_refused(venue, values):
    assert (await post_promo_code(venue, **values)).status_code == 422


async def test_activity_of_another_location_is_refused(venue):
    activity = await create_activity(venue.owner, await create_location(venue.owner))

    assert (await post_promo_code(venue, activityIds=[activity["id"]])).status_code == 422


async def test_duplicate_code_is_refused(venue):
    await create_promo_code(venue)

    assert (await post_promo_code(venue, code="summer")).json()["code"] == "promo_code_taken"


async def test_archiving_frees_the_text_for_a_new_code(venue):
    await put_promo_code(venue, await create_promo_code(venue), archived=True)
    await create_promo_code(venue, percent="20")

    assert (await create_reservation(venue, promoCode="SUMMER"))["totalCents"] == 4000


async def test_archived_code_is_not_restored_beside_its_successor(venue):
    archived = (await put_promo_code(venue, await create_promo_code(venue), archived=True)).json()
    await create_promo_code(venue)

    response = await put_promo_code(venue, archived, archived=False)

    assert response.json()["code"] == "promo_code_taken"


async def test_stale_edit_is_refused(venue):
    promo_code = await create_promo_code(venue)
    await put_promo_code(venue, promo_code, maxUseCount=5)

    assert (await put_promo_code(venue, promo_code)).json()["code"] == "version_conflict"


async def test_list_gives_status_uses_and_total_discount(venue):
    await create_promo_code(venue, maxUseCount=2)
    await create_reservation(venue, 2, 1, promoCode="SUMMER")
    await create_reservation(venue, 1, promoCode="SUMMER")

    [row] = await list_promo_codes(venue)

    assert (row["status"], row["useCount"], row["discountCents"]) == ("used_up", 2, 925)


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({}, True),
        ({"maxUseCount": 2}, True),
        ({"maxUseCount": 1}, False),
        ({"startsOn": "2027-07-11"}, False),
        ({"endsOn": "2027-07-09"}, False),
        ({"archived": True}, False),
    ],
)
async def test_field_is_offered_only_with_a_live_code(online, values, expected):
    promo_code = await create_promo_code(online)
    await create_reservation(online, promoCode="SUMMER")
    await put_promo_code(online, promo_code, **values)

    staff = await get_json(
        online.owner, "/promo-code-availability", locationId=online.location["id"]
    )
    public = await get_json(online.visitor, online.public_path)

    assert (staff["hasLiveCode"], public["hasLivePromoCode"]) == (expected, expected)
