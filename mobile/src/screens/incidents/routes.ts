import type { IncidentContent } from '../../api/generated/types.gen'
import type { ScreenMap } from '../../navigation/types'

export type IncidentRoutes = {
  Incidents: undefined
  Incident: { incidentId: string }
  /** Opens the draft `draftId`, or starts one, from `content` if it is given. */
  IncidentForm: { draftId?: string; content?: IncidentContent } | undefined
}

export const incidentScreens: ScreenMap<IncidentRoutes> = {}
