"""The production API: `uvicorn watchpost.main:app`."""

import gc

from watchpost.app import create_app
from watchpost.gateways.production import create_production_gateways
from watchpost.logs import configure_logging
from watchpost.settings import Settings

configure_logging()
settings = Settings()
app = create_app(settings, create_production_gateways(settings))

# Objects created at import live as long as the process, so full collections need not scan them.
gc.collect()
gc.freeze()
