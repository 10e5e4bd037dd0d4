from typing import Any

from pydantic import Field

from watchpost.errors import ApiError
from watchpost.schemas.base import Schema


def _add_error_codes(field_schema: dict[str, Any]) -> None:
    field_schema["enum"] = sorted(error_class.code for error_class in ApiError.__subclasses__())


class ErrorRead(Schema):
    code: str = Field(json_schema_extra=_add_error_codes)
    message: str
