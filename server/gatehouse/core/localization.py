"""Translated text and localized formats for mail, pages and PDFs."""

import tomllib
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

from babel import Locale, dates, numbers

from gatehouse.core.clock import to_local_time
from gatehouse.core.schemas import Language

LOCALES = {Language.ENGLISH: Locale("en", "GB"), Language.FRENCH: Locale("fr", "FR")}
PACKAGE_DIRECTORY = Path(__file__).parent.parent


@cache
def load_messages(domain: str) -> dict[str, Any]:
    return tomllib.loads((PACKAGE_DIRECTORY / domain / "messages.toml").read_text("utf-8"))


@dataclass(frozen=True)
class Localizer:
    language: Language

    def translate_text(self, key: str, **values: object) -> str:
        """`key` is "<domain>.<name>": the entry `name` of `<domain>/messages.toml`."""
        domain, name = key.split(".")
        template: str = load_messages(domain)[name][self.language]
        return template.format(**values)

    def format_money(self, amount_cents: int) -> str:
        amount = Decimal(amount_cents) / 100
        return numbers.format_currency(amount, "EUR", locale=LOCALES[self.language])

    def format_date(self, business_date: date) -> str:
        return dates.format_date(business_date, "full", locale=LOCALES[self.language])

    def format_time(self, instant: datetime, timezone: str) -> str:
        return to_local_time(instant, timezone).strftime("%H:%M")
