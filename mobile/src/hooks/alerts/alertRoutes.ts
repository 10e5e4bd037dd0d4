import type { AlertReference } from '../../device/notifications'
import type { MainRoutes } from '../../navigation/types'

export type AlertRoute = {
  [Name in keyof MainRoutes]: { name: Name; params?: MainRoutes[Name] }
}[keyof MainRoutes]

/** The screen that shows an alert's subject. */
export function getAlertRoute({ subject, subjectId }: AlertReference): AlertRoute {
  const id = subjectId ?? ''
  switch (subject) {
    case 'announcement':
      return { name: 'Announcement', params: { announcementId: id } }
    case 'channel':
      return { name: 'Conversation', params: { channelId: id } }
    case 'emergency':
      return { name: 'Emergency', params: { emergencyId: id } }
    case 'event':
      return { name: 'Event', params: { eventId: id } }
    case 'incident':
      return { name: 'Incident', params: { incidentId: id } }
    case 'member':
      return { name: 'Member', params: { memberId: id } }
    case 'resource':
      return { name: 'Resource', params: { resourceId: id } }
    case 'task':
      return { name: 'Task', params: { taskId: id } }
    case 'operations_summary':
      return { name: 'OperationsSummary' }
    case 'own_accolades':
      return { name: 'OwnAccolades' }
    case 'schedule':
      return { name: 'MainTabs', params: { screen: 'Schedule' } }
  }
}
