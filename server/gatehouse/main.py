"""The production API: `uvicorn gatehouse.main:app`."""

from gatehouse.application import create_app
from gatehouse.core.settings import Settings
from gatehouse.production import create_services

settings = Settings()
app = create_app(settings, create_services(settings))
