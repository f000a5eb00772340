"""The A4 layout that quotes, purchase orders, invoices and credit notes share."""

from functools import partial
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate, Spacer

from gatehouse.core import theme
from gatehouse.core.pdf import BOLD_FONT, REGULAR_FONT, draw_text
from gatehouse.documents.pdf.amounts import build_lines, build_summary
from gatehouse.documents.pdf.closing import build_closing
from gatehouse.documents.pdf.heading import (
    build_dates,
    build_parties,
    build_title,
    list_identifiers,
)
from gatehouse.documents.pdf.styles import CONTENT_WIDTH, MARGIN
from gatehouse.documents.printout import Printout

PAGE_WIDTH, PAGE_HEIGHT = A4
FOOTER_HEIGHT = 58
FOOTER_BASELINE = 32
PAGE_LABEL_WIDTH = 150


def draw_draft_watermark(canvas: Canvas, text: str) -> None:
    canvas.saveState()
    canvas.translate(PAGE_WIDTH / 2, PAGE_HEIGHT / 2)
    canvas.rotate(35)
    canvas.setFillColor(theme.TEXT_HEADING, alpha=0.06)
    canvas.setFont(BOLD_FONT, 90)
    canvas.drawCentredString(0, 0, text.upper())
    canvas.restoreState()


def draw_page_frame(
    printout: Printout, page_count: int, canvas: Canvas, template: BaseDocTemplate
) -> None:
    seller = printout.seller
    canvas.setFillColor(theme.BRAND)
    canvas.rect(0, PAGE_HEIGHT - 8, PAGE_WIDTH, 8, stroke=0, fill=1)
    canvas.setStrokeColor(theme.DIVIDER)
    canvas.setLineWidth(0.5)
    canvas.line(MARGIN, FOOTER_BASELINE + 14, PAGE_WIDTH - MARGIN, FOOTER_BASELINE + 14)
    identifiers = list_identifiers(printout, seller.siren, seller.vat_number)
    draw_text(
        canvas,
        " · ".join([seller.legal_name, *identifiers]),
        (MARGIN, FOOTER_BASELINE),
        max_width=CONTENT_WIDTH - PAGE_LABEL_WIDTH,
        size=7.5,
        font=REGULAR_FONT,
        color=theme.TEXT_SECONDARY,
    )
    page_label = printout.translate_text("page", number=template.page, count=page_count)
    labels = filter(None, [printout.document.number, page_label])
    canvas.drawRightString(PAGE_WIDTH - MARGIN, FOOTER_BASELINE, " · ".join(labels))
    if printout.document.number is None:
        draw_draft_watermark(canvas, printout.translate_text("draft"))


def render_pages(printout: Printout, page_count: int) -> tuple[bytes, int]:
    """Return the PDF, whose footers state `page_count`, and its actual page count."""
    output = BytesIO()
    height = PAGE_HEIGHT - MARGIN - FOOTER_HEIGHT
    frame = Frame(MARGIN, FOOTER_HEIGHT, CONTENT_WIDTH, height, 0, 0, 0, 0)
    page = PageTemplate(frames=[frame], onPageEnd=partial(draw_page_frame, printout, page_count))
    template = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[page],
        title=printout.title,
        author=printout.seller.legal_name,
        lang=printout.localizer.language.value,
    )
    template.build(
        [
            build_title(printout),
            Spacer(0, 20),
            build_parties(printout),
            Spacer(0, 14),
            build_dates(printout),
            Spacer(0, 6),
            build_lines(printout),
            Spacer(0, 12),
            build_summary(printout),
            *build_closing(printout),
        ]
    )
    return output.getvalue(), template.page


def render_pdf(printout: Printout) -> bytes:
    """CPU-bound: call it in a thread."""
    pdf, page_count = render_pages(printout, 1)
    return pdf if page_count == 1 else render_pages(printout, page_count)[0]
