"""The one layout of a receipt, for paper and e-mail, and of a ticket on receipt paper."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import numbers

from gatehouse.billing.models import LineKind, PaymentKind, PaymentMethod
from gatehouse.billing.schemas import PaymentResponse, ReceiptDetail, ReceiptLine
from gatehouse.core.codes import format_code
from gatehouse.core.localization import LOCALES, Localizer
from gatehouse.organizations.models import Location, Organization
from gatehouse.receipts.schemas import PrintBlock, QrBlock, RowBlock, RuleBlock, TextBlock
from gatehouse.tickets.pdf import PrintedTicket


def center_lines(*texts: str) -> list[TextBlock]:
    return [TextBlock(text=line, is_centered=True) for text in texts for line in text.splitlines()]


@dataclass(frozen=True)
class ReceiptLayout:
    organization: Organization
    location: Location
    localizer: Localizer

    def format_title(self, receipt: ReceiptDetail) -> str:
        return self._translate(f"title_{receipt.kind}", number=receipt.number)

    def build_page(self, receipt: ReceiptDetail, duplicate_number: int = 0) -> list[PrintBlock]:
        return [
            *self._build_seller(),
            RuleBlock(),
            *self._build_header(receipt, duplicate_number),
            RuleBlock(),
            *self._build_lines(receipt),
            *self._build_payments(receipt),
            RuleBlock(),
            *self._build_vat(receipt),
            *center_lines(self._translate("thanks")),
        ]

    def _translate(self, name: str, **values: object) -> str:
        return self.localizer.translate_text(f"receipts.{name}", **values)

    def _create_row(self, label: str, amount_cents: int, *, is_bold: bool = False) -> RowBlock:
        value = self.localizer.format_money(amount_cents)
        return RowBlock(label=label, value=value, is_bold=is_bold)

    def _format_rate(self, vat_rate: Decimal) -> str:
        rate = numbers.format_decimal(vat_rate, locale=LOCALES[self.localizer.language])
        return self._translate("vat_rate", rate=rate)

    def _build_seller(self) -> Iterator[PrintBlock]:
        organization, location = self.organization, self.location
        yield TextBlock(text=location.name, style="title", is_centered=True)
        yield from center_lines(location.address, organization.legal_name or organization.name)
        if organization.address != location.address:
            yield from center_lines(organization.address)
        if organization.siren:
            yield from center_lines(f"SIREN {organization.siren}")
        if organization.vat_number:
            yield from center_lines(self._translate("vat_number", number=organization.vat_number))

    def _build_header(self, receipt: ReceiptDetail, duplicate_number: int) -> Iterator[PrintBlock]:
        if duplicate_number:
            text = self._translate("duplicate", number=duplicate_number)
            yield TextBlock(text=text, style="title", is_centered=True)
        local_time = receipt.created_at.astimezone(ZoneInfo(self.location.timezone))
        yield TextBlock(text=self.format_title(receipt), style="bold")
        yield RowBlock(label=self._translate("date"), value=f"{local_time:%d/%m/%Y %H:%M}")
        if receipt.till_name:
            yield RowBlock(label=self._translate("till"), value=receipt.till_name)
        if receipt.member_name:
            yield RowBlock(label=self._translate("cashier"), value=receipt.member_name)

    def _build_line(self, line: ReceiptLine) -> Iterator[PrintBlock]:
        is_gift_card = line.kind is LineKind.GIFT_CARD
        name = self._translate("method_giftcard") if is_gift_card else line.label
        discount_cents = line.discount_cents if line.total_cents >= 0 else 0
        yield self._create_row(
            f"{line.qty} × {name}" if line.qty else name, line.total_cents + discount_cents
        )
        if not is_gift_card:
            details = [self._format_rate(line.vat_rate)]
            if line.qty > 1:
                price = self.localizer.format_money(line.unit_cents)
                details.insert(0, self._translate("unit_price", price=price))
            yield TextBlock(text=f"  {', '.join(details)}")
        if line.promo_cents:
            label = self._translate("promo_code", code=line.promo_code)
            yield self._create_row(f"  {label}", -line.promo_cents)
        if manual_cents := discount_cents - line.promo_cents:
            yield self._create_row(f"  {self._translate('discount')}", -manual_cents)

    def _build_lines(self, receipt: ReceiptDetail) -> Iterator[PrintBlock]:
        if not receipt.lines:
            return
        for line in receipt.lines:
            yield from self._build_line(line)
        yield RuleBlock()
        yield self._create_row(self._translate("total"), receipt.total_cents, is_bold=True)

    def _build_payment(self, payment: PaymentResponse) -> Iterator[PrintBlock]:
        label = self._translate(f"method_{payment.method}")
        if payment.method is PaymentMethod.GIFT_CARD and payment.external_ref:
            label = f"{label} ··{payment.external_ref}"
        if payment.kind is PaymentKind.REVERSAL:
            label = self._translate("reversed", method=label)
        yield self._create_row(label, payment.amount_cents + payment.change_cents)
        if payment.change_cents:
            yield self._create_row(self._translate("change"), -payment.change_cents)
        if payment.excess_cents:
            yield self._create_row(self._translate("voucher_excess"), -payment.excess_cents)

    def _build_payments(self, receipt: ReceiptDetail) -> Iterator[PrintBlock]:
        for payment in receipt.payments:
            yield from self._build_payment(payment)
        paid_cents = sum(row.amount_cents - row.excess_cents for row in receipt.payments)
        if 0 < paid_cents < receipt.total_cents:
            yield self._create_row(self._translate("paid_share"), paid_cents, is_bold=True)

    def _build_vat(self, receipt: ReceiptDetail) -> Iterator[PrintBlock]:
        for total in receipt.vat:
            net_amount = self.localizer.format_money(total.net_cents)
            label = self._translate(
                "vat_on", rate=self._format_rate(total.vat_rate), net=net_amount
            )
            yield self._create_row(label, total.vat_cents)
        if receipt.vat:
            yield RuleBlock()


def build_ticket_page(ticket: PrintedTicket) -> list[PrintBlock]:
    return [
        TextBlock(text=ticket.location_name, style="bold", is_centered=True),
        RuleBlock(),
        TextBlock(text=ticket.activity_name, style="title", is_centered=True),
        TextBlock(text=ticket.label, style="bold", is_centered=True),
        *center_lines(ticket.date_text, ticket.time_text, ticket.holder_text),
        QrBlock(value=ticket.code),
        TextBlock(text=format_code(ticket.code), style="bold", is_centered=True),
    ]
