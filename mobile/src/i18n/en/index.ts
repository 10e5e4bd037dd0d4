import { accolades, accoladesErrors } from './accolades'
import { alerts, alertsErrors } from './alerts'
import { announcements, announcementsErrors } from './announcements'
import { audit, auditErrors } from './audit'
import { autoFill, autoFillErrors } from './autoFill'
import { availability, availabilityErrors } from './availability'
import { campuses, campusesErrors } from './campuses'
import { chat, chatErrors } from './chat'
import { duty, dutyErrors } from './duty'
import { emergencies, emergenciesErrors } from './emergencies'
import { exports, exportsErrors } from './exports'
import { home, homeErrors } from './home'
import { incidents, incidentsErrors } from './incidents'
import { members, membersErrors } from './members'
import { offboarding, offboardingErrors } from './offboarding'
import { operationsSummary, operationsSummaryErrors } from './operationsSummary'
import { resources, resourcesErrors } from './resources'
import { rosterImport, rosterImportErrors } from './rosterImport'
import { schedule, scheduleErrors } from './schedule'
import { settings, settingsErrors } from './settings'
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
    ...announcementsErrors,
    ...auditErrors,
    ...autoFillErrors,
    ...availabilityErrors,
    ...campusesErrors,
    ...chatErrors,
    ...dutyErrors,
    ...emergenciesErrors,
    ...exportsErrors,
    ...homeErrors,
    ...incidentsErrors,
    ...membersErrors,
    ...offboardingErrors,
    ...operationsSummaryErrors,
    ...resourcesErrors,
    ...rosterImportErrors,
    ...scheduleErrors,
    ...settingsErrors,
    ...substitutionsErrors,
    ...tasksErrors,
    ...watchlistErrors,
  },
}
