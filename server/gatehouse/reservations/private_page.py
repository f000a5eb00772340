"""The address of the page on which a customer sees one reservation."""

from uuid import UUID

from gatehouse.core.settings import Settings
from gatehouse.core.signed_ids import build_public_url, sign_id

BOOKING_TOKEN_PURPOSE = "booking_page"


def create_booking_token(settings: Settings, reservation_id: UUID) -> str:
    return sign_id(settings, BOOKING_TOKEN_PURPOSE, reservation_id)


def build_booking_url(settings: Settings, reservation_id: UUID) -> str:
    return build_public_url(settings, f"/booking/{create_booking_token(settings, reservation_id)}")
