"""An organization's payment provider, and the signed messages exchanged with it."""

import json
import secrets
from base64 import b64encode
from collections.abc import Mapping
from uuid import uuid4

from pydantic import HttpUrl, ValidationError
from standardwebhooks import Webhook, WebhookVerificationError
from starlette.datastructures import URL

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.clock import get_current_time
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, check_version
from gatehouse.core.settings import LOOPBACK_HOSTS, Settings
from gatehouse.core.signed_ids import build_public_url
from gatehouse.core.signing import compute_signature
from gatehouse.organizations.service import lock_organization
from gatehouse.payment_links.errors import PaymentProviderMissingError, WebhookSignatureError
from gatehouse.payment_links.models import PaymentProvider
from gatehouse.payment_links.schemas import (
    PaymentProviderResponse,
    PaymentProviderUpdate,
    WebhookEvent,
)


def derive_secret(settings: Settings, provider: PaymentProvider) -> str:
    key = bytes.fromhex(compute_signature(settings, "payment_provider", provider.secret_nonce))
    return f"whsec_{b64encode(key).decode()}"


def build_webhook_url(context: Context) -> str:
    return build_public_url(context.settings, f"/payments/webhook/{context.actor.organization_id}")


async def find_provider(context: Context) -> PaymentProvider | None:
    providers = await context.db_session.scalars(context.select_records(PaymentProvider))
    return providers.first()


async def has_enabled_provider(context: Context) -> bool:
    provider = await find_provider(context)
    return provider is not None and provider.enabled


async def get_enabled_provider(context: Context) -> PaymentProvider:
    provider = await find_provider(context)
    if provider is None or not provider.enabled:
        raise PaymentProviderMissingError()
    return provider


async def describe_provider(context: Context) -> PaymentProviderResponse:
    webhook_url = build_webhook_url(context)
    if provider := await find_provider(context):
        return PaymentProviderResponse.from_record(provider, webhook_url=webhook_url, secret=None)
    return PaymentProviderResponse(
        enabled=False, checkout_url=None, webhook_url=webhook_url, version=1
    )


def check_checkout_url(settings: Settings, url: HttpUrl) -> None:
    if url.scheme not in ("https", settings.public_url.scheme) and url.host not in LOOPBACK_HOSTS:
        raise InvalidFieldError(field="checkoutUrl", message="must use https, as PUBLIC_URL does")


async def update_provider(
    context: Context, request: PaymentProviderUpdate
) -> PaymentProviderResponse:
    check_checkout_url(context.settings, request.checkout_url)
    # The provider's row may not exist yet, so the organization's row is the lock.
    await lock_organization(context)
    provider = await find_provider(context)
    has_new_secret = provider is None or request.rotate_secret
    provider = provider or PaymentProvider(version=1)
    check_version(provider.version, request.version)
    provider.enabled = request.enabled
    provider.checkout_url = str(request.checkout_url)
    provider.version += 1
    if has_new_secret:
        provider.secret_nonce = secrets.token_hex(16)
    context.add_record(provider)
    record_audit_entry(
        context,
        AuditAction.ORGANIZATION_PAYMENT_PROVIDER_CHANGED,
        provider.id,
        None,
        new_secret=has_new_secret,
    )
    context.publish_change(Entity.ONLINE_BOOKING, provider.id, None)
    return PaymentProviderResponse.from_record(
        provider,
        webhook_url=build_webhook_url(context),
        secret=derive_secret(context.settings, provider) if has_new_secret else None,
    )


def sign_checkout_url(
    settings: Settings, provider: PaymentProvider, data: Mapping[str, object]
) -> str:
    """Put a Standard Webhooks message in the query of the provider's checkout address.

    The payer sees this message. Its `type` is what keeps it from being replayed as a webhook.
    """
    message_id = str(uuid4())
    # Verifiers compare the timestamp with their own system clock.
    timestamp = get_current_time()
    payload = json.dumps({"type": "checkout.requested", "data": data}, default=str)
    signature = Webhook(derive_secret(settings, provider)).sign(message_id, timestamp, payload)
    parameters = {
        "webhook-id": message_id,
        "webhook-timestamp": int(timestamp.timestamp()),
        "webhook-signature": signature,
        "payload": payload,
    }
    return str(URL(provider.checkout_url).include_query_params(**parameters))


def verify_webhook(
    settings: Settings, provider: PaymentProvider, body: bytes, headers: Mapping[str, str]
) -> WebhookEvent:
    try:
        Webhook(derive_secret(settings, provider)).verify(body, dict(headers), json_parse=False)
    except WebhookVerificationError as error:
        raise WebhookSignatureError() from error
    try:
        return WebhookEvent.model_validate_json(body)
    except ValidationError as error:
        detail = error.errors()[0]
        field = ".".join(map(str, detail["loc"])) or "body"
        raise InvalidFieldError(field=field, message=detail["msg"]) from error
