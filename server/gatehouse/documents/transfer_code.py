"""The text of a QR code that fills in a SEPA credit transfer (EPC069-12, version 002)."""

from decimal import Decimal

MAX_NAME_LENGTH = 70
# With the other fields at their longest, this keeps the text within the standard's 331 bytes.
MAX_NAME_BYTES = 210


def build_transfer_code(name: str, iban: str, bic: str, amount_cents: int, reference: str) -> str:
    short_name = name[:MAX_NAME_LENGTH].encode()[:MAX_NAME_BYTES].decode(errors="ignore")
    amount = f"EUR{Decimal(amount_cents) / 100:.2f}"
    # "1" declares UTF-8. The purpose and the structured reference are left empty.
    return "\n".join(["BCD", "002", "1", "SCT", bic, short_name, iban, amount, "", "", reference])
