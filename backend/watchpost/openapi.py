"""Writes `openapi.json`, with the Socket.IO payloads among its schemas."""

import json
from pathlib import Path
from typing import Any

from pydantic import Field, create_model

from watchpost.api import create_api
from watchpost.schemas.base import ServerEvent

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    event_fields: dict[str, Any] = {
        event.__name__: (event, Field(alias=event.event_name))
        for event in sorted(ServerEvent.__subclasses__(), key=lambda event: event.event_name)
    }
    document = create_api().openapi()
    events_model = create_model("ServerEvents", **event_fields)
    events_schema = events_model.model_json_schema(
        ref_template="#/components/schemas/{model}", mode="serialization"
    )
    schemas = {**events_schema.pop("$defs"), **document["components"]["schemas"]}
    document["components"]["schemas"] = dict(
        sorted({**schemas, "ServerEvents": events_schema}.items())
    )
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
