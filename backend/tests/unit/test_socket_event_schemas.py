import json
import re

import pytest

from watchpost.openapi import build_openapi_document


@pytest.fixture(scope="module")
def schemas():
    return build_openapi_document()["components"]["schemas"]


def get_referenced_name(reference):
    return reference["$ref"].rsplit("/", 1)[1]


def test_server_events_include_those_that_inherit_another_schema(schemas):
    assert {"alert:new", "message:new", "unread"} <= set(schemas["ServerEvents"]["properties"])


def test_client_event_has_its_request_and_both_acknowledgements(schemas):
    reference = schemas["ClientEvents"]["properties"]["message:send"]
    properties = schemas[get_referenced_name(reference)]["properties"]

    assert get_referenced_name(properties["request"]) == "MessageCreate"
    acknowledgements = map(get_referenced_name, properties["acknowledgement"]["anyOf"])
    assert list(acknowledgements) == ["MessageRead", "ErrorRead"]


def test_every_referenced_schema_is_published(schemas):
    referenced_names = re.findall(r'"#/components/schemas/([^"]+)"', json.dumps(schemas))

    assert set(referenced_names) <= set(schemas)
