"""Derives readable colours from any two that a venue chooses."""

from gatehouse.core import theme
from gatehouse.online_booking.public_schemas import Theme

BLACK = "#000000"
WHITE = "#FFFFFF"
# WCAG 2 level AA, for text.
MIN_CONTRAST_RATIO = 4.5
CONTAINER_WHITE_SHARE = 0.89


def parse_color(color: str) -> bytes:
    return bytes.fromhex(color.removeprefix("#"))


def compute_luminance(color: str) -> float:
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in (channel / 255 for channel in parse_color(color))
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def compute_contrast_ratio(first_color: str, second_color: str) -> float:
    darker, lighter = sorted(map(compute_luminance, (first_color, second_color)))
    return (lighter + 0.05) / (darker + 0.05)


def mix_colors(color: str, other_color: str, other_share: float) -> str:
    channels = zip(parse_color(color), parse_color(other_color), strict=True)
    mixed = bytes(round(own + (other - own) * other_share) for own, other in channels)
    return f"#{mixed.hex().upper()}"


def choose_foreground(background: str) -> str:
    """White or black reaches the minimum on every background."""
    return next(
        color
        for color in (WHITE, theme.ON_BRAND, BLACK)
        if compute_contrast_ratio(color, background) >= MIN_CONTRAST_RATIO
    )


def darken_for_contrast(color: str, background: str) -> str:
    while compute_contrast_ratio(color, background) < MIN_CONTRAST_RATIO:
        color = mix_colors(color, BLACK, 0.04)
    return color


def build_theme(primary: str, accent: str) -> Theme:
    primary_container = mix_colors(primary, WHITE, CONTAINER_WHITE_SHARE)
    accent_container = mix_colors(accent, WHITE, CONTAINER_WHITE_SHARE)
    return Theme(
        primary=primary,
        on_primary=choose_foreground(primary),
        primary_text=darken_for_contrast(primary, primary_container),
        primary_container=primary_container,
        accent=accent,
        on_accent=choose_foreground(accent),
        # Darkening the default orange gives brown, so it keeps the app's price colour.
        accent_text=darken_for_contrast(
            theme.PRICE_TEXT if accent == theme.BRAND else accent, accent_container
        ),
        accent_container=accent_container,
    )
