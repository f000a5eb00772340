"""The printable gift card: one A5 page in landscape."""

from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.pagesizes import A5, landscape
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas

from gatehouse.core import theme
from gatehouse.core.codes import format_code
from gatehouse.core.pdf import BOLD_FONT, REGULAR_FONT, draw_qr_code, draw_text

PAGE_WIDTH, PAGE_HEIGHT = landscape(A5)
MARGIN = 28
LEFT = 56
QR_SIZE = 130
QR_LEFT = PAGE_WIDTH - LEFT - QR_SIZE
BANNER_BOTTOM = 222
MESSAGE_FONT_SIZE = 12
MAX_MESSAGE_LINE_COUNT = 5


@dataclass(frozen=True)
class PrintedGiftCard:
    """The text of one gift card, already localized."""

    code: str
    title: str
    issuer_name: str
    amount_text: str
    recipient_text: str
    message: str
    validity_text: str
    usage_text: str


def draw_frame(canvas: Canvas) -> None:
    canvas.saveState()
    outline = canvas.beginPath()
    outline.roundRect(MARGIN, MARGIN, PAGE_WIDTH - 2 * MARGIN, PAGE_HEIGHT - 2 * MARGIN, 18)
    canvas.setStrokeColor(theme.DIVIDER)
    canvas.clipPath(outline, stroke=1)
    canvas.setFillColor(theme.BRAND)
    canvas.rect(0, BANNER_BOTTOM, PAGE_WIDTH, PAGE_HEIGHT, stroke=0, fill=1)
    canvas.restoreState()


def render_gift_card_pdf(card: PrintedGiftCard) -> bytes:
    """CPU-bound: call it in a thread."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=(PAGE_WIDTH, PAGE_HEIGHT))
    canvas.setTitle(card.title)
    draw_frame(canvas)
    text_width = QR_LEFT - LEFT - 12
    message_lines = simpleSplit(card.message, REGULAR_FONT, MESSAGE_FONT_SIZE, text_width)
    rows = [
        (card.title, 348, 22, BOLD_FONT, theme.ON_BRAND),
        (card.issuer_name, 326, 14, REGULAR_FONT, theme.ON_BRAND),
        (card.amount_text, 248, 48, BOLD_FONT, theme.ON_BRAND),
        (card.recipient_text, 188, 16, BOLD_FONT, theme.TEXT_HEADING),
        *(
            (line, 166 - 16 * index, MESSAGE_FONT_SIZE, REGULAR_FONT, theme.TEXT_PRIMARY)
            for index, line in enumerate(message_lines[:MAX_MESSAGE_LINE_COUNT])
        ),
        (card.validity_text, 70, 10, BOLD_FONT, theme.TEXT_HEADING),
        (card.usage_text, 55, 9, REGULAR_FONT, theme.TEXT_SECONDARY),
    ]
    for text, baseline, size, font, color in rows:
        draw_text(
            canvas, text, (LEFT, baseline), max_width=text_width, size=size, font=font, color=color
        )
    draw_qr_code(canvas, card.code, (QR_LEFT, 70), QR_SIZE)
    canvas.setFont(BOLD_FONT, 11)
    canvas.drawCentredString(QR_LEFT + QR_SIZE / 2, 55, format_code(card.code))
    canvas.save()
    return output.getvalue()
