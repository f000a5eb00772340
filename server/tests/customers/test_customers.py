import pytest

from tests.support.factories import (
    create_customer,
    get_invalid_fields,
    get_json,
    patch_record,
    read_json,
)


async def patch_customer(venue, customer, **values):
    return await patch_record(venue, "customers", customer, **values)


async def list_duplicate_names(venue, **parameters):
    page = await get_json(venue.owner, "/customer-duplicates", **parameters)
    return [customer["name"] for customer in page["items"]]


async def test_update_changes_only_the_given_fields(venue):
    customer = await create_customer(venue.owner, email="camille@example.org", phone="0612345678")

    await patch_customer(venue, customer, billingAddress="1 rue Haute\nSarlat", phone=None)

    assert await get_json(venue.owner, f"/customers/{customer['id']}") == customer | {
        "billingAddress": "1 rue Haute\nSarlat",
        "phone": None,
        "version": 2,
    }


async def test_identifiers_are_stored_without_separators(venue):
    response = await patch_customer(
        venue, venue.customer, siren="552 008 443", vatNumber="fr 40 303 265 045"
    )

    customer = read_json(response)
    assert (customer["siren"], customer["vatNumber"]) == ("552008443", "FR40303265045")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("siren", "552008444"),
        ("vatNumber", "FR41303265045"),
        ("vatNumber", "XX1"),
        ("vatNumber", ""),
        ("name", None),
        ("billingAddress", "x" * 501),
    ],
)
async def test_update_names_the_invalid_field(venue, field, value):
    response = await patch_customer(venue, venue.customer, **{field: value})

    assert get_invalid_fields(response) == [field]


async def test_update_rejects_a_stale_version(venue):
    await patch_customer(venue, venue.customer, name="Camille Martin")

    response = await patch_customer(venue, venue.customer, name="Camille Petit")

    assert response.json()["code"] == "version_conflict"


async def test_customer_of_another_organization_is_not_found(venue, other_venue):
    response = await patch_customer(venue, other_venue.customer, name="Camille Petit")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"email": " Anna@Example.org "}, ["Anna"]),
        ({"email": "nna@example.org"}, []),
        ({"phone": "+33 6 12 34 56 78"}, ["Anna"]),
        ({"phone": "06 12 34"}, []),
        ({}, []),
    ],
)
async def test_duplicates_share_the_whole_email_or_phone(venue, parameters, expected_names):
    await create_customer(venue.owner, name="Anna", email="anna@example.org", phone="0612345678")

    assert await list_duplicate_names(venue, **parameters) == expected_names


async def test_customer_is_not_their_own_duplicate(venue):
    customer = await create_customer(venue.owner, email="anna@example.org")

    names = await list_duplicate_names(venue, email="anna@example.org", excludedId=customer["id"])

    assert names == []


async def test_pages_are_ordered_regardless_of_case_and_accents(venue):
    for name in ["Zoé", "École", "de Vries"]:
        await create_customer(venue.owner, name=name)
    first_page = await get_json(venue.owner, "/customers", limit=3)

    second_page = await get_json(venue.owner, "/customers", cursor=first_page["nextCursor"])

    names = [customer["name"] for customer in first_page["items"] + second_page["items"]]
    assert names == ["Camille Roux", "de Vries", "École", "Zoé"]


async def test_search_finds_names_beyond_those_read_in_order(venue, monkeypatch):
    monkeypatch.setattr("gatehouse.customers.queries.ORDERED_SCAN_SIZE", 2)
    for name in ("Zoé Petit", "Alice Petit", "Théo Petit"):
        await create_customer(venue.owner, name=name)

    page = await get_json(venue.owner, "/customers", search="petit", limit=2)

    assert [customer["name"] for customer in page["items"]] == ["Alice Petit", "Théo Petit"]
    assert page["nextCursor"]
