"""The text styles and table helpers of the documents' PDF."""

from collections.abc import Sequence
from typing import Any
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Paragraph, Table

from gatehouse.core import theme
from gatehouse.core.pdf import BOLD_FONT, REGULAR_FONT

MARGIN = 44
CONTENT_WIDTH = A4[0] - 2 * MARGIN
PANEL_FILL = "#F8FAFC"

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=9, leading=13, textColor=HexColor(theme.TEXT_PRIMARY)
)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT, textColor=HexColor(theme.TEXT_HEADING))
SMALL = ParagraphStyle(
    "small", BODY, fontSize=7.5, leading=11, textColor=HexColor(theme.TEXT_SECONDARY)
)
OVERLINE = ParagraphStyle("overline", SMALL, fontName=BOLD_FONT, textTransform="uppercase")
COLUMN = ParagraphStyle("column", SMALL, fontName=BOLD_FONT, textColor=HexColor(theme.TEXT_HEADING))
NAME = ParagraphStyle("name", STRONG, fontSize=11, leading=16)
BRAND = ParagraphStyle("brand", STRONG, fontSize=15, leading=19)
TITLE = ParagraphStyle("title", STRONG, fontSize=22, leading=27, alignment=TA_RIGHT)
NUMBER = ParagraphStyle("number", NAME, alignment=TA_RIGHT, textColor=HexColor(theme.PRICE_TEXT))
CAPTION = ParagraphStyle("caption", SMALL, alignment=TA_CENTER)


def create_text(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """`text` is plain: ReportLab would otherwise read it as markup."""
    return Paragraph(escape(text).replace("\n", "<br/>"), style)


def create_figure(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    return create_text(text, ParagraphStyle("figure", style, alignment=TA_RIGHT))


def build_padding(horizontal: float, vertical: float) -> list[Any]:
    sides = {"LEFT": horizontal, "RIGHT": horizontal, "TOP": vertical, "BOTTOM": vertical}
    return [(f"{side}PADDING", (0, 0), (-1, -1), size) for side, size in sides.items()]


def create_table(
    rows: Sequence[Sequence[Any]], widths: Sequence[float], *commands: Any, **options: Any
) -> Table:
    style = [("VALIGN", (0, 0), (-1, -1), "TOP"), *build_padding(0, 0), *commands]
    return Table([list(row) for row in rows], list(widths), style=style, **options)
