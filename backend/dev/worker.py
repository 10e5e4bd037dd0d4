"""The development worker: the real jobs, with fake gateways."""

from dev.fakes import create_fake_gateways
from dev.settings import DevSettings
from watchpost.jobs.runner import create_worker
from watchpost.logs import configure_logging

configure_logging()
settings = DevSettings()
app = create_worker(settings, create_fake_gateways(settings))
