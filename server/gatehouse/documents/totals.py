"""A document's totals. VAT is rounded half up per rate, never per line."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from decimal import ROUND_HALF_UP, Decimal

from gatehouse.core.money import compute_included_vat, split_amount
from gatehouse.core.schemas import ResponseModel, VatRate
from gatehouse.documents.models import Document, DocumentLine


class DocumentVatTotal(ResponseModel):
    vat_rate: VatRate
    net_cents: int
    vat_cents: int
    gross_cents: int


def compute_added_vat(net_cents: int, vat_rate: Decimal) -> int:
    return int((net_cents * vat_rate / 100).to_integral_value(ROUND_HALF_UP))


def set_line_totals(lines: Sequence[DocumentLine], *, prices_include_vat: bool) -> None:
    """Set each `total_cents`. VAT added to net prices is split over the lines of its rate.

    The VAT included in the resulting gross amount always rounds to the VAT that was added, so the
    ledger and the document agree without either knowing how the other was priced.
    """
    for vat_rate in {line.vat_rate for line in lines}:
        rate_lines = [line for line in lines if line.vat_rate == vat_rate]
        amounts = [line.amount_cents for line in rate_lines]
        vat_cents = 0 if prices_include_vat else compute_added_vat(sum(amounts), vat_rate)
        for line, share_cents in zip(rate_lines, split_amount(vat_cents, amounts), strict=True):
            line.total_cents = line.amount_cents + share_cents


def sum_by_rate(amounts: Iterable[tuple[Decimal, int]]) -> Counter[Decimal]:
    cents_by_rate: Counter[Decimal] = Counter()
    for vat_rate, amount_cents in amounts:
        cents_by_rate[vat_rate] += amount_cents
    return cents_by_rate


def compute_vat_totals(
    lines: Sequence[DocumentLine], remaining_by_rate: Mapping[Decimal, int] | None = None
) -> list[DocumentVatTotal]:
    """For a credit note, `remaining_by_rate` is the gross amount that its invoice keeps.

    Its VAT is then the fall in the invoice's VAT, so credit notes add up to their invoice's VAT.
    """
    totals = []
    gross_by_rate = sum_by_rate((line.vat_rate, line.total_cents) for line in lines)
    for vat_rate, gross_cents in sorted(gross_by_rate.items()):
        remaining_cents = (remaining_by_rate or {}).get(vat_rate, 0)
        vat_cents = compute_included_vat(remaining_cents + gross_cents, vat_rate)
        vat_cents -= compute_included_vat(remaining_cents, vat_rate)
        totals.append(
            DocumentVatTotal(
                vat_rate=vat_rate,
                net_cents=gross_cents - vat_cents,
                vat_cents=vat_cents,
                gross_cents=gross_cents,
            )
        )
    return totals


def store_totals(document: Document, vat_totals: Sequence[DocumentVatTotal]) -> None:
    document.total_cents = sum(total.gross_cents for total in vat_totals)
    document.vat_cents = sum(total.vat_cents for total in vat_totals)
    document.vat_totals = [total.model_dump(mode="json") for total in vat_totals]
