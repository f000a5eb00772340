"""A payment provider that moves no money, and the example of an adapter.

A real adapter has the same two halves: it verifies the checkout request and starts a payment at
the provider, then turns the provider's result into a signed webhook.
"""

import asyncio
import json
from datetime import UTC, datetime
from html import escape
from typing import Annotated, Any, Literal
from uuid import UUID, uuid4

from fastapi import BackgroundTasks, Depends, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from httpx import AsyncClient
from standardwebhooks import Webhook, WebhookVerificationError

from gatehouse.core.routing import RequestTransaction, create_router
from gatehouse.payment_links.errors import WebhookSignatureError
from gatehouse.payment_links.provider import derive_secret, get_enabled_provider

CHECKOUT_PATH = "/dev/provider/checkout"
OUTCOME_LABELS = {
    "approve": "Approve",
    "fail": "Decline",
    "delay": "Confirm after 10 seconds",
    "late": "Confirm after the link has expired",
}
DELAYS_SECONDS = {"delay": 10, "late": 31 * 60}
PAGE_STYLE = (
    "body{font:16px/1.5 system-ui;max-width:360px;margin:40px auto;padding:0 16px}"
    "button{display:block;width:100%;margin:8px 0;padding:14px;font:inherit}"
)

router = create_router("dev")


async def get_signer(payload: str, transaction: RequestTransaction) -> Webhook:
    """A real adapter is configured with the one secret that Settings showed."""
    organization_id = UUID(json.loads(payload)["data"]["organizationId"])
    context = transaction.bind_system_actor(organization_id)
    return Webhook(derive_secret(transaction.settings, await get_enabled_provider(context)))


Signer = Annotated[Webhook, Depends(get_signer)]


def verify_checkout(request: Request, payload: str, signer: Signer) -> Any:
    try:
        return signer.verify(payload, dict(request.query_params))["data"]
    except WebhookVerificationError as error:
        raise WebhookSignatureError() from error


Checkout = Annotated[dict[str, Any], Depends(verify_checkout)]


def sign_event(signer: Webhook, event: dict[str, Any]) -> tuple[str, dict[str, str]]:
    """Return the body and the headers of a webhook request."""
    message_id, timestamp, body = str(uuid4()), datetime.now(UTC), json.dumps(event)
    return body, {
        "content-type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(timestamp.timestamp())),
        "webhook-signature": signer.sign(message_id, timestamp, body),
    }


async def send_webhook(signer: Webhook, checkout: dict[str, Any], event_type: str) -> None:
    """A real adapter repeats the request, with the same `externalRef`, until it gets a 2xx."""
    data = {name: checkout[name] for name in ("linkId", "amountCents", "currency")}
    data["externalRef"] = f"test_{uuid4().hex[:12]}"
    body, headers = sign_event(signer, {"type": event_type, "data": data})
    async with AsyncClient(trust_env=False, timeout=30) as client:
        response = await client.post(checkout["webhookUrl"], content=body, headers=headers)
        response.raise_for_status()


@router.get(CHECKOUT_PATH)
async def show_checkout(checkout: Checkout) -> HTMLResponse:
    buttons = "".join(
        f'<button name="outcome" value="{outcome}">{label}</button>'
        for outcome, label in OUTCOME_LABELS.items()
    )
    return HTMLResponse(
        '<!doctype html><html lang="en"><title>Test payment provider</title>'
        f'<meta name="viewport" content="width=device-width"><style>{PAGE_STYLE}</style>'
        f"<h1>Test payment provider</h1><p>{escape(checkout['description'])} asks for "
        f"<b>€{checkout['amountCents'] / 100:.2f}</b>. No money moves.</p>"
        f'<form method="post">{buttons}</form><a href="{escape(checkout["cancelUrl"])}">Cancel</a>'
    )


@router.post(CHECKOUT_PATH)
async def complete_checkout(
    outcome: Annotated[Literal["approve", "fail", "delay", "late"], Form()],
    checkout: Checkout,
    signer: Signer,
    background_tasks: BackgroundTasks,
) -> RedirectResponse:
    event_type = "payment.failed" if outcome == "fail" else "payment.succeeded"
    if outcome in DELAYS_SECONDS:
        # A timer, because the server's shutdown would wait for a sleeping background task.
        asyncio.get_running_loop().call_later(
            DELAYS_SECONDS[outcome],
            lambda: asyncio.create_task(send_webhook(signer, checkout, event_type)),
        )
    else:
        background_tasks.add_task(send_webhook, signer, checkout, event_type)
    return RedirectResponse(checkout["returnUrl"], 303)
