import type { ScreenMap } from '../../navigation/types'

export type AnnouncementRoutes = {
  Announcement: { announcementId: string }
}

export const announcementScreens: ScreenMap<AnnouncementRoutes> = {}
