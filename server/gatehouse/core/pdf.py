"""Fonts and drawing primitives that every PDF shares."""

from pathlib import Path

from reportlab.graphics.barcode.qr import QrCode
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from gatehouse.core import theme

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-Bold"

for font_name in (REGULAR_FONT, BOLD_FONT):
    pdfmetrics.registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))


def draw_text(
    canvas: Canvas,
    text: str,
    position: tuple[float, float],
    *,
    max_width: float,
    size: float,
    font: str = REGULAR_FONT,
    color: str = theme.TEXT_HEADING,
) -> None:
    """Draw one line, shortened with an ellipsis if it is wider than `max_width`."""
    while pdfmetrics.stringWidth(text, font, size) > max_width:
        text = text[:-2] + "…"
    canvas.setFont(font, size)
    canvas.setFillColor(color)
    canvas.drawString(*position, text)


def draw_qr_code(canvas: Canvas, text: str, position: tuple[float, float], size: float) -> None:
    canvas.setFillColor("#000000")
    QrCode(text, width=size, height=size, qrLevel="M").drawOn(canvas, *position)
