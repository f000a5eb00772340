"""The development worker: the real one with stand-in services."""

from gatehouse.core.settings import Settings
from gatehouse.worker import create_worker, run_worker
from gatehouse_dev.environment import create_services

if __name__ == "__main__":
    settings = Settings()
    run_worker(create_worker(settings, create_services(settings)))
