import pytest
from pydantic import ValidationError

from gatehouse.core.settings import Settings


def test_plain_smtp_is_refused_for_a_remote_host(settings):
    with pytest.raises(ValidationError, match="loopback only"):
        Settings(**dict(settings) | {"smtp_url": "smtp://mail.example.org"})


def test_short_secret_key_is_refused(settings):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**dict(settings) | {"secret_key": "secret"})
