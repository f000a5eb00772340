from decimal import Decimal

import pytest

from gatehouse.core.schemas import Language
from gatehouse.data_requests import exports
from gatehouse.data_requests.spreadsheet import format_rows
from tests.support.documents import build_line, issue_document, pay_invoice, run_action
from tests.support.factories import create_customer, create_member_client, get_json
from tests.support.reports import TODAY, download_export, read_export_rows, request_export
from tests.support.sales import (
    build_product_line,
    build_tender,
    create_sale,
    refund_line,
    sell_gift_card,
)


@pytest.fixture
async def sale(shop):
    return await create_sale(shop, [build_product_line(shop.mug, 2)], build_tender("cash", 2400))


async def test_english_file_has_a_bom_commas_and_decimal_points(shop, sale):
    content = await download_export(shop, "transactions")

    assert content.decode().splitlines() == [
        "\ufeffDate,Location,Till,Receipt,Invoice,Type,Category,Tender,Net,VAT rate,VAT,Gross",
        "2027-07-10,Parc des Cimes,Welcome desk,1,,Payment,Goods,Cash,20.00,20,4.00,24.00",
    ]


async def test_french_file_has_semicolons_and_decimal_commas(shop, sale):
    content = await download_export(shop, "transactions", language="fr")

    assert content.decode().splitlines()[1].endswith(";Espèces;20,00;20;4,00;24,00")


async def test_refunds_and_gift_card_liabilities_are_distinguishable(shop, sale):
    await refund_line(shop, sale, 1)
    await sell_gift_card(shop, 3000)

    rows = await read_export_rows(shop, "transactions")

    assert [(row["Type"], row["Category"], row["Gross"]) for row in rows[1:]] == [
        ("Refund", "Goods", "-12.00"),
        ("Payment", "Gift card liability", "30.00"),
    ]


def test_formula_stays_text_and_negative_amount_stays_a_number():
    assert format_rows([["=2+3", Decimal("-12.50")]], Language.FRENCH) == "'=2+3;-12,50\r\n"


async def test_journal_archive_lists_the_chain_in_order(shop, sale):
    rows = await read_export_rows(shop, "journal")

    assert [row["Number"] for row in rows] == ["1", "2", "3"]


async def test_file_longer_than_a_chunk_is_complete(shop):
    lines = [{"giftCardAmountCents": 100}]
    for _ in range(3):
        await create_sale(shop, lines, build_tender("cash", 100))

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(exports, "ROWS_PER_CHUNK", 2)
        rows = await read_export_rows(shop, "transactions")

    assert [row["Receipt"] for row in rows] == ["1", "2", "3"]


async def test_mail_only_says_that_the_export_is_ready(venue, mailer):
    await download_export(venue, "transactions")

    [message] = mailer.messages
    assert (message["Subject"], list(message.iter_attachments())) == (
        "Your accounting export is ready",
        [],
    )


async def test_unfinished_export_cannot_be_downloaded(venue):
    export = await request_export(venue.owner)

    response = await venue.owner.get(f"/data-requests/{export['id']}/files/transactions")

    assert response.json()["code"] == "data_request_status_conflict"


async def test_export_expires_after_thirty_days(venue, server, clock):
    await download_export(venue, "transactions")
    clock.advance_time(days=31)

    await server.run_operation(exports.delete_expired_exports)

    clock.advance_time(days=-31)
    page = await get_json(venue.owner, "/data-requests", kind="accounting_export")
    assert page["items"][0]["status"] == "expired"


async def test_manager_cannot_request_an_export(venue):
    manager = await create_member_client(venue, "manager")

    body = {"kind": "accounting_export", "from": TODAY, "to": TODAY}

    assert (await manager.post("/data-requests", json=body)).status_code == 403


async def test_invoice_file_lists_what_is_unpaid(venue):
    await pay_invoice(venue, await issue_document(venue), 10_000)

    [row] = await read_export_rows(venue, "invoices")

    assert (row["Number"], row["Gross"], row["Unpaid"]) == ("INV-2027-0001", "300.00", "200.00")


async def test_credit_note_of_a_customer_named_like_a_formula_opens_as_text_and_number(venue):
    customer = await create_customer(venue.owner, name="=2+3")
    invoice = await issue_document(venue, customerId=customer["id"], lines=[build_line(1250)])
    await run_action(venue, invoice, "credit-notes")

    [_, row] = await read_export_rows(venue, "invoices")

    assert (row["Customer"], row["Gross"]) == ("'=2+3", "-12.50")
