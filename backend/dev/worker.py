"""The development worker: the real jobs, with fake gateways."""

from dev.fakes import create_fake_gateways
from dev.logs import configure_dev_logging
from dev.settings import DevSettings
from watchpost.jobs.runner import create_worker

configure_dev_logging()
settings = DevSettings()
app = create_worker(settings, create_fake_gateways(settings))
