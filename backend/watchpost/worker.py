"""The production worker: `celery --app watchpost.worker worker`."""

from watchpost.gateways.production import create_production_gateways
from watchpost.jobs.runner import create_worker
from watchpost.logs import configure_logging
from watchpost.settings import Settings

configure_logging()
settings = Settings()
app = create_worker(settings, create_production_gateways(settings))
