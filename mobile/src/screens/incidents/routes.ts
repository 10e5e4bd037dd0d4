import type { ScreenMap } from '../../navigation/types'

export type IncidentRoutes = {
  Incidents: undefined
  Incident: { incidentId: string }
  IncidentForm: { draftId?: string } | undefined
}

export const incidentScreens: ScreenMap<IncidentRoutes> = {}
