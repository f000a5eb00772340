import asyncio

import pytest

from tests.support.factories import create_slot, create_venue, get_json, read_json
from tests.support.imports import (
    import_csv,
    list_errors,
    post_import,
    preview_csv,
    read_sample,
    upload_csv,
)
from tests.support.reports import get_dashboard
from tests.support.sales import (
    build_product_line,
    build_tender,
    create_sale,
    get_gift_card,
)


async def list_customers(venue, search=""):
    return (await get_json(venue.owner, "/customers", search=search))["items"]


async def list_products(venue, **parameters):
    page = await get_json(venue.owner, "/products", locationId=venue.location["id"], **parameters)
    return page["items"]


@pytest.mark.parametrize(
    ("kind", "record_count", "row_count"),
    [("customers", 4, 4), ("products", 4, 4), ("gift_cards", 3, 3), ("reservations", 2, 3)],
)
async def test_simultaneous_imports_create_each_record_once(shop, kind, record_count, row_count):
    await create_slot(shop.owner, shop.activity, "2027-07-24T14:00:00+02:00")
    await create_slot(shop.owner, shop.activity, "2027-08-03T09:30:00+02:00")

    results = await asyncio.gather(*(import_csv(shop, kind, read_sample(kind)) for _ in range(2)))

    counts = sorted((result["recordCount"], result["skippedRowCount"]) for result in results)
    assert counts == [(0, row_count), (record_count, 0)]


async def test_columns_come_with_examples_and_suggestions(venue):
    content = "NOM;Courriel;Points\nRoux;;12\nPetit;luc@example.org;3"

    response = await upload_csv(venue, "/imports/columns", content, kind="customers")

    assert read_json(response)["columns"] == [
        {"heading": "NOM", "examples": ["Roux", "Petit"], "suggestedField": "name"},
        {"heading": "Courriel", "examples": ["luc@example.org"], "suggestedField": "email"},
        {"heading": "Points", "examples": ["12", "3"], "suggestedField": "ignored"},
    ]


async def test_given_mapping_replaces_the_suggestion(venue):
    await import_csv(venue, "customers", "Nom;Kunde\nX;Petit", columns=["ignored", "name"])

    assert len(await list_customers(venue, "Petit")) == 1


@pytest.mark.parametrize(
    "columns", [["name"], ["name", "name"], ["name", "price"], ["email", "ignored"]]
)
async def test_invalid_mapping_is_refused(venue, columns):
    response = await post_import(venue, "customers", "Nom;Ville\nPetit;Sarlat", columns=columns)

    assert (response.status_code, response.json()["errors"][0]["field"]) == (422, "columns")


async def test_file_above_10_megabytes_is_refused(venue):
    response = await post_import(venue, "customers", b"a" * 11 * 2**20)

    assert response.json()["code"] == "file_too_large"


async def test_preview_writes_nothing(venue):
    await preview_csv(venue, "products", read_sample("products"))

    assert await list_products(venue) == []


async def test_one_invalid_row_prevents_the_whole_import(venue):
    response = await post_import(venue, "products", "Nom;Prix;TVA\nMug;12;20\nStylo;1.234;20")

    assert response.json()["code"] == "import_has_errors"
    assert await list_products(venue) == []


async def test_preview_lists_errors_by_spreadsheet_row(venue):
    content = "Shop\n\nName,Price,VAT,Stock\nMug,1.234,20,\n,2,20,\nPen,2,50,20,\nTotal,5,,"

    assert await list_errors(venue, "products", content) == [
        (4, "ambiguous_number", "1.234"),
        (5, "missing", ""),
        (6, "extra_cells", ""),
    ]


async def test_customer_keeps_leading_zeros_and_joins_its_address(venue):
    await import_csv(venue, "customers", read_sample("customers"))

    [customer] = await list_customers(venue, "lefevre")
    assert (customer["name"], customer["phone"]) == ("Zoé Lefèvre", "06 39 98 00 11")
    assert customer["billingAddress"] == "4 rue des Œillets\n01000 Bourg-en-Bresse"


@pytest.mark.parametrize(
    ("row", "expected_count"),
    [
        ("PETIT Luc;Luc@Example.org;", 1),
        ("Luc Petit;;+33 6 39 98 00 11", 1),
        ("Anne Petit;luc@example.org;0639980011", 2),
        ("Luc Petit;other@example.org;", 2),
    ],
)
async def test_customer_is_identified_by_name_and_contact(venue, row, expected_count):
    content = f"Name;Email;Phone\nLuc Petit;luc@example.org;0639980011\n{row}"

    assert (await import_csv(venue, "customers", content))["recordCount"] == expected_count


async def test_product_is_found_by_barcode_with_its_stock(shop):
    await import_csv(shop, "products", read_sample("products"))

    [product] = await list_products(shop, barcode="0036000291452")
    assert (product["priceCents"], product["vatRate"], product["stockQty"]) == (120, "20", 1500)


async def test_each_supplier_is_created_once(venue):
    await import_csv(venue, "products", "Nom;Prix;TVA;Fournisseur\nA;1;20;Éole\nB;1;20;EOLE")

    assert len((await get_json(venue.owner, "/suppliers"))["items"]) == 1


async def test_barcode_of_two_different_products_is_an_error(venue):
    content = "Nom;Prix;TVA;EAN\nMug;1;20;3760000000123\nBol;1;20;3760000000123"

    assert await list_errors(venue, "products", content) == [(3, "conflicting_row", "Bol")]


@pytest.mark.parametrize(
    ("code", "expected_cents"),
    [("GC-2026-0041", 3250), ("gc 2026 0041", 3250), ("ààà&é\"'(-", 120000), ("noel-wayz", 2500)],
)
async def test_gift_card_is_found_by_its_former_code(venue, code, expected_cents):
    await import_csv(venue, "gift_cards", read_sample("gift_cards"))

    assert (await get_gift_card(venue, {"code": code}))["balanceCents"] == expected_cents


async def test_gift_card_becomes_revenue_only_when_spent(shop):
    await import_csv(shop, "gift_cards", read_sample("gift_cards"))
    tender = build_tender("giftcard", 1200, giftCardCode="GC-2026-0041")

    await create_sale(shop, [build_product_line(shop.mug)], tender)

    assert (await get_dashboard(shop.owner))["revenueCents"] == 1200


async def test_second_import_does_not_refill_a_gift_card(shop):
    await import_csv(shop, "gift_cards", read_sample("gift_cards"))
    tender = build_tender("giftcard", 1200, giftCardCode="GC-2026-0041")
    await create_sale(shop, [build_product_line(shop.mug)], tender)

    await import_csv(shop, "gift_cards", read_sample("gift_cards"))

    assert (await get_gift_card(shop, {"code": "GC-2026-0041"}))["balanceCents"] == 2050


async def test_two_organizations_import_the_same_code(venue, server):
    await import_csv(await create_venue(server), "gift_cards", "Code;Solde\n0001;99")

    await import_csv(venue, "gift_cards", "Code;Solde\n0001;10")

    assert (await get_gift_card(venue, {"code": "0001"}))["balanceCents"] == 1000


async def test_spent_and_cancelled_gift_cards_are_skipped(venue):
    content = "Code;Solde;Statut\nA1;0;Active\nA2;5;Annulée\nA3;5;Active"

    preview = await preview_csv(venue, "gift_cards", content)

    skipped_rows = {row["reason"]: row["firstRowNumbers"] for row in preview["skippedRows"]}
    assert skipped_rows == {"spent": [2], "cancelled": [3]}


async def test_one_date_settles_the_order_of_its_column(venue):
    await import_csv(venue, "gift_cards", "Code;Solde;Validité\nA1;5;03/04/2028\nA2;5;31/12/2027")

    assert (await get_gift_card(venue, {"code": "A1"}))["expiresOn"] == "2028-04-03"
