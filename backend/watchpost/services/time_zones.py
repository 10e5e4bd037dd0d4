"""The time zones that a new church chooses from."""

from collections import defaultdict
from functools import cache
from importlib.resources import files

from watchpost.clock import get_utc_offset_minutes
from watchpost.schemas.churches import TimeZoneRead


def list_time_zones() -> list[TimeZoneRead]:
    return [
        TimeZoneRead(name=name, aliases=aliases, utc_offset_minutes=get_utc_offset_minutes(name))
        for name, aliases in _load_aliases_by_zone().items()
    ]


@cache
def _load_aliases_by_zone() -> dict[str, list[str]]:
    """`zone.tab` lists each country's zones. Any other link in `tzdata.zi` is a legacy name."""
    names = {"UTC", *(fields[2] for fields in _read_records("zone.tab"))}
    aliases = defaultdict(list)
    for record_type, *fields in _read_records("tzdata.zi"):
        if record_type == "L" and fields[1] not in names:
            target, alias = fields
            aliases[target].append(alias)
    return {name: aliases[name] for name in sorted(names)}


def _read_records(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text("utf-8").splitlines()
    return [line.split() for line in lines if line and not line.startswith("#")]
