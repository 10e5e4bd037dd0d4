import { useAlertListener } from '../hooks/alerts/useAlertListener'
import { useCampuses } from '../hooks/campuses'
import { useChatListener } from '../hooks/chat/useChatListener'
import { useEmergencyListener } from '../hooks/emergencies/useEmergencyListener'
import { useDraftRecovery } from '../hooks/incidents/useDraftRecovery'
import { useOfflineResourceSync } from '../hooks/resources/useOfflineResourceSync'

/** The work that goes on wherever the member is in the app. */
export function BackgroundListeners() {
  useAlertListener()
  useChatListener()
  useEmergencyListener()
  useDraftRecovery()
  useOfflineResourceSync()
  // A report needs the campuses, and may be started offline.
  useCampuses()
  return null
}
