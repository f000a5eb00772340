"""Digests keyed with the server's secret."""

import hmac

from gatehouse.core.settings import Settings


def compute_signature(settings: Settings, purpose: str, message: str) -> str:
    """Return a hex HMAC-SHA256 of `message`. `purpose` keeps unrelated uses from colliding."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{message}".encode(), "sha256").hexdigest()
