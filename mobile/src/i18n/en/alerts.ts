export const alerts = {
  title: 'Alerts',
  titleWithUnread: 'Alerts, {{count}} unread',
  latest: 'Latest alerts',
  seeAll: 'See all alerts',
  unread: 'New',
  drill: 'Drill',
  unreadCount: '{{count, number}} unread',
  markAllRead: 'Mark all read',
  openSettings: 'Alert settings',
  emptyTitle: 'No alerts',
  emptyMessage: 'Shift changes, announcements and other news for you will show up here.',
  kinds: {
    emergency: 'Calls for help',
    incident: 'Incidents',
    schedule: 'Schedule',
    announcement: 'Announcements',
    task: 'Tasks',
    chat: 'Chat',
  },
  kindHints: {
    emergency: 'When a teammate needs you',
    incident: 'New reports and follow-ups',
    schedule: 'Shifts, changes and reminders',
    announcement: 'Posts from leaders',
    task: 'Assigned and due tasks',
    chat: 'New messages',
  },
  prompt: {
    title: 'Know when you’re needed',
    message:
      'Allow notifications to hear about calls for help and shift changes while your phone is locked.',
    accept: 'Turn on notifications',
    dismiss: 'Not now',
  },
}

export const alertsErrors = {
  push_token_in_use: 'This phone’s notifications go to someone who signed in on it after you.',
}
