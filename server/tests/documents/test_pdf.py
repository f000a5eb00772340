from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader

from gatehouse.documents.transfer_code import build_transfer_code
from tests.support.documents import (
    build_line,
    create_draft,
    issue_document,
    pay_invoice,
    run_action,
)
from tests.support.factories import create_customer, get_json, read_json

IBAN = "FR1420041010050500013M02606"


def extract_pages(content):
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(content)).pages]


async def read_pages(venue, document):
    return extract_pages((await venue.owner.get(f"/documents/{document['id']}/pdf")).content)


async def patch_organization(venue, **values):
    version = (await get_json(venue.owner, "/organization"))["version"]
    read_json(await venue.owner.patch("/organization", json={"version": version} | values))


@pytest.mark.parametrize(
    "expected_text",
    [
        "INV-2027-0001",
        "SIREN 732829320",
        "Camille Roux",
        "DUE DATE 9 Aug 2027",
        "20% €250.00 €50.00",
        "Bank transfer · 10 Jul 2027 -€100.00 Balance due €200.00",
        "FR14 2004 1010 0505 0001 3M02 606",
        "recovery fee of €40",
    ],
)
async def test_invoice_prints_its_legal_details(venue, expected_text):
    await patch_organization(venue, siren="732829320", iban=IBAN)
    invoice = await issue_document(venue)
    await pay_invoice(venue, invoice, 10000)

    [page] = await read_pages(venue, invoice)

    assert expected_text in page


async def test_sent_invoice_keeps_its_seller_and_wording(venue):
    settings = {"paymentTermDays": 30, "quoteValidityDays": 30}
    await venue.owner.put(
        "/document-settings", json=settings | {"version": 1, "invoiceTerms": "Net 30"}
    )
    invoice = await issue_document(venue)

    await patch_organization(venue, legalName="Renamed SAS")
    read_json(await venue.owner.put("/document-settings", json=settings | {"version": 2}))

    [page] = await read_pages(venue, invoice)
    assert ("Net 30" in page, "Renamed SAS" in page) == (True, False)


async def test_credit_note_names_its_invoice(venue):
    credit_note = await run_action(venue, await issue_document(venue), "credit-notes")

    [page] = await read_pages(venue, credit_note)

    assert "On invoice INV-2027-0001 of 10 Jul 2027" in page


async def test_long_document_repeats_its_columns_and_numbers_its_pages(venue):
    lines = [build_line(100, label=f"Item {index}") for index in range(70)]

    pages = await read_pages(venue, await issue_document(venue, lines=lines))

    assert "Page 2 of 3" in pages[1]
    assert "Description" in pages[1]


@pytest.mark.parametrize(("image_format", "mode"), [("jpeg", "RGB"), ("png", "RGBA")])
async def test_logo_is_embedded_at_print_resolution(venue, image_format, mode):
    logo = BytesIO()
    Image.new(mode, (1600, 800)).save(logo, image_format)
    files = {"file": ("logo", logo.getvalue())}
    stored_file = read_json(await venue.owner.post("/files?kind=image", files=files))
    await patch_organization(venue, logoFileId=stored_file["id"])

    response = await venue.owner.get(f"/documents/{(await create_draft(venue))['id']}/pdf")

    [embedded] = PdfReader(BytesIO(response.content)).pages[0].images
    assert embedded.image.size == (400, 200)


async def test_markup_is_printed_as_text(venue):
    label = '<img src="logo.png"/> R&D <b>'

    [page] = await read_pages(venue, await create_draft(venue, lines=[build_line(label=label)]))

    assert label in page


async def test_longest_allowed_input_renders(venue):
    customer = await create_customer(venue.owner, name="W" * 200, billingAddress="a\n" * 249)
    lines = [build_line(100, vat_rate=str(index), label="W" * 200) for index in range(100)]

    invoice = await issue_document(
        venue, customerId=customer["id"], lines=lines, note="a\n" * 999, customerReference="W" * 200
    )

    assert "Balance due" in " ".join(await read_pages(venue, invoice))


def test_transfer_code_has_the_fields_of_the_epc_standard():
    code = build_transfer_code("Vallée Aventures", IBAN, "", 120450, "INV-2027-0001")

    assert code == f"BCD\n002\n1\nSCT\n\nVallée Aventures\n{IBAN}\nEUR1204.50\n\n\nINV-2027-0001"


async def test_sending_mails_the_pdf_in_the_language_of_the_customer(venue, server, mailer):
    customer = await create_customer(venue.owner, email="ecole@example.org", language="fr")
    await issue_document(venue, "quote", customerId=customer["id"])

    await server.run_due_jobs()

    [message] = mailer.messages
    [attachment] = message.iter_attachments()
    assert message["Subject"] == "Devis QUO-2027-0001 – Vallée Aventures"
    assert "Bon pour accord" in extract_pages(attachment.get_content())[0]


async def test_document_issued_without_email_can_be_mailed_later(venue, server, mailer):
    draft = await create_draft(venue)
    await run_action(venue, draft, "send", byEmail=False, email="old@example.org")

    await venue.owner.post(f"/documents/{draft['id']}/email", json={"email": "new@example.org"})
    await server.run_due_jobs()

    assert [message["To"] for message in mailer.messages] == ["new@example.org"]
