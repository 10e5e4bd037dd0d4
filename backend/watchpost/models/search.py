"""The column and index of a table that `services.search` can search."""

from typing import Any

from sqlalchemy import Column, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlmodel import Field


def build_search_field() -> Any:
    """Declare a `search_vector: str` field, which holds the result of `build_search_vector`."""
    return Field(default="", sa_column=Column(TSVECTOR, nullable=False))


def build_search_index() -> Index:
    # Without `fastupdate`, a search never has to scan a list of pending entries.
    return Index(
        None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
    )
