"""Random codes that people read aloud and keyboard-mode scanners type."""

import secrets

# Omits look-alikes (0, O, 1, I, L) and letters that move between layouts (A, M, Q, W, Y, Z).
CODE_ALPHABET = "23456789BCDEFGHJKNPRSTUVX"
# 15 characters of this alphabet carry 69 bits.
SECRET_CODE_LENGTH = 15
REFERENCE_LENGTH = 6

# The unshifted number row of AZERTY keyboards; the Apple and Belgian layouts have "§" and "!".
AZERTY_DIGITS = str.maketrans("&é\"'(-è_çà§!", "123456789068")


def generate_code(length: int = SECRET_CODE_LENGTH) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    """Undo case, spacing and a scanner that types on the wrong keyboard layout."""
    return "".join(text.split()).lower().translate(AZERTY_DIGITS).upper()


def format_code(code: str) -> str:
    """Group a secret code in fives for display."""
    return " ".join(code[index : index + 5] for index in range(0, len(code), 5))
