"""Dates and times as people say them, for text that the server writes. Pass local values."""

from datetime import date, datetime


def format_day(day: date) -> str:
    """Format as `Sun, Jan 17`."""
    return f"{day:%a, %b} {day.day}"


def format_time(local_time: datetime) -> str:
    """Format as `9:00 AM`."""
    return f"{local_time:%I:%M %p}".removeprefix("0")


def format_day_and_time(local_time: datetime) -> str:
    """Format as `Sun, Jan 17 at 9:00 AM`."""
    return f"{format_day(local_time)} at {format_time(local_time)}"
