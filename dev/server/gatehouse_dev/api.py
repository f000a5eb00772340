"""The development API: the real application with stand-in services and the /dev routes."""

from fastapi import FastAPI

from gatehouse.application import create_app
from gatehouse.core.settings import Settings
from gatehouse_dev import payment_provider, test_logins
from gatehouse_dev.environment import create_mailer, create_services
from gatehouse_dev.mailbox import create_mailbox_router


def create_dev_app() -> FastAPI:
    settings = Settings()
    app = create_app(settings, create_services(settings))
    app.include_router(create_mailbox_router(create_mailer(settings)))
    app.include_router(test_logins.router)
    app.include_router(payment_provider.router)
    return app
