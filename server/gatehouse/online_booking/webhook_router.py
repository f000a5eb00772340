"""The route that the payment provider calls. Its signature is its only credential."""

from uuid import UUID

from fastapi import Request

from gatehouse.core.errors import InvalidFieldError, NotFoundError
from gatehouse.core.routing import RequestTransaction, create_router
from gatehouse.online_booking import webhook
from gatehouse.payment_links import provider
from gatehouse.payment_links.models import PaymentProvider

MAX_WEBHOOK_BYTES = 64 * 1024

router = create_router("public")


async def read_webhook_body(request: Request) -> bytes:
    body = b""
    async for chunk in request.stream():
        body += chunk
        if len(body) > MAX_WEBHOOK_BYTES:
            raise InvalidFieldError(field="body", message=f"exceeds {MAX_WEBHOOK_BYTES} bytes")
    return body


@router.post("/payments/webhook/{organization_id}", status_code=204)
async def receive_payment_webhook(
    organization_id: UUID, request: Request, transaction: RequestTransaction
) -> None:
    """A `payment.succeeded` or `payment.failed` event, signed as Standard Webhooks specifies."""
    body = await read_webhook_body(request)
    context = transaction.bind_system_actor(organization_id)
    record = await provider.find_provider(context)
    if record is None:
        raise NotFoundError(entity=PaymentProvider.__name__, id=organization_id)
    event = provider.verify_webhook(context.settings, record, body, request.headers)
    await webhook.apply_event(context, event)
