from datetime import date, time
from decimal import Decimal

import pytest

from gatehouse.core.errors import ApiError
from gatehouse.imports import dates, values
from gatehouse.imports.headings import suggest_fields
from gatehouse.imports.schemas import DateOrder, ImportKind
from gatehouse.imports.table import read_table

FRENCH_TEXT = "Désignation;Prix TTC;TVA\r\nCrêpe d’œuf;3,50 €;5,5\r\n"


def read_products(content):
    return read_table(ImportKind.PRODUCTS, content)


def parse_date(text, order=None):
    return dates.parse_date(text, order=order, timezone="Europe/Paris")


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
def test_table_is_decoded(encoding):
    table = read_products(FRENCH_TEXT.encode(encoding))

    assert table.headings == ["Désignation", "Prix TTC", "TVA"]
    assert table.rows == [(2, ["Crêpe d’œuf", "3,50 €", "5,5"])]


@pytest.mark.parametrize("delimiter", [";", "\t", ",", "|"])
def test_table_skips_title_and_empty_rows(delimiter):
    text = 'Produits\nExport, du "10/07"\n\nNom;Prix\n---;\nMug;"12,5"\n'.replace(";", delimiter)

    table = read_products(text.encode())

    assert (table.headings, table.rows) == (["Nom", "Prix"], [(6, ["Mug", "12,5"])])


def test_table_finds_unknown_headings_under_a_title():
    table = read_products(b"Article\nBezeichnung;Preis\nTasse;12,50\nBuch;9,90\n")

    assert table.headings == ["Bezeichnung", "Preis"]


def test_table_of_one_column_keeps_its_commas():
    table = read_table(ImportKind.CUSTOMERS, b"Nom\nRoux, Camille\nPetit, Luc\n")

    assert table.rows == [(2, ["Roux, Camille"]), (3, ["Petit, Luc"])]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"PK\x03\x04\x14\x00", "import_workbook", id="xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", "import_workbook", id="xls"),
        pytest.param(b"\x89PNG\x81\x8d", "import_encoding", id="image"),
        pytest.param(b"", "import_empty", id="empty"),
        pytest.param(b"Name;Price\n", "import_empty", id="header_only"),
        pytest.param(b"Mug;12,50\nPen;2\n", "import_header_missing", id="no_header"),
        pytest.param(b'Name;Price\n"Mug;1\nPen;2\n', "import_malformed", id="open_quote"),
        pytest.param(b"Name;Price\n" + b"a;1\n" * 50_001, "import_too_many_rows", id="rows"),
    ],
)
def test_table_is_refused(content, expected_code):
    with pytest.raises(ApiError) as raised:
        read_products(content)

    assert raised.value.code == expected_code


def test_suggestion_prefers_the_price_with_vat():
    headings = ["LIBELLÉ", "Prix HT", "prix", "Prix_TTC (€)", "T.V.A. %"]

    fields = suggest_fields(ImportKind.PRODUCTS, headings)

    assert fields == ["product_name", "ignored", "ignored", "price", "vat_rate"]


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("12", 1200),
        ("12,5", 1250),
        ("€12.50", 1250),
        ("12.5000", 1250),
        ("1\u202f204,50\u00a0€", 120450),
        ("1,204.50", 120450),
        ("1.204,50 EUR", 120450),
    ],
)
def test_amount_is_read(text, expected_cents):
    assert values.parse_cents(text) == expected_cents


@pytest.mark.parametrize("text", ["5,5", "5.5 %", "5.500"])
def test_vat_rate_is_read(text):
    assert values.parse_vat_rate(text) == Decimal("5.5")


@pytest.mark.parametrize("text", ["036000291452", '="036000291452"', "'036000291452"])
def test_code_keeps_its_leading_zero(text):
    assert values.parse_barcode(text) == "036000291452"


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("2027-08-24", None),
        ("24/08/2027", None),
        ("8/24/27 2:30 PM", time(14, 30)),
        ("mardi 24 août 2027 à 9h", time(9)),
        ("Aug 24, 2027", None),
        ("2027-08-23T22:30:00Z", time(0, 30)),
    ],
)
def test_date_is_read(text, expected_time):
    assert parse_date(text) == (date(2027, 8, 24), expected_time)


def test_date_follows_the_given_order():
    assert parse_date("03/04/2028", DateOrder.MONTH_FIRST).date == date(2028, 3, 4)


def test_date_order_is_not_inferred_from_contradicting_dates():
    assert dates.infer_date_order(["24/08/2027", "08/24/2027"]) is None


@pytest.mark.parametrize(
    ("parse_text", "text", "expected_code"),
    [
        (values.parse_cents, "1.234", "ambiguous_number"),
        (values.parse_cents, "1,234 €", "ambiguous_number"),
        (values.parse_cents, "10,4167", "invalid_number"),
        (values.parse_cents, "$12", "invalid_number"),
        (values.parse_cents, "€", "invalid_number"),
        (values.parse_cents, "−5", "out_of_range"),
        (values.parse_vat_rate, "0,2", "ambiguous_rate"),
        (values.parse_barcode, "3,76E+12", "scientific_notation"),
        (values.parse_is_cancelled, "Waiting list", "unknown_status"),
        (parse_date, "03/04/2028", "ambiguous_date"),
        (parse_date, "31/02/2028", "invalid_date"),
        (parse_date, "27-07-10", "invalid_date"),
        (parse_date, "46578", "invalid_date"),
        (dates.parse_time, "25:00", "invalid_time"),
    ],
)
def test_value_is_refused(parse_text, text, expected_code):
    with pytest.raises(values.CellError) as raised:
        parse_text(text)

    assert raised.value.code == expected_code
