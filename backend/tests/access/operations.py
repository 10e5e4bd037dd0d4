"""The API's operations, each with its row of the access table."""

import importlib
import pkgutil
import re

from tests.access import rows
from tests.access.table import Call
from watchpost.openapi import build_openapi_document

for module in pkgutil.iter_modules(rows.__path__):
    importlib.import_module(f"{rows.__name__}.{module.name}")

DOCUMENT = build_openapi_document()
# The method and the path template, by operation id.
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def build_path(path_template: str, call: Call) -> str:
    return re.sub(r"\{\w+\}", "{}", path_template).format(*call.path)
