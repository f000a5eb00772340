"""The Z report on A4."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from xml.sax.saxutils import escape

from babel.numbers import format_decimal
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate, Table, TableStyle

from gatehouse.cash_reports.schemas import CashReport
from gatehouse.core import theme
from gatehouse.core.clock import to_business_date
from gatehouse.core.localization import LOCALES, Localizer
from gatehouse.core.pdf import BOLD_FONT, REGULAR_FONT

MARGIN = 44
# The page frame has 6 points of padding on each side.
CONTENT_WIDTH = A4[0] - 2 * MARGIN - 12
AMOUNT_COLUMN_WIDTH = 90

BODY_STYLE = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=9.5, leading=13, textColor=HexColor(theme.TEXT_PRIMARY)
)
BOLD_STYLE = ParagraphStyle(
    "bold", BODY_STYLE, fontName=BOLD_FONT, textColor=HexColor(theme.TEXT_HEADING)
)
TITLE_STYLE = ParagraphStyle("title", BOLD_STYLE, fontSize=20, leading=26, spaceAfter=4)
TABLE_STYLE = TableStyle(
    [
        ("FONT", (0, 0), (-1, -1), REGULAR_FONT, 9.5),
        ("FONT", (0, 0), (-1, 0), BOLD_FONT, 9.5),
        ("FONT", (0, -1), (-1, -1), BOLD_FONT, 9.5),
        ("TEXTCOLOR", (0, 0), (-1, -1), theme.TEXT_HEADING),
        ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("TOPPADDING", (0, 0), (-1, -1), 2),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 2),
        ("LINEBELOW", (0, 0), (-1, 0), 1.2, theme.BRAND),
        ("BACKGROUND", (0, -1), (-1, -1), theme.BRAND_CONTAINER),
    ]
)

# A label and its cells. An integer cell is an amount in cents.
ReportRow = Sequence[str | int]


@dataclass(frozen=True)
class CashReportPdf:
    report: CashReport
    localizer: Localizer
    seller_name: str
    location_name: str
    timezone: str

    def render(self) -> bytes:
        """CPU-bound: call it in a thread."""
        report = self.report
        title_key = "z_report" if report.closed_at else "interim_report"
        title = self._translate(title_key, number=report.number, till=report.till_name)
        lines = [
            f"{self.seller_name} · {self.location_name}",
            self._describe_event("opened", report.opened_at, report.opened_by_name),
        ]
        if report.closed_at:
            lines.append(self._describe_event("closed", report.closed_at, report.closed_by_name))
        sections = [
            self._list_tenders(),
            self._list_vat_rates(),
            self._list_categories(),
            self._list_days(),
            self._list_drawer(),
            self._list_journal(),
        ]
        flowables: list[Flowable] = [
            Paragraph(escape(title), TITLE_STYLE),
            *(Paragraph(escape(line), BODY_STYLE) for line in lines),
            *(self._create_table(rows) for rows in sections),
        ]
        output = BytesIO()
        SimpleDocTemplate(
            output,
            pagesize=A4,
            title=title,
            leftMargin=MARGIN,
            rightMargin=MARGIN,
            topMargin=MARGIN,
            bottomMargin=MARGIN,
        ).build(flowables)
        return output.getvalue()

    def _translate(self, name: str, **values: object) -> str:
        return self.localizer.translate_text(f"cash_reports.{name}", **values)

    def _describe_event(self, name: str, instant: datetime, member_name: str | None) -> str:
        date = self.localizer.format_date(to_business_date(instant, self.timezone))
        time = self.localizer.format_time(instant, self.timezone)
        return " · ".join(filter(None, [self._translate(name, date=date, time=time), member_name]))

    def _format_cell(self, cell: str | int) -> str:
        return self.localizer.format_money(cell) if isinstance(cell, int) else cell

    def _create_table(self, rows: Sequence[ReportRow]) -> Table:
        """The first row is the heading, and the last is the total."""
        data = [
            [
                Paragraph(
                    escape(str(label)), BODY_STYLE if 0 < index < len(rows) - 1 else BOLD_STYLE
                ),
                *map(self._format_cell, cells),
            ]
            for index, (label, *cells) in enumerate(rows)
        ]
        amount_widths = [AMOUNT_COLUMN_WIDTH] * (len(rows[0]) - 1)
        widths = [CONTENT_WIDTH - sum(amount_widths), *amount_widths]
        return Table(data, widths, style=TABLE_STYLE, repeatRows=1, spaceBefore=14)

    def _list_tenders(self) -> list[ReportRow]:
        takings = self.report.takings
        return [
            [self._translate(name) for name in ("by_tender", "payments", "refunded", "total")],
            *(
                (
                    self.localizer.translate_text(f"receipts.method_{row.method}"),
                    str(row.payment_count),
                    row.refunded_cents,
                    row.total_cents,
                )
                for row in takings.tenders
            ),
            [self._translate("takings"), "", "", takings.total_cents],
        ]

    def _list_vat_rates(self) -> list[ReportRow]:
        takings = self.report.takings
        locale = LOCALES[self.localizer.language]
        net_cents = takings.revenue_cents - takings.vat_cents
        return [
            [self._translate(name) for name in ("by_vat_rate", "net", "vat", "gross")],
            *(
                (
                    self._translate("rate", rate=format_decimal(row.vat_rate, locale=locale)),
                    row.net_cents,
                    row.vat_cents,
                    row.gross_cents,
                )
                for row in takings.vat_rates
            ),
            [self._translate("revenue"), net_cents, takings.vat_cents, takings.revenue_cents],
        ]

    def _list_categories(self) -> list[ReportRow]:
        takings = self.report.takings
        return [
            [self._translate("by_category"), ""],
            [self._translate("revenue"), takings.revenue_cents],
            [self._translate("gift_cards"), takings.gift_card_cents],
            [self._translate("overpayments"), takings.overpayment_cents],
            [self._translate("voucher_excess"), takings.voucher_excess_cents],
            [self._translate("takings"), takings.total_cents],
        ]

    def _list_days(self) -> list[ReportRow]:
        takings = self.report.takings
        return [
            [self._translate("by_day"), ""],
            *(
                (self.localizer.format_date(day.business_date), day.total_cents)
                for day in takings.days
            ),
            [self._translate("takings"), takings.total_cents],
        ]

    def _list_drawer(self) -> list[ReportRow]:
        report = self.report
        rows: list[ReportRow] = [
            [self._translate("drawer"), ""],
            [self._translate("opening_float"), report.opening_float_cents],
            [self._translate("cash_payments"), report.cash_payment_cents],
            *((movement.reason, movement.amount_cents) for movement in report.movements),
            [self._translate("expected"), report.expected_cents],
        ]
        if report.counted_cents is not None and report.variance_cents is not None:
            rows.append([self._translate("counted"), report.counted_cents])
            rows.append([self._translate("variance"), report.variance_cents])
        return rows

    def _list_journal(self) -> list[ReportRow]:
        report = self.report
        receipts = self._translate(
            "receipt_range" if report.receipt_count else "receipts",
            first=report.first_receipt_number,
            last=report.last_receipt_number,
        )
        return [
            [self._translate("journal"), ""],
            [receipts, str(report.receipt_count)],
            [self._translate("voided_sales"), str(report.voided_sale_count)],
            [self._translate("reprints"), str(report.reprint_count)],
            [self._translate("perpetual_total"), report.perpetual_total_cents],
        ]
