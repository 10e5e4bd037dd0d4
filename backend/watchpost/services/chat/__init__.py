"""Team chat. The names exported here are the ones that other domains call."""

from watchpost.services.chat.channel_members import leave_all_channels
from watchpost.services.chat.summaries import list_unread_channels

__all__ = ["leave_all_channels", "list_unread_channels"]
