"""The table of lines, the VAT by rate, and the totals."""

from typing import Any

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Table

from gatehouse.billing.models import PaymentStatus
from gatehouse.core import theme
from gatehouse.core.money import compute_included_vat
from gatehouse.documents.models import DocumentType
from gatehouse.documents.pdf.styles import (
    BODY,
    COLUMN,
    CONTENT_WIDTH,
    NAME,
    SMALL,
    STRONG,
    build_padding,
    create_figure,
    create_table,
    create_text,
)
from gatehouse.documents.printout import Printout
from gatehouse.documents.schemas import DocumentLineResponse

NET_COLUMNS = {"quantity": 44, "unit_net": 84, "vat": 54, "total_net": 92}
GROSS_COLUMNS = {"quantity": 40, "unit_net": 70, "vat": 50, "unit_gross": 72, "total_gross": 84}
TOTALS_WIDTH = 240
VAT_COLUMN_WIDTHS = (62, 88, 82)
# Beyond this many, payments are summed on one row so that the totals fit on a page.
MAX_LISTED_PAYMENT_COUNT = 12
LABEL = ParagraphStyle("label", BODY, textColor=HexColor(theme.TEXT_HEADING))


def describe_line(printout: Printout, line: DocumentLineResponse) -> str:
    details = []
    if line.service_date:
        details.append(printout.format_date(line.service_date))
    if line.reservation_ref:
        details.append(printout.translate_text("reservation", ref=line.reservation_ref))
    if (discount_cents := line.qty * line.unit_cents - line.amount_cents) > 0:
        amount = printout.format_money(discount_cents)
        details.append(printout.translate_text("discount", amount=amount))
    return " · ".join(details)


def build_line_row(printout: Printout, line: DocumentLineResponse, columns: list[str]) -> list[Any]:
    unit_net_cents = line.unit_cents
    if printout.document.prices_include_vat:
        unit_net_cents -= compute_included_vat(line.unit_cents, line.vat_rate)
    figures = {
        "quantity": str(line.qty),
        "unit_net": printout.format_money(unit_net_cents),
        "vat": printout.format_rate(line.vat_rate),
        "unit_gross": printout.format_money(line.unit_cents),
    }
    return [
        [create_text(line.label, LABEL), create_text(describe_line(printout, line), SMALL)],
        *(create_figure(figures[column]) for column in columns[:-1]),
        create_figure(printout.format_money(line.amount_cents), STRONG),
    ]


def build_lines(printout: Printout) -> Table:
    columns = GROSS_COLUMNS if printout.document.prices_include_vat else NET_COLUMNS
    header = [
        create_text(printout.translate_text("description"), COLUMN),
        *(create_figure(printout.translate_text(column), COLUMN) for column in columns),
    ]
    rows = [build_line_row(printout, line, list(columns)) for line in printout.document.lines]
    return create_table(
        [header, *rows],
        [CONTENT_WIDTH - sum(columns.values()), *columns.values()],
        *build_padding(8, 6),
        ("LEFTPADDING", (1, 0), (-1, -1), 0),
        ("BACKGROUND", (0, 0), (-1, 0), theme.BRAND_CONTAINER),
        ("LINEBELOW", (0, 1), (-1, -1), 0.5, theme.DIVIDER),
        repeatRows=1,
    )


def build_vat_table(printout: Printout) -> Table:
    rate, base, vat = map(printout.translate_text, ("vat_rate", "vat_base", "vat"))
    rows = [
        [
            create_text(printout.format_rate(total.vat_rate)),
            create_figure(printout.format_money(total.net_cents)),
            create_figure(printout.format_money(total.vat_cents)),
        ]
        for total in printout.document.vat_totals
    ]
    return create_table(
        [
            [create_text(rate, COLUMN), create_figure(base, COLUMN), create_figure(vat, COLUMN)],
            *rows,
        ],
        VAT_COLUMN_WIDTHS,
        *build_padding(8, 3.5),
        ("LINEBELOW", (0, 0), (-1, 0), 0.5, theme.DIVIDER),
    )


def list_deductions(printout: Printout) -> list[tuple[str, int]]:
    """The credit notes and payments that lead from an invoice's total to its balance."""
    document = printout.document
    credit_notes = [
        (f"{printout.translate_text(item.type)} {item.number}", item.total_cents)
        for item in document.chain
        if item.type is DocumentType.CREDIT_NOTE and item.parent_id == document.id
    ]
    payments = [
        (
            f"{printout.translate_text(f'method_{payment.method}')}"
            f" · {printout.format_date(payment.business_date)}",
            payment.amount_cents,
        )
        for payment in document.payments
        if payment.status is PaymentStatus.SUCCEEDED
    ]
    # A payment shared with a reservation may also have paid for what this invoice does not list.
    is_itemized = sum(amount_cents for _, amount_cents in payments) == document.paid_cents
    if not is_itemized or len(payments) > MAX_LISTED_PAYMENT_COUNT:
        paid_row = (printout.translate_text("paid"), document.paid_cents)
        payments = [paid_row] if document.paid_cents else []
    if len(credit_notes) > MAX_LISTED_PAYMENT_COUNT:
        credit_notes = [(printout.translate_text("credited"), document.credited_cents)]
    return credit_notes + payments


def list_totals(printout: Printout) -> list[tuple[str, int, ParagraphStyle]]:
    document = printout.document
    is_credit_note = document.type is DocumentType.CREDIT_NOTE
    total_label = printout.translate_text("total_credited" if is_credit_note else "total_gross")
    totals = [
        (printout.translate_text("total_net"), document.total_cents - document.vat_cents, BODY),
        (printout.translate_text("vat"), document.vat_cents, BODY),
    ]
    if document.type is not DocumentType.INVOICE or document.number is None:
        return [*totals, (total_label, document.total_cents, NAME)]
    balance_name = "balance_to_refund" if document.balance_cents < 0 else "balance_due"
    return [
        *totals,
        (total_label, document.total_cents, STRONG),
        *((label, -amount_cents, BODY) for label, amount_cents in list_deductions(printout)),
        (printout.translate_text(balance_name), abs(document.balance_cents), NAME),
    ]


def build_totals(printout: Printout) -> Table:
    rows = [
        [create_text(label, style), create_figure(printout.format_money(amount_cents), style)]
        for label, amount_cents, style in list_totals(printout)
    ]
    return create_table(
        rows,
        [TOTALS_WIDTH - 92, 92],
        *build_padding(8, 3.5),
        ("LEFTPADDING", (1, 0), (1, -1), 0),
        ("RIGHTPADDING", (0, 0), (0, -1), 0),
        ("BACKGROUND", (0, -1), (-1, -1), theme.BRAND_CONTAINER),
        ("TOPPADDING", (0, -1), (-1, -1), 8),
        ("BOTTOMPADDING", (0, -2), (-1, -1), 7),
    )


def build_summary(printout: Printout) -> Table:
    return create_table(
        [[build_vat_table(printout), build_totals(printout)]],
        [CONTENT_WIDTH - TOTALS_WIDTH, TOTALS_WIDTH],
        # Only a list of rates that is longer than a page is split.
        splitInRow=len(printout.document.vat_totals) > MAX_LISTED_PAYMENT_COUNT,
    )
