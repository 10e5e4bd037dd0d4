import { accoladeScreens } from '../screens/accolades/routes'
import { alertScreens } from '../screens/alerts/routes'
import { announcementScreens } from '../screens/announcements/routes'
import { auditScreens } from '../screens/audit/routes'
import { autoFillScreens } from '../screens/autoFill/routes'
import { availabilityScreens } from '../screens/availability/routes'
import { campusScreens } from '../screens/campuses/routes'
import { chatScreens } from '../screens/chat/routes'
import { dutyScreens } from '../screens/duty/routes'
import { emergencyScreens } from '../screens/emergencies/routes'
import { exportScreens } from '../screens/exports/routes'
import { incidentScreens } from '../screens/incidents/routes'
import { memberScreens } from '../screens/members/routes'
import { operationsSummaryScreens } from '../screens/operationsSummary/routes'
import { resourceScreens } from '../screens/resources/routes'
import { rosterImportScreens } from '../screens/rosterImport/routes'
import { scheduleScreens } from '../screens/schedule/routes'
import { settingsScreens } from '../screens/settings/routes'
import { taskScreens } from '../screens/tasks/routes'
import { watchlistScreens } from '../screens/watchlist/routes'

export const MAIN_SCREENS = {
  ...accoladeScreens,
  ...alertScreens,
  ...announcementScreens,
  ...auditScreens,
  ...autoFillScreens,
  ...availabilityScreens,
  ...campusScreens,
  ...chatScreens,
  ...dutyScreens,
  ...emergencyScreens,
  ...exportScreens,
  ...incidentScreens,
  ...memberScreens,
  ...operationsSummaryScreens,
  ...resourceScreens,
  ...rosterImportScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...taskScreens,
  ...watchlistScreens,
}
