"""The development API: the real app, with fake gateways and the test-login routes."""

from dev.fakes import create_fake_gateways
from dev.logs import configure_dev_logging
from dev.routes import router
from dev.settings import DevSettings
from watchpost.app import create_app

configure_dev_logging()
settings = DevSettings()
app = create_app(settings, create_fake_gateways(settings))
app.include_router(router)
