from tests.support.factories import get_json, post_json, read_json


def build_line(unit_cents=30000, qty=1, vat_rate="20", label="Room hire"):
    return {"label": label, "qty": qty, "unitCents": unit_cents, "vatRate": vat_rate}


def build_document(venue, document_type="invoice", **values):
    has_source = "reservationIds" in values or "saleId" in values
    return {
        "type": document_type,
        "locationId": venue.location["id"],
        "customerId": venue.customer["id"],
        "lines": [] if has_source else [build_line()],
    } | values


async def create_draft(venue, document_type="invoice", **values):
    return await post_json(
        venue.owner, "/documents", **build_document(venue, document_type, **values)
    )


async def post_action(venue, document, action, **values):
    body = {"version": document["version"]} | values
    return await venue.owner.post(f"/documents/{document['id']}/{action}", json=body)


async def run_action(venue, document, action, **values):
    return read_json(await post_action(venue, document, action, **values))


async def issue_document(venue, document_type="invoice", **values):
    return await run_action(venue, await create_draft(venue, document_type, **values), "send")


async def get_document(venue, document):
    return await get_json(venue.owner, f"/documents/{document['id']}")


async def list_documents(venue, **parameters):
    page = await get_json(venue.owner, "/documents", locationId=venue.location["id"], **parameters)
    return page["items"]


def build_invoice_payment(invoice, amount_cents, **values):
    return {
        "targetType": "invoice",
        "targetId": invoice["id"],
        "method": "transfer",
        "amountCents": amount_cents,
    } | values


async def pay_invoice(venue, invoice, amount_cents, **values):
    body = build_invoice_payment(invoice, amount_cents, **values)
    return await post_json(venue.owner, "/payments", **body)
