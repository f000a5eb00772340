"""What a document's PDF and e-mail are rendered from."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel import dates, numbers

from gatehouse.core.localization import LOCALES, Localizer
from gatehouse.documents.parties import Seller
from gatehouse.documents.schemas import DocumentDetail, DocumentSummary


@dataclass(frozen=True)
class Printout:
    document: DocumentDetail
    seller: Seller
    localizer: Localizer
    logo: bytes | None

    @property
    def title(self) -> str:
        number = self.document.number or self.translate_text("draft")
        return f"{self.translate_text(self.document.type)} {number}"

    @property
    def parent(self) -> DocumentSummary | None:
        parent_id = self.document.parent_id
        return next((item for item in self.document.chain if item.id == parent_id), None)

    def translate_text(self, name: str, **values: object) -> str:
        return self.localizer.translate_text(f"documents.{name}", **values)

    def format_money(self, amount_cents: int) -> str:
        return self.localizer.format_money(amount_cents)

    def format_date(self, value: date) -> str:
        return dates.format_date(value, "d MMM y", locale=LOCALES[self.localizer.language])

    def format_rate(self, vat_rate: Decimal) -> str:
        locale = LOCALES[self.localizer.language]
        return numbers.format_percent(
            vat_rate.normalize() / 100, locale=locale, decimal_quantization=False
        )
