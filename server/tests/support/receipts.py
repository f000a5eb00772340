"""Prints receipts, and reads a printout as text."""

from tests.support.factories import post_json


def read_page(page):
    """Return one string per text, row or QR code."""
    return [
        " | ".join(block[name].strip() for name in ("text", "label", "value") if name in block)
        for block in page
        if block["kind"] != "rule"
    ]


async def print_pages(venue, *records, **values):
    """Print the receipts of the sales, payments or refunds in `records`."""
    receipt_ids = [record["receiptId"] for record in records]
    printout = await post_json(venue.owner, "/receipts/print", receiptIds=receipt_ids, **values)
    return [read_page(page) for page in printout["pages"]]


async def sell_for_cash(venue, till, lines, total_cents, **values):
    defaults = {"payments": [{"method": "cash", "amountCents": total_cents}]}
    return await post_json(
        venue.owner, "/sales", tillId=till["id"], lines=lines, **defaults | values
    )
