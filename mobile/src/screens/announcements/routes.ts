import type { ScreenMap } from '../../navigation/types'
import { AnnouncementFormScreen } from './AnnouncementFormScreen'
import { AnnouncementReceiptsScreen } from './AnnouncementReceiptsScreen'
import { AnnouncementScreen } from './AnnouncementScreen'
import { AnnouncementsScreen } from './AnnouncementsScreen'
import type { ReceiptState } from './receipts'

export type AnnouncementRoutes = {
  Announcements: undefined
  Announcement: { announcementId: string }
  AnnouncementForm: { announcementId: string } | undefined
  AnnouncementReceipts: { announcementId: string; state: ReceiptState }
}

export const announcementScreens: ScreenMap<AnnouncementRoutes> = {
  Announcements: { component: AnnouncementsScreen },
  Announcement: { component: AnnouncementScreen },
  AnnouncementForm: { component: AnnouncementFormScreen, requiredRole: 'leader' },
  AnnouncementReceipts: { component: AnnouncementReceiptsScreen, requiredRole: 'leader' },
}
