"""The top of the first page: the title, the parties and the dates."""

from io import BytesIO

import PIL.Image
from reportlab.platypus import Flowable, Image, Table

from gatehouse.core import theme
from gatehouse.documents.models import DocumentType
from gatehouse.documents.pdf.styles import (
    BRAND,
    CONTENT_WIDTH,
    NAME,
    NUMBER,
    OVERLINE,
    PANEL_FILL,
    STRONG,
    TITLE,
    build_padding,
    create_figure,
    create_table,
    create_text,
)
from gatehouse.documents.printout import Printout

LOGO_SIZE = (120, 48)
# LOGO_SIZE at 300 dpi.
LOGO_SIZE_PIXELS = (500, 200)
TITLE_WIDTH = 225


def reduce_logo(content: bytes) -> BytesIO:
    """reportlab makes several copies of an image's pixels, and embeds all of them."""
    image = PIL.Image.open(BytesIO(content))
    image.draft(None, LOGO_SIZE_PIXELS)
    image.thumbnail(LOGO_SIZE_PIXELS)
    output = BytesIO()
    image.save(output, "png", compress_level=0)
    return output


def build_title(printout: Printout) -> Table:
    document, seller = printout.document, printout.seller
    title = [
        create_text(printout.translate_text(document.type), TITLE),
        create_text(document.number or printout.translate_text("draft"), NUMBER),
    ]
    if (parent := printout.parent) and parent.issue_date:
        name = (
            "credits_invoice"
            if document.type is DocumentType.CREDIT_NOTE
            else f"from_{parent.type}"
        )
        date = printout.format_date(parent.issue_date)
        title.append(create_figure(printout.translate_text(name, number=parent.number, date=date)))
    names = [create_text(seller.name, BRAND)]
    if seller.location_name != seller.name:
        names.append(create_text(seller.location_name))
    if printout.logo is None:
        return create_table([[names, title]], [CONTENT_WIDTH - TITLE_WIDTH, TITLE_WIDTH])
    logo = Image(reduce_logo(printout.logo), *LOGO_SIZE, kind="proportional")
    logo_width = logo.drawWidth + 12
    return create_table(
        [[logo, names, title]],
        [logo_width, CONTENT_WIDTH - TITLE_WIDTH - logo_width, TITLE_WIDTH],
        ("TOPPADDING", (1, 0), (1, 0), 7),
    )


def list_identifiers(printout: Printout, siren: str | None, vat_number: str | None) -> list[str]:
    identifiers = {"siren": siren, "vat_number": vat_number}
    return [
        printout.translate_text(name, value=value) for name, value in identifiers.items() if value
    ]


def build_party(heading: str, name: str, details: list[str | None]) -> list[Flowable]:
    lines = [line for detail in details if detail for line in detail.splitlines() if line.strip()]
    return [create_text(heading, OVERLINE), create_text(name, NAME), create_text("\n".join(lines))]


def build_parties(printout: Printout) -> Table:
    seller, buyer = printout.seller, printout.document.buyer
    seller_cell = build_party(
        printout.translate_text("seller"),
        seller.legal_name,
        [seller.address, *list_identifiers(printout, seller.siren, seller.vat_number)],
    )
    buyer_cell = build_party(
        printout.translate_text("buyer"),
        buyer.company or buyer.name,
        [
            buyer.name if buyer.company not in (None, "", buyer.name) else None,
            buyer.billing_address,
            *list_identifiers(printout, buyer.siren, buyer.vat_number),
        ],
    )
    return create_table(
        [[seller_cell, buyer_cell]],
        [CONTENT_WIDTH / 2] * 2,
        *build_padding(14, 12),
        ("LEFTPADDING", (0, 0), (0, 0), 0),
        ("BACKGROUND", (1, 0), (1, 0), PANEL_FILL),
        splitInRow=1,
    )


def build_dates(printout: Printout) -> Table:
    document = printout.document
    dates = {
        "issue_date": document.issue_date,
        "service_date": document.service_date,
        "valid_until": document.valid_until,
        "due_date": document.due_date,
    }
    texts_by_name = {"issue_date": "—"} | {
        name: printout.format_date(value) for name, value in dates.items() if value
    }
    if document.customer_reference:
        texts_by_name["customer_reference"] = document.customer_reference
    cells = [
        [create_text(printout.translate_text(name), OVERLINE), create_text(text, STRONG)]
        for name, text in texts_by_name.items()
    ]
    return create_table(
        [cells],
        [CONTENT_WIDTH / len(cells)] * len(cells),
        *build_padding(0, 9),
        ("LINEABOVE", (0, 0), (-1, 0), 0.5, theme.DIVIDER),
    )
