export const announcements = {}

export const announcementsErrors = {}
