from datetime import UTC, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_utc_offset_minutes(time_zone: str) -> int:
    offset = datetime.now(ZoneInfo(time_zone)).utcoffset()
    return int(offset.total_seconds()) // 60 if offset else 0
