"""The printable ticket layout: A4, three tickets a page."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from gatehouse.core import theme
from gatehouse.core.codes import format_code
from gatehouse.core.pdf import BOLD_FONT, REGULAR_FONT, draw_qr_code, draw_text

TICKETS_PER_PAGE = 3
MARGIN = 40
GAP = 24
PADDING = 20
HEADER_HEIGHT = 44
QR_SIZE = 150
TICKET_WIDTH = A4[0] - 2 * MARGIN
TICKET_HEIGHT = (A4[1] - 2 * MARGIN - (TICKETS_PER_PAGE - 1) * GAP) / TICKETS_PER_PAGE
STUB_LEFT = TICKET_WIDTH - QR_SIZE - 2 * PADDING


@dataclass(frozen=True)
class PrintedTicket:
    """The text of one ticket, already localized."""

    code: str
    location_name: str
    address: str
    activity_name: str
    date_text: str
    time_text: str
    label: str
    holder_text: str


def draw_frame(canvas: Canvas) -> None:
    canvas.saveState()
    outline = canvas.beginPath()
    outline.roundRect(0, 0, TICKET_WIDTH, TICKET_HEIGHT, 12)
    canvas.setStrokeColor(theme.DIVIDER)
    canvas.clipPath(outline, stroke=1)
    canvas.setFillColor(theme.BRAND)
    canvas.rect(0, TICKET_HEIGHT - HEADER_HEIGHT, TICKET_WIDTH, HEADER_HEIGHT, stroke=0, fill=1)
    canvas.setDash(4, 4)
    canvas.line(STUB_LEFT, 0, STUB_LEFT, TICKET_HEIGHT - HEADER_HEIGHT)
    canvas.restoreState()


def draw_ticket(canvas: Canvas, ticket: PrintedTicket) -> None:
    draw_frame(canvas)
    rows = [
        (ticket.location_name, 210, 15, BOLD_FONT, theme.ON_BRAND),
        (ticket.activity_name, 158, 19, BOLD_FONT, theme.TEXT_HEADING),
        (ticket.date_text, 132, 13, REGULAR_FONT, theme.TEXT_PRIMARY),
        (ticket.time_text, 112, 13, BOLD_FONT, theme.TEXT_HEADING),
        (ticket.label, 74, 15, BOLD_FONT, theme.PRICE_TEXT),
        (ticket.holder_text, 54, 11, REGULAR_FONT, theme.TEXT_PRIMARY),
        (" ".join(ticket.address.split()), 20, 9, REGULAR_FONT, theme.TEXT_SECONDARY),
    ]
    max_width = STUB_LEFT - 2 * PADDING
    for text, baseline, size, font, color in rows:
        position = (PADDING, baseline)
        draw_text(canvas, text, position, max_width=max_width, size=size, font=font, color=color)
    draw_qr_code(canvas, ticket.code, (STUB_LEFT + PADDING, 34), QR_SIZE)
    canvas.setFont(BOLD_FONT, 11)
    canvas.drawCentredString(STUB_LEFT + PADDING + QR_SIZE / 2, 22, format_code(ticket.code))


def render_tickets_pdf(title: str, tickets: Sequence[PrintedTicket]) -> bytes:
    """CPU-bound: call it in a thread."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4)
    canvas.setTitle(title)
    for index, ticket in enumerate(tickets):
        row_index = index % TICKETS_PER_PAGE
        if index > 0 and row_index == 0:
            canvas.showPage()
        canvas.saveState()
        canvas.translate(MARGIN, A4[1] - MARGIN - TICKET_HEIGHT - row_index * (TICKET_HEIGHT + GAP))
        draw_ticket(canvas, ticket)
        canvas.restoreState()
    canvas.save()
    return output.getvalue()
