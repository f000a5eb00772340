import pytest

from tests.support.factories import create_location
from tests.support.inventory import build_product, create_product, list_product_names, patch_product


async def test_barcode_typed_on_the_wrong_keyboard_layout_finds_the_product(venue):
    await create_product(venue, barcode="3760000000123")

    assert await list_product_names(venue, barcode='"è-ààààààà&é"') == ["Mug"]


async def test_barcode_typed_on_the_wrong_keyboard_layout_is_stored_as_digits(venue):
    product = await create_product(venue, barcode='"è-ààààààà&é"')

    assert product["barcode"] == "3760000000123"


@pytest.mark.parametrize(
    ("stored_barcode", "scanned_barcode"),
    [
        pytest.param("036000291452", "0036000291452", id="upc_a_as_ean_13"),
        pytest.param("0036000291452", "036000291452", id="ean_13_as_upc_a"),
        pytest.param("3760000000123", "03760000000123", id="gtin_14"),
        pytest.param("96385074", "0000096385074", id="padded_ean_8"),
        pytest.param("042100005264", "04252614", id="upc_e_mode_1"),
        pytest.param("012300000451", "01234531", id="upc_e_mode_3"),
        pytest.param("012340000053", "01234543", id="upc_e_mode_4"),
        pytest.param("012345000065", "01234565", id="upc_e_mode_6"),
        pytest.param("0-8044-2957-X", "9780804429573", id="isbn_10"),
        pytest.param("978-0-306-40615-7", "9780306406157", id="hyphenated_isbn_13"),
        pytest.param("9780306406157", "978030640615751299", id="price_add_on"),
        pytest.param("3 760000 000123", "3760000000123", id="printed_spacing"),
        pytest.param("3760000000123", "]E03760000000123", id="symbology_identifier"),
        pytest.param("3760000000123", "(01)03760000000123(10)B7", id="gs1_element_string"),
        pytest.param("3760000000123", "https://id.gs1.org/01/03760000000123", id="digital_link"),
        pytest.param("MUG-01", "mug-01", id="in_house_code"),
    ],
)
async def test_equivalent_barcode_finds_the_product(venue, stored_barcode, scanned_barcode):
    await create_product(venue, barcode=stored_barcode)

    assert await list_product_names(venue, barcode=scanned_barcode) == ["Mug"]


@pytest.mark.parametrize(
    ("stored_barcode", "scanned_barcode"),
    [("3760000000123", "3760000000130"), ("12-3", "1263"), ("0042", "42")],
)
async def test_different_barcode_finds_nothing(venue, stored_barcode, scanned_barcode):
    await create_product(venue, barcode=stored_barcode)

    assert await list_product_names(venue, barcode=scanned_barcode) == []


async def test_create_product_rejects_an_equivalent_of_a_barcode_in_use(venue):
    await create_product(venue, barcode="036000291452")

    body = build_product(venue, name="Cap", barcode="0036000291452")
    problem = (await venue.owner.post("/products", json=body)).json()

    assert (problem["code"], problem["values"]["name"]) == ("barcode_in_use", "Mug")


async def test_another_location_can_use_the_same_barcode(venue):
    await create_product(venue, barcode="3760000000123")
    location = await create_location(venue.owner)

    product = await create_product(venue, locationId=location["id"], barcode="3760000000123")

    assert product["barcode"] == "3760000000123"


async def test_restore_product_rejects_a_barcode_that_was_reused(venue):
    product = await create_product(venue, barcode="3760000000123")
    archived_product = (await patch_product(venue, product, archived=True)).json()
    await create_product(venue, name="New mug", barcode="3760000000123")

    response = await patch_product(venue, archived_product, archived=False)

    assert response.json()["code"] == "barcode_in_use"
