"""What follows the totals: the note, how to pay or accept, and the legal wording."""

from reportlab.graphics.barcode.qr import QrCodeWidget
from reportlab.graphics.shapes import Drawing
from reportlab.platypus import Flowable, Spacer, Table
from stdnum import iban

from gatehouse.core import theme
from gatehouse.documents.models import DocumentType
from gatehouse.documents.pdf.styles import (
    CAPTION,
    CONTENT_WIDTH,
    NAME,
    OVERLINE,
    PANEL_FILL,
    SMALL,
    STRONG,
    build_padding,
    create_table,
    create_text,
)
from gatehouse.documents.printout import Printout
from gatehouse.documents.transfer_code import build_transfer_code

QR_SIZE = 92
QR_COLUMN_WIDTH = 150
SIGNATURE_WIDTH = 240


def build_qr_code(text: str) -> Drawing:
    drawing = Drawing(QR_SIZE, QR_SIZE)
    drawing.add(QrCodeWidget(text, barLevel="M", barWidth=QR_SIZE, barHeight=QR_SIZE))
    drawing.hAlign = "CENTER"
    return drawing


def build_transfer_panel(printout: Printout, number: str) -> Table:
    seller = printout.seller
    details = {
        "account_holder": seller.legal_name,
        "iban": iban.format(seller.iban),
        "bic": seller.bic,
        "transfer_reference": number,
    }
    rows = [
        [create_text(printout.translate_text(name)), create_text(value, STRONG)]
        for name, value in details.items()
        if value
    ]
    code = build_transfer_code(
        seller.legal_name, seller.iban, seller.bic, printout.document.balance_cents, number
    )
    text_width = CONTENT_WIDTH - QR_COLUMN_WIDTH
    text_cell = [
        create_text(printout.translate_text("pay_by_transfer"), NAME),
        Spacer(0, 6),
        create_table(rows, [80, text_width - 108], *build_padding(0, 2)),
    ]
    code_cell = [build_qr_code(code), create_text(printout.translate_text("scan_to_pay"), CAPTION)]
    return create_table(
        [[text_cell, code_cell]],
        [text_width, QR_COLUMN_WIDTH],
        *build_padding(14, 8),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("ALIGN", (1, 0), (1, 0), "CENTER"),
        ("BACKGROUND", (0, 0), (-1, -1), PANEL_FILL),
    )


def build_signature_box(printout: Printout) -> Table:
    cell = [
        create_text(printout.translate_text("approval"), STRONG),
        create_text(printout.translate_text("signature"), SMALL),
        Spacer(0, 46),
    ]
    return create_table(
        [[cell]],
        [SIGNATURE_WIDTH],
        *build_padding(12, 10),
        ("BOX", (0, 0), (-1, -1), 0.75, theme.DIVIDER),
        hAlign="RIGHT",
    )


def build_closing(printout: Printout) -> list[Flowable]:
    document, seller = printout.document, printout.seller
    flowables: list[Flowable] = []
    if seller.vat_exemption_text and any(total.vat_rate == 0 for total in document.vat_totals):
        flowables += [Spacer(0, 10), create_text(seller.vat_exemption_text, SMALL)]
    if document.note:
        heading = "reason" if document.type is DocumentType.CREDIT_NOTE else "note"
        flowables += [
            Spacer(0, 14),
            create_text(printout.translate_text(heading), OVERLINE),
            create_text(document.note),
        ]
    if document.number and document.balance_cents > 0 and seller.iban:
        flowables += [Spacer(0, 16), build_transfer_panel(printout, document.number)]
    if document.type in (DocumentType.QUOTE, DocumentType.PURCHASE_ORDER):
        flowables += [Spacer(0, 16), build_signature_box(printout)]
    if document.type is not DocumentType.CREDIT_NOTE:
        flowables += [Spacer(0, 14), create_text(seller.terms, SMALL)]
    return flowables
