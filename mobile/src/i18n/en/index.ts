import { accolades, accoladesErrors } from './accolades'
import { alerts, alertsErrors } from './alerts'
import { announcements } from './announcements'
import { audit, auditErrors } from './audit'
import { autoFill, autoFillErrors } from './autoFill'
import { availability, availabilityErrors } from './availability'
import { campuses, campusesErrors } from './campuses'
import { chat, chatErrors } from './chat'
import { duty, dutyErrors } from './duty'
import { emergencies, emergenciesErrors } from './emergencies'
import { exports } from './exports'
import { home } from './home'
import { incidents, incidentsErrors } from './incidents'
import { members, membersErrors } from './members'
import { offboarding } from './offboarding'
import { operationsSummary, operationsSummaryErrors } from './operationsSummary'
import { resources, resourcesErrors } from './resources'
import { rosterImport, rosterImportErrors } from './rosterImport'
import { schedule, scheduleErrors } from './schedule'
import { settings } from './settings'
import { substitutions, substitutionsErrors } from './substitutions'
import { tasks, tasksErrors } from './tasks'
import { watchlist, watchlistErrors } from './watchlist'
import { common, commonErrors, forms, menu, photos, roles, states, tabs } from './common'
import { onboarding, signIn, signInErrors } from './signIn'

export const en = {
  common,
  forms,
  menu,
  onboarding,
  photos,
  roles,
  signIn,
  states,
  tabs,
  accolades,
  alerts,
  announcements,
  audit,
  autoFill,
  availability,
  campuses,
  chat,
  duty,
  emergencies,
  exports,
  home,
  incidents,
  members,
  offboarding,
  operationsSummary,
  resources,
  rosterImport,
  schedule,
  settings,
  substitutions,
  tasks,
  watchlist,
  errors: {
    ...commonErrors,
    ...signInErrors,
    ...accoladesErrors,
    ...alertsErrors,
    ...auditErrors,
    ...autoFillErrors,
    ...availabilityErrors,
    ...campusesErrors,
    ...chatErrors,
    ...dutyErrors,
    ...emergenciesErrors,
    ...incidentsErrors,
    ...membersErrors,
    ...operationsSummaryErrors,
    ...resourcesErrors,
    ...rosterImportErrors,
    ...scheduleErrors,
    ...substitutionsErrors,
    ...tasksErrors,
    ...watchlistErrors,
  },
}
