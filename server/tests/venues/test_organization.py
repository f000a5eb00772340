import pytest

from tests.support.factories import create_member_client, get_invalid_fields, get_json, read_json


async def patch_organization(venue, **values):
    return await venue.owner.patch("/organization", json={"version": 1} | values)


@pytest.mark.parametrize(
    ("field", "text", "expected_value"),
    [
        ("siren", "404 833 048", "404833048"),
        ("vatNumber", "fr 83 404833048", "FR83404833048"),
        ("iban", "fr14 2004 1010 0505 0001 3m02 606", "FR1420041010050500013M02606"),
        ("bic", "psstfrpp", "PSSTFRPP"),
        ("iban", " ", ""),
    ],
)
async def test_identifier_is_stored_without_separators(venue, field, text, expected_value):
    response = await patch_organization(venue, **{field: text})

    assert read_json(response)[field] == expected_value


@pytest.mark.parametrize(
    ("field", "text"),
    [
        ("siren", "404833049"),
        ("vatNumber", "FR84404833048"),
        ("iban", "FR1420041010050500013M02607"),
        ("bic", "PSST"),
    ],
)
async def test_mistyped_identifier_is_refused(venue, field, text):
    response = await patch_organization(venue, **{field: text})

    assert get_invalid_fields(response) == [field]


async def test_omitted_and_null_fields_are_unchanged(venue):
    await patch_organization(venue, legalName="Vallée SAS")

    organization = read_json(await patch_organization(venue, version=2, name=None))

    assert (organization["name"], organization["legalName"]) == ("Vallée Aventures", "Vallée SAS")


async def test_stale_update_is_refused(venue):
    await patch_organization(venue, name="First")

    response = await patch_organization(venue, name="Second")

    assert response.json()["code"] == "version_conflict"


async def test_language_is_stored_for_the_member_alone(venue):
    cashier = await create_member_client(venue, "cashier")

    await cashier.put("/me/language", json={"language": "fr"})

    assert (await get_json(cashier, "/me"))["language"] == "fr"
    assert (await get_json(venue.owner, "/me"))["language"] is None


async def test_timezones_are_named_in_the_requested_language(venue):
    timezones = (await get_json(venue.owner, "/timezones", language="fr"))["items"]

    assert {"name": "Europe/Brussels", "city": "Bruxelles", "country": "Belgique"} in timezones
