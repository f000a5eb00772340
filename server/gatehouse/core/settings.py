"""Configuration, read from environment variables."""

from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import Field, HttpUrl, NameEmail, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
SMTP_SCHEMES = ("smtp", "smtp+starttls", "smtps")


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgresql://")]

    @property
    def sqlalchemy_url(self) -> str:
        return self.database_url.replace("postgresql://", "postgresql+psycopg://", 1)


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpUrl
    smtp_url: str
    mail_from: NameEmail
    broker_url: str | None = None
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_url(cls, smtp_url: str) -> str:
        parts = urlsplit(smtp_url)
        if parts.scheme not in SMTP_SCHEMES or not parts.hostname:
            raise ValueError(f"SMTP_URL needs a host and one of the schemes {SMTP_SCHEMES}")
        if parts.scheme == "smtp" and parts.hostname not in LOOPBACK_HOSTS:
            raise ValueError(
                f"unencrypted smtp:// is allowed for loopback only, not host={parts.hostname}"
            )
        return smtp_url
