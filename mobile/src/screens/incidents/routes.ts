import type { IncidentContent } from '../../api/generated/types.gen'
import type { ScreenMap } from '../../navigation/types'
import { FollowUpFormScreen } from './FollowUpFormScreen'
import { IncidentFormScreen } from './IncidentFormScreen'
import { IncidentReviewScreen } from './IncidentReviewScreen'
import { IncidentScreen } from './IncidentScreen'
import { IncidentsScreen } from './IncidentsScreen'

export type IncidentRoutes = {
  Incidents: undefined
  Incident: { incidentId: string }
  /** Opens the phone's draft `draftId`, or starts one, from `content` if it is given. */
  IncidentForm: { draftId?: string; content?: IncidentContent } | undefined
  IncidentReview: { draftId: string }
  FollowUpForm: { incidentId: string }
}

export const incidentScreens: ScreenMap<IncidentRoutes> = {
  Incidents: { component: IncidentsScreen },
  Incident: { component: IncidentScreen },
  IncidentForm: { component: IncidentFormScreen },
  IncidentReview: { component: IncidentReviewScreen },
  FollowUpForm: { component: FollowUpFormScreen, requiredRole: 'leader' },
}
