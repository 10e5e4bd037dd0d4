"""The API of the end-to-end tests, which also serves the exported browser preview."""

from pathlib import Path

from fastapi.staticfiles import StaticFiles

from dev.main import app

PREVIEW_DIRECTORY = Path(__file__).parents[2] / "mobile" / "dev" / "dist"

app.mount("/", StaticFiles(directory=PREVIEW_DIRECTORY, html=True))
