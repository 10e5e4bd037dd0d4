"""Writes `openapi.json`, with the Socket.IO payloads among its schemas."""

import json
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import Any

from pydantic import BaseModel, Field, create_model

from watchpost.api import create_api
from watchpost.realtime.client_events import CLIENT_EVENTS, ClientEvent
from watchpost.schemas.base import ServerEvent
from watchpost.schemas.errors import ErrorRead

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    server_events = {event.event_name: event for event in _find_server_events(ServerEvent)}
    client_events = {event.name: _build_client_event_model(event) for event in CLIENT_EVENTS}
    document = create_api().openapi()
    schemas = {
        **_build_event_schemas("ServerEvents", server_events),
        **_build_event_schemas("ClientEvents", client_events),
        **document["components"]["schemas"],
    }
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def _find_server_events(base_class: type[ServerEvent]) -> Iterator[type[ServerEvent]]:
    for subclass in base_class.__subclasses__():
        yield subclass
        yield from _find_server_events(subclass)


def _build_client_event_model(event: ClientEvent) -> type[BaseModel]:
    fields: dict[str, Any] = {
        "request": event.request_schema,
        "acknowledgement": event.acknowledgement_schema | ErrorRead,
    }
    return create_model(f"{event.request_schema.__name__}Event", **fields)


def _build_event_schemas(name: str, models: Mapping[str, type[BaseModel]]) -> dict[str, Any]:
    """Build the schema `name`, with a property for each event, and the schemas it refers to."""
    fields: dict[str, Any] = {
        model.__name__: (model, Field(alias=event_name))
        for event_name, model in sorted(models.items())
    }
    events_model = create_model(name, **fields)
    events_schema = events_model.model_json_schema(
        ref_template="#/components/schemas/{model}", mode="serialization"
    )
    return {**events_schema.pop("$defs"), name: events_schema}


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
