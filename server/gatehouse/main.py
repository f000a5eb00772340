"""The production API: `uvicorn gatehouse.main:app`."""

import gc

from gatehouse.application import create_app
from gatehouse.core.allocator import configure_allocator
from gatehouse.core.logs import configure_logging
from gatehouse.core.settings import Settings
from gatehouse.production import create_services

configure_allocator()
settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings, create_services(settings))
# Modules, models and routes live as long as the process. Without this, each full collection
# traverses them all, and stalls requests that hold row locks.
gc.collect()
gc.freeze()
