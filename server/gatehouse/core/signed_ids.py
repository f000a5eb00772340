"""Tokens for private URLs: a record's id with a signature, so that nothing is stored."""

import hmac
from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from gatehouse.core.settings import Settings
from gatehouse.core.signing import compute_signature

ID_BYTE_COUNT = 16
SIGNATURE_BYTE_COUNT = 17


def sign_id(settings: Settings, purpose: str, record_id: UUID) -> str:
    signature = bytes.fromhex(compute_signature(settings, purpose, str(record_id)))
    return urlsafe_b64encode(record_id.bytes + signature[:SIGNATURE_BYTE_COUNT]).decode()


def parse_signed_id(settings: Settings, purpose: str, token: str) -> UUID | None:
    """Return None unless `token` came from `sign_id` with the same `purpose`."""
    try:
        record_id = UUID(bytes=urlsafe_b64decode(token)[:ID_BYTE_COUNT])
    except ValueError:
        return None
    return record_id if hmac.compare_digest(token, sign_id(settings, purpose, record_id)) else None


def build_public_url(settings: Settings, path: str) -> str:
    return str(settings.public_url).rstrip("/") + path
